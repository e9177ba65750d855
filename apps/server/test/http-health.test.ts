import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase, sqliteFile } from '../src/db/open';
import { openPostgres } from '../src/db/postgres';
import { readSettings } from '../src/settings';
import { PATIENTLY } from './support/counter';
import { scratchStorage } from './support/databases';
import { addAccount } from './support/fixtures';
import { withInstallation } from './support/installation';
import { refusal } from './support/service';

async function storage() {
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  async function typeInConsole(statement: string) {
    if (!environment.DATABASE_URL)
      return void new Sqlite(sqliteFile(environment.DATA_DIR)).exec(statement).close();
    const database = openPostgres(environment.DATABASE_URL);
    await database.read.raw.script(statement);
    await database.close();
  }
  return { environment, typeInConsole };
}

test('once a newer release has migrated, no write gets through, and soon no read', async () => {
  const { environment, typeInConsole } = await storage();
  await withInstallation(environment, async ({ app, ask, database }) => {
    const { token } = await addAccount(database, 'Before');
    await typeInConsole('update schema_version set version = version + 1');

    const unavailable = refusal(503, 'unavailable');
    expect(await ask(token, 'PUT /me', { displayName: 'After' })).toMatchObject(unavailable);
    expect(await ask('', 'GET /health')).toMatchObject(unavailable);
    await app.listen({ host: '127.0.0.1', port: 0 });
    await expect.poll(() => ask(token, 'GET /me'), PATIENTLY).toMatchObject(unavailable);

    await typeInConsole('update schema_version set version = version - 1');
    await expect
      .poll(() => ask(token, 'GET /me'), PATIENTLY)
      .toMatchObject({ body: { displayName: 'Before' } });
  });
});

test('a node whose database is read-only is not healthy', async () => {
  const { environment, typeInConsole } = await storage();
  await (await openDatabase(readSettings(environment))).close();
  if (environment.DATABASE_URL) {
    const name = new URL(environment.DATABASE_URL).pathname.slice(1);
    await typeInConsole(`alter database ${name} set default_transaction_read_only = on`);
  }
  await withInstallation(environment, async ({ ask, database }) => {
    // A file's mode does not hold for root, and this gives the same error.
    if (!environment.DATABASE_URL) await database.read.raw.query('pragma query_only = on', []);
    await expect
      .poll(() => ask('', 'GET /health'), PATIENTLY)
      .toMatchObject(refusal(503, 'unavailable'));
  });
});
