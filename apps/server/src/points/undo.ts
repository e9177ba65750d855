import { LIMITS, type Movement } from '@breakfast/contract';
import { venueServedBy } from '../access/venue-access';
import type { Caller } from '../accounts/sessions';
import type { Handle } from '../db/handle';
import type { Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';
import { findTransaction, selectHistory, toMovement } from './history';
import { holdWallets } from './hold-wallets';
import { movePoints } from './move-points';

/** Those of the awards, one at least, that were undone. */
export async function undoneAmong(db: Handle, awardIds: string[]): Promise<Set<string | null>> {
  const undos = await selectHistory(db)
    .where('source_id', 'in', awardIds)
    .where('type', '=', 'award_undo')
    .execute();
  return new Set(undos.map((undo) => undo.source_id));
}

export async function undoAward(
  tx: Handle,
  caller: Caller,
  id: string,
): Promise<Outcome<Movement>> {
  const venue = await venueServedBy(tx, caller);
  const awarded = await findTransaction(tx, id);
  const { user_id, venue_id, local_day, note } = awarded;
  if (awarded.type !== 'award') throw new Refusal('not_found');
  const isAnothers = caller.tillId !== null && caller.tillId !== awarded.till_id;
  if (venue_id !== venue.id || isAnothers) throw new Refusal('not_owner');

  await holdWallets(tx, user_id);
  const isLate = Date.now() >= awarded.created_at + LIMITS.undoMs;
  if (isLate || (await undoneAmong(tx, [id])).has(id)) throw new Refusal('undo_closed');
  await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', user_id)
    .executeTakeFirstOrThrow(() => new Refusal('customer_left'));

  const row = await movePoints(tx, {
    user_id,
    venue_id,
    type: 'award_undo',
    amount: -awarded.amount,
    counterpart_id: caller.id,
    till_id: caller.tillId,
    source_id: id,
    local_day,
    note,
  });
  return { id, answer: toMovement({ ...awarded, ...row }), notify: [user_id] };
}
