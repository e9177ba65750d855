import regular from '@expo-google-fonts/be-vietnam-pro/400Regular/BeVietnamPro_400Regular.ttf';
import strong from '@expo-google-fonts/be-vietnam-pro/600SemiBold/BeVietnamPro_600SemiBold.ttf';
import heading from '@expo-google-fonts/epilogue/700Bold/Epilogue_700Bold.ttf';
import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import { FONTS } from './theme';

export const FONT_FILES = {
  [FONTS.heading]: heading,
  [FONTS.regular]: regular,
  [FONTS.strong]: strong,
  [FONTS.icons]: icons,
};
