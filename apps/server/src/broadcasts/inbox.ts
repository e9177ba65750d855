import {
  SERVICE_NOTICES,
  type Inbox,
  type InboxMessage,
  type PageQuery,
} from '@breakfast/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { publicName } from '../access/public-name';
import type { Handle } from '../db/handle';
import { isAnyOf, preparedQuery, type Param } from '../db/prepared-query';
import type { Tables } from '../db/tables';
import { FEED_BATCH, type Feed } from '../feed';
import { groupBy } from '../group-by';
import { idBefore, pageOf } from '../http/paging';
import { toSentMessage, type BroadcastRow } from './rows';

/** Both ids are left out. */
interface IdRange {
  after: number;
  before: number;
}

type InboxPage = IdRange & { userId: string; size: number };
type InboxRow = BroadcastRow & { venue_name: string };

/** The range, narrowed to a stretch of following. Each bound is one value, since SQLite seeks by only one. */
function boundsOfStretch(param: Param<IdRange>): Record<'from' | 'until', RawBuilder<number>> {
  const [after, before] = [param('after'), param('before')];
  return {
    from: sql`case when after_broadcast > ${after} then after_broadcast else ${after} end`,
    until: sql`case when until_broadcast < ${before} then until_broadcast + 1 else ${before} end`,
  };
}

/** Who of these people got which message. The ids are picked from the indexes alone. */
function received(
  db: Handle,
  people: RawBuilder<SqlBool>,
  param: Param<IdRange>,
): SelectQueryBuilder<Tables, 'follows' | 'broadcasts', { user_id: string; id: number }> {
  const { from, until } = boundsOfStretch(param);
  const followed = db
    .selectFrom('follows')
    .innerJoin('broadcasts', 'broadcasts.venue_id', 'follows.venue_id')
    .select(['user_id', 'broadcasts.id as id'])
    .where(people)
    .where('notice', 'is', null)
    .where('broadcasts.id', '>', from)
    .where('broadcasts.id', '<', until);
  const notices = db
    .selectFrom('notice_recipients')
    .select(['user_id', 'broadcast_id as id'])
    .where(people)
    .where('broadcast_id', '>', param('after'))
    .where('broadcast_id', '<', param('before'));
  return followed.unionAll(notices);
}

function selectMessages(db: Handle): SelectQueryBuilder<Tables, 'broadcasts' | 'venues', InboxRow> {
  return db
    .selectFrom('broadcasts')
    .innerJoin('venues', 'venues.id', 'broadcasts.venue_id')
    .selectAll('broadcasts')
    .select(publicName.as('venue_name'));
}

/**
 * An id above which one stretch alone fills the page. Without it PostgreSQL sorts years of older messages.
 * The bounds are whole keys, since given an equal venue it may walk every venue's ids instead.
 */
const pageFloor = preparedQuery((db, param: Param<InboxPage>) => {
  const { from, until } = boundsOfStretch(param);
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
    .offset(param('size'));
  return db
    .selectFrom('follows')
    .select(sql<number | null>`max(${firstLeftOut})`.as('id'))
    .where('user_id', '=', param('userId'));
});

const newestFirst = preparedQuery((db, param: Param<InboxPage>) => {
  const page = received(db, sql`user_id = ${param('userId')}`, param)
    .orderBy('id', 'desc')
    .limit(param('size'));
  return selectMessages(db)
    .where('broadcasts.id', 'in', db.selectFrom(page.as('page')).select('page.id'))
    .orderBy('broadcasts.id', 'desc');
});

const oldestOfEach = preparedQuery((db, param: Param<IdRange & { userIds: string[] }>) => {
  const numbered = db
    .selectFrom(received(db, isAnyOf(db, 'user_id', param('userIds')), param).as('received'))
    .select(['user_id', 'id'])
    .select(sql<number>`row_number() over (partition by user_id order by id)`.as('place'));
  return db
    .selectFrom(numbered.as('numbered'))
    .select(['user_id', 'id'])
    .where('place', '<=', FEED_BATCH)
    .orderBy('id');
});

const messagesWithIds = preparedQuery((db, param: Param<{ ids: number[] }>) =>
  selectMessages(db).where(isAnyOf(db, 'broadcasts.id', param('ids'))),
);

function toMessage(row: InboxRow): InboxMessage {
  const { notice, note } = row;
  return {
    ...toSentMessage(row),
    ...(notice && SERVICE_NOTICES[notice]),
    ...(note && { body: note }),
    venueId: row.venue_id,
    venueName: row.venue_name,
    notice,
    note,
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
    // Phones that poll stand at the same few positions.
    const idsByPosition = new Map<number, Map<string, { id: number }[]>>();
    const ids = new Set<number>();
    for (const [after, group] of groupBy(readers, ({ position }) => position)) {
      const userIds = group.map(({ userId }) => userId);
      const rows = await oldestOfEach(db, { userIds, after, before: Number.MAX_SAFE_INTEGER });
      idsByPosition.set(
        after,
        groupBy(rows, (row) => row.user_id),
      );
      for (const { id } of rows) ids.add(id);
    }
    const rows = ids.size > 0 ? await messagesWithIds(db, { ids: [...ids] }) : [];
    const events = new Map(
      rows.map((row) => [row.id, { type: 'message', message: toMessage(row) } as const]),
    );
    return readers.map(({ userId, position }) => {
      const own = idsByPosition.get(position)?.get(userId) ?? [];
      return { events: own.flatMap(({ id }) => events.get(id) ?? []), last: own.at(-1)?.id };
    });
  },
};
