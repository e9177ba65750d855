import type { RedemptionStatus, TransactionType } from '@breakfast/contract';
import type { Generated, Selectable } from 'kysely';

export interface PointTables {
  balances: { user_id: string; venue_id: string; points: number };
  point_history: {
    id: Generated<number>;
    user_id: string;
    venue_id: string;
    type: TransactionType;
    amount: number;
    balance_after: number;
    /** The friend in a transfer, or the merchant who made an award or undid it. */
    counterpart_id: string | null;
    /** The redemption that was paid or refunded, or the award that was undone. */
    source_id: string | null;
    /** The venue's calendar day of the award, on an award and on its undoing. */
    local_day: number | null;
    note: string | null;
    created_at: number;
  };
  venue_totals: {
    venue_id: string;
    awarded: number;
    redeemed: number;
    forfeited: number;
    customers: number;
  };
  rewards: { id: string; venue_id: string; title: string; cost: number; active: 0 | 1 };
  redemptions: {
    id: string;
    code: string;
    user_id: string;
    venue_id: string;
    reward_id: string;
    title: string;
    cost: number;
    status: RedemptionStatus;
    created_at: number;
    expires_at: number;
    ended_at: number | null;
    /** Counts a person's used codes from 1, so that push can tell which are news to them. */
    use_number: number | null;
  };
}

export type HistoryRow = Selectable<PointTables['point_history']>;
export type RedemptionRow = Selectable<PointTables['redemptions']>;
