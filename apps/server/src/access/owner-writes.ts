import type { FastifyRequest } from 'fastify';
import type { Database, Work } from '../db/database';
import type { Handle } from '../db/handle';
import { lock } from '../db/locks';
import { writeOnce } from '../http/idempotency';
import { venueFor } from './venue-access';

type VenueRequest = FastifyRequest & { params: { id: string } };

/** Racing writes take turns, so that the venue's limits hold. */
async function holdAsOwner(tx: Handle, { params, caller }: VenueRequest): Promise<void> {
  await lock(tx, ['venue', params.id]);
  await venueFor(tx, params.id, caller, 'manage');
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

/**
 * As `writeAsOwner`, and once for each `Idempotency-Key`. Only the id is kept, so a repeat gets
 * what `find` reads now, or the id alone when that finds nothing.
 */
export async function createAsOwner<Created extends { id: string }>(
  database: Database,
  request: VenueRequest,
  create: Work<Created>,
  find: (db: Handle, id: string) => Promise<Created | undefined>,
): Promise<Created | { id: string }> {
  const { answer } = await writeOnce<Created | { id: string }>(
    database,
    request,
    async (tx) => {
      await holdAsOwner(tx, request);
      const created = await create(tx);
      return { id: created.id, answer: created };
    },
    async (id) => (await find(database.read, id)) ?? { id },
  );
  return answer;
}
