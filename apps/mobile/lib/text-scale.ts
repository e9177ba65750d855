import { PixelRatio, Platform } from 'react-native';

// Read once, since asking a browser makes it work out the page's styles.
const BROWSER_SCALE =
  Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
    : null;

/** Whether text is set so large that a row has no room for a picture beside it. */
export function isTextLarge(): boolean {
  return (BROWSER_SCALE ?? PixelRatio.getFontScale()) >= 1.5;
}
