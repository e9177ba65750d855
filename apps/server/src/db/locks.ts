import type { Handle } from './handle';

/** Every lock, in the order in which a write takes them. Writes that keep to it cannot deadlock. */
const ORDER = [
  'migrations',
  'listings',
  // Deletions change each other's reviews and venues, in no order that all of them could keep.
  'accountDeletions',
  // An account's points, links and sign-ins.
  'account',
  // A venue's profile, and its limits on photos, products, rewards, tills and award links.
  'venue',
  'followers',
  // Ids appear in the order of commit, so that a push cursor skips none.
  'broadcasts',
  'guesser',
] as const;

type Keyed = 'account' | 'venue' | 'followers' | 'guesser';
export type Lock = [kind: Exclude<(typeof ORDER)[number], Keyed>] | [kind: Keyed, id: string];

const TAKE = 'select pg_advisory_xact_lock(hashtextextended(name, 0)) from';

/** Holds the locks until the write ends, on every node. Take them before reading what they guard. */
export async function lock(tx: Handle, ...locks: Lock[]): Promise<void> {
  // A write on SQLite is alone already.
  if (tx.dialect === 'sqlite') return;
  const names = ORDER.flatMap((kind) =>
    locks.flatMap((wanted) => (wanted[0] === kind ? wanted.join(' ') : [])).sort(),
  );
  await tx.raw.query(`${TAKE} unnest($1::text[]) as name`, [names], true);
}

/** The `account` locks of these ids and of whoever has the public code, in one round trip. */
export async function lockAccounts(tx: Handle, ids: string[], publicCode?: string): Promise<void> {
  if (tx.dialect === 'sqlite') return;
  await tx.raw.query(
    `${TAKE} (
      select 'account ' || id collate "C" as name
      from unnest($1::text[] || (select id from users where public_code = $2)) as id
      where id is not null order by name
    ) as names`,
    [ids, publicCode],
    true,
  );
}
