import { DatabaseUnavailable, type Database } from '../db/database';

const lastInLine = new Map<string, Promise<unknown>>();

/**
 * Writes to one wallet, named by an id and then a code, wait here and not in PostgreSQL, where they
 * would take every connection. When one gives up on a lock, so do those behind it.
 */
export async function inTurn<Result>(
  database: Database,
  [wallet, ...others]: string[],
  write: () => Promise<Result>,
): Promise<Result> {
  if (wallet === undefined || database.read.dialect === 'sqlite') return write();
  const mine = Promise.resolve(lastInLine.get(wallet))
    .catch((error: unknown) => {
      if (error instanceof DatabaseUnavailable) throw error;
    })
    .then(() => inTurn(database, others, write));
  lastInLine.set(wallet, mine);
  try {
    return await mine;
  } finally {
    if (lastInLine.get(wallet) === mine) lastInLine.delete(wallet);
  }
}
