import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { PageHeader } from '@/components/shared/PageHeader';
import { StaleNotice, usableData } from '@/components/shared/ReadBoundary';
import { VenueFallback } from '@/components/venue/VenueFallback';
import { VenueProfile } from '@/components/venue/VenueProfile';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import { useParams } from '@/lib/use-params';
import { openScreen } from '@/stores/navigation';

/** About how far the page scrolls before the venue's name leaves it. */
const NAME_DEPTHS = { withPhotos: 280, bare: 72 };

export function VenuePage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useParams<'id'>();
  const read = useRead(venueRead(id));
  const venue = usableData(read);
  const title = venue?.name ?? t('venue.title');
  const [isPastName, setPastName] = useState(false);
  const nameDepth = NAME_DEPTHS[venue?.photos.length ? 'withPhotos' : 'bare'];
  return (
    <Page
      title={title}
      onScroll={(offset) => setPastName(offset > nameDepth)}
      header={
        <PageHeader
          titleLines={1}
          title={isPastName ? title : t('venue.title')}
          backTo="/discover"
        />
      }
      footer={
        venue && (
          <Button
            icon="navigation"
            label={t('venue.directions.title')}
            onPress={() => openScreen(`/venue/${venue.id}/directions`)}
          />
        )
      }
    >
      <StaleNotice read={read} />
      {venue ? <VenueProfile venue={venue} /> : <VenueFallback read={read} />}
    </Page>
  );
}
