import type { TransactionType } from '@breakfast/contract';
import { sql } from 'kysely';
import type { Handle } from '../db/handle';
import { prepared, preparedInsert } from '../db/prepared';
import type { HistoryRow } from '../db/tables/points';
import { Refusal } from '../http/refusal';

type Entry = Omit<HistoryRow, 'id'>;
type Totals = Record<'awarded' | 'redeemed' | 'forfeited' | 'customers', number>;

export type Move = Pick<Entry, 'user_id' | 'venue_id' | 'type' | 'amount'> &
  Partial<Omit<Entry, 'balance_after'>>;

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

const storedBalance = prepared((db, values: { userId: string; venueId: string }) =>
  db
    .selectFrom('balances')
    .select('points')
    .where('user_id', '=', values.userId)
    .where('venue_id', '=', values.venueId),
);

export async function storedPoints(db: Handle, userId: string, venueId: string): Promise<number> {
  return (await storedBalance(db, { userId, venueId }))[0]?.points ?? 0;
}

const storeBalance = prepared((db, entry: Entry) =>
  db
    .insertInto('balances')
    .values({ user_id: entry.user_id, venue_id: entry.venue_id, points: entry.balance_after })
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'venue_id'])
        .doUpdateSet({ points: sql`balances.points + ${entry.amount}` }),
    ),
);

const appendEntry = preparedInsert((db, entry: Entry) =>
  db.insertInto('point_history').values({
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
  }),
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
  const balance = (await storedPoints(tx, move.user_id, move.venue_id)) + move.amount;
  if (balance < 0) throw new Refusal('not_enough_points');
  const entry: HistoryRow = {
    id: 0,
    user_id: move.user_id,
    venue_id: move.venue_id,
    type: move.type,
    amount: move.amount,
    balance_after: balance,
    counterpart_id: move.counterpart_id ?? null,
    source_id: move.source_id ?? null,
    local_day: move.local_day ?? null,
    note: move.note ?? null,
    created_at: move.created_at ?? Date.now(),
  };
  await storeBalance(tx, entry);
  entry.id = await appendEntry(tx, entry);
  await countInTotals(tx, entry);
  return entry;
}
