import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/lib/connectivity';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-inverse px-4 py-2">
      <Icon name="wifi-off" size={14} tone="inverse" />
      <AppText variant="caption" tone="inverse" maxFontSizeMultiplier={1.4} className="shrink">
        {t('common.offlineBanner')}
      </AppText>
    </View>
  );
}
