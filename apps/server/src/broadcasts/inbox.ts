import type { Inbox, InboxMessage, PageQuery } from '@breakfast/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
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

/** The range, narrowed to a stretch of following. Each bound is one value, since SQLite seeks by only one. */
function boundsOfStretch({
  after,
  before,
}: InboxRange): Record<'from' | 'until', RawBuilder<number>> {
  return {
    from: sql`case when after_broadcast > ${after} then after_broadcast else ${after} end`,
    until: sql`case when until_broadcast < ${before} then until_broadcast + 1 else ${before} end`,
  };
}

/** The ids are picked from the indexes alone. */
function receivedIds(
  db: Handle,
  range: InboxRange,
): SelectQueryBuilder<Tables, 'follows' | 'broadcasts', { id: number }> {
  const { userId, after, before } = range;
  const { from, until } = boundsOfStretch(range);
  const followed = db
    .selectFrom('follows')
    .innerJoin('broadcasts', 'broadcasts.venue_id', 'follows.venue_id')
    .select('broadcasts.id as id')
    .where('user_id', '=', userId)
    .where('notice', 'is', null)
    .where('broadcasts.id', '>', from)
    .where('broadcasts.id', '<', until);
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

type InboxPage = InboxRange & { size: number };

/**
 * An id above which one stretch alone fills the page. Without it PostgreSQL sorts years of older messages.
 * The bounds are whole keys, since given an equal venue it may walk every venue's ids instead.
 */
const pageFloor = prepared((db, page: InboxPage) => {
  const { from, until } = boundsOfStretch(page);
  const key = sql`(broadcasts.venue_id, id)`;
  const firstLeftOut = db
    .selectFrom('broadcasts')
    .select('id')
    .where('notice', 'is', null)
    .where(key, '>', sql`(follows.venue_id, ${from})`)
    .where(key, '<', sql`(follows.venue_id, ${until})`)
    .orderBy('venue_id', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(1))
    .offset(page.size);
  return db
    .selectFrom('follows')
    .select(sql<number | null>`max(${firstLeftOut})`.as('id'))
    .where('user_id', '=', page.userId);
});

const newestFirst = prepared((db, page: InboxPage) =>
  selectMessages(db)
    .where('broadcasts.id', 'in', receivedIds(db, page).orderBy('id', 'desc').limit(page.size))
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
  const page = { userId, after: 0, before: idBefore(cursor), size: limit + 1 };
  const [floor] = db.dialect === 'postgres' ? await pageFloor(db, page) : [];
  const found = await newestFirst(db, { ...page, after: floor?.id ?? 0 });
  const { rows, next } = pageOf(found, limit, (row) => row.id);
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
