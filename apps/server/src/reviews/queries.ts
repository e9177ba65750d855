import type {
  OwnReviewPage,
  PageQuery,
  Review,
  ReviewPage,
  VenueStatus,
} from '@breakfast/contract';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { publicName } from '../access/public-name';
import { venueFor } from '../access/venue-access';
import type { Handle } from '../db/handle';
import type { Tables } from '../db/tables';
import { idBefore, pageOf } from '../http/paging';
import { Refusal } from '../http/refusal';

type ReviewRow = Selectable<Tables['reviews']> & {
  display_name: string | null;
  venue_name: string;
  venue_status: VenueStatus;
};
type ReviewQuery = SelectQueryBuilder<Tables, 'reviews' | 'users' | 'venues', ReviewRow>;

function withNames(db: Handle): ReviewQuery {
  return db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.user_id')
    .innerJoin('venues', 'venues.id', 'reviews.venue_id')
    .selectAll('reviews')
    .select(['users.display_name', publicName.as('venue_name'), 'venues.status as venue_status']);
}

export function toReview(row: ReviewRow, callerId: string | null): Review {
  return {
    id: row.id,
    authorName: row.display_name ?? '',
    mine: row.user_id === callerId,
    stars: row.stars,
    text: row.text,
    reply: row.reply,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

export function findReview(db: Handle, id: string): Promise<ReviewRow> {
  return withNames(db)
    .where('reviews.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

async function newestFirst(
  reviews: ReviewQuery,
  { limit, cursor }: PageQuery,
): Promise<{ rows: ReviewRow[]; next: string | null }> {
  const found = await reviews
    .where('reviews.position', '<', idBefore(cursor))
    .orderBy('reviews.position', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(found, limit, (row) => row.position);
}

/** A guest has no `viewerId`. */
export async function listVenueReviews(
  db: Handle,
  venueId: string,
  viewerId: string | null,
  page: PageQuery,
): Promise<ReviewPage> {
  await venueFor(db, venueId, viewerId, 'see');
  let shown = withNames(db).where('reviews.venue_id', '=', venueId);
  let own: ReviewRow | undefined;
  if (viewerId !== null) {
    own = await shown.where('reviews.user_id', '=', viewerId).executeTakeFirst();
    const blocked = db.selectFrom('blocks').select('author_id').where('user_id', '=', viewerId);
    shown = shown.where('reviews.user_id', 'not in', blocked);
  }
  const { rows, next } = await newestFirst(shown, page);
  return {
    reviews: rows.map((row) => toReview(row, viewerId)),
    next,
    myReview: own ? toReview(own, viewerId) : null,
  };
}

export async function listOwnReviews(
  db: Handle,
  callerId: string,
  page: PageQuery,
): Promise<OwnReviewPage> {
  const { rows, next } = await newestFirst(
    withNames(db).where('reviews.user_id', '=', callerId),
    page,
  );
  return {
    reviews: rows.map((row) => ({
      ...toReview(row, callerId),
      venueId: row.venue_id,
      venueName: row.venue_name,
      paused: row.venue_status !== 'approved',
    })),
    next,
  };
}
