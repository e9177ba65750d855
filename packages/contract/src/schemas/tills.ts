import * as z from 'zod';
import { LENGTHS } from '../limits';
import { timestampSchema, trimmedText, typedCodeSchema } from './fields';
import { activityRowSchema } from './points';

export const tillInputSchema = z.object({ name: trimmedText(LENGTHS.name) });
export type TillInput = z.output<typeof tillInputSchema>;

export const newTillSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** It works once, and is shown only here. */
  pairingCode: z.string(),
  expiresAt: timestampSchema,
});
export type NewTill = z.output<typeof newTillSchema>;

export const pairingInputSchema = z.object({ pairingCode: typedCodeSchema });
export type PairingInput = z.output<typeof pairingInputSchema>;

export const pairingSchema = z.object({ token: z.string(), venueId: z.string() });
export type Pairing = z.output<typeof pairingSchema>;

export const tillSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Null while it waits to be paired. */
  lastUsedAt: timestampSchema.nullable(),
});
export type Till = z.output<typeof tillSchema>;

export const tillListSchema = z.object({ tills: z.array(tillSchema) });
export type TillList = z.output<typeof tillListSchema>;

/** What a till knows of itself and its venue. */
export const ownTillSchema = z.object({
  id: z.string(),
  name: z.string(),
  venueId: z.string(),
  venueName: z.string(),
  paused: z.boolean(),
  awardPresets: z.array(z.int()),
});
export type OwnTill = z.output<typeof ownTillSchema>;

/** A till's own awards of today, newest first. */
export const tillAwardsSchema = z.object({ transactions: z.array(activityRowSchema) });
export type TillAwards = z.output<typeof tillAwardsSchema>;
