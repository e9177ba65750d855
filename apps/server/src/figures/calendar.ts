import { DAY_MS, localDay, MINUTE_MS, type Period } from '@breakfast/contract';

export const dayOf = (date: string): number => Date.parse(date) / DAY_MS;
export const dateOf = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** The first instant of a day in a zone, found by halving, so that no change of the clocks can mislead it. */
function startOfDay(timeZone: string, day: number): number {
  let [before, start] = [(day - 1) * DAY_MS, (day + 1) * DAY_MS];
  while (start - before > MINUTE_MS) {
    const middle = before + Math.floor((start - before) / 2 / MINUTE_MS) * MINUTE_MS;
    if (localDay(timeZone, middle) >= day) start = middle;
    else before = middle;
  }
  return start;
}

/** The period's first instant, and the first after it. */
export function instantsOf(timeZone: string, { from, to }: Period): [start: number, end: number] {
  return [startOfDay(timeZone, dayOf(from)), startOfDay(timeZone, dayOf(to) + 1)];
}
