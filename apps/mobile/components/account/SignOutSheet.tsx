import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Notice } from '@/components/shared/Notice';
import { useWrite } from '@/lib/write';
import { signOut, useSession } from '@/stores/session';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const warnings = Object.values(useSession((session) => session.signOutWarnings)).filter(
    (warning) => warning !== null,
  );
  const leave = useWrite({ send: signOut });
  return (
    <ConfirmSheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      danger={warnings.length > 0}
      // Unlike other writes, this one works offline.
      write={{ ...leave, isOffline: false }}
      onConfirm={() => leave.run()}
      onClose={onClose}
    >
      {[...new Set(warnings)].map((warning) => (
        <Notice key={warning} kind="warning" message={t(warning)} />
      ))}
    </ConfirmSheet>
  );
}
