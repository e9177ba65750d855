import { z } from 'zod';
import { LENGTHS } from '../limits';
import { categoriesSchema, featuresSchema, queryPoint, trimmedText } from './fields';
import { intervalSchema } from './hours';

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

export const geocodeQuerySchema = placeQuerySchema.extend({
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

export const geocodeSchema = placeSchema.extend({ alternatives: z.array(placeSchema) });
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
});
export type Business = z.output<typeof businessSchema>;

export const businessListSchema = z.object({ businesses: z.array(businessSchema) });
export type BusinessList = z.output<typeof businessListSchema>;

export const walkQuerySchema = z.object({ from: queryPoint, to: queryPoint });

export const walkSchema = z.object({
  /** An encoded polyline of precision 5. */
  polyline: z.string(),
  meters: z.int(),
  minutes: z.int(),
});
export type Walk = z.output<typeof walkSchema>;

export const regionSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** West, south, east, north. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  builtAt: z.int(),
});
export type RegionInfo = z.output<typeof regionSchema>;
