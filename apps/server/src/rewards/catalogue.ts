// Whoever changes rewards holds their venue's lock.
import { LIMITS, type Reward, type RewardInput, type RewardUpdate } from '@breakfast/contract';
import { may, venueFor, type Actor } from '../access/venue-access';
import type { Handle } from '../db/handle';
import { Refusal } from '../http/refusal';
import { newId } from '../random';

/** The cheapest first. */
async function rewardsWith(db: Handle, column: 'id' | 'venue_id', id: string): Promise<Reward[]> {
  const rows = await db
    .selectFrom('rewards')
    .select(['id', 'title', 'cost', 'active', 'version'])
    .where(column, '=', id)
    .orderBy('cost')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
}

export async function findReward(db: Handle, id: string): Promise<Reward | undefined> {
  return (await rewardsWith(db, 'id', id))[0];
}

export async function listRewards(db: Handle, venueId: string, actor: Actor): Promise<Reward[]> {
  const seesAll = may(actor, 'manage', await venueFor(db, venueId, actor, 'see'));
  return (await rewardsWith(db, 'venue_id', venueId)).filter(({ active }) => active || seesAll);
}

export async function addReward(tx: Handle, venueId: string, input: RewardInput): Promise<Reward> {
  if ((await rewardsWith(tx, 'venue_id', venueId)).length >= LIMITS.rewardsPerVenue) {
    const message = `A venue can have ${LIMITS.rewardsPerVenue} rewards. Edit one that you no longer offer.`;
    throw new Refusal('limit_reached', { message });
  }
  const reward = { ...input, id: newId(), version: 1 };
  await tx
    .insertInto('rewards')
    .values({ ...reward, venue_id: venueId, active: reward.active ? 1 : 0 })
    .execute();
  return reward;
}

/** A save that changes nothing is never stale, so one whose answer was lost can be sent again. */
export async function replaceReward(
  tx: Handle,
  { id, rewardId }: { id: string; rewardId: string },
  { title, cost, active, version: edited }: RewardUpdate,
): Promise<Reward> {
  const stored = (await rewardsWith(tx, 'venue_id', id)).find((one) => one.id === rewardId);
  if (!stored) throw new Refusal('not_found');
  if (title === stored.title && cost === stored.cost && active === stored.active) return stored;
  if ((edited ?? stored.version) !== stored.version) throw new Refusal('changed_elsewhere');
  const version = stored.version + 1;
  await tx
    .updateTable('rewards')
    .set({ title, cost, active: active ? 1 : 0, version })
    .where('id', '=', rewardId)
    .execute();
  return { id: rewardId, title, cost, active, version };
}
