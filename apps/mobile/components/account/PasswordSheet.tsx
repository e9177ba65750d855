import { passwordChangeSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shared/FormSheet';
import { TextField } from '@/components/shared/TextField';
import { changePassword } from '@/lib/api/accounts';
import { useForm } from '@/lib/form';
import { showToast } from '@/stores/toast';
import { NewPasswordField } from './CredentialFields';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: passwordChangeSchema,
    initial: { oldPassword: '', password: '' },
    send: changePassword,
    // If the first try went through, the new password is the current one.
    afterLostAnswer: {
      wrong_credentials: ({ password }) => changePassword({ oldPassword: password, password }),
    },
    refusalFields: { wrong_credentials: 'oldPassword' },
    refusalTexts: { wrong_credentials: t('account.changePassword.wrong') },
    onSuccess: () => {
      onClose();
      showToast({ message: t('account.changePassword.done') });
    },
  });

  return (
    <FormSheet
      title={t('account.changePassword.title')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        {...form.field('oldPassword')}
        password
        label={t('account.changePassword.current')}
        autoComplete="current-password"
      />
      <NewPasswordField
        {...form.field('password')}
        label={t('account.newPassword')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
