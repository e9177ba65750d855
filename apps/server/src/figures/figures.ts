import { setImmediate } from 'node:timers/promises';
import type { Figures, Period } from '@breakfast/contract';
import { sql, type RawBuilder } from 'kysely';
import type { VenueStanding } from '../access/venue-access';
import type { Handle } from '../db/handle';
import { dateOf, dayOf, instantsOf } from './calendar';

// SQLite reads on the request thread, so other requests get their turn after each week.
const DAYS_PER_READ = 7;

const COUNT = sql<number>`count(*)`;

/** As one text, since a row for each would take longer than all the rest. */
function customersWhere(condition: string): RawBuilder<string | null> {
  return sql`string_agg(case when ${sql.raw(condition)} then user_id end, ' ')`;
}

/** An undo bears its award's day and the opposite amount. */
async function readVisits(
  db: Handle,
  venueId: string,
  [from, to]: [number, number],
): Promise<Pick<Figures, 'byDay' | 'customers'>> {
  const rows = db
    .selectFrom('point_history')
    .select('local_day')
    .where('venue_id', '=', venueId)
    .orderBy('local_day')
    .$narrowType<{ local_day: number }>();
  const nextBusyDay = async (day: number): Promise<number> =>
    (await rows.where('local_day', '>=', day).limit(1).executeTakeFirst())?.local_day ?? Infinity;

  const byDay: Figures['byDay'] = [];
  const awardsOf = new Map<string, number>();
  function tally(customers: string | null, each: number): number {
    const ids = customers?.split(' ') ?? [];
    for (const id of ids) awardsOf.set(id, (awardsOf.get(id) ?? 0) + each);
    return ids.length * each;
  }
  for (let day = await nextBusyDay(from); day <= to; day = await nextBusyDay(day + DAYS_PER_READ)) {
    const days = await rows
      .select([customersWhere('amount > 0').as('given'), customersWhere('amount < 0').as('undone')])
      .select(sql<number>`sum(amount)`.as('awarded'))
      .where('local_day', '>=', day)
      .where('local_day', '<=', Math.min(day + DAYS_PER_READ - 1, to))
      .groupBy('local_day')
      .execute();
    for (const { local_day, given, undone, awarded } of days) {
      const awards = tally(given, 1) + tally(undone, -1);
      if (awards > 0) byDay.push({ date: dateOf(local_day), awards, awarded });
    }
    await setImmediate();
  }
  return { byDay, customers: [...awardsOf.values()].filter((awards) => awards > 0).length };
}

async function countNewCustomers(
  db: Handle,
  venueId: string,
  [from, to]: [number, number],
): Promise<number> {
  const { count } = await db
    .selectFrom('first_visits')
    .select(COUNT.as('count'))
    .where('venue_id', '=', venueId)
    .where('local_day', '>=', from)
    .where('local_day', '<=', to)
    .executeTakeFirstOrThrow();
  return count;
}

function readHandovers(
  db: Handle,
  venue: VenueStanding,
  period: Period,
): Promise<Figures['byReward']> {
  const [start, end] = instantsOf(venue.time_zone, period);
  const counts = db
    .selectFrom('redemptions')
    .select(['reward_id', COUNT.as('count')])
    .where('status', '=', sql.lit('used'))
    .where('venue_id', '=', venue.id)
    .where('ended_at', '>=', start)
    .where('ended_at', '<', end)
    .groupBy('reward_id');
  return db
    .selectFrom(counts.as('counts'))
    .innerJoin('rewards', 'rewards.id', 'reward_id')
    .select(['id as rewardId', 'title', 'count as handedOver'])
    .orderBy('count', 'desc')
    .orderBy('id')
    .execute();
}

export async function readFigures(
  db: Handle,
  venue: VenueStanding,
  period: Period,
): Promise<Figures> {
  const days: [number, number] = [dayOf(period.from), dayOf(period.to)];
  // Read first, so that a customer who comes meanwhile is not new without being a customer.
  const newCustomers = await countNewCustomers(db, venue.id, days);
  const { byDay, customers } = await readVisits(db, venue.id, days);
  const byReward = await readHandovers(db, venue, period);
  return {
    awards: byDay.reduce((sum, day) => sum + day.awards, 0),
    awarded: byDay.reduce((sum, day) => sum + day.awarded, 0),
    customers,
    newCustomers,
    handedOver: byReward.reduce((sum, reward) => sum + reward.handedOver, 0),
    byDay,
    byReward,
  };
}
