import type { TransactionType } from '@breakfast/contract';
import { sql } from 'kysely';
import type { Handle } from '../db/handle';
import { prepared } from '../db/prepared';
import type { HistoryRow } from '../db/tables/points';
import { Refusal } from '../http/refusal';

type Entry = Omit<HistoryRow, 'id'>;
type Change = Pick<Entry, 'user_id' | 'venue_id' | 'amount'>;
type Totals = Record<'awarded' | 'redeemed' | 'forfeited' | 'customers', number>;

export type Move = Change & Pick<Entry, 'type'> & Partial<Omit<Entry, 'balance_after'>>;

/** Which of a venue's totals each type counts toward, and with which sign. */
export const TOTAL_OF_TYPE: Record<TransactionType, [total: keyof Totals, sign: number] | null> = {
  award: ['awarded', 1],
  award_undo: ['awarded', 1],
  redeem: ['redeemed', -1],
  refund: ['redeemed', -1],
  forfeit: ['forfeited', -1],
  transfer_out: null,
  transfer_in: null,
};

const changeBalance = prepared((db, change: Change) =>
  db
    .updateTable('balances')
    .set((row) => ({ points: row('points', '+', change.amount) }))
    .where('user_id', '=', change.user_id)
    .where('venue_id', '=', change.venue_id)
    .where((row) => row(row('points', '+', change.amount), '>=', 0))
    .returning('points'),
);

const openBalance = prepared((db, change: Change) =>
  db
    .insertInto('balances')
    .values({ user_id: change.user_id, venue_id: change.venue_id, points: change.amount }),
);

const appendEntry = prepared((db, entry: Entry) =>
  db
    .insertInto('point_history')
    .values({
      user_id: entry.user_id,
      venue_id: entry.venue_id,
      type: entry.type,
      amount: entry.amount,
      balance_after: entry.balance_after,
      counterpart_id: entry.counterpart_id,
      source_id: entry.source_id,
      local_day: entry.local_day,
      note: entry.note,
      created_at: entry.created_at,
    })
    .returning('id'),
);

const addToTotals = prepared((db, change: Totals & { venue_id: string }) =>
  db
    .insertInto('venue_totals')
    .values({
      venue_id: change.venue_id,
      awarded: change.awarded,
      redeemed: change.redeemed,
      forfeited: change.forfeited,
      customers: change.customers,
    })
    .onConflict((conflict) =>
      conflict.column('venue_id').doUpdateSet({
        awarded: sql`venue_totals.awarded + excluded.awarded`,
        redeemed: sql`venue_totals.redeemed + excluded.redeemed`,
        forfeited: sql`venue_totals.forfeited + excluded.forfeited`,
        customers: sql`venue_totals.customers + excluded.customers`,
      }),
    ),
);

/** 1 when the entry made its person a holder of points, -1 when it emptied their balance. */
export function holderChange({ amount, balance_after }: Entry): number {
  return Number(balance_after > 0) - Number(balance_after - amount > 0);
}

async function countInTotals(tx: Handle, entry: Entry): Promise<void> {
  const counted = TOTAL_OF_TYPE[entry.type];
  const customers = holderChange(entry);
  if (!counted && customers === 0) return;
  const change = { venue_id: entry.venue_id, awarded: 0, redeemed: 0, forfeited: 0, customers };
  if (counted) change[counted[0]] = counted[1] * entry.amount;
  await addToTotals(tx, change);
}

/** The only writer of balances, history and totals. The caller holds the wallet, through `holdWallets`. */
export async function movePoints(tx: Handle, move: Move): Promise<HistoryRow> {
  const [changed] = await changeBalance(tx, move);
  if (!changed) {
    if (move.amount < 0) throw new Refusal('not_enough_points');
    await openBalance(tx, move);
  }
  const entry: HistoryRow = {
    id: 0,
    user_id: move.user_id,
    venue_id: move.venue_id,
    type: move.type,
    amount: move.amount,
    balance_after: changed?.points ?? move.amount,
    counterpart_id: move.counterpart_id ?? null,
    source_id: move.source_id ?? null,
    local_day: move.local_day ?? null,
    note: move.note ?? null,
    created_at: move.created_at ?? Date.now(),
  };
  const [appended] = await appendEntry(tx, entry);
  if (!appended) throw new Error('The history took no row.');
  entry.id = appended.id;
  await countInTotals(tx, entry);
  return entry;
}
