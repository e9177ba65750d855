import type { Forfeit } from '@breakfast/contract';
import { accountDeletionSchema, affectsPoints } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { TextField } from '@/components/shared/TextField';
import { isRefusal } from '@/lib/api/api-error';
import { deleteAccount, forfeitRead } from '@/lib/api/leaving';
import { useForm } from '@/lib/form';
import { refreshReads } from '@/lib/read';
import { forgetAccount } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { SuspensionNotice } from './ForfeitSummary';

interface DeleteAccountSheetProps {
  forfeit: Forfeit;
  onClose: () => void;
}

export function DeleteAccountSheet({ forfeit, onClose }: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: accountDeletionSchema,
    initial: { password: '' },
    // Someone who was told that no points are at stake has not agreed to lose any.
    toInput: (values) => ({ ...values, forfeitPoints: affectsPoints(forfeit) }),
    send: deleteAccount,
    refusalFields: { wrong_credentials: 'password' },
    refusalTexts: {
      wrong_credentials: t('community.leaving.wrongPassword'),
      confirm_forfeit: t('community.leaving.changed'),
    },
    onSuccess: () => {
      void forgetAccount();
      showToast({ message: t('community.leaving.done') });
    },
    onError: (error) => {
      if (isRefusal(error, 'confirm_forfeit')) void refreshReads(forfeitRead.path);
    },
  });
  const total = forfeit.balances.reduce((sum, { points }) => sum + points, 0);
  const loss = t('community.leaving.forfeit', { points: t('common.points', { count: total }) });

  return (
    <ConfirmSheet
      danger
      title={t('community.leaving.confirmTitle')}
      message={(total > 0 ? `${loss} ` : '') + t('community.leaving.final')}
      confirmLabel={t('community.leaving.confirm')}
      write={form}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <SuspensionNotice venue={forfeit.ownVenue} />
      <TextField
        {...form.field('password')}
        password
        label={t('community.leaving.password')}
        autoComplete="current-password"
      />
    </ConfirmSheet>
  );
}
