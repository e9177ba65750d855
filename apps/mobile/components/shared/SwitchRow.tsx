import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the platform's own is under 44 px high. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={`w-12 rounded-full p-[3px] ${value ? 'items-end bg-action' : 'items-start bg-outline'} ${row.disabled ? 'opacity-40' : ''}`}
        >
          <View className="size-6 rounded-full bg-white" />
        </View>
      }
    />
  );
}
