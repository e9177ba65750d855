import type { Venue, VenueInput } from '@breakfast/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { Benefits } from '@/components/account/Benefits';
import { ClaimCard } from '@/components/claims/ClaimCard';
import { NearbyBars } from '@/components/claims/NearbyBars';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { StepBar } from '@/components/shared/StepBar';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { HoursEditor } from '@/components/venue-form/HoursEditor';
import { PlaceFields } from '@/components/venue-form/PlaceFields';
import { ProfileFields } from '@/components/venue-form/ProfileFields';
import { fetchOwnVenue, registerVenue } from '@/lib/api/registration';
import { leavesDoubt } from '@/lib/outcome';
import {
  firstStepWith,
  REGISTRATION_STEPS,
  STEPS,
  type RegistrationStep,
} from '@/lib/venue-form/steps';
import { useScrollToTop } from '@/lib/venue-form/use-scroll-to-top';
import { useVenueForm } from '@/lib/venue-form/use-venue-form';
import type { VenueValues } from '@/lib/venue-form/venue-values';
import { updateUser } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useVenueDraft } from '@/stores/venue-draft';
import { DraftPreview } from './DraftPreview';
import { FindBar } from './FindBar';
import { ListingPrefill } from './ListingPrefill';

function goTo(step: RegistrationStep | undefined): void {
  if (step) useVenueDraft.setState({ step });
}

/** Remembers what an unanswered try carried, to tell it later from what was typed since. */
async function register(input: VenueInput): Promise<Venue> {
  const { values, sent } = useVenueDraft.getState();
  try {
    const venue = await registerVenue(input);
    useVenueDraft.setState({ sent: null });
    return venue;
  } catch (error) {
    if (!sent && leavesDoubt(error, false)) useVenueDraft.setState({ sent: values });
    throw error;
  }
}

function useAndroidBack(previous: RegistrationStep | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!previous || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        goTo(previous);
        return true;
      });
      return () => listener.remove();
    }, [previous]),
  );
}

/** Mount it once the draft has been restored. */
export function RegistrationSteps({ listingId }: { listingId?: string }): ReactNode {
  const { t } = useTranslation();
  const step = useVenueDraft((draft) => draft.step);
  const form = useVenueForm({
    initial: useVenueDraft.getState().values,
    send: register,
    afterLostAnswer: { already_has_venue: fetchOwnVenue },
    onSuccess: (venue) => updateUser({ venueId: venue.id }),
    onFault: (fields) => goTo(firstStepWith(fields)),
  });
  const { values } = form;
  const index = REGISTRATION_STEPS.indexOf(step);
  const [previous, next] = [REGISTRATION_STEPS[index - 1], REGISTRATION_STEPS[index + 1]];
  const title = t(`registration.steps.${step}.title`);

  useEffect(() => void useVenueDraft.setState({ values }), [values]);
  const scroll = useScrollToTop(step);
  useAnnouncement(title);
  useAndroidBack(previous);

  function goOn(): void {
    if (form.validate(STEPS[step].fields)) goTo(next);
  }

  function fill(known: VenueValues): void {
    form.reset(known);
    goTo('place');
    showToast({ message: t('registration.find.filled') });
  }

  return (
    <Page
      title={t('registration.title')}
      backTo="/account"
      onBack={previous && (() => goTo(previous))}
      scrollRef={scroll}
      underTitle={<StepBar reached={index + 1} total={REGISTRATION_STEPS.length} />}
      footer={
        next ? (
          <Button label={t(`registration.steps.${step}.action`)} onPress={goOn} />
        ) : (
          <SubmitButton
            write={form}
            label={t('registration.steps.preview.action')}
            onPress={form.submit}
          />
        )
      }
    >
      <SectionHeading
        icon={STEPS[step].icon}
        title={title}
        trailing={
          <AppText variant="caption" tone="muted">
            {t('registration.stepOf', { number: index + 1, total: REGISTRATION_STEPS.length })}
          </AppText>
        }
      />
      {listingId && <ListingPrefill listingId={listingId} draft={values} onFill={fill} />}
      {step === 'place' && <ClaimCard form={form} />}
      {(step === 'place' || step === 'preview') && <NearbyBars form={form} />}
      {step === 'find' && <FindBar form={form} onFill={fill} onNext={goOn} />}
      {step === 'find' && <ClaimCard form={form} />}
      {step === 'find' && <Benefits to="owners" />}
      {step === 'place' && <PlaceFields form={form} />}
      {step === 'hours' && (
        <HoursEditor
          week={values.hours}
          error={form.errors.hours}
          onChange={(hours) => form.change({ hours })}
        />
      )}
      {step === 'offer' && <ProfileFields form={form} />}
      {step === 'preview' && <DraftPreview form={form} onEdit={goTo} />}
    </Page>
  );
}
