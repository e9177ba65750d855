import type { Handle } from '../db/handle';
import { Refusal } from '../http/refusal';
import { newId } from '../random';

export interface PhotoFiles {
  image: Buffer;
  thumbnail: Buffer;
}

export async function insertPhoto(
  tx: Handle,
  venueId: string,
  position: number | null,
  files: PhotoFiles,
): Promise<string> {
  const id = newId();
  await tx
    .insertInto('photos')
    .values({ id, venue_id: venueId, position, ...files })
    .execute();
  return id;
}

export async function deletePhoto(tx: Handle, id: string): Promise<void> {
  await tx.deleteFrom('photos').where('id', '=', id).execute();
}

export async function readPhotoFile(
  db: Handle,
  id: string,
  size: keyof PhotoFiles,
): Promise<Buffer> {
  const row = await db
    .selectFrom('photos')
    .select(size)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return row[size];
}
