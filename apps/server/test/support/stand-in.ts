// The app's component tests run this as a child process: the real routes on an in-memory database.
// It prints its address as its first line, and ends when its standard input closes.
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../src/app';
import { migrate } from '../../src/db/migrate';
import { IN_MEMORY, openSqlite } from '../../src/db/sqlite';
import { PUBLIC } from '../../src/http/sign-in-check';
import { createLog } from '../../src/log';
import { newId } from '../../src/random';
import { readSettings } from '../../src/settings';

const database = openSqlite(IN_MEMORY);
await migrate(database);
const settings = readSettings({ DATA_DIR: join(tmpdir(), newId()), RATE_LIMITS: 'off' });
const app = await buildApp({ settings, database, log: createLog('error', process.stderr) });

// An in-memory database has no console, so tests play the operator through this route.
app.post('/stand-in/sql', { config: PUBLIC }, async (request) => {
  const { sql } = request.body as { sql: string };
  const { rows } = await database.write(async (tx) => tx.raw.query(sql, []));
  return { rows };
});

console.log(await app.listen({ host: '127.0.0.1', port: 0 }));
process.stdin.resume().on('end', () => process.exit());
