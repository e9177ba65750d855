import * as z from 'zod';
import { LENGTHS } from '../limits';
import { SERVICE_NOTICES, type ServiceNotice } from '../notices';
import { nextCursorSchema, timestampSchema, trimmedText } from './fields';

export const BROADCAST_KINDS = ['news', 'offer', 'event'] as const;
export type BroadcastKind = (typeof BROADCAST_KINDS)[number];

export const broadcastInputSchema = z.object({
  kind: z.enum(BROADCAST_KINDS),
  title: trimmedText(LENGTHS.broadcastTitle),
  body: trimmedText(LENGTHS.broadcastBody),
});
export type BroadcastInput = z.output<typeof broadcastInputSchema>;

const sentMessageSchema = z.object({
  id: z.string(),
  kind: z.enum(BROADCAST_KINDS),
  title: z.string(),
  body: z.string(),
  sentAt: timestampSchema,
});

export const broadcastSchema = sentMessageSchema.extend({ recipients: z.int() });
export type Broadcast = z.output<typeof broadcastSchema>;

export const outboxSchema = z.object({
  broadcasts: z.array(broadcastSchema),
  next: nextCursorSchema,
  followers: z.int(),
  broadcastsLeftToday: z.int(),
});
export type Outbox = z.output<typeof outboxSchema>;

export const inboxMessageSchema = sentMessageSchema.extend({
  venueId: z.string(),
  venueName: z.string(),
  /** Null for a merchant's own words. Otherwise a client may show its own translation. */
  notice: z.enum(Object.keys(SERVICE_NOTICES) as ServiceNotice[]).nullable(),
  /** The operator's own words to an owner, which are then the `body` too. They have no translation. */
  note: z.string().nullable(),
});
export type InboxMessage = z.output<typeof inboxMessageSchema>;

export const inboxSchema = z.object({
  messages: z.array(inboxMessageSchema),
  next: nextCursorSchema,
});
export type Inbox = z.output<typeof inboxSchema>;
