import { LIMITS } from '../limits';
import type { CloseVenue, Loosening, VenueFilters } from '../schemas/discovery';
import { CATEGORIES, FEATURES, TAGS, type Tag } from '../tags';
import type { Candidate, Criteria } from './criteria';
import { ORDERS, type Order } from './order';
import type { Select, Window } from './selection';
import { countBits, hasAll, tagBits, traitBits } from './traits';

type Droppable = Extract<Loosening, { drop: string }>['drop'];

/** Every filter, switched off. */
export const NO_FILTERS: Omit<VenueFilters, 'lat' | 'lon' | 'radius' | 'sort'> = {
  categories: [],
  dedicated: [],
  features: [],
  registered: false,
  openNow: false,
  openAt: null,
  unknownHours: false,
  q: null,
};

function first(size: number, order = ORDERS.distance): Window {
  return { order, size, after: null };
}

/** Among changes that find equally many, a diet is the last to be given up. */
function singleDrops(filters: VenueFilters): [Droppable, Partial<VenueFilters>][] {
  const { categories, features } = filters;
  const drops: [Droppable, Partial<VenueFilters>][] = [];
  for (const name of ['q', 'openNow', 'openAt', 'registered'] as const) {
    if (filters[name]) drops.push([name, { [name]: NO_FILTERS[name] }]);
  }
  for (const tag of FEATURES.filter((each) => features.includes(each))) {
    drops.push([tag, { features: features.filter((each) => each !== tag) }]);
  }
  if (filters.dedicated.length > 0) drops.push(['dedicated', { dedicated: [] }]);
  for (const tag of CATEGORIES.filter((each) => categories.includes(each))) {
    drops.push([tag, { categories: categories.filter((each) => each !== tag) }]);
  }
  return drops;
}

/** The single changes that would let a search with no match find something, most results first. */
export function findLoosenings(select: Select<Candidate>, criteria: Criteria): Loosening[] {
  const count = (change: Partial<VenueFilters>): number =>
    select(criteria.changed(change), first(0)).counts.total;
  const loosenings: Loosening[] = singleDrops(criteria.filters).map(([drop, change]) => ({
    drop,
    total: count(change),
  }));
  const [nearest] = select(criteria.changed({ radius: LIMITS.radiusKm.max }), first(1)).placed;
  if (nearest) {
    const radius = Math.ceil(nearest.km);
    loosenings.unshift({ radius, total: count({ radius }) });
  }
  return loosenings.filter(({ total }) => total > 0).sort((a, b) => b.total - a.total);
}

export interface Shortfall<Venue> extends Pick<CloseVenue, 'lacks' | 'misses'> {
  venue: Venue;
}

function missesOf(venue: Candidate, criteria: Criteria): CloseVenue['misses'] {
  const { dedicated, registered } = criteria.filters;
  const isOpen = criteria.asksTime ? criteria.isOpen(venue.timetable) : true;
  const misses: CloseVenue['misses'] = [];
  if (!hasAll(venue.traits, traitBits({ ...NO_FILTERS, dedicated }))) misses.push('dedicated');
  if (!isOpen) misses.push(isOpen === null ? 'unknownHours' : 'closed');
  if (!hasAll(venue.traits, traitBits({ ...NO_FILTERS, registered }))) misses.push('registered');
  if (!criteria.fitsText(venue)) misses.push('q');
  return misses;
}

/** Within the radius: fewest missing categories first, then fewest missing features, then distance. */
export function findClosest<Venue extends Candidate>(
  select: Select<Venue>,
  criteria: Criteria,
): Shortfall<Venue>[] {
  const { filters } = criteria;
  const categories = tagBits([...filters.categories, ...filters.dedicated]);
  const features = tagBits(filters.features);
  const byShortfall: Order = {
    tierOf: (traits) =>
      countBits(categories & ~traits) * (FEATURES.length + 1) + countBits(features & ~traits),
    leastTier: () => 0,
  };
  const { placed } = select(criteria.changed(NO_FILTERS), first(LIMITS.closestVenues, byShortfall));
  const havingAny = placed.filter(({ venue }) => venue.traits & (categories | features));
  const isLacking = (venue: Venue, tag: Tag): boolean =>
    ((categories | features) & tagBits([tag]) & ~venue.traits) !== 0;
  return (havingAny.length > 0 ? havingAny : placed).map(({ venue }) => ({
    venue,
    lacks: TAGS.filter((tag) => isLacking(venue, tag)),
    misses: missesOf(venue, criteria),
  }));
}
