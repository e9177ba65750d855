// Removing a till ends its token and its links. The database does that, as it unpairs every till
// when the owner or their password changes.
import {
  LIMITS,
  localDay,
  type NewTill,
  type OwnTill,
  type Pairing,
  type Till,
  type TillAwards,
} from '@breakfast/contract';
import { sql } from 'kysely';
import { publicName } from '../access/public-name';
import { anyVenue, isActive, venueServedBy } from '../access/venue-access';
import { startSession, type Caller } from '../accounts/sessions';
import type { Handle } from '../db/handle';
import { lock } from '../db/locks';
import { Refusal } from '../http/refusal';
import { toActivityRows } from '../points/activity';
import { selectHistory } from '../points/history';
import { digest, newCode, newId } from '../random';

const AWARDS_LISTED = 200;

/** A till whose code ran out unused is not listed, and takes no place. */
export async function listTills(db: Handle, venueId: string): Promise<Till[]> {
  const lastAward = sql<number | null>`(select created_at from point_history
    where till_id = tills.id order by point_history.id desc limit 1)`;
  const rows = await db
    .selectFrom('tills')
    .leftJoin('sessions', 'sessions.till_id', 'tills.id')
    .select(['id', 'name', 'last_used_at', lastAward.as('last_award_at')])
    .where('venue_id', '=', venueId)
    .where('status', 'in', ['waiting', 'paired'])
    .where((till) => till('status', '=', 'paired').or('pairing_ends_at', '>', Date.now()))
    .orderBy('pairing_ends_at')
    .orderBy('id')
    .execute();
  // A token's use is noted only once an hour.
  return rows.map(({ id, name, last_used_at, last_award_at }) => ({
    id,
    name,
    lastUsedAt: last_used_at && Math.max(last_used_at, last_award_at ?? 0),
  }));
}

/** The caller holds the venue's lock. */
export async function addTill(tx: Handle, venueId: string, name: string): Promise<NewTill> {
  if ((await listTills(tx, venueId)).length >= LIMITS.tillsPerVenue) {
    const message = `A venue can have ${LIMITS.tillsPerVenue} tills. Remove one that you no longer use.`;
    throw new Refusal('limit_reached', { message });
  }
  const [id, pairingCode] = [newId(), newCode('pairing')];
  const expiresAt = Date.now() + LIMITS.pairingMs;
  const pairing = { pairing_hash: digest(pairingCode), pairing_ends_at: expiresAt };
  await tx
    .insertInto('tills')
    .values({ id, venue_id: venueId, name, status: 'waiting', ...pairing })
    .execute();
  return { id, name, pairingCode, expiresAt };
}

/** Changes a till that still waits to be paired, or says why it does not. */
async function changeWhileWaiting(
  tx: Handle,
  id: string,
  change: { status: 'paired' } | { pairing_hash: string },
): Promise<{ name: string; pairing_ends_at: number }> {
  const changed = await tx
    .updateTable('tills')
    .set(change)
    .where('id', '=', id)
    .where('status', '=', 'waiting')
    .where('pairing_ends_at', '>', Date.now())
    .returning(['name', 'pairing_ends_at'])
    .executeTakeFirst();
  if (changed) return changed;
  const till = await tx
    .selectFrom('tills')
    .select('status')
    .where('id', '=', id)
    .executeTakeFirst();
  if (till?.status === 'paired') throw new Refusal('code_used');
  throw new Refusal('code_expired', { message: 'This code has expired. Add the till again.' });
}

/** For a repeat of `addTill`: the first code was never stored, so it gives way to a fresh one. */
export async function renewPairingCode(tx: Handle, id: string): Promise<NewTill> {
  const pairingCode = newCode('pairing');
  const till = await changeWhileWaiting(tx, id, { pairing_hash: digest(pairingCode) });
  return { id, name: till.name, pairingCode, expiresAt: till.pairing_ends_at };
}

export async function pairTill(tx: Handle, pairingCode: string): Promise<Pairing> {
  const { id, venue_id: venueId } = await tx
    .selectFrom('tills')
    .select(['id', 'venue_id'])
    .where('pairing_hash', '=', digest(pairingCode))
    .executeTakeFirstOrThrow(() => new Refusal('unknown_code'));
  const { owner_id: ownerId } = await anyVenue(tx, venueId);
  if (ownerId === null) throw new Refusal('venue_not_active');
  await lock(tx, ['account', ownerId]);
  await changeWhileWaiting(tx, id, { status: 'paired' });
  return { token: await startSession(tx, ownerId, id), venueId };
}

export async function removeTill(tx: Handle, venueId: string, id: string): Promise<void> {
  await tx
    .updateTable('tills')
    .set({ status: 'removed' })
    .where('id', '=', id)
    .where('venue_id', '=', venueId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

function tillIdOf({ tillId }: Caller): string {
  if (tillId === null) throw new Refusal('not_owner', { message: 'Only a till can ask this.' });
  return tillId;
}

export async function readOwnTill(db: Handle, caller: Caller): Promise<OwnTill> {
  const id = tillIdOf(caller);
  const row = await db
    .selectFrom('tills')
    .innerJoin('venues', 'venues.id', 'tills.venue_id')
    .select(['tills.name', 'venue_id', publicName.as('venue_name'), 'award_presets'])
    .select(['venues.status', 'registered'])
    .where('tills.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
  return {
    id,
    name: row.name,
    venueId: row.venue_id,
    venueName: row.venue_name,
    paused: !isActive(row),
    awardPresets: JSON.parse(row.award_presets) as number[],
  };
}

export async function readTillAwards(db: Handle, caller: Caller): Promise<TillAwards> {
  const latest = await selectHistory(db)
    .where('till_id', '=', tillIdOf(caller))
    .orderBy('id', 'desc')
    .limit(AWARDS_LISTED)
    .execute();
  const today = localDay((await venueServedBy(db, caller)).time_zone, Date.now());
  const awards = latest.filter(({ type, local_day }) => type === 'award' && local_day === today);
  return { transactions: await toActivityRows(db, awards) };
}
