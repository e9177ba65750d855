import type { Venue, VenueInput } from '@breakfast/contract';
import { useEffect, useState } from 'react';
import { isRefusal } from '@/lib/api/api-error';
import { fetchVenue, saveVenue } from '@/lib/api/registration';
import { leavesDoubt } from '@/lib/outcome';
import { useStableCallback } from '@/lib/use-stable-callback';
import { useVenueForm, type VenueForm } from '@/lib/venue-form/use-venue-form';
import { isSameVenue, mergeEdit, type VenuePart } from '@/lib/venue-form/venue-parts';
import { valuesOfVenue, type VenueValues } from '@/lib/venue-form/venue-values';
import { useUnsavedEdit, useVenueEdit } from '@/stores/venue-draft';

interface VenueEditing {
  form: VenueForm;
  /** The profile as the server had it when last heard. */
  base: VenueValues;
  hasChanges: boolean;
  /** A save got no answer, so the server may have the changes. */
  isInDoubt: boolean;
  isSaved: boolean;
  changedElsewhere: VenuePart[];
  acknowledge: () => void;
}

/** Edit Venue's form. It outlasts a reload, and takes in what another device saves meanwhile. */
export function useVenueEditing(venue: Venue, onFault: (fields: string[]) => void): VenueEditing {
  const edit = useUnsavedEdit(venue);
  const [start] = useState(() => {
    const values = valuesOfVenue(venue);
    return edit ?? { version: venue.version, base: values, values, sent: null };
  });
  const [{ version, base }, setOrigin] = useState({ version: start.version, base: start.base });
  const [sent, setSent] = useState(start.sent);
  const [isSaved, setSaved] = useState(false);
  const [changedElsewhere, setChangedElsewhere] = useState<VenuePart[]>([]);

  async function save(input: VenueInput): Promise<Venue> {
    try {
      return await saveVenue(venue.id, { ...input, version: Math.max(version, 1) });
    } catch (error) {
      if (!isRefusal(error, 'changed_elsewhere')) throw error;
      // The version also rises for what this form leaves alone, and for its own unanswered save.
      const stored = await fetchVenue(venue.id);
      const merge = mergeEdit({ base, values: form.values, sent }, valuesOfVenue(stored));
      if (merge.changedElsewhere.length > 0) throw error;
      return saveVenue(venue.id, { ...input, version: stored.version });
    }
  }

  const form = useVenueForm({
    initial: start.values,
    send: (input) =>
      save(input).catch((error: unknown) => {
        if (leavesDoubt(error, false)) setSent(form.values);
        throw error;
      }),
    onSuccess: () => setSaved(true),
    onFault,
  });
  const { values, isPending } = form;
  const hasChanges = !isSaved && (sent !== null || !isSameVenue(values, base));

  const catchUp = useStableCallback((newer: Venue) => {
    const stored = valuesOfVenue(newer);
    const merge = mergeEdit({ base, values, sent }, stored);
    const hasArrived = sent !== null && isSameVenue(merge.values, stored);
    if (hasArrived && merge.changedElsewhere.length === 0) return setSaved(true);
    if (hasChanges) setChangedElsewhere(merge.changedElsewhere);
    form.reset(merge.values);
    setOrigin({ version: newer.version, base: stored });
    setSent(null);
  });
  useEffect(() => {
    if (venue.version > version && !isPending && !isSaved) catchUp(venue);
  }, [catchUp, venue, version, isPending, isSaved]);

  useEffect(() => {
    useVenueEdit.setState({
      edit: hasChanges ? { venueId: venue.id, version, base, values, sent } : null,
    });
  }, [hasChanges, venue.id, version, base, values, sent]);

  return {
    form,
    base,
    hasChanges,
    isInDoubt: sent !== null,
    isSaved,
    changedElsewhere,
    acknowledge: () => setChangedElsewhere([]),
  };
}
