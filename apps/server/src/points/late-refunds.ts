// A code that has run out is refunded by a scheduled job. Reads add what the job has not written yet,
// so that they are right when it is late and never depend on a write.
import { sql } from 'kysely';
import type { Handle } from '../db/handle';
import { prepared } from '../db/prepared';
import type { RedemptionRow } from '../db/tables/points';

// Written into the SQL, since a partial index is not used for a bound value.
export const OPEN = sql.lit('open' as const);

const overdueOfUser = prepared((db, values: { userId: string; now: number }) =>
  db
    .selectFrom('redemptions')
    .selectAll()
    .where('status', '=', OPEN)
    .where('user_id', '=', values.userId)
    .where('expires_at', '<=', values.now)
    .orderBy('expires_at')
    .orderBy('id'),
);

const storedBalance = prepared((db, values: { userId: string; venueId: string }) =>
  db
    .selectFrom('balances')
    .select('points')
    .where('user_id', '=', values.userId)
    .where('venue_id', '=', values.venueId),
);

/** In the order in which they are refunded. */
export function overdueRedemptions(db: Handle, userId: string): Promise<RedemptionRow[]> {
  return overdueOfUser(db, { userId, now: Date.now() });
}

export async function storedPoints(db: Handle, userId: string, venueId: string): Promise<number> {
  return (await storedBalance(db, { userId, venueId }))[0]?.points ?? 0;
}

export function owedAt(venueId: string, overdue: RedemptionRow[]): number {
  return overdue.reduce((sum, { venue_id, cost }) => sum + (venue_id === venueId ? cost : 0), 0);
}

export async function currentPoints(db: Handle, userId: string, venueId: string): Promise<number> {
  return (
    (await storedPoints(db, userId, venueId)) +
    owedAt(venueId, await overdueRedemptions(db, userId))
  );
}
