import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { openTab } from '@/lib/go-back';

export function FindVenueButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="tonal"
      icon="compass"
      label={t('community.findVenue')}
      onPress={() => openTab('/discover')}
    />
  );
}
