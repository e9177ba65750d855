import * as z from 'zod';
import { LENGTHS, LIMITS } from '../limits';
import {
  idSchema,
  nextCursorSchema,
  optionalText,
  pageQuerySchema,
  timestampSchema,
  typedCodeSchema,
  wholeNumber,
} from './fields';
import { redemptionSchema, rewardSchema } from './rewards';

export const TRANSACTION_TYPES = [
  'award',
  'award_undo',
  'redeem',
  'refund',
  'transfer_out',
  'transfer_in',
  'forfeit',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const transactionSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  venueName: z.string(),
  type: z.enum(TRANSACTION_TYPES),
  /** Signed, so a person's amounts at a venue add up to the balance. */
  amount: z.int(),
  balanceAfter: z.int(),
  counterpartName: z.string().nullable(),
  note: z.string().nullable(),
  /** The point link that an award or a transfer came by. */
  linkId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Transaction = z.output<typeof transactionSchema>;

export const customerSchema = z.object({
  displayName: z.string().nullable(),
  /** These two are present for a merchant, and concern their own venue. */
  points: z.int().optional(),
  awardsLeftToday: z.int().optional(),
});
export type Customer = z.output<typeof customerSchema>;

export const awardInputSchema = z.object({
  customerCode: typedCodeSchema,
  points: wholeNumber(LIMITS.awardPoints),
  reason: optionalText(LENGTHS.note),
});
export type AwardInput = z.output<typeof awardInputSchema>;

export const transferInputSchema = z.object({
  venueId: idSchema,
  toCode: typedCodeSchema,
  /** Only the balance bounds it. */
  amount: wholeNumber({ min: 1 }),
  note: optionalText(LENGTHS.note),
});
export type TransferInput = z.output<typeof transferInputSchema>;

export const movementSchema = z.object({ transaction: transactionSchema, balance: z.int() });
export type Movement = z.output<typeof movementSchema>;

export const awardResultSchema = movementSchema.extend({ awardsLeftToday: z.int() });
export type AwardResult = z.output<typeof awardResultSchema>;

export const rewardGoalSchema = rewardSchema.pick({ id: true, title: true, cost: true }).nullable();

export const balanceSchema = z.object({
  venueId: z.string(),
  venueName: z.string(),
  points: z.int(),
  paused: z.boolean(),
  /** The cheapest active reward that the balance does not cover yet. */
  nextReward: rewardGoalSchema,
  /** The dearest active reward that it covers. */
  bestReward: rewardGoalSchema,
});
export type Balance = z.output<typeof balanceSchema>;

export const walletQuerySchema = pageQuerySchema.extend({ venueId: idSchema.optional() });
export type WalletQuery = z.output<typeof walletQuerySchema>;

export const walletSchema = z.object({
  balances: z.array(balanceSchema),
  openRedemptions: z.array(redemptionSchema),
  transactions: z.array(transactionSchema),
  next: nextCursorSchema,
});
export type Wallet = z.output<typeof walletSchema>;

export const ACTIVITY_STATUSES = ['waiting', 'handed_over', 'refunded', 'undone'] as const;
export type ActivityStatus = (typeof ACTIVITY_STATUSES)[number];

export const activityRowSchema = transactionSchema.extend({
  customerName: z.string().nullable(),
  /** The till that made an award or undid it; null for the owner's own device. */
  tillName: z.string().nullable(),
  /** What became of a `redeem` row's code, or `undone` on an award that was. Otherwise null. */
  status: z.enum(ACTIVITY_STATUSES).nullable(),
  /** Until when the award can be undone; null for other rows, once undone, and for a deleted account. */
  undoableUntil: timestampSchema.nullable(),
});
export type ActivityRow = z.output<typeof activityRowSchema>;

export const activitySchema = z.object({
  transactions: z.array(activityRowSchema),
  next: nextCursorSchema,
  totals: z.object({
    awarded: z.int(),
    redeemed: z.int(),
    outstanding: z.int(),
    customers: z.int(),
  }),
});
export type Activity = z.output<typeof activitySchema>;

/** Those whom you sent points by their code, the latest first. */
export const friendListSchema = z.object({
  friends: z.array(z.object({ code: z.string(), displayName: z.string().nullable() })),
});
export type FriendList = z.output<typeof friendListSchema>;
