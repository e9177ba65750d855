import { setImmediate } from 'node:timers/promises';
import type { Figures, Period } from '@breakfast/contract';
import { sql } from 'kysely';
import type { VenueStanding } from '../access/venue-access';
import type { Handle } from '../db/handle';
import { dateOf, dayOf, instantsOf } from './calendar';

// SQLite reads on the request thread, so a long period is read a month at a time.
const DAYS_PER_READ = 31;

// An undo bears its award's day and the opposite amount, so sums are net of undos.
const NET_AWARDS = sql<number>`sum(case when amount > 0 then 1 else -1 end)`;
const NET_POINTS = sql<number>`sum(amount)`;
const COUNT = sql<number>`count(*)`;

async function readVisits(
  db: Handle,
  venueId: string,
  [from, to]: [number, number],
): Promise<Pick<Figures, 'byDay' | 'customers'>> {
  const awardsFrom = (day: number, last = to) =>
    db
      .selectFrom('point_history')
      .where('venue_id', '=', venueId)
      .where('local_day', '>=', day)
      .where('local_day', '<=', Math.min(last, to));
  const nextBusyDay = async (day: number): Promise<number | null> => {
    const query = awardsFrom(day).select('local_day').orderBy('local_day').limit(1);
    return (await query.executeTakeFirst())?.local_day ?? null;
  };

  const byDay: Figures['byDay'] = [];
  const customers = new Set<string>();
  for (
    let day = await nextBusyDay(from);
    day !== null;
    day = await nextBusyDay(day + DAYS_PER_READ)
  ) {
    const month = awardsFrom(day, day + DAYS_PER_READ - 1).having(NET_POINTS, '>', 0);
    const days = await month
      .select(['local_day', NET_AWARDS.as('awards'), NET_POINTS.as('awarded')])
      .groupBy('local_day')
      .orderBy('local_day')
      .$narrowType<{ local_day: number }>()
      .execute();
    for (const { local_day, ...sums } of days) byDay.push({ date: dateOf(local_day), ...sums });
    for (const { user_id } of await month.select('user_id').groupBy('user_id').execute())
      customers.add(user_id);
    await setImmediate();
  }
  return { byDay, customers: customers.size };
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
