import { router, type Href } from 'expo-router';

/** After a deep link or a reload there is no screen to return to, so `fallback` is opened. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Opens a tab from anywhere. `dismissTo` alone does nothing when another tab is showing. */
export function openTab(tab: Href): void {
  if (router.canDismiss()) router.dismissTo(tab);
  else router.navigate(tab);
}
