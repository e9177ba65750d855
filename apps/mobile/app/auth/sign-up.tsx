import { signUpSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, NewPasswordField } from '@/components/account/CredentialFields';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Page } from '@/components/shared/Page';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { createAccount } from '@/lib/api/accounts';
import { useForm } from '@/lib/form';
import { startSession } from '@/stores/session';

export function SignUpPage(): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: signUpSchema,
    initial: { email: '', password: '' },
    send: createAccount,
    refusalFields: { email_taken: 'email' },
    onSuccess: startSession,
  });

  return (
    <Page
      title={t('account.signUp.title')}
      backTo="/sign-in"
      footer={
        <SubmitButton write={form} label={t('account.signUp.submit')} onPress={form.submit} />
      }
    >
      <AppText tone="soft">{t('account.signUp.intro')}</AppText>
      <Card className="gap-4">
        <EmailField {...form.field('email')} onSubmitEditing={() => form.focus('password')} />
        <NewPasswordField
          {...form.field('password')}
          label={t('account.password')}
          onSubmitEditing={form.submit}
        />
      </Card>
    </Page>
  );
}
