import type { Activity } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTiles } from './FigureTiles';

const TOTALS = ['outstanding', 'customers', 'awarded', 'redeemed'] as const;

export function ActivityTotals({ totals }: Pick<Activity, 'totals'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FigureTiles
      figures={TOTALS.map((name) => [t(`points.activity.totals.${name}`), totals[name]])}
    />
  );
}
