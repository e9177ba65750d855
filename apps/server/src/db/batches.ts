import { setImmediate, setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';

// Other requests wait while a batch is worked on and answered, so it is kept short.
const BATCH_SIZE = 100;

// A slow batch holds the next one up no longer than this.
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
