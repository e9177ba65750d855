import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared/Page';
import { usableData } from '@/components/shared/ReadBoundary';
import { VenueFallback } from '@/components/venue/VenueFallback';
import { Directions } from '@/components/venue/Directions';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import { useParams } from '@/lib/use-params';

export function DirectionsPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useParams<'id'>();
  const read = useRead(venueRead(id));
  const venue = usableData(read);
  return (
    <Page title={t('venue.directions.title')} backTo={`/venue/${id}`} scroll={false}>
      {venue ? <Directions venue={venue} /> : <VenueFallback read={read} />}
    </Page>
  );
}
