import { idSchema } from '@breakfast/contract/schemas';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { writingTogether } from '../db/batches';
import { lacksParentRow, type Database, type Work } from '../db/database';
import type { Handle } from '../db/handle';
import { lock } from '../db/lock';
import { prepared } from '../db/prepared';
import { preparedInsert } from '../db/prepared-insert';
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

type StoredAnswer = Tables['idempotency_keys'];

/** Null for a request without a key. */
type RequestKey = Pick<StoredAnswer, 'user_id' | 'key' | 'request_hash'> | null;

type WorkOnAll<Job, Answer> = (tx: Handle, jobs: readonly Job[]) => Promise<Outcome<Answer>[]>;

const findAnswer = prepared((db, values: NonNullable<RequestKey>) =>
  db
    .selectFrom('idempotency_keys')
    .select(['request_hash', 'answer'])
    .where('user_id', '=', values.user_id)
    .where('key', '=', values.key),
);

const storeAnswers = preparedInsert('idempotency_keys', [
  'user_id',
  'key',
  'request_hash',
  'answer',
  'other_user_id',
]);

function keyOf(request: FastifyRequest): RequestKey {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string') return null;
  const asked = JSON.stringify([request.routeOptions.url, request.params, request.body ?? {}]);
  return { user_id: request.caller.id, key, request_hash: digest(asked) };
}

async function earlierOutcomes<Answer>(
  tx: Handle,
  keys: NonNullable<RequestKey>[],
): Promise<Map<RequestKey, Outcome<Answer>>> {
  await lock(tx, ...keys.map(({ user_id, key }) => `key ${user_id} ${key}`));
  const found = await findAnswer.each(tx, keys);
  const outcomes = new Map<RequestKey, Outcome<Answer>>();
  keys.forEach((key, at) => {
    const earlier = found[at]?.[0];
    if (!earlier) return;
    if (earlier.request_hash !== key.request_hash) throw new Refusal('key_reused');
    outcomes.set(key, { answer: JSON.parse(earlier.answer) as Answer });
  });
  return outcomes;
}

/** Does the jobs whose keys are new, and stores those keys. Two jobs with one key fail on its primary key. */
async function onceEach<Job, Answer>(
  tx: Handle,
  requests: readonly [RequestKey, Job][],
  work: WorkOnAll<Job, Answer>,
): Promise<Outcome<Answer>[]> {
  const earlier = await earlierOutcomes<Answer>(
    tx,
    requests.flatMap(([key]) => key ?? []),
  );
  const jobs = requests.filter(([key]) => !earlier.has(key)).map(([, job]) => job);
  const done = jobs.length > 0 ? await work(tx, jobs) : [];

  const answers: StoredAnswer[] = [];
  const outcomes = requests.map(([key]) => {
    const replayed = earlier.get(key);
    if (replayed) return replayed;
    const outcome = done.shift() as Outcome<Answer>;
    if (key)
      answers.push({
        ...key,
        answer: JSON.stringify(outcome.answer),
        other_user_id: outcome.otherUserId ?? null,
      });
    return outcome;
  });
  await storeAnswers(tx, answers).catch((error: unknown) => {
    // The caller's account was deleted after its token was checked.
    throw lacksParentRow(error) ? new Refusal('not_signed_in') : error;
  });
  return outcomes;
}

/** A write that happens once for each `Idempotency-Key`. The key is stored with the effect, or not at all. */
export async function writeOnce<Answer>(
  database: Database,
  request: FastifyRequest,
  work: Work<Outcome<Answer>>,
): Promise<Outcome<Answer>> {
  const key = keyOf(request);
  const [outcome] = await database.write((tx) =>
    onceEach(tx, [[key, null]], async () => [await work(tx)]),
  );
  return outcome as Outcome<Answer>;
}

/** As `writeOnce`, for work that can serve the requests that come together in one go. */
export function writingOnceTogether<Job, Answer>(
  database: Database,
  work: WorkOnAll<Job, Answer>,
): (request: FastifyRequest, job: Job) => Promise<Outcome<Answer>> {
  const write = writingTogether(database, (tx, requests: readonly [RequestKey, Job][]) =>
    onceEach(tx, requests, work),
  );
  return (request, job) => write([keyOf(request), job]);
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
