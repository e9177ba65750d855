import type { Handle } from './handle';

/**
 * Holds the named locks until the write ends, on every node. Take them before reading what they guard.
 * An account's id guards its points and sign-ins, and a venue's id its limits.
 */
export async function lock(tx: Handle, ...names: string[]): Promise<void> {
  // A write on SQLite is alone already.
  if (tx.dialect === 'sqlite' || names.length === 0) return;
  await tx.raw.query(
    'select pg_advisory_xact_lock(hashtextextended(name, 0)) from unnest($1::text[]) as name',
    [names.map((name) => (/^[0-9a-z]{16}$/.test(name) ? `account ${name}` : name)).sort()],
    true,
  );
}
