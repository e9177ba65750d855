import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';
import { setDay } from 'date-fns/setDay';
import { t } from 'i18next';
import { currentLanguage } from './i18n';

const LOCALES = { en: enGB, it };

/** The days of opening hours, where 0 is Sunday, in the order that they are shown. */
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

function inLanguage(time: number | Date, pattern: string): string {
  return format(time, pattern, { locale: LOCALES[currentLanguage()] });
}

/** "2 Jan", with the year when it is not this one. */
export function dateText(time: number, now = Date.now()): string {
  return inLanguage(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "August 2027". */
export function monthText(time: number): string {
  return inLanguage(time, 'LLLL yyyy');
}

/** When something happened: "today 08:12", "yesterday", "Monday", "2 Jan". */
export function momentText(time: number, now = Date.now()): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return t('common.todayAt', { time: inLanguage(time, 'HH:mm') });
  if (daysAgo === 1) return t('common.yesterday');
  return daysAgo > 1 && daysAgo < 7 ? inLanguage(time, 'EEEE') : dateText(time, now);
}

/** Day 0 is Sunday, as in opening hours. */
export function weekdayText(day: number, width: 'long' | 'short' = 'long'): string {
  return inLanguage(setDay(Date.now(), day), width === 'long' ? 'EEEE' : 'EEE');
}

/** "Mon–Fri, Sun": three or more days in a row are a range. */
export function weekdaysText(days: number[]): string {
  const runs: string[][] = [[]];
  for (const day of MONDAY_FIRST) {
    if (days.includes(day)) runs.at(-1)?.push(weekdayText(day, 'short'));
    else runs.push([]);
  }
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}

/** Time left, as "29:59". */
export function countdownText(milliseconds: number): string {
  const seconds = Math.max(0, Math.ceil(milliseconds / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
