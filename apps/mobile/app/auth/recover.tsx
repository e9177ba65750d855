import type { Session } from '@breakfast/contract';
import { recoverySchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, NewPasswordField } from '@/components/account/CredentialFields';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Page } from '@/components/shared/Page';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { TextField } from '@/components/shared/TextField';
import { openSession, recoverAccount } from '@/lib/api/accounts';
import { useForm } from '@/lib/form';
import { startSession } from '@/stores/session';
import { useTypedEmail } from '@/stores/typed-email';

export function RecoverPage(): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: recoverySchema,
    initial: { email: useTypedEmail.getState().email, recoveryCode: '', password: '' },
    send: (input): Promise<Session> => recoverAccount(input),
    afterLostAnswer: { wrong_credentials: openSession },
    refusalTexts: { wrong_credentials: t('account.recover.wrong') },
    onSuccess: startSession,
  });

  return (
    <Page
      title={t('account.recover.title')}
      backTo="/sign-in"
      footer={
        <SubmitButton write={form} label={t('account.recover.submit')} onPress={form.submit} />
      }
    >
      <AppText tone="soft">{t('account.recover.intro')}</AppText>
      <Card className="gap-4">
        <EmailField {...form.field('email')} onSubmitEditing={() => form.focus('recoveryCode')} />
        <TextField
          {...form.field('recoveryCode')}
          label={t('account.recover.code')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={() => form.focus('password')}
        />
        <NewPasswordField
          {...form.field('password')}
          label={t('account.newPassword')}
          onSubmitEditing={form.submit}
        />
      </Card>
    </Page>
  );
}
