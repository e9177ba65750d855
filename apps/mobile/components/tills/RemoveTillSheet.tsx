import type { Till } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { openLinksRead } from '@/lib/api/point-links';
import { removeTill, tillsRead } from '@/lib/api/tills';
import { useWrite } from '@/lib/write';

interface RemoveTillSheetProps {
  venueId: string;
  till: Till;
  onClose: () => void;
}

export function RemoveTillSheet({ venueId, till, onClose }: RemoveTillSheetProps): ReactNode {
  const { t } = useTranslation();
  const remove = useWrite({
    send: () => removeTill(venueId, till.id),
    refreshes: [tillsRead(venueId).path, openLinksRead.path],
    afterLostAnswer: { not_found: async () => undefined },
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      danger
      title={t('points.tills.removeQuestion', { name: till.name })}
      message={t('points.tills.removeHint')}
      confirmLabel={t('points.tills.remove')}
      write={remove}
      onConfirm={() => remove.run()}
      onClose={onClose}
    />
  );
}
