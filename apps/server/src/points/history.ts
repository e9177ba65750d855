import type { PageQuery, Transaction } from '@breakfast/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Handle } from '../db/handle';
import type { Tables } from '../db/tables';
import type { HistoryRow } from '../db/tables/points';
import { idBefore, pageOf } from '../http/paging';

export type HistoryQuery = SelectQueryBuilder<Tables, 'point_history', HistoryRow>;

export function selectHistory(db: Handle): HistoryQuery {
  return db.selectFrom('point_history').selectAll();
}

export function toTransaction(
  row: HistoryRow,
  venueName: string,
  counterpartName: string | null = null,
): Transaction {
  return {
    // A refund is named after its redemption, so its id is the same before and after the job writes it.
    id: row.type === 'refund' ? `refund-${row.source_id}` : String(row.id),
    venueId: row.venue_id,
    venueName,
    type: row.type,
    amount: row.amount,
    balanceAfter: row.balance_after,
    counterpartName,
    note: row.note,
    linkId: null,
    createdAt: row.created_at,
  };
}

/** Leavers are missing from the map. */
export async function namesOf(
  db: Handle,
  table: 'users' | 'venues',
  ids: string[],
): Promise<Map<string | null, string | null>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom(table)
    .select(['id', table === 'users' ? 'display_name as name' : 'name'])
    .where('id', 'in', [...new Set(ids)])
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

function friendOf({ type, counterpart_id }: HistoryRow): string | null {
  return type === 'transfer_in' || type === 'transfer_out' ? counterpart_id : null;
}

export async function withNames(db: Handle, rows: HistoryRow[]): Promise<Transaction[]> {
  const venues = await namesOf(
    db,
    'venues',
    rows.map((row) => row.venue_id),
  );
  const friends = await namesOf(
    db,
    'users',
    rows.flatMap((row) => friendOf(row) ?? []),
  );
  return rows.map((row) =>
    toTransaction(row, venues.get(row.venue_id) ?? '', friends.get(friendOf(row))),
  );
}

/** Newest first. Refunds that are not written yet all stand on the first page, above one stored row at least. */
export async function historyPage(
  query: HistoryQuery,
  lateRefunds: HistoryRow[],
  { limit, cursor }: PageQuery,
): Promise<{ rows: HistoryRow[]; next: string | null }> {
  const leading = cursor ? [] : lateRefunds;
  const room = Math.max(1, limit - leading.length);
  const stored = await query
    .where('id', '<', idBefore(cursor))
    .orderBy('id', 'desc')
    .limit(room + 1)
    .execute();
  const { rows, next } = pageOf(stored, room, (last) => last.id);
  return { rows: [...leading, ...rows], next };
}
