import { distanceKm } from '../distance';
import { LIMITS } from '../limits';
import type { VenueFilters, VenuePage } from '../schemas/discovery';
import type { VenueSummary } from '../schemas/summary';
import { Criteria, toCandidate, type Candidate } from './criteria';
import { toMenuItem, type Dish } from './dishes';
import { findClosest, findLoosenings, NO_FILTERS } from './no-match';
import { comparePlacings, ORDERS } from './order';
import { traitCounts, type Select } from './selection';
import { Timetable } from './timetable';

/** The members of a summary that depend on the search. */
export function searchedMembers(
  venue: Candidate,
  criteria: Criteria,
): Pick<VenueSummary, 'openNow' | 'dishes' | 'dishCount'> {
  const dishes = criteria.dishesAmong(venue.menu);
  return {
    openNow: venue.timetable.isOpenNow(criteria.now),
    dishes: dishes.slice(0, LIMITS.dishesNamed).map(({ name }) => name),
    dishCount: dishes.length,
  };
}

/** All of a venue's products that a row's `dishes` begins to name. */
export function fittingDishes<Product extends Dish>(
  products: readonly Product[],
  wishes: Partial<Pick<VenueFilters, 'categories' | 'dedicated' | 'q'>>,
): Product[] {
  const anywhere = { lat: 0, lon: 0, radius: 0, sort: 'distance' } as const;
  const menu = products.map((product) => ({ ...toMenuItem(product), product }));
  const criteria = new Criteria({ ...anywhere, ...NO_FILTERS, ...wishes }, 0);
  return criteria.dishesAmong(menu).map(({ product }) => product);
}

/** Selects by judging every venue. */
export function selectFrom<Venue extends Candidate>(venues: readonly Venue[]): Select<Venue> {
  return (criteria, { order, size, after }) => {
    const admitted = venues.filter((venue) => criteria.admits(venue));
    const isOpen = (venue: Venue): boolean | null =>
      criteria.asksTime ? criteria.isOpen(venue.timetable) : true;
    const matches = admitted.filter((venue) => isOpen(venue) ?? criteria.filters.unknownHours);
    const counted = matches.map((venue) => venue.traits & ~(criteria.dietsBeyondText(venue) ?? 0));
    const placed = matches.map((venue) => ({
      tier: order.tierOf(venue.traits, venue.ratingTier),
      km: distanceKm(criteria.filters, venue),
      id: venue.id,
      venue,
    }));
    return {
      counts: {
        total: matches.length,
        ...traitCounts((trait) => counted.filter((traits) => traits & (1 << trait)).length),
        openNowTotal: matches.filter(({ timetable }) => timetable.isOpenNow(criteria.now)).length,
        unknownHoursTotal: admitted.filter((venue) => isOpen(venue) === null).length,
      },
      placed: placed
        .filter((placing) => after === null || comparePlacings(placing, after) > 0)
        .sort(comparePlacings)
        .slice(0, size),
    };
  };
}

/** The server's answer for a short list that is at hand, such as the results saved on a phone. */
export function findAmong(
  venues: readonly (VenueSummary & { products?: readonly Dish[] })[],
  filters: VenueFilters,
  now: number,
): VenuePage {
  const criteria = new Criteria(filters, now);
  const select = selectFrom(
    venues.map(({ products = [], ...summary }) => ({
      ...toCandidate(summary, products, new Timetable(summary)),
      summary,
    })),
  );
  const window = { order: ORDERS[filters.sort], size: Infinity, after: null };
  const { counts, placed } = select(criteria, window);
  const show = (venue: (typeof placed)[number]['venue']): VenueSummary => ({
    ...venue.summary,
    ...searchedMembers(venue, criteria),
  });
  const closest = counts.total === 0 ? findClosest(select, criteria) : [];
  return {
    ...counts,
    venues: placed.map(({ venue }) => show(venue)),
    next: null,
    loosen: counts.total === 0 ? findLoosenings(select, criteria) : [],
    closest: closest.map(({ venue, ...shortfall }) => ({ ...show(venue), ...shortfall })),
  };
}
