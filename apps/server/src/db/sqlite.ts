import Sqlite from 'better-sqlite3';
import type { Database } from './database';
import { GroupCommit } from './group-commit';
import { Handle } from './handle';
import { markAsService } from './migrations/guards/service-mark';
import { SqliteConnection } from './sqlite-connection';

export const IN_MEMORY = ':memory:';

export function openSqlite(file: string): Database {
  const writer = new SqliteConnection(markAsService(new Sqlite(file)));
  // Under WAL the default is NORMAL, which can lose an answered write in a power cut.
  // A transfer touches several scattered pages, so small pages and rare checkpoints write far less.
  writer.script(`
    pragma page_size = 2048;
    pragma wal_autocheckpoint = 10000;
    pragma journal_size_limit = 33554432;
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
  const inSnapshot = new Handle('sqlite', reader);
  // Each commit empties the reader's page cache but not the writer's, so single reads borrow it while it is idle.
  const idlest = (): SqliteConnection => (writer.native.inTransaction ? reader : writer);
  const read = new Handle('sqlite', {
    query: (text, values, reused) => idlest().query(text, values, reused),
    selectEach: (text, valueLists) => idlest().selectEach(text, valueLists),
    script: (text) => reader.script(text),
  });
  let openSnapshots = 0;

  return {
    read,
    write: (work) => commits.write(work),
    // Snapshots that overlap run in the same turn of the event loop, so they can share one.
    async snapshot(work) {
      if (openSnapshots++ === 0) reader.command('begin');
      try {
        return await work(inSnapshot);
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
