import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Starts each section of a page at its top. */
export function useScrollToTop(section: string): RefObject<ScrollView | null> {
  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [section]);
  return scroll;
}
