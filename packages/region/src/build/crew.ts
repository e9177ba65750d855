import { setImmediate } from 'node:timers/promises';
import type { Piscina } from 'piscina';
import { RegionError } from '../region-error';
import { startThreads } from '../threads';
import type { Progress } from './progress';
import runTask, { type JobOf, type Outcome, type ResultOf, type TaskName } from './build-thread';

/** A heap is collected sooner the lower its limit. A piece needs well under half of this. */
const THREAD_HEAP = { maxOldGenerationSizeMb: 400, maxYoungGenerationSizeMb: 96 };

/** Runs a build's jobs on its threads. With one, that is the calling thread. */
export class Crew {
  private readonly pool: Piscina | undefined;

  constructor(
    readonly threads: number,
    private readonly progress: Progress,
    private readonly signal?: AbortSignal,
  ) {
    if (threads === 1) return;
    const size = { minThreads: threads, maxThreads: threads };
    this.pool = startThreads('build-thread', { ...size, resourceLimits: THREAD_HEAP });
  }

  /** The results are in the jobs' order. The heaviest go first, so that no thread is left alone with one. */
  async run<Name extends TaskName>(
    name: Name,
    jobs: JobOf<Name>[],
    weigh: (job: JobOf<Name>) => number,
  ): Promise<ResultOf<Name>[]> {
    const waiting = jobs
      .map((job, at) => ({ job, at, weight: weigh(job) }))
      .sort((a, b) => a.weight - b.weight);
    const total = waiting.reduce((sum, { weight }) => sum + weight, 0);
    const results = new Array<ResultOf<Name>>(jobs.length);
    let done = 0;
    this.progress.tell(name, 0);
    const work = async (): Promise<void> => {
      for (let next = waiting.pop(); next; next = waiting.pop()) {
        results[next.at] = (await this.runOne(name, next.job)) as ResultOf<Name>;
        this.progress.tell(name, (done += next.weight) / (total || 1));
      }
    };
    // Two at a time for each thread, so that none waits for this one.
    await Promise.all(Array.from({ length: this.pool ? 2 * this.threads : 1 }, work)).finally(
      () => (waiting.length = 0),
    );
    return results;
  }

  /** Once it resolves, nothing writes any more. */
  async dismiss(): Promise<void> {
    await this.pool?.destroy();
  }

  private async runOne(name: TaskName, job: unknown): Promise<unknown> {
    // Lets a signal in between two jobs on this thread.
    await setImmediate();
    this.signal?.throwIfAborted();
    const outcome = (await (this.pool?.run({ name, job }) ?? runTask({ name, job }))) as Outcome;
    if ('refusal' in outcome) throw new RegionError(outcome.refusal);
    if ('code' in outcome)
      throw Object.assign(new Error(outcome.code), { ...outcome, syscall: 'write' });
    return outcome.result;
  }
}
