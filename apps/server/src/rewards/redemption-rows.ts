import type { Redemption } from '@breakfast/contract';
import type { RedemptionRow } from '../db/tables/points';

/** From its expiry on it reads as expired, whether or not the job has been by. */
export function toRedemption(row: RedemptionRow, venueName: string, now: number): Redemption {
  const ranOut = row.status === 'open' && row.expires_at <= now;
  return {
    id: row.id,
    code: row.code,
    venueId: row.venue_id,
    venueName,
    rewardId: row.reward_id,
    title: row.title,
    cost: row.cost,
    status: ranOut ? 'expired' : row.status,
    createdAt: row.created_at,
    expiresAt: row.expires_at,
    paused: false,
    endedAt: ranOut ? row.expires_at : row.ended_at,
  };
}
