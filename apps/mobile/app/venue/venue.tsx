import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { StaleNotice } from '@/components/shared/ReadBoundary';
import { shareVenue } from '@/components/venue/other-apps';
import { SaveButton } from '@/components/venue/SaveButton';
import { useVenue } from '@/components/venue/use-venue';
import { VenueFallback } from '@/components/venue/VenueFallback';
import { VenueProfile } from '@/components/venue/VenueProfile';
import { venueHref } from '@/lib/discover/link';
import { openScreen } from '@/stores/navigation';

export function VenuePage(): ReactNode {
  const { t } = useTranslation();
  const { read, venue, summary, search, params } = useVenue();
  const isPublic = venue ? venue.status === 'approved' : summary !== undefined;
  const isCutShort = !venue && (read.isPaused || read.errorUpdateCount > 0);
  return (
    <Page
      title={summary?.name ?? t('venue.title')}
      backTo="/discover"
      actions={
        summary &&
        isPublic && (
          <IconButton icon="share-2" label={t('venue.share')} onPress={() => shareVenue(summary)} />
        )
      }
      footer={
        summary && (
          <View className="flex-row flex-wrap gap-2">
            {venue && isPublic && <SaveButton venue={venue} />}
            <Button
              icon="navigation"
              label={t('venue.directions.title')}
              className="grow-[3]"
              onPress={() => openScreen(venueHref(summary.id, params, '/directions'))}
            />
          </View>
        )
      }
    >
      <StaleNotice read={read} />
      {summary && isCutShort && <Notice icon="cloud-off" message={t('venue.fromList')} />}
      {summary ? (
        <VenueProfile summary={summary} venue={venue} search={search} />
      ) : (
        <VenueFallback read={read} />
      )}
    </Page>
  );
}
