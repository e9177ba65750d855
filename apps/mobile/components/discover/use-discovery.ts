import type { VenueFilters } from '@breakfast/contract';
import { useMemo } from 'react';
import { usePosition, type PositionState } from '@/stores/position';
import { useResults, type Found } from './use-results';
import { useSearch, type LinkedSearch } from './use-search';

export interface Discovery extends LinkedSearch, PositionState, Found {
  /** What the server is asked. Null while there is neither a position nor a chosen place. */
  query: VenueFilters | null;
}

/** The search on screen, and what it finds. */
export function useDiscovery(): Discovery {
  const search = useSearch();
  const { status, position } = usePosition();
  const { filters, place } = search;
  const origin = place ?? position;
  const query = useMemo(
    () => origin && { ...filters, lat: origin.lat, lon: origin.lon },
    [filters, origin],
  );
  const found = useResults(search, query, status === 'locating');
  const discovery = { ...search, ...found, status, position, query };
  if (!found.saved || !found.results) return discovery;
  // The saved list has its own place, and until a tap its own filters.
  const shown = found.results.query;
  return {
    ...discovery,
    filters: shown,
    place: found.saved.place,
    change: (change) => search.change({ ...shown, radius: undefined, ...change }),
  };
}
