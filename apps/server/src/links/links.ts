// A link moves nothing until it is accepted. Then it is an ordinary transfer or award.
import { LIMITS, type Movement, type NewPointLink, type PointLinkInput } from '@breakfast/contract';
import { anyVenue, requireActive, venueServedBy } from '../access/venue-access';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { lock, lockAccounts } from '../db/locks';
import type { Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';
import { award } from '../points/awards';
import { selectHistory, toMovement } from '../points/history';
import { currentPoints } from '../points/refunds';
import { transfer } from '../points/transfers';
import { digest, newCode } from '../random';
import { changeIfOpen, endedRefusal, findLink, insertLink, selectOpenLinks } from './link-rows';

/** The token may have ended since it was checked, and a link made now would outlive what ended it. */
async function requireSignedIn(tx: Handle, { tokenHash }: Caller): Promise<void> {
  await tx
    .selectFrom('sessions')
    .select('user_id')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
}

export async function makeLink(
  tx: Handle,
  caller: Caller,
  input: PointLinkInput,
): Promise<Outcome<NewPointLink>> {
  const { kind, amount, note } = input;
  if (kind === 'gift' && caller.tillId !== null) throw new Refusal('not_owner');
  const venue =
    input.kind === 'gift' ? await anyVenue(tx, input.venueId) : await venueServedBy(tx, caller);
  requireActive(venue);
  await lock(tx, ['account', caller.id]);
  if (caller.tillId !== null) await lock(tx, ['venue', venue.id]);
  await requireSignedIn(tx, caller);

  const open = await selectOpenLinks(tx)
    .select(['venue_id', 'amount'])
    .where('maker_id', '=', caller.id)
    .where('kind', '=', kind)
    .execute();
  if (kind === 'gift') {
    const here = open.filter((link) => link.venue_id === venue.id);
    const promised = here.reduce((sum, link) => sum + link.amount, amount);
    if (promised > (await currentPoints(tx, caller.id, venue.id)))
      throw new Refusal('not_enough_points');
  }
  if (open.length >= LIMITS.openLinks) {
    const message = `${LIMITS.openLinks} links are still open. Cancel some first.`;
    throw new Refusal('limit_reached', { message });
  }

  const maker = { maker_id: caller.id, till_id: caller.tillId };
  const link = await insertLink(tx, { kind, venue_id: venue.id, amount, note, ...maker });
  return { id: link.id, answer: link };
}

/** For a repeat of `makeLink`: the first code was never stored, so it gives way to a fresh one. */
export async function renewLinkCode(tx: Handle, id: string): Promise<NewPointLink> {
  const link = await findLink(tx, { id });
  const code = newCode('link');
  if (!(await changeIfOpen(tx, link, { code_hash: digest(code) })))
    throw await endedRefusal(tx, id);
  return { id, code, expiresAt: link.expires_at };
}

/** One that has expired or is cancelled already counts as done. */
export async function cancelLink(tx: Handle, caller: Caller, id: string): Promise<void> {
  const link = await findLink(tx, { id });
  const isMaker = link.maker_id === caller.id && (caller.tillId ?? link.till_id) === link.till_id;
  if (!isMaker) throw new Refusal('not_owner');
  if (await changeIfOpen(tx, link, { status: 'cancelled', note: null })) return;
  const refusal = await endedRefusal(tx, id);
  if (refusal.code === 'code_used') throw refusal;
}

/** The receiver's side of what a link moved. */
export async function readAcceptance(db: Handle, linkId: string): Promise<Movement> {
  const row = await selectHistory(db)
    .where('source_id', '=', linkId)
    .where('type', 'in', ['award', 'transfer_in'])
    .executeTakeFirstOrThrow();
  return toMovement(row);
}

/** A refusal of the transfer or the award undoes the whole write, and so leaves the link open. */
export async function acceptLink(
  context: Context,
  tx: Handle,
  receiverId: string,
  code: string,
): Promise<Outcome<Movement>> {
  const link = await findLink(tx, { code });
  const { id: linkId, maker_id: makerId, amount, note } = link;
  await lockAccounts(tx, [makerId, receiverId]);
  if (!(await changeIfOpen(tx, link, { status: 'used', note: null })))
    throw await endedRefusal(tx, linkId);
  const { public_code: toCode } = await tx
    .selectFrom('users')
    .select('public_code')
    .where('id', '=', receiverId)
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));

  const gift = { senderId: makerId, venueId: link.venue_id, toCode, amount, note };
  const giver = { id: makerId, tillId: link.till_id };
  const { notify } = await (link.kind === 'gift'
    ? transfer(context, tx, { ...gift, linkId })
    : award(context, tx, { giver, customerCode: toCode, points: amount, reason: note, linkId }));
  return { id: linkId, answer: await readAcceptance(tx, linkId), notify };
}
