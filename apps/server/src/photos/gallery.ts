// Whoever changes a gallery holds its venue's lock.
import { LIMITS, type Photo } from '@breakfast/contract';
import type { Handle } from '../db/handle';
import { invalid, Refusal } from '../http/refusal';
import { deletePhoto, insertPhoto, type PhotoFiles } from './files';
import { photoUrl, thumbnailUrl } from './urls';

function toPhoto(id: string): Photo {
  return { id, url: photoUrl(id), thumbUrl: thumbnailUrl(id) };
}

async function galleryIds(db: Handle, venueId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('photos')
    .select('id')
    .where('venue_id', '=', venueId)
    .where('position', 'is not', null)
    .orderBy('position')
    .execute();
  return rows.map(({ id }) => id);
}

export async function readGallery(db: Handle, venueId: string): Promise<Photo[]> {
  return (await galleryIds(db, venueId)).map(toPhoto);
}

export async function findPhoto(db: Handle, id: string): Promise<Photo | undefined> {
  const row = await db.selectFrom('photos').select('id').where('id', '=', id).executeTakeFirst();
  return row && toPhoto(id);
}

/** Numbers the photos from 0 without gaps, and makes the first the cover. */
async function arrange(
  tx: Handle,
  venueId: string,
  before: string[],
  after: string[],
): Promise<void> {
  for (const [position, id] of after.entries()) {
    if (before[position] === id) continue;
    await tx.updateTable('photos').set({ position }).where('id', '=', id).execute();
  }
  if (before[0] === after[0]) return;
  await tx
    .updateTable('venues')
    .set({ cover_photo_id: after[0] ?? null })
    .where('id', '=', venueId)
    .execute();
}

export async function addToGallery(tx: Handle, venueId: string, files: PhotoFiles): Promise<Photo> {
  const ids = await galleryIds(tx, venueId);
  if (ids.length >= LIMITS.photosPerVenue) {
    throw new Refusal('limit_reached', {
      message: `A venue can have ${LIMITS.photosPerVenue} photos. Delete one first.`,
    });
  }
  const id = await insertPhoto(tx, venueId, ids.length, files);
  await arrange(tx, venueId, ids, [...ids, id]);
  return toPhoto(id);
}

export async function removeFromGallery(tx: Handle, venueId: string, id: string): Promise<void> {
  const ids = await galleryIds(tx, venueId);
  if (!ids.includes(id)) throw new Refusal('not_found');
  await deletePhoto(tx, id);
  const others = ids.filter((other) => other !== id);
  await arrange(tx, venueId, ids, others);
}

/**
 * Photos that are not named follow the others, so a list made before an upload loses nothing.
 * Tells whether the order changed.
 */
export async function reorderGallery(
  tx: Handle,
  venueId: string,
  named: string[],
): Promise<boolean> {
  const ids = await galleryIds(tx, venueId);
  if (named.some((id) => !ids.includes(id))) {
    throw invalid({ photoIds: { key: 'not_listed', values: { options: ids.join(', ') } } });
  }
  const ordered = [...new Set([...named, ...ids])];
  await arrange(tx, venueId, ids, ordered);
  return ordered.some((id, position) => id !== ids[position]);
}
