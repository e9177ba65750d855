import { realpathSync } from 'node:fs';
import { Piscina } from 'piscina';
import { DatabaseUnavailable } from '../db/database';

// Writes wait for a checkpoint, so the log is kept short enough for a quick one.
const FULL_AT_BYTES = 8 * 1024 * 1024;

// The log holds earlier states of each page, and with them whatever has been deleted since.
const EMPTY_WITHIN_MS = 10_000;

const RETRY_AFTER_MS = 1000;

/** Syncs and checkpoints SQLite's log on a thread of its own, which no password or photo can occupy. */
export class WriteAheadLog {
  private readonly file: string;
  private thread?: Piscina;
  private failure?: Error;
  private bytes = 0;
  private mustEmpty = false;
  private retryAt = 0;
  private emptyTimer?: NodeJS.Timeout;

  /** `wakeWriter` has the writer call `checkpointIfDue` although nothing is being written. */
  constructor(
    file: string,
    private readonly wakeWriter: () => Promise<void>,
  ) {
    this.file = realpathSync(file);
  }

  /** After a failed sync the system may have dropped those pages, and a later one would not tell. */
  requireSound(): void {
    if (this.failure) throw new DatabaseUnavailable(this.failure);
  }

  async sync(): Promise<void> {
    try {
      this.bytes = await this.run<number>('sync', this.file);
    } catch (error) {
      this.failure = new Error(`a sync failed (${(error as Error).message}). Restart this node`);
    }
    this.requireSound();
    this.emptyLater();
  }

  /** Only while this node is in no transaction. One that fails loses nothing, and is tried again. */
  async checkpointIfDue(): Promise<void> {
    const { file, mustEmpty } = this;
    // An empty log lacks its header, which the next commit would sync on this thread.
    const isDue = mustEmpty || this.bytes === 0 || this.bytes > FULL_AT_BYTES;
    if (!isDue || performance.now() < this.retryAt) return;
    // Writing over a file syncs faster than lengthening one.
    const task = { file, keptBytes: mustEmpty ? 0 : FULL_AT_BYTES };
    if (!(await this.run<boolean>('checkpoint', task).catch(() => false))) {
      this.retryAt = performance.now() + RETRY_AFTER_MS;
    } else if (mustEmpty) {
      this.mustEmpty = false;
      this.cancelEmptying();
    }
  }

  async close(): Promise<void> {
    this.cancelEmptying();
    await this.thread?.destroy();
  }

  private emptyLater(): void {
    this.emptyTimer ??= setInterval(() => {
      this.mustEmpty = true;
      this.wakeWriter().catch(() => {});
    }, EMPTY_WITHIN_MS).unref();
  }

  private cancelEmptying(): void {
    clearInterval(this.emptyTimer);
    this.emptyTimer = undefined;
  }

  private run<Result>(name: 'sync' | 'checkpoint', task: unknown): Promise<Result> {
    this.thread ??= new Piscina({
      filename: new URL('./disk-worker.js', import.meta.url).href,
      minThreads: 1,
      maxThreads: 1,
      execArgv: [],
      recordTiming: false,
    });
    return this.thread.run(task, { name }) as Promise<Result>;
  }
}
