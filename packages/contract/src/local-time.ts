import { DAY_MS, MINUTE_MS } from './limits';

export const DAY_MINUTES = 24 * 60;
export const WEEK_MINUTES = 7 * DAY_MINUTES;

const THURSDAY = 4;

interface ZoneClock {
  format: Intl.DateTimeFormat;
  minute: number;
  localMs: number;
}

// A renamed zone keeps its rules. Hermes accepts only the names that the phone lists, and an old
// Android or an iPhone may list the former one alone.
const FORMER_NAMES: Record<string, string> = {
  'Africa/Asmara': 'Africa/Asmera',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Chuuk': 'Pacific/Truk',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'Pacific/Pohnpei': 'Pacific/Ponape',
};

function formatIn(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    const formerName = FORMER_NAMES[timeZone];
    return formerName ? formatIn(formerName) : null;
  }
}

// Making and running a formatter is slow, and nearly every caller asks about the present minute.
const clocks = new Map<string, ZoneClock | null>();

function clockOf(timeZone: string): ZoneClock | null {
  let clock = clocks.get(timeZone);
  if (clock === undefined) {
    const format = formatIn(timeZone);
    clock = format && { format, minute: NaN, localMs: 0 };
    clocks.set(timeZone, clock);
  }
  return clock;
}

/** An old phone lacks the newer zones, such as America/Ciudad_Juarez. The functions below throw for those. */
export function isKnownTimeZone(timeZone: string): boolean {
  return clockOf(timeZone) !== null;
}

/** What a wall clock in the zone shows, to the minute, as if it were a UTC time. */
function wallClockMs(timeZone: string, now: number): number {
  const clock = clockOf(timeZone);
  if (!clock) throw new RangeError(`Unknown time zone: ${timeZone}`);
  const minute = Math.floor(now / MINUTE_MS);
  if (clock.minute !== minute) {
    // Read from the text, since Hermes on iOS splits formatToParts in its own way.
    const numbers = (clock.format.format(now).match(/\d+/g) ?? []).map(Number);
    const [month = 1, day = 1, year = 1970, hours = 0, minutes = 0] = numbers;
    clock.localMs = Date.UTC(year, month - 1, day, hours % 24, minutes);
    clock.minute = minute;
  }
  return clock.localMs;
}

/** The calendar day in the zone, counted from 1970. */
export function localDay(timeZone: string, now: number): number {
  return Math.floor(wallClockMs(timeZone, now) / DAY_MS);
}

/** Minutes since 1970 on the zone's wall clock. Opening hours are judged on this scale. */
export function localMinute(timeZone: string, now: number): number {
  return wallClockMs(timeZone, now) / MINUTE_MS;
}

/** 0 for a Sunday. */
export function weekdayOf(day: number): number {
  return (day + THURSDAY) % 7;
}

/** From `YYYY-MM-DD` to the day counted from 1970. */
export function dayOfDate(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

export function dateOfDay(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** Today in the zone, as `YYYY-MM-DD`. */
export function localDate(timeZone: string, now: number): string {
  return dateOfDay(localDay(timeZone, now));
}

/** Whether the text is `YYYY-MM-DD` and names a day that exists, from 1970 to 2999. */
export function isDate(text: string): boolean {
  const day = /^[12]\d{3}-\d\d-\d\d$/.test(text) ? dayOfDate(text) : NaN;
  return day >= 0 && dateOfDay(day) === text;
}

/** Whether the text is `YYYY-MM-DDTHH:MM`: a time on a wall clock, in no zone. */
export function isLocalTime(text: string): boolean {
  return /^.{10}T([01]\d|2[0-3]):[0-5]\d$/.test(text) && isDate(text.slice(0, 10));
}

export function minuteOfLocalTime(localTime: string): number {
  return Date.parse(`${localTime}:00Z`) / MINUTE_MS;
}
