import type { ActivityRow } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useUndo } from './use-undo';

interface UndoSheetProps {
  award: ActivityRow;
  onClose: () => void;
}

export function UndoSheet({ award, onClose }: UndoSheetProps): ReactNode {
  const { t } = useTranslation();
  const undo = useUndo(award.venueId, onClose);
  return (
    <ConfirmSheet
      title={t('points.activity.undoQuestion')}
      message={t('points.pointsTo', {
        count: award.amount,
        name: award.customerName ?? t('points.activity.formerCustomer'),
      })}
      confirmLabel={t('points.activity.undoConfirm')}
      cancelLabel={t('points.activity.keep')}
      write={undo}
      onConfirm={() => undo.run(award.id)}
      onClose={onClose}
    />
  );
}
