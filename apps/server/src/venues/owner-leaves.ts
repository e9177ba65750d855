import type { Handle } from '../db/handle';

// A photo can weigh a megabyte, which SQLite overwrites as it deletes.
const PHOTOS_PER_WRITE = 3;

/**
 * One short write's share of removing a venue that never went live and whose owner has left.
 * Any other venue is `kept`.
 */
export async function removeAbandoned(
  tx: Handle,
  id: string,
): Promise<'kept' | 'unfinished' | 'removed'> {
  const abandoned = await tx
    .selectFrom('venues')
    .select('id')
    .where('id', '=', id)
    .where('owner_id', 'is', null)
    .where('approved_version', 'is', null)
    .$if(tx.dialect === 'postgres', (query) => query.forUpdate())
    .executeTakeFirst();
  if (!abandoned) return 'kept';
  const photos = tx.selectFrom('photos').select('id').where('venue_id', '=', id);
  const { numDeletedRows } = await tx
    .deleteFrom('photos')
    .where('id', 'in', photos.limit(PHOTOS_PER_WRITE))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === BigInt(PHOTOS_PER_WRITE)) return 'unfinished';
  await tx.deleteFrom('venues').where('id', '=', id).execute();
  return 'removed';
}

/**
 * Suspends a venue with its balances whole, for the operator to hand on; a trigger clears its private
 * fields. One that never went live is removed, or with many photos left to `removeAbandoned`.
 */
export async function releaseVenue(tx: Handle, id: string): Promise<'removed' | 'suspended'> {
  await tx
    .updateTable('venues')
    .set({ status: 'suspended', owner_id: null })
    .where('id', '=', id)
    .execute();
  return (await removeAbandoned(tx, id)) === 'removed' ? 'removed' : 'suspended';
}
