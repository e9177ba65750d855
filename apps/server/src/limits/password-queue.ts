import { availableParallelism } from 'node:os';
import { workQueue, type WorkQueue } from './work-queue';
import { subscriberAt } from './subscriber';

export interface Asker {
  address: string;
  signingUp?: boolean;
}

const AT_ONCE = availableParallelism() > 2 ? 2 : 1;

const hashing = workQueue({ atOnce: AT_ONCE, waiting: 500 });
const signUps = workQueue({ atOnce: AT_ONCE, waiting: 500 });
const lanes = new Map<string, { queue: WorkQueue; inside: number }>();

/**
 * Hashing a password is slow on purpose. Each address queues in a lane of its own, so one cannot crowd
 * out another. Sign-ups then queue among themselves, so a sign-in waits behind one round of them at most.
 */
export async function inTurn<Result>(
  { address, signingUp = false }: Asker = { address: '' },
  hash: () => Promise<Result>,
): Promise<Result> {
  const key = `${signingUp} ${subscriberAt(address)}`;
  const lane = lanes.get(key) ?? { queue: workQueue({ atOnce: AT_ONCE, waiting: 300 }), inside: 0 };
  lanes.set(key, lane);
  lane.inside++;
  try {
    return await lane.queue(() => (signingUp ? signUps(() => hashing(hash)) : hashing(hash)));
  } finally {
    if (--lane.inside === 0) lanes.delete(key);
  }
}
