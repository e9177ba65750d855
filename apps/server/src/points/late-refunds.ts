// A code that has run out is refunded by a scheduled job. Reads add what the job has not written yet,
// so that they are right when it is late and never depend on a write.
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Handle } from '../db/handle';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import type { HistoryRow, RedemptionRow } from '../db/tables/points';
import { storedPoints } from './move-points';
import { refundOf } from './refunds';

// Written into the SQL, since a partial index is not used for a bound value.
export const OPEN = sql.lit('open' as const);

/** In the order in which they are refunded. */
export function selectOverdue(
  db: Handle,
  now: number,
): SelectQueryBuilder<Tables, 'redemptions', RedemptionRow> {
  return db
    .selectFrom('redemptions')
    .selectAll()
    .where('status', '=', OPEN)
    .where('expires_at', '<=', now)
    .orderBy('expires_at')
    .orderBy('id');
}

export const overdueOfUser = prepared((db, values: { userId: string; now: number }) =>
  selectOverdue(db, values.now).where('user_id', '=', values.userId),
);

/** What the given redemptions will give back at a venue. */
export function owedAt(venueId: string, redemptions: RedemptionRow[]): number {
  return redemptions.reduce(
    (sum, { venue_id, cost }) => sum + (venue_id === venueId ? cost : 0),
    0,
  );
}

export async function currentPoints(db: Handle, userId: string, venueId: string): Promise<number> {
  const overdue = await overdueOfUser(db, { userId, now: Date.now() });
  return (await storedPoints(db, userId, venueId)) + owedAt(venueId, overdue);
}

/** The rows that the job will write, newest first. Their ids lie above every stored row's. */
export async function lateRefundRows(db: Handle, overdue: RedemptionRow[]): Promise<HistoryRow[]> {
  const balances = new Map<string, number>();
  const rows: HistoryRow[] = [];
  for (const redemption of overdue) {
    const { user_id, venue_id, cost, expires_at } = redemption;
    const key = `${user_id} ${venue_id}`;
    const balance = (balances.get(key) ?? (await storedPoints(db, user_id, venue_id))) + cost;
    balances.set(key, balance);
    rows.push({
      ...refundOf(redemption, expires_at),
      id: Number.MAX_SAFE_INTEGER,
      balance_after: balance,
    });
  }
  return rows.reverse();
}
