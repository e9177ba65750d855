import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { openScreen } from '@/stores/navigation';
import { useOptionalUser } from '@/stores/session';

export function BalanceHere({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const isGuest = useOptionalUser() === null;
  return (
    <View className="gap-1 rounded-lg bg-action-deep p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          {!isGuest && (
            <AppText variant="captionStrong" tone="inverse">
              {t('venue.balance')}
            </AppText>
          )}
          <AppText variant={isGuest ? 'heading' : 'title'} tone="glow">
            {isGuest
              ? t('discover.filters.registered')
              : t('common.points', { count: venue.myPoints })}
          </AppText>
        </View>
        <Button
          compact
          variant="tonal"
          icon="gift"
          label={t('venue.rewards')}
          onPress={() => openScreen(`/venue/${venue.id}/rewards`)}
        />
      </View>
      {venue.earning ? (
        <AppText variant="captionStrong" tone="inverse">
          {venue.earning}
        </AppText>
      ) : null}
      {venue.myPoints === 0 && (
        <AppText variant="caption" tone="inverse">
          {t(isGuest ? 'venue.earnAsGuest' : 'venue.earn')}
        </AppText>
      )}
    </View>
  );
}
