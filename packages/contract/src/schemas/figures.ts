import * as z from 'zod';
import { failsWith } from '../problems';

/** Days on the venue's calendar, both included. */
export const periodSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to, { ...failsWith('malformed'), path: ['to'] });
export type Period = z.output<typeof periodSchema>;

export const activityExportSchema = periodSchema.safeExtend({
  /** Of the headings and the kinds of row. */
  language: z.enum(['en', 'it']).default('en'),
});
export type ActivityExport = z.output<typeof activityExportSchema>;

/** Net of undos. */
export const figuresSchema = z.object({
  awards: z.int(),
  awarded: z.int(),
  customers: z.int(),
  /** Those with no award at the venue before the period. */
  newCustomers: z.int(),
  handedOver: z.int(),
  /** Oldest first. Days without an award are left out. */
  byDay: z.array(z.object({ date: z.string(), awards: z.int(), awarded: z.int() })),
  /** The most handed over first. */
  byReward: z.array(z.object({ rewardId: z.string(), title: z.string(), handedOver: z.int() })),
});
export type Figures = z.output<typeof figuresSchema>;
