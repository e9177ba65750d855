import * as z from 'zod';
import { LENGTHS, LIMITS } from '../limits';
import { idSchema, optionalText, timestampSchema, wholeNumber } from './fields';
import { rewardGoalSchema } from './points';

export const LINK_KINDS = ['gift', 'award'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

export const LINK_STATUSES = ['open', 'used', 'cancelled', 'expired'] as const;
export type LinkStatus = (typeof LINK_STATUSES)[number];

export const giftLinkInputSchema = z.object({
  kind: z.literal('gift'),
  venueId: idSchema,
  amount: wholeNumber({ min: 1 }),
  note: optionalText(LENGTHS.note),
});

export const awardLinkInputSchema = z.object({
  kind: z.literal('award'),
  amount: wholeNumber(LIMITS.awardPoints),
  note: optionalText(LENGTHS.note),
});

export const pointLinkInputSchema = z.discriminatedUnion('kind', [
  giftLinkInputSchema,
  awardLinkInputSchema,
]);
export type PointLinkInput = z.output<typeof pointLinkInputSchema>;

export const newPointLinkSchema = z.object({
  id: z.string(),
  /** Shown only here. */
  code: z.string(),
  expiresAt: timestampSchema,
});
export type NewPointLink = z.output<typeof newPointLinkSchema>;

const linkVenueSchema = z.object({ venueId: z.string(), venueName: z.string() });

const linkContentSchema = linkVenueSchema.extend({
  kind: z.enum(LINK_KINDS),
  amount: z.int(),
  note: z.string().nullable(),
  expiresAt: timestampSchema,
});

/** What anyone with the code sees. One that has ended shows only its status and venue. */
export const pointLinkSchema = z.discriminatedUnion('status', [
  linkContentSchema.extend({
    status: z.literal('open'),
    /** The giver of a gift; null for an award. */
    fromName: z.string().nullable(),
    paused: z.boolean(),
    /** The dearest reward that the amount covers, and the cheapest that it does not. */
    bestReward: rewardGoalSchema,
    nextReward: rewardGoalSchema,
  }),
  linkVenueSchema.extend({ status: z.enum(LINK_STATUSES).exclude(['open']) }),
]);
export type PointLink = z.output<typeof pointLinkSchema>;

export const ownPointLinkSchema = linkContentSchema.extend({
  id: z.string(),
  tillName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type OwnPointLink = z.output<typeof ownPointLinkSchema>;

/** The open ones, newest first. */
export const pointLinkListSchema = z.object({ links: z.array(ownPointLinkSchema) });
export type PointLinkList = z.output<typeof pointLinkListSchema>;
