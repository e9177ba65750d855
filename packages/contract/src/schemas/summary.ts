import * as z from 'zod';
import { DIETS, TAGS } from '../tags';
import { categoriesSchema, featuresSchema } from './fields';
import { intervalSchema, storedSpecialDaySchema } from './hours';

export const dietsSchema = z.array(z.enum(DIETS)).overwrite((diets) => [...new Set(diets)]);

export const LISTING_KINDS = ['cafe', 'bakery', 'pastry'] as const;
export type ListingKind = (typeof LISTING_KINDS)[number];

/** What the map says of a café, beyond what an owner could enter. */
export const listingDetailsSchema = z.object({
  kind: z.enum(LISTING_KINDS),
  /** In other languages, or as the locals say it. */
  otherNames: z.array(z.string()),
  /** The map has other hours for holidays or single dates, which `hours` leaves out. */
  holidaysDiffer: z.boolean(),
});
export type ListingDetails = z.output<typeof listingDetailsSchema>;

export const venueSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  categories: categoriesSchema,
  dedicated: categoriesSchema,
  features: featuresSchema,
  hours: z.array(intervalSchema),
  specialDays: z.array(storedSpecialDaySchema),
  timeZone: z.string(),
  rating: z.number().nullable(),
  ratingCount: z.int(),
  openNow: z.boolean().nullable(),
  registered: z.boolean(),
  photoUrl: z.string().nullable(),
  /** Null for a registered venue. `reported` is what a visitor told and the map did not. */
  listing: listingDetailsSchema
    .extend({ reported: z.array(z.enum([...TAGS, 'hours'])) })
    .nullable(),
  /** The first few of the `dishCount` products that fit the search. */
  dishes: z.array(z.string()),
  dishCount: z.int(),
});
export type VenueSummary = z.output<typeof venueSummarySchema>;
