// Every write that moves points starts here. The lock also keeps each person's history ids
// in the order of commit, which push relies on.
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { STANDING, type VenueStanding } from '../access/venue-access';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { lockAccounts } from '../db/locks';
import type { Param } from '../db/prepared-query';
import type { Tables } from '../db/tables';
import { OPEN, selectUnended } from './redemption-rows';
import { overdueOfUser, refund } from './refunds';

/** A venue, with one person's wallet there. `user_id` is null when nobody was found. */
export interface WalletFacts extends VenueStanding {
  user_id: string | null;
  display_name: string | null;
  public_code: string | null;
  points: number;
  has_overdue: SqlBool;
  /** Whether whoever asks has given unknown codes lately. */
  has_misses: SqlBool;
}

export interface Asking {
  now: number;
  /** Whose wrong codes count, when the request holds a typed one. */
  guesser: string | null;
}

/** All that a write needs to know, in one statement. The caller narrows it to one venue. */
export function selectWallets(
  db: Handle,
  param: Param<Asking>,
  isPerson: Expression<SqlBool>,
): SelectQueryBuilder<Tables, 'venues' | 'users', WalletFacts> {
  const points = sql<number>`coalesce(
    (select points from balances where user_id = users.id and venue_id = venues.id), 0)`;
  const hasOverdue = sql<SqlBool>`exists (select 1 from redemptions
    where user_id = users.id and redemptions.status = ${OPEN} and expires_at <= ${param('now')})`;
  const hasMisses = sql<SqlBool>`exists (select 1 from failed_guesses where guesser = ${param('guesser')})`;
  return db
    .selectFrom('venues')
    .leftJoin('users', (join) => join.on(isPerson))
    .select([...STANDING, 'users.id as user_id', 'display_name', 'public_code'])
    .select([points.as('points'), hasOverdue.as('has_overdue'), hasMisses.as('has_misses')])
    .$castTo<WalletFacts>() as SelectQueryBuilder<Tables, 'venues' | 'users', WalletFacts>;
}

async function refundOverdue(tx: Handle, userId: string): Promise<void> {
  for (const row of await overdueOfUser(tx, userId)) await refund(tx, row, row.expires_at);
}

/** Locks the wallets, and refunds their codes that have run out. */
export async function holdWallets(tx: Handle, ...userIds: string[]): Promise<void> {
  await lockAccounts(tx, userIds);
  for (const userId of userIds) await refundOverdue(tx, userId);
}

/** As `holdWallets` followed by `read`, in two round trips unless a refund is due. */
export async function holdAndRead<Row extends WalletFacts>(
  tx: Handle,
  people: { ids: string[]; code?: string },
  read: () => Promise<Row[]>,
): Promise<Row[]> {
  await lockAccounts(tx, people.ids, people.code);
  const rows = await read();
  const late = rows.flatMap(({ user_id, has_overdue }) => (has_overdue && user_id) || []);
  for (const userId of new Set(late)) await refundOverdue(tx, userId);
  return late.length > 0 ? read() : rows;
}

const JOB_BATCH = 200;

/** The scheduled job. Any number of nodes may run it: whoever holds a wallet first does its refunds. */
export async function refundOverdueCodes({ database, push }: Context): Promise<void> {
  for (;;) {
    const overdue = await selectUnended(database.read)
      .where('expires_at', '<=', Date.now())
      .limit(JOB_BATCH)
      .execute();
    for (const userId of new Set(overdue.map((row) => row.user_id))) {
      await database.write((tx) => holdWallets(tx, userId));
      push.notifyUsers(userId);
    }
    if (overdue.length < JOB_BATCH) return;
  }
}
