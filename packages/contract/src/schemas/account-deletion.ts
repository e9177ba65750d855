import * as z from 'zod';
import { typedPasswordSchema } from './accounts';
import { wholeNumber } from './fields';

export const accountDeletionSchema = z.object({
  password: typedPasswordSchema,
  forfeitPoints: z.boolean().nullish(),
  /** The `pointsToForfeit` that the person was shown. Another total gets `confirm_forfeit`. */
  expectedPoints: wholeNumber({ min: 0 }).nullish(),
});
export type AccountDeletion = z.output<typeof accountDeletionSchema>;

/** What deleting the account would cost, shown before the confirmation. */
export const forfeitSchema = z.object({
  /** Open redemptions count, since they are refunded first. */
  balances: z.array(z.object({ venueId: z.string(), venueName: z.string(), points: z.int() })),
  ownVenue: z
    .object({
      name: z.string(),
      customers: z.int(),
      points: z.int(),
      /** A venue that never was goes with the account. Any other is suspended. */
      wasApproved: z.boolean(),
    })
    .nullable(),
});
export type Forfeit = z.output<typeof forfeitSchema>;

/** Whether deleting the account needs `forfeitPoints`. */
export function affectsPoints({ balances, ownVenue }: Forfeit): boolean {
  return balances.length > 0 || (ownVenue !== null && ownVenue.customers > 0);
}

/** The person's own points. Those of a venue's customers are paused, and not lost. */
export function pointsToForfeit({ balances }: Forfeit): number {
  return balances.reduce((sum, { points }) => sum + points, 0);
}
