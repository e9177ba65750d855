import type { ReactNode } from 'react';
import { View } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { COLORS, RADII } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap } from './Tap';

interface CheckRowProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** A short note at the end of the row, such as a count. */
  note?: string | number;
}

export function CheckRow({ label, checked, onChange, note }: CheckRowProps): ReactNode {
  return (
    <BouncyCheckbox
      TouchableComponent={Tap}
      role="checkbox"
      aria-checked={checked}
      useBuiltInState={false}
      isChecked={checked}
      onPress={() => onChange(!checked)}
      size={24}
      fillColor={COLORS.roast[40]}
      iconStyle={{ borderRadius: RADII.sm }}
      innerIconStyle={{
        borderRadius: RADII.sm,
        borderWidth: 1.5,
        borderColor: checked ? COLORS.roast[40] : COLORS.oat[50],
      }}
      iconComponent={<View>{checked && <Icon name="check" size={16} tone="inverse" />}</View>}
      textComponent={
        <View className="flex-1 flex-row items-center gap-3 py-2 pl-3">
          <AppText variant={checked ? 'strong' : 'body'} className="flex-1">
            {label}
          </AppText>
          {note !== undefined && (
            <AppText variant="caption" tone="muted">
              {note}
            </AppText>
          )}
        </View>
      }
    />
  );
}
