import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface SectionHeadingProps {
  icon: IconName;
  title: string;
  /** A note or a compact button at the end of the line. */
  trailing?: ReactNode;
}

export function SectionHeading({ icon, title, trailing }: SectionHeadingProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 pt-1">
      <View className="shrink grow flex-row items-center gap-2">
        <Icon name={icon} size={16} tone="action" />
        <AppText variant="heading" level={2} className="min-w-0 shrink">
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}
