import type { Balance, Wallet, WalletQuery } from '@breakfast/contract';
import { sql } from 'kysely';
import { publicName } from '../access/public-name';
import { isActive } from '../access/venue-access';
import type { Handle } from '../db/handle';
import { preparedQuery, type Param } from '../db/prepared-query';
import type { RedemptionRow } from '../db/tables/points';
import { groupBy } from '../group-by';
import { historyPage, selectHistory, toTransaction } from './history';
import { isOverdue, toRedemption, unendedOfUser } from './redemption-rows';
import { lateRefundRows, owedAt } from './refunds';

type Goal = NonNullable<Balance['nextReward']>;

export const balancesOfUser = preparedQuery((db, param: Param<{ userId: string }>) =>
  db
    .selectFrom('balances')
    .innerJoin('venues', 'venues.id', 'balances.venue_id')
    .select(['venue_id', 'points', publicName.as('name'), 'status', 'registered'])
    .where('user_id', '=', param('userId'))
    .orderBy('venue_id'),
);

const rewardsInReach = preparedQuery((db, param: Param<{ userId: string }>) =>
  db
    .selectFrom('balances')
    .innerJoin('rewards', 'rewards.venue_id', 'balances.venue_id')
    .select(['rewards.venue_id', 'id', 'title', 'cost'])
    .where('user_id', '=', param('userId'))
    .where('active', '=', 1)
    .orderBy('cost')
    .orderBy('id'),
);

const newestRows = preparedQuery(
  (db, param: Param<{ userId: string; venueId: string | null; before: number; size: number }>) =>
    selectHistory(db)
      .where('user_id', '=', param('userId'))
      .where('venue_id', '=', sql<string>`coalesce(${param('venueId')}, venue_id)`)
      .where('id', '<', param('before'))
      .orderBy('id', 'desc')
      // SQLite plans a query anew each time that a bare limit is bound.
      .limit(sql<number>`cast(${param('size')} as integer)`),
);

/** Takes the active rewards, the cheapest first. */
export function goalsFor(
  points: number,
  rewards: Goal[],
): Pick<Balance, 'nextReward' | 'bestReward'> {
  const goal = (reward?: Goal): Goal | null =>
    reward ? { id: reward.id, title: reward.title, cost: reward.cost } : null;
  return {
    nextReward: goal(rewards.find(({ cost }) => cost > points)),
    bestReward: goal(rewards.findLast(({ cost }) => cost <= points)),
  };
}

/** The largest first. */
async function readBalances(
  db: Handle,
  userId: string,
  overdue: RedemptionRow[],
): Promise<Balance[]> {
  const rewards = groupBy(await rewardsInReach(db, { userId }), (row) => row.venue_id);
  const balances = (await balancesOfUser(db, { userId })).map((row) => {
    const points = row.points + owedAt(row.venue_id, overdue);
    const goals = goalsFor(points, rewards.get(row.venue_id) ?? []);
    return { venueId: row.venue_id, venueName: row.name, points, paused: !isActive(row), ...goals };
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
  const unended = (await unendedOfUser(db, { userId })).filter((row) => isAsked(row.venue_id));
  const overdue = unended.filter((row) => isOverdue(row, now));
  const open = unended.filter((row) => !isOverdue(row, now));
  const balances = await readBalances(db, userId, overdue);
  const { rows, next } = await historyPage(page, await lateRefundRows(db, overdue), (range) =>
    newestRows(db, { userId, venueId: venueId ?? null, ...range }),
  );
  return {
    balances: balances.filter((balance) => isAsked(balance.venueId)),
    openRedemptions: open.reverse().map((row) => toRedemption(row, now)),
    transactions: rows.map(toTransaction),
    next,
  };
}
