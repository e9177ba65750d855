import { idSchema } from '@breakfast/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Database, Work } from '../db/database';
import type { Handle } from '../db/handle';
import { lock } from '../db/lock';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { digest } from '../random';
import { Refusal } from './refusal';

/** Give it to the route as `schema.headers`. */
export const idempotencyHeadersSchema = z.object({ 'idempotency-key': idSchema.optional() });

export interface Outcome<Answer> {
  answer: Answer;
  /** Someone else whom the answer tells of. */
  otherUserId?: string;
}

const findAnswer = prepared((db, values: { userId: string; key: string }) =>
  db
    .selectFrom('idempotency_keys')
    .select(['request_hash', 'answer'])
    .where('user_id', '=', values.userId)
    .where('key', '=', values.key),
);

const storeAnswer = prepared((db, row: Tables['idempotency_keys']) =>
  db.insertInto('idempotency_keys').values({
    user_id: row.user_id,
    key: row.key,
    request_hash: row.request_hash,
    answer: row.answer,
    other_user_id: row.other_user_id,
  }),
);

/** A write that happens once for each `Idempotency-Key`. The key is stored with the effect, or not at all. */
export function writeOnce<Answer>(
  database: Database,
  request: FastifyRequest,
  work: Work<Outcome<Answer>>,
): Promise<Outcome<Answer>> {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string') return database.write(work);
  const userId = request.caller.id;
  const requestHash = digest(
    JSON.stringify([request.routeOptions.url, request.params, request.body ?? {}]),
  );

  return database.write(async (tx) => {
    await lock(tx, `key ${userId} ${key}`);
    const [earlier] = await findAnswer(tx, { userId, key });
    if (earlier) {
      if (earlier.request_hash !== requestHash) throw new Refusal('key_reused');
      return { answer: JSON.parse(earlier.answer) as Answer };
    }
    const outcome = await work(tx);
    await storeAnswer(tx, {
      user_id: userId,
      key,
      request_hash: requestHash,
      answer: JSON.stringify(outcome.answer),
      other_user_id: outcome.otherUserId ?? null,
    });
    return outcome;
  });
}

/** Rewrites the stored answers that tell of a person, with the given fields set to null. */
export async function blankAnswersAbout(
  tx: Handle,
  userId: string,
  isPersonal: (field: string, holder: Record<string, unknown>) => boolean,
): Promise<void> {
  const rows = await tx
    .selectFrom('idempotency_keys')
    .select(['user_id', 'key', 'answer'])
    .where('other_user_id', '=', userId)
    .execute();
  for (const { user_id, key, answer } of rows) {
    const blanked: unknown = JSON.parse(
      answer,
      function (this: Record<string, unknown>, field, value: unknown) {
        return isPersonal(field, this) ? null : value;
      },
    );
    await tx
      .updateTable('idempotency_keys')
      .set({ answer: JSON.stringify(blanked), other_user_id: null })
      .where('user_id', '=', user_id)
      .where('key', '=', key)
      .execute();
  }
}
