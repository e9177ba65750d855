import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';

interface OwnReviewButtonsProps {
  /** Left out while the venue is paused. */
  onEdit?: () => void;
  onDelete: () => void;
}

export function OwnReviewButtons({ onEdit, onDelete }: OwnReviewButtonsProps): ReactNode {
  const { t } = useTranslation();
  const look = { compact: true, variant: 'tonal', className: 'grow' } as const;
  return (
    <>
      {onEdit && <Button {...look} icon="edit-2" label={t('common.edit')} onPress={onEdit} />}
      <Button {...look} icon="trash-2" label={t('common.delete')} onPress={onDelete} />
    </>
  );
}
