// Triggers keep each venue's rating equal to its reviews.
import type { Review, ReviewInput } from '@breakfast/contract';
import { anyVenue, may, requireActive, venueFor, type VenueStanding } from '../access/venue-access';
import { lockAccount } from '../accounts/users';
import type { Handle } from '../db/handle';
import { nextSerial } from '../db/serials';
import { Refusal } from '../http/refusal';
import { newId } from '../random';
import { findReview, toReview } from './queries';

function requireReviewable(venue: VenueStanding, authorId: string): void {
  if (may(authorId, 'manage', venue)) throw new Refusal('own_venue');
  requireActive(venue);
}

async function lockOwnReview(
  tx: Handle,
  id: string,
  authorId: string,
): ReturnType<typeof findReview> {
  await lockAccount(tx, authorId);
  const review = await findReview(tx, id);
  if (review.user_id !== authorId) {
    throw new Refusal('not_owner', { message: 'Only its author can change a review.' });
  }
  return review;
}

export async function writeReview(
  tx: Handle,
  venueId: string,
  authorId: string,
  { stars, text }: ReviewInput,
  now = Date.now(),
): Promise<Review> {
  await lockAccount(tx, authorId);
  requireReviewable(await venueFor(tx, venueId, authorId, 'see'), authorId);
  const { id } = await tx
    .insertInto('reviews')
    .values({
      position: nextSerial(tx, 'reviews', 'position'),
      id: newId(),
      venue_id: venueId,
      user_id: authorId,
      stars,
      text,
      created_at: now,
      updated_at: now,
    })
    .onConflict((conflict) => conflict.columns(['user_id', 'venue_id']).doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('already_reviewed'));
  return toReview(await findReview(tx, id), authorId);
}

export async function editReview(
  tx: Handle,
  id: string,
  authorId: string,
  { stars, text }: ReviewInput,
): Promise<Review> {
  const review = await lockOwnReview(tx, id, authorId);
  requireReviewable(await anyVenue(tx, review.venue_id), authorId);
  const changes = { stars, text, updated_at: Date.now() };
  await tx.updateTable('reviews').set(changes).where('id', '=', id).execute();
  return toReview({ ...review, ...changes }, authorId);
}

export async function deleteReview(tx: Handle, id: string, authorId: string): Promise<void> {
  await lockOwnReview(tx, id, authorId);
  await tx.deleteFrom('reviews').where('id', '=', id).execute();
}

export async function replyToReview(
  tx: Handle,
  id: string,
  ownerId: string,
  reply: string,
): Promise<Review> {
  await lockAccount(tx, ownerId);
  const venue = await anyVenue(tx, (await findReview(tx, id)).venue_id);
  if (!may(ownerId, 'manage', venue)) throw new Refusal('not_owner');
  await tx
    .updateTable('reviews')
    .set({ reply, replied_by: ownerId })
    .where('id', '=', id)
    .execute();
  return toReview(await findReview(tx, id), ownerId);
}
