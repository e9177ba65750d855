import type { VenueFilters } from '@breakfast/contract';
import { venueFiltersSchema } from '@breakfast/contract/schemas';
import { DEFAULT_FILTERS, splitTags, tagsOf, type Spot, type Filters } from './filters';

const FIELDS = [
  'tags',
  'dedicated',
  'openNow',
  'radius',
  'sort',
  'q',
  'lat',
  'lon',
  'place',
  'view',
] as const;

export type LinkParams = Partial<Record<(typeof FIELDS)[number], string>>;

export type Layout = 'list' | 'map';

export interface Search {
  wishes: Filters;
  /** Null searches around the person, whose position is never put in a link. */
  spot: Spot | null;
  layout: Layout;
}

// An absent `tags` means the saved preferences, so having none needs a word.
const NO_TAGS = 'none';

export function ownParams(params: Record<string, unknown>): LinkParams {
  const given = FIELDS.filter((field) => params[field] !== undefined);
  return Object.fromEntries(given.map((field) => [field, String(params[field])]));
}

/** A bare link touches no schema, so an ordinary start shows its list before zod has loaded. */
function readField<Field extends keyof VenueFilters & keyof LinkParams>(
  params: LinkParams,
  field: Field,
): VenueFilters[Field] | undefined {
  if (params[field] === undefined) return undefined;
  const { data } = venueFiltersSchema.shape[field].safeParse(params[field]);
  return data as VenueFilters[Field] | undefined;
}

/** Reads what it can of a link. One that names no tags starts from `usual`. */
export function readLink(params: LinkParams, usual: Filters): Search {
  const base =
    params.tags === undefined
      ? usual
      : { ...DEFAULT_FILTERS, ...splitTags(params.tags.split(',')) };
  const dedicated = readField(params, 'dedicated') ?? base.dedicated;
  const [lat, lon] = [readField(params, 'lat'), readField(params, 'lon')];
  return {
    wishes: {
      ...base,
      dedicated: base.categories.filter((category) => dedicated.includes(category)),
      openNow: readField(params, 'openNow') ?? base.openNow,
      radius: readField(params, 'radius') ?? base.radius,
      sort: readField(params, 'sort') ?? base.sort,
      q: readField(params, 'q') ?? base.q,
    },
    spot: lat === undefined || lon === undefined ? null : { lat, lon, name: params.place || null },
    layout: params.view === 'map' ? 'map' : 'list',
  };
}

/** Names every field, so that one which is back at its default leaves the link. */
export function writeLink({
  wishes,
  spot,
  layout,
}: Search): Record<keyof LinkParams, string | undefined> {
  const { categories, dedicated, openNow, radius, sort, q } = wishes;
  return {
    tags: tagsOf(wishes).join() || NO_TAGS,
    dedicated: dedicated.filter((category) => categories.includes(category)).join() || undefined,
    openNow: openNow ? 'true' : undefined,
    radius: radius === DEFAULT_FILTERS.radius ? undefined : String(radius),
    sort: sort === DEFAULT_FILTERS.sort ? undefined : sort,
    q: q ?? undefined,
    lat: spot?.lat.toFixed(5),
    lon: spot?.lon.toFixed(5),
    place: spot?.name ?? undefined,
    view: layout === 'map' ? layout : undefined,
  };
}
