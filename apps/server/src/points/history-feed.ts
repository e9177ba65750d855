import { prepared } from '../db/prepared';
import { FEED_BATCH, type Feed } from '../push/feed';
import { selectHistory, withNames } from './history';

const lastRow = prepared((db, values: { userId: string }) =>
  selectHistory(db).where('user_id', '=', values.userId).orderBy('id', 'desc').limit(1),
);

const rowsAfter = prepared((db, values: { userId: string; position: number }) =>
  selectHistory(db)
    .where('user_id', '=', values.userId)
    .where('id', '>', values.position)
    .orderBy('id')
    .limit(FEED_BATCH),
);

export const historyFeed: Feed = {
  head: async (db, userId) => (await lastRow(db, { userId }))[0]?.id ?? 0,
  async after(db, userId, position) {
    const rows = await rowsAfter(db, { userId, position });
    return {
      events: (await withNames(db, rows)).map((transaction) => ({
        type: 'transaction',
        transaction,
      })),
      position: rows.at(-1)?.id ?? position,
    };
  },
};
