import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type { VenueForm } from '@/lib/venue-form/use-venue-form';
import { useStableCallback } from '@/lib/use-stable-callback';

/** Starts each section at its top, and brings a new error into view. Focusing its field would not. */
export function useFormScroll(
  { errors }: VenueForm,
  section: string,
): RefObject<ScrollView | null> {
  const scroll = useRef<ScrollView>(null);
  const faults: Record<string, [top: unknown, end: unknown]> = {
    place: [errors.name ?? errors.address ?? errors.lat, errors.phone],
    offer: [errors.categories, errors.description],
  };
  const [atTop, atEnd] = (faults[section] ?? []).map(Boolean);

  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [section]);
  // Only a new error scrolls: putting one right must not pull the page away from under the thumb.
  const reveal = useStableCallback((edge: 'top' | 'end') => {
    if (edge === 'top') scroll.current?.scrollTo({ y: 0 });
    // A frame later, the message has been laid out.
    else if (!atTop) requestAnimationFrame(() => scroll.current?.scrollToEnd());
  });
  useEffect(() => {
    if (atTop) reveal('top');
  }, [atTop, reveal]);
  useEffect(() => {
    if (atEnd) reveal('end');
  }, [atEnd, reveal]);
  return scroll;
}
