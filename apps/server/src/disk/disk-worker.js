// What waits for the disk, on a thread of its own. It is JavaScript so that the thread needs no compiler.
import { fdatasyncSync, fstatSync, openSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

// Enough for the node's own reads to end. A backup's or the console's is not waited for.
const READERS_WAIT_MS = 20;

/**
 * Kept open, so that a flood of connections cannot leave a sync without a descriptor. It closes with the
 * thread, which is safe since SQLite holds no lock on this file.
 * @type {number | undefined}
 */
let log;

/**
 * Gives the size of the log.
 * @type {(file: string) => number}
 */
export function sync(file) {
  log ??= openSync(`${file}-wal`, 'r+');
  fdatasyncSync(log);
  return fstatSync(log).size;
}

/**
 * Folds the log into the database and starts it over, at no more than `keptBytes`. Tells whether it could.
 * @type {(task: { file: string, keptBytes: number }) => boolean}
 */
export function checkpoint({ file, keptBytes }) {
  const db = new Sqlite(file, { fileMustExist: true, timeout: READERS_WAIT_MS });
  try {
    db.exec(`pragma synchronous = normal; pragma journal_size_limit = ${keptBytes}`);
    if (db.pragma('wal_checkpoint(restart)', { simple: true }) !== 0) return false;
    // The first write to a restarted log syncs its header and cuts it to size, so it is made here.
    db.exec(`pragma user_version = ${db.pragma('user_version', { simple: true })}`);
    return true;
  } finally {
    db.close();
  }
}
