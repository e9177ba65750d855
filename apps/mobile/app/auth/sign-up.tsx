import type { Session } from '@breakfast/contract';
import { signUpSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, NewPasswordField } from '@/components/account/CredentialFields';
import { PublicPageLinks } from '@/components/account/PublicPageLinks';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Page } from '@/components/shared/Page';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { createAccount, openSession } from '@/lib/api/accounts';
import { useForm } from '@/lib/form';
import { returnTo } from '@/stores/navigation';
import { startSession } from '@/stores/session';
import { useTypedEmail } from '@/stores/typed-email';

export function SignUpPage(): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: signUpSchema,
    initial: { email: useTypedEmail.getState().email, password: '' },
    send: (input): Promise<Session> => createAccount(input),
    afterLostAnswer: { email_taken: openSession },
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
      <Button
        variant="tonal"
        label={t('account.signUp.haveAccount')}
        onPress={() => returnTo('/sign-in')}
      />
      <AppText variant="caption" tone="muted" className="pt-2 text-center">
        {t('account.signUp.agreement')}
      </AppText>
      <PublicPageLinks />
    </Page>
  );
}
