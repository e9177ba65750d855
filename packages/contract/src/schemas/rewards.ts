import { z } from 'zod';
import { LENGTHS, LIMITS } from '../limits';
import { idSchema, orElse, timestampSchema, trimmedText, wholeNumber } from './fields';

export const rewardInputSchema = z.object({
  title: trimmedText(LENGTHS.name),
  cost: wholeNumber(LIMITS.rewardCost),
  active: orElse(z.boolean(), true),
});
export type RewardInput = z.output<typeof rewardInputSchema>;

export const rewardSchema = z.object({
  id: z.string(),
  title: z.string(),
  cost: z.int(),
  active: z.boolean(),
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
});
export type Redemption = z.output<typeof redemptionSchema>;

export const redemptionInputSchema = z.object({
  rewardId: idSchema,
  /** The cost that the customer saw. */
  cost: wholeNumber(LIMITS.rewardCost).nullish(),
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
