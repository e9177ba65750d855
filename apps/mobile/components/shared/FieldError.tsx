import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { useRevealed } from './FieldScroll';
import { Icon } from './Icon';
import { useAnnouncement } from './use-announcement';

/** What is wrong with the control above it. Draws nothing without a message. */
export function FieldError({ message, id }: { message?: string | null; id?: string }): ReactNode {
  useAnnouncement(message);
  const view = useRevealed(message);
  if (!message) return null;
  return (
    <View ref={view} role="alert" id={id} className="shrink flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={15} tone="danger" />
      </View>
      <AppText variant="caption" tone="danger" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
