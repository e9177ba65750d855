import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { TONES } from '@/lib/theme';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={TONES.action} />
    </View>
  );
}
