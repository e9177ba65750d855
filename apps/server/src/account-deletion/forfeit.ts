import type { Forfeit } from '@breakfast/contract';
import { sql } from 'kysely';
import type { Handle } from '../db/handle';
import { totalsAt } from '../points/activity';
import { holdWallets } from '../points/hold-wallets';
import { movePoints, storedPoints } from '../points/move-points';
import { OPEN, unendedOfUser } from '../points/redemption-rows';
import { owedAt, refund } from '../points/refunds';
import { balancesOfUser } from '../points/wallet';

/** What all but the owner hold at a venue, in balances and open codes. It reads no row for each customer. */
async function heldAt(
  db: Handle,
  venueId: string,
  ownerId: string,
): Promise<{ customers: number; points: number }> {
  const totals = await totalsAt(db, venueId, []);
  const owners = await storedPoints(db, ownerId, venueId);
  const inCodes = await db
    .selectFrom('redemptions')
    .innerJoin('balances', (join) =>
      join
        .onRef('balances.user_id', '=', 'redemptions.user_id')
        .onRef('balances.venue_id', '=', 'redemptions.venue_id'),
    )
    .select(sql<number>`coalesce(sum(cost), 0)`.as('points'))
    .select(sql<number>`count(distinct case points when 0 then balances.user_id end)`.as('only'))
    .where('status', '=', OPEN)
    .where('redemptions.venue_id', '=', venueId)
    .where('redemptions.user_id', '<>', ownerId)
    .executeTakeFirstOrThrow();
  return {
    customers: totals.customers - Number(owners > 0) + inCodes.only,
    points: totals.outstanding - owners + inCodes.points,
  };
}

/** What deleting the account would cost its holder, and the customers of its venue. */
export async function readForfeit(db: Handle, userId: string): Promise<Forfeit> {
  const open = await unendedOfUser(db, { userId });
  const balances = (await balancesOfUser(db, { userId }))
    .map(({ venue_id, name, points }) => ({
      venueId: venue_id,
      venueName: name,
      points: points + owedAt(venue_id, open),
    }))
    .filter(({ points }) => points > 0);
  const venue = await db
    .selectFrom('venues')
    .select(['id', 'name', 'approved_version'])
    .where('owner_id', '=', userId)
    .executeTakeFirst();
  if (!venue) return { balances, ownVenue: null };
  const held = await heldAt(db, venue.id, userId);
  const wasApproved = venue.approved_version !== null;
  return { balances, ownVenue: { name: venue.name, wasApproved, ...held } };
}

/** Refunds open codes, and then forfeits every balance. */
export async function forfeitPoints(tx: Handle, userId: string): Promise<void> {
  await holdWallets(tx, userId);
  for (const row of await unendedOfUser(tx, { userId })) await refund(tx, row, Date.now());
  for (const { venue_id, points } of await balancesOfUser(tx, { userId })) {
    if (points > 0)
      await movePoints(tx, { user_id: userId, venue_id, type: 'forfeit', amount: -points });
  }
}
