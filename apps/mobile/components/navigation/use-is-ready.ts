import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { Epilogue_700Bold } from '@expo-google-fonts/epilogue/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { FONTS } from '@/lib/theme';
import { useIsRestored } from '@/stores/saved-store';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

/** Whether the fonts and what is saved on the phone have loaded. None of it needs the API. */
export function useIsReady(): boolean {
  const [hasFonts, fontError] = useFonts({
    [FONTS.heading]: Epilogue_700Bold,
    [FONTS.regular]: BeVietnamPro_400Regular,
    [FONTS.strong]: BeVietnamPro_600SemiBold,
    ...Feather.font,
  });
  const hasSession = useIsRestored(useSession);
  const hasSettings = useIsRestored(useSettings);
  return (hasFonts || fontError !== null) && hasSession && hasSettings;
}
