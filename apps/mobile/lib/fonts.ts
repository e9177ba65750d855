import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { Epilogue_700Bold } from '@expo-google-fonts/epilogue/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { FONTS } from './theme';

/** Also settles when a font fails, which leaves the system's own in its place. */
export const fontsLoaded = loadAsync({
  [FONTS.heading]: Epilogue_700Bold,
  [FONTS.regular]: BeVietnamPro_400Regular,
  [FONTS.strong]: BeVietnamPro_600SemiBold,
  ...Feather.font,
}).catch(() => undefined);
