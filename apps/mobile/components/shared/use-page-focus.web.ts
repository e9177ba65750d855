import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

function isShown(element: Element | null): element is HTMLElement {
  return (
    element instanceof HTMLElement &&
    element.offsetParent !== null &&
    getComputedStyle(element).visibility === 'visible'
  );
}

/** When the focus is lost with the last screen, it goes to this one's title, or back to where it was. */
export function usePageFocus(headerRef: RefObject<View | null>): void {
  const lastControl = useRef<Element>(null);
  useFocusEffect(
    useCallback(() => {
      const main = (headerRef.current as unknown as Element | null)?.closest('main');
      if (!main) return;
      const title = main.querySelector('h1');
      title?.setAttribute('tabindex', '-1');
      const target = [lastControl.current, title].find(isShown);
      if (!isShown(document.activeElement)) target?.focus({ preventScroll: true });

      // Not a field, which would open the keyboard on returning.
      function remember({ target }: FocusEvent): void {
        lastControl.current = (target as Element).closest('button');
      }
      main.addEventListener('focusin', remember);
      return () => main.removeEventListener('focusin', remember);
    }, [headerRef]),
  );
}
