import type { Forfeit } from '@breakfast/contract';
import type { Handle } from '../db/handle';
import { blankAnswersAbout } from '../http/idempotency';
import { venueOwnedBy } from '../venues/access';
import { holdWallets } from './hold-wallets';
import { OPEN, owedAt } from './late-refunds';
import { movePoints } from './move-points';
import { refund } from './refunds';
import { balancesOfUser, openRedemptionsOfUser } from './wallet';

/** Everyone but the owner who holds points at a venue, in their balance or in an open code. */
export async function holdersAt(
  db: Handle,
  venueId: string,
  ownerId: string,
): Promise<{ userId: string; points: number }[]> {
  const held = db
    .selectFrom('balances')
    .select(['user_id', 'points'])
    .where('venue_id', '=', venueId)
    .where('points', '>', 0)
    .unionAll(
      db
        .selectFrom('redemptions')
        .select(['user_id', 'cost as points'])
        .where('status', '=', OPEN)
        .where('venue_id', '=', venueId),
    );
  return db
    .selectFrom(held.as('held'))
    .select(({ fn }) => ['user_id as userId', fn.sum<number>('points').as('points')])
    .where('user_id', '<>', ownerId)
    .groupBy('user_id')
    .execute();
}

/** What deleting the account would cost its holder, and the customers of its venue. */
export async function readForfeit(db: Handle, userId: string): Promise<Forfeit> {
  const open = await openRedemptionsOfUser(db, { userId });
  const balances = (await balancesOfUser(db, { userId }))
    .map(({ venue_id, name, points }) => ({
      venueId: venue_id,
      venueName: name,
      points: points + owedAt(venue_id, open),
    }))
    .filter(({ points }) => points > 0);
  const venue = await venueOwnedBy(db, userId);
  if (!venue) return { balances, ownVenue: null };
  const holders = await holdersAt(db, venue.id, userId);
  const points = holders.reduce((sum, holder) => sum + holder.points, 0);
  return { balances, ownVenue: { name: venue.name, customers: holders.length, points } };
}

async function blankNotes(tx: Handle, userId: string): Promise<void> {
  const blank = tx.updateTable('point_history').set({ note: null }).where('note', 'is not', null);
  const friends = tx
    .selectFrom('point_history')
    .select('counterpart_id')
    .where('user_id', '=', userId)
    .where('type', '=', 'transfer_out');
  await blank
    .where('user_id', 'in', friends)
    .where('type', '=', 'transfer_in')
    .where('counterpart_id', '=', userId)
    .execute();
  await blank.where('user_id', '=', userId).execute();
  // A note that a friend wrote to the leaver is the friend's, and stays.
  await blankAnswersAbout(
    tx,
    userId,
    (field, holder) =>
      field === 'counterpartName' ||
      field === 'customerName' ||
      (field === 'note' && holder.type === 'award'),
  );
}

/** Refunds open codes, forfeits every balance, and blanks what the history says of the person. */
export async function closeWallet(tx: Handle, userId: string): Promise<void> {
  await holdWallets(tx, userId);
  for (const redemption of await openRedemptionsOfUser(tx, { userId }))
    await refund(tx, redemption, Date.now());
  for (const { venue_id, points } of await balancesOfUser(tx, { userId })) {
    if (points > 0)
      await movePoints(tx, { user_id: userId, venue_id, type: 'forfeit', amount: -points });
  }
  await blankNotes(tx, userId);
}
