import { MINUTE_MS } from '@breakfast/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { lock } from '../db/locks';
import { preparedQuery, type Param } from '../db/prepared-query';
import { slowDown } from '../http/refusal';
import { digest } from '../random';
import { subscriberAt } from './subscriber';

/** Someone whose wrong guesses are counted, in the database so that every node sees them. */
export interface Guesser {
  key: string;
  allowed: number;
  windowMs: number;
}

/**
 * Keyed by e-mail and address, so that a stranger cannot lock an account, nor one guest a whole bar's
 * Wi-Fi. Each secret counts apart: whoever forgot the password still has the recovery code.
 */
export function secretGuesser(
  secret: 'password' | 'recovery code',
  email: string,
  address: string,
): Guesser {
  const key = digest(`${secret} ${email} ${subscriberAt(address)}`);
  return { key, allowed: 10, windowMs: 15 * MINUTE_MS };
}

export function codeGuesser(actorId: string): Guesser {
  return { key: actorId, allowed: 30, windowMs: 10 * MINUTE_MS };
}

const countMisses = preparedQuery((db, param: Param<{ key: string; now: number }>) =>
  db
    .selectFrom('failed_guesses')
    .select([sql<number>`count(*)`.as('misses'), sql<number>`min(counts_until)`.as('easesAt')])
    .where('guesser', '=', param('key'))
    .where('counts_until', '>', param('now')),
);

export async function refuseIfGuessing(
  { settings }: Context,
  db: Handle,
  { key, allowed }: Guesser,
): Promise<void> {
  if (!settings.rateLimits) return;
  const now = Date.now();
  const [count] = await countMisses(db, { key, now });
  if (count && count.misses >= allowed) throw slowDown(count.easesAt - now);
}

/** Counts a wrong guess. One past the limit is refused as such, so a burst learns no more than a trickle. */
export async function recordMiss(context: Context, guesser: Guesser): Promise<void> {
  if (!context.settings.rateLimits) return;
  await context.database.write(async (tx) => {
    await lock(tx, ['guesser', guesser.key]);
    await refuseIfGuessing(context, tx, guesser);
    await tx
      .insertInto('failed_guesses')
      .values({ guesser: guesser.key, counts_until: Date.now() + guesser.windowMs })
      .execute();
  });
}

export async function forgetMisses(tx: Handle, { key }: Guesser): Promise<void> {
  await tx.deleteFrom('failed_guesses').where('guesser', '=', key).execute();
}

export async function forgetOldMisses(tx: Handle): Promise<void> {
  await tx.deleteFrom('failed_guesses').where('counts_until', '<=', Date.now()).execute();
}
