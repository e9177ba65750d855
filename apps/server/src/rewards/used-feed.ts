import type { Handle } from '../db/handle';
import { prepared } from '../db/prepared';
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

export async function lastUseNumber(db: Handle, userId: string): Promise<number> {
  const { last } = await db
    .selectFrom('redemptions')
    .select(({ fn }) => fn.max('use_number').as('last'))
    .where('user_id', '=', userId)
    .where('use_number', 'is not', null)
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

/** A confirmation moves no points, so the history does not tell of it. */
export const usedCodeFeed: Feed = {
  head: lastUseNumber,
  async after(db, userId, position) {
    const rows = await usedAfter(db, { userId, position });
    return {
      events: rows.map((row) => ({
        type: 'redemption',
        redemption: toRedemption(row, row.venue_name, Date.now()),
      })),
      position: rows.at(-1)?.use_number ?? position,
    };
  },
};
