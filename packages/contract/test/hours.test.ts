import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { clockText, findOverlap, isOpenNow } from '../src';
import { check, hoursSchema } from '../src/schemas';
import { localDay, localMinute, openState, WEEK_MINUTES } from '../src';
import type { Interval } from '../src';

const SUNDAY = Date.UTC(2027, 0, 3);
const at = (day: number, time: string) =>
  Date.parse(`2027-01-${String(3 + day).padStart(2, '0')}T${time}Z`);
const on = (day: number, ...times: string[]) =>
  times.map((time) => ({ day, open: time.slice(0, 5), close: time.slice(6) }));
const weekly = (hours: Interval[], timeZone = 'UTC') => ({ hours, specialDays: [], timeZone });

describe('opening hours', () => {
  test('are unknown in a time zone that the device lacks', () => {
    expect(openState(weekly(on(0, '00:00-24:00'), 'Europe/Nowhere'), SUNDAY)).toEqual({
      kind: 'unknown',
    });
  });

  test.each([5, 6])('18:00 to 02:00 on day %i runs into the next day alone', (day) => {
    const isOpen = (when: number) => isOpenNow(weekly(on(day, '18:00-02:00')), when);
    expect(isOpen(at(day, '18:00'))).toBe(true);
    expect(isOpen(at(day + 1, '01:30'))).toBe(true);
    expect(isOpen(at(day + 1, '02:00'))).toBe(false);
    expect(isOpen(at(day, '01:30'))).toBe(false);
  });

  test('a lunch break names the reopening, and touching intervals read as one', () => {
    expect(openState(weekly(on(1, '06:30-12:30', '15:30-19:30')), at(1, '13:00'))).toMatchObject({
      kind: 'closed',
      opens: { time: '15:30', daysAhead: 0 },
    });
    expect(openState(weekly(on(1, '06:30-11:00', '11:00-14:00')), at(1, '10:50'))).toMatchObject({
      kind: 'open',
      until: { time: '14:00' },
    });
  });

  test('the clock is that of the venue', () => {
    const state = openState(
      weekly(on(1, '07:00-12:00'), 'Europe/Rome'),
      Date.parse('2027-01-11T06:30Z'),
    );
    expect(state).toMatchObject({ kind: 'open', until: { time: '12:00' } });
  });

  test('no hours are unknown, and seven whole days never close', () => {
    const always = [0, 1, 2, 3, 4, 5, 6].flatMap((day) => on(day, '00:00-24:00'));
    expect(isOpenNow(weekly([]), SUNDAY)).toBeNull();
    expect(openState(weekly([]), SUNDAY)).toEqual({ kind: 'unknown' });
    expect(openState(weekly(always), SUNDAY)).toEqual({ kind: 'always' });
  });

  test.each([
    [on(1, '07:00-12:00', '11:59-14:00'), 'hours_overlap'],
    [[...on(6, '22:00-03:00'), ...on(0, '02:00-05:00')], 'hours_overlap'],
    [on(1, '7:00 -12:00'), 'time'],
    [on(1, '24:00-02:00'), 'time'],
    [on(1, ...[1, 2, 3, 4, 5, 6, 7].map((hour) => `0${hour}:00-0${hour}:30`)), 'hours_too_many'],
  ])('%j is refused as %s', (hours, key) => {
    const checked = check(hoursSchema, hours);
    expect(checked.ok ? [] : Object.values(checked.problems)).toMatchObject([{ key }]);
  });
});

describe('against a week written out minute by minute', () => {
  const time = (max: number) => fc.nat(max).map((quarter) => clockText(quarter * 360));
  const week = fc.array(fc.record({ day: fc.nat(6), open: time(3), close: time(4) }), {
    minLength: 1,
    maxLength: 8,
  });

  function cover(hours: Interval[]) {
    const counts = new Array(WEEK_MINUTES).fill(0);
    for (const { day, open, close } of hours) {
      const [opens, closes] = [open, close].map((text) => Number(text.slice(0, 2)) * 60);
      const length = closes > opens ? closes - opens : closes - opens + 1440;
      for (let step = 0; step < length; step++)
        counts[(day * 1440 + opens + step) % WEEK_MINUTES]++;
    }
    return counts;
  }

  test('overlaps are found', () => {
    fc.assert(
      fc.property(week, (hours) => {
        expect(findOverlap(hours) !== undefined).toBe(cover(hours).some((count) => count > 1));
      }),
    );
  });

  test('the state and its next change are right', () => {
    const minutes = fc.oneof(
      fc.nat(WEEK_MINUTES - 1),
      fc.nat(27).map((quarter) => quarter * 360),
    );
    fc.assert(
      fc.property(
        week.filter((hours) => !findOverlap(hours)),
        minutes,
        (hours, minute) => {
          const counts = cover(hours);
          const isOpen = counts[minute] > 0;
          const wait = counts.findIndex(
            (_, step) => counts[(minute + step) % WEEK_MINUTES] > 0 !== isOpen,
          );
          const change = { minutesAhead: wait, time: clockText((minute + wait) % 1440) };
          expect(isOpenNow(weekly(hours), SUNDAY + minute * 60_000)).toBe(isOpen);
          expect(openState(weekly(hours), SUNDAY + minute * 60_000)).toMatchObject(
            isOpen ? { kind: 'open', until: change } : { kind: 'closed', opens: change },
          );
        },
      ),
      { numRuns: 300 },
    );
  });
});

describe('local time', () => {
  test('the day turns at midnight in the zone', () => {
    const day = (time: string) => localDay('Europe/Rome', Date.parse(time));
    expect(day('2027-07-14T21:59:59Z')).toBe(day('2027-07-13T22:00Z'));
    expect(day('2027-07-14T22:00Z')).toBe(day('2027-07-14T21:59Z') + 1);
  });

  test.each([
    ['Europe/Rome', '2027-03-28T00:59Z', 119],
    ['Europe/Rome', '2027-03-28T01:00Z', 180],
    ['Europe/Rome', '2027-01-02T23:00Z', 0],
    ['Asia/Kathmandu', '2027-01-03T00:00Z', 345],
    ['America/Montevideo', '2027-01-03T02:59Z', WEEK_MINUTES - 1],
  ])('in %s, %s is minute %i of the week', (zone, time, minute) => {
    expect(
      (localMinute(zone, Date.parse(time)) - SUNDAY / 60_000 + WEEK_MINUTES) % WEEK_MINUTES,
    ).toBe(minute);
  });
});
