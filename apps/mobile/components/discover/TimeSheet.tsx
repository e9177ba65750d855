import {
  clockText,
  dateOfDay,
  DAY_MINUTES,
  dayOfDate,
  isKnownTimeZone,
  LIMITS,
  localDay,
  MINUTE_MS,
  minuteOfLocalTime,
  weekdayOf,
} from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { ChoiceGroup } from '@/components/shared/ChoiceGroup';
import { IconButton } from '@/components/shared/IconButton';
import { LiveText } from '@/components/shared/LiveText';
import { MonthGrid } from '@/components/shared/MonthGrid';
import { Sheet } from '@/components/shared/Sheet';
import { weekdayText } from '@/lib/dates';
import { ANY_TIME } from '@/lib/discover/filters';
import type { SearchChange } from '@/lib/discover/link';
import { dayAndDateText } from '@/lib/discover/wording';
import { ShowResults, type SearchSheetProps } from './ShowResults';

const BREAKFAST_MINUTE = 8 * 60;
const USUAL_HOURS = [7, 8, 9, 10];
const STEP_MINUTES = 30;
const DAYS_OFFERED = 7;

/** Today where the venues are, which for a trip may not be the phone's. */
function todayAt(timeZone: string | undefined): number {
  const now = new Date();
  if (timeZone && isKnownTimeZone(timeZone)) return localDay(timeZone, now.getTime());
  return Math.floor((now.getTime() / MINUTE_MS - now.getTimezoneOffset()) / DAY_MINUTES);
}

/** Now, tomorrow at breakfast, or any day and hour. A day alone means breakfast time, and an hour alone tomorrow. */
export function TimeSheet({ discovery, onClose }: SearchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { filters, results, change } = discovery;
  const [today] = useState(() => todayAt((results?.venues[0] ?? results?.closest[0])?.timeZone));
  const asked = filters.openAt === null ? null : minuteOfLocalTime(filters.openAt);
  const day = asked === null ? today + 1 : Math.floor(asked / DAY_MINUTES);
  const minute = asked === null ? BREAKFAST_MINUTE : asked % DAY_MINUTES;
  const [showsMonth, setShowsMonth] = useState(day >= today + DAYS_OFFERED);

  const at = (onDay: number, time: number): SearchChange => ({
    openNow: false,
    openAt: `${dateOfDay(onDay)}T${clockText(time)}`,
  });

  function finishWith(choice: SearchChange): void {
    change(choice);
    onClose();
  }

  function dayLabel(ahead: number): string {
    if (ahead < 2) return t(ahead === 0 ? 'discover.when.today' : 'discover.when.tomorrow');
    const date = Number(dateOfDay(today + ahead).slice(8));
    return `${weekdayText(weekdayOf(today + ahead), 'short')} ${date}`;
  }

  return (
    <Sheet
      title={t('discover.when.title')}
      onClose={onClose}
      footer={
        <ShowResults
          discovery={discovery}
          onClose={onClose}
          undo={{ label: t('discover.when.any'), onPress: () => finishWith(ANY_TIME) }}
        />
      }
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="tonal"
          icon="clock"
          label={t('discover.when.justNow')}
          className="grow"
          onPress={() => finishWith({ openNow: true, openAt: null })}
        />
        <Button
          compact
          variant="tonal"
          icon="sunrise"
          label={t('discover.when.breakfast')}
          className="grow"
          onPress={() => finishWith(at(today + 1, BREAKFAST_MINUTE))}
        />
      </View>
      {showsMonth ? (
        <MonthGrid
          value={asked === null ? null : dateOfDay(day)}
          min={dateOfDay(today)}
          max={dateOfDay(today + LIMITS.openAtDaysAhead - 1)}
          onChange={(date) => change(at(dayOfDate(date), minute))}
        />
      ) : (
        <ChoiceGroup label={t('discover.when.day')} role="group">
          {Array.from({ length: DAYS_OFFERED }, (_, ahead) => (
            <Chip
              key={ahead}
              tight
              label={dayLabel(ahead)}
              selected={asked !== null && day === today + ahead}
              onPress={() => change(at(today + ahead, minute))}
            />
          ))}
          <Chip
            tight
            icon="calendar"
            label={t('discover.when.later')}
            onPress={() => setShowsMonth(true)}
          />
        </ChoiceGroup>
      )}
      <ChoiceGroup label={t('discover.when.hour')}>
        {USUAL_HOURS.map((hour) => (
          <Chip
            key={hour}
            tight
            role="radio"
            label={clockText(hour * 60)}
            selected={asked !== null && minute === hour * 60}
            onPress={() => change(at(day, hour * 60))}
          />
        ))}
      </ChoiceGroup>
      <View className="flex-row items-center gap-2 rounded-full bg-surface">
        <IconButton
          icon="minus"
          label={t('discover.when.earlier')}
          disabled={minute < STEP_MINUTES}
          onPress={() => change(at(day, minute - STEP_MINUTES))}
        />
        <LiveText
          variant="strong"
          tone={asked === null ? 'muted' : 'ink'}
          className="flex-1 text-center"
          text={
            asked === null
              ? t('discover.when.any')
              : `${dayAndDateText(dateOfDay(day))} · ${clockText(minute)}`
          }
        />
        <IconButton
          icon="plus"
          label={t('discover.when.laterHour')}
          disabled={minute + STEP_MINUTES >= DAY_MINUTES}
          onPress={() => change(at(day, minute + STEP_MINUTES))}
        />
      </View>
      <AppText variant="caption" tone="muted" className="text-center">
        {t('discover.when.hint')}
      </AppText>
    </Sheet>
  );
}
