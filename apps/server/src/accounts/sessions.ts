import { LIMITS, MINUTE_MS } from '@breakfast/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Context } from '../context';
import { inBatches } from '../db/batches';
import type { Handle } from '../db/handle';
import { isAnyOf, preparedQuery, type Param } from '../db/prepared-query';
import type { Tables } from '../db/tables';
import { digest, newToken } from '../random';

export interface Caller {
  /** The account. A till acts for its owner's. */
  id: string;
  displayName: string | null;
  tokenHash: string;
  tillId: string | null;
}

/** Whom keys and limits are counted for: each till apart from its owner. */
export function actorOf({ id, tillId }: Pick<Caller, 'id' | 'tillId'>): string {
  return tillId ?? id;
}

// Noting every use would make every read a write.
const NOTE_USE_AFTER_MS = 60 * MINUTE_MS;

const findSessions = preparedQuery((db, param: Param<{ hashes: string[] }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['token_hash', 'users.id', 'users.display_name', 'sessions.last_used_at', 'till_id'])
    .where(isAnyOf(db, 'token_hash', param('hashes')))
    .where('users.barred', '=', 0),
);

/** Not awaited: reads go on while the database takes no writes. */
function noteUse({ database, log }: Context, tokenHash: string, now: number): void {
  database
    .write((tx) =>
      tx
        .updateTable('sessions')
        .set({ last_used_at: now })
        .where('token_hash', '=', tokenHash)
        .execute(),
    )
    .catch((error: unknown) => log.warn({ err: error }, 'Could not note the use of a token'));
}

/** Tells whose a token is. Requests that come together share one read. */
export function callerFinder(context: Context): (token: string) => Promise<Caller | null> {
  return inBatches(async (tokens: readonly string[]) => {
    const hashes = tokens.map(digest);
    const rows = await findSessions(context.database.read, { hashes });
    const sessions = new Map(rows.map((row) => [row.token_hash, row]));
    const now = Date.now();
    return hashes.map((tokenHash) => {
      const session = sessions.get(tokenHash);
      if (!session) return null;
      // A till stays paired until it is removed.
      if (!session.till_id && now - session.last_used_at >= LIMITS.tokenIdleMs) return null;
      if (now - session.last_used_at >= NOTE_USE_AFTER_MS) noteUse(context, tokenHash, now);
      return {
        id: session.id,
        displayName: session.display_name,
        tokenHash,
        tillId: session.till_id,
      };
    });
  });
}

export async function startSession(tx: Handle, userId: string, tillId?: string): Promise<string> {
  const token = newToken();
  await tx
    .insertInto('sessions')
    .values({
      token_hash: digest(token),
      user_id: userId,
      till_id: tillId,
      last_used_at: Date.now(),
    })
    .execute();
  return token;
}

/** Ends sign-ins. The push token may name a phone that is now signed out, so it goes with them. */
async function endWhere(
  tx: Handle,
  isEnding: (session: ExpressionBuilder<Tables, 'sessions'>) => Expression<SqlBool>,
): Promise<void> {
  await tx
    .updateTable('users')
    .set({ push_token: null })
    .where(
      'id',
      'in',
      tx.selectFrom('sessions').select('user_id').where(isEnding).where('till_id', 'is', null),
    )
    .execute();
  await tx.deleteFrom('sessions').where(isEnding).execute();
}

export function endSession(tx: Handle, { tokenHash }: Caller): Promise<void> {
  return endWhere(tx, (eb) => eb('token_hash', '=', tokenHash));
}

export function endSessions(tx: Handle, userId: string, exceptTokenHash = ''): Promise<void> {
  return endWhere(tx, (eb) => eb('user_id', '=', userId).and('token_hash', '<>', exceptTokenHash));
}

export function forgetIdleSessions(tx: Handle): Promise<void> {
  const idleSince = Date.now() - LIMITS.tokenIdleMs;
  return endWhere(tx, (eb) => eb('last_used_at', '<=', idleSince).and('till_id', 'is', null));
}
