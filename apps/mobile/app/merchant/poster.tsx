import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnVenue } from '@/components/my-venue/OwnVenue';
import { PosterMaker } from '@/components/poster/PosterMaker';

export function PosterPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnVenue title={t('registration.poster.title')}>
      {(venue) => <PosterMaker venue={venue} />}
    </OwnVenue>
  );
}
