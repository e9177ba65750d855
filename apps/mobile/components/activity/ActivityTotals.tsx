import type { Activity } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { numberText } from '@/lib/numbers';

const FIGURES = ['outstanding', 'customers', 'awarded', 'redeemed'] as const;

export function ActivityTotals({ totals }: Pick<Activity, 'totals'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {FIGURES.map((figure) => (
        <Card key={figure} accessible padding="tight" className="min-w-[8rem] grow basis-2/5">
          <AppText variant="title" tone={figure === 'outstanding' ? 'action' : 'ink'}>
            {numberText(totals[figure])}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t(`points.activity.totals.${figure}`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}
