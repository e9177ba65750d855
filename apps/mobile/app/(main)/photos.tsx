import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnVenue } from '@/components/registration/OwnVenue';
import { PhotoManager } from '@/components/registration/PhotoManager';

export default function PhotosPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnVenue title={t('registration.photos.title')}>
      {(venue) => <PhotoManager venue={venue} />}
    </OwnVenue>
  );
}
