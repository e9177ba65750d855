// The rules of finding, written the slow and obvious way. It shares no finding code with the product.
import fc from 'fast-check';
import { CATEGORIES, DIETS, distanceKm, FEATURES, isCategory, TAGS } from '../src';
import type { Dish, LatLon, Opening, SpecialDay, Tag, VenueFilters, VenueSummary } from '../src';
import { SORTS } from '../src/schemas';

export type VenueWithDishes = VenueSummary & { products: Dish[] };

const DAY = 86_400_000;
const dateAfter = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

const wallClocks = new Map<string, string>();

/** `YYYY-MM-DDTHH:MM`. */
export function wallClock(timeZone: string, now: number) {
  const key = `${timeZone} ${now}`;
  if (!wallClocks.has(key))
    wallClocks.set(key, new Date(now).toLocaleString('sv-SE', { timeZone }).replace(' ', 'T'));
  return wallClocks.get(key)!.slice(0, 16);
}

export function isOpenThen({ hours, specialDays }: Opening, localTime: string) {
  const [date, time] = localTime.split('T');
  const beginningOn = (day: string) =>
    specialDays.find(({ from, to }) => from <= day && day <= to)?.intervals ??
    (hours.length > 0 ? hours.filter((each) => each.day === new Date(day).getUTCDay()) : null);
  const today = beginningOn(date);
  if (today?.some(({ open, close }) => open <= time && (time < close || close <= open)))
    return true;
  if (beginningOn(dateAfter(date, -1))?.some(({ open, close }) => close <= open && time < close))
    return true;
  return today ? false : null;
}

const plain = (text: string) => text.toLowerCase().replaceAll('è', 'e');
const holdsWords = (text: string, q: string) =>
  q.split(' ').every((word) => plain(text).includes(plain(word)));

function judgeOf(filters: VenueFilters, now: number) {
  const { q, openAt, openNow } = filters;
  const selected: Tag[] = [...filters.categories, ...filters.dedicated, ...filters.features];
  const diets = DIETS.filter((diet) => selected.includes(diet));
  const withDiets = (venue: VenueWithDishes) =>
    venue.products.filter(({ categories }) => diets.every((diet) => categories.includes(diet)));
  const typedDishes = (venue: VenueWithDishes) =>
    withDiets(venue).filter(
      ({ name, categories }) =>
        q !== null &&
        (holdsWords(name, q) ||
          (q.startsWith('vegan ') && categories.includes('vegan') && holdsWords(name, q.slice(6)))),
    );
  const isOpenNow = (venue: Opening) => isOpenThen(venue, wallClock(venue.timeZone, now));
  const isOpen = (venue: Opening) =>
    openAt ? isOpenThen(venue, openAt) : !openNow || isOpenNow(venue);
  const names = (venue: VenueSummary) =>
    [venue.name, ...(venue.listing?.otherNames ?? [])].join('|');
  const misses = (venue: VenueWithDishes) =>
    Object.entries({
      dedicated: filters.dedicated.some((tag) => !venue.dedicated.includes(tag)),
      closed: isOpen(venue) === false,
      unknownHours: isOpen(venue) === null,
      registered: filters.registered && !venue.registered,
      q: q !== null && !holdsWords(names(venue), q) && typedDishes(venue).length === 0,
    }).flatMap(([miss, holds]) => (holds ? [miss] : []));
  const lacks = (venue: VenueSummary) =>
    TAGS.filter(
      (tag) => selected.includes(tag) && ![...venue.categories, ...venue.features].includes(tag),
    );
  const shown = (venue: VenueWithDishes) => {
    const typed = typedDishes(venue);
    const dishes = typed.length > 0 || diets.length === 0 ? typed : withDiets(venue);
    return {
      ...venue,
      products: undefined,
      openNow: isOpenNow(venue),
      dishes: dishes.slice(0, 3).map(({ name }) => name),
      dishCount: dishes.length,
    };
  };
  const isNear = (venue: VenueSummary) => distanceKm(filters, venue) <= filters.radius;
  const matches = (venue: VenueWithDishes) =>
    isNear(venue) &&
    lacks(venue).length === 0 &&
    misses(venue).every((miss) => miss === 'unknownHours' && filters.unknownHours);
  return { selected, isNear, isOpen, isOpenNow, lacks, misses, matches, shown };
}

function nearestFirst(centre: LatLon) {
  return (a: VenueSummary, b: VenueSummary) =>
    distanceKm(centre, a) - distanceKm(centre, b) || (a.id < b.id ? -1 : 1);
}

function closest(venues: VenueWithDishes[], filters: VenueFilters, now: number) {
  const { selected, isNear, lacks, misses, shown } = judgeOf(filters, now);
  const near = venues.filter(isNear);
  const havingAny = near.filter((venue) => selected.some((tag) => !lacks(venue).includes(tag)));
  const missing = (venue: VenueSummary, categories: boolean) =>
    lacks(venue).filter((tag) => isCategory(tag) === categories).length;
  return (havingAny.length > 0 ? havingAny : near)
    .sort(
      (a, b) =>
        missing(a, true) - missing(b, true) ||
        missing(a, false) - missing(b, false) ||
        nearestFirst(filters)(a, b),
    )
    .slice(0, 10)
    .map((venue) => ({ ...shown(venue), lacks: lacks(venue), misses: misses(venue) }));
}

function loosenings(venues: VenueWithDishes[], filters: VenueFilters, now: number) {
  const count = (change: Partial<VenueFilters>) =>
    venues.filter(judgeOf({ ...filters, ...change }, now).matches).length;
  const radius = [...Array(26).keys()].find((km) => km > filters.radius && count({ radius: km }));
  return [
    ...[...filters.categories, ...filters.features].map((drop) => ({
      drop,
      total: count({
        categories: filters.categories.filter((tag) => tag !== drop),
        features: filters.features.filter((tag) => tag !== drop),
      }),
    })),
    { drop: 'dedicated', total: count({ dedicated: [] }) },
    { drop: 'registered', total: count({ registered: false }) },
    { drop: 'openNow', total: count({ openNow: false }) },
    { drop: 'openAt', total: count({ openAt: null }) },
    { drop: 'q', total: count({ q: null }) },
    ...(radius ? [{ radius, total: count({ radius }) }] : []),
  ]
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total);
}

export function bruteForce(venues: VenueWithDishes[], filters: VenueFilters, now: number) {
  const judge = judgeOf(filters, now);
  const byRating = (a: VenueSummary, b: VenueSummary) =>
    Number(b.ratingCount >= 3) - Number(a.ratingCount >= 3) || (b.rating ?? 0) - (a.rating ?? 0);
  const matches = venues
    .filter(judge.matches)
    .sort((a, b) => (filters.sort === 'best' ? byRating(a, b) : 0) || nearestFirst(filters)(a, b));
  const facet = (tag: Tag) =>
    venues.filter(
      judgeOf(
        isCategory(tag)
          ? { ...filters, categories: [...filters.categories, tag] }
          : { ...filters, features: [...filters.features, tag] },
        now,
      ).matches,
    ).length;
  return {
    venues: matches.map(judge.shown),
    counts: {
      total: matches.length,
      facets: Object.fromEntries(TAGS.map((tag) => [tag, facet(tag)])),
      registeredTotal: matches.filter(({ registered }) => registered).length,
      openNowTotal: matches.filter(judge.isOpenNow).length,
      unknownHoursTotal: venues
        .filter(judgeOf({ ...filters, unknownHours: true }, now).matches)
        .filter((venue) => judge.isOpen(venue) === null).length,
    },
    loosen: matches.length > 0 ? [] : loosenings(venues, filters, now),
    closest: matches.length > 0 ? [] : closest(venues, filters, now),
  };
}

/** Changes that find equally many may come in any order. */
export function withTiesAsSets(loosen: { total: number }[]) {
  return { totals: loosen.map(({ total }) => total), changes: new Set(loosen) };
}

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
