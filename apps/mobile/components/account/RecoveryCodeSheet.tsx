import { signInSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { FormSheet } from '@/components/shared/FormSheet';
import { TextField } from '@/components/shared/TextField';
import { makeRecoveryCode, profileRead } from '@/lib/api/accounts';
import { useForm } from '@/lib/form';
import { useSession } from '@/stores/session';

/** Asks for the password. The code then shows as it does after signing up. */
export function RecoveryCodeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: signInSchema.pick({ password: true }),
    initial: { password: '' },
    send: makeRecoveryCode,
    refreshes: [profileRead.path],
    refusalFields: { wrong_credentials: 'password' },
    refusalTexts: { wrong_credentials: t('account.changePassword.wrong') },
    onSuccess: ({ recoveryCode }) => useSession.setState({ recoveryCode, defersWelcome: false }),
  });

  return (
    <FormSheet
      title={t('account.recoveryCode.renew')}
      form={form}
      submitLabel={t('account.recoveryCode.make')}
      onClose={onClose}
    >
      <AppText tone="soft">{t('account.recoveryCode.renewHint')}</AppText>
      <TextField
        {...form.field('password')}
        password
        label={t('account.changePassword.current')}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
