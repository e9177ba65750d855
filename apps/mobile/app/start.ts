import { findFocusedRoute } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import { fontsLoaded } from '@/lib/fonts';
import { hrefOfUrl, type RootState } from '@/lib/links';
import { SCREENS, type ScreenName } from '@/lib/screens';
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
