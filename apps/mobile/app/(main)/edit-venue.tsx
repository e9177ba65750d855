import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnVenue } from '@/components/registration/OwnVenue';
import { VenueEditor } from '@/components/registration/VenueEditor';

export default function EditVenuePage(): ReactNode {
  const { t } = useTranslation();
  const { section } = useLocalSearchParams<{ section?: string }>();
  return (
    <OwnVenue title={t('registration.edit.title')}>
      {(venue) => <VenueEditor venue={venue} opensOn={section} />}
    </OwnVenue>
  );
}
