import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { useHasRoom } from '@/lib/use-has-room';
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
  const hasRoom = useHasRoom();
  return (
    <View className={`grow items-center justify-center gap-2 px-4 ${hasRoom ? 'py-8' : 'py-4'}`}>
      {hasRoom && (
        <View className="mb-2 size-20 items-center justify-center rounded-full bg-action-tint">
          <Icon name={icon} size={32} tone="action" />
        </View>
      )}
      <View role="status" className="max-w-full gap-2">
        <AppText variant="heading" level={2} className="max-w-full text-center">
          {title}
        </AppText>
        {message && (
          <AppText tone="muted" className="max-w-full text-center">
            {message}
          </AppText>
        )}
      </View>
      {children && <View className="mt-3 w-full max-w-80 gap-2">{children}</View>}
    </View>
  );
}
