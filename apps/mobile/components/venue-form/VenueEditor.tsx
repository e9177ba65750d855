import type { Venue } from '@breakfast/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClaimCard } from '@/components/claims/ClaimCard';
import { ClaimSearch } from '@/components/claims/ClaimSearch';
import { NearbyBars } from '@/components/claims/NearbyBars';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { DiscardGuard } from '@/components/shared/DiscardGuard';
import { Page } from '@/components/shared/Page';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { TextField } from '@/components/shared/TextField';
import { firstStepWith } from '@/lib/venue-form/steps';
import { useScrollToTop } from '@/lib/venue-form/use-scroll-to-top';
import { goBack } from '@/stores/navigation';
import { showToast } from '@/stores/toast';
import { useVenueEdit } from '@/stores/venue-draft';
import { ChangedElsewhereSheet } from './ChangedElsewhereSheet';
import { ContactFields } from './ContactFields';
import { HoursEditor } from './HoursEditor';
import { PlaceFields } from './PlaceFields';
import { ProfileFields } from './ProfileFields';
import { useVenueEditing } from './use-venue-editing';

const SECTIONS = ['place', 'hours', 'offer'] as const;
type Section = (typeof SECTIONS)[number];

function sectionNamed(name: string | undefined): Section {
  return SECTIONS.find((section) => section === name) ?? 'place';
}

/** Mount it once the unsaved work has been restored. */
export function VenueEditor({ venue, opensOn }: { venue: Venue; opensOn?: string }): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState(sectionNamed(opensOn));
  const { form, isSaved, ...editing } = useVenueEditing(venue, (fields) => {
    if (fields.length > 0) setSection(sectionNamed(firstStepWith(fields)));
  });
  const scroll = useScrollToTop(section);
  const mayClaim = venue.status === 'pending';

  useEffect(() => {
    if (!isSaved) return;
    showToast({ message: t('common.saved') });
    goBack('/my-venue');
  }, [isSaved, t]);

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
          <Card>
            <TextField {...form.field('name')} label={t('registration.name')} />
          </Card>
          {mayClaim && (
            <>
              <ClaimCard form={form} />
              <NearbyBars form={form} ownVenueId={venue.id} />
              <ClaimSearch form={form} />
            </>
          )}
          <PlaceFields form={form} />
          <ContactFields form={form} />
        </>
      )}
      {section === 'hours' && (
        <HoursEditor
          week={form.values.hours}
          savedWeek={venue.hours}
          error={form.errors.hours}
          onChange={(hours) => form.change({ hours })}
        />
      )}
      {section === 'offer' && <ProfileFields form={form} />}
      {venue.status === 'approved' && section !== 'hours' && (
        <AppText variant="caption" tone="muted">
          {t(`registration.edit.staysLive.${section}`)}
        </AppText>
      )}
      {editing.changedElsewhere.length > 0 && (
        <ChangedElsewhereSheet
          form={form}
          stored={editing.base}
          parts={editing.changedElsewhere}
          onClose={editing.acknowledge}
        />
      )}
      <DiscardGuard
        when={editing.hasChanges && !form.isPending}
        message={editing.isInDoubt ? t('registration.edit.discardInDoubt') : undefined}
        onDiscard={() => useVenueEdit.setState({ edit: null })}
      />
    </Page>
  );
}
