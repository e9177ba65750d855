import * as z from 'zod';
import { LENGTHS } from '../limits';
import { queryPoint, trimmedText } from './fields';
import { businessSchema } from './places';

/** Whether a registered venue holds a listing, so that a claim to it would be refused. */
const holdSchema = z.object({
  taken: z.boolean(),
  /** The holder, to open or to report. Null unless it is live. */
  venueId: z.string().nullable(),
});
export type Hold = z.output<typeof holdSchema>;

/** The listing that a venue claims. `taken` speaks of other venues only. */
export const claimSchema = businessSchema
  .pick({ osmId: true, name: true, address: true, lat: true, lon: true })
  .extend(holdSchema.shape);
export type Claim = z.output<typeof claimSchema>;

/** A bar that an owner may mean. `meters` is from the position asked about, and null without one. */
export const candidateSchema = businessSchema
  .extend(holdSchema.shape)
  .extend({ meters: z.int().nullable() });
export type ClaimCandidate = z.output<typeof candidateSchema>;

export const candidateListSchema = z.object({ businesses: z.array(candidateSchema) });
export type ClaimCandidateList = z.output<typeof candidateListSchema>;

export const nearbyListingsQuerySchema = z.object({
  name: trimmedText(LENGTHS.name),
  at: queryPoint,
});
