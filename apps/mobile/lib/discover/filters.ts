import {
  isCategory,
  LIMITS,
  TAGS,
  type Feature,
  type LatLon,
  type Loosening,
  type Tag,
  type VenueFilters,
} from '@breakfast/contract';

/** A search without its place. */
export type Filters = Omit<VenueFilters, 'lat' | 'lon'>;

/** A place to search around, other than the person's position. An area of the map has no name. */
export interface Spot extends LatLon {
  name: string | null;
}

/** What "Clear filters" leaves. The radius and the order stay as they are. */
export const NO_FILTERS: Omit<Filters, 'radius' | 'sort'> = {
  categories: [],
  dedicated: [],
  features: [],
  openNow: false,
  q: null,
};

export const DEFAULT_FILTERS: Filters = {
  ...NO_FILTERS,
  radius: LIMITS.radiusKm.default,
  sort: 'distance',
};

export function tagsOf({ categories, features }: Pick<Filters, 'categories' | 'features'>): Tag[] {
  return [...categories, ...features];
}

/** In the tags' own order, so that equal choices make equal requests. */
export function splitTags(tags: readonly string[]): Pick<Filters, 'categories' | 'features'> {
  const known = TAGS.filter((tag) => tags.includes(tag));
  return {
    categories: known.filter(isCategory),
    features: known.filter((tag): tag is Feature => !isCategory(tag)),
  };
}

export function withTag(wishes: Filters, tag: Tag, isWanted: boolean): Partial<Filters> {
  const others = tagsOf(wishes).filter((each) => each !== tag);
  return splitTags(isWanted ? [...others, tag] : others);
}

export function countFilters(wishes: Filters): number {
  return tagsOf(wishes).length + wishes.dedicated.length + Number(wishes.openNow);
}

/** Whether "Clear filters" has anything to clear. */
export function isNarrowed(wishes: Filters): boolean {
  return countFilters(wishes) > 0 || wishes.q !== null;
}

export function loosened(wishes: Filters, way: Loosening): Partial<Filters> {
  if ('radius' in way) return { radius: way.radius };
  const { drop } = way;
  if (drop === 'dedicated' || drop === 'openNow' || drop === 'q')
    return { [drop]: NO_FILTERS[drop] };
  return withTag(wishes, drop, false);
}

function sacrifice(way: Loosening): number {
  if ('radius' in way) return 0;
  if (way.drop === 'dedicated') return 2;
  return isCategory(way.drop) ? 3 : 1;
}

/** A longer walk is offered first and giving up a diet last, however many places each would find. */
export function gentlestFirst(ways: readonly Loosening[]): Loosening[] {
  return [...ways].sort((a, b) => sacrifice(a) - sacrifice(b));
}

/** "Bolzano" of "Bolzano, Trentino-Alto Adige, Italy". */
export function shortName(label: string): string {
  return label.split(',')[0] ?? label;
}
