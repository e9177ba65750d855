import { foldText, type Geocode, type Place } from '@breakfast/contract';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { isRefusal } from '@/lib/api/api-error';
import { addressRead } from '@/lib/api/registration';
import { shortName } from '@/lib/discover/filters';
import { useRead } from '@/lib/read';
import { useDebounced } from '@/lib/use-debounced';
import { useStableCallback } from '@/lib/use-stable-callback';
import type { Discovery } from './use-discovery';

const MIN_PLACE_LETTERS = 2;

export interface SearchBoxState {
  text: string;
  type: (text: string) => void;
  submit: () => void;
  /** The places that the text may mean. */
  places: Place[];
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

/** One text narrows the venues by name and offers the places that it may mean. */
export function useSearchBox({
  wishes,
  spot,
  filters,
  results,
  saved,
  change,
}: Discovery): SearchBoxState {
  const [text, setText] = useState(wishes.q ?? '');
  const [isSubmitted, setSubmitted] = useState(false);
  const [picked, setPicked] = useState<Geocode | null>(null);
  const typed = text.trim();
  const settled = useDebounced(typed);
  const isSettled = settled === typed;

  // The text leads the link, unless something else changed the link, such as "Clear filters".
  const agreed = useRef(wishes.q ?? '');
  useEffect(() => {
    const linked = wishes.q ?? '';
    if (linked !== agreed.current) setText(linked);
    agreed.current = linked;
  }, [wishes.q]);
  useEffect(() => {
    if (settled === agreed.current) return;
    agreed.current = settled;
    change({ q: settled || null });
  }, [settled, change]);

  const canBePlace = typed.length >= MIN_PLACE_LETTERS && !saved;
  const geocode = useRead(addressRead(settled, filters), {
    enabled: canBePlace && isSettled,
    keepPrevious: true,
  });
  const best = canBePlace && geocode.data ? geocode.data : null;

  function goTo({ lat, lon, label }: Place): void {
    Keyboard.dismiss();
    setText('');
    setPicked(null);
    change({ spot: { lat, lon, name: shortName(label) }, q: null });
  }

  // The search key goes to the place only when no venue here has that name.
  const areNamesKnown = filters === null || results?.filters.q === typed;
  const isDecided = isSubmitted && isSettled && !geocode.isFetching && areNamesKnown;
  const followSubmit = useStableCallback((place: Geocode | null) => {
    setSubmitted(false);
    if (!place || results?.total) return;
    goTo(place);
    setPicked(place);
  });
  useEffect(() => {
    if (isDecided) followSubmit(best);
  }, [isDecided, best, followSubmit]);

  const isAtPicked = picked !== null && spot?.name === shortName(picked.label) && typed === '';
  return {
    text,
    type: (next) => {
      setText(next);
      setSubmitted(false);
    },
    submit: () => setSubmitted(canBePlace),
    places: best ? [best, ...best.alternatives] : [],
    isLookingUp: canBePlace && geocode.isFetching && !best,
    isUnknownPlace: canBePlace && isSettled && isRefusal(geocode.error, 'not_found'),
    ambiguous: isAtPicked && hasNamesakes(picked) ? picked : null,
    goTo,
  };
}
