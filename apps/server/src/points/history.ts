import type { Movement, PageQuery, Transaction } from '@breakfast/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { publicName } from '../access/public-name';
import type { Handle } from '../db/handle';
import { preparedQuery, type Param } from '../db/prepared-query';
import type { Tables } from '../db/tables';
import type { HistoryRow } from '../db/tables/points';
import { FEED_BATCH, type Feed } from '../feed';
import { idBefore, pageOf } from '../http/paging';
import { Refusal } from '../http/refusal';

export interface NamedRow extends HistoryRow {
  venue_name: string;
  /** Of the other side of a transfer, until they delete their account. */
  friend_name: string | null;
}

export function selectHistory(db: Handle): SelectQueryBuilder<Tables, 'point_history', NamedRow> {
  const venueName = sql<string>`coalesce(
    (select ${publicName} from venues where venues.id = point_history.venue_id), '')`;
  const friendName = sql<string | null>`case when type in ('transfer_in', 'transfer_out')
    then (select display_name from users where users.id = counterpart_id) end`;
  return db
    .selectFrom('point_history')
    .selectAll()
    .select([venueName.as('venue_name'), friendName.as('friend_name')]);
}

export function toTransaction(row: NamedRow): Transaction {
  const canComeByLink = row.type === 'award' || row.type.startsWith('transfer');
  return {
    // A refund is named after its redemption, so its id is the same before and after it is written.
    id: row.type === 'refund' ? `refund-${row.source_id}` : String(row.id),
    venueId: row.venue_id,
    venueName: row.venue_name,
    type: row.type,
    amount: row.amount,
    balanceAfter: row.balance_after,
    counterpartName: row.friend_name,
    note: row.note,
    linkId: canComeByLink ? row.source_id : null,
    createdAt: row.created_at,
  };
}

export function toMovement(row: NamedRow): Movement {
  return { transaction: toTransaction(row), balance: row.balance_after };
}

export async function findTransaction(db: Handle, id: string): Promise<NamedRow> {
  const row =
    /^[1-9]\d{0,15}$/.test(id) &&
    (await selectHistory(db).where('id', '=', Number(id)).executeTakeFirst());
  if (!row) throw new Refusal('not_found');
  return row;
}

/** Newest first. Refunds that are not written yet all stand on the first page, above one stored row at least. */
export async function historyPage(
  { limit, cursor }: PageQuery,
  lateRefunds: NamedRow[],
  readNewest: (range: { before: number; size: number }) => Promise<NamedRow[]>,
): Promise<{ rows: NamedRow[]; next: string | null }> {
  const leading = cursor ? [] : lateRefunds;
  const room = Math.max(1, limit - leading.length);
  const stored = await readNewest({ before: idBefore(cursor), size: room + 1 });
  const { rows, next } = pageOf(stored, room, (last) => last.id);
  return { rows: [...leading, ...rows], next };
}

const rowsAfter = preparedQuery((db, param: Param<{ userId: string; position: number }>) =>
  selectHistory(db)
    .where('user_id', '=', param('userId'))
    .where('id', '>', param('position'))
    .orderBy('id')
    .limit(FEED_BATCH),
);

export const historyFeed: Feed = {
  head: (db, userId) =>
    db
      .selectFrom('point_history')
      .select(({ fn }) => fn.max('id').as('head'))
      .where('user_id', '=', userId),
  after: (db, readers) =>
    Promise.all(
      readers.map(async (reader) => {
        const rows = await rowsAfter(db, reader);
        return {
          events: rows.map((row) => ({ type: 'transaction', transaction: toTransaction(row) })),
          last: rows.at(-1)?.id,
        };
      }),
    ),
};
