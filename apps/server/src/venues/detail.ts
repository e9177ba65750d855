import type { Product, Venue } from '@breakfast/contract';
import type { Handle } from '../db/handle';
import type { Tables } from '../db/tables';
import { photoUrl, thumbnailUrl } from '../photos/urls';
import { currentPoints } from '../points/late-refunds';
import { visibleVenue } from './access';
import { toSummary } from './rows';

export function toProduct({ id, name, description, photo_id }: Tables['products']): Product {
  return { id, name, description, photoUrl: photo_id && photoUrl(photo_id) };
}

export async function readVenue(db: Handle, id: string, callerId: string): Promise<Venue> {
  await visibleVenue(db, id, callerId);
  const row = await db
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('venue_id', '=', id)
    .where('position', 'is not', null)
    .orderBy('position')
    .execute();
  const products = await db
    .selectFrom('products')
    .selectAll()
    .where('venue_id', '=', id)
    .orderBy('position')
    .execute();
  const follow = await db
    .selectFrom('follows')
    .select('venue_id')
    .where('user_id', '=', callerId)
    .where('venue_id', '=', id)
    .where('until_broadcast', 'is', null)
    .executeTakeFirst();

  return {
    ...toSummary(row, Date.now()),
    phone: row.phone,
    description: row.description,
    status: row.status,
    osmId: row.osm_id,
    photos: photos.map((photo) => ({
      id: photo.id,
      url: photoUrl(photo.id),
      thumbUrl: thumbnailUrl(photo.id),
    })),
    products: products.map(toProduct),
    following: follow !== undefined,
    myPoints: await currentPoints(db, callerId, id),
    ...(row.owner_id === callerId && { operatorNote: row.operator_note }),
  };
}
