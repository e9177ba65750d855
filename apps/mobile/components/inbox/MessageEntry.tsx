import type { Broadcast, BroadcastKind } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { LongText } from '@/components/shared/LongText';
import { momentText } from '@/lib/dates';
import type { IconName } from '@/lib/icon-name';

const KIND_ICONS: Record<BroadcastKind, IconName> = {
  news: 'bell',
  offer: 'tag',
  event: 'calendar',
};

interface MessageEntryProps {
  message: Pick<Broadcast, 'kind' | 'title' | 'body' | 'sentAt'>;
  /** Who sent it, or who got it. */
  party: string;
  onPress?: () => void;
}

export function MessageEntry({ message, party, onPress }: MessageEntryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card padding="rows" className="pb-4" onPress={onPress}>
      <ListRow
        icon={KIND_ICONS[message.kind]}
        title={party}
        subtitle={`${t(`community.kinds.${message.kind}`)} · ${momentText(message.sentAt)}`}
        trailing={onPress && <Icon name="chevron-right" size={18} tone="muted" />}
      />
      <View className="gap-0.5 pt-1">
        <AppText variant="heading">{message.title}</AppText>
        <LongText>{message.body}</LongText>
      </View>
    </Card>
  );
}
