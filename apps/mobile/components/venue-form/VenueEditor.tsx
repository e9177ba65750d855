import type { Venue } from '@breakfast/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { Page } from '@/components/shared/Page';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { TextField } from '@/components/shared/TextField';
import { saveVenue } from '@/lib/api/registration';
import { useVenueForm } from '@/lib/venue-form/use-venue-form';
import { valuesOf } from '@/lib/venue-form/venue-values';
import { useStableCallback } from '@/lib/use-stable-callback';
import { goBack } from '@/stores/navigation';
import { showToast } from '@/stores/toast';
import { ClaimNotice } from './ClaimNotice';
import { HoursEditor } from './HoursEditor';
import { ProfileFields } from './ProfileFields';
import { PlaceFields } from './PlaceFields';
import { firstStepWith } from '@/components/registration/steps';
import { useFormScroll } from './use-form-scroll';

const SECTIONS = ['place', 'hours', 'offer'] as const;
type Section = (typeof SECTIONS)[number];

function sectionNamed(name: string | undefined): Section {
  return SECTIONS.find((section) => section === name) ?? 'place';
}

export function VenueEditor({ venue, opensOn }: { venue: Venue; opensOn?: string }): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState(sectionNamed(opensOn));

  const form = useVenueForm({
    initial: valuesOf(venue),
    send: (input) => saveVenue(venue.id, input),
    onSuccess: () => {
      showToast({ message: t('common.saved') });
      goBack('/my-venue');
    },
    onFault: (fields) => {
      if (fields.length > 0) setSection(sectionNamed(firstStepWith(fields)));
    },
  });
  const scroll = useFormScroll(form, section);

  // The form may have opened on a saved copy, and must not send that back over a newer one.
  const catchUp = useStableCallback((fresh: Venue) => {
    if (!form.isDirty) form.reset(valuesOf(fresh));
  });
  useEffect(() => catchUp(venue), [catchUp, venue]);

  return (
    <Page
      title={t('registration.edit.title')}
      backTo="/my-venue"
      scrollRef={scroll}
      underTitle={
        <View className="px-4 pb-3">
          <SegmentedControl
            label={t('registration.edit.section')}
            value={section}
            onChange={setSection}
            options={SECTIONS.map((value) => ({ value, label: t(`registration.edit.${value}`) }))}
          />
        </View>
      }
      footer={<SubmitButton write={form} label={t('common.save')} onPress={form.submit} />}
    >
      {section === 'place' && (
        <>
          <Card className="gap-3">
            <TextField {...form.field('name')} label={t('registration.name')} />
            {venue.status === 'pending' && <ClaimNotice form={form} />}
          </Card>
          <PlaceFields form={form} />
          {venue.status === 'approved' && (
            <AppText variant="caption" tone="muted">
              {t('registration.edit.staysLive')}
            </AppText>
          )}
        </>
      )}
      {section === 'hours' && (
        <HoursEditor
          week={form.values.hours}
          error={form.errors.hours}
          onChange={(hours) => form.change({ hours })}
        />
      )}
      {section === 'offer' && <ProfileFields form={form} />}
      <DiscardGuard when={form.isDirty && !form.isPending} />
    </Page>
  );
}
