import pLimit from 'p-limit';
import { Refusal } from './refusal';

export type WorkQueue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs costly work a little at a time, so that a burst of it leaves cores and memory for the till. */
export function workQueue({ atOnce, waiting }: { atOnce: number; waiting: number }): WorkQueue {
  const limit = pLimit(atOnce);
  return async (work) => {
    if (limit.pendingCount >= waiting) throw new Refusal('slow_down', { retryAfterSeconds: 5 });
    return limit(work);
  };
}
