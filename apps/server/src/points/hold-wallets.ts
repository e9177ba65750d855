import type { Handle } from '../db/handle';
import { lock } from '../db/lock';
import { overdueOfUser } from './late-refunds';
import { refund } from './refunds';

/**
 * The start of every write that moves points: locks the wallets and refunds their codes that have run out.
 * The lock also keeps each person's history ids in the order of commit, which push relies on.
 */
export async function holdWallets(tx: Handle, ...userIds: string[]): Promise<void> {
  const distinct = [...new Set(userIds)];
  await lock(tx, ...distinct);
  const now = Date.now();
  const overdue = await overdueOfUser.each(
    tx,
    distinct.map((userId) => ({ userId, now })),
  );
  for (const redemption of overdue.flat()) await refund(tx, redemption, redemption.expires_at);
}
