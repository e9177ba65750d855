import type { FastifyRequest } from 'fastify';
import * as ownerWrites from '../access/owner-writes';
import { anyVenue, venueFor, type VenueStanding } from '../access/venue-access';
import type { Database, Work } from '../db/database';
import type { Handle } from '../db/handle';

export * from '../access/venue-access';
export { writeAsOwner } from '../access/owner-writes';

export const anyVenues = (db: Handle, ids: string[]): Promise<VenueStanding[]> =>
  Promise.all(ids.map((id) => anyVenue(db, id)));
export const visibleVenue = (db: Handle, id: string, by: string | null): Promise<VenueStanding> =>
  venueFor(db, id, by, 'see');
export const ownedVenue = (db: Handle, id: string, by: string): Promise<VenueStanding> =>
  venueFor(db, id, by, 'manage');
export const createAsOwner = <Created extends { id: string }>(
  database: Database,
  request: FastifyRequest & { params: { id: string } },
  create: Work<Created>,
): Promise<Created> =>
  ownerWrites.createAsOwner(database, request, create, async () => undefined) as Promise<Created>;
