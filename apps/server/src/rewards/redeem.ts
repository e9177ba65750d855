import { LIMITS, type RedemptionInput, type RedemptionWithBalance } from '@breakfast/contract';
import { sql } from 'kysely';
import { requireActive } from '../access/venue-access';
import type { Handle } from '../db/handle';
import { preparedQuery, type Param } from '../db/prepared-query';
import type { RedemptionRow } from '../db/tables/points';
import type { Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';
import { holdAndRead, selectWallets, type Asking } from '../points/hold-wallets';
import { entryFor, storeEntries, type Entry } from '../points/move-points';
import { selectRedemptions, toRedemption } from '../points/redemption-rows';
import { newCode, newId } from '../random';

const readFacts = preparedQuery((db, param: Param<Asking & { userId: string; rewardId: string }>) =>
  selectWallets(db, param, sql`users.id = ${param('userId')}`)
    .innerJoin('rewards', 'rewards.venue_id', 'venues.id')
    .select(['title', 'cost', 'active'])
    .where('rewards.id', '=', param('rewardId')),
);

type Facts = Awaited<ReturnType<typeof readFacts>>[number];

function decideRedemption(seen: RedemptionInput, facts: Facts, id: string, now: number): Entry {
  const { user_id, id: venue_id, title, cost } = facts;
  if (user_id === null) throw new Refusal('not_signed_in');
  requireActive(facts);
  if (!facts.active) throw new Refusal('reward_inactive');
  if ((seen.cost ?? cost) !== cost || (seen.title ?? title) !== title)
    throw new Refusal('cost_changed');
  const source = { source_id: id, note: title, created_at: now };
  return entryFor({ user_id, venue_id, type: 'redeem', amount: -cost, ...source }, facts.points);
}

export async function redeem(
  tx: Handle,
  userId: string,
  input: RedemptionInput,
): Promise<Outcome<RedemptionWithBalance>> {
  const [id, now] = [newId(), Date.now()];
  const [facts] = await holdAndRead(tx, { ids: [userId] }, () =>
    readFacts(tx, { userId, rewardId: input.rewardId, now, guesser: null }),
  );
  if (!facts) throw new Refusal('not_found');

  const paid = await storeEntries(tx, decideRedemption(input, facts, id, now));
  const row: RedemptionRow = {
    id,
    code: newCode('redemption'),
    user_id: userId,
    venue_id: facts.id,
    reward_id: input.rewardId,
    title: facts.title,
    cost: facts.cost,
    status: 'open',
    created_at: now,
    expires_at: now + LIMITS.redemptionMs,
    ended_at: null,
    use_number: null,
  };
  await tx.insertInto('redemptions').values(row).execute();
  const redemption = toRedemption({ ...row, venue_name: facts.name, venue_active: 1 }, now);
  return { id, answer: { redemption, balance: paid.balance_after }, notify: [userId] };
}

/** The answer that a redemption got when it was made. */
export async function recallRedemption(db: Handle, id: string): Promise<RedemptionWithBalance> {
  const row = await selectRedemptions(db)
    .innerJoin('point_history as paid', 'paid.source_id', 'redemptions.id')
    .select('balance_after')
    .where('redemptions.id', '=', id)
    .where('paid.type', '=', 'redeem')
    .executeTakeFirstOrThrow();
  const made = { ...row, status: 'open', ended_at: null, venue_active: 1 } as const;
  return { redemption: toRedemption(made, row.created_at), balance: row.balance_after };
}
