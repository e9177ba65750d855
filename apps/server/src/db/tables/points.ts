import type { LinkKind, LinkStatus, RedemptionStatus, TransactionType } from '@breakfast/contract';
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
    /** The redemption that was paid or refunded, the award that was undone, or the link that was accepted. */
    source_id: string | null;
    /** The venue's calendar day of the award, on an award and on its undoing. */
    local_day: number | null;
    till_id: string | null;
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
  rewards: {
    id: string;
    venue_id: string;
    title: string;
    cost: number;
    active: 0 | 1;
    version: Generated<number>;
  };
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
    /** Rises with each code that a person uses, so that push can tell which are news to them. */
    use_number: number | null;
  };
  /** The day of each customer's first award that stands. Triggers keep it. */
  first_visits: { venue_id: string; user_id: string; local_day: number };
  tills: {
    id: string;
    venue_id: string;
    name: string;
    /** A removed till stays, to name what it gave. */
    status: 'waiting' | 'paired' | 'removed';
    pairing_hash: string;
    pairing_ends_at: number;
  };
  point_links: {
    id: string;
    code_hash: string;
    kind: LinkKind;
    venue_id: string;
    maker_id: string;
    till_id: string | null;
    amount: number;
    /** Blanked when the link ends. */
    note: string | null;
    status: LinkStatus;
    expires_at: number;
  };
  seen_marks: { user_id: string; transaction_id: number; message_id: number };
  /** What is left to do after an account's deletion, and how far it has got. */
  unfinished_deletions: {
    user_id: string;
    /** Null once its customers are told. */
    venue_id: string | null;
    told_up_to: Generated<string>;
    blanked_up_to: Generated<number>;
  };
}

export type HistoryRow = Selectable<PointTables['point_history']>;
export type RedemptionRow = Selectable<PointTables['redemptions']>;
