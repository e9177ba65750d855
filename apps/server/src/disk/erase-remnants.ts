// SQLite's `secure_delete` wipes a deleted row, but not the copies that it left behind when pages were split.
import Sqlite from 'better-sqlite3';
import type { FastifyBaseLogger } from 'fastify';
import { LOCK_WAIT_MS, READ_FORMAT } from '../db/database';
import { FORMAT } from '../db/migrate';

/** A failure changes nothing and stops nothing: the next start or stop tries again. */
function erase(file: string, log: FastifyBaseLogger, work: (db: Sqlite.Database) => void): void {
  let db: Sqlite.Database | undefined;
  try {
    db = new Sqlite(file, { fileMustExist: true, timeout: LOCK_WAIT_MS });
    db.exec('pragma secure_delete = on; pragma foreign_keys = off; pragma synchronous = full');
    work(db);
    db.pragma('wal_checkpoint(truncate)');
  } catch (error) {
    log.warn({ err: error }, 'Could not erase what deleted accounts have left in the file');
  } finally {
    db?.close();
  }
}

/** Release 1.0.0 left whole freed pages readable. Rewrites such a file once, and marks it. */
export function eraseOldRemnants(file: string, log: FastifyBaseLogger): void {
  erase(file, log, (db) => {
    if (db.pragma('user_version', { simple: true }) === 0)
      db.exec('vacuum; pragma user_version = 1');
  });
}

/** Writes the accounts to fresh pages and wipes the old ones. It takes too long for a node that is serving. */
export function eraseRemnantsOfAccounts(file: string, log: FastifyBaseLogger): void {
  erase(file, log, (db) => {
    const rewrite = db.transaction(() => {
      if (db.prepare(READ_FORMAT).pluck().get() !== FORMAT) return;
      const triggers = db
        .prepare<[], { name: string; sql: string }>(
          "select name, sql from sqlite_master where type = 'trigger' and tbl_name = 'users' order by rowid",
        )
        .all();
      for (const { name } of triggers) db.exec(`drop trigger "${name.replaceAll('"', '""')}"`);
      db.exec(`
        create temp table kept as select * from users;
        delete from users;
        insert into users select * from kept;
      `);
      for (const { sql } of triggers) db.exec(sql);
    });
    db.pragma('temp_store = memory');
    rewrite.immediate();
  });
}
