// A link is read without the contract's schemas, so that the list is painted before zod has loaded.
import {
  canAskOpenAt,
  countCharacters,
  LENGTHS,
  LIMITS,
  type Range,
  type User,
} from '@breakfast/contract';
import type { Href } from '@/lib/screens';
import { DEFAULT_FILTERS, splitTags, tagsOf, type Filters, type SearchPlace } from './filters';

const FIELDS = [
  'tags',
  'dedicated',
  'registered',
  'openNow',
  'openAt',
  'unknownHours',
  'radius',
  'sort',
  'q',
  'lat',
  'lon',
  'place',
  'near',
  'area',
  'view',
] as const;

type Field = (typeof FIELDS)[number];
export type LinkParams = Partial<Record<Field, string>>;

export type Layout = 'list' | 'map';

export interface Search {
  filters: Filters;
  /** Null searches around the person, whose position is never put in a link. */
  place: SearchPlace | null;
  layout: Layout;
}

export type SearchChange = Partial<Filters> & Partial<Omit<Search, 'filters'>>;

// An absent `tags` means the saved preferences, so having none needs a word.
const NO_TAGS = 'none';

export function ownParams(params: Partial<Record<string, string>>): LinkParams {
  const given = FIELDS.filter((field) => params[field] !== undefined);
  return Object.fromEntries(given.map((field) => [field, params[field]]));
}

/** Names every field, so that setting these removes the ones that are gone. */
export function withEveryField(params: LinkParams): LinkParams {
  return Object.fromEntries(FIELDS.map((field) => [field, params[field]]));
}

/** A person's saved preferences, as a link would name them. */
export function preferredTags(user: User | null): string {
  const tags = user ? [...user.preferredCategories, ...user.preferredFeatures] : [];
  return tagsOf(splitTags(tags)).join() || NO_TAGS;
}

function numberIn(text: string | undefined, { min, max }: Range): number | undefined {
  const value = text?.trim() ? Number(text) : NaN;
  return value >= min && value <= max ? value : undefined;
}

function readPlace(params: LinkParams): SearchPlace | null {
  const lat = numberIn(params.lat, { min: -90, max: 90 });
  const lon = numberIn(params.lon, { min: -180, max: 180 });
  if (lat === undefined || lon === undefined) return null;
  const name = params.place || params.near || null;
  const radius = numberIn(params.area, LIMITS.radiusKm);
  return { lat, lon, name, isTown: Boolean(params.place), radius };
}

/** A text that is too long for a name may still be a map's link, which only the place search takes. */
export function asNameSearch(text: string): string | null {
  const typed = text.trim();
  return typed !== '' && countCharacters(typed) <= LENGTHS.search.max ? typed : null;
}

/** Reads what it can of a link. One that names no tags has `usualTags`. */
export function readLink(params: LinkParams, usualTags: string): Search {
  const tags = splitTags((params.tags ?? usualTags).split(','));
  const dedicated = params.dedicated?.split(',') ?? [];
  const place = readPlace(params);
  const openAt = params.openAt && canAskOpenAt(params.openAt, Date.now()) ? params.openAt : null;
  const openNow = openAt === null && params.openNow === 'true';
  return {
    filters: {
      ...tags,
      dedicated: tags.categories.filter((category) => dedicated.includes(category)),
      registered: params.registered === 'true',
      openNow,
      openAt,
      unknownHours: (openNow || openAt !== null) && params.unknownHours === 'true',
      radius: place?.radius ?? numberIn(params.radius, LIMITS.radiusKm) ?? DEFAULT_FILTERS.radius,
      sort: params.sort === 'best' ? 'best' : 'distance',
      q: asNameSearch(params.q ?? ''),
    },
    place,
    layout: params.view === 'map' ? 'map' : 'list',
  };
}

function placeParams(place: SearchPlace | null): LinkParams {
  return {
    lat: place?.lat.toFixed(5),
    lon: place?.lon.toFixed(5),
    place: (place?.isTown && place.name) || undefined,
    near: (!place?.isTown && place?.name) || undefined,
    area: place?.radius?.toString(),
  };
}

/** The link after a change. The tags and the radius enter it only when the person chooses them. */
export function changeLink(
  params: LinkParams,
  usualTags: string,
  change: SearchChange,
): LinkParams {
  const before = readLink(params, usualTags);
  const { place = before.place, layout = before.layout, ...changed } = change;
  const filters = { ...before.filters, ...changed };
  const { categories, dedicated, openNow, openAt, sort, q } = filters;
  const flag = (isOn: boolean): string | undefined => (isOn ? 'true' : undefined);
  return ownParams({
    ...params,
    ...placeParams(place),
    ...((changed.categories || changed.features) && { tags: tagsOf(filters).join() || NO_TAGS }),
    ...(changed.radius && {
      radius: changed.radius === DEFAULT_FILTERS.radius ? undefined : String(changed.radius),
      area: undefined,
    }),
    dedicated: dedicated.filter((category) => categories.includes(category)).join() || undefined,
    registered: flag(filters.registered),
    openNow: flag(openNow),
    openAt: openAt ?? undefined,
    unknownHours: flag(filters.unknownHours && (openNow || openAt !== null)),
    sort: sort === DEFAULT_FILTERS.sort ? undefined : sort,
    q: q ?? undefined,
    view: layout === 'map' ? layout : undefined,
  });
}

/** What a venue's screens keep of a search: where it starts, what to eat, and when. */
export function venueHref(
  id: string,
  { tags, q, openAt, lat, lon, place, near }: LinkParams,
  screen: '' | '/directions' = '',
): Href {
  const query = Object.entries(ownParams({ tags, q, openAt, lat, lon, place, near }))
    .map(([field, value]) => `${field}=${encodeURIComponent(value)}`)
    .join('&');
  return `/venue/${id}${screen}${query && `?${query}`}` as Href;
}
