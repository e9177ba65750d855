import { z } from 'zod';
import { LENGTHS, LIMITS } from '../limits';
import { failsWith } from '../problems';
import {
  categoriesSchema,
  featuresSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  optionalText,
  orElse,
  trimmedText,
} from './fields';
import { hoursSchema, intervalSchema } from './hours';

export const VENUE_STATUSES = ['pending', 'approved', 'suspended'] as const;
export type VenueStatus = (typeof VENUE_STATUSES)[number];

/** The fields one by one, for a form that checks a step at a time. */
export const venueFieldsSchema = z.object({
  name: trimmedText(LENGTHS.name),
  address: trimmedText(LENGTHS.address),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** Only its presence is checked here: `readPhone` needs the pin's country. */
  phone: optionalText({ min: 0, max: 40 }),
  description: orElse(trimmedText(LENGTHS.description), ''),
  categories: categoriesSchema.min(1),
  dedicated: categoriesSchema.nullish().transform((categories) => categories ?? []),
  features: featuresSchema,
  hours: hoursSchema,
  osmId: optionalText({ min: 0, max: 40 }),
});

export const venueInputSchema = venueFieldsSchema.refine(
  ({ categories, dedicated }) => dedicated.every((category) => categories.includes(category)),
  { ...failsWith('dedicated_outside'), path: ['dedicated'] },
);
export type VenueInput = z.output<typeof venueInputSchema>;

export const photoOrderSchema = z.object({
  photoIds: z.array(idSchema).max(LIMITS.photosPerVenue),
});

export const venueUpdateSchema = venueInputSchema.safeExtend({
  photoIds: photoOrderSchema.shape.photoIds.nullish(),
});
export type VenueUpdate = z.output<typeof venueUpdateSchema>;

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
  timeZone: z.string(),
  rating: z.number().nullable(),
  ratingCount: z.int(),
  openNow: z.boolean().nullable(),
  registered: z.boolean(),
  photoUrl: z.string().nullable(),
});
export type VenueSummary = z.output<typeof venueSummarySchema>;

export const photoSchema = z.object({ id: z.string(), url: z.string(), thumbUrl: z.string() });
export type Photo = z.output<typeof photoSchema>;

export const photoParamsSchema = z.object({ id: idSchema, photoId: idSchema });
export const productParamsSchema = z.object({ id: idSchema, productId: idSchema });

export const productInputSchema = z.object({
  name: trimmedText(LENGTHS.name),
  description: orElse(trimmedText(LENGTHS.description), ''),
});
export type ProductInput = z.output<typeof productInputSchema>;

export const productSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  photoUrl: z.string().nullable(),
  thumbUrl: z.string().nullable(),
});
export type Product = z.output<typeof productSchema>;

export const venueSchema = venueSummarySchema.extend({
  phone: z.string().nullable(),
  description: z.string(),
  status: z.enum(VENUE_STATUSES),
  osmId: z.string().nullable(),
  photos: z.array(photoSchema),
  products: z.array(productSchema),
  following: z.boolean(),
  myPoints: z.int(),
  /** These two are present for the owner alone. */
  operatorNote: z.string().nullable().optional(),
  editedSinceReview: z.boolean().optional(),
});
export type Venue = z.output<typeof venueSchema>;
