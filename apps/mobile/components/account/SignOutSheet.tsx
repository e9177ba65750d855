import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Notice } from '@/components/shared/Notice';
import { useWrite } from '@/lib/write';
import { useKeptWrites } from '@/stores/kept-writes';
import { usePhotoUploads } from '@/stores/photo-uploads';
import { signOut, useUser } from '@/stores/session';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isInDoubt = useKeptWrites(({ writes }) => writes.length > 0);
  const hasPhotos = usePhotoUploads(useUser().venueId).length > 0;
  const leave = useWrite({ send: signOut });
  return (
    <ConfirmSheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      danger={isInDoubt || hasPhotos}
      // Unlike other writes, this one works offline.
      write={{ ...leave, isOffline: false }}
      onConfirm={() => leave.run()}
      onClose={onClose}
    >
      {isInDoubt && <Notice kind="warning" message={t('points.unconfirmed.signOut')} />}
      {hasPhotos && <Notice kind="warning" message={t('registration.photos.signOut')} />}
    </ConfirmSheet>
  );
}
