import type { DayInterval } from '../hours';
import { dateOfDay, dayOfDate } from '../local-time';

/** Dates are `YYYY-MM-DD` at the venue, both included. No intervals means closed. */
export interface SpecialDay {
  from: string;
  to: string;
  intervals: DayInterval[];
  note?: string | undefined;
}

function addDays(date: string, days: number): string {
  return dateOfDay(dayOfDate(date) + days);
}

export function byFirstDay(a: SpecialDay, b: SpecialDay): number {
  return a.from < b.from ? -1 : Number(a.from > b.from);
}

export function specialDayOn(days: readonly SpecialDay[], date: string): SpecialDay | undefined {
  return days.find(({ from, to }) => from <= date && date <= to);
}

/** The first range that begins before an earlier one has ended, if any. */
export function findDateOverlap(days: readonly SpecialDay[]): SpecialDay | undefined {
  const sorted = [...days].sort(byFirstDay);
  return sorted.find(({ from }, index) => from <= (sorted[index - 1]?.to ?? ''));
}

/** Gives those dates back to the weekly hours. A range that reaches past them keeps its other days. */
export function withoutDates(
  days: readonly SpecialDay[],
  { from, to }: Pick<SpecialDay, 'from' | 'to'>,
): SpecialDay[] {
  return days.flatMap((day) => {
    if (day.to < from || day.from > to) return [day];
    const before = day.from < from ? [{ ...day, to: addDays(from, -1) }] : [];
    const after = day.to > to ? [{ ...day, from: addDays(to, 1) }] : [];
    return [...before, ...after];
  });
}

/** Adds a range in place of whatever those dates had, as "Closed today" does. */
export function withSpecialDay(days: readonly SpecialDay[], added: SpecialDay): SpecialDay[] {
  return [...withoutDates(days, added), added].sort(byFirstDay);
}
