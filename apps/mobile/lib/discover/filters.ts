import {
  isCategory,
  LIMITS,
  NO_FILTERS,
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
export interface SearchPlace extends LatLon {
  name: string | null;
  /** Breakfast is "in" a town, and "near" a station or a street. */
  isTown?: boolean;
  /** How far an area of the map reaches. It replaces the chosen radius for as long as the area is searched. */
  radius?: number;
}

/** What "Clear filters" leaves. The order stays as it is. */
export const CLEARED: Omit<Filters, 'sort'> = { ...NO_FILTERS, radius: LIMITS.radiusKm.default };

export const DEFAULT_FILTERS: Filters = { ...CLEARED, sort: 'distance' };

export const ANY_TIME = { openNow: false, openAt: null, unknownHours: false } as const;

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

export function toggled<Item>(items: readonly Item[], item: Item, isWanted: boolean): Item[] {
  const others = items.filter((each) => each !== item);
  return isWanted ? [...others, item] : others;
}

export function withTag(filters: Filters, tag: Tag, isWanted: boolean): Partial<Filters> {
  return splitTags(toggled(tagsOf(filters), tag, isWanted));
}

export function asksTime({ openNow, openAt }: Filters): boolean {
  return openNow || openAt !== null;
}

/** The number on the Filters button. The typed text has the box to show it. */
export function countFilters(filters: Filters): number {
  const switches = [asksTime(filters), filters.registered, filters.radius !== CLEARED.radius];
  return tagsOf(filters).length + filters.dedicated.length + switches.filter(Boolean).length;
}

/** Whether anything but the distance keeps a venue out. */
export function isNarrowed(filters: Filters): boolean {
  return countFilters({ ...filters, radius: CLEARED.radius }) > 0 || filters.q !== null;
}

export function loosened(filters: Filters, loosening: Loosening): Partial<Filters> {
  if ('radius' in loosening) return { radius: loosening.radius };
  const { drop } = loosening;
  const tag = TAGS.find((each) => each === drop);
  return tag ? withTag(filters, tag, false) : { [drop]: CLEARED[drop as keyof typeof CLEARED] };
}

function costOf(loosening: Loosening): number {
  if ('radius' in loosening) return 0;
  if (loosening.drop === 'dedicated' || loosening.drop === 'gluten-kept-apart') return 2;
  return isCategory(loosening.drop) ? 3 : 1;
}

/** A longer walk is offered first and giving up a diet last, however many places each would find. */
export function gentlestFirst(loosenings: readonly Loosening[]): Loosening[] {
  return [...loosenings].sort((a, b) => costOf(a) - costOf(b));
}

/** "Bolzano" of "Bolzano, Trentino-Alto Adige, Italy". A pasted position stays whole. */
export function shortName(label: string): string {
  return /^[-\d.]+, [-\d.]+$/.test(label) ? label : (label.split(',')[0] ?? label);
}
