// The rules of finding, written the slow and obvious way. It shares no finding code with the product.
import { DIETS, distanceKm, isCategory, TAGS } from '../src';
import type { Dish, LatLon, Opening, Tag, VenueFilters, VenueSummary } from '../src';

export type VenueWithDishes = VenueSummary & { products: Dish[] };

const DAY = 86_400_000;
export const dateAfter = (date: string, days: number) =>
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
