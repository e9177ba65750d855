import type { Venue } from '@breakfast/contract';
import type { Handle } from '../db/handle';
import { readGallery } from '../photos/gallery';
import { currentPoints } from '../points/late-refunds';
import { visibleVenue } from './access';
import { readProducts } from './products';
import { toSummary } from './rows';

export async function readVenue(db: Handle, id: string, callerId: string): Promise<Venue> {
  await visibleVenue(db, id, callerId);
  const row = await db
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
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
    photos: await readGallery(db, id),
    products: await readProducts(db, id),
    following: follow !== undefined,
    myPoints: await currentPoints(db, callerId, id),
    ...(row.owner_id === callerId && {
      operatorNote: row.operator_note,
      editedSinceReview: row.needs_review === 1,
    }),
  };
}
