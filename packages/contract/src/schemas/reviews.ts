import * as z from 'zod';
import { LENGTHS, LIMITS } from '../limits';
import { nextCursorSchema, timestampSchema, trimmedText, wholeNumber } from './fields';

export const reviewInputSchema = z.object({
  stars: wholeNumber(LIMITS.stars),
  text: trimmedText(LENGTHS.review),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const replyInputSchema = z.object({ reply: trimmedText(LENGTHS.reply) });

export const reviewSchema = z.object({
  id: z.string(),
  authorName: z.string(),
  mine: z.boolean(),
  stars: z.int(),
  text: z.string(),
  reply: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Review = z.output<typeof reviewSchema>;

export const reviewPageSchema = z.object({
  reviews: z.array(reviewSchema),
  next: nextCursorSchema,
  /** The caller's own review, on whichever page it falls. */
  myReview: reviewSchema.nullable(),
});
export type ReviewPage = z.output<typeof reviewPageSchema>;

const ownReviewSchema = reviewSchema.extend({
  venueId: z.string(),
  venueName: z.string(),
  /** Its venue is not live, so the review can be deleted but not edited. */
  paused: z.boolean(),
});
export type OwnReview = z.output<typeof ownReviewSchema>;

export const ownReviewPageSchema = z.object({
  reviews: z.array(ownReviewSchema),
  next: nextCursorSchema,
});
export type OwnReviewPage = z.output<typeof ownReviewPageSchema>;
