// The editor's week is a list of intervals whose times are still as they were typed.
import { clockText, findOverlap, type DayInterval, type Interval } from '@breakfast/contract';
import { intervalSchema } from '@breakfast/contract/schemas';
import { MONDAY_FIRST, weekdaysText } from '@/lib/dates';

const LUNCH_BREAK = { from: '12:30', until: '15:30' };
const TYPED_TIME = /^(\d{1,2})(?:\s*[:.,h]?\s*(\d\d)|\s*[:.,h])?\s*(?:([ap])\.?m?\.?)?$/;

/** "7", "730", "7.30" or "7:30 pm" as HH:MM. What is no time stays as it is, for the schema to refuse. */
export function typedTime(text: string): string {
  const [, hourText, minuteText = '0', half] = TYPED_TIME.exec(text.trim().toLowerCase()) ?? [];
  if (hourText === undefined) return text.trim();
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (minute > 59 || hour * 60 + minute > 24 * 60 || (half && hour > 12)) return text.trim();
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return clockText(hourOfDay * 60 + minute);
}

export function blankInterval(day: number): Interval {
  return { day, open: '', close: '' };
}

/** The week as the API takes it. An interval with neither time is left out. */
export function readHours(typed: readonly Interval[]): Interval[] {
  return typed
    .map(({ day, open, close }) => ({ day, open: typedTime(open), close: typedTime(close) }))
    .filter(({ open, close }) => open !== '' || close !== '');
}

export function isComplete(interval: Interval): boolean {
  return intervalSchema.safeParse(interval).success;
}

export function hoursOn(week: readonly Interval[], day: number): Interval[] {
  return week.filter((interval) => interval.day === day);
}

/** Gives each of the days these intervals in place of its own. */
export function withHours(
  week: readonly Interval[],
  days: readonly number[],
  intervals: readonly Interval[],
): Interval[] {
  return MONDAY_FIRST.flatMap((day) =>
    days.includes(day) ? intervals.map((interval) => ({ ...interval, day })) : hoursOn(week, day),
  );
}

/** What a closed day starts from when it is opened: the hours of the last open day before it. */
export function likelyHours(week: readonly Interval[], day: number): Interval[] {
  const earlier = [1, 2, 3, 4, 5, 6].map((back) => hoursOn(week, (day + 7 - back) % 7));
  return earlier.find((intervals) => intervals.length > 0) ?? [blankInterval(day)];
}

/** Cuts a lunch break out of a day that is open through it. Any other day gets one more interval. */
export function withBreak(intervals: readonly Interval[], day: number): Interval[] {
  const [only, ...others] = readHours(intervals);
  const spansLunch =
    only !== undefined &&
    others.length === 0 &&
    isComplete(only) &&
    only.open < LUNCH_BREAK.from &&
    (only.close > LUNCH_BREAK.until || only.close <= only.open);
  if (!spansLunch) return [...intervals, blankInterval(day)];
  return [
    { ...only, close: LUNCH_BREAK.from },
    { ...only, open: LUNCH_BREAK.until },
  ];
}

export function timesText(intervals: readonly DayInterval[]): string {
  return intervals
    .map(({ open, close }) => `${open}–${close}`)
    .sort()
    .join(', ');
}

/** Each set of hours, after the days that share it. */
export function weekLines(week: readonly Interval[], between: string): string[] {
  const daysByTimes = new Map<string, number[]>();
  for (const day of MONDAY_FIRST) {
    const times = timesText(hoursOn(week, day));
    if (times) daysByTimes.set(times, [...(daysByTimes.get(times) ?? []), day]);
  }
  return [...daysByTimes].map(([times, days]) => weekdaysText(days) + between + times);
}

/** The first day on which the week is wrong. */
export function faultyDay(week: readonly Interval[]): number | undefined {
  const hours = readHours(week);
  return (hours.find((interval) => !isComplete(interval)) ?? findOverlap(hours))?.day;
}
