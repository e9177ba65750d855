import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/shared/Notice';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';

/** Says that the venue will take a listing's place, and lets a wrong choice be undone. */
export function ClaimNotice({ form }: { form: VenueForm }): ReactNode {
  const { t } = useTranslation();
  if (!form.values.osmId) return null;
  return (
    <Notice
      icon="link"
      message={t('registration.claim.message')}
      action={{ label: t('registration.claim.undo'), onPress: () => form.change({ osmId: null }) }}
    />
  );
}
