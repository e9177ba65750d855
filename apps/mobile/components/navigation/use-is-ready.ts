import { useEffect, useState } from 'react';
import { fontsLoaded } from '@/lib/fonts';
import { useLastResults } from '@/stores/last-results';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

let hasLoaded = false;

/** Settles once the fonts and what is saved on the phone have loaded. None of it needs the API. */
export const whenReady = Promise.all([
  fontsLoaded,
  useSession.restored,
  useSettings.restored,
  useLastResults.restored,
]).then(() => {
  hasLoaded = true;
});

export function useIsReady(): boolean {
  const [isReady, setReady] = useState(hasLoaded);
  useEffect(() => void whenReady.then(() => setReady(true)), []);
  return isReady;
}
