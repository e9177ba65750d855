import { clockText } from '../hours';
import { DAY_MS, LIMITS } from '../limits';
import {
  dateOfDay,
  DAY_MINUTES,
  dayOfDate,
  isKnownTimeZone,
  isLocalTime,
  localMinute,
  minuteOfLocalTime,
  WEEK_MINUTES,
  weekdayOf,
} from '../local-time';
import { byFirstDay, specialDayOn, type SpecialDay } from './special-days';
import { Timetable, type Opening } from './timetable';

/** A coming time on the venue's own clock. `daysAhead` is 0 for the day asked about. */
export interface UpcomingTime {
  date: string;
  /** 0 for a Sunday. */
  day: number;
  time: string;
  daysAhead: number;
  minutesAhead: number;
}

export type OpenState =
  | { kind: 'unknown' }
  | { kind: 'always' }
  | { kind: 'open'; until: UpcomingTime }
  /** `opens` is null when only this day's hours are known. */
  | { kind: 'closed'; opens: UpcomingTime | null }
  /** The owner has closed for the whole day, and stays closed up to and including `lastDate`. */
  | { kind: 'closure'; lastDate: string; note: string | null; opens: UpcomingTime | null };

/** From the earliest date that is today somewhere, to a year ahead. */
export function canAskOpenAt(localTime: string, now: number): boolean {
  const daysAhead = dayOfDate(localTime.slice(0, 10)) - Math.floor(now / DAY_MS);
  return isLocalTime(localTime) && daysAhead >= -1 && daysAhead <= LIMITS.openAtDaysAhead + 1;
}

/** The last of the days on end that the owner has closed, if `day` is one. */
function closedThrough(specialDays: readonly SpecialDay[], day: number): number | null {
  let last = day - 1;
  for (const { from, to, intervals } of [...specialDays].sort(byFirstDay)) {
    if (intervals.length === 0 && dayOfDate(from) <= last + 1) last = Math.max(last, dayOfDate(to));
  }
  return last < day ? null : last;
}

function nextOpening({ specialDays }: Opening, timetable: Timetable, after: number): number | null {
  for (let day = Math.floor(after / DAY_MINUTES); ; day++) {
    day = closedThrough(specialDays, day) ?? day;
    const spans = timetable.spansOn(day);
    if (spans === null) return null;
    const opens = spans.find((time, at) => at % 2 === 0 && day * DAY_MINUTES + time > after);
    if (opens !== undefined) return day * DAY_MINUTES + opens;
  }
}

/** Touching intervals read as one. Null when it stays open for the whole week to come. */
function nextClosing(timetable: Timetable, after: number): number | null {
  for (let minute = after; minute - after < WEEK_MINUTES;) {
    const end = timetable.endOfInterval(minute);
    if (end === minute) return end;
    minute = end;
  }
  return null;
}

/** How a venue stands now, or at `openAt`, a `YYYY-MM-DDTHH:MM` on its own clock. */
export function openState(opening: Opening, now: number, openAt: string | null = null): OpenState {
  if (openAt === null && !isKnownTimeZone(opening.timeZone)) return { kind: 'unknown' };
  const minute = openAt === null ? localMinute(opening.timeZone, now) : minuteOfLocalTime(openAt);
  const today = Math.floor(minute / DAY_MINUTES);
  const upcoming = (then: number): UpcomingTime => {
    const day = Math.floor(then / DAY_MINUTES);
    return {
      date: dateOfDay(day),
      day: weekdayOf(day),
      time: clockText(then % DAY_MINUTES),
      daysAhead: day - today,
      minutesAhead: then - minute,
    };
  };

  const timetable = new Timetable(opening);
  const isOpen = timetable.isOpenAt(minute);
  if (isOpen === null) return { kind: 'unknown' };
  if (isOpen) {
    const closes = nextClosing(timetable, minute);
    return closes === null ? { kind: 'always' } : { kind: 'open', until: upcoming(closes) };
  }
  const next = nextOpening(opening, timetable, minute);
  const opens = next === null ? null : upcoming(next);
  const lastDay = closedThrough(opening.specialDays, today);
  if (lastDay === null) return { kind: 'closed', opens };
  const note = specialDayOn(opening.specialDays, dateOfDay(today))?.note ?? null;
  return { kind: 'closure', lastDate: dateOfDay(lastDay), note, opens };
}
