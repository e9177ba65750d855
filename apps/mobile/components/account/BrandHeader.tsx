import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '@/assets/splash.png';
import { AppText } from '@/components/shared/AppText';
import { COLORS } from '@/lib/theme';

/** The app's mark and promise on a sunrise. It reaches over the page's padding to the edges. */
export function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[COLORS.honey[90], COLORS.roast[95], COLORS.oat[98]]}
      style={{ margin: -16, marginBottom: 0, paddingTop: top }}
    >
      <View className="gap-3 px-4 pb-1 pt-8">
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
          <Image aria-hidden source={logo} style={{ width: 64, height: 64 }} />
          <AppText variant="display" level={1} className="grow basis-52 pt-1">
            {t('common.appName')}
          </AppText>
        </View>
        <AppText tone="soft">{t('account.tagline')}</AppText>
      </View>
    </LinearGradient>
  );
}
