// The rules of finding, written the slow and obvious way. It shares no finding code with the product.
import fc from 'fast-check';
import { CATEGORIES, distanceKm, FEATURES, isCategory, isOpenNow, TAGS } from '../src';
import { SORTS } from '../src/schemas';
import type { LatLon, VenueFilters, VenueSummary } from '../src';

const plain = (text: string) => text.toLowerCase().replaceAll('è', 'e');

function matching(venues: VenueSummary[], filters: VenueFilters, now: number) {
  return venues.filter(
    (venue) =>
      distanceKm(filters, venue) <= filters.radius &&
      filters.categories.every((tag) => venue.categories.includes(tag)) &&
      filters.dedicated.every((tag) => venue.dedicated.includes(tag)) &&
      filters.features.every((tag) => venue.features.includes(tag)) &&
      (!filters.openNow || isOpenNow(venue.hours, venue.timeZone, now)) &&
      (filters.q === null || plain(venue.name).includes(plain(filters.q))),
  );
}

export function bruteForce(venues: VenueSummary[], filters: VenueFilters, now: number) {
  const count = (change: Partial<VenueFilters>) =>
    matching(venues, { ...filters, ...change }, now).length;
  const byRating = (a: VenueSummary, b: VenueSummary) =>
    Number(b.ratingCount >= 3) - Number(a.ratingCount >= 3) || (b.rating ?? 0) - (a.rating ?? 0);
  const matches = matching(venues, filters, now).sort(
    (a, b) =>
      (filters.sort === 'best' ? byRating(a, b) : 0) ||
      distanceKm(filters, a) - distanceKm(filters, b) ||
      (a.id < b.id ? -1 : 1),
  );
  const radius = [...Array(26).keys()].find((km) => km > filters.radius && count({ radius: km }));
  const loosen = [
    ...[...filters.categories, ...filters.features].map((drop) => ({
      drop,
      total: count({
        categories: filters.categories.filter((tag) => tag !== drop),
        features: filters.features.filter((tag) => tag !== drop),
      }),
    })),
    { drop: 'dedicated', total: count({ dedicated: [] }) },
    { drop: 'openNow', total: count({ openNow: false }) },
    { drop: 'q', total: count({ q: null }) },
    ...(radius ? [{ radius, total: count({ radius }) }] : []),
  ];
  const facet = (tag: (typeof TAGS)[number]) =>
    isCategory(tag)
      ? count({ categories: [...filters.categories, tag] })
      : count({ features: [...filters.features, tag] });
  return {
    ids: matches.map(({ id }) => id),
    counts: {
      total: matches.length,
      facets: Object.fromEntries(TAGS.map((tag) => [tag, facet(tag)])),
      openNowTotal: count({ openNow: true }),
    },
    loosen:
      matches.length > 0
        ? []
        : loosen.filter(({ total }) => total > 0).sort((a, b) => b.total - a.total),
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

const HOURS = [
  [],
  [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '06:30', close: '13:00' })),
  [1, 3, 6].map((day) => ({ day, open: '18:00', close: '08:00' })),
];

export function venueNear(centre: LatLon) {
  return fc
    .record({
      point: pointNear(centre),
      name: fc.constantFrom('Caffè Uno', 'CAFFE DUE', 'Forno Uno', 'Bar Tre'),
      categories: fc.subarray([...CATEGORIES]),
      dedicatedCount: fc.nat(2),
      features: fc.subarray([...FEATURES]),
      hours: fc.constantFrom(...HOURS),
      stars: fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 5 }),
    })
    .map(({ point, dedicatedCount, stars, ...venue }) => ({
      ...venue,
      ...point,
      dedicated: venue.categories.slice(0, dedicatedCount),
      ratingSum: stars.reduce((sum, star) => sum + star, 0),
      ratingCount: stars.length,
    }));
}

export function filtersNear(centre: LatLon): fc.Arbitrary<VenueFilters> {
  const seldom = <Value>(value: fc.Arbitrary<Value>, otherwise: Value) =>
    fc.oneof(fc.constant(otherwise), fc.constant(otherwise), value);
  return fc
    .record({
      point: pointNear(centre),
      radius: fc.constantFrom(1, 2.5, 5, 12, 24.5, 25),
      categories: fc.subarray([...CATEGORIES], { maxLength: 2 }),
      dedicated: seldom(fc.subarray([...CATEGORIES], { maxLength: 2 }), []),
      features: seldom(fc.subarray([...FEATURES], { maxLength: 3 }), []),
      sort: fc.constantFrom(...SORTS),
      openNow: seldom(fc.constant(true), false),
      q: seldom<string | null>(fc.constantFrom('caffè', 'UNO', 'e d', 'r', 'zzz'), null),
    })
    .map(({ point, ...filters }) => ({ ...filters, ...point }));
}

export const anyMoment = fc.integer({ min: Date.UTC(2027, 0, 4), max: Date.UTC(2027, 0, 11) });
