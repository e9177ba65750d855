import * as z from 'zod';
import { LENGTHS, LIMITS } from '../limits';
import { idSchema, orElse, timestampSchema, trimmedText, wholeNumber } from './fields';

export const rewardInputSchema = z.object({
  title: trimmedText(LENGTHS.name),
  cost: wholeNumber(LIMITS.rewardCost),
  active: orElse(z.boolean(), true),
});
export type RewardInput = z.output<typeof rewardInputSchema>;

export const rewardUpdateSchema = rewardInputSchema.extend({
  /** The version that was edited. A stale one gets `changed_elsewhere`. */
  version: wholeNumber({ min: 1 }).nullish(),
});
export type RewardUpdate = z.output<typeof rewardUpdateSchema>;

export const rewardSchema = z.object({
  id: z.string(),
  title: z.string(),
  cost: z.int(),
  active: z.boolean(),
  version: z.int(),
});
export type Reward = z.output<typeof rewardSchema>;

export const rewardListSchema = z.object({ rewards: z.array(rewardSchema) });
export type RewardList = z.output<typeof rewardListSchema>;

export const REDEMPTION_STATUSES = ['open', 'used', 'expired'] as const;
export type RedemptionStatus = (typeof REDEMPTION_STATUSES)[number];

export const redemptionSchema = z.object({
  id: z.string(),
  code: z.string(),
  venueId: z.string(),
  venueName: z.string(),
  rewardId: z.string(),
  title: z.string(),
  cost: z.int(),
  status: z.enum(REDEMPTION_STATUSES),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  /** When it was used, was cancelled or expired. */
  endedAt: timestampSchema.nullable(),
  /** The code is open, but its venue is not active and cannot confirm it. */
  paused: z.boolean(),
});
export type Redemption = z.output<typeof redemptionSchema>;

export const redemptionInputSchema = z.object({
  rewardId: idSchema,
  /** The cost and the title that the customer saw. Others get `cost_changed`. */
  cost: wholeNumber(LIMITS.rewardCost).nullish(),
  title: trimmedText(LENGTHS.name).nullish(),
});
export type RedemptionInput = z.output<typeof redemptionInputSchema>;

export const redemptionWithBalanceSchema = z.object({
  redemption: redemptionSchema,
  balance: z.int(),
});
export type RedemptionWithBalance = z.output<typeof redemptionWithBalanceSchema>;

export const redemptionWithHolderSchema = z.object({
  redemption: redemptionSchema,
  customerName: z.string().nullable(),
});
export type RedemptionWithHolder = z.output<typeof redemptionWithHolderSchema>;

export const confirmationSchema = redemptionWithHolderSchema.extend({
  /** For an award without a second scan. Null once the account is deleted. */
  customerCode: z.string().nullable(),
});
export type Confirmation = z.output<typeof confirmationSchema>;
