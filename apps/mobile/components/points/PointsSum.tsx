import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';

interface LineProps {
  label: string;
  figure: string;
  isTotal?: boolean;
}

function Line({ label, figure, isTotal = false }: LineProps): ReactNode {
  return (
    <View
      accessible
      className={`flex-row flex-wrap justify-between gap-x-3 ${isTotal ? 'border-t border-points-bright pt-2' : ''}`}
    >
      <AppText variant={isTotal ? 'strong' : 'body'} tone="soft" className="shrink">
        {label}
      </AppText>
      <AppText variant="strong" tone={isTotal ? 'points' : 'soft'} className="grow text-right">
        {figure}
      </AppText>
    </View>
  );
}

interface PointsSumProps {
  held: number;
  spent: number;
  /** What the points go on. */
  label: string;
}

/** The sum that a person checks before spending points. */
export function PointsSum({ held, spent, label }: PointsSumProps): ReactNode {
  const { t } = useTranslation();
  const points = (count: number): string => t('common.points', { count });
  return (
    <View className="gap-2 rounded-md bg-points-tint px-4 py-3">
      <Line label={t('points.sum.held')} figure={points(held)} />
      <Line label={label} figure={`−${points(spent)}`} />
      <Line isTotal label={t('points.sum.left')} figure={points(held - spent)} />
    </View>
  );
}
