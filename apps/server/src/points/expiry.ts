import type { Context } from '../context';
import { holdWallets } from './hold-wallets';
import { selectOverdue } from './late-refunds';

const BATCH = 200;

/** The scheduled job. Any number of nodes may run it: whoever holds a wallet first does its refunds. */
export async function refundOverdueCodes({ database, push }: Context): Promise<void> {
  for (;;) {
    const overdue = await selectOverdue(database.read, Date.now()).limit(BATCH).execute();
    const userIds = [...new Set(overdue.map((redemption) => redemption.user_id))];
    for (const userId of userIds) {
      await database.write((tx) => holdWallets(tx, userId));
      push.notifyUsers(userId);
    }
    if (overdue.length < BATCH) return;
  }
}
