import type { Handle } from './handle';

export type Work<Result> = (handle: Handle) => Promise<Result>;

/**
 * `work` may await nothing but its own handle: SQLite has one writer, and everyone queues behind it.
 * It may also run twice, when PostgreSQL breaks a deadlock.
 */
export interface Database {
  /** Single reads, which never wait for a writer. */
  readonly read: Handle;
  /** Several reads that must agree with each other. */
  snapshot<Result>(work: Work<Result>): Promise<Result>;
  /** All or nothing. Resolves only once the change is on disk. */
  write<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** How long a write waits for a lock, such as that of a transaction left open in the console. */
export const LOCK_WAIT_MS = 3000;

/** The driver's own words. Failing on each of a host's addresses gives a code and no message. */
export function reasonOf(error: Error): string {
  if (error instanceof DatabaseUnavailable) return reasonOf(error.cause as Error);
  return error.message || ((error as NodeJS.ErrnoException).code ?? error.name);
}

/** Whether a foreign key refused the statement. */
export function lacksParentRow(error: unknown): boolean {
  const { code } = error as { code?: string };
  return code === 'SQLITE_CONSTRAINT_FOREIGNKEY' || code === '23503';
}

/** The database is locked, full or out of reach. Trying again later is the cure. */
export class DatabaseUnavailable extends Error {
  constructor(cause: Error) {
    super(`The database is unavailable: ${reasonOf(cause)}`, { cause });
  }
}
