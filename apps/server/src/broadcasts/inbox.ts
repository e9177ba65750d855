import type { Inbox, InboxMessage, PageQuery } from '@breakfast/contract';
import { sql } from 'kysely';
import type { Handle } from '../db/handle';
import { prepared, type PreparedQuery } from '../db/prepared';
import { idBefore, pageOf } from '../http/paging';
import { FEED_BATCH, type Feed } from '../push/feed';
import { toSentMessage, type BroadcastRow } from './rows';

interface InboxRange {
  userId: string;
  /** Both ids are left out. */
  after: number;
  before: number;
  limit: number;
}

type InboxRow = BroadcastRow & { venue_name: string };

/** The ids are picked from the indexes alone, and each bound is one value, since SQLite seeks by only one. */
function inboxQuery(order: 'asc' | 'desc'): PreparedQuery<InboxRange, InboxRow> {
  return prepared((db, { userId, after, before, limit }: InboxRange) => {
    const followed = db
      .selectFrom('follows')
      .innerJoin('broadcasts', 'broadcasts.venue_id', 'follows.venue_id')
      .select('broadcasts.id as id')
      .where('user_id', '=', userId)
      .where('notice', 'is', null)
      .where(
        'broadcasts.id',
        '>',
        sql<number>`case when after_broadcast > ${after} then after_broadcast else ${after} end`,
      )
      .where(
        'broadcasts.id',
        '<',
        sql<number>`case when until_broadcast < ${before} then until_broadcast + 1 else ${before} end`,
      );
    const notices = db
      .selectFrom('notice_recipients')
      .select('broadcast_id as id')
      .where('user_id', '=', userId)
      .where('broadcast_id', '>', after)
      .where('broadcast_id', '<', before);
    return db
      .selectFrom(followed.unionAll(notices).orderBy('id', order).limit(limit).as('received'))
      .innerJoin('broadcasts', 'broadcasts.id', 'received.id')
      .innerJoin('venues', 'venues.id', 'broadcasts.venue_id')
      .selectAll('broadcasts')
      .select('venues.name as venue_name')
      .orderBy('broadcasts.id', order);
  });
}

const newestFirst = inboxQuery('desc');
const oldestFirst = inboxQuery('asc');

const followedVenues = prepared((db, values: { userId: string }) =>
  db
    .selectFrom('follows')
    .select('venue_id')
    .where('user_id', '=', values.userId)
    .where('until_broadcast', 'is', null),
);

function toMessage(row: InboxRow): InboxMessage {
  return {
    ...toSentMessage(row),
    venueId: row.venue_id,
    venueName: row.venue_name,
    notice: row.notice,
  };
}

export async function readInbox(
  db: Handle,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Inbox> {
  const range = { userId, after: 0, before: idBefore(cursor), limit: limit + 1 };
  const { rows, next } = pageOf(await newestFirst(db, range), limit, (row) => row.id);
  return { messages: rows.map(toMessage), next };
}

export const inboxFeed: Feed = {
  async head(db) {
    const newest = db.selectFrom('broadcasts').select('id').orderBy('id', 'desc').limit(1);
    return (await newest.executeTakeFirst())?.id ?? 0;
  },
  async after(db, userId, position) {
    const range = { userId, after: position, before: Number.MAX_SAFE_INTEGER, limit: FEED_BATCH };
    const rows = await oldestFirst(db, range);
    return {
      events: rows.map((row) => ({ type: 'message', message: toMessage(row) })),
      position: rows.at(-1)?.id ?? position,
    };
  },
  topics: async (db, userId) => (await followedVenues(db, { userId })).map((row) => row.venue_id),
};
