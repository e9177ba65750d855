import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnVenue } from '@/components/my-venue/OwnVenue';
import { VenueEditor } from '@/components/venue-form/VenueEditor';
import { useParams } from '@/lib/use-params';
import { useIsRestored } from '@/stores/saved-store';
import { useVenueEdit } from '@/stores/venue-draft';

export function EditVenuePage(): ReactNode {
  const { t } = useTranslation();
  const { section } = useParams();
  const isRestored = useIsRestored(useVenueEdit);
  return (
    <OwnVenue title={t('registration.edit.title')}>
      {(venue) => isRestored && <VenueEditor venue={venue} opensOn={section} />}
    </OwnVenue>
  );
}
