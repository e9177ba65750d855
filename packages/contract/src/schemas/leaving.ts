import { z } from 'zod';
import { typedPasswordSchema } from './accounts';

export const accountDeletionSchema = z.object({
  password: typedPasswordSchema,
  forfeitPoints: z.boolean().nullish(),
});
export type AccountDeletion = z.output<typeof accountDeletionSchema>;

/** What deleting the account would cost, shown before the confirmation. */
export const forfeitSchema = z.object({
  /** Open redemptions count, since they are refunded first. */
  balances: z.array(z.object({ venueId: z.string(), venueName: z.string(), points: z.int() })),
  ownVenue: z.object({ name: z.string(), customers: z.int(), points: z.int() }).nullable(),
});
export type Forfeit = z.output<typeof forfeitSchema>;

/** Whether deleting the account needs `forfeitPoints`. */
export function affectsPoints({ balances, ownVenue }: Forfeit): boolean {
  return balances.length > 0 || (ownVenue !== null && ownVenue.customers > 0);
}
