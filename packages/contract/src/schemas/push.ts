import * as z from 'zod';
import { inboxMessageSchema } from './broadcasts';
import { idSchema } from './fields';
import { transactionSchema } from './points';
import { redemptionSchema } from './rewards';

export const pushQuerySchema = z.object({
  /** Without one, the answer comes at once with no events and the cursor to start from. */
  cursor: idSchema.optional(),
});

export const pushEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('transaction'), transaction: transactionSchema }),
  /** A merchant confirmed it. Expiry and cancelling come as a `refund` transaction. */
  z.object({ type: z.literal('redemption'), redemption: redemptionSchema }),
  z.object({ type: z.literal('message'), message: inboxMessageSchema }),
]);
export type PushEvent = z.output<typeof pushEventSchema>;

export const pushBatchSchema = z.object({
  events: z.array(pushEventSchema),
  cursor: z.string(),
  /** How long to wait before asking again. It spreads out a crowd that one broadcast woke. */
  pauseMs: z.int(),
});
export type PushBatch = z.output<typeof pushBatchSchema>;

/** What came since the last `PUT /me/seen`: up to 20 of each, newest first. */
export const unseenSchema = z.object({
  /** Awards that still stand, points from friends, and your gifts that were taken. */
  transactions: z.array(transactionSchema),
  messages: z.array(inboxMessageSchema),
});
export type Unseen = z.output<typeof unseenSchema>;

const serialIdSchema = idSchema.regex(/^\d{1,16}$/).nullish();

/** The newest that the person saw of each. An older one changes nothing. */
export const seenInputSchema = z.object({
  transactionId: serialIdSchema,
  messageId: serialIdSchema,
});
export type SeenInput = z.output<typeof seenInputSchema>;
