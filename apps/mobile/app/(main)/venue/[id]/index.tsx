import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { PageHeader } from '@/components/shared/PageHeader';
import { StaleNotice, usableData } from '@/components/shared/ReadBoundary';
import { VenueFallback } from '@/components/venue/VenueFallback';
import { VenueProfile } from '@/components/venue/VenueProfile';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';

export default function VenuePage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(venueRead(id));
  const venue = usableData(read);
  return (
    <Page
      title={venue?.name ?? t('venue.title')}
      header={<PageHeader title={t('venue.title')} backTo="/discover" />}
      footer={
        venue && (
          <Button
            icon="navigation"
            label={t('venue.directions.title')}
            onPress={() => router.push(`/venue/${venue.id}/directions`)}
          />
        )
      }
    >
      <StaleNotice read={read} />
      {venue ? <VenueProfile venue={venue} /> : <VenueFallback read={read} />}
    </Page>
  );
}
