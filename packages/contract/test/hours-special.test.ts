import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  canAskOpenAt,
  findDateOverlap,
  isOpenNow,
  openState,
  specialDayOn,
  withSpecialDay,
} from '../src';
import { check, specialDaysSchema } from '../src/schemas';
import { isOpenThen, wallClock } from './brute-force';
import { anyMoment, anyOpening } from './generators';

const HALF_HOUR = 30 * 60_000;
const MORNINGS = [1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '07:00', close: '12:00' }));
const closed = (from: string, to = from) => ({ from, to, intervals: [] });
const inRome = (specialDays, hours = MORNINGS) => ({ hours, specialDays, timeZone: 'Europe/Rome' });

test('the state and its next change equal a walk along the wall clock, across clock changes', () => {
  fc.assert(
    fc.property(anyOpening, anyMoment, (opening, now) => {
      const localTime = wallClock(opening.timeZone, now);
      const isOpen = isOpenThen(opening, localTime);
      expect(isOpenNow(opening, now)).toBe(isOpen);
      const state = openState(opening, now);
      expect(openState(opening, 0, localTime)).toEqual(state);
      if (isOpen === null) return void expect(state).toEqual({ kind: 'unknown' });

      const start = Date.parse(`${localTime}Z`);
      const steps = Array.from(
        { length: 48 * 16 },
        (_, step) => (Math.floor(start / HALF_HOUR) + step + 1) * HALF_HOUR,
      );
      const stateAt = (ms: number) => isOpenThen(opening, new Date(ms).toISOString().slice(0, 16));
      const changeAt = steps.find((ms) => stateAt(ms) !== isOpen) ?? Infinity;
      if (isOpen && changeAt - start >= 7 * 48 * HALF_HOUR)
        return void expect(state).toEqual({ kind: 'always' });
      const [date, time] = new Date(changeAt).toISOString().slice(0, 16).split('T');
      const change = { date, time, minutesAhead: (changeAt - start) / 60_000 };
      if (isOpen) return void expect(state).toMatchObject({ kind: 'open', until: change });
      const isClosure =
        specialDayOn(opening.specialDays, localTime.slice(0, 10))?.intervals.length === 0;
      expect(state).toMatchObject({
        kind: isClosure ? 'closure' : 'closed',
        opens: stateAt(changeAt) ? change : null,
      });
    }),
    { numRuns: 500 },
  );
});

test('closures that touch read as one, and name the first opening after them', () => {
  const holiday = [
    closed('2027-08-15', '2027-08-21'),
    { ...closed('2027-08-09', '2027-08-14'), note: 'Ferie' },
  ];
  expect(openState(inRome(holiday), Date.parse('2027-08-08T22:00Z'))).toMatchObject({
    kind: 'closure',
    lastDate: '2027-08-21',
    note: 'Ferie',
    opens: { date: '2027-08-23', day: 1, time: '07:00', daysAhead: 14 },
  });
});

test('a closure replaces only the intervals that begin on its days', () => {
  const nights = inRome(
    [closed('2027-01-09')],
    [5, 6].map((day) => ({ day, open: '18:00', close: '02:00' })),
  );
  const kinds = ['2027-01-09T01:30', '2027-01-09T19:00', '2027-01-10T01:30'].map(
    (time) => openState(nights, 0, time).kind,
  );
  expect(kinds).toEqual(['open', 'closure', 'closed']);
});

test('a new range takes its dates from the others, which keep the rest', () => {
  const date = (day: number) => `2027-08-${day + 10}`;
  const range = fc
    .tuple(fc.nat(9), fc.nat(5), fc.uuid())
    .map(([from, days, note]) => ({ ...closed(date(from), date(from + days)), note }));
  fc.assert(
    fc.property(fc.array(range), (added) => {
      const days = added.reduce(withSpecialDay, []);
      expect(findDateOverlap(days)).toBeUndefined();
      for (let day = 0; day < 16; day++) {
        const latest = added.findLast(({ from, to }) => from <= date(day) && date(day) <= to);
        expect(specialDayOn(days, date(day))?.note).toBe(latest?.note);
      }
    }),
  );
});

const open = (...times: string[]) => ({
  ...closed('2027-08-15'),
  intervals: times.map((time) => ({ open: time.slice(0, 5), close: time.slice(6) })),
});

test.each([
  [[closed('2027-02-29')], 'date'],
  [[closed('15/08/2027')], 'date'],
  [[closed('2027-08-15', '2027-08-14')], 'date_order'],
  [[closed('2027-08-15'), closed('2027-08-01', '2027-08-15')], 'special_days_overlap'],
  [[open('07:00-12:00', '11:00-13:00')], 'hours_overlap'],
  [[open('07:00-25:00')], 'time'],
  [[open(...[1, 2, 3, 4, 5, 6, 7].map((hour) => `0${hour}:00-0${hour}:30`))], 'hours_too_many'],
])('the special days %j are refused as %s', (days, key) => {
  const checked = check(specialDaysSchema, days);
  expect(checked.ok ? [] : Object.values(checked.problems)).toMatchObject([{ key }]);
});

test.each([
  ['2027-01-05T23:00', true],
  ['2027-01-04T23:59', false],
  ['2028-01-06T23:59', true],
  ['2028-01-10T08:00', false],
  ['2027-02-30T08:00', false],
  ['2027-01-10T24:00', false],
  ['2027-01-10T08:00Z', false],
])('on 6 January 2027, asking for %s: %s', (time, allowed) => {
  expect(canAskOpenAt(time, Date.parse('2027-01-06T09:00Z'))).toBe(allowed);
});
