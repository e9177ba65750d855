import { LIMITS, type NewPointLink, type OwnPointLink, type PointLink } from '@breakfast/contract';
import { sql, type SelectQueryBuilder, type Updateable } from 'kysely';
import { publicName } from '../access/public-name';
import { isActive } from '../access/venue-access';
import type { Handle } from '../db/handle';
import type { Tables } from '../db/tables';
import { Refusal } from '../http/refusal';
import { OPEN } from '../points/redemption-rows';
import { goalsFor } from '../points/wallet';
import { digest, newCode, newId } from '../random';
import { listRewards } from '../rewards/catalogue';

export type LinkRow = Tables['point_links'];

export function selectOpenLinks(db: Handle): SelectQueryBuilder<Tables, 'point_links', object> {
  return db
    .selectFrom('point_links')
    .where('point_links.status', '=', OPEN)
    .where('expires_at', '>', Date.now());
}

export function findLink(db: Handle, by: { id: string } | { code: string }): Promise<LinkRow> {
  return db
    .selectFrom('point_links')
    .selectAll()
    .where((link) =>
      'id' in by ? link('id', '=', by.id) : link('code_hash', '=', digest(by.code)),
    )
    .executeTakeFirstOrThrow(() => new Refusal('id' in by ? 'not_found' : 'unknown_code'));
}

export async function insertLink(
  tx: Handle,
  link: Omit<LinkRow, 'id' | 'code_hash' | 'status' | 'expires_at'>,
): Promise<NewPointLink> {
  const [id, code, expiresAt] = [newId(), newCode('link'), Date.now() + LIMITS.linkMs];
  await tx
    .insertInto('point_links')
    .values({ ...link, id, code_hash: digest(code), status: 'open', expires_at: expiresAt })
    .execute();
  return { id, code, expiresAt };
}

/** Of writes that race for a link, the row's own lock lets one through. Tells whether it was still open. */
export async function changeIfOpen(
  tx: Handle,
  { id, code_hash }: LinkRow,
  change: Updateable<LinkRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('point_links')
    .set(change)
    .where('id', '=', id)
    .$if(change.status === 'used', (update) => update.where('code_hash', '=', code_hash))
    .where('status', '=', 'open')
    .where('expires_at', '>', Date.now())
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Why a link could not be changed. */
export async function endedRefusal(tx: Handle, id: string): Promise<Refusal> {
  return (await findLink(tx, { id })).status === 'used'
    ? new Refusal('code_used', { message: 'This link was already used.' })
    : new Refusal('code_expired', { message: 'This link has expired or was cancelled.' });
}

export async function describeLink(db: Handle, code: string): Promise<PointLink> {
  const { kind, venue_id, maker_id, amount, note, expires_at, ...link } = await findLink(db, {
    code,
  });
  const makerName = sql<string | null>`(select display_name from users where id = ${maker_id})`;
  const venue = await db
    .selectFrom('venues')
    .select([publicName.as('name'), 'status', 'registered', makerName.as('maker_name')])
    .where('id', '=', venue_id)
    .executeTakeFirstOrThrow();
  const shown = { venueId: venue_id, venueName: venue.name };
  const status = link.status === 'open' && expires_at <= Date.now() ? 'expired' : link.status;
  if (status !== 'open') return { ...shown, status };

  const paused = !isActive(venue);
  return {
    ...shown,
    ...goalsFor(amount, paused ? [] : await listRewards(db, venue_id, null)),
    status,
    kind,
    amount,
    note,
    paused,
    fromName: kind === 'gift' ? venue.maker_name : null,
    expiresAt: expires_at,
  };
}

/** A till's links are its owner's. */
export async function listOwnLinks(db: Handle, userId: string): Promise<OwnPointLink[]> {
  const rows = await selectOpenLinks(db)
    .innerJoin('venues', 'venues.id', 'point_links.venue_id')
    .leftJoin('tills', 'tills.id', 'till_id')
    .select(['point_links.id', 'kind', 'amount', 'note', 'expires_at as expiresAt'])
    .select(['venues.id as venueId', publicName.as('venueName'), 'tills.name as tillName'])
    .where('maker_id', '=', userId)
    .orderBy('expires_at', 'desc')
    .orderBy('point_links.id')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.expiresAt - LIMITS.linkMs }));
}

const EXPIRED_PER_WRITE = 500;

/** Reads go by the clock, so this job only blanks the notes and keeps the open links few. */
export async function markExpiredLinks(tx: Handle): Promise<void> {
  const overdue = tx
    .selectFrom('point_links')
    .select('id')
    .where('status', '=', OPEN)
    .where('expires_at', '<=', Date.now())
    .limit(EXPIRED_PER_WRITE);
  await tx
    .updateTable('point_links')
    .set({ status: 'expired', note: null })
    .where('id', 'in', overdue)
    .where('status', '=', OPEN)
    .execute();
}
