import type { Inbox, InboxMessage, PageQuery } from '@breakfast/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Handle } from '../db/handle';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { idBefore, pageOf } from '../http/paging';
import { FEED_BATCH, type Feed, type Reader } from '../push/feed';
import { toSentMessage, type BroadcastRow } from './rows';

interface InboxRange {
  userId: string;
  /** Both ids are left out. */
  after: number;
  before: number;
}

type InboxRow = BroadcastRow & { venue_name: string };

/** The ids are picked from the indexes alone, and each bound is one value, since SQLite seeks by only one. */
function receivedIds(
  db: Handle,
  { userId, after, before }: InboxRange,
): SelectQueryBuilder<Tables, 'follows' | 'broadcasts', { id: number }> {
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
  return followed.unionAll(notices);
}

function selectMessages(db: Handle): SelectQueryBuilder<Tables, 'broadcasts' | 'venues', InboxRow> {
  return db
    .selectFrom('broadcasts')
    .innerJoin('venues', 'venues.id', 'broadcasts.venue_id')
    .selectAll('broadcasts')
    .select('venues.name as venue_name');
}

const newestFirst = prepared(
  (db, { userId, before, limit }: { userId: string; before: number; limit: number }) =>
    selectMessages(db)
      .where(
        'broadcasts.id',
        'in',
        receivedIds(db, { userId, after: 0, before }).orderBy('id', 'desc').limit(limit),
      )
      .orderBy('broadcasts.id', 'desc'),
);

const idsAfter = prepared((db, { userId, position }: Reader) =>
  receivedIds(db, { userId, after: position, before: Number.MAX_SAFE_INTEGER })
    .orderBy('id')
    .limit(FEED_BATCH),
);

const messageWithId = prepared((db, values: { id: number }) =>
  selectMessages(db).where('broadcasts.id', '=', values.id),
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
  const range = { userId, before: idBefore(cursor), limit: limit + 1 };
  const { rows, next } = pageOf(await newestFirst(db, range), limit, (row) => row.id);
  return { messages: rows.map(toMessage), next };
}

/** Its positions are the ids of all venues' broadcasts. A message is read once for all who get it. */
export const inboxFeed: Feed = {
  head: (db) => db.selectFrom('broadcasts').select(({ fn }) => fn.max('id').as('head')),
  async after(db, readers) {
    const received = await idsAfter.each(db, readers);
    const distinct = new Map(received.flat().map((row) => [row.id, row]));
    const rows = (await messageWithId.each(db, [...distinct.values()])).flat();
    const events = new Map(
      rows.map((row) => [row.id, { type: 'message', message: toMessage(row) } as const]),
    );
    return received.map((ids) => ({
      events: ids.flatMap(({ id }) => events.get(id) ?? []),
      last: ids.at(-1)?.id,
    }));
  },
};
