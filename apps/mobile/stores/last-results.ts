import type { VenueFilters, VenueSummary } from '@breakfast/contract';
import { DEFAULT_FILTERS, type SearchPlace } from '@/lib/discover/filters';
import { createSavedStore } from './saved-store';

export interface SavedResults {
  query: VenueFilters;
  /** Null when the search was around the person. */
  place: SearchPlace | null;
  venues: VenueSummary[];
  savedAt: number;
}

interface LastResults {
  saved: SavedResults | null;
}

// Well inside the 2 MB that Android reads from one storage entry.
const MAX_SAVED_VENUES = 200;

/** What a summary has gained since 1.0.0. */
const LATER_MEMBERS = { specialDays: [], dishes: [], dishCount: 0, listing: null };

function fromFirstVersion(stored: unknown): LastResults {
  type First = Omit<SavedResults, 'query' | 'place'> & {
    filters: VenueFilters;
    spot: SearchPlace | null;
  };
  const { saved } = stored as { saved: First | null };
  return {
    saved: saved && {
      query: { ...DEFAULT_FILTERS, ...saved.filters },
      place: saved.spot && { ...saved.spot, isTown: true },
      venues: saved.venues.map((venue) => ({ ...LATER_MEMBERS, ...venue })),
      savedAt: saved.savedAt,
    },
  };
}

/** The last list that found something, for when the server is out of reach. */
export const useLastResults = createSavedStore<LastResults>({
  name: 'last-results',
  version: 2,
  initial: { saved: null },
  migrate: fromFirstVersion,
});

/** A search by name finds a row or two, which are no list to be left with. */
export async function saveResults(results: SavedResults): Promise<void> {
  if (results.venues.length === 0 || results.query.q !== null) return;
  await useLastResults.restored;
  useLastResults.setState({
    saved: { ...results, venues: results.venues.slice(0, MAX_SAVED_VENUES) },
  });
}
