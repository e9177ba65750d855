import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared/Page';
import { Directions } from '@/components/venue/Directions';
import { useVenue } from '@/components/venue/use-venue';
import { VenueFallback } from '@/components/venue/VenueFallback';
import { venueHref } from '@/lib/discover/link';

export function DirectionsPage(): ReactNode {
  const { t } = useTranslation();
  const { read, summary, search, params } = useVenue();
  return (
    <Page
      title={t('venue.directions.title')}
      backTo={summary ? venueHref(summary.id, params) : '/discover'}
      scroll={false}
    >
      {summary ? (
        <Directions venue={summary} place={search.place} />
      ) : (
        <VenueFallback read={read} />
      )}
    </Page>
  );
}
