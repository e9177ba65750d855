import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Notice } from '@/components/shared/Notice';
import { useWrite } from '@/lib/write';
import { useKeptWrites } from '@/stores/kept-writes';
import { signOut } from '@/stores/session';

export function UnpairSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isInDoubt = useKeptWrites(({ writes }) => writes.length > 0);
  const leave = useWrite({ send: signOut });
  return (
    <ConfirmSheet
      danger
      title={t('points.till.unpairQuestion')}
      message={t('points.till.unpairHint')}
      confirmLabel={t('points.till.unpairConfirm')}
      write={leave}
      onConfirm={() => leave.run()}
      onClose={onClose}
    >
      {isInDoubt && <Notice kind="warning" message={t('points.unconfirmed.signOut')} />}
    </ConfirmSheet>
  );
}
