import type { Forfeit } from '@breakfast/contract';
import { accountDeletionSchema, affectsPoints, pointsToForfeit } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { TextField } from '@/components/shared/TextField';
import { deleteAccount, forfeitRead } from '@/lib/api/account-deletion';
import { profileRead } from '@/lib/api/accounts';
import { useForm } from '@/lib/form';
import { leavesDoubt } from '@/lib/outcome';
import { finishDeletion, noteDeletionInDoubt } from '@/stores/session';
import { SuspensionNotice } from './ForfeitSummary';

interface DeleteAccountSheetProps {
  forfeit: Forfeit;
  onClose: () => void;
}

export function DeleteAccountSheet({ forfeit, onClose }: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const total = pointsToForfeit(forfeit);
  const form = useForm({
    schema: accountDeletionSchema,
    initial: { password: '' },
    // Someone who was told that no points are at stake has not agreed to lose any.
    toInput: (values) => ({
      ...values,
      forfeitPoints: affectsPoints(forfeit),
      expectedPoints: total,
    }),
    send: deleteAccount,
    // After a lost answer, this read tells whether the account is still there.
    refreshes: [profileRead.path, forfeitRead.path],
    refusalFields: { wrong_credentials: 'password' },
    refusalTexts: {
      wrong_credentials: t('account.deletion.wrongPassword'),
      confirm_forfeit: t('account.deletion.changed'),
    },
    onSuccess: finishDeletion,
    onError: (error) => {
      if (leavesDoubt(error, false)) noteDeletionInDoubt();
    },
  });
  const loss = t('account.deletion.forfeit', { points: t('common.points', { count: total }) });

  return (
    <ConfirmSheet
      danger
      title={t('account.deletion.confirmTitle')}
      message={(total > 0 ? `${loss} ` : '') + t('account.deletion.final')}
      confirmLabel={t('account.deletion.confirm')}
      write={form}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <SuspensionNotice venue={forfeit.ownVenue} />
      <TextField
        {...form.field('password')}
        password
        label={t('account.deletion.password')}
        autoComplete="current-password"
      />
    </ConfirmSheet>
  );
}
