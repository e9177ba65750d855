import type { Expression, SelectQueryBuilder } from 'kysely';
import type { Handle } from '../db/handle';
import type { Tables } from '../db/tables';
import { FEED_BATCH, type Feed } from '../feed';
import { selectRedemptions, toRedemption } from '../points/redemption-rows';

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

/** It keeps up with the clock, so a cursor from before a restore skips no later use. */
export async function nextUseNumber(db: Handle, userId: string): Promise<number> {
  const { last } = await selectLastUse(db, userId).executeTakeFirstOrThrow();
  return Math.max((last ?? 0) + 1, Date.now());
}

/** A confirmation moves no points, so the history does not tell of it. */
export const usedCodeFeed: Feed = {
  head: selectLastUse,
  after: (db, readers) =>
    Promise.all(
      readers.map(async ({ userId, position }) => {
        const rows = await selectRedemptions(db)
          .where('user_id', '=', userId)
          .where('use_number', '>', position)
          .orderBy('use_number')
          .limit(FEED_BATCH)
          .execute();
        const used = rows.map((row) => toRedemption(row, Date.now()));
        return {
          events: used.map((redemption) => ({ type: 'redemption', redemption })),
          last: rows.at(-1)?.use_number,
        };
      }),
    ),
};
