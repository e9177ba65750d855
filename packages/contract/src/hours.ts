import { DAY_MINUTES, WEEK_MINUTES } from './local-time';

/** A close at or before the open runs into the next day. */
export interface DayInterval {
  open: string;
  close: string;
}

/** Day 0 is Sunday. */
export interface Interval extends DayInterval {
  day: number;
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

/** Minutes since the midnight before it opens, the start included and the end not. */
export function daySpan({ open, close }: DayInterval): [start: number, end: number] {
  const opens = clockMinutes(open);
  const closes = clockMinutes(close);
  return [opens, closes + (closes <= opens ? DAY_MINUTES : 0)];
}

function spanOf(interval: Interval): WeekSpan {
  const [start, end] = daySpan(interval);
  return [interval.day * DAY_MINUTES + start, interval.day * DAY_MINUTES + end];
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
