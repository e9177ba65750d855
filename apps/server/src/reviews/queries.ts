import type { OwnReviewPage, PageQuery, Review, ReviewPage } from '@breakfast/contract';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Handle } from '../db/handle';
import type { Tables } from '../db/tables';
import { idBefore, pageOf } from '../http/paging';
import { Refusal } from '../http/refusal';
import { visibleVenue } from '../venues/access';

type ReviewRow = Selectable<Tables['reviews']> & {
  display_name: string | null;
  venue_name: string;
};
type ReviewQuery = SelectQueryBuilder<Tables, 'reviews' | 'users' | 'venues', ReviewRow>;

function withNames(db: Handle): ReviewQuery {
  return db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.user_id')
    .innerJoin('venues', 'venues.id', 'reviews.venue_id')
    .selectAll('reviews')
    .select(['users.display_name', 'venues.name as venue_name']);
}

export function toReview(row: ReviewRow, callerId: string): Review {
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

export async function listVenueReviews(
  db: Handle,
  venueId: string,
  callerId: string,
  page: PageQuery,
): Promise<ReviewPage> {
  await visibleVenue(db, venueId, callerId);
  const ofVenue = withNames(db).where('reviews.venue_id', '=', venueId);
  const own = await ofVenue.where('reviews.user_id', '=', callerId).executeTakeFirst();
  const { rows, next } = await newestFirst(ofVenue, page);
  return {
    reviews: rows.map((row) => toReview(row, callerId)),
    next,
    myReview: own ? toReview(own, callerId) : null,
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
    })),
    next,
  };
}
