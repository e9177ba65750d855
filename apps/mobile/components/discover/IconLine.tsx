import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import type { IconName } from '@/lib/icon-name';

/** One small fact of a venue, after its icon. */
export function IconLine({
  icon,
  tone = 'muted',
  ...text
}: ComponentProps<typeof AppText> & { icon: IconName }): ReactNode {
  return (
    <View className="max-w-full flex-row items-baseline gap-1">
      <View className="translate-y-px">
        <Icon name={icon} size={13} tone={tone} />
      </View>
      <AppText variant="caption" tone={tone} className="min-w-0 shrink" {...text} />
    </View>
  );
}
