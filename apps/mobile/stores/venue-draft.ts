import { BLANK_VENUE, type VenueValues } from '@/lib/venue-form/venue-values';
import { createSavedStore } from './saved-store';

export const REGISTRATION_STEPS = ['find', 'place', 'hours', 'offer', 'preview'] as const;
export type RegistrationStep = (typeof REGISTRATION_STEPS)[number];

interface VenueDraft {
  step: RegistrationStep;
  values: VenueValues;
}

export const BLANK_DRAFT: VenueDraft = { step: 'find', values: BLANK_VENUE };

/** A registration that has not been sent yet. */
export const useVenueDraft = createSavedStore({
  name: 'venue-draft',
  version: 1,
  initial: BLANK_DRAFT,
});
