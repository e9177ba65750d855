import type {
  RedemptionWithBalance,
  RedemptionWithHolder,
  Reward,
  RewardList,
  RewardUpdate,
} from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request } from './client';

export function rewardsRead(venueId: string): Read<RewardList> {
  return { path: `/venues/${encodeURIComponent(venueId)}/rewards`, saved: true };
}

/** Creates the reward, or with an id replaces it. */
export function saveReward(
  venueId: string,
  id: string | null,
  body: RewardUpdate,
  idempotencyKey: string,
): Promise<Reward> {
  const { path } = rewardsRead(venueId);
  return id
    ? request('PUT', `${path}/${id}`, { body })
    : request('POST', path, { body, idempotencyKey });
}

export function redemptionRead(code: string): Read<RedemptionWithHolder> {
  return { path: `/redemptions/${encodeURIComponent(code)}` };
}

export function cancelRedemption(code: string): Promise<RedemptionWithBalance> {
  return request('POST', `/redemptions/${code}/cancel`);
}

/** What a customer can choose from, cheapest first. The owner's list also has inactive ones. */
export function offeredRewards(list: RewardList | undefined): Reward[] {
  const active = list?.rewards.filter((reward) => reward.active) ?? [];
  return active.sort((one, other) => one.cost - other.cost);
}
