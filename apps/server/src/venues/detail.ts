import type { OwnerDetails, Venue } from '@breakfast/contract';
import { followListing } from '../access/held-listings';
import { may } from '../access/venue-access';
import type { Handle } from '../db/handle';
import type { VenueRow } from '../db/tables/venues';
import { toSummary } from '../discovery/summary';
import { Refusal } from '../http/refusal';
import { readGallery } from '../photos/gallery';
import { currentPoints } from '../points/refunds';
import { isSaved } from '../saved/saved-places';
import { readClaim } from './claims';
import { readProducts } from './products';

async function isFollowing(db: Handle, userId: string, venueId: string): Promise<boolean> {
  const follow = await db
    .selectFrom('follows')
    .select('venue_id')
    .where('user_id', '=', userId)
    .where('venue_id', '=', venueId)
    .where('until_broadcast', 'is', null)
    .executeTakeFirst();
  return follow !== undefined;
}

async function ownerDetails(db: Handle, row: VenueRow): Promise<OwnerDetails> {
  return {
    operatorNote: row.operator_note,
    editedSinceReview: row.needs_review === 1,
    contactName: row.contact_name,
    businessNumber: row.business_number,
    checkCode: row.check_code,
    claim: await readClaim(db, row),
  };
}

/** The row that a link to this id leads to, if the viewer may see it. */
export async function findLinkedVenue(
  db: Handle,
  id: string,
  viewerId: string | null,
): Promise<VenueRow | undefined> {
  const read = (wanted: string): Promise<VenueRow | undefined> =>
    db.selectFrom('venues').selectAll().where('id', '=', wanted).executeTakeFirst();
  let row = await read(id);
  if (row?.registered === 0) {
    const holderId = await followListing(db, id);
    if (holderId !== id) row = await read(holderId);
  }
  return row && may(viewerId, 'see', row) ? row : undefined;
}

/** A guest has no `viewerId`. */
export async function readVenue(
  db: Handle,
  linkedId: string,
  viewerId: string | null,
): Promise<Venue> {
  const row = await findLinkedVenue(db, linkedId, viewerId);
  if (!row) throw new Refusal('not_found');
  const { id } = row;
  return {
    ...toSummary(row, Date.now()),
    version: row.profile_version,
    phone: row.phone,
    description: row.description,
    earning: row.earning,
    awardPresets: JSON.parse(row.award_presets) as number[],
    status: row.status,
    osmId: row.osm_id,
    photos: await readGallery(db, id),
    products: await readProducts(db, id),
    following: viewerId !== null && (await isFollowing(db, viewerId, id)),
    saved: await isSaved(db, viewerId, id),
    myPoints: viewerId === null ? 0 : await currentPoints(db, viewerId, id),
    ...(may(viewerId, 'manage', row) && (await ownerDetails(db, row))),
  };
}
