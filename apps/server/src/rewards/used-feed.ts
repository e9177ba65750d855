import type { Expression, SelectQueryBuilder } from 'kysely';
import type { Handle } from '../db/handle';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { FEED_BATCH, type Feed } from '../push/feed';
import { toRedemption } from './redemption-rows';

const usedAfter = prepared((db, values: { userId: string; position: number }) =>
  db
    .selectFrom('redemptions')
    .innerJoin('venues', 'venues.id', 'redemptions.venue_id')
    .selectAll('redemptions')
    .select('venues.name as venue_name')
    .where('user_id', '=', values.userId)
    .where('use_number', '>', values.position)
    .orderBy('use_number')
    .limit(FEED_BATCH),
);

function selectLastUse(
  db: Handle,
  userId: string | Expression<string>,
): SelectQueryBuilder<Tables, 'redemptions', { last: number | null }> {
  return db
    .selectFrom('redemptions')
    .select(({ fn }) => fn.max('use_number').as('last'))
    .where('user_id', '=', userId)
    .where('use_number', 'is not', null);
}

export async function lastUseNumber(db: Handle, userId: string): Promise<number> {
  return (await selectLastUse(db, userId).executeTakeFirstOrThrow()).last ?? 0;
}

/** A confirmation moves no points, so the history does not tell of it. */
export const usedCodeFeed: Feed = {
  head: selectLastUse,
  after: async (db, readers) =>
    (await usedAfter.each(db, readers)).map((rows) => ({
      events: rows.map((row) => ({
        type: 'redemption',
        redemption: toRedemption(row, row.venue_name, Date.now()),
      })),
      last: rows.at(-1)?.use_number,
    })),
};
