import * as z from 'zod';
import { venueSummarySchema } from './summary';

/** A venue that is not live shows only the name that was last approved. */
export const myPlaceSchema = z.discriminatedUnion('paused', [
  venueSummarySchema.extend({ paused: z.literal(false) }),
  z.object({ id: z.string(), name: z.string(), paused: z.literal(true) }),
]);
export type MyPlace = z.output<typeof myPlaceSchema>;

export const myPlacesSchema = z.object({
  saved: z.array(myPlaceSchema),
  followed: z.array(myPlaceSchema),
});
export type MyPlaces = z.output<typeof myPlacesSchema>;
