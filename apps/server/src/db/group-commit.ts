import { setImmediate, setTimeout } from 'node:timers/promises';
import { LOCK_WAIT_MS, type Work } from './database';
import { Handle } from './handle';
import type { SqliteConnection } from './sqlite-connection';

interface Job {
  work: Work<unknown>;
  queuedAt: number;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface BatchSteps {
  /** First in the transaction. Throws to refuse the whole batch. */
  check(): void;
  /** Resolves once the batch is on disk. */
  commit(): Promise<void>;
  /** Once the batch is answered, and before the next begins. */
  afterwards(): Promise<void> | undefined;
}

const LOCK_RETRY_MS = 10;

// Reads wait while a batch runs, so it is kept short.
const BATCH_MS = 10;

/** SQLite's one writer. Waiting writes share a transaction and its fsync, each under its own savepoint. */
export class GroupCommit {
  private queue: Job[] = [];
  private draining: Promise<void> | null = null;
  private readonly tx: Handle;

  constructor(
    private readonly connection: SqliteConnection,
    private readonly steps: BatchSteps,
  ) {
    this.tx = new Handle('sqlite', connection);
  }

  write<Result>(work: Work<Result>): Promise<Result> {
    return new Promise<Result>((resolve, reject) => {
      this.queue.push({ work, queuedAt: performance.now(), resolve, reject });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    while (this.queue.length > 0) {
      // Lets the requests that have arrived join the batch.
      await setImmediate();
      if (this.begin()) await this.runBatch();
      else await setTimeout(LOCK_RETRY_MS);
    }
    this.draining = null;
  }

  /** Never waits for the lock inside SQLite, which would stop the whole process. */
  private begin(): boolean {
    try {
      this.connection.command('begin immediate');
      this.steps.check();
      return true;
    } catch (error) {
      const { cause } = error as { cause?: { code?: string } };
      const patience = cause?.code?.startsWith('SQLITE_BUSY') ? LOCK_WAIT_MS : 0;
      this.rollBack();
      const oldest = performance.now() - patience;
      for (const job of this.queue) if (job.queuedAt <= oldest) job.reject(error);
      this.queue = this.queue.filter((job) => job.queuedAt > oldest);
      return false;
    }
  }

  private async runBatch(): Promise<void> {
    const batch: Job[] = [];
    const answers: (() => void)[] = [];
    const endsAt = performance.now() + BATCH_MS;
    try {
      for (const job of this.queue) {
        batch.push(job);
        answers.push(await this.attempt(job));
        if (performance.now() > endsAt) break;
      }
      await this.steps.commit();
      // Refusals wait too: they may rest on an earlier write of this batch.
      for (const answer of answers) answer();
    } catch (error) {
      this.rollBack();
      for (const job of batch) job.reject(error);
    }
    this.queue.splice(0, batch.length);
    await this.steps.afterwards();
  }

  private rollBack(): void {
    if (this.connection.native.inTransaction) this.connection.command('rollback');
  }

  private async attempt(job: Job): Promise<() => void> {
    this.connection.command('savepoint job');
    try {
      const result = await job.work(this.tx);
      return () => job.resolve(result);
    } catch (error) {
      // A full disk can end the whole transaction, and with it the batch.
      if (!this.connection.native.inTransaction) throw error;
      this.connection.command('rollback to job');
      return () => job.reject(error);
    } finally {
      if (this.connection.native.inTransaction) this.connection.command('release job');
    }
  }
}
