import type { Handle } from '../db/handle';
import { lock } from '../db/lock';
import { overdueOfUser } from './late-refunds';
import { refund } from './refunds';

/**
 * The start of every write that moves points: locks the wallets and refunds their codes that have run out.
 * The lock also keeps each person's history ids in the order of commit, which push relies on.
 */
export async function holdWallets(tx: Handle, ...userIds: string[]): Promise<void> {
  await lock(tx, ...userIds);
  const now = Date.now();
  for (const userId of userIds) {
    for (const redemption of await overdueOfUser(tx, { userId, now })) {
      await refund(tx, redemption, redemption.expires_at);
    }
  }
}
