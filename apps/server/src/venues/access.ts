import type { Database, Work } from '../db/database';
import type { Handle } from '../db/handle';
import { lock } from '../db/lock';
import { prepared } from '../db/prepared';
import type { VenueRow } from '../db/tables/venues';
import { Refusal } from '../http/refusal';

const STANDING = ['id', 'name', 'owner_id', 'registered', 'status', 'time_zone'] as const;

/** What the rules of the other areas need to know about a venue. */
export type VenueStanding = Pick<VenueRow, (typeof STANDING)[number]>;

const byId = prepared((db, values: { id: string }) =>
  db.selectFrom('venues').select(STANDING).where('id', '=', values.id),
);

const byOwner = prepared((db, values: { ownerId: string }) =>
  db.selectFrom('venues').select(STANDING).where('owner_id', '=', values.ownerId),
);

/** Whatever its status. For requests that name the venue in their path, use `visibleVenue`. */
export async function anyVenue(db: Handle, id: string): Promise<VenueStanding> {
  const [venue] = await byId(db, { id });
  if (!venue) throw new Refusal('not_found');
  return venue;
}

export async function venueOwnedBy(
  db: Handle,
  ownerId: string,
): Promise<VenueStanding | undefined> {
  return (await byOwner(db, { ownerId }))[0];
}

/** A pending or suspended venue exists for its owner alone. */
export async function visibleVenue(
  db: Handle,
  id: string,
  callerId: string,
): Promise<VenueStanding> {
  const venue = await anyVenue(db, id);
  if (venue.status !== 'approved' && venue.owner_id !== callerId) throw new Refusal('not_found');
  return venue;
}

export async function ownedVenue(db: Handle, id: string, callerId: string): Promise<VenueStanding> {
  const venue = await visibleVenue(db, id, callerId);
  if (venue.owner_id !== callerId) throw new Refusal('not_owner');
  return venue;
}

/** An owner's write. Racing ones take turns, so that the venue's limits hold. */
export function writeAsOwner<Result>(
  database: Database,
  { params, caller }: { params: { id: string }; caller: { id: string } },
  work: Work<Result>,
): Promise<Result> {
  return database.write(async (tx) => {
    await lock(tx, params.id);
    await ownedVenue(tx, params.id, caller.id);
    return work(tx);
  });
}

/** Only an approved, registered venue has points, reviews and followers. */
export function isActive({ status, registered }: Pick<VenueRow, 'status' | 'registered'>): boolean {
  return status === 'approved' && registered === 1;
}

export function requireActive(venue: VenueStanding): void {
  if (!isActive(venue)) throw new Refusal('venue_not_active');
}
