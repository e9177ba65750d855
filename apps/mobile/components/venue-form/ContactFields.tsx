import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { TextField } from '@/components/shared/TextField';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';

/** What helps the operator to tell an owner from an impostor. */
export function ContactFields({ form }: { form: VenueForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading icon="lock" title={t('registration.contact.title')} />
      <Card className="gap-3">
        <AppText variant="caption" tone="muted">
          {t('registration.contact.why')}
        </AppText>
        <TextField
          {...form.field('contactName')}
          label={t('registration.contact.name')}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="next"
          onSubmitEditing={() => form.focus('businessNumber')}
        />
        <TextField
          {...form.field('businessNumber')}
          label={t('registration.contact.number')}
          placeholder={t('registration.contact.numberExample')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </>
  );
}
