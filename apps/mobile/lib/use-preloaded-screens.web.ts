import { ctx as screens } from 'expo-router/_ctx';
import { useEffect } from 'react';
import { useIsOnline } from './connectivity';

/** Fetches the other screens' scripts in the background, so that they also open offline. */
export function usePreloadedScreens(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void Promise.allSettled(screens.keys().map(async (file) => screens(file)));
  }, [isOnline]);
}
