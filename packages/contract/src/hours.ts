import { DAY_MINUTES, isKnownTimeZone, minuteOfWeek, WEEK_MINUTES } from './local-time';

/** Day 0 is Sunday. A close at or before the open runs into the next day. */
export interface Interval {
  day: number;
  open: string;
  close: string;
}

/** Minutes since Sunday 00:00, the start included and the end not. The end may lie in the next week. */
export type WeekSpan = [start: number, end: number];

function clockMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function clockText(minutes: number): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

function spanOf({ day, open, close }: Interval): WeekSpan {
  const opens = clockMinutes(open);
  const closes = clockMinutes(close);
  const midnight = day * DAY_MINUTES;
  return [midnight + opens, midnight + closes + (closes <= opens ? DAY_MINUTES : 0)];
}

/** The first interval that begins while another is still running, if any. */
export function findOverlap(hours: readonly Interval[]): Interval | undefined {
  const spans = hours.map(spanOf);
  return hours.find((interval, index) => {
    const [opens] = spanOf(interval);
    return spans.some((span, other) => other !== index && covers(span, opens));
  });
}

function covers([start, end]: WeekSpan, minute: number): boolean {
  return (minute - start + WEEK_MINUTES) % WEEK_MINUTES < end - start;
}

/** The week's opening times in order, with touching intervals joined, also from Saturday into Sunday. */
export function weekSpans(hours: readonly Interval[]): WeekSpan[] {
  const joined: WeekSpan[] = [];
  for (const span of hours.map(spanOf).sort((a, b) => a[0] - b[0])) {
    const previous = joined[joined.length - 1];
    if (previous && span[0] <= previous[1]) previous[1] = Math.max(previous[1], span[1]);
    else joined.push(span);
  }
  const first = joined[0];
  const last = joined[joined.length - 1];
  if (first && last && first !== last && last[1] >= first[0] + WEEK_MINUTES) {
    last[1] = first[1] + WEEK_MINUTES;
    joined.shift();
  }
  return joined;
}

export function isOpenAt(spans: readonly WeekSpan[], minute: number): boolean {
  return spans.some((span) => covers(span, minute));
}

/** Null when the hours are unknown. */
export function isOpenNow(
  hours: readonly Interval[],
  timeZone: string,
  now: number,
): boolean | null {
  return hours.length === 0 ? null : isOpenAt(hours.map(spanOf), minuteOfWeek(timeZone, now));
}

/** A coming time on the venue's own clock. `daysAhead` is 0 for today there. */
export interface UpcomingTime {
  day: number;
  time: string;
  daysAhead: number;
  minutesAhead: number;
}

export type OpenState =
  | { kind: 'unknown' }
  | { kind: 'always' }
  | { kind: 'open'; until: UpcomingTime }
  | { kind: 'closed'; opens: UpcomingTime };

export function openState(hours: readonly Interval[], timeZone: string, now: number): OpenState {
  const spans = weekSpans(hours);
  if (spans.length === 0 || !isKnownTimeZone(timeZone)) return { kind: 'unknown' };
  const minute = minuteOfWeek(timeZone, now);
  const wait = (target: number): number => (target - minute + WEEK_MINUTES) % WEEK_MINUTES;
  const upcoming = (minutesAhead: number): UpcomingTime => ({
    day: Math.floor((minute + minutesAhead) / DAY_MINUTES) % 7,
    time: clockText((minute + minutesAhead) % DAY_MINUTES),
    daysAhead: Math.floor(((minute % DAY_MINUTES) + minutesAhead) / DAY_MINUTES),
    minutesAhead,
  });

  const current = spans.find((span) => covers(span, minute));
  if (!current) {
    return { kind: 'closed', opens: upcoming(Math.min(...spans.map(([start]) => wait(start)))) };
  }
  if (current[1] - current[0] >= WEEK_MINUTES) return { kind: 'always' };
  return { kind: 'open', until: upcoming(wait(current[1])) };
}
