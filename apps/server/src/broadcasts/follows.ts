import { anyVenue, requireActive, venueFor } from '../access/venue-access';
import { lockAccount } from '../accounts/users';
import type { Handle } from '../db/handle';
import { lock } from '../db/locks';
import { isAnyOf, preparedQuery, type Param } from '../db/prepared-query';
import type { Tables } from '../db/tables';
import { groupBy } from '../group-by';
import { latestBroadcasts } from './rows';

/** A broadcast takes this lock too, so it falls wholly before or wholly after a change of followers. */
export function lockFollowers(tx: Handle, venueId: string): Promise<void> {
  return lock(tx, ['followers', venueId]);
}

async function lastBroadcastId(db: Handle, venueId: string): Promise<number> {
  return (await latestBroadcasts(db, venueId, 1))[0]?.id ?? 0;
}

function latestStretch(
  db: Handle,
  venueId: string,
  userId: string,
): Promise<Tables['follows'] | undefined> {
  return db
    .selectFrom('follows')
    .selectAll()
    .where('user_id', '=', userId)
    .where('venue_id', '=', venueId)
    .orderBy('after_broadcast', 'desc')
    .limit(1)
    .executeTakeFirst();
}

async function endStretch(
  tx: Handle,
  stretch: Tables['follows'],
  until: number | null,
): Promise<void> {
  const { user_id, venue_id, after_broadcast } = stretch;
  await tx
    .updateTable('follows')
    .set({ until_broadcast: until })
    .where((row) => row.and({ user_id, venue_id, after_broadcast }))
    .execute();
}

// The operator may delete a message, so a venue's last id can fall below a stretch's bounds.
export async function follow(tx: Handle, venueId: string, userId: string): Promise<void> {
  await lockAccount(tx, userId);
  requireActive(await venueFor(tx, venueId, userId, 'see'));
  await lockFollowers(tx, venueId);
  const last = await lastBroadcastId(tx, venueId);
  const stretch = await latestStretch(tx, venueId, userId);
  // A stretch that has missed nothing goes on, so toggling adds no rows.
  if (stretch && (stretch.until_broadcast ?? last) >= last) return endStretch(tx, stretch, null);
  await tx
    .insertInto('follows')
    .values({ user_id: userId, venue_id: venueId, after_broadcast: last })
    .execute();
}

/** Works on a paused venue too. */
export async function unfollow(tx: Handle, venueId: string, userId: string): Promise<void> {
  await anyVenue(tx, venueId);
  await lockFollowers(tx, venueId);
  const stretch = await latestStretch(tx, venueId, userId);
  if (stretch?.until_broadcast !== null) return;
  const last = await lastBroadcastId(tx, venueId);
  await endStretch(tx, stretch, Math.max(last, stretch.after_broadcast));
}

export async function countFollowers(db: Handle, venueId: string): Promise<number> {
  const count = await db
    .selectFrom('follower_counts')
    .select('followers')
    .where('venue_id', '=', venueId)
    .executeTakeFirst();
  return count?.followers ?? 0;
}

const followsOf = preparedQuery((db, param: Param<{ userIds: string[] }>) =>
  db
    .selectFrom('follows')
    .select(['user_id', 'venue_id'])
    .where(isAnyOf(db, 'user_id', param('userIds')))
    .where('until_broadcast', 'is', null),
);

/** The ids of the venues that each person follows. */
export async function followedVenues(
  db: Handle,
  people: readonly { id: string }[],
): Promise<string[][]> {
  const rows = await followsOf(db, { userIds: people.map(({ id }) => id) });
  const byPerson = groupBy(rows, (row) => row.user_id);
  return people.map(({ id }) => byPerson.get(id)?.map((row) => row.venue_id) ?? []);
}
