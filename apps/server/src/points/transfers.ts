import type { Movement, TransferInput } from '@breakfast/contract';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import type { Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';
import { anyVenue, requireActive } from '../venues/access';
import { toTransaction } from './history';
import { movePoints } from './move-points';
import { findPerson, holdRecipient } from './people';

export async function transfer(
  context: Context,
  tx: Handle,
  senderId: string,
  { venueId, toCode, amount, note }: TransferInput,
): Promise<Outcome<Movement>> {
  const venue = await anyVenue(tx, venueId);
  requireActive(venue);
  const friend = await findPerson(context, tx, senderId, toCode);
  if (friend.id === senderId) throw new Refusal('self_transfer');
  await holdRecipient(tx, friend, toCode, senderId);

  const sent = await movePoints(tx, {
    user_id: senderId,
    venue_id: venueId,
    type: 'transfer_out',
    amount: -amount,
    counterpart_id: friend.id,
    note,
  });
  await movePoints(tx, {
    user_id: friend.id,
    venue_id: venueId,
    type: 'transfer_in',
    amount,
    counterpart_id: senderId,
    note,
    created_at: sent.created_at,
  });
  return {
    answer: {
      transaction: toTransaction(sent, venue.name, friend.display_name),
      balance: sent.balance_after,
    },
    otherUserId: friend.id,
  };
}
