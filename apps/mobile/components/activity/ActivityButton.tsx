import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/IconButton';
import { openScreen } from '@/stores/navigation';

export function ActivityButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="list"
      label={t('points.activity.title')}
      onPress={() => openScreen('/activity')}
    />
  );
}
