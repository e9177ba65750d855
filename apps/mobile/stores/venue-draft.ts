import type { Venue } from '@breakfast/contract';
import type { RegistrationStep } from '@/lib/venue-form/steps';
import { isSameVenue, mergeEdit, type VenueEdit } from '@/lib/venue-form/venue-parts';
import { BLANK_VENUE, valuesOfVenue } from '@/lib/venue-form/venue-values';
import { createSavedStore } from './saved-store';

interface VenueDraft extends Omit<VenueEdit, 'base'> {
  step: RegistrationStep;
}

export const BLANK_DRAFT: VenueDraft = { step: 'find', values: BLANK_VENUE, sent: null };

/** A registration that the server has not confirmed yet. */
export const useVenueDraft = createSavedStore({
  name: 'venue-draft',
  version: 2,
  initial: BLANK_DRAFT,
  migrate: (saved) => {
    const { step, values } = saved as VenueDraft;
    return {
      step,
      values: { ...BLANK_VENUE, ...values, pinnedAddress: values.address },
      sent: null,
    };
  },
});

type KeptEdit = VenueEdit & { venueId: string; version: number };

/** Edit Venue's unsaved work. */
export const useVenueEdit = createSavedStore({
  name: 'venue-edit',
  version: 1,
  initial: { edit: null as KeptEdit | null },
});

/** The kept work, unless the venue turns out to have all of it. */
export function useUnsavedEdit(venue: Venue): KeptEdit | null {
  const { edit } = useVenueEdit();
  if (edit?.venueId !== venue.id) return null;
  const stored = valuesOfVenue(venue);
  return venue.version > edit.version && isSameVenue(mergeEdit(edit, stored).values, stored)
    ? null
    : edit;
}

/** Ends the registration. What was typed after a try whose answer was lost goes on in Edit Venue. */
export async function closeVenueDraft(venueId: string): Promise<void> {
  await Promise.all([useVenueDraft.restored, useVenueEdit.restored]);
  const { values, sent } = useVenueDraft.getState();
  if (sent) useVenueEdit.setState({ edit: { venueId, version: 0, base: sent, values, sent } });
  useVenueDraft.setState(BLANK_DRAFT);
}
