import type { VenueSummary } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClaimCard } from '@/components/claims/ClaimCard';
import { VenueRow } from '@/components/discover/VenueRow';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { ContactFields } from '@/components/venue-form/ContactFields';
import { tagText } from '@/lib/tag-text';
import { STEPS, type RegistrationStep } from '@/lib/venue-form/steps';
import { isComplete, readHours, weekLines } from '@/lib/venue-form/typed-hours';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';
import type { VenueValues } from '@/lib/venue-form/venue-values';

function asSummary(values: VenueValues): VenueSummary {
  return {
    ...values,
    id: '',
    name: values.name.trim(),
    lat: values.lat ?? 0,
    lon: values.lon ?? 0,
    hours: readHours(values.hours).filter(isComplete),
    // The server takes the zone from the pin. Whoever registers a bar is very likely in it.
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    rating: null,
    ratingCount: 0,
    openNow: null,
    registered: true,
    photoUrl: null,
    specialDays: [],
    listing: null,
    dishes: [],
    dishCount: 0,
  };
}

interface DraftPreviewProps {
  form: VenueForm;
  onEdit: (step: RegistrationStep) => void;
}

export function DraftPreview({ form, onEdit }: DraftPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { values } = form;
  const venue = asSummary(values);
  const tags = [...values.categories, ...values.features].map((tag) =>
    tagText(tag, values.dedicated),
  );
  const parts = [
    { step: 'find', lines: [venue.name] },
    { step: 'place', lines: [values.address, values.phone] },
    { step: 'hours', lines: weekLines(venue.hours, '\n') },
    { step: 'offer', lines: [tags.join(' · '), values.description] },
  ] as const;

  return (
    <>
      <VenueRow venue={venue} />
      <Card padding="rows">
        {parts.map(({ step, lines }) => (
          <ListRow
            key={step}
            icon={STEPS[step].icon}
            title={t(`registration.preview.${step}`)}
            subtitle={lines.filter(Boolean).join('\n') || t('registration.hours.unset')}
            onPress={() => onEdit(step)}
          />
        ))}
      </Card>
      <ClaimCard form={form} />
      <ContactFields form={form} />
      <Notice icon="clock" message={t('registration.preview.next')} />
    </>
  );
}
