import type { Caller } from '../accounts/sessions';
import type { Handle } from '../db/handle';
import { preparedQuery, type Param } from '../db/prepared-query';
import type { VenueRow } from '../db/tables/venues';
import { Refusal } from '../http/refusal';

export const STANDING = [
  'venues.id',
  'venues.name',
  'venues.owner_id',
  'venues.registered',
  'venues.status',
  'venues.time_zone',
] as const;

/** What the rules of every area need to know about a venue. */
export type VenueStanding = Pick<
  VenueRow,
  'id' | 'name' | 'owner_id' | 'registered' | 'status' | 'time_zone'
>;

/** A caller, who may be a till; or the id of an account that acts in person; or null, for a guest. */
export type Actor = Pick<Caller, 'id' | 'tillId'> | string | null;

/** To `serve` is to award, undo and confirm. To `manage` is all else that an owner does. */
export type Action = 'see' | 'serve' | 'manage';

/** Who may do what at a venue. A pending or suspended one exists for its owner alone. */
export function may(
  actor: Actor,
  action: Action,
  venue: Pick<VenueRow, 'owner_id' | 'status'>,
): boolean {
  const { id, tillId } = actor && typeof actor === 'object' ? actor : { id: actor, tillId: null };
  const actsForOwner = id !== null && id === venue.owner_id;
  const isOwner = actsForOwner && tillId === null;
  return { see: isOwner || venue.status === 'approved', serve: actsForOwner, manage: isOwner }[
    action
  ];
}

const byId = preparedQuery((db, param: Param<{ id: string }>) =>
  db.selectFrom('venues').select(STANDING).where('id', '=', param('id')),
);

/** Whatever its status. For a request that names the venue in its path, use `venueFor`. */
export async function anyVenue(db: Handle, id: string): Promise<VenueStanding> {
  const [venue] = await byId(db, { id });
  if (!venue) throw new Refusal('not_found');
  return venue;
}

/** The venue, if the actor may do that there. Whoever may not see it does not learn that it exists. */
export async function venueFor(
  db: Handle,
  id: string,
  actor: Actor,
  action: Action,
): Promise<VenueStanding> {
  const venue = await anyVenue(db, id);
  if (may(actor, action, venue)) return venue;
  throw new Refusal(may(actor, 'see', venue) ? 'not_owner' : 'not_found');
}

export function venueOwnedBy(db: Handle, ownerId: string): Promise<VenueStanding | undefined> {
  return db
    .selectFrom('venues')
    .select(STANDING)
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
}

/** Only an approved, registered venue has points, reviews and followers. */
export function isActive({ status, registered }: Pick<VenueRow, 'status' | 'registered'>): boolean {
  return status === 'approved' && registered === 1;
}

export function requireActive(venue: Pick<VenueRow, 'status' | 'registered'>): void {
  if (!isActive(venue)) throw new Refusal('venue_not_active');
}

/** The venue at whose counter the caller stands, as its owner or as a till. */
export async function venueServedBy(
  db: Handle,
  caller: Pick<Caller, 'id' | 'tillId'>,
): Promise<VenueStanding> {
  const venue = await venueOwnedBy(db, caller.id);
  if (!venue || !may(caller, 'serve', venue)) throw new Refusal('not_owner');
  return venue;
}
