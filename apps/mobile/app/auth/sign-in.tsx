import { signInSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHeader } from '@/components/account/BrandHeader';
import { EmailField } from '@/components/account/CredentialFields';
import { Benefits } from '@/components/account/Benefits';
import { PublicPageLinks } from '@/components/account/PublicPageLinks';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Page } from '@/components/shared/Page';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { TextField } from '@/components/shared/TextField';
import { openSession } from '@/lib/api/accounts';
import { useForm } from '@/lib/form';
import { askToSignUp, openScreen, returnTo } from '@/stores/navigation';
import { startSession } from '@/stores/session';
import { useTypedEmail } from '@/stores/typed-email';

export function SignInPage(): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: signInSchema,
    initial: { email: useTypedEmail.getState().email, password: '' },
    send: openSession,
    onSuccess: startSession,
  });

  return (
    <Page title={t('account.signIn.title')} header={null}>
      <BrandHeader />
      <Card className="gap-4">
        <EmailField {...form.field('email')} onSubmitEditing={() => form.focus('password')} />
        <TextField
          {...form.field('password')}
          password
          label={t('account.password')}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
        <SubmitButton write={form} label={t('account.signIn.title')} onPress={form.submit} />
        <Button
          compact
          variant="plain"
          className="-my-2"
          label={t('account.signIn.forgot')}
          onPress={() => openScreen('/recover')}
        />
      </Card>
      <Button
        variant="tonal"
        icon="user-plus"
        label={t('account.signIn.create')}
        onPress={() => openScreen('/sign-up')}
      />
      <Button
        variant="tonal"
        icon="compass"
        label={t('account.signIn.lookAround')}
        onPress={() => returnTo('/discover')}
      />
      <Card padding="rows">
        <ListRow
          icon="home"
          title={t('account.signIn.runABar')}
          subtitle={t('account.signIn.runABarHint')}
          onPress={() => askToSignUp('/register-venue')}
        />
        <ListRow
          icon="tablet"
          title={t('account.signIn.pairTill')}
          onPress={() => openScreen('/pair')}
        />
      </Card>
      <Benefits />
      <PublicPageLinks />
    </Page>
  );
}
