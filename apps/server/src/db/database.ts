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

// Node.js's codes for a certificate whose issuer it does not know.
const UNKNOWN_ISSUER = /SELF_SIGNED_CERT|UNABLE_TO_(VERIFY_LEAF|GET_ISSUER)/;

/** The driver's own words. Failing on each of a host's addresses gives a code and no message. */
export function reasonOf(error: Error): string {
  if (error instanceof DatabaseUnavailable) return reasonOf(error.cause as Error);
  const { message, code = error.name } = error as NodeJS.ErrnoException;
  if (!UNKNOWN_ISSUER.test(code)) return message || code;
  return `${message}. To trust a private certificate, add sslrootcert=/path/to/ca.pem to DATABASE_URL`;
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

export interface OpenOptions {
  /** Writes are refused once the tables are in any other format. Not for migrating. */
  format?: number;
  /** For serving: no request may wait long for a PostgreSQL that has gone silent. */
  withDeadlines?: boolean;
}

export const READ_FORMAT = 'select version from schema_version';

export function requireFormat(rows: { version: number }[], format: number): void {
  if (rows[0]?.version === format) return;
  throw new DatabaseUnavailable(new Error('another release has migrated it. Upgrade this node'));
}
