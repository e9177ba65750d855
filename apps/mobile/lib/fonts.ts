import { loadAsync } from 'expo-font';
import { FONT_FILES } from './font-files';

/** Also settles when a font fails, which leaves the system's own in its place. */
export const fontsLoaded: Promise<unknown> = loadAsync(FONT_FILES).catch(() => undefined);
