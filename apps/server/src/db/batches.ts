import { setImmediate, setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import { DatabaseUnavailable, type Database } from './database';
import type { Handle } from './handle';

// Other requests wait while a batch is worked on and answered, so it is kept short.
const BATCH_SIZE = 100;

// A batch that waits for a lock holds the next one up no longer than this.
const PATIENCE_MS = 50;

/**
 * Lets callers ask one by one, and has `answerAll` serve together those who came in the same turn of the
 * event loop or during the batch before. None joins a batch that has begun, so no answer is stale.
 */
export function inBatches<Question, Answer>(
  answerAll: (questions: readonly Question[]) => Promise<(Answer | Error)[]>,
): (question: Question) => Promise<Answer> {
  const inTurn = pLimit(1);
  let running: Promise<(Answer | Error)[]> | undefined;
  const loader = new DataLoader<Question, Answer>((questions) => (running = answerAll(questions)), {
    cache: false,
    maxBatchSize: BATCH_SIZE,
    batchScheduleFn: (begin) =>
      void inTurn(async () => {
        await setImmediate();
        begin();
        await Promise.race([running?.catch(() => {}), setTimeout(PATIENCE_MS, 0, { ref: false })]);
      }),
  });
  return (question) => loader.load(question);
}

/**
 * Writes that come together share one transaction, in which `work` does them all or throws.
 * A batch that throws is halved until the cause stands alone, so each caller gets what it would get alone.
 */
export function writingTogether<Job, Result>(
  database: Database,
  work: (tx: Handle, jobs: readonly Job[]) => Promise<Result[]>,
): (job: Job) => Promise<Result> {
  async function settle(jobs: readonly Job[]): Promise<(Result | Error)[]> {
    try {
      return await database.write((tx) => work(tx, jobs));
    } catch (error) {
      // A commit that got no answer may have happened, and must not be tried again.
      if (jobs.length === 1 || error instanceof DatabaseUnavailable)
        return jobs.map(() => error as Error);
      const half = jobs.length >> 1;
      return (await Promise.all([settle(jobs.slice(0, half)), settle(jobs.slice(half))])).flat();
    }
  }
  return inBatches(settle);
}
