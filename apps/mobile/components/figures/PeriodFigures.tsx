import type { Figures, Period } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureTiles } from '@/components/activity/FigureTiles';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { fetchActivityCsv, figuresRead } from '@/lib/api/points';
import { currentLanguage } from '@/lib/i18n';
import { numberText } from '@/lib/numbers';
import { useRead } from '@/lib/read';
import { saveCsv } from '@/lib/save-csv';
import { useWrite } from '@/lib/write';
import { isoDate } from './periods';
import { VisitsChart } from './VisitsChart';

function RewardShares({ handedOver, byReward }: Figures): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      {byReward.length === 0 && <AppText tone="muted">{t('points.figures.noRewards')}</AppText>}
      {byReward.map((reward) => (
        <View key={reward.rewardId + reward.title} className="gap-1.5">
          <View accessible className="flex-row justify-between gap-3">
            <AppText variant="label" className="shrink">
              {reward.title}
            </AppText>
            <AppText variant="strong">{numberText(reward.handedOver)}</AppText>
          </View>
          <View aria-hidden>
            <ProgressBar share={reward.handedOver / handedOver} label={reward.title} />
          </View>
        </View>
      ))}
    </Card>
  );
}

interface PeriodFiguresProps {
  venueId: string;
  period: Period;
  today: number;
}

export function PeriodFigures({ venueId, period, today }: PeriodFiguresProps): ReactNode {
  const { t } = useTranslation();
  const read = useRead(figuresRead(venueId, period));
  const download = useWrite({
    send: async () => {
      const csv = await fetchActivityCsv(venueId, { ...period, language: currentLanguage() });
      await saveCsv(t('points.figures.fileName', period), csv);
    },
  });

  return (
    <ReadBoundary read={read}>
      {(figures) => (
        <>
          <Card className="gap-1">
            <View accessible>
              <AppText variant="title">
                {t('points.figures.visits', { count: figures.awards })}
              </AppText>
              <AppText variant="caption" tone="muted">
                {t('points.figures.visitsHint')}
              </AppText>
            </View>
            <VisitsChart byDay={figures.byDay} period={period} today={isoDate(today)} />
          </Card>
          <FigureTiles
            figures={[
              [t('points.figures.newCustomers'), figures.newCustomers],
              [t('points.figures.returning'), figures.customers - figures.newCustomers],
              [t('points.activity.totals.awarded'), figures.awarded],
              [t('points.figures.handedOver'), figures.handedOver],
            ]}
          />
          <SectionHeading icon="gift" title={t('points.figures.byReward')} />
          <RewardShares {...figures} />
          <SubmitButton
            variant="tonal"
            icon="download"
            write={download}
            label={t('points.figures.export')}
            onPress={() => download.run()}
          />
        </>
      )}
    </ReadBoundary>
  );
}
