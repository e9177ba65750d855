import {
  LIMITS,
  localDay,
  type AwardInput,
  type AwardResult,
  type Customer,
  type Movement,
} from '@breakfast/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { prepared } from '../db/prepared';
import type { HistoryRow } from '../db/tables/points';
import type { Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';
import { requireActive, venueOwnedBy, type VenueStanding } from '../venues/access';
import { selectHistory, toTransaction } from './history';
import { holdWallets } from './hold-wallets';
import { currentPoints } from './late-refunds';
import { movePoints } from './move-points';
import { findPerson, holdRecipients } from './people';

// An undoing carries its award's day, and so frees that day's slot.
const countAwards = prepared((db, values: { userId: string; venueId: string; day: number }) =>
  db
    .selectFrom('point_history')
    .select(sql<number>`coalesce(sum(case type when 'award' then 1 else -1 end), 0)`.as('awards'))
    .where('user_id', '=', values.userId)
    .where('venue_id', '=', values.venueId)
    .where('local_day', '=', values.day),
);

async function awardsLeft(
  db: Handle,
  userId: string,
  venueId: string,
  day: number,
): Promise<number> {
  const [count] = await countAwards(db, { userId, venueId, day });
  return LIMITS.awardsPerDay - (count?.awards ?? 0);
}

export async function tillOf(db: Handle, callerId: string): Promise<VenueStanding> {
  const venue = await venueOwnedBy(db, callerId);
  if (!venue) throw new Refusal('not_owner');
  return venue;
}

export async function describeCustomer(
  context: Context,
  db: Handle,
  callerId: string,
  code: string,
): Promise<Customer> {
  const { id, display_name: displayName } = await findPerson(context, db, callerId, code);
  const venue = await venueOwnedBy(db, callerId);
  if (!venue) return { displayName };
  return {
    displayName,
    points: await currentPoints(db, id, venue.id),
    awardsLeftToday: await awardsLeft(db, id, venue.id, localDay(venue.time_zone, Date.now())),
  };
}

export async function award(
  context: Context,
  tx: Handle,
  callerId: string,
  input: AwardInput,
): Promise<Outcome<AwardResult>> {
  const venue = await tillOf(tx, callerId);
  requireActive(venue);
  const customer = await findPerson(context, tx, callerId, input.customerCode);
  if (customer.id === callerId) throw new Refusal('own_venue');
  await holdRecipients(tx, [customer]);

  const today = localDay(venue.time_zone, Date.now());
  const left = await awardsLeft(tx, customer.id, venue.id, today);
  if (left <= 0) throw new Refusal('daily_award_limit');
  const row = await movePoints(tx, {
    user_id: customer.id,
    venue_id: venue.id,
    type: 'award',
    amount: input.points,
    counterpart_id: callerId,
    local_day: today,
    note: input.reason,
  });
  return {
    answer: {
      transaction: toTransaction(row, venue.name),
      balance: row.balance_after,
      awardsLeftToday: left - 1,
    },
    otherUserId: customer.id,
  };
}

/** For each of the awards among the rows that can still be undone, until when. */
export async function undoDeadlines(db: Handle, rows: HistoryRow[]): Promise<Map<string, number>> {
  const deadlines = new Map<string, number>();
  for (const { id, type, created_at } of rows) {
    const deadline = created_at + LIMITS.undoMs;
    if (type === 'award' && Date.now() < deadline) deadlines.set(String(id), deadline);
  }
  if (deadlines.size === 0) return deadlines;
  const undoings = await selectHistory(db)
    .where('source_id', 'in', [...deadlines.keys()])
    .where('type', '=', 'award_undo')
    .execute();
  for (const { source_id } of undoings) deadlines.delete(source_id ?? '');
  return deadlines;
}

export async function undoAward(
  tx: Handle,
  callerId: string,
  transactionId: string,
): Promise<Outcome<Movement>> {
  const venue = await tillOf(tx, callerId);
  const awarded =
    /^[1-9]\d{0,14}$/.test(transactionId) &&
    (await selectHistory(tx)
      .where('id', '=', Number(transactionId))
      .where('type', '=', 'award')
      .executeTakeFirst());
  if (!awarded) throw new Refusal('not_found');
  if (awarded.venue_id !== venue.id) throw new Refusal('not_owner');

  await holdWallets(tx, awarded.user_id);
  if (!(await undoDeadlines(tx, [awarded])).has(transactionId)) throw new Refusal('undo_closed');
  const row = await movePoints(tx, {
    user_id: awarded.user_id,
    venue_id: venue.id,
    type: 'award_undo',
    amount: -awarded.amount,
    counterpart_id: callerId,
    source_id: transactionId,
    local_day: awarded.local_day,
    note: awarded.note,
  });
  return {
    answer: { transaction: toTransaction(row, venue.name), balance: row.balance_after },
    otherUserId: awarded.user_id,
  };
}
