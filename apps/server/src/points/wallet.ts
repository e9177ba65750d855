import type { Balance, Wallet, WalletQuery } from '@breakfast/contract';
import type { Handle } from '../db/handle';
import { prepared } from '../db/prepared';
import type { RedemptionRow } from '../db/tables/points';
import { toRedemption } from '../rewards/redemption-rows';
import { isActive } from '../venues/access';
import { historyPage, selectHistory, withNames } from './history';
import { lateRefundRows, OPEN, owedAt } from './late-refunds';

export const balancesOfUser = prepared((db, values: { userId: string }) =>
  db
    .selectFrom('balances')
    .innerJoin('venues', 'venues.id', 'balances.venue_id')
    .select(['venue_id', 'points', 'name', 'status', 'registered'])
    .where('user_id', '=', values.userId)
    .orderBy('venue_id'),
);

/** Those that have run out unnoticed included. */
export const openRedemptionsOfUser = prepared((db, values: { userId: string }) =>
  db
    .selectFrom('redemptions')
    .selectAll()
    .where('status', '=', OPEN)
    .where('user_id', '=', values.userId)
    .orderBy('expires_at')
    .orderBy('id'),
);

const rewardsInReach = prepared((db, values: { userId: string }) =>
  db
    .selectFrom('balances')
    .innerJoin('rewards', 'rewards.venue_id', 'balances.venue_id')
    .select(['rewards.venue_id', 'id', 'title', 'cost'])
    .where('user_id', '=', values.userId)
    .where('active', '=', 1)
    .orderBy('cost')
    .orderBy('id'),
);

/** The largest first. */
async function readBalances(
  db: Handle,
  userId: string,
  overdue: RedemptionRow[],
): Promise<Balance[]> {
  const rewardsByVenue = new Map<string, NonNullable<Balance['nextReward']>[]>();
  for (const { venue_id, ...reward } of await rewardsInReach(db, { userId })) {
    rewardsByVenue.set(venue_id, [...(rewardsByVenue.get(venue_id) ?? []), reward]);
  }
  const balances = (await balancesOfUser(db, { userId })).map((row) => {
    const points = row.points + owedAt(row.venue_id, overdue);
    const rewards = rewardsByVenue.get(row.venue_id) ?? [];
    return {
      venueId: row.venue_id,
      venueName: row.name,
      points,
      paused: !isActive(row),
      nextReward: rewards.find(({ cost }) => cost > points) ?? null,
      bestReward: rewards.findLast(({ cost }) => cost <= points) ?? null,
    };
  });
  return balances.sort((a, b) => b.points - a.points);
}

export async function readWallet(
  db: Handle,
  userId: string,
  { venueId, ...page }: WalletQuery,
): Promise<Wallet> {
  const now = Date.now();
  const isAsked = (id: string): boolean => venueId === undefined || id === venueId;
  const unended = (await openRedemptionsOfUser(db, { userId })).filter((row) =>
    isAsked(row.venue_id),
  );
  const overdue = unended.filter((row) => row.expires_at <= now);
  const balances = (await readBalances(db, userId, overdue)).filter((balance) =>
    isAsked(balance.venueId),
  );
  const venueNames = new Map(balances.map((balance) => [balance.venueId, balance.venueName]));

  const ofUser = selectHistory(db).where('user_id', '=', userId);
  const history = venueId === undefined ? ofUser : ofUser.where('venue_id', '=', venueId);
  const { rows, next } = await historyPage(history, await lateRefundRows(db, overdue), page);

  return {
    balances,
    openRedemptions: unended
      .filter((row) => row.expires_at > now)
      .reverse()
      .map((row) => toRedemption(row, venueNames.get(row.venue_id) ?? '', now)),
    transactions: await withNames(db, rows),
    next,
  };
}
