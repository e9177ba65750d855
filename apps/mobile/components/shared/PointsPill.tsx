import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';

export function PointsPill({ points }: { points: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="rounded-full bg-points-tint px-2.5 py-1">
      <AppText variant="captionStrong" tone="points">
        {t('common.pointsShort', { count: points })}
      </AppText>
    </View>
  );
}
