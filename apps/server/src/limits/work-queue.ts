import pLimit from 'p-limit';
import { slowDown } from '../http/refusal';

export type WorkQueue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs costly work a little at a time, so that a burst of it leaves cores and memory for the till. */
export function workQueue({ atOnce, waiting }: { atOnce: number; waiting: number }): WorkQueue {
  const limit = pLimit(atOnce);
  return async (work) => {
    if (limit.pendingCount >= waiting) throw slowDown(5000);
    return limit(work);
  };
}
