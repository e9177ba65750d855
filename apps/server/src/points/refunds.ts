import type { Handle } from '../db/handle';
import type { HistoryRow, RedemptionRow } from '../db/tables/points';
import { movePoints } from './move-points';

export function refundOf(
  redemption: RedemptionRow,
  endedAt: number,
): Omit<HistoryRow, 'id' | 'balance_after'> {
  return {
    user_id: redemption.user_id,
    venue_id: redemption.venue_id,
    type: 'refund',
    amount: redemption.cost,
    counterpart_id: null,
    source_id: redemption.id,
    local_day: null,
    note: redemption.title,
    created_at: endedAt,
  };
}

/** Ends an open redemption as expired, and gives its points back. */
export async function refund(
  tx: Handle,
  redemption: RedemptionRow,
  endedAt: number,
): Promise<HistoryRow> {
  await tx
    .updateTable('redemptions')
    .set({ status: 'expired', ended_at: endedAt })
    .where('id', '=', redemption.id)
    .execute();
  return movePoints(tx, refundOf(redemption, endedAt));
}
