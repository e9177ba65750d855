import type { Hold } from '@breakfast/contract';
import { sql } from 'kysely';
import type { Handle } from '../db/handle';

// Spelled out, since the indexes of listings are used only for a literal.
export const IS_LISTING = sql<boolean>`registered = 0`;

/** Release 1.0.0 could approve two venues for one listing. The live one that came first counts. */
export async function readHolds(
  db: Handle,
  osmIds: string[],
  exceptVenueId = '',
): Promise<(osmId: string) => Hold> {
  const holders = await db
    .selectFrom('venues')
    .select(['id', 'held_osm_id', 'status'])
    .where('held_osm_id', 'in', osmIds)
    .where('id', '<>', exceptVenueId)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  return (osmId) => {
    const ofListing = holders.filter((holder) => holder.held_osm_id === osmId);
    const live = ofListing.find(({ status }) => status === 'approved');
    return { taken: ofListing.length > 0, venueId: live?.id ?? null };
  };
}

export async function holdOf(db: Handle, osmId: string, exceptVenueId?: string): Promise<Hold> {
  return (await readHolds(db, [osmId], exceptVenueId))(osmId);
}

/** The id of the live venue that has taken this listing's place. Any other id stands for itself. */
export async function followListing(db: Handle, id: string): Promise<string> {
  const listing = await db
    .selectFrom('venues')
    .select('osm_id')
    .where('id', '=', id)
    .where(IS_LISTING)
    .executeTakeFirst();
  return (listing?.osm_id && (await holdOf(db, listing.osm_id)).venueId) || id;
}
