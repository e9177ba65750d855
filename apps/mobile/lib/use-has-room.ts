import { useWindowDimensions } from 'react-native';
import { isTextLarge } from './text-scale';

const ROOMY_HEIGHT = 700;

/** Whether an extra, such as a picture or a card that nobody asked for, leaves the rest in sight. */
export function useHasRoom(): boolean {
  return useWindowDimensions().height >= ROOMY_HEIGHT && !isTextLarge();
}
