import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { isTextLarge } from '@/lib/text-scale';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useAnnouncement } from './use-announcement';

const KINDS = {
  info: { fill: 'bg-surface', tone: 'soft', icon: 'info' },
  success: { fill: 'bg-good-tint', tone: 'good', icon: 'check-circle' },
  warning: { fill: 'bg-points-tint', tone: 'points', icon: 'alert-triangle' },
  error: { fill: 'bg-danger-tint', tone: 'danger', icon: 'alert-circle' },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Notice({
  message,
  title,
  kind = 'info',
  icon,
  action,
  className = '',
}: NoticeProps): ReactNode {
  const look = KINDS[kind];
  const isStacked = action !== undefined && isTextLarge();
  useAnnouncement(kind === 'error' || kind === 'success' ? message : null);
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      className={`flex-row flex-wrap items-center justify-end gap-x-1 rounded-md px-3.5 ${look.fill} ${className}`}
    >
      <View
        className={`shrink grow flex-row items-center gap-2.5 pt-3 ${isStacked ? 'basis-full' : 'basis-44 pb-3'}`}
      >
        <Icon name={icon ?? look.icon} size={18} tone={look.tone} />
        <View className="flex-1">
          {title && (
            <AppText variant="label" tone={look.tone}>
              {title}
            </AppText>
          )}
          <AppText variant={title ? 'caption' : 'captionStrong'} tone={look.tone}>
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button compact variant="plain" className="-mr-2" {...action} />}
    </View>
  );
}
