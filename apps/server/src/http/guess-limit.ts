import { MINUTE_MS } from '@breakfast/contract';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Handle } from '../db/handle';
import { lock } from '../db/lock';
import { prepared } from '../db/prepared';
import { digest } from '../random';
import { Refusal } from './refusal';

/** Someone whose wrong guesses are counted, in the database so that every node sees them. */
export interface Guesser {
  key: string;
  allowed: number;
  windowMs: number;
}

/** One IPv6 subscriber has a whole /64 of addresses to choose from. */
function subscriberAt(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join('.');
}

/** Keyed by both, so that a stranger cannot lock an account, nor one guest a whole bar's Wi-Fi. */
export function passwordGuesser(email: string, address: string): Guesser {
  return {
    key: digest(`${email} ${subscriberAt(address)}`),
    allowed: 10,
    windowMs: 15 * MINUTE_MS,
  };
}

export function codeGuesser(userId: string): Guesser {
  return { key: userId, allowed: 30, windowMs: 10 * MINUTE_MS };
}

const countMisses = prepared((db, values: { key: string; now: number }) =>
  db
    .selectFrom('failed_guesses')
    .select([sql<number>`count(*)`.as('misses'), sql<number>`min(counts_until)`.as('easesAt')])
    .where('guesser', '=', values.key)
    .where('counts_until', '>', values.now),
);

export async function refuseIfGuessing(
  { settings }: Context,
  db: Handle,
  ...guessers: Guesser[]
): Promise<void> {
  if (!settings.rateLimits) return;
  const now = Date.now();
  const counts = await countMisses.each(
    db,
    guessers.map(({ key }) => ({ key, now })),
  );
  guessers.forEach(({ allowed }, at) => {
    const count = counts[at]?.[0];
    if (count && count.misses >= allowed) {
      throw new Refusal('slow_down', {
        retryAfterSeconds: Math.ceil((count.easesAt - now) / 1000),
      });
    }
  });
}

/** Counts a wrong guess. One past the limit is refused as such, so a burst learns no more than a trickle. */
export async function recordMiss(context: Context, guesser: Guesser): Promise<void> {
  if (!context.settings.rateLimits) return;
  await context.database.write(async (tx) => {
    await lock(tx, `guesses ${guesser.key}`);
    await refuseIfGuessing(context, tx, guesser);
    await tx
      .insertInto('failed_guesses')
      .values({ guesser: guesser.key, counts_until: Date.now() + guesser.windowMs })
      .execute();
  });
}

export async function forgetOldMisses(tx: Handle): Promise<void> {
  await tx.deleteFrom('failed_guesses').where('counts_until', '<=', Date.now()).execute();
}
