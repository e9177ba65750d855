import { z } from 'zod';
import { LENGTHS } from '../limits';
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

export const inboxMessageSchema = sentMessageSchema.extend({
  venueId: z.string(),
  venueName: z.string(),
});
export type InboxMessage = z.output<typeof inboxMessageSchema>;

export const inboxSchema = z.object({
  messages: z.array(inboxMessageSchema),
  next: nextCursorSchema,
});
export type Inbox = z.output<typeof inboxSchema>;
