// Whoever changes a gallery holds its venue's lock.
import { LIMITS, type Photo } from '@breakfast/contract';
import type { Handle } from '../db/handle';
import { invalid, Refusal } from '../http/refusal';
import { deletePhoto, insertPhoto, type PhotoFiles } from './files';
import { photoUrl, thumbnailUrl } from './urls';

function toPhoto(id: string): Photo {
  return { id, url: photoUrl(id), thumbUrl: thumbnailUrl(id) };
}

/** In their order. A deletion leaves a gap in the positions. */
function galleryOf(db: Handle, venueId: string): Promise<{ id: string; position: number }[]> {
  return db
    .selectFrom('photos')
    .select(['id', 'position'])
    .where('venue_id', '=', venueId)
    .where('position', 'is not', null)
    .orderBy('position')
    .$narrowType<{ position: number }>()
    .execute();
}

export async function readGallery(db: Handle, venueId: string): Promise<Photo[]> {
  return (await galleryOf(db, venueId)).map(({ id }) => toPhoto(id));
}

export async function findPhoto(db: Handle, id: string): Promise<Photo | undefined> {
  const row = await db.selectFrom('photos').select('id').where('id', '=', id).executeTakeFirst();
  return row && toPhoto(id);
}

async function setCover(tx: Handle, venueId: string, id: string): Promise<void> {
  await tx.updateTable('venues').set({ cover_photo_id: id }).where('id', '=', venueId).execute();
}

export async function addToGallery(tx: Handle, venueId: string, files: PhotoFiles): Promise<Photo> {
  const gallery = await galleryOf(tx, venueId);
  if (gallery.length >= LIMITS.photosPerVenue) {
    throw new Refusal('limit_reached', {
      message: `A venue can have ${LIMITS.photosPerVenue} photos. Delete one first.`,
    });
  }
  const id = await insertPhoto(tx, venueId, (gallery.at(-1)?.position ?? -1) + 1, files);
  if (gallery.length === 0) await setCover(tx, venueId, id);
  return toPhoto(id);
}

/** A trigger picks the next cover. */
export async function removeFromGallery(tx: Handle, venueId: string, id: string): Promise<void> {
  if (!(await galleryOf(tx, venueId)).some((photo) => photo.id === id))
    throw new Refusal('not_found');
  await deletePhoto(tx, id);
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
  const ids = (await galleryOf(tx, venueId)).map(({ id }) => id);
  if (named.some((id) => !ids.includes(id))) {
    throw invalid({ photoIds: { key: 'not_listed', values: { options: ids.join(', ') } } });
  }
  const ordered = [...new Set([...named, ...ids])];
  if (ordered.every((id, position) => id === ids[position])) return false;
  for (const [position, id] of ordered.entries()) {
    await tx.updateTable('photos').set({ position }).where('id', '=', id).execute();
    if (position === 0) await setCover(tx, venueId, id);
  }
  return true;
}
