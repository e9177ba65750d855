import type { AccountDeletion } from '@breakfast/contract';
import { affectsPoints, pointsToForfeit } from '@breakfast/contract/schemas';
import { venueOwnedBy } from '../access/venue-access';
import { lockIfUnchanged } from '../accounts/credentials';
import type { Secrets } from '../accounts/users';
import type { Handle } from '../db/handle';
import { lock } from '../db/locks';
import { Refusal } from '../http/refusal';
import { releaseVenue } from '../venues/owner-leaves';
import { forfeitPoints, readForfeit } from './forfeit';

/** The one write that ends an account. What grows with its age is left to `clearUp`. */
export async function deleteAccount(
  tx: Handle,
  account: Secrets,
  agreed: Omit<AccountDeletion, 'password'>,
): Promise<void> {
  await lock(tx, ['accountDeletions']);
  await lockIfUnchanged(tx, account);
  const forfeit = await readForfeit(tx, account.id);
  const points = pointsToForfeit(forfeit);
  const isAgreed = agreed.forfeitPoints || !affectsPoints(forfeit);
  if (!isAgreed || (agreed.expectedPoints ?? points) !== points)
    throw new Refusal('confirm_forfeit');

  await forfeitPoints(tx, account.id);
  const venue = await venueOwnedBy(tx, account.id);
  const isKept = venue && (await releaseVenue(tx, venue.id)) === 'suspended';
  await tx
    .insertInto('unfinished_deletions')
    .values({ user_id: account.id, venue_id: isKept ? venue.id : null })
    .execute();
  // The database removes the rest with the row: sign-ins, tills, links, reviews, follows, saved places, blocks.
  await tx.deleteFrom('users').where('id', '=', account.id).execute();
}
