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
  /** Shares a line with another. */
  half?: boolean;
}

export function CheckRow({ label, checked, onChange, note, half }: CheckRowProps): ReactNode {
  return (
    <View
      className={`rounded-md border ${half ? 'w-[49%]' : 'w-full'} ${checked ? 'border-action bg-action-tint' : 'border-divider bg-white'}`}
    >
      <BouncyCheckbox
        TouchableComponent={Tap}
        role="checkbox"
        aria-checked={checked}
        useBuiltInState={false}
        isChecked={checked}
        onPress={() => onChange(!checked)}
        size={22}
        style={{ flexGrow: 1, paddingHorizontal: 9, borderRadius: RADII.md }}
        fillColor={COLORS.roast[40]}
        iconStyle={{ borderRadius: RADII.sm }}
        innerIconStyle={{
          borderRadius: RADII.sm,
          borderWidth: 1.5,
          borderColor: checked ? COLORS.roast[40] : COLORS.oat[50],
        }}
        iconComponent={<View>{checked && <Icon name="check" size={15} tone="inverse" />}</View>}
        textComponent={
          <View className="min-h-12 flex-1 flex-row items-center gap-1 py-1 pl-2">
            <AppText variant="label" tone={checked ? 'ink' : 'soft'} className="flex-1">
              {label}
            </AppText>
            {note !== undefined && (
              <AppText variant="tinyStrong" tone="muted">
                {note}
              </AppText>
            )}
          </View>
        }
      />
    </View>
  );
}
