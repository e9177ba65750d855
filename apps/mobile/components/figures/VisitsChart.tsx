import type { Figures, Period } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { numberText } from '@/lib/numbers';
import { calendarText, datesIn } from './periods';

const BAR_HEIGHT = 120;
const LEAST_HEIGHT = 3;
const DAY_NAME = { weekday: 'short', day: 'numeric', month: 'short' } as const;

interface VisitsChartProps {
  byDay: Figures['byDay'];
  period: Period;
  today: string;
}

/** A bar for each day. A week has room for every number, and a month shows its busiest day's. */
export function VisitsChart({ byDay, period, today }: VisitsChartProps): ReactNode {
  const { t } = useTranslation();
  const dates = datesIn(period);
  const isWeek = dates.length <= 7;
  const [busiest] = [...byDay].sort((one, other) => other.awards - one.awards);
  const dayText = ({ date, awards }: Figures['byDay'][number]): string =>
    t('points.figures.day', { day: calendarText(date, DAY_NAME), count: awards });

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={`${t('points.figures.chart')}. ${byDay.map(dayText).join('. ')}`}
        className={`flex-row items-end ${isWeek ? 'gap-2' : 'gap-0.5'}`}
        style={{ minHeight: BAR_HEIGHT }}
      >
        {dates.map((date, index) => {
          const visits = byDay.find((day) => day.date === date)?.awards ?? 0;
          const isBusiest = date === busiest?.date;
          const fill = isBusiest ? 'bg-action' : visits > 0 ? 'bg-points-outline' : 'bg-divider';
          const height = Math.max(LEAST_HEIGHT, (BAR_HEIGHT * visits) / (busiest?.awards || 1));
          const name = isWeek ? calendarText(date, { weekday: 'short' }) : String(index + 1);
          return (
            <View key={date} className="min-w-0 flex-1 items-center gap-1">
              <ChartLabel isStrong>
                {visits > 0 && (isWeek || isBusiest) && numberText(visits)}
              </ChartLabel>
              <View className={`w-full rounded-t-[5px] ${fill}`} style={{ height }} />
              <ChartLabel isStrong={date === today}>
                {(isWeek || index % 7 === 0) && name}
              </ChartLabel>
            </View>
          );
        })}
      </View>
      {busiest && (
        <AppText variant="caption" tone="muted">
          {t('points.figures.busiest', { day: dayText(busiest) })}
        </AppText>
      )}
    </View>
  );
}

/** Wider than a month's bar, over which it is centred. */
function ChartLabel({ isStrong, children }: { isStrong: boolean; children: ReactNode }): ReactNode {
  return (
    <AppText
      variant={isStrong ? 'tinyStrong' : 'tiny'}
      tone={isStrong ? 'ink' : 'muted'}
      maxFontSizeMultiplier={1.2}
      className="h-5 w-10 text-center"
    >
      {children}
    </AppText>
  );
}
