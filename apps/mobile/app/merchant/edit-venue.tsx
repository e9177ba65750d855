import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnVenue } from '@/components/my-venue/OwnVenue';
import { VenueEditor } from '@/components/venue-form/VenueEditor';
import { useParams } from '@/lib/use-params';

export function EditVenuePage(): ReactNode {
  const { t } = useTranslation();
  const { section } = useParams();
  return (
    <OwnVenue title={t('registration.edit.title')}>
      {(venue) => <VenueEditor venue={venue} opensOn={section} />}
    </OwnVenue>
  );
}
