import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnVenue } from '@/components/my-venue/OwnVenue';
import { PhotoManager } from '@/components/photos/PhotoManager';

export function PhotosPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnVenue title={t('registration.photos.title')}>
      {(venue) => <PhotoManager venue={venue} />}
    </OwnVenue>
  );
}
