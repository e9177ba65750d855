import * as z from 'zod';
import { LENGTHS } from '../limits';
import { idSchema, timestampSchema, trimmedText } from './fields';

export const REPORT_KINDS = ['review', 'photo', 'venue'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const reportInputSchema = z.object({
  kind: z.enum(REPORT_KINDS),
  /** Of the review, the photo or the venue. A listing's `osmId` stands for the venue that holds it. */
  id: idSchema,
  reason: trimmedText(LENGTHS.reportReason),
});
export type ReportInput = z.output<typeof reportInputSchema>;

export const reportSchema = z.object({ id: z.string() });

export const blockSchema = z.object({
  /** Of the review that was blocked. It lifts the block also once that review is gone. */
  id: z.string(),
  authorName: z.string(),
  createdAt: timestampSchema,
});
export type Block = z.output<typeof blockSchema>;

export const blockListSchema = z.object({ blocks: z.array(blockSchema) });
export type BlockList = z.output<typeof blockListSchema>;
