import { findFocusedRoute } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import { fontsLoaded } from '@/lib/fonts';
import { hrefOfUrl, type RootState } from '@/lib/links';
import { prepareOfflineStart } from '@/lib/offline-start';
import { CUSTOMER_AREAS, SCREENS, type Area, type ScreenName } from '@/lib/screens';
import { preload } from '@/lib/use-loaded';
import { useLastResults } from '@/stores/last-results';
import { stackForLink } from '@/stores/navigation';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { AREAS } from './areas';

/** Loads all that the first screen needs, so that it is drawn once. None of it needs the API. */
export async function prepareFirstScreen(): Promise<RootState> {
  await Promise.all([useSession.restored, useSettings.restored, useLastResults.restored]);
  const stack = stackForLink(hrefOfUrl(getLinkingURL() ?? '') ?? '/');
  const { area } = SCREENS[findFocusedRoute(stack)?.name as ScreenName];
  await Promise.all([fontsLoaded, preload(area, AREAS[area])]);
  return stack;
}

const AFTER_FIRST_SCREEN_MS = 500;

/** Fetches the other screens while there is a network. Returns the way to call that off. */
export function prepareOtherScreens(): () => void {
  const timer = setTimeout(() => {
    performance.mark('fetching-ahead');
    prepareOfflineStart();
    const isOwner = Boolean(useSession.getState().user?.venueId);
    const areas = isOwner ? (Object.keys(AREAS) as Area[]) : CUSTOMER_AREAS;
    areas.forEach((area) => void preload(area, AREAS[area]));
  }, AFTER_FIRST_SCREEN_MS);
  return () => clearTimeout(timer);
}
