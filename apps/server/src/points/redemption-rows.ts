import type { Redemption } from '@breakfast/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { publicName } from '../access/public-name';
import type { Handle } from '../db/handle';
import { preparedQuery, type Param } from '../db/prepared-query';
import type { Tables } from '../db/tables';
import type { RedemptionRow } from '../db/tables/points';

// Written into the SQL, since a partial index is not used for a bound value.
export const OPEN = sql.lit('open' as const);

export interface NamedRedemption extends RedemptionRow {
  venue_name: string;
  /** 1 while its venue is active. */
  venue_active: number;
}

type RedemptionQuery = SelectQueryBuilder<Tables, 'redemptions' | 'venues', NamedRedemption>;

export function selectRedemptions(db: Handle): RedemptionQuery {
  return db
    .selectFrom('redemptions')
    .innerJoin('venues', 'venues.id', 'redemptions.venue_id')
    .selectAll('redemptions')
    .select(publicName.as('venue_name'))
    .select(sql<number>`case venues.status when 'approved' then 1 else 0 end`.as('venue_active'));
}

/** In the order in which they run out. Those that have run out unnoticed are included. */
export function selectUnended(db: Handle): RedemptionQuery {
  return selectRedemptions(db)
    .where('redemptions.status', '=', OPEN)
    .orderBy('expires_at')
    .orderBy('redemptions.id');
}

export const unendedOfUser = preparedQuery((db, param: Param<{ userId: string }>) =>
  selectUnended(db).where('user_id', '=', param('userId')),
);

/** From its expiry on it is refunded, whether or not the job has been by. */
export function isOverdue({ status, expires_at }: RedemptionRow, now: number): boolean {
  return status === 'open' && expires_at <= now;
}

export function toRedemption(row: NamedRedemption, now: number): Redemption {
  const status = isOverdue(row, now) ? 'expired' : row.status;
  return {
    id: row.id,
    code: row.code,
    venueId: row.venue_id,
    venueName: row.venue_name,
    rewardId: row.reward_id,
    title: row.title,
    cost: row.cost,
    status,
    createdAt: row.created_at,
    expiresAt: row.expires_at,
    endedAt: isOverdue(row, now) ? row.expires_at : row.ended_at,
    paused: status === 'open' && !row.venue_active,
  };
}
