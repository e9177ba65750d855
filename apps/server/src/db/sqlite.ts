import Sqlite from 'better-sqlite3';
import { WriteAheadLog } from '../disk/write-ahead-log';
import { READ_FORMAT, requireFormat, type Database, type OpenOptions, type Work } from './database';
import { GroupCommit } from './group-commit';
import { Handle } from './handle';
import { markAsService } from './migrations/guards/service-mark';
import { SqliteConnection } from './sqlite-connection';

export const IN_MEMORY = ':memory:';

export function openSqlite(file: string, { format }: OpenOptions = {}): Database {
  const writer = new SqliteConnection(markAsService(new Sqlite(file)));
  // Under NORMAL a commit does not sync. `WriteAheadLog` does, and checkpoints, on another thread.
  // A write touches several scattered pages, so small pages write far less.
  writer.script(`
    pragma page_size = 2048;
    pragma wal_autocheckpoint = 0;
    pragma journal_mode = wal;
    pragma synchronous = normal;
    pragma foreign_keys = on;
    pragma secure_delete = on;
    pragma temp_store = memory;
    pragma busy_timeout = 0;
  `);
  const reader =
    file === IN_MEMORY ? writer : new SqliteConnection(new Sqlite(file, { readonly: true }));
  const inSnapshot = new Handle('sqlite', reader);
  let isSyncing = false;
  // Each commit empties the reader's page cache but not the writer's, so single reads borrow it while it is idle.
  const idlest = (): SqliteConnection =>
    writer.native.inTransaction || isSyncing ? reader : writer;
  const read = new Handle('sqlite', {
    query: (text, values) => idlest().query(text, values),
    script: (text) => reader.script(text),
  });
  let openSnapshots = 0;

  // Snapshots that overlap run in the same turn of the event loop, or during one sync, so they can share one.
  async function snapshot<Result>(work: Work<Result>): Promise<Result> {
    if (openSnapshots++ === 0) reader.command('begin');
    try {
      return await work(inSnapshot);
    } finally {
      if (--openSnapshots === 0) reader.command('commit');
    }
  }

  const log =
    file === IN_MEMORY ? null : new WriteAheadLog(file, () => commits.write(async () => {}));
  const commits: GroupCommit = new GroupCommit(writer, {
    check() {
      log?.requireSound();
      if (format) requireFormat(writer.query<{ version: number }>(READ_FORMAT, []).rows, format);
    },
    async commit() {
      if (!log) return writer.command('commit');
      // Reads stay at the state before, so nobody is shown what a power cut could still take back.
      await snapshot(async () => {
        reader.command('pragma schema_version');
        writer.command('commit');
        isSyncing = true;
        await log.sync().finally(() => (isSyncing = false));
      });
    },
    afterwards: () => log?.checkpointIfDue(),
  });

  return {
    read,
    snapshot,
    write: (work) => commits.write(work),
    async close() {
      await commits.idle();
      await log?.close();
      // The last to close must be able to write, to fold the log into the file.
      reader.native.close();
      writer.native.close();
    },
  };
}
