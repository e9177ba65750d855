import type { Handle } from '../db/handle';
import { readForEdit } from './edits';

/**
 * A venue that never went live goes with its owner, photos and all. Any other is suspended with its
 * balances whole, for the operator to hand on; a trigger clears its private fields.
 */
export async function releaseVenue(tx: Handle, id: string): Promise<'removed' | 'suspended'> {
  const venue = await readForEdit(tx, id);
  if (venue.approved_version === null) {
    // Triggers remove what hangs on it.
    await tx.deleteFrom('venues').where('id', '=', id).execute();
    return 'removed';
  }
  await tx
    .updateTable('venues')
    .set({ status: 'suspended', owner_id: null })
    .where('id', '=', id)
    .execute();
  return 'suspended';
}
