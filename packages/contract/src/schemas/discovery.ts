import { z } from 'zod';
import { LENGTHS, LIMITS } from '../limits';
import { TAGS } from '../tags';
import {
  categoriesSchema,
  featuresSchema,
  latitudeSchema,
  longitudeSchema,
  nextCursorSchema,
  optionalText,
  pageQuerySchema,
  queryList,
  queryNumber,
} from './fields';
import { venueSummarySchema } from './venues';

export const SORTS = ['distance', 'best'] as const;
export type Sort = (typeof SORTS)[number];

const { radiusKm } = LIMITS;

export const venueFiltersSchema = z.object({
  lat: queryNumber(latitudeSchema),
  lon: queryNumber(longitudeSchema),
  radius: queryNumber(z.number().min(radiusKm.min).max(radiusKm.max)).default(radiusKm.default),
  categories: queryList(categoriesSchema),
  dedicated: queryList(categoriesSchema),
  features: queryList(featuresSchema),
  sort: z.enum(SORTS).default('distance'),
  openNow: z
    .enum(['true', 'false'])
    .optional()
    .transform((value) => value === 'true'),
  q: optionalText(LENGTHS.search),
});
export type VenueFilters = z.output<typeof venueFiltersSchema>;

export const venueSearchSchema = venueFiltersSchema.extend(pageQuerySchema.shape);
export type VenueSearch = z.output<typeof venueSearchSchema>;

export const looseningSchema = z.union([
  z.object({ drop: z.enum([...TAGS, 'dedicated', 'openNow', 'q']), total: z.int() }),
  z.object({ radius: z.int(), total: z.int() }),
]);
export type Loosening = z.output<typeof looseningSchema>;

export const venuePageSchema = z.object({
  venues: z.array(venueSummarySchema),
  total: z.int(),
  next: nextCursorSchema,
  /** How many match with that tag added. */
  facets: z.record(z.enum(TAGS), z.int()),
  /** How many of the matches are open now. */
  openNowTotal: z.int(),
  loosen: z.array(looseningSchema),
});
export type VenuePage = z.output<typeof venuePageSchema>;

export const pinsSchema = z.object({
  pins: z.array(z.tuple([z.string(), z.number(), z.number()])),
});
export type Pins = z.output<typeof pinsSchema>;
