import * as z from 'zod';
import { LENGTHS } from '../limits';
import { pastedPoint } from '../pasted-point';
import { categoriesSchema, featuresSchema, queryPoint, trimmedText } from './fields';
import { intervalSchema } from './hours';
import { listingDetailsSchema } from './summary';

export { pastedPoint };

export const PRECISIONS = ['address', 'street', 'place', 'city'] as const;
export type Precision = (typeof PRECISIONS)[number];

/** In which a city's label can name its country. */
export const LABEL_LANGUAGES = ['en', 'it'] as const;
export type LabelLanguage = (typeof LABEL_LANGUAGES)[number];

const labelLanguage = z.enum(LABEL_LANGUAGES).optional();

export const placeQuerySchema = z.object({
  q: trimmedText(LENGTHS.search),
  near: queryPoint.optional(),
});

const MAX_LINK_LENGTH = 2000;

/** A map's link may be longer than any search, so it is cut down to its position first. */
function withoutLink(text: unknown): unknown {
  const point = typeof text === 'string' && text.length <= MAX_LINK_LENGTH && pastedPoint(text);
  return point ? `${point.lat.toFixed(7)}, ${point.lon.toFixed(7)}` : text;
}

export const geocodeQuerySchema = placeQuerySchema.extend({
  q: z.preprocess(withoutLink, placeQuerySchema.shape.q),
  /** For a search box in which a street must not come before the city of its name. */
  only: z.literal('cities').optional(),
  lang: labelLanguage,
});

export const reverseQuerySchema = z.object({ at: queryPoint, lang: labelLanguage });

export const placeSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  label: z.string(),
  precision: z.enum(PRECISIONS),
  /** ISO 3166-1 alpha-2, for reading a phone number as it is dialled there. */
  country: z.string().nullable(),
});
export type Place = z.output<typeof placeSchema>;

export const geocodeSchema = placeSchema.extend({
  alternatives: z.array(placeSchema),
  /** Several towns have it, and neither the text nor `near` tells which: offer the choice. */
  ambiguous: z.boolean(),
});
export type Geocode = z.output<typeof geocodeSchema>;

/** A café as OpenStreetMap has it. Unknown texts are empty, and unknown hours are an empty list. */
export const businessSchema = z.object({
  osmId: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  phone: z.string().nullable(),
  categories: categoriesSchema,
  dedicated: categoriesSchema,
  features: featuresSchema,
  hours: z.array(intervalSchema),
  ...listingDetailsSchema.shape,
});
export type Business = z.output<typeof businessSchema>;

export const businessListSchema = z.object({ businesses: z.array(businessSchema) });
export type BusinessList = z.output<typeof businessListSchema>;

export const walkQuerySchema = z.object({ from: queryPoint, to: queryPoint });

export const walkSchema = z.object({
  /** The part along paths, as an encoded polyline of precision 5. */
  polyline: z.string(),
  /** From door to door, so with `offPath`. */
  meters: z.int(),
  minutes: z.int(),
  /** The straight stretches from `from` to the line and from the line to `to`, in metres. */
  offPath: z.object({ start: z.int(), end: z.int() }),
});
export type Walk = z.output<typeof walkSchema>;

/** West, south, east, north. */
const boundsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const townSchema = z.object({ name: z.string(), lat: z.number(), lon: z.number() });

/** Its name and position are those of its largest town. */
export const regionSchema = townSchema.extend({
  bounds: boundsSchema,
  /** The boxes that have streets. A country, or two towns far apart, fill little of `bounds`. */
  areas: z.array(boundsSchema),
  /** Its cities and towns, the largest first, up to a thousand. */
  towns: z.array(townSchema),
  builtAt: z.int(),
});
export type RegionInfo = z.output<typeof regionSchema>;
