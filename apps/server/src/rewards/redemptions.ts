import {
  LIMITS,
  type RedemptionInput,
  type RedemptionWithBalance,
  type RedemptionWithHolder,
} from '@breakfast/contract';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import type { RedemptionRow } from '../db/tables/points';
import { codeGuesser, refuseIfGuessing } from '../http/guess-limit';
import type { Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';
import { tillOf } from '../points/awards';
import { namesOf } from '../points/history';
import { holdWallets } from '../points/hold-wallets';
import { movePoints } from '../points/move-points';
import { refund } from '../points/refunds';
import { newCode, newId } from '../random';
import { anyVenue, requireActive } from '../venues/access';
import { toRedemption } from './redemption-rows';
import { lastUseNumber } from './used-feed';

export async function redeem(
  tx: Handle,
  userId: string,
  input: RedemptionInput,
): Promise<Outcome<RedemptionWithBalance>> {
  const reward = await tx
    .selectFrom('rewards')
    .selectAll()
    .where('id', '=', input.rewardId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const venue = await anyVenue(tx, reward.venue_id);
  requireActive(venue);
  if (!reward.active) throw new Refusal('reward_inactive');
  if ((input.cost ?? reward.cost) !== reward.cost) throw new Refusal('cost_changed');
  await holdWallets(tx, userId);

  const id = newId();
  const paid = await movePoints(tx, {
    user_id: userId,
    venue_id: venue.id,
    type: 'redeem',
    amount: -reward.cost,
    source_id: id,
    note: reward.title,
  });
  const row = await tx
    .insertInto('redemptions')
    .values({
      id,
      code: newCode('redemption'),
      user_id: userId,
      venue_id: venue.id,
      reward_id: reward.id,
      title: reward.title,
      cost: reward.cost,
      status: 'open',
      created_at: paid.created_at,
      expires_at: paid.created_at + LIMITS.redemptionMs,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return {
    answer: {
      redemption: toRedemption(row, venue.name, paid.created_at),
      balance: paid.balance_after,
    },
  };
}

function redemptionWith(db: Handle, code: string): Promise<RedemptionRow> {
  return db
    .selectFrom('redemptions')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_code'));
}

async function findRedemption(
  context: Context,
  db: Handle,
  callerId: string,
  code: string,
): Promise<RedemptionRow> {
  await refuseIfGuessing(context, db, codeGuesser(callerId));
  return redemptionWith(db, code);
}

/** Holds its wallet, so that it ends exactly once. */
async function holdWhileOpen(tx: Handle, { user_id, code }: RedemptionRow): Promise<void> {
  await holdWallets(tx, user_id);
  const { status } = await redemptionWith(tx, code);
  if (status !== 'open') throw new Refusal(status === 'used' ? 'code_used' : 'code_expired');
}

async function withHolder(
  db: Handle,
  row: RedemptionRow,
  venueName: string,
): Promise<RedemptionWithHolder> {
  const names = await namesOf(db, 'users', [row.user_id]);
  return {
    redemption: toRedemption(row, venueName, Date.now()),
    customerName: names.get(row.user_id) ?? null,
  };
}

export async function readRedemption(
  context: Context,
  db: Handle,
  callerId: string,
  code: string,
): Promise<RedemptionWithHolder> {
  const row = await findRedemption(context, db, callerId, code);
  const venue = await anyVenue(db, row.venue_id);
  if (row.user_id !== callerId && venue.owner_id !== callerId) throw new Refusal('not_owner');
  return withHolder(db, row, venue.name);
}

export async function confirmRedemption(
  context: Context,
  tx: Handle,
  callerId: string,
  code: string,
): Promise<Outcome<RedemptionWithHolder>> {
  const venue = await tillOf(tx, callerId);
  const row = await findRedemption(context, tx, callerId, code);
  if (row.venue_id !== venue.id) throw new Refusal('not_owner');
  requireActive(venue);
  await holdWhileOpen(tx, row);

  const use = {
    status: 'used',
    ended_at: Date.now(),
    use_number: (await lastUseNumber(tx, row.user_id)) + 1,
  } as const;
  await tx.updateTable('redemptions').set(use).where('id', '=', row.id).execute();
  return { answer: await withHolder(tx, { ...row, ...use }, venue.name), otherUserId: row.user_id };
}

export async function cancelRedemption(
  context: Context,
  tx: Handle,
  callerId: string,
  code: string,
): Promise<Outcome<RedemptionWithBalance>> {
  const row = await findRedemption(context, tx, callerId, code);
  if (row.user_id !== callerId) throw new Refusal('not_owner');
  await holdWhileOpen(tx, row);

  const now = Date.now();
  const { balance_after: balance } = await refund(tx, row, now);
  const { name } = await anyVenue(tx, row.venue_id);
  return {
    answer: {
      redemption: toRedemption({ ...row, status: 'expired', ended_at: now }, name, now),
      balance,
    },
  };
}
