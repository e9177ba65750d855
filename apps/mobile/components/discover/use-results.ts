import {
  findAmong,
  isOpenNow,
  selectedDiets,
  type VenueFilters,
  type VenuePage,
} from '@breakfast/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { isRefusal } from '@/lib/api/api-error';
import { matchesRead } from '@/lib/api/discovery';
import { useIsOnline } from '@/lib/connectivity';
import { refreshReads, usePagedRead, type PagedResult } from '@/lib/read';
import { useDebounced } from '@/lib/use-debounced';
import { useMinute } from '@/lib/use-minute';
import { saveResults, useLastResults, type SavedResults } from '@/stores/last-results';
import type { LinkedSearch } from './use-search';

/** The venues loaded so far, with the counts of all the matches. Every row fits `query`. */
export interface Results extends VenuePage {
  query: VenueFilters;
}

export interface Found {
  read: PagedResult<VenuePage>;
  results: Results | null;
  /** The answer has yet to come, and `results` holds only what an earlier list has for this search. */
  isUpdating: boolean;
  /** For the chips. They outlast a short wait, so that no chip moves from under a finger. */
  counts: Results | null;
  /** Set when the results come from the phone, because the server is out of reach. */
  saved: SavedResults | null;
}

const NOWHERE = { lat: 0, lon: 0 };

/** Narrows an earlier list by the server's own rules. A row's dishes have the diets that it was found with. */
function narrowed(
  list: Pick<Results, 'query' | 'venues'>,
  query: VenueFilters,
  now: number,
): Results {
  const categories = selectedDiets(list.query);
  const venues = list.venues.map((venue) => ({
    ...venue,
    products: venue.dishes.map((name) => ({ name, categories })),
  }));
  return { ...findAmong(venues, query, now), query };
}

/** Stays true from a failure until a later answer, so that a tap in between narrows the saved list at once. */
function useIsUnreachable(read: PagedResult<VenuePage>): boolean {
  const [lastFailure, setLastFailure] = useState<number | null>(null);
  const hasFailed = read.isError && !isRefusal(read.error) && !read.isFetchNextPageError;
  const isAnswered = isRefusal(read.error) || read.dataUpdatedAt > (lastFailure ?? 0);
  const failedAt = hasFailed ? read.errorUpdatedAt : isAnswered ? null : lastFailure;
  if (failedAt !== lastFailure) setLastFailure(failedAt);
  return !useIsOnline() || failedAt !== null;
}

/** A venue that closes leaves "Open now" at once, and the server is asked for those that opened. */
function useOpenOnly(answer: Results | null, now: number): Results | null {
  const screen = useNavigation();
  const seenMinute = useRef(now);
  useEffect(() => {
    if (now === seenMinute.current) return;
    seenMinute.current = now;
    const hasTurned = answer?.venues.some((venue) => isOpenNow(venue, now) !== venue.openNow);
    if (screen.isFocused() && (answer?.query.openNow || hasTurned)) void refreshReads('/venues');
  }, [answer, now, screen]);

  return useMemo(() => {
    if (!answer?.query.openNow) return answer;
    const venues = answer.venues.filter((venue) => isOpenNow(venue, now) !== false);
    const closed = answer.venues.length - venues.length;
    return closed === 0 ? answer : { ...answer, venues, total: answer.total - closed };
  }, [answer, now]);
}

export function useResults(
  { filters, place, params }: LinkedSearch,
  query: VenueFilters | null,
  isLocating: boolean,
): Found {
  const now = useMinute();
  // Each search has its own place in the cache, so a slow answer cannot land on a newer one.
  const read = usePagedRead(matchesRead(query ?? { ...filters, ...NOWHERE }), {
    enabled: query !== null,
  });
  const pages = read.data;
  const answer = useMemo(() => {
    if (!query || !pages?.[0]) return null;
    // A venue whose rating changed between two requests can come in both pages.
    const byId = new Map(pages.flatMap((page) => page.venues).map((venue) => [venue.id, venue]));
    return { ...pages[0], venues: [...byId.values()], query };
  }, [query, pages]);
  const live = useOpenOnly(answer, now);
  const [previous, setPrevious] = useState(answer);
  if (answer && answer !== previous) setPrevious(answer);

  const savedAt = read.dataUpdatedAt;
  useEffect(() => {
    if (answer) void saveResults({ query: answer.query, venues: answer.venues, place, savedAt });
  }, [answer, place, savedAt]);

  const isUnreachable = useIsUnreachable(read);
  const isUpdating = !answer && !isUnreachable && (query ? !read.isError : isLocating);
  const last = useLastResults(({ saved }) => (isUnreachable || isUpdating ? saved : null));
  // An answer to this very search, such as one by name, says more than the saved list.
  const saved = useMemo(
    () => (!isUnreachable ? null : answer ? { ...answer, place, savedAt } : last),
    [isUnreachable, answer, place, savedAt, last],
  );

  const standIn = useMemo(() => {
    // An app that starts offline shows the saved list whole, with the chips that made it.
    const isUntouched = Object.keys(params).length === 0;
    if (saved) return narrowed(saved, { ...saved.query, ...(!isUntouched && filters) }, now);
    const earlier = isUpdating && (previous ?? last);
    if (!earlier) return null;
    if (query) return narrowed(earlier, query, now);
    // Until the position is known, the person is taken to be where they last searched around themselves.
    const guess = last && !last.place && narrowed(last, { ...last.query, ...filters }, now);
    return guess && guess.total > 0 ? guess : null;
  }, [saved, isUpdating, previous, last, query, filters, params, now]);

  const results = standIn ?? live;
  const isSlow = useDebounced(isUpdating);
  const counts = isUpdating ? (isSlow ? null : previous) : results;
  return { read, results, isUpdating, counts, saved };
}
