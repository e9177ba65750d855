import type { Movement, TransferInput } from '@breakfast/contract';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import type { HistoryRow } from '../db/tables/points';
import type { Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';
import { anyVenues, requireActive } from '../venues/access';
import { toTransaction } from './history';
import { makeMoves, type Move } from './move-points';
import { findPeople, holdRecipients, type Person } from './people';

export interface Transfer {
  senderId: string;
  input: TransferInput;
}

function movesOf({ senderId, input }: Transfer, friendId: string): [sent: Move, received: Move] {
  if (friendId === senderId) throw new Refusal('self_transfer');
  const { venueId: venue_id, amount, note } = input;
  return [
    {
      user_id: senderId,
      venue_id,
      type: 'transfer_out',
      amount: -amount,
      counterpart_id: friendId,
      note,
    },
    { user_id: friendId, venue_id, type: 'transfer_in', amount, counterpart_id: senderId, note },
  ];
}

/** Makes the transfers one after the other, with the same few statements however many there are. */
export async function makeTransfers(
  context: Context,
  tx: Handle,
  transfers: readonly Transfer[],
): Promise<Outcome<Movement>[]> {
  const venues = await anyVenues(tx, [...new Set(transfers.map(({ input }) => input.venueId))]);
  venues.forEach(requireActive);
  const friends = await findPeople(
    context,
    tx,
    transfers.map(({ senderId, input }) => ({ callerId: senderId, code: input.toCode })),
  );
  const moves = transfers.flatMap((transfer, at) => movesOf(transfer, (friends[at] as Person).id));
  await holdRecipients(
    tx,
    friends,
    transfers.map(({ senderId }) => senderId),
  );
  const rows = await makeMoves(tx, moves);

  const venueNames = new Map(venues.map(({ id, name }) => [id, name]));
  return friends.map((friend, at) => {
    const sent = rows[2 * at] as HistoryRow;
    const transaction = toTransaction(
      sent,
      venueNames.get(sent.venue_id) ?? '',
      friend.display_name,
    );
    return { answer: { transaction, balance: sent.balance_after }, otherUserId: friend.id };
  });
}
