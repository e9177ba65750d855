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
import { entryFor, storeEntries, type Entry } from './move-points';

export interface Transfer extends TransferInput {
  senderId: string;
  linkId?: string;
}

const readWallets = preparedQuery((db, param: Param<Asking & Transfer>) =>
  selectWallets(
    db,
    param,
    sql`(users.id = ${param('senderId')} or public_code = ${param('toCode')})`,
  ).where('venues.id', '=', param('venueId')),
);

function decideTransfer(
  { senderId, venueId, amount, note, linkId }: Transfer,
  sender: WalletFacts | undefined,
  friend: WalletFacts | undefined,
  now: number,
): [sent: Entry, received: Entry] {
  if (!sender) throw new Refusal('not_signed_in');
  if (!friend?.user_id) throw new Refusal('unknown_code');
  if (friend.user_id === senderId) throw new Refusal('self_transfer');
  const both = { venue_id: venueId, note, source_id: linkId, created_at: now };
  const sent = { ...both, user_id: senderId, counterpart_id: friend.user_id };
  const received = { ...both, user_id: friend.user_id, counterpart_id: senderId };
  return [
    entryFor({ ...sent, type: 'transfer_out', amount: -amount }, sender.points),
    entryFor({ ...received, type: 'transfer_in', amount }, friend.points),
  ];
}

export async function transfer(
  context: Context,
  tx: Handle,
  asked: Transfer,
): Promise<Outcome<Movement>> {
  const { senderId, toCode, linkId } = asked;
  const now = Date.now();
  const wallets = await holdAndRead(tx, { ids: [senderId], code: toCode }, () =>
    readWallets(tx, { ...asked, now, guesser: linkId ? null : senderId }),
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
