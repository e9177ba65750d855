import { LIMITS, type MyPlace, type MyPlaces } from '@breakfast/contract';
import { followListing } from '../access/held-listings';
import { publicName } from '../access/public-name';
import { venueFor } from '../access/venue-access';
import { lockAccount } from '../accounts/users';
import type { Handle } from '../db/handle';
import { SUMMARY_COLUMNS, toSummary, type SummaryRow } from '../discovery/summary';
import { Refusal } from '../http/refusal';

export async function isSaved(
  db: Handle,
  userId: string | null,
  venueId: string,
): Promise<boolean> {
  if (userId === null) return false;
  const saved = await db
    .selectFrom('saved_places')
    .select('venue_id')
    .where('user_id', '=', userId)
    .where('venue_id', '=', venueId)
    .executeTakeFirst();
  return saved !== undefined;
}

export async function savePlace(tx: Handle, userId: string, venueId: string): Promise<void> {
  await lockAccount(tx, userId);
  const { id: venue_id } = await venueFor(tx, await followListing(tx, venueId), userId, 'see');
  const saved = await tx
    .selectFrom('saved_places')
    .select('venue_id')
    .where('user_id', '=', userId)
    .execute();
  if (saved.some((place) => place.venue_id === venue_id)) return;
  if (saved.length >= LIMITS.savedPlaces) throw new Refusal('saved_limit');
  await tx
    .insertInto('saved_places')
    .values({ user_id: userId, venue_id, created_at: Date.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Works on a paused venue too. One that was never saved stays as hidden as it is elsewhere. */
export async function unsavePlace(tx: Handle, userId: string, venueId: string): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('saved_places')
    .where('user_id', '=', userId)
    .where('venue_id', 'in', [venueId, await followListing(tx, venueId)])
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) await venueFor(tx, venueId, userId, 'see');
}

/** Saved places come newest first, and followed ones by name. */
export async function readMyPlaces(db: Handle, userId: string): Promise<MyPlaces> {
  const places = db
    .selectFrom('venues')
    .select(SUMMARY_COLUMNS.map((column) => `venues.${column}` as const))
    .select(['venues.status', publicName.as('public_name')]);
  const saved = await places
    .innerJoin('saved_places', 'saved_places.venue_id', 'venues.id')
    .where('user_id', '=', userId)
    .orderBy('saved_places.created_at', 'desc')
    .orderBy('venues.id')
    .execute();
  const followed = await places
    .innerJoin('follows', 'follows.venue_id', 'venues.id')
    .where('user_id', '=', userId)
    .where('until_broadcast', 'is', null)
    .orderBy('venues.id')
    .execute();

  const now = Date.now();
  const toPlace = (row: SummaryRow & { status: string; public_name: string }): MyPlace =>
    row.status === 'approved'
      ? { ...toSummary(row, now), paused: false }
      : { id: row.id, name: row.public_name, paused: true };
  return {
    saved: saved.map(toPlace),
    followed: followed.map(toPlace).sort((a, b) => a.name.localeCompare(b.name, 'en')),
  };
}
