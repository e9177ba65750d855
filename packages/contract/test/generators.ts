// Random venues, hours and searches for the property tests of finding.
import fc from 'fast-check';
import { CATEGORIES, DIETS, FEATURES } from '../src';
import type { LatLon, SpecialDay, VenueFilters } from '../src';
import { SORTS } from '../src/schemas';
import { dateAfter, wallClock } from './brute-force';

/** Up to about 30 km away, on a coarse grid half of the time, so that distances tie. */
function pointNear({ lat, lon }: LatLon) {
  const offset = fc.oneof(
    fc.integer({ min: -2, max: 2 }).map((step) => step / 64),
    fc.integer({ min: -250_000, max: 250_000 }).map((step) => step / 1e6),
  );
  const widening = Math.min(600, 1 / Math.cos((lat * Math.PI) / 180));
  return fc.tuple(offset, offset).map(([north, east]) => ({
    lat: Math.max(-90, Math.min(90, lat + north)),
    lon: ((lon + east * widening + 540) % 360) - 180,
  }));
}

const seldom = <Value>(value: fc.Arbitrary<Value>, otherwise: Value) =>
  fc.oneof(fc.constant(otherwise), fc.constant(otherwise), value);

/** The Sundays on which Europe's clocks go forward and back. Everything happens within days of one. */
const CLOCK_CHANGES = ['2027-03-28', '2027-10-31'];

const INTERVALS = [
  { open: '06:30', close: '13:00' },
  { open: '18:00', close: '02:30' },
  { open: '02:00', close: '03:00' },
  { open: '00:00', close: '24:00' },
  { open: '08:00', close: '08:00' },
];

const anyHours = fc.constantFrom(
  [],
  [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, ...INTERVALS[0] })),
  [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, ...INTERVALS[3] })),
  [1, 3, 6].map((day) => ({ day, open: '18:00', close: '08:00' })),
  [0, 6].flatMap((day) => [INTERVALS[0], INTERVALS[1]].map((interval) => ({ day, ...interval }))),
);

/** The same few ranges around each change of the clocks, touching or a day apart. */
const anySpecialDays = fc
  .array(
    fc.record({
      gap: fc.nat(1),
      days: fc.nat(1),
      intervals: fc.subarray(INTERVALS, { maxLength: 1 }),
    }),
    { maxLength: 3 },
  )
  .map((ranges) =>
    CLOCK_CHANGES.flatMap((sunday) => {
      let last = dateAfter(sunday, -3);
      return ranges.map(({ gap, days, intervals }): SpecialDay => {
        const from = dateAfter(last, gap + 1);
        last = dateAfter(from, days);
        return { from, to: last, intervals };
      });
    }),
  );

export const anyOpening = fc.record({
  hours: anyHours,
  specialDays: fc.oneof(fc.constant([]), anySpecialDays),
  timeZone: fc.constantFrom('Europe/Rome', 'Europe/Rome', 'Europe/London', 'Pacific/Chatham'),
});

/** Half of them fall in the very hours in which the clocks change. */
export const anyMoment = fc
  .tuple(
    fc.constantFrom(...CLOCK_CHANGES),
    fc.oneof(fc.integer({ min: -4, max: 12 }), fc.integer({ min: -300, max: 300 })),
    fc.constantFrom(0, -1),
  )
  .map(([sunday, quarters, ms]) => Date.parse(sunday) + quarters * 15 * 60_000 + ms);

const anyDish = fc.record({
  name: fc.constantFrom('Croissant', 'Vegan croissant', 'Torta di riso', 'Caffè uno'),
  categories: fc.subarray([...DIETS]),
});

export function venueNear(centre: LatLon) {
  return fc
    .record({
      point: pointNear(centre),
      opening: anyOpening,
      name: fc.constantFrom('Caffè Uno', 'CAFFE DUE', 'Forno Uno', 'Bar Tre'),
      categories: fc.subarray([...CATEGORIES]),
      dedicatedCount: fc.nat(2),
      features: fc.subarray([...FEATURES]),
      registered: fc.boolean(),
      otherNames: fc.subarray(['Ofen Eins', 'Torta'], { maxLength: 1 }),
      products: fc.array(anyDish, { maxLength: 5 }),
      stars: fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 5 }),
    })
    .map(({ point, opening, dedicatedCount, otherNames, products, stars, ...venue }) => ({
      ...venue,
      ...point,
      ...opening,
      dedicated: venue.categories.slice(0, dedicatedCount),
      listing: venue.registered
        ? null
        : { kind: 'cafe' as const, otherNames, holidaysDiffer: false, reported: [] },
      products: venue.registered ? products : [],
      ratingSum: stars.reduce((sum, star) => sum + star, 0),
      ratingCount: stars.length,
    }));
}

const TYPED = [
  'caffè',
  'UNO',
  'uno caff',
  'r',
  'zzz',
  'eins',
  'riso torta',
  'vegan',
  'vegan croissant',
];

/** A search, and the moment at which it is made. */
export function searchNear(centre: LatLon): fc.Arbitrary<{ filters: VenueFilters; now: number }> {
  return fc
    .record({
      point: pointNear(centre),
      radius: fc.constantFrom(1, 2.5, 5, 12, 24.5, 25),
      categories: fc.subarray([...CATEGORIES], { maxLength: 2 }),
      dedicated: seldom(fc.subarray([...CATEGORIES], { maxLength: 2 }), []),
      features: seldom(fc.subarray([...FEATURES], { maxLength: 3 }), []),
      registered: seldom(fc.constant(true), false),
      sort: fc.constantFrom(...SORTS),
      time: fc.constantFrom('any', 'now', 'later'),
      quartersAhead: fc.nat(250),
      unknownHours: seldom(fc.constant(true), false),
      q: fc.option(fc.constantFrom(...TYPED), { freq: 2 }),
      now: anyMoment,
    })
    .map(({ point, time, quartersAhead, now, ...filters }) => ({
      now,
      filters: {
        ...filters,
        ...point,
        openNow: time === 'now',
        openAt: time === 'later' ? wallClock('UTC', now + quartersAhead * 15 * 60_000) : null,
      },
    }));
}
