import * as z from 'zod';
import { PROBLEM_TEXTS, type ProblemKey } from '../problems';
import { REFUSALS, type RefusalCode } from '../refusals';

export const problemSchema = z.object({
  key: z.enum(Object.keys(PROBLEM_TEXTS) as ProblemKey[]),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

export const refusalSchema = z.object({
  error: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** The same faults as `fields`, as keys that a client can translate. */
  problems: z.record(z.string(), problemSchema).optional(),
  /** As the `Retry-After` header. */
  retryAfterSeconds: z.int().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
