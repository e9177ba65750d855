import { prepared } from '../db/prepared';
import { FEED_BATCH, type Feed } from '../push/feed';
import { selectHistory, withNames } from './history';

const rowsAfter = prepared((db, values: { userId: string; position: number }) =>
  selectHistory(db)
    .where('user_id', '=', values.userId)
    .where('id', '>', values.position)
    .orderBy('id')
    .limit(FEED_BATCH),
);

export const historyFeed: Feed = {
  head: (db, userId) =>
    db
      .selectFrom('point_history')
      .select(({ fn }) => fn.max('id').as('head'))
      .where('user_id', '=', userId),
  async after(db, readers) {
    const found = await rowsAfter.each(db, readers);
    const transactions = await withNames(db, found.flat());
    return found.map((rows) => ({
      events: transactions
        .splice(0, rows.length)
        .map((transaction) => ({ type: 'transaction', transaction })),
      last: rows.at(-1)?.id,
    }));
  },
};
