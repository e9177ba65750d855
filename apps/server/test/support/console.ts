import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { sqliteFile } from '../../src/db/open';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each test knows its own rows
type Row = any;

/** An operator's own connection. Like `sqlite3`, it starts with foreign keys off. */
export async function openConsole(place: { dataDir: string; databaseUrl: string | null }) {
  if (place.databaseUrl) {
    const client = new pg.Client(place.databaseUrl);
    pg.types.setTypeParser(pg.types.builtins.INT8, Number);
    await client.connect();
    return {
      type: async (sql: string): Promise<Row[]> => (await client.query(sql)).rows,
      close: () => client.end(),
    };
  }
  const database = new Sqlite(sqliteFile(place.dataDir), { timeout: 5000 });
  database.pragma('foreign_keys = off');
  return {
    async type(sql: string): Promise<Row[]> {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.all();
      statement.run();
      return [];
    },
    close: async () => void database.close(),
  };
}
