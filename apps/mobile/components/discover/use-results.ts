import { findAmong, type LatLon, type VenueFilters, type VenuePage } from '@breakfast/contract';
import { useEffect, useMemo, useState } from 'react';
import { isRefusal } from '@/lib/api/api-error';
import { matchesRead } from '@/lib/api/discovery';
import { useIsOnline } from '@/lib/connectivity';
import type { Search } from '@/lib/discover/link';
import type { Filters } from '@/lib/discover/filters';
import { usePagedRead, type PagedResult } from '@/lib/read';
import { useNow } from '@/lib/use-now';
import { saveResults, useLastResults, type SavedResults } from '@/stores/last-results';

/** The venues loaded so far, with the counts of all the matches. */
export interface Results extends VenuePage {
  /** What was asked. While a new answer loads, that is still the search before. */
  filters: VenueFilters;
  /** From the saved list, until the first answer comes. */
  isStandIn?: boolean;
}

interface LiveResults {
  read: PagedResult<VenuePage>;
  filters: VenueFilters | null;
  results: Results | null;
  /** The list to fall back on, while the server is out of reach. */
  saved: SavedResults | null;
}

const NOWHERE = { lat: 0, lon: 0 };

/** Stays true from a failure until an answer, so that a tap in between narrows the saved list at once. */
function useIsUnreachable(read: PagedResult<VenuePage>): boolean {
  const [wasUnreachable, setUnreachable] = useState(false);
  const hasFailed = read.isError && !isRefusal(read.error) && !read.isFetchNextPageError;
  const isAnswered = read.isSuccess && read.isFetchedAfterMount && !read.isFetching;
  const isUnreachable = hasFailed || (wasUnreachable && !isAnswered);
  if (isUnreachable !== wasUnreachable) setUnreachable(isUnreachable);
  return !useIsOnline() || isUnreachable;
}

export function useLiveResults({ wishes, spot }: Search, position: LatLon | null): LiveResults {
  const centre = spot ?? position;
  const filters = useMemo(
    () => centre && { ...wishes, lat: centre.lat, lon: centre.lon },
    [wishes, centre],
  );
  // Each search has its own place in the cache, so a slow answer cannot land on a newer one.
  const read = usePagedRead(matchesRead(filters ?? { ...wishes, ...NOWHERE }), {
    enabled: filters !== null,
    keepPrevious: true,
  });
  const pages = read.isPlaceholderData ? undefined : read.data;

  const answered = useMemo(() => {
    if (!filters || !pages?.[0]) return null;
    // A venue whose rating changed between two requests can come in both pages.
    const byId = new Map(pages.flatMap((page) => page.venues).map((venue) => [venue.id, venue]));
    return { ...pages[0], venues: [...byId.values()], filters };
  }, [filters, pages]);
  const [previous, setPrevious] = useState(answered);
  if (answered && answered !== previous) setPrevious(answered);

  const savedAt = read.dataUpdatedAt;
  useEffect(() => {
    if (answered)
      void saveResults({ filters: answered.filters, venues: answered.venues, spot, savedAt });
  }, [answered, spot, savedAt]);

  const isUnreachable = useIsUnreachable(read);
  const saved = useLastResults((last) => (isUnreachable ? last.saved : null));
  const isAwaited = filters !== null && !read.isError && !isUnreachable;
  return { read, filters, saved, results: answered ?? (isAwaited ? previous : null) };
}

/** What the saved list has for a search whose answer, or whose position, has yet to come. */
export function useStandIn(
  wishes: Filters,
  filters: VenueFilters | null,
  isWaiting: boolean,
): Results | null {
  const last = useLastResults(({ saved }) => (isWaiting ? saved : null));
  // Until the position is known, the person is taken to be where they last searched around themselves.
  const found = useSavedResults(filters || !last?.spot ? last : null, filters ?? wishes);
  return useMemo(() => (found?.total ? { ...found, isStandIn: true } : null), [found]);
}

/** Narrows the saved list by the server's own rules. */
export function useSavedResults(saved: SavedResults | null, wishes: Filters): Results | null {
  const now = useNow();
  return useMemo(() => {
    if (!saved) return null;
    const filters = { ...saved.filters, ...wishes };
    return { ...findAmong(saved.venues, filters, now), filters };
  }, [saved, wishes, now]);
}
