import Sqlite from 'better-sqlite3';
import type { Database } from './database';
import { GroupCommit } from './group-commit';
import { Handle } from './handle';
import { SqliteConnection } from './sqlite-connection';

export const IN_MEMORY = ':memory:';

export function openSqlite(file: string): Database {
  const writer = new SqliteConnection(new Sqlite(file));
  // Under WAL the default is NORMAL, which can lose an answered write in a power cut.
  writer.script(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = fast;
    pragma temp_store = memory;
    pragma busy_timeout = 0;
  `);
  const commits = new GroupCommit(writer);

  const reader =
    file === IN_MEMORY ? writer : new SqliteConnection(new Sqlite(file, { readonly: true }));
  const read = new Handle('sqlite', reader);
  let openSnapshots = 0;

  return {
    read,
    write: (work) => commits.write(work),
    // Snapshots that overlap run in the same turn of the event loop, so they can share one.
    async snapshot(work) {
      if (openSnapshots++ === 0) reader.command('begin');
      try {
        return await work(read);
      } finally {
        if (--openSnapshots === 0) reader.command('commit');
      }
    },
    async close() {
      await commits.idle();
      // The last to close must be able to write, to fold the log into the file.
      reader.native.close();
      writer.native.close();
    },
  };
}
