// Whoever changes rewards holds their venue's lock.
import { LIMITS, type Reward, type RewardInput } from '@breakfast/contract';
import type { Handle } from '../db/handle';
import type { Tables } from '../db/tables';
import { Refusal } from '../http/refusal';
import { newId } from '../random';
import { visibleVenue } from '../venues/access';

function columnsOf({
  title,
  cost,
  active,
}: RewardInput): Omit<Tables['rewards'], 'id' | 'venue_id'> {
  return { title, cost, active: active ? 1 : 0 };
}

/** The cheapest first. */
async function rewardsAt(db: Handle, venueId: string): Promise<Reward[]> {
  const rows = await db
    .selectFrom('rewards')
    .selectAll()
    .where('venue_id', '=', venueId)
    .orderBy('cost')
    .orderBy('id')
    .execute();
  return rows.map(({ id, title, cost, active }) => ({
    id,
    title,
    cost,
    active: active === 1,
    version: 1,
  }));
}

export async function listRewards(
  db: Handle,
  venueId: string,
  callerId: string,
): Promise<Reward[]> {
  const venue = await visibleVenue(db, venueId, callerId);
  return (await rewardsAt(db, venueId)).filter(
    ({ active }) => active || venue.owner_id === callerId,
  );
}

export async function addReward(tx: Handle, venueId: string, input: RewardInput): Promise<Reward> {
  if ((await rewardsAt(tx, venueId)).length >= LIMITS.rewardsPerVenue) {
    const message = `A venue can have ${LIMITS.rewardsPerVenue} rewards. Edit one that you no longer offer.`;
    throw new Refusal('limit_reached', { message });
  }
  const id = newId();
  await tx
    .insertInto('rewards')
    .values({ id, venue_id: venueId, ...columnsOf(input) })
    .execute();
  return { id, ...input, version: 1 };
}

export async function replaceReward(
  tx: Handle,
  { id, rewardId }: { id: string; rewardId: string },
  input: RewardInput,
): Promise<Reward> {
  await tx
    .updateTable('rewards')
    .set(columnsOf(input))
    .where('id', '=', rewardId)
    .where('venue_id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return { id: rewardId, ...input, version: 1 };
}
