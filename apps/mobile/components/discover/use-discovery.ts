import type { VenueFilters, VenuePage } from '@breakfast/contract';
// The router's own hook renders the whole screen a second time after mounting.
import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { readLink, writeLink, type Layout, type Search } from '@/lib/discover/link';
import { DEFAULT_FILTERS, splitTags, type Spot, type Filters } from '@/lib/discover/filters';
import { refreshReads, type PagedResult } from '@/lib/read';
import { useStableCallback } from '@/lib/use-stable-callback';
import type { SavedResults } from '@/stores/last-results';
import { setLookedAt, usePosition, type Whereabouts } from '@/stores/position';
import { useUser } from '@/stores/session';
import { useLink } from './use-link';
import { useLiveResults, useSavedResults, useStandIn, type Results } from './use-results';

export type SearchChange = Partial<Filters> & { spot?: Spot | null; layout?: Layout };

export interface Discovery extends Search, Pick<Whereabouts, 'status' | 'position'> {
  change: (change: SearchChange) => void;
  /** Null while there is neither a position nor a chosen place. */
  filters: VenueFilters | null;
  read: PagedResult<VenuePage>;
  results: Results | null;
  /** Set when the results come from the phone, because the server is out of reach. */
  saved: SavedResults | null;
}

// The tab stays mounted while venues open, close and gain reviews.
function refreshVenues(): void {
  void refreshReads('/venues');
}

/** The search that the link, the preferences and the position make together, and what it finds. */
export function useDiscovery(): Discovery {
  const [params, setParams] = useLink();
  const { status, position } = usePosition();
  const { preferredCategories, preferredFeatures } = useUser();
  const preferences = [...preferredCategories, ...preferredFeatures].sort().join();

  const asked = useMemo(
    () => readLink(params, { ...DEFAULT_FILTERS, ...splitTags(preferences.split(',')) }),
    [params, preferences],
  );
  const { read, filters, results, saved } = useLiveResults(asked, position);
  // An app that starts offline shows the saved list whole, with the chips that made it.
  const search = useMemo(
    () => (saved ? readLink(params, saved.filters) : asked),
    [saved, params, asked],
  );
  const narrowed = useSavedResults(saved, search.wishes);
  const isComing = filters ? read.isPending : status === 'locating';
  const isListBlank = asked.layout === 'list' && !results && !saved;
  const standIn = useStandIn(asked.wishes, filters, isComing && isListBlank);

  const change = useStableCallback(
    ({ spot = search.spot, layout = search.layout, ...wishes }: SearchChange) =>
      setParams(writeLink({ wishes: { ...search.wishes, ...wishes }, spot, layout })),
  );

  useFocusEffect(refreshVenues);

  // New preferences, saved anywhere, start the chips afresh.
  const followed = useRef(preferences);
  useEffect(() => {
    if (followed.current !== preferences) change(splitTags(preferences.split(',')));
    followed.current = preferences;
  }, [preferences, change]);

  const [lat, lon] = [search.spot?.lat, search.spot?.lon];
  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    setLookedAt({ lat, lon });
    return () => setLookedAt(null);
  }, [lat, lon]);

  return {
    ...search,
    status,
    position,
    change,
    filters,
    read,
    results: narrowed ?? results ?? standIn,
    saved,
  };
}
