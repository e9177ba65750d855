import type { VenueSummary } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { openScreen } from '@/stores/navigation';
import { useOptionalUser } from '@/stores/session';

/** The two ways in which a listing gets better: a visitor's word, and its owner's registration. */
export function ListingNote({ listing }: { listing: VenueSummary }): ReactNode {
  const { t } = useTranslation();
  const ownsVenue = Boolean(useOptionalUser()?.venueId);
  const lacksDiets = listing.categories.length === 0;
  return (
    <>
      <Card padding="rows">
        <ListRow
          icon="edit-3"
          title={t('venue.suggest.title')}
          subtitle={t(lacksDiets ? 'venue.suggest.noDiets' : 'venue.suggest.invitation')}
          onPress={() => openScreen(`/venue/${listing.id}/suggest`)}
        />
      </Card>
      <View className="items-center px-4 pt-2">
        <AppText variant="captionStrong" tone="soft" className="text-center">
          {t('venue.claim.title')}
        </AppText>
        <AppText variant="caption" tone="muted" className="text-center">
          {t('venue.claim.message')}
        </AppText>
        {!ownsVenue && (
          <Button
            compact
            variant="plain"
            label={t('venue.claim.action')}
            onPress={() => openScreen(`/register-venue?listing=${listing.id}`)}
          />
        )}
      </View>
    </>
  );
}
