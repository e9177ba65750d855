import type { Database } from '../db/database';
import { TOTAL_OF_TYPE } from './move-points';

function historyTotal(total: string): string {
  const cases = Object.entries(TOTAL_OF_TYPE).flatMap(([type, counted]) =>
    counted?.[0] === total ? `when '${type}' then ${counted[1]} * amount` : [],
  );
  return `sum(case type ${cases.join(' ')} else 0 end)`;
}

// Keeps SQLite from walking the index by user: one pass and a sort take half the time of its scattered reads.
const USER = "user_id || ''";

/** Each query finds the rows that break one rule. */
const RULES: Record<string, string> = {
  'A balance differs from the sum of its history': `
    select user_id, venue_id, sum(stored) as stored, sum(recomputed) as recomputed from (
      select user_id, venue_id, points as stored, 0 as recomputed from balances
      union all select ${USER}, venue_id, 0, sum(amount) from point_history group by ${USER}, venue_id
    ) as sides group by user_id, venue_id having sum(stored) <> sum(recomputed)`,

  'A row of the history does not follow from the one before': `
    select * from (
      select id, user_id, venue_id, balance_after as stored,
        amount + coalesce(lag(balance_after) over (partition by ${USER}, venue_id order by id), 0) as recomputed
      from point_history
    ) as steps where stored <> recomputed`,

  "A venue's totals differ from its history, or its transfers do not add up to nothing": `
    select venue_id, sum(awarded) as awarded_off_by, sum(redeemed) as redeemed_off_by,
      sum(forfeited) as forfeited_off_by, sum(customers) as customers_off_by, sum(moved) as transfers_off_by
    from (
      select venue_id, awarded, redeemed, forfeited, customers, 0 as moved from venue_totals
      union all select venue_id, 0, 0, 0, -count(*), 0 from balances where points > 0 group by venue_id
      union all select venue_id, -${historyTotal('awarded')}, -${historyTotal('redeemed')}, -${historyTotal('forfeited')}, 0,
        sum(case when type in ('transfer_out', 'transfer_in') then amount else 0 end)
      from point_history group by venue_id
    ) as sides group by venue_id
    having sum(awarded) <> 0 or sum(redeemed) <> 0 or sum(forfeited) <> 0 or sum(customers) <> 0 or sum(moved) <> 0`,

  'A redemption was not paid once, or not refunded exactly when it expired': `
    select redemptions.id, status, cost, paid.amount as paid, refunded.amount as refunded from redemptions
    left join point_history as paid on paid.source_id = redemptions.id and paid.type = 'redeem'
    left join point_history as refunded on refunded.source_id = redemptions.id and refunded.type = 'refund'
    where coalesce(paid.amount, 0) <> -cost
      or coalesce(refunded.amount, 0) <> case status when 'expired' then cost else 0 end`,

  "A venue's rating differs from its reviews": `
    select id as venue_id, rating_sum, rating_count, coalesce(stars, 0) as stars, coalesce(reviews, 0) as reviews
    from venues left join (
      select venue_id, sum(stars) as stars, count(*) as reviews from reviews group by venue_id
    ) as recomputed on recomputed.venue_id = venues.id
    where rating_sum <> coalesce(stars, 0) or rating_count <> coalesce(reviews, 0)`,

  'Points are held by an account that is gone, or at a venue that is gone': `
    select user_id, venue_id, points from balances
    where (points > 0 and not exists (select 1 from users where id = user_id))
      or not exists (select 1 from venues where id = venue_id)
    union all select user_id, venue_id, cost from redemptions
    where status = 'open' and not exists (select 1 from users where id = user_id)`,

  'A live venue has no owner': `
    select id as venue_id, name from venues where status = 'approved' and registered = 1
      and not exists (select 1 from users where users.id = owner_id)`,

  'A link that was used did not move points, or one that was not used did': `
    select id, status from point_links where (status = 'used') <> exists (
      select 1 from point_history where source_id = point_links.id and type in ('award', 'transfer_in'))`,
};

// PostgreSQL keeps its foreign keys itself, but SQLite's console starts with them off.
const SQLITE_RULES = {
  'A row refers to one that is gone': `
    select "table", parent, count(*) as orphans from pragma_foreign_key_check group by "table", parent`,
};

export interface Discrepancy {
  rule: string;
  rows: object[];
}

/** Recomputes every balance, total and rating, and looks for orphans. It can run while the service does. */
export function auditLedger(database: Database): Promise<Discrepancy[]> {
  return database.snapshot(async (db) => {
    const found: Discrepancy[] = [];
    const rules = { ...RULES, ...(db.dialect === 'sqlite' && SQLITE_RULES) };
    for (const [rule, query] of Object.entries(rules)) {
      const { rows } = await db.raw.query<object>(query, []);
      if (rows.length > 0) found.push({ rule, rows });
    }
    return found;
  });
}
