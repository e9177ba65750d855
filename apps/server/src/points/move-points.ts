import type { TransactionType } from '@breakfast/contract';
import type { Handle } from '../db/handle';
import { prepared } from '../db/prepared';
import { preparedInsert } from '../db/prepared-insert';
import type { Tables } from '../db/tables';
import type { HistoryRow } from '../db/tables/points';
import { Refusal } from '../http/refusal';

type Entry = Omit<HistoryRow, 'id'>;
type Balance = Tables['balances'];
type Totals = Tables['venue_totals'];
type Total = Exclude<keyof Totals, 'venue_id'>;

export type Move = Pick<Entry, 'user_id' | 'venue_id' | 'type' | 'amount'> &
  Partial<Omit<Entry, 'balance_after'>>;

/** Which of a venue's totals each type counts toward, and with which sign. */
export const TOTAL_OF_TYPE: Record<TransactionType, [total: Total, sign: number] | null> = {
  award: ['awarded', 1],
  award_undo: ['awarded', 1],
  redeem: ['redeemed', -1],
  refund: ['redeemed', -1],
  forfeit: ['forfeited', -1],
  transfer_out: null,
  transfer_in: null,
};

const storedBalance = prepared((db, wallet: Pick<Balance, 'user_id' | 'venue_id'>) =>
  db
    .selectFrom('balances')
    .select('points')
    .where('user_id', '=', wallet.user_id)
    .where('venue_id', '=', wallet.venue_id),
);

export async function storedPoints(db: Handle, userId: string, venueId: string): Promise<number> {
  return (await storedBalance(db, { user_id: userId, venue_id: venueId }))[0]?.points ?? 0;
}

const storeBalances = preparedInsert('balances', ['user_id', 'venue_id', 'points'], {
  onConflict: 'on conflict (user_id, venue_id) do update set points = excluded.points',
});

const appendEntries = preparedInsert(
  'point_history',
  [
    'user_id',
    'venue_id',
    'type',
    'amount',
    'balance_after',
    'counterpart_id',
    'source_id',
    'local_day',
    'note',
    'created_at',
  ],
  { serial: true },
);

const TOTALS: Total[] = ['awarded', 'redeemed', 'forfeited', 'customers'];

const addToTotals = preparedInsert('venue_totals', ['venue_id', ...TOTALS], {
  onConflict: `on conflict (venue_id) do update set
    ${TOTALS.map((total) => `${total} = venue_totals.${total} + excluded.${total}`).join()}`,
});

/** 1 when the entry made its person a holder of points, -1 when it emptied their balance. */
export function holderChange({ amount, balance_after }: Entry): number {
  return Number(balance_after > 0) - Number(balance_after - amount > 0);
}

/** In the order of the venues' ids, so that two writes cannot each hold a row that the other needs. */
function changesOfTotals(entries: Entry[]): Totals[] {
  const changes = new Map<string, Totals>();
  for (const entry of entries) {
    const { venue_id } = entry;
    const counted = TOTAL_OF_TYPE[entry.type];
    if (!counted && holderChange(entry) === 0) continue;
    const change = changes.get(venue_id) ?? {
      venue_id,
      awarded: 0,
      redeemed: 0,
      forfeited: 0,
      customers: 0,
    };
    change.customers += holderChange(entry);
    if (counted) change[counted[0]] += counted[1] * entry.amount;
    changes.set(venue_id, change);
  }
  return [...changes.values()].sort((a, b) => (a.venue_id < b.venue_id ? -1 : 1));
}

/** The balance that each move changes. Moves of one person at one venue share theirs. */
async function withBalances(tx: Handle, moves: readonly Move[]): Promise<[Move, Balance][]> {
  const balances = new Map<string, Balance>();
  const pairs = moves.map((move): [Move, Balance] => {
    const { user_id, venue_id } = move;
    const key = `${user_id} ${venue_id}`;
    const balance = balances.get(key) ?? { user_id, venue_id, points: 0 };
    balances.set(key, balance);
    return [move, balance];
  });
  const distinct = [...balances.values()];
  const stored = await storedBalance.each(tx, distinct);
  distinct.forEach((balance, at) => (balance.points = stored[at]?.[0]?.points ?? 0));
  return pairs;
}

/**
 * The only writer of balances, history and totals. It makes the moves one after the other, and gives
 * the row of each. The caller holds the wallets, through `holdWallets`.
 */
export async function makeMoves(tx: Handle, moves: readonly Move[]): Promise<HistoryRow[]> {
  const now = Date.now();
  const changed = new Set<Balance>();
  const entries = (await withBalances(tx, moves)).map(([move, balance]): HistoryRow => {
    balance.points += move.amount;
    if (balance.points < 0) throw new Refusal('not_enough_points');
    changed.add(balance);
    return {
      id: 0,
      user_id: move.user_id,
      venue_id: move.venue_id,
      type: move.type,
      amount: move.amount,
      balance_after: balance.points,
      counterpart_id: move.counterpart_id ?? null,
      source_id: move.source_id ?? null,
      local_day: move.local_day ?? null,
      note: move.note ?? null,
      created_at: move.created_at ?? now,
    };
  });
  await storeBalances(tx, [...changed]);
  const ids = await appendEntries(tx, entries);
  entries.forEach((entry, at) => (entry.id = ids[at] ?? 0));
  await addToTotals(tx, changesOfTotals(entries));
  return entries;
}

export async function movePoints(tx: Handle, move: Move): Promise<HistoryRow> {
  return (await makeMoves(tx, [move]))[0] as HistoryRow;
}
