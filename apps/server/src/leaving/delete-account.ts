import { affectsPoints } from '@breakfast/contract/schemas';
import { lockIfUnchanged } from '../accounts/credentials';
import type { Secrets } from '../accounts/users';
import { sendNotice } from '../broadcasts/outbox';
import type { Handle } from '../db/handle';
import { lock } from '../db/lock';
import { Refusal } from '../http/refusal';
import { closeWallet, holdersAt, readForfeit } from '../points/leaving';
import { withdrawReviews } from '../reviews/service';
import { venueOwnedBy } from '../venues/access';

/** The balances stay whole, for the operator to hand to a new owner. Returns who was told. */
async function suspendOwnVenue(tx: Handle, ownerId: string): Promise<string[]> {
  const venue = await venueOwnedBy(tx, ownerId);
  if (!venue) return [];
  await tx
    .updateTable('venues')
    .set({ status: 'suspended', owner_id: null })
    .where('id', '=', venue.id)
    .execute();
  const customerIds = (await holdersAt(tx, venue.id, ownerId)).map(({ userId }) => userId);
  await sendNotice(tx, venue.id, 'owner_left', customerIds);
  return customerIds;
}

/** Returns the customers whose inbox got a message. */
export async function deleteAccount(
  tx: Handle,
  account: Secrets,
  mayForfeit: boolean,
): Promise<string[]> {
  // Leavers change each other's answers, reviews and venues, in no order that all of them could keep.
  await lock(tx, 'leaving');
  await lockIfUnchanged(tx, account);
  if (!mayForfeit && affectsPoints(await readForfeit(tx, account.id))) {
    throw new Refusal('confirm_forfeit');
  }
  await closeWallet(tx, account.id);
  await withdrawReviews(tx, account.id);
  const customerIds = await suspendOwnVenue(tx, account.id);
  // Sign-ins, follows, notices and stored answers go with the row.
  await tx.deleteFrom('users').where('id', '=', account.id).execute();
  return customerIds;
}
