import type { TransactionType } from '@breakfast/contract';
import type { Handle } from '../db/handle';
import { preparedQuery, type Param } from '../db/prepared-query';
import { nextSerialSql } from '../db/serials';
import type { Tables } from '../db/tables';
import type { HistoryRow } from '../db/tables/points';
import { Refusal } from '../http/refusal';

export type Entry = Omit<HistoryRow, 'id'>;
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

/** The row of history for a move on a balance of `points`. */
export function entryFor(move: Move, points: number): Entry {
  if (points + move.amount < 0) throw new Refusal('not_enough_points');
  return {
    user_id: move.user_id,
    venue_id: move.venue_id,
    type: move.type,
    amount: move.amount,
    balance_after: points + move.amount,
    counterpart_id: move.counterpart_id ?? null,
    source_id: move.source_id ?? null,
    local_day: move.local_day ?? null,
    till_id: move.till_id ?? null,
    note: move.note ?? null,
    created_at: move.created_at ?? Date.now(),
  };
}

/** 1 when the entry made its person a holder of points, -1 when it emptied their balance. */
export function holderChange({ amount, balance_after }: Entry): number {
  return Number(balance_after > 0) - Number(balance_after - amount > 0);
}

/** Null for most transfers, which then leave the venue's row unlocked. */
function changeOfTotals(entries: [Entry, ...Entry[]]): Totals | null {
  const change = { awarded: 0, redeemed: 0, forfeited: 0, customers: 0 };
  for (const entry of entries) {
    const counted = TOTAL_OF_TYPE[entry.type];
    if (counted) change[counted[0]] += counted[1] * entry.amount;
    change.customers += holderChange(entry);
  }
  return Object.values(change).some(Boolean) ? { venue_id: entries[0].venue_id, ...change } : null;
}

const COLUMNS = [
  'user_id',
  'venue_id',
  'type',
  'amount',
  'balance_after',
  'counterpart_id',
  'source_id',
  'local_day',
  'till_id',
  'note',
  'created_at',
] as const;
const TOTALS = ['awarded', 'redeemed', 'forfeited', 'customers'] as const;

const SET_BALANCE = 'on conflict (user_id, venue_id) do update set points = excluded.points';
const ADD_TO_TOTALS = `on conflict (venue_id) do update set
  ${TOTALS.map((total) => `${total} = venue_totals.${total} + excluded.${total}`).join()}`;

// One statement, since on PostgreSQL the round trips are the cost.
const STORE_ALL = `
  with entries as (select * from json_populate_recordset(null::point_history, $1)),
  balanced as (insert into balances select user_id, venue_id, balance_after from entries ${SET_BALANCE}),
  totalled as (insert into venue_totals
    select * from json_populate_recordset(null::venue_totals, $2) ${ADD_TO_TOTALS})
  insert into point_history (id, ${COLUMNS.join()})
  select ${nextSerialSql('postgres', 'point_history')}, ${COLUMNS.join()} from entries returning id`;

const STORE_BALANCE = `insert into balances values (?, ?, ?) ${SET_BALANCE}`;
const STORE_TOTALS = `insert into venue_totals values (?, ?, ?, ?, ?) ${ADD_TO_TOTALS}`;
const STORE_ENTRY = `insert into point_history (id, ${COLUMNS.join()})
  values (${nextSerialSql('sqlite', 'point_history')}, ${COLUMNS.map(() => '?').join()})`;

/**
 * The only writer of balances, history and totals. The entries are of one venue and of different people,
 * whose wallets the caller holds. Gives the row of the first.
 */
export async function storeEntries(
  { dialect, raw }: Handle,
  ...entries: [Entry, ...Entry[]]
): Promise<HistoryRow> {
  const totals = changeOfTotals(entries);
  const ids: number[] = [];
  if (dialect === 'postgres') {
    const values = [JSON.stringify(entries), JSON.stringify(totals ? [totals] : [])];
    const { rows } = await raw.query<{ id: number }>(STORE_ALL, values, true);
    ids.push(...rows.map(({ id }) => id));
  } else {
    for (const entry of entries) {
      await raw.query(STORE_BALANCE, [entry.user_id, entry.venue_id, entry.balance_after], true);
      const values = COLUMNS.map((column) => entry[column]);
      ids.push(Number((await raw.query(STORE_ENTRY, values, true)).insertId));
    }
    if (totals)
      await raw.query(STORE_TOTALS, [totals.venue_id, ...TOTALS.map((name) => totals[name])], true);
  }
  return { ...entries[0], id: Math.min(...ids) };
}

const findBalance = preparedQuery((db, param: Param<{ user_id: string; venue_id: string }>) =>
  db
    .selectFrom('balances')
    .select('points')
    .where('user_id', '=', param('user_id'))
    .where('venue_id', '=', param('venue_id')),
);

export async function storedPoints(db: Handle, user_id: string, venue_id: string): Promise<number> {
  return (await findBalance(db, { user_id, venue_id }))[0]?.points ?? 0;
}

/** For a write that has not read the balance yet. */
export async function movePoints(tx: Handle, move: Move): Promise<HistoryRow> {
  return storeEntries(tx, entryFor(move, await storedPoints(tx, move.user_id, move.venue_id)));
}
