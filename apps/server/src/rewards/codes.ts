import type {
  Confirmation,
  RedemptionWithBalance,
  RedemptionWithHolder,
} from '@breakfast/contract';
import { anyVenue, may, requireActive, venueServedBy } from '../access/venue-access';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import type { Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';
import { refuseIfGuessingCodes } from '../points/answers';
import { holdWallets } from '../points/hold-wallets';
import { selectRedemptions, toRedemption, type NamedRedemption } from '../points/redemption-rows';
import { refund } from '../points/refunds';
import { nextUseNumber } from './used-feed';

interface HeldCode extends NamedRedemption {
  display_name: string | null;
  public_code: string | null;
}

function findCode(db: Handle, code: string): Promise<HeldCode> {
  return selectRedemptions(db)
    .leftJoin('users', 'users.id', 'redemptions.user_id')
    .select(['display_name', 'public_code'])
    .where('code', '=', code)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_code'));
}

/** Holds its wallet, so that it ends exactly once. */
async function holdWhileOpen(tx: Handle, { user_id, code }: HeldCode): Promise<void> {
  await holdWallets(tx, user_id);
  const { status } = await findCode(tx, code);
  if (status !== 'open') throw new Refusal(status === 'used' ? 'code_used' : 'code_expired');
}

function withHolder(row: HeldCode): RedemptionWithHolder {
  return { redemption: toRedemption(row, Date.now()), customerName: row.display_name };
}

function toConfirmation(row: HeldCode): Confirmation {
  return { ...withHolder(row), customerCode: row.public_code };
}

export async function readRedemption(
  context: Context,
  db: Handle,
  caller: Caller,
  code: string,
): Promise<RedemptionWithHolder> {
  await refuseIfGuessingCodes(context, db, caller);
  const row = await findCode(db, code);
  const isHolder = row.user_id === caller.id && caller.tillId === null;
  if (isHolder || may(caller, 'serve', await anyVenue(db, row.venue_id))) return withHolder(row);
  throw new Refusal('not_owner');
}

export async function confirmRedemption(
  context: Context,
  tx: Handle,
  caller: Caller,
  code: string,
): Promise<Outcome<Confirmation>> {
  const venue = await venueServedBy(tx, caller);
  await refuseIfGuessingCodes(context, tx, caller);
  const row = await findCode(tx, code);
  if (row.venue_id !== venue.id) throw new Refusal('not_owner');
  requireActive(venue);
  await holdWhileOpen(tx, row);

  const use_number = await nextUseNumber(tx, row.user_id);
  const use = { status: 'used', ended_at: Date.now(), use_number } as const;
  await tx.updateTable('redemptions').set(use).where('id', '=', row.id).execute();
  return { id: row.id, answer: toConfirmation({ ...row, ...use }), notify: [row.user_id] };
}

export async function recallConfirmation(db: Handle, code: string): Promise<Confirmation> {
  return toConfirmation(await findCode(db, code));
}

export async function cancelRedemption(
  context: Context,
  tx: Handle,
  caller: Caller,
  code: string,
): Promise<Outcome<RedemptionWithBalance>> {
  await refuseIfGuessingCodes(context, tx, caller);
  const row = await findCode(tx, code);
  if (row.user_id !== caller.id) throw new Refusal('not_owner');
  await holdWhileOpen(tx, row);

  const now = Date.now();
  const { balance_after: balance } = await refund(tx, row, now);
  const redemption = toRedemption({ ...row, status: 'expired', ended_at: now }, now);
  return { id: row.id, answer: { redemption, balance }, notify: [caller.id] };
}
