import { profileChangeSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { Page } from '@/components/shared/Page';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { CategoryChoices, FeatureChoices } from '@/components/shared/TagPicker';
import { changeProfile } from '@/lib/api/accounts';
import { useForm } from '@/lib/form';
import { isGoingElsewhere } from '@/stores/navigation';
import { updateUser, useUser } from '@/stores/session';

interface PreferencesFormProps {
  /** Given at the first sign-in, when there is no screen to go back to. */
  progress?: ReactNode;
  onSaved: () => void;
}

export function PreferencesForm({ progress, onSaved }: PreferencesFormProps): ReactNode {
  const { t } = useTranslation();
  const { preferredCategories, preferredFeatures } = useUser();
  const isFirstTime = progress !== undefined;
  const form = useForm({
    schema: profileChangeSchema,
    initial: { preferredCategories, preferredFeatures },
    send: changeProfile,
    onSuccess: (user) => {
      updateUser(user);
      onSaved();
    },
  });

  return (
    <Page
      title={t('account.preferences.title')}
      leading={isFirstTime ? 'none' : 'back'}
      backTo="/account"
      underTitle={progress}
      footer={
        <SubmitButton
          write={form}
          label={t(isGoingElsewhere() ? 'common.continue' : 'account.preferences.submit')}
          onPress={form.submit}
        />
      }
    >
      <AppText tone="soft">{t('account.preferences.intro')}</AppText>
      <CategoryChoices
        chosen={form.values.preferredCategories}
        onChange={(chosen) => form.change({ preferredCategories: chosen })}
      />
      <FeatureChoices
        chosen={form.values.preferredFeatures}
        onChange={(chosen) => form.change({ preferredFeatures: chosen })}
      />
      <DiscardGuard when={form.isDirty && !isFirstTime} />
    </Page>
  );
}
