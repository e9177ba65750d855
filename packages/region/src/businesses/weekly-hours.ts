import { isDeepStrictEqual } from 'node:util';
import {
  clockText,
  DAY_MINUTES,
  DAY_MS,
  WEEK_MINUTES,
  type Interval,
  type WeekSpan,
} from '@breakfast/contract';
import { hoursSchema } from '@breakfast/contract/schemas';
import type OpeningHours from 'opening_hours';
import { splitDatedRules } from './dated-rules';

// The parser works in this machine's time zone, and no zone changed its clocks in this week.
const SUNDAY = new Date(2024, 0, 14);
const NEXT_SUNDAY = new Date(2024, 0, 21);
const A_YEAR_ON = new Date(2025, 0, 14);

/** A rule for more days of the year than this is a season. */
const LONGEST_HOLIDAY_DAYS = 35;

// The parser fills these in with times of its own.
const FOLLOWS_THE_SUN = /sunrise|sunset|dawn|dusk/i;
const GUESSES = new Set(['vague', 'ambiguous_word', 'interpreted_as_year', 'nothing_useful']);

function spansOf(rules: OpeningHours): WeekSpan[] {
  if (!rules.isWeekStable()) return [];
  if (rules.getStructuredWarnings().some(({ type }) => GUESSES.has(type))) return [];
  const periods = rules.getOpenIntervals(SUNDAY, NEXT_SUNDAY);
  if (periods.some(([, , isUnknown, comment]) => isUnknown || comment)) return [];

  const minuteOf = (date: Date): number => (date.getTime() - SUNDAY.getTime()) / 60_000;
  const spans = periods.map(([from, to]): WeekSpan => [minuteOf(from), minuteOf(to)]);
  const [first, last] = [spans[0], spans.at(-1)];
  if (first && last && first !== last && first[0] === 0 && last[1] === WEEK_MINUTES) {
    last[1] += first[1];
    spans.shift();
  }
  return spans;
}

/** An interval is at most a day long, so a longer span is cut at midnight. */
function intervalsOf([start, end]: WeekSpan): Interval[] {
  const days = Math.floor(start / DAY_MINUTES);
  const until = end - start < DAY_MINUTES ? end : (days + 1) * DAY_MINUTES;
  const interval = {
    day: days % 7,
    open: clockText(start % DAY_MINUTES),
    close: clockText(until % DAY_MINUTES || DAY_MINUTES),
  };
  return until === end ? [interval] : [interval, ...intervalsOf([until, end])];
}

export interface WeeklyHours {
  hours: Interval[];
  holidaysDiffer: boolean;
}

/**
 * Gives a reader of `opening_hours` tags. Holidays and a few dates are left out and marked.
 * Whatever else is not the same every week reads as no hours.
 */
export async function loadHoursReader(): Promise<(tag: string | undefined) => WeeklyHours> {
  const { default: Parser } = await import('opening_hours');

  const readWeek = (tag: string): Interval[] => {
    if (tag === '' || FOLLOWS_THE_SUN.test(tag)) return [];
    try {
      const hours = hoursSchema.parse(spansOf(new Parser(tag)).flatMap(intervalsOf));
      return hours.sort((a, b) => a.day - b.day || a.open.localeCompare(b.open));
    } catch {
      return [];
    }
  };

  const isBrief = (dates: string): boolean => {
    try {
      // A year is left out, so that the same tag reads the same whenever it is imported.
      const days = new Parser(`${dates.replace(/\b\d{4}\s+|:$/g, '')} 00:00-24:00`);
      const [openMs] = days.getOpenDuration(SUNDAY, A_YEAR_ON);
      return Math.round(openMs / DAY_MS) <= LONGEST_HOLIDAY_DAYS;
    } catch {
      return false;
    }
  };

  return (tag = '') => {
    const { weekly, exceptions } = splitDatedRules(tag, isBrief);
    const hours = readWeek(weekly);
    const isAsUsual = (times: string): boolean =>
      isDeepStrictEqual(readWeek(`Mo-Su ${times}`), hours);
    return { hours, holidaysDiffer: hours.length > 0 && !exceptions.every(isAsUsual) };
  };
}
