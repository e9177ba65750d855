import * as z from 'zod';
import { LENGTHS, LIMITS } from '../limits';
import { failsWith } from '../problems';
import { keepsApartWithDiet } from '../tags';
import { claimSchema } from './claims';
import {
  categoriesSchema,
  featuresSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  optionalText,
  orElse,
  trimmedText,
  wholeNumber,
} from './fields';
import { hoursSchema, specialDaysSchema } from './hours';
import { dietsSchema, venueSummarySchema } from './summary';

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
  // A save that leaves out one of the fields below keeps what is stored. Null clears it.
  specialDays: specialDaysSchema.nullish(),
  earning: trimmedText(LENGTHS.note).nullish(),
  awardPresets: z
    .array(wholeNumber(LIMITS.awardPoints))
    .overwrite((amounts) => [...new Set(amounts)])
    .max(LIMITS.awardPresets)
    .nullish(),
  contactName: trimmedText({ ...LENGTHS.name, min: 0 }).nullish(),
  businessNumber: trimmedText(LENGTHS.businessNumber).nullish(),
});

export const venueInputSchema = venueFieldsSchema
  .refine(
    ({ categories, dedicated }) => dedicated.every((category) => categories.includes(category)),
    { ...failsWith('dedicated_outside'), path: ['dedicated'] },
  )
  .refine(keepsApartWithDiet, { ...failsWith('kept_apart_alone'), path: ['features'] });
export type VenueInput = z.output<typeof venueInputSchema>;

export const photoOrderSchema = z.object({
  photoIds: z.array(idSchema).max(LIMITS.photosPerVenue),
});

export const venueUpdateSchema = venueInputSchema.safeExtend({
  photoIds: photoOrderSchema.shape.photoIds.nullish(),
  /** The version that was edited. Without it, the save replaces whatever is stored. */
  version: wholeNumber({ min: 1 }).nullish(),
});
export type VenueUpdate = z.output<typeof venueUpdateSchema>;

export const photoSchema = z.object({ id: z.string(), url: z.string(), thumbUrl: z.string() });
export type Photo = z.output<typeof photoSchema>;

export const photoParamsSchema = z.object({ id: idSchema, photoId: idSchema });
export const productParamsSchema = z.object({ id: idSchema, productId: idSchema });

export const productInputSchema = z.object({
  name: trimmedText(LENGTHS.name),
  description: orElse(trimmedText(LENGTHS.description), ''),
  /** Left out, the stored ones stay. */
  categories: dietsSchema.nullish(),
});
export type ProductInput = z.output<typeof productInputSchema>;

export const menuInputSchema = z.object({
  products: z.array(productInputSchema).min(1).max(LIMITS.productsPerVenue),
});

export const productSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  categories: dietsSchema,
  photoUrl: z.string().nullable(),
  thumbUrl: z.string().nullable(),
});
export type Product = z.output<typeof productSchema>;

/** `id` is the venue's. */
export const menuSchema = z.object({ id: z.string(), products: z.array(productSchema) });
export type Menu = z.output<typeof menuSchema>;

/** A repeated request gets what it created as that is now, or only its id once it is deleted. */
export function createdSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodUnion<[Schema, z.ZodObject<{ id: z.ZodString }>]> {
  return z.union([schema, z.object({ id: z.string() })]);
}

/** Present for the owner alone. */
const ownerDetailsSchema = z.object({
  operatorNote: z.string().nullable(),
  editedSinceReview: z.boolean(),
  contactName: z.string().nullable(),
  businessNumber: z.string().nullable(),
  /** The operator may ring the bar and ask for it. */
  checkCode: z.string().nullable(),
  claim: claimSchema.nullable(),
});
export type OwnerDetails = z.output<typeof ownerDetailsSchema>;

export const venueSchema = venueSummarySchema.extend({
  version: z.int(),
  phone: z.string().nullable(),
  description: z.string(),
  earning: z.string().nullable(),
  awardPresets: z.array(z.int()),
  status: z.enum(VENUE_STATUSES),
  osmId: z.string().nullable(),
  photos: z.array(photoSchema),
  products: z.array(productSchema),
  following: z.boolean(),
  saved: z.boolean(),
  myPoints: z.int(),
  ...ownerDetailsSchema.partial().shape,
});
export type Venue = z.output<typeof venueSchema>;
