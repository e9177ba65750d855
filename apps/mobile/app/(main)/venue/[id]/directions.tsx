import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared/Page';
import { usableData } from '@/components/shared/ReadBoundary';
import { VenueFallback } from '@/components/venue/VenueFallback';
import { WayThere } from '@/components/venue/WayThere';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';

export default function DirectionsPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(venueRead(id));
  const venue = usableData(read);
  return (
    <Page title={t('venue.directions.title')} backTo={`/venue/${id}`} scroll={false}>
      {venue ? <WayThere venue={venue} /> : <VenueFallback read={read} />}
    </Page>
  );
}
