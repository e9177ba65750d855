import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardUp } from './keyboard';

/** The height that the floating tab bar covers above the home bar, or 0 outside the tabs. */
export const TabBarHeight = createContext(0);

/** How much of the screen's bottom edge is covered by the home bar and the tab bar. The keyboard hides both. */
export function useBottomClearance(): number {
  const covered = useSafeAreaInsets().bottom + use(TabBarHeight);
  return useIsKeyboardUp() ? 0 : covered;
}
