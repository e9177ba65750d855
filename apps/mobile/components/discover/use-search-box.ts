import {
  distanceKm,
  foldText,
  LIMITS,
  type Geocode,
  type Place,
  type VenueSummary,
} from '@breakfast/contract';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { isRefusal } from '@/lib/api/api-error';
import { matchesRead } from '@/lib/api/discovery';
import { addressRead } from '@/lib/api/registration';
import { DEFAULT_FILTERS, shortName } from '@/lib/discover/filters';
import { asNameSearch } from '@/lib/discover/link';
import { useRead } from '@/lib/read';
import { useDebounced } from '@/lib/use-debounced';
import { useStableCallback } from '@/lib/use-stable-callback';
import type { Discovery } from './use-discovery';

const MIN_PLACE_LETTERS = 2;
const HIDDEN_VENUES = 3;

export interface SearchBoxState {
  text: string;
  type: (text: string) => void;
  submit: () => void;
  /** Venues of that name which the filters or the distance keep out of the list. */
  hiddenVenues: VenueSummary[];
  /** The places that the text may mean, the nearby ones first. */
  places: Place[];
  isNearby: (place: Place) => boolean;
  isLookingUp: boolean;
  isUnknownPlace: boolean;
  /** The place that the search key went to, when others have the same name. */
  ambiguous: Place | null;
  goTo: (place: Place) => void;
}

function hasNamesakes({ label, alternatives }: Geocode): boolean {
  return alternatives.some(
    (other) => foldText(shortName(other.label)) === foldText(shortName(label)),
  );
}

/** One text narrows the venues by name or dish, and offers the places that it may mean. */
export function useSearchBox(discovery: Discovery): SearchBoxState {
  const { filters, place, query, results, isUpdating, saved, change } = discovery;
  const [text, setText] = useState(filters.q ?? '');
  const [isSubmitted, setSubmitted] = useState(false);
  const [picked, setPicked] = useState<Geocode | null>(null);
  const typed = text.trim();
  const settled = useDebounced(typed);
  const isSettled = settled === typed;

  // The text leads the link, unless something else changed the link, such as "Clear filters".
  const agreed = useRef(filters.q);
  useEffect(() => {
    if (filters.q !== agreed.current) setText(filters.q ?? '');
    agreed.current = filters.q;
  }, [filters.q]);
  useEffect(() => {
    const q = asNameSearch(settled);
    if (q === agreed.current) return;
    agreed.current = q;
    change({ q });
  }, [settled, change]);

  const canBePlace = typed.length >= MIN_PLACE_LETTERS && !saved;
  const geocode = useRead(addressRead(settled, query), {
    enabled: canBePlace && isSettled,
    keepPrevious: true,
  });
  const best = canBePlace && geocode.data && !geocode.error ? geocode.data : null;

  const isListed = filters.q === asNameSearch(typed) && !isUpdating;
  const findsNone = filters.q !== null && isListed && results?.total === 0 && !saved;
  const { lat = 0, lon = 0 } = query ?? {};
  const anyNamed = { ...DEFAULT_FILTERS, lat, lon, radius: LIMITS.radiusKm.max, q: filters.q };
  const named = useRead(matchesRead(anyNamed, HIDDEN_VENUES), { enabled: findsNone });
  const withName = (findsNone && named.data?.venues) || [];

  function goTo({ lat, lon, label, precision }: Place): void {
    Keyboard.dismiss();
    setText('');
    setPicked(null);
    change({ place: { lat, lon, name: shortName(label), isTown: precision === 'city' }, q: null });
  }

  const isNearby = (found: Place): boolean =>
    query !== null && distanceKm(query, found) <= LIMITS.radiusKm.max;
  const isVenue = ({ label }: Place): boolean =>
    [...withName, ...(results?.venues ?? [])].some(
      ({ name }) => foldText(name) === foldText(shortName(label)),
    );

  // The search key stays with what is listed, and never leaves town while a venue here has that name.
  const areNamesKnown = query === null || (isListed && !(findsNone && named.isPending));
  const isDecided = isSubmitted && isSettled && !geocode.isFetching && areNamesKnown;
  const followSubmit = useStableCallback((found: Geocode | null) => {
    setSubmitted(false);
    const hasVenues = filters.q !== null && query !== null && Boolean(results?.total);
    if (!found || found.ambiguous || hasVenues) return;
    if (withName.length > 0 && (!isNearby(found) || isVenue(found))) return;
    goTo(found);
    setPicked(found);
  });
  useEffect(() => {
    if (isDecided) followSubmit(best);
  }, [isDecided, best, followSubmit]);

  const isAtPicked = picked !== null && place?.name === shortName(picked.label) && typed === '';
  return {
    text,
    type: (next) => {
      setText(next);
      setSubmitted(false);
    },
    submit: () => setSubmitted(canBePlace),
    hiddenVenues: withName.filter(({ dishCount }) => dishCount === 0),
    places: (best ? [best, ...best.alternatives] : []).filter(
      (found) => !(isNearby(found) && isVenue(found)),
    ),
    isNearby,
    isLookingUp: canBePlace && geocode.isFetching && !best,
    isUnknownPlace: canBePlace && isSettled && isRefusal(geocode.error, 'not_found'),
    ambiguous: isAtPicked && hasNamesakes(picked) ? picked : null,
    goTo,
  };
}
