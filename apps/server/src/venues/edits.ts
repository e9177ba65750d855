import type { Handle } from '../db/handle';
import type { VenueRow } from '../db/tables/venues';

/** Until a venue is approved, the operator judges all of it. After that, only what could mislead. */
export function awaitsApproval(venue: Pick<VenueRow, 'status' | 'approved_version'>): boolean {
  return venue.status === 'pending' || venue.approved_version === null;
}

/** The operator's console takes none of our locks, so an edit holds the row against an approval. */
export function readForEdit(tx: Handle, id: string): Promise<VenueRow> {
  return tx
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', id)
    .$if(tx.dialect === 'postgres', (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow();
}

export function nextReview(venue: VenueRow): Pick<VenueRow, 'review_version' | 'needs_review'> {
  return { review_version: venue.review_version + 1, needs_review: 1 };
}

/** For a change to photos or products. */
export async function countAsEdit(tx: Handle, id: string): Promise<void> {
  const venue = await readForEdit(tx, id);
  if (!awaitsApproval(venue)) return;
  await tx.updateTable('venues').set(nextReview(venue)).where('id', '=', id).execute();
}

/** The owner's word that the operator should look again. A live venue waits for nobody. */
export async function sendAgain(tx: Handle, id: string): Promise<void> {
  await tx
    .updateTable('venues')
    .set({ needs_review: 1 })
    .where('id', '=', id)
    .where('status', '<>', 'approved')
    .execute();
}
