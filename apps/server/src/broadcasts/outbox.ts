import {
  LIMITS,
  localDay,
  SERVICE_NOTICES,
  type Broadcast,
  type BroadcastInput,
  type Outbox,
  type PageQuery,
  type ServiceNotice,
} from '@breakfast/contract';
import type { Insertable } from 'kysely';
import { requireActive, venueFor, type VenueStanding } from '../access/venue-access';
import { lockAccount } from '../accounts/users';
import type { Handle } from '../db/handle';
import { lock } from '../db/locks';
import { nextSerial } from '../db/serials';
import type { Tables } from '../db/tables';
import { idBefore, pageOf } from '../http/paging';
import { Refusal } from '../http/refusal';
import { countFollowers, lockFollowers } from './follows';
import { latestBroadcasts, toSentMessage, type BroadcastRow } from './rows';

// SQLite binds at most 32,766 values a statement.
const RECIPIENTS_PER_INSERT = 5000;

function toBroadcast(row: BroadcastRow): Broadcast {
  return { ...toSentMessage(row), recipients: row.recipients };
}

export async function findBroadcast(db: Handle, id: number): Promise<Broadcast> {
  return toBroadcast(
    await db
      .selectFrom('broadcasts')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => new Refusal('not_found')),
  );
}

async function leftToday(db: Handle, venue: VenueStanding, now: number): Promise<number> {
  const latest = await latestBroadcasts(db, venue.id, LIMITS.broadcastsPerDay);
  const today = localDay(venue.time_zone, now);
  const sent = latest.filter(({ sent_at }) => localDay(venue.time_zone, sent_at) === today);
  return LIMITS.broadcastsPerDay - sent.length;
}

async function insertBroadcast(
  tx: Handle,
  row: Insertable<Tables['broadcasts']>,
): Promise<BroadcastRow> {
  // One at a time across all venues, so that ids appear in order and a push cursor skips none.
  await lock(tx, ['broadcasts']);
  return tx
    .insertInto('broadcasts')
    .values({ ...row, id: nextSerial(tx, 'broadcasts') })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function sendBroadcast(
  tx: Handle,
  venueId: string,
  ownerId: string,
  { kind, title, body }: BroadcastInput,
  now = Date.now(),
): Promise<Broadcast> {
  await lockAccount(tx, ownerId);
  const venue = await venueFor(tx, venueId, ownerId, 'manage');
  requireActive(venue);
  await lockFollowers(tx, venueId);
  if ((await leftToday(tx, venue, now)) === 0) throw new Refusal('daily_broadcast_limit');
  const recipients = await countFollowers(tx, venueId);
  return toBroadcast(
    await insertBroadcast(tx, { venue_id: venueId, kind, title, body, sent_at: now, recipients }),
  );
}

/** Writes to the given people about a venue, whether or not they follow it. It uses up no broadcast. */
export async function sendNotice(
  tx: Handle,
  venueId: string,
  notice: ServiceNotice,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const { id } = await insertBroadcast(tx, {
    venue_id: venueId,
    kind: 'news',
    ...SERVICE_NOTICES[notice],
    notice,
    sent_at: Date.now(),
    recipients: userIds.length,
  });
  for (let start = 0; start < userIds.length; start += RECIPIENTS_PER_INSERT) {
    // A recipient may be leaving at this moment. The row lock waits for that and then skips them.
    const recipients = tx
      .selectFrom('users')
      .select((row) => ['id', row.lit(id).as('broadcast_id')])
      .where('id', 'in', userIds.slice(start, start + RECIPIENTS_PER_INSERT))
      .$if(tx.dialect === 'postgres', (query) => query.forKeyShare());
    await tx
      .insertInto('notice_recipients')
      .columns(['user_id', 'broadcast_id'])
      .expression(recipients)
      .execute();
  }
}

export async function readOutbox(
  db: Handle,
  venueId: string,
  ownerId: string,
  { limit, cursor }: PageQuery,
): Promise<Outbox> {
  const venue = await venueFor(db, venueId, ownerId, 'manage');
  const found = await latestBroadcasts(db, venueId, limit + 1, idBefore(cursor));
  const { rows, next } = pageOf(found, limit, (row) => row.id);
  return {
    broadcasts: rows.map(toBroadcast),
    next,
    followers: await countFollowers(db, venueId),
    broadcastsLeftToday: await leftToday(db, venue, Date.now()),
  };
}
