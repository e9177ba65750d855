import { DAY_MS, type Period } from '@breakfast/contract';
import { currentLanguage } from '@/lib/i18n';

/** This week, or a month by how many months ago it was. */
export type PeriodChoice = 'week' | number;

// Days are counted from 1970 on the venue's calendar, so every date here is read as UTC.
const DAYS_SINCE_MONDAY_IN_1970 = 3;

export function isoDate(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** A week starts on Monday. */
export function periodOf(choice: PeriodChoice, today: number): Period {
  if (choice === 'week') {
    const monday = today - ((today + DAYS_SINCE_MONDAY_IN_1970) % 7);
    return { from: isoDate(monday), to: isoDate(monday + 6) };
  }
  const date = new Date(today * DAY_MS);
  const firstOf = (monthsAgo: number): number =>
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() - monthsAgo) / DAY_MS;
  return { from: isoDate(firstOf(choice)), to: isoDate(firstOf(choice - 1) - 1) };
}

export function datesIn({ from, to }: Period): string[] {
  const first = Date.parse(from) / DAY_MS;
  const length = Date.parse(to) / DAY_MS - first + 1;
  return Array.from({ length }, (_, index) => isoDate(first + index));
}

export function calendarText(date: string, parts: Intl.DateTimeFormatOptions): string {
  const locale = currentLanguage() === 'en' ? 'en-GB' : currentLanguage();
  return new Date(date).toLocaleDateString(locale, { ...parts, timeZone: 'UTC' });
}
