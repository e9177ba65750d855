import {
  dateOfDay,
  isKnownTimeZone,
  localDay,
  specialDayOn,
  weekdayOf,
  type DayInterval,
  type Opening,
  type SpecialDay,
  type VenueSummary,
} from '@breakfast/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '@/components/discover/IconLine';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { MONDAY_FIRST, weekdayText } from '@/lib/dates';
import { calendarDateText, dayAndDateText } from '@/lib/discover/wording';
import { useMinute } from '@/lib/use-minute';

/** The day at the venue, counted from 1970, and the special hours that it has. Null on a phone that lacks the zone. */
function useToday({
  timeZone,
  specialDays,
}: Opening): { day: number; special?: SpecialDay } | null {
  const now = useMinute();
  if (!isKnownTimeZone(timeZone)) return null;
  const day = localDay(timeZone, now);
  return { day, special: specialDayOn(specialDays, dateOfDay(day)) };
}

function timesText(intervals: readonly DayInterval[], between: string): string {
  const times = intervals
    .map(({ open, close }) => `${open}–${close}`)
    .sort()
    .join(between);
  return times === '00:00–24:00' ? t('venue.hours.allDay') : times || t('venue.hours.closed');
}

function hoursOn({ hours }: Opening, weekday: number): DayInterval[] {
  return hours.filter(({ day }) => day === weekday);
}

/** "Today 07:00–13:00", with the owner's note on a special day. */
export function TodaysHours({ venue }: { venue: Opening }): ReactNode {
  useTranslation();
  const today = useToday(venue);
  if (!today) return null;
  const intervals = today.special?.intervals ?? hoursOn(venue, weekdayOf(today.day));
  const times =
    intervals.length > 0 && t('venue.hours.todayFrom', { times: timesText(intervals, ', ') });
  return (
    <>
      {times && <IconLine icon="sun">{times}</IconLine>}
      {today.special?.note && <IconLine icon="info">{today.special.note}</IconLine>}
    </>
  );
}

interface HoursRowProps {
  days: string;
  intervals: readonly DayInterval[];
  note?: string;
  isToday: boolean;
}

function HoursRow({ days, intervals, note, isToday }: HoursRowProps): ReactNode {
  const variant = isToday ? 'strong' : 'body';
  return (
    <View
      accessible
      role="listitem"
      className={`flex-row flex-wrap justify-between gap-x-3 rounded-sm px-2 py-1 ${isToday ? 'bg-surface' : ''}`}
    >
      <AppText variant={variant} className="max-w-full capitalize">
        {days}
        {isToday && ` · ${t('venue.hours.today')}`}
      </AppText>
      <AppText variant={variant} className="grow text-right">
        {timesText(intervals, '\n')}
      </AppText>
      {note && (
        <AppText variant="caption" tone="muted" className="w-full">
          {note}
        </AppText>
      )}
    </View>
  );
}

/** The week and the special days to come. Draws nothing when neither is known. */
export function WeekHours({ venue }: { venue: Opening & Partial<VenueSummary> }): ReactNode {
  useTranslation();
  const today = useToday(venue);
  const coming = venue.specialDays.filter(({ to }) => !today || to >= dateOfDay(today.day));
  if (venue.hours.length === 0 && coming.length === 0) return null;
  const { listing } = venue;
  return (
    <Card className="gap-2">
      <SectionHeading icon="clock" title={t('venue.hours.title')} />
      {venue.hours.length > 0 && (
        <View role="list" className="-mx-2">
          {MONDAY_FIRST.map((weekday) => (
            <HoursRow
              key={weekday}
              days={weekdayText(weekday)}
              intervals={hoursOn(venue, weekday)}
              isToday={today !== null && !today.special && weekday === weekdayOf(today.day)}
            />
          ))}
        </View>
      )}
      {coming.length > 0 && (
        <>
          <SectionHeading icon="calendar" title={t('venue.hours.special')} />
          <View role="list" className="-mx-2">
            {coming.map((special) => (
              <HoursRow
                key={special.from}
                {...special}
                days={
                  special.from === special.to
                    ? dayAndDateText(special.from)
                    : `${calendarDateText(special.from)} – ${calendarDateText(special.to)}`
                }
                isToday={special === today?.special}
              />
            ))}
          </View>
        </>
      )}
      {listing && (
        <AppText variant="caption" tone="muted">
          {t(listing.reported.includes('hours') ? 'venue.hours.reported' : 'venue.hours.mapped')}
          {listing.holidaysDiffer && ` ${t('venue.hours.holidays')}`}
        </AppText>
      )}
    </Card>
  );
}
