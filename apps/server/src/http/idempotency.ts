import { idSchema } from '@breakfast/contract/schemas';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Database, Work } from '../db/database';
import { preparedQuery, type Param } from '../db/prepared-query';
import type { Tables } from '../db/tables';
import { digest } from '../random';
import { Refusal } from './refusal';

/** Give it to the route as `schema.headers`. */
export const idempotencyHeadersSchema = z.object({ 'idempotency-key': idSchema.optional() });

export interface Outcome<Answer> {
  /** Of what the write made. It is all that is kept for a repeat. */
  id: string;
  answer: Answer;
  /** Whom to wake once it is on disk. A repeat wakes nobody. */
  notify?: string[];
}

/** Gives no row for a key that is taken, or for an account that has just been deleted. */
const storeKey = preparedQuery((db, param: Param<Tables['idempotency_keys']>) =>
  db
    .insertInto('idempotency_keys')
    .columns(['user_id', 'key', 'request_hash', 'result_id'])
    .expression(
      db
        .selectFrom('users')
        .select(['id', param('key').as('key'), param('request_hash').as('hash')])
        .select(param('result_id').as('result'))
        .where('id', '=', param('user_id')),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('result_id'),
);

const findKey = preparedQuery((db, param: Param<{ user_id: string; key: string }>) =>
  db
    .selectFrom('idempotency_keys')
    .select(['request_hash', 'result_id'])
    .where('user_id', '=', param('user_id'))
    .where('key', '=', param('key')),
);

/**
 * A write that happens once for each `Idempotency-Key`. Repeats are rare, so the key is not looked up
 * first: a repeat is refused by the rules or by the key's uniqueness, undone, and answered by `recall`.
 */
export async function writeOnce<Answer>(
  database: Database,
  request: FastifyRequest,
  write: Work<Outcome<Answer>>,
  recall: (id: string) => Promise<Answer>,
): Promise<Outcome<Answer>> {
  const header = request.headers['idempotency-key'];
  if (typeof header !== 'string') return database.write(write);
  const { id: user_id, tillId } = request.caller;
  // No header holds a line break, so a till's keys are apart from its owner's.
  const key = tillId ? `${tillId}\n${header}` : header;
  const asked = JSON.stringify([request.routeOptions.url, request.params, request.body ?? {}]);
  const request_hash = digest(asked);

  try {
    return await database.write(async (tx) => {
      const outcome = await write(tx);
      const [stored] = await storeKey(tx, { user_id, key, request_hash, result_id: outcome.id });
      if (!stored) throw new Refusal('not_signed_in');
      return outcome;
    });
  } catch (error) {
    const [earlier] =
      error instanceof Refusal ? await findKey(database.read, { user_id, key }) : [];
    if (!earlier) throw error;
    if (earlier.request_hash !== request_hash) throw new Refusal('key_reused');
    return { id: earlier.result_id, answer: await recall(earlier.result_id) };
  }
}
