import { LENGTHS } from '@breakfast/contract';
import { profileChangeSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { FormSheet } from '@/components/shared/FormSheet';
import { Page } from '@/components/shared/Page';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { TextField } from '@/components/shared/TextField';
import { changeProfile } from '@/lib/api/accounts';
import { useForm, type Form } from '@/lib/form';
import { signOut, updateUser, useUser } from '@/stores/session';

type NameForm = Form<{ displayName: string }>;

function useNameForm(onSaved?: () => void): NameForm {
  return useForm({
    schema: profileChangeSchema,
    initial: { displayName: useUser().displayName ?? '' },
    send: changeProfile,
    onSuccess: (user) => {
      updateUser(user);
      onSaved?.();
    },
  });
}

function NameField({ form }: { form: NameForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...form.field('displayName')}
      label={t('account.name.label')}
      hint={t('account.name.hint')}
      maxCharacters={LENGTHS.displayName.max}
      autoComplete="nickname"
      autoCapitalize="words"
      onSubmitEditing={form.submit}
    />
  );
}

export function NameStep({ progress }: { progress: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const form = useNameForm();
  return (
    <Page
      title={t('account.name.title')}
      leading="none"
      underTitle={progress}
      footer={<SubmitButton write={form} label={t('common.continue')} onPress={form.submit} />}
    >
      <Card>
        <NameField form={form} />
      </Card>
      <Button variant="plain" label={t('account.signOut.action')} onPress={signOut} />
    </Page>
  );
}

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useNameForm(onClose);
  return (
    <FormSheet
      title={t('account.name.change')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <NameField form={form} />
    </FormSheet>
  );
}
