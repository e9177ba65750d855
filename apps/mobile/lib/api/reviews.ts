import type { OwnReviewPage, Review, ReviewInput, ReviewPage } from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request } from './client';
import { venueRead } from './venues';

export const ownReviewsRead: Read<OwnReviewPage> = { path: '/me/reviews' };

/** A review shows in its lists, and through the rating on Venue and in Discover. */
export const REVIEW_PATHS = ['/venues', ownReviewsRead.path];

export function venueReviewsRead(venueId: string): Read<ReviewPage> {
  return { path: `${venueRead(venueId).path}/reviews` };
}

export function postReview(venueId: string, body: ReviewInput): Promise<Review> {
  return request('POST', `/venues/${venueId}/reviews`, { body });
}

export function editReview(id: string, body: ReviewInput): Promise<Review> {
  return request('PUT', `/reviews/${id}`, { body });
}

/** For a review whose id never arrived. */
export async function editOwnReview(venueId: string, body: ReviewInput): Promise<Review> {
  const { myReview } = await request<ReviewPage>('GET', venueReviewsRead(venueId).path);
  return myReview ? editReview(myReview.id, body) : postReview(venueId, body);
}

export function deleteReview(id: string): Promise<void> {
  return request('DELETE', `/reviews/${id}`);
}

export function replyToReview(id: string, body: { reply: string }): Promise<Review> {
  return request('PUT', `/reviews/${id}/reply`, { body });
}
