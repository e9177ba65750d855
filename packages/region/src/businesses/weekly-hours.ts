import {
  clockText,
  DAY_MINUTES,
  WEEK_MINUTES,
  type Interval,
  type WeekSpan,
} from '@breakfast/contract';
import { hoursSchema } from '@breakfast/contract/schemas';
import type OpeningHours from 'opening_hours';

// The parser works in this machine's time zone, and no zone changed its clocks in this week.
const SUNDAY = new Date(2024, 0, 14);
const NEXT_SUNDAY = new Date(2024, 0, 21);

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

/** Gives a reader of `opening_hours` tags. Whatever is not the same every week reads as no hours. */
export async function loadHoursReader(): Promise<(tag: string | undefined) => Interval[]> {
  const { default: Parser } = await import('opening_hours');
  return (tag) => {
    if (!tag || FOLLOWS_THE_SUN.test(tag)) return [];
    try {
      const hours = hoursSchema.parse(spansOf(new Parser(tag)).flatMap(intervalsOf));
      return hours.sort((a, b) => a.day - b.day || a.open.localeCompare(b.open));
    } catch {
      return [];
    }
  };
}
