import type { Movement, TransferInput } from '@breakfast/contract';
import { sql } from 'kysely';
import { requireActive } from '../access/venue-access';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { preparedQuery, type Param } from '../db/prepared-query';
import type { Outcome } from '../http/idempotency';
import { Refusal } from '../http/refusal';
import { refuseIfGuessingCodes } from './answers';
import { toMovement } from './history';
import { holdAndRead, selectWallets, type Asking, type WalletFacts } from './hold-wallets';
import { entryFor, storeEntries, type Entry, type Move } from './move-points';

export interface Transfer extends TransferInput {
  senderId: string;
  linkId?: string;
}

const readWallets = preparedQuery(
  (db, param: Param<Asking & Pick<Transfer, 'senderId' | 'toCode' | 'venueId'>>) =>
    selectWallets(
      db,
      param,
      sql`(users.id = ${param('senderId')} or public_code = ${param('toCode')})`,
    ).where('venues.id', '=', param('venueId')),
);

function decideTransfer(
  { senderId, venueId: venue_id, amount, note, linkId: source_id }: Transfer,
  sender: WalletFacts | undefined,
  friend: WalletFacts | undefined,
  now: number,
): [sent: Entry, received: Entry] {
  if (!sender) throw new Refusal('not_signed_in');
  if (!friend?.user_id) throw new Refusal('unknown_code');
  if (friend.user_id === senderId) throw new Refusal('self_transfer');
  const side = (
    type: Move['type'],
    amount: number,
    user_id: string,
    counterpart_id: string,
  ): Move => ({
    type,
    amount,
    user_id,
    counterpart_id,
    venue_id,
    note,
    source_id,
    created_at: now,
  });
  return [
    entryFor(side('transfer_out', -amount, senderId, friend.user_id), sender.points),
    entryFor(side('transfer_in', amount, friend.user_id, senderId), friend.points),
  ];
}

export async function transfer(
  context: Context,
  tx: Handle,
  asked: Transfer,
): Promise<Outcome<Movement>> {
  const { senderId, toCode, venueId, linkId } = asked;
  const now = Date.now();
  const wallets = await holdAndRead(tx, { ids: [senderId], code: toCode }, () =>
    readWallets(tx, { senderId, toCode, venueId, now, guesser: linkId ? null : senderId }),
  );
  const [venue] = wallets;
  if (!venue) throw new Refusal('not_found');
  requireActive(venue);
  if (venue.has_misses) await refuseIfGuessingCodes(context, tx, { id: senderId, tillId: null });

  const sender = wallets.find((wallet) => wallet.user_id === senderId);
  const friend = wallets.find((wallet) => wallet.public_code === toCode);
  const [sent, received] = decideTransfer(asked, sender, friend, now);
  const row = await storeEntries(tx, sent, received);
  const names = { venue_name: venue.name, friend_name: friend?.display_name ?? null };
  return {
    id: String(row.id),
    answer: toMovement({ ...row, ...names }),
    notify: [senderId, received.user_id],
  };
}
