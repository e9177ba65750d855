import type { Activity, PageQuery } from '@breakfast/contract';
import { sql } from 'kysely';
import type { Handle } from '../db/handle';
import type { HistoryRow } from '../db/tables/points';
import type { VenueStanding } from '../venues/access';
import { undoDeadlines } from './awards';
import { historyPage, namesOf, selectHistory, toTransaction } from './history';
import { lateRefundRows, selectOverdue } from './late-refunds';
import { holderChange } from './move-points';

// Spelled as in the partial index that it uses.
const NOT_A_TRANSFER = sql<boolean>`type <> 'transfer_out' and type <> 'transfer_in'`;

async function lateRefundsAt(db: Handle, venueId: string): Promise<HistoryRow[]> {
  return lateRefundRows(
    db,
    await selectOverdue(db, Date.now()).where('venue_id', '=', venueId).execute(),
  );
}

async function totalsWith(
  db: Handle,
  venueId: string,
  lateRefunds: HistoryRow[],
): Promise<Activity['totals']> {
  const stored = await db
    .selectFrom('venue_totals')
    .selectAll()
    .where('venue_id', '=', venueId)
    .executeTakeFirst();
  const { awarded = 0, forfeited = 0 } = stored ?? {};
  const redeemed = lateRefunds.reduce((sum, row) => sum - row.amount, stored?.redeemed ?? 0);
  const customers = lateRefunds.reduce(
    (sum, row) => sum + holderChange(row),
    stored?.customers ?? 0,
  );
  return { awarded, redeemed, outstanding: awarded - redeemed - forfeited, customers };
}

export async function readActivity(
  db: Handle,
  venue: VenueStanding,
  page: PageQuery,
): Promise<Activity> {
  const lateRefunds = await lateRefundsAt(db, venue.id);
  const history = selectHistory(db).where('venue_id', '=', venue.id).where(NOT_A_TRANSFER);
  const { rows, next } = await historyPage(history, lateRefunds, page);
  const customers = await namesOf(
    db,
    'users',
    rows.map((row) => row.user_id),
  );
  const deadlines = await undoDeadlines(db, rows);
  return {
    transactions: rows.map((row) => ({
      ...toTransaction(row, venue.name),
      customerName: customers.get(row.user_id) ?? null,
      tillName: null,
      status: null,
      undoableUntil: deadlines.get(String(row.id)) ?? null,
    })),
    next,
    totals: await totalsWith(db, venue.id, lateRefunds),
  };
}
