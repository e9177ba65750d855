import {
  DAY_MINUTES,
  openState,
  type OpenState,
  type UpcomingTime,
  type VenueSummary,
} from '@breakfast/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { weekdayText } from '@/lib/dates';
import { useNow } from '@/lib/use-now';

function withDay({ day, time }: UpcomingTime): { day: string; time: string } {
  return { day: weekdayText(day, 'short'), time };
}

function stateText(state: OpenState): string {
  if (state.kind === 'unknown' || state.kind === 'always') return t(`discover.hours.${state.kind}`);
  if (state.kind === 'open') {
    // "Until 02:00" needs no day, though that is tomorrow.
    const isSoon = state.until.minutesAhead < DAY_MINUTES;
    return t(isSoon ? 'discover.hours.until' : 'discover.hours.untilDay', withDay(state.until));
  }
  const key = (['opens', 'opensTomorrow'] as const)[state.opens.daysAhead] ?? 'opensDay';
  return t(`discover.hours.${key}`, withDay(state.opens));
}

/** "Open until 13:00" or "Closed · opens 15:30", on the venue's own clock. */
export function OpeningLine({
  hours,
  timeZone,
}: Pick<VenueSummary, 'hours' | 'timeZone'>): ReactNode {
  useTranslation();
  const state = openState(hours, timeZone, useNow());
  const tone = state.kind === 'open' || state.kind === 'always' ? 'good' : 'muted';
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="clock" size={13} tone={tone} />
      <AppText variant="caption" tone={tone} className="shrink">
        {stateText(state)}
      </AppText>
    </View>
  );
}
