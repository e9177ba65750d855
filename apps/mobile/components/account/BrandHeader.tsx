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
      <View className="gap-2 px-5 pb-3 pt-12">
        <Image aria-hidden source={logo} style={{ width: 72, height: 72, marginBottom: 12 }} />
        <AppText variant="display" level={1}>
          {t('common.appName')}
        </AppText>
        <AppText tone="soft">{t('account.tagline')}</AppText>
      </View>
    </LinearGradient>
  );
}
