import type { FastifyRequest } from 'fastify';
import type { Database, Work } from '../db/database';
import type { Handle } from '../db/handle';
import { lock } from '../db/lock';
import { prepared } from '../db/prepared';
import type { VenueRow } from '../db/tables/venues';
import { writeOnce } from '../http/idempotency';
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

/** Whatever their status. For requests that name the venue in their path, use `visibleVenue`. */
export async function anyVenues(db: Handle, ids: string[]): Promise<VenueStanding[]> {
  const found = await byId.each(
    db,
    ids.map((id) => ({ id })),
  );
  return found.map(([venue]) => {
    if (!venue) throw new Refusal('not_found');
    return venue;
  });
}

export async function anyVenue(db: Handle, id: string): Promise<VenueStanding> {
  return (await anyVenues(db, [id]))[0] as VenueStanding;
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

type VenueRequest = FastifyRequest & { params: { id: string } };

/** Racing writes take turns, so that the venue's limits hold. */
async function holdAsOwner(tx: Handle, { params, caller }: VenueRequest): Promise<void> {
  await lock(tx, params.id);
  await ownedVenue(tx, params.id, caller.id);
}

export function writeAsOwner<Result>(
  database: Database,
  request: VenueRequest,
  work: Work<Result>,
): Promise<Result> {
  return database.write(async (tx) => {
    await holdAsOwner(tx, request);
    return work(tx);
  });
}

/** As `writeAsOwner`, and once for each `Idempotency-Key`. */
export async function createAsOwner<Result>(
  database: Database,
  request: VenueRequest,
  work: Work<Result>,
): Promise<Result> {
  const { answer } = await writeOnce(database, request, async (tx) => {
    await holdAsOwner(tx, request);
    return { answer: await work(tx) };
  });
  return answer;
}

/** Only an approved, registered venue has points, reviews and followers. */
export function isActive({ status, registered }: Pick<VenueRow, 'status' | 'registered'>): boolean {
  return status === 'approved' && registered === 1;
}

export function requireActive(venue: VenueStanding): void {
  if (!isActive(venue)) throw new Refusal('venue_not_active');
}
