import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's own navigation moves the focus between screens. */
export function usePageFocus(_headerRef: RefObject<View | null>): void {}
