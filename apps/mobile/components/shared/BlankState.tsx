import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BlankStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function BlankState({ icon, title, message, children }: BlankStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 size-20 items-center justify-center rounded-full bg-roast-95">
        <Icon name={icon} size={32} tone="action" />
      </View>
      <AppText variant="heading" level={2} className="max-w-full text-center">
        {title}
      </AppText>
      {message && (
        <AppText tone="muted" className="max-w-full text-center">
          {message}
        </AppText>
      )}
      {children && <View className="mt-3 w-full max-w-80 gap-2">{children}</View>}
    </View>
  );
}
