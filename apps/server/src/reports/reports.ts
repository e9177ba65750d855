import { DAY_MS, LIMITS, type ReportInput } from '@breakfast/contract';
import { venueFor } from '../access/venue-access';
import { lockAccount } from '../accounts/users';
import type { Handle } from '../db/handle';
import { Refusal } from '../http/refusal';
import { newId } from '../random';

interface Target {
  target_id: string;
  venue_id: string;
}

/** Only what the reporter can see, except that a listing's osmId stands for whichever venue holds it. */
async function findTarget(db: Handle, { kind, id }: ReportInput, userId: string): Promise<Target> {
  if (kind === 'venue') {
    const holder = await db
      .selectFrom('venues')
      .select('id')
      .where('held_osm_id', '=', id)
      .orderBy('created_at')
      .executeTakeFirst();
    const venue = holder ?? (await venueFor(db, id, userId, 'see'));
    return { target_id: venue.id, venue_id: venue.id };
  }
  const { venue_id } = await db
    .selectFrom(kind === 'review' ? 'reviews' : 'photos')
    .select('venue_id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  await venueFor(db, venue_id, userId, 'see');
  return { target_id: id, venue_id };
}

/** A second report of one thing by one person replaces the first, and opens it again. */
export async function fileReport(
  tx: Handle,
  userId: string,
  input: ReportInput,
): Promise<{ id: string }> {
  await lockAccount(tx, userId);
  const target = await findTarget(tx, input, userId);
  const now = Date.now();
  const latest = { reason: input.reason, status: 'open', created_at: now } as const;
  const report = await tx
    .insertInto('reports')
    .values({ id: newId(), kind: input.kind, user_id: userId, ...target, ...latest })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'kind', 'target_id']).doUpdateSet(latest),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  const today = await tx
    .selectFrom('reports')
    .select('created_at')
    .where('user_id', '=', userId)
    .where('created_at', '>', now - DAY_MS)
    .orderBy('created_at')
    .execute();
  if (today.length > LIMITS.reportsPerDay) {
    throw new Refusal('slow_down', {
      message: `You can send ${LIMITS.reportsPerDay} reports a day.`,
      retryAfterSeconds: Math.ceil(((today[0]?.created_at ?? now) + DAY_MS - now) / 1000),
    });
  }
  return report;
}
