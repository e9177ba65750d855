import { LIMITS, type Activity, type ActivityRow, type PageQuery } from '@breakfast/contract';
import { sql } from 'kysely';
import type { VenueStanding } from '../access/venue-access';
import type { Handle } from '../db/handle';
import { historyPage, selectHistory, toTransaction, type NamedRow } from './history';
import { holderChange } from './move-points';
import { selectRedemptions, selectUnended, toRedemption } from './redemption-rows';
import { lateRefundRows } from './refunds';
import { undoneAmong } from './undo';

// Spelled as in the partial index that it uses.
export const NOT_A_TRANSFER = sql<boolean>`type <> 'transfer_out' and type <> 'transfer_in'`;

const STATUS_OF_CODE = { open: 'waiting', used: 'handed_over', expired: 'refunded' } as const;

/** Adds to rows of a venue's history who they concern, and what has become of them. */
export async function toActivityRows(db: Handle, rows: NamedRow[]): Promise<ActivityRow[]> {
  const now = Date.now();
  // SQL has no empty list.
  const ids = (idOf: (row: NamedRow) => string | null | false): string[] => [
    ...new Set(['', ...rows.map((row) => idOf(row) || '')]),
  ];
  const named = await db
    .selectFrom('users')
    .select(['id', 'display_name as name'])
    .where(
      'id',
      'in',
      ids((row) => row.user_id),
    )
    .unionAll(
      db
        .selectFrom('tills')
        .select(['id', 'name'])
        .where(
          'id',
          'in',
          ids((row) => row.till_id),
        ),
    )
    .execute();
  const codes = await selectRedemptions(db)
    .where(
      'redemptions.id',
      'in',
      ids((row) => row.type === 'redeem' && row.source_id),
    )
    .execute();
  const undone = await undoneAmong(
    db,
    ids((row) => row.type === 'award' && String(row.id)),
  );

  const names = new Map<string | null, string | null>(named.map(({ id, name }) => [id, name]));
  const statuses = new Map<string | null, ActivityRow['status']>(
    codes.map((code) => [code.id, STATUS_OF_CODE[toRedemption(code, now).status]]),
  );
  return rows.map((row) => {
    const isUndone = undone.has(String(row.id));
    const deadline = row.created_at + LIMITS.undoMs;
    const isUndoable = row.type === 'award' && !isUndone && names.has(row.user_id);
    const codeStatus = row.type === 'redeem' ? statuses.get(row.source_id) : null;
    return {
      ...toTransaction(row),
      customerName: names.get(row.user_id) ?? null,
      tillName: names.get(row.till_id) ?? null,
      status: isUndone ? 'undone' : (codeStatus ?? null),
      undoableUntil: isUndoable && now < deadline ? deadline : null,
    };
  });
}

/** The refunds that are due at a venue and not written yet. */
export async function lateRefundsAt(db: Handle, venueId: string): Promise<NamedRow[]> {
  const overdue = await selectUnended(db)
    .where('venue_id', '=', venueId)
    .where('expires_at', '<=', Date.now())
    .execute();
  return lateRefundRows(db, overdue);
}

export async function totalsAt(
  db: Handle,
  venueId: string,
  lateRefunds: NamedRow[],
): Promise<Activity['totals']> {
  const stored = await db
    .selectFrom('venue_totals')
    .selectAll()
    .where('venue_id', '=', venueId)
    .executeTakeFirst();
  const { awarded = 0, forfeited = 0, redeemed: paid = 0, customers: holders = 0 } = stored ?? {};
  const redeemed = lateRefunds.reduce((sum, row) => sum - row.amount, paid);
  const customers = lateRefunds.reduce((sum, row) => sum + holderChange(row), holders);
  return { awarded, redeemed, outstanding: awarded - redeemed - forfeited, customers };
}

export async function readActivity(
  db: Handle,
  venue: VenueStanding,
  page: PageQuery,
): Promise<Activity> {
  const lateRefunds = await lateRefundsAt(db, venue.id);
  const { rows, next } = await historyPage(page, lateRefunds, ({ before, size }) =>
    selectHistory(db)
      .where('venue_id', '=', venue.id)
      .where(NOT_A_TRANSFER)
      .where('id', '<', before)
      .orderBy('id', 'desc')
      .limit(size)
      .execute(),
  );
  return {
    transactions: await toActivityRows(db, rows),
    next,
    totals: await totalsAt(db, venue.id, lateRefunds),
  };
}
