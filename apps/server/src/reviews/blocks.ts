import { LIMITS, type Block } from '@breakfast/contract';
import { anyVenue, may } from '../access/venue-access';
import { lockAccount } from '../accounts/users';
import { lacksParentRow } from '../db/database';
import type { Handle } from '../db/handle';
import { Refusal } from '../http/refusal';
import { findReview } from './queries';

export async function listBlocks(db: Handle, userId: string): Promise<Block[]> {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'author_id')
    .select(['review_id', 'display_name', 'blocks.created_at'])
    .where('user_id', '=', userId)
    .orderBy('blocks.created_at', 'desc')
    .orderBy('review_id')
    .execute();
  return rows.map((row) => ({
    id: row.review_id,
    authorName: row.display_name ?? '',
    createdAt: row.created_at,
  }));
}

export async function blockAuthor(tx: Handle, reviewId: string, userId: string): Promise<void> {
  await lockAccount(tx, userId);
  const review = await findReview(tx, reviewId);
  if (!may(userId, 'see', await anyVenue(tx, review.venue_id))) throw new Refusal('not_found');
  if (review.user_id === userId) {
    throw new Refusal('invalid', { message: 'You cannot block yourself.' });
  }
  await tx
    .insertInto('blocks')
    .values({
      user_id: userId,
      author_id: review.user_id,
      review_id: reviewId,
      created_at: Date.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
    .catch((error: unknown) => {
      // The author deleted their account at this moment.
      throw lacksParentRow(error) ? new Refusal('not_found') : error;
    });
  if ((await listBlocks(tx, userId)).length > LIMITS.blocksPerAccount) {
    throw new Refusal('limit_reached', {
      message: `You can block ${LIMITS.blocksPerAccount} people. Lift a block first.`,
    });
  }
}

/** By the review that was blocked, which may be gone, or by any other of its author's. */
export async function liftBlock(tx: Handle, reviewId: string, userId: string): Promise<void> {
  const author = tx.selectFrom('reviews').select('user_id').where('id', '=', reviewId);
  await tx
    .deleteFrom('blocks')
    .where('user_id', '=', userId)
    .where((block) => block('review_id', '=', reviewId).or('author_id', 'in', author))
    .execute();
}
