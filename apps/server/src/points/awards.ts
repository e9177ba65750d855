import {
  DAY_MS,
  LIMITS,
  localDay,
  type AwardInput,
  type AwardResult,
  type Customer,
} from '@breakfast/contract';
import { sql } from 'kysely';
import { requireActive } from '../access/venue-access';
import { actorOf, type Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { preparedQuery, type Param } from '../db/prepared-query';
import type { HistoryRow } from '../db/tables/points';
import type { Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';
import { refuseIfGuessingCodes } from './answers';
import { findTransaction, toMovement } from './history';
import { holdAndRead, selectWallets, type Asking, type WalletFacts } from './hold-wallets';
import { entryFor, storeEntries, type Entry } from './move-points';
import { currentPoints } from './refunds';

/** The wallet, once for each of the customer's awards and undos of these days. */
interface AwardFacts extends WalletFacts {
  row_id: number | null;
  row_type: HistoryRow['type'] | null;
  source_id: string | null;
  local_day: number | null;
  created_at: number | null;
}

const readFacts = preparedQuery(
  (db, param: Param<Asking & { ownerId: string; code: string; day: number }>) => {
    // From the day at Greenwich, these are all that an award of today can bear in any zone.
    const days = [-2, -1, 0, 1].map((shift) => sql<number>`${param('day')} + ${sql.lit(shift)}`);
    return selectWallets(db, param, sql`public_code = ${param('code')}`)
      .leftJoin('point_history as recent', (join) =>
        join
          .onRef('recent.venue_id', '=', 'venues.id')
          .onRef('recent.user_id', '=', 'users.id')
          .on('local_day', 'in', days),
      )
      .select(['recent.id as row_id', 'type as row_type', 'source_id', 'local_day'])
      .select('recent.created_at')
      .where('owner_id', '=', param('ownerId'));
  },
);

function factsAt(
  db: Handle,
  asked: Asking & { ownerId: string; code: string },
): Promise<AwardFacts[]> {
  return readFacts(db, { ...asked, day: Math.floor(asked.now / DAY_MS) });
}

/** An award is today's by the venue's present clock or by the day that it bears, so moving the pin frees none. */
function awardsLeft(facts: AwardFacts[], now: number): number {
  const undone = new Set(facts.map((row) => row.row_type === 'award_undo' && row.source_id));
  const tries = facts.filter(({ row_type, local_day, created_at, time_zone }) => {
    if (row_type !== 'award' || local_day === null || created_at === null) return false;
    return Math.max(local_day, localDay(time_zone, created_at)) >= localDay(time_zone, now);
  });
  const standing = tries.filter(({ row_id }) => !undone.has(String(row_id)));
  const left = [LIMITS.awardsPerDay - standing.length, LIMITS.awardTriesPerDay - tries.length];
  return Math.max(0, Math.min(...left));
}

export interface Award extends AwardInput {
  giver: Pick<Caller, 'id' | 'tillId'>;
  linkId?: string;
}

function decideAward(asked: Award, wallet: WalletFacts, left: number, now: number): Entry {
  requireActive(wallet);
  if (wallet.user_id === null) throw new Refusal('unknown_code');
  if (wallet.user_id === asked.giver.id) throw new Refusal('own_venue');
  if (left === 0) throw new Refusal('daily_award_limit');
  const move = {
    user_id: wallet.user_id,
    venue_id: wallet.id,
    type: 'award',
    amount: asked.points,
    counterpart_id: asked.giver.id,
    till_id: asked.giver.tillId,
    source_id: asked.linkId,
    local_day: localDay(wallet.time_zone, now),
    note: asked.reason,
    created_at: now,
  } as const;
  return entryFor(move, wallet.points);
}

export async function award(
  context: Context,
  tx: Handle,
  asked: Award,
): Promise<Outcome<AwardResult>> {
  const { giver, customerCode: code, linkId } = asked;
  const now = Date.now();
  const guesser = linkId ? null : actorOf(giver);
  const facts = await holdAndRead(tx, { ids: [], code }, () =>
    factsAt(tx, { ownerId: giver.id, code, now, guesser }),
  );
  const [wallet] = facts;
  if (!wallet) throw new Refusal('not_owner');
  if (wallet.has_misses) await refuseIfGuessingCodes(context, tx, giver);

  const left = awardsLeft(facts, now);
  const row = await storeEntries(tx, decideAward(asked, wallet, left, now));
  const movement = toMovement({ ...row, venue_name: wallet.name, friend_name: null });
  return {
    id: String(row.id),
    answer: { ...movement, awardsLeftToday: left - 1 },
    notify: [row.user_id],
  };
}

/** The answer that an award got when it was made. */
export async function recallAward(
  db: Handle,
  ownerId: string,
  code: string,
  id: string,
): Promise<AwardResult> {
  const row = await findTransaction(db, id);
  const facts = await factsAt(db, { ownerId, code, now: row.created_at, guesser: null });
  const until = facts.filter(({ row_id }) => row_id !== null && row_id <= row.id);
  return { ...toMovement(row), awardsLeftToday: awardsLeft(until, row.created_at) };
}

export async function describeCustomer(
  context: Context,
  db: Handle,
  caller: Caller,
  code: string,
): Promise<Customer> {
  await refuseIfGuessingCodes(context, db, caller);
  const { id, displayName } = await db
    .selectFrom('users')
    .select(['id', 'display_name as displayName'])
    .where('public_code', '=', code)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_code'));
  const now = Date.now();
  const facts = await factsAt(db, { ownerId: caller.id, code, now, guesser: null });
  if (!facts[0]) return { displayName };
  const points = await currentPoints(db, id, facts[0].id);
  return { displayName, points, awardsLeftToday: awardsLeft(facts, now) };
}
