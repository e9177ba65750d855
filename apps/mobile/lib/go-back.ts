import { router, type Href } from 'expo-router';

/** After a deep link or a reload there is no screen to return to, so `fallback` is opened. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
