import { daySpan, type DayInterval, type Interval } from '../hours';
import { DAY_MINUTES, dayOfDate, isKnownTimeZone, localMinute, weekdayOf } from '../local-time';
import type { SpecialDay } from './special-days';

/** What decides when a venue is open. */
export interface Opening {
  hours: readonly Interval[];
  specialDays: readonly SpecialDay[];
  timeZone: string;
}

/** A day's openings and closings by turns, in minutes since its midnight. */
type Spans = readonly number[];

function spansOf(intervals: readonly DayInterval[]): Spans {
  return intervals
    .map(daySpan)
    .sort((a, b) => a[0] - b[0])
    .flat();
}

/** The end of the span that holds the minute, or 0. */
function endAround(spans: Spans | null, minute: number): number {
  for (let at = 0; spans !== null && at < spans.length; at += 2) {
    const end = spans[at + 1] ?? 0;
    if (minute < end && minute >= (spans[at] ?? 0)) return end;
  }
  return 0;
}

/** A venue's hours, ready to be asked about any minute of its wall clock, counted from 1970. */
export class Timetable {
  /** Null on a phone that does not know the zone. */
  private readonly timeZone: string | null;
  private readonly week: Spans[] | null;
  private readonly special: { from: number; to: number; spans: Spans }[];

  constructor({ hours, specialDays, timeZone }: Opening) {
    this.timeZone = isKnownTimeZone(timeZone) ? timeZone : null;
    this.week =
      hours.length === 0
        ? null
        : [0, 1, 2, 3, 4, 5, 6].map((day) => spansOf(hours.filter((each) => each.day === day)));
    this.special = specialDays.map(({ from, to, intervals }) => ({
      from: dayOfDate(from),
      to: dayOfDate(to),
      spans: spansOf(intervals),
    }));
  }

  /** The intervals that begin on a day. Null when they are unknown. */
  spansOn(day: number): Spans | null {
    for (const { from, to, spans } of this.special) if (from <= day && day <= to) return spans;
    return this.week?.[weekdayOf(day)] ?? null;
  }

  /** When the interval that holds the minute ends, or the minute itself if none does. */
  endOfInterval(minute: number): number {
    const day = Math.floor(minute / DAY_MINUTES);
    const time = minute - day * DAY_MINUTES;
    const overnight = endAround(this.spansOn(day - 1), time + DAY_MINUTES) - DAY_MINUTES;
    return minute - time + Math.max(time, overnight, endAround(this.spansOn(day), time));
  }

  /** Null when the hours of that day are unknown. */
  isOpenAt(minute: number): boolean | null {
    if (this.endOfInterval(minute) > minute) return true;
    return this.spansOn(Math.floor(minute / DAY_MINUTES)) === null ? null : false;
  }

  isOpenNow(now: number): boolean | null {
    return this.timeZone === null ? null : this.isOpenAt(localMinute(this.timeZone, now));
  }
}

/** Null when the hours are unknown. */
export function isOpenNow(opening: Opening, now: number): boolean | null {
  return new Timetable(opening).isOpenNow(now);
}
