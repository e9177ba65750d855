import type { VenueFilters, VenueSummary } from '@breakfast/contract';
import type { Spot } from '@/lib/discover/filters';
import { createSavedStore } from './saved-store';

export interface SavedResults {
  filters: VenueFilters;
  /** Null when the search was around the person. */
  spot: Spot | null;
  venues: VenueSummary[];
  savedAt: number;
}

// Well inside the 2 MB that Android reads from one storage entry.
const MAX_SAVED_VENUES = 200;

/** The last list that found something, for when the server is out of reach. */
export const useLastResults = createSavedStore<{ saved: SavedResults | null }>({
  name: 'last-results',
  version: 1,
  initial: { saved: null },
});

export async function saveResults(results: SavedResults): Promise<void> {
  if (results.venues.length === 0) return;
  await useLastResults.restored;
  useLastResults.setState({
    saved: { ...results, venues: results.venues.slice(0, MAX_SAVED_VENUES) },
  });
}
