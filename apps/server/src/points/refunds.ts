// A code that has run out is refunded by the next write to its wallet, or else by a scheduled job.
// Reads add what neither has written yet, so that they never depend on a write.
import type { Handle } from '../db/handle';
import type { HistoryRow, RedemptionRow } from '../db/tables/points';
import type { NamedRow } from './history';
import { entryFor, movePoints, storedPoints, type Move } from './move-points';
import { isOverdue, unendedOfUser, type NamedRedemption } from './redemption-rows';

function refundOf({ id, user_id, venue_id, cost, title }: RedemptionRow, endedAt: number): Move {
  const source = { source_id: id, note: title, created_at: endedAt };
  return { user_id, venue_id, type: 'refund', amount: cost, ...source };
}

/** Ends an open redemption as expired, and gives its points back. */
export async function refund(tx: Handle, row: RedemptionRow, endedAt: number): Promise<HistoryRow> {
  await tx
    .updateTable('redemptions')
    .set({ status: 'expired', ended_at: endedAt })
    .where('id', '=', row.id)
    .execute();
  return movePoints(tx, refundOf(row, endedAt));
}

export async function overdueOfUser(db: Handle, userId: string): Promise<NamedRedemption[]> {
  return (await unendedOfUser(db, { userId })).filter((row) => isOverdue(row, Date.now()));
}

/** What the given redemptions will give back at a venue. */
export function owedAt(venueId: string, redemptions: RedemptionRow[]): number {
  return redemptions.reduce((sum, row) => sum + (row.venue_id === venueId ? row.cost : 0), 0);
}

export async function currentPoints(db: Handle, userId: string, venueId: string): Promise<number> {
  const overdue = await overdueOfUser(db, userId);
  return (await storedPoints(db, userId, venueId)) + owedAt(venueId, overdue);
}

/** The rows that will be written, newest first. Their ids lie above every stored row's. */
export async function lateRefundRows(db: Handle, overdue: NamedRedemption[]): Promise<NamedRow[]> {
  const rows: NamedRow[] = [];
  for (const redemption of overdue) {
    const { user_id, venue_id, venue_name, expires_at } = redemption;
    const before = rows.find((row) => row.user_id === user_id && row.venue_id === venue_id);
    const points = before?.balance_after ?? (await storedPoints(db, user_id, venue_id));
    const entry = entryFor(refundOf(redemption, expires_at), points);
    rows.unshift({ ...entry, id: Number.MAX_SAFE_INTEGER, venue_name, friend_name: null });
  }
  return rows;
}
