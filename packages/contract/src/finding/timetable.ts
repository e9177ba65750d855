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
function endAround(minute: number, spans: Spans, from = 0, to = spans.length): number {
  for (let at = from; at < to; at += 2) {
    const end = spans[at + 1] ?? 0;
    if (minute < end && minute >= (spans[at] ?? 0)) return end;
  }
  return 0;
}

/** One list, since a search reads thousands: where each weekday's spans begin, where the last end, and the spans. */
function packWeek(hours: readonly Interval[]): number[] {
  const days = [0, 1, 2, 3, 4, 5, 6].map((day) =>
    spansOf(hours.filter((each) => each.day === day)),
  );
  let start = days.length + 1;
  return [start, ...days.map((spans) => (start += spans.length))].concat(...days);
}

/** A venue's hours, ready to be asked about any minute of its wall clock, counted from 1970. */
export class Timetable {
  /** Null on a phone that does not know the zone. */
  private readonly timeZone: string | null;
  private readonly week: number[] | null;
  private readonly special: { from: number; to: number; spans: Spans }[] | null;

  constructor({ hours, specialDays, timeZone }: Opening) {
    this.timeZone = isKnownTimeZone(timeZone) ? timeZone : null;
    this.week = hours.length === 0 ? null : packWeek(hours);
    const special = specialDays.map(({ from, to, intervals }) => ({
      from: dayOfDate(from),
      to: dayOfDate(to),
      spans: spansOf(intervals),
    }));
    this.special = special.length === 0 ? null : special;
  }

  /** The intervals that begin on a day. Null when they are unknown. */
  spansOn(day: number): Spans | null {
    const { week } = this;
    return (
      this.specialOn(day) ?? week?.slice(week[weekdayOf(day)], week[weekdayOf(day) + 1]) ?? null
    );
  }

  /** When the interval that holds the minute ends, or the minute itself if none does. */
  endOfInterval(minute: number): number {
    const day = Math.floor(minute / DAY_MINUTES);
    const time = minute - day * DAY_MINUTES;
    const overnight = this.endOn(day - 1, time + DAY_MINUTES) - DAY_MINUTES;
    return minute - time + Math.max(time, overnight, this.endOn(day, time));
  }

  /** Null when the hours of that day are unknown. */
  isOpenAt(minute: number): boolean | null {
    if (this.endOfInterval(minute) > minute) return true;
    return this.week !== null || this.specialOn(Math.floor(minute / DAY_MINUTES)) ? false : null;
  }

  isOpenNow(now: number): boolean | null {
    return this.timeZone === null ? null : this.isOpenAt(localMinute(this.timeZone, now));
  }

  private specialOn(day: number): Spans | null {
    if (this.special === null) return null;
    for (const { from, to, spans } of this.special) if (from <= day && day <= to) return spans;
    return null;
  }

  private endOn(day: number, time: number): number {
    const { week } = this;
    const special = this.specialOn(day);
    if (special !== null) return endAround(time, special);
    return week === null
      ? 0
      : endAround(time, week, week[weekdayOf(day)], week[weekdayOf(day) + 1]);
  }
}

/** Null when the hours are unknown. */
export function isOpenNow(opening: Opening, now: number): boolean | null {
  return new Timetable(opening).isOpenNow(now);
}
