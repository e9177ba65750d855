import * as z from 'zod';
import { canAskOpenAt } from '../finding/open-state';
import { LENGTHS, LIMITS } from '../limits';
import { isLocalTime } from '../local-time';
import { failsWith } from '../problems';
import { TAGS } from '../tags';
import {
  categoriesSchema,
  featuresSchema,
  latitudeSchema,
  longitudeSchema,
  nextCursorSchema,
  optionalText,
  orElse,
  pageQuerySchema,
  queryList,
  queryNumber,
} from './fields';
import { venueSummarySchema } from './summary';

export const SORTS = ['distance', 'best'] as const;
export type Sort = (typeof SORTS)[number];

const { radiusKm } = LIMITS;

const queryFlag = z
  .enum(['true', 'false'])
  .optional()
  .transform((value) => value === 'true');

const openAtSchema = z
  .string()
  .refine(isLocalTime, { ...failsWith('local_time'), abort: true })
  .refine((time) => canAskOpenAt(time, Date.now()), failsWith('open_at_range'))
  .meta({ description: 'YYYY-MM-DDTHH:MM on the venue’s own clock' });

/** The fields one by one, for a link in which each is read or ignored by itself. */
export const venueFilterFieldsSchema = z.object({
  lat: queryNumber(latitudeSchema),
  lon: queryNumber(longitudeSchema),
  radius: queryNumber(z.number().min(radiusKm.min).max(radiusKm.max)).default(radiusKm.default),
  categories: queryList(categoriesSchema),
  dedicated: queryList(categoriesSchema),
  features: queryList(featuresSchema),
  registered: queryFlag,
  sort: z.enum(SORTS).default('distance'),
  openNow: queryFlag,
  openAt: orElse(openAtSchema, null),
  /** With `openNow` or `openAt`: venues whose hours are unknown match too. */
  unknownHours: queryFlag,
  q: optionalText(LENGTHS.search),
});

export const venueFiltersSchema = venueFilterFieldsSchema.refine(
  ({ openNow, openAt }) => !openNow || openAt === null,
  { ...failsWith('open_at_with_now'), path: ['openAt'] },
);
export type VenueFilters = z.output<typeof venueFiltersSchema>;

export const venueSearchSchema = venueFiltersSchema.safeExtend(pageQuerySchema.shape);
export type VenueSearch = z.output<typeof venueSearchSchema>;

export const looseningSchema = z.union([
  z.object({
    drop: z.enum([...TAGS, 'dedicated', 'registered', 'openNow', 'openAt', 'q']),
    total: z.int(),
  }),
  z.object({ radius: z.int(), total: z.int() }),
]);
export type Loosening = z.output<typeof looseningSchema>;

export const closeVenueSchema = venueSummarySchema.extend({
  /** The selected tags that it does not have. */
  lacks: z.array(z.enum(TAGS)),
  /** How it fails the other filters. */
  misses: z.array(z.enum(['dedicated', 'closed', 'unknownHours', 'registered', 'q'])),
});
export type CloseVenue = z.output<typeof closeVenueSchema>;

export const venuePageSchema = z.object({
  venues: z.array(venueSummarySchema),
  total: z.int(),
  next: nextCursorSchema,
  /** How many match with that tag added. */
  facets: z.record(z.enum(TAGS), z.int()),
  /** How many of the matches give points. */
  registeredTotal: z.int(),
  /** How many of the matches are open now. */
  openNowTotal: z.int(),
  /** With a time asked for: how many meet all else and have unknown hours. */
  unknownHoursTotal: z.int(),
  /** These two are empty unless `total` is 0. */
  loosen: z.array(looseningSchema),
  closest: z.array(closeVenueSchema),
});
export type VenuePage = z.output<typeof venuePageSchema>;

export const pinsSchema = z.object({
  pins: z.array(z.tuple([z.string(), z.number(), z.number()])),
});
export type Pins = z.output<typeof pinsSchema>;
