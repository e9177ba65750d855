import {
  CATEGORIES,
  FEATURES,
  type ListingDetails,
  type SuggestionInput,
  type Tag,
  type VenueSummary,
} from '@breakfast/contract';
import type { VenueRow } from '../db/tables/venues';

/** A suggestion as it is stored. */
export type SuggestedChanges = Omit<SuggestionInput, 'closedDown' | 'note'>;

/** Of a listing that has not been imported again since the map's details began to be kept. */
const PLAIN_CAFE: ListingDetails = { kind: 'cafe', otherNames: [], holidaysDiffer: false };

/**
 * Lays the accepted suggestions over what the map says, oldest first. The map's own columns stay as they
 * were imported, so a new import loses no suggestion and one that is rejected later leaves no trace.
 */
export function asListing(
  mapped: VenueSummary,
  row: Pick<VenueRow, 'listing_details' | 'accepted_suggestions'>,
): VenueSummary {
  const details = row.listing_details
    ? (JSON.parse(row.listing_details) as ListingDetails)
    : PLAIN_CAFE;
  if (row.accepted_suggestions === null)
    return { ...mapped, listing: { ...details, reported: [] } };

  const mappedTags: Tag[] = [...mapped.categories, ...mapped.features];
  const tags = new Set(mappedTags);
  let { hours } = mapped;
  for (const suggested of JSON.parse(row.accepted_suggestions) as SuggestedChanges[]) {
    for (const tag of [...suggested.categories, ...suggested.features]) tags.add(tag);
    for (const tag of suggested.without) tags.delete(tag);
    if (suggested.hours.length > 0) hours = suggested.hours;
  }
  const addedTags = [...tags].filter((tag) => !mappedTags.includes(tag));
  return {
    ...mapped,
    categories: CATEGORIES.filter((tag) => tags.has(tag)),
    dedicated: mapped.dedicated.filter((tag) => tags.has(tag)),
    features: FEATURES.filter((tag) => tags.has(tag)),
    hours,
    listing: { ...details, reported: hours === mapped.hours ? addedTags : [...addedTags, 'hours'] },
  };
}
