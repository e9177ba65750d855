import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '@/stores/navigation';
import { Button } from './Button';

export function FindVenueButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="tonal"
      icon="compass"
      label={t('community.findVenue')}
      onPress={() => openScreen('/discover')}
    />
  );
}
