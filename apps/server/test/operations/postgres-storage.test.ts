import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { moveToPostgres } from '../../src/commands/move-to-postgres';
import { withDatabase } from '../../src/commands/with-database';
import type { Database } from '../../src/db/database';
import { markAsService } from '../../src/db/migrations/guards/service-mark';
import { movedMark, openDatabase, openExistingDatabase, sqliteFile } from '../../src/db/open';
import { OperatorError } from '../../src/operator-error';
import { auditLedger } from '../../src/points/audit';
import { readSettings } from '../../src/settings';
import { NO_POSTGRES, POSTGRES_BIN, startCluster, type Cluster } from '../support/cluster';
import { addCounter, keepSending } from '../support/counter';
import { scratchStorage } from '../support/databases';
import { addAccount } from '../support/fixtures';
import { withInstallation } from '../support/installation';
import { runProgram } from '../support/program';
import { addSampleData, readSample } from '../support/sample-data';
import { setClock } from '../support/service';

if (!POSTGRES_BIN) console.warn(`Skipped the tests of moving and pg_dump: ${NO_POSTGRES}`);

describe.skipIf(!POSTGRES_BIN)('PostgreSQL', () => {
  let cluster: Cluster;
  beforeAll(async () => void (cluster = await startCluster()));
  afterAll(() => cluster?.remove());
  afterEach(() => void vi.useRealTimers());

  async function storage() {
    const { environment, remove } = await scratchStorage(cluster.url);
    onTestFinished(remove);
    const onSqlite = { ...environment, DATABASE_URL: '' };
    return {
      environment,
      onSqlite,
      settings: readSettings(environment),
      file: sqliteFile(environment.DATA_DIR),
    };
  }

  async function allRows({ read }: Database, tables: string[]) {
    const rows = [];
    for (const table of tables) {
      const found = await read.raw.query<object>(`select * from ${table}`, []);
      rows.push(found.rows.map((row) => JSON.stringify(row)).sort());
    }
    return rows;
  }

  describe('moving from SQLite', () => {
    test('brings every row, and the service goes on from there', async () => {
      const { environment, onSqlite } = await storage();
      setClock('2030-01-07T08:00Z');
      const before = await withInstallation(onSqlite, async (service) => {
        const sample = await addSampleData(service);
        // More rows than one statement takes.
        await service.database.write(async (tx) =>
          tx.raw
            .script(`with recursive n(i) as (select 1 union all select i + 1 from n where i < 35000)
            insert into listing_origins select 'way/' || i, 'Roma' from n`),
        );
        const listed = await service.database.read.raw.query<{ name: string }>(
          "select name from sqlite_master where type = 'table'",
          [],
        );
        const tables = listed.rows.map(({ name }) => name);
        return {
          sample,
          tables,
          answers: await readSample(service, sample),
          rows: await allRows(service.database, tables),
        };
      });

      expect(await runProgram(['move-to-postgres'], environment)).toMatchObject({
        code: 0,
        stderr: '',
      });

      await withInstallation(environment, async (service) => {
        const { people, transfer, ids } = before.sample;
        const { ask, database } = service;
        expect(await allRows(database, before.tables)).toEqual(before.rows);
        expect(await readSample(service, before.sample)).toEqual(before.answers);

        // Sequences go on after the copied ids, and triggers and keys are back.
        const review = { stars: 2, text: 'It was all right.' };
        expect((await ask(people.customer.token, 'POST /transfers', transfer.body)).status).toBe(
          201,
        );
        expect(
          (await ask(people.friend.token, `POST /venues/${ids.venueId}/reviews`, review)).status,
        ).toBe(201);
        expect(JSON.stringify(await readSample(service, before.sample))).not.toContain(
          '"ratingCount":1',
        );
        const operator = (statement: string) =>
          database.write(async (tx) => tx.raw.script(statement));
        await expect(operator('delete from point_history')).rejects.toThrow('append-only');
        await expect(operator("insert into sessions values ('t', 'nobody', 0)")).rejects.toThrow(
          'foreign key',
        );
        expect(await auditLedger(database)).toEqual([]);
      });
      await expect(openDatabase(readSettings(onSqlite))).rejects.toThrow('has moved to PostgreSQL');
    });

    test('is refused while anything has the file open, since its writes would stay behind', async () => {
      const { onSqlite, settings } = await storage();
      await withDatabase(readSettings(onSqlite), async (running) => {
        await expect(moveToPostgres(settings)).rejects.toThrow('Stop the service');
        expect(await addAccount(running)).toHaveProperty('token');
      });
    });

    test('is refused when the target has rows', async () => {
      const { onSqlite, settings } = await storage();
      await withDatabase(readSettings(onSqlite), addAccount);
      await withDatabase(settings, addAccount);
      await expect(moveToPostgres(settings)).rejects.toThrow('not empty');
    });

    test.each([
      [
        'a ledger that is wrong',
        'update balances set points = points + 1',
        'ledger does not add up',
      ],
      ['a mistyped value', "update users set created_at = 'today'", 'in the table users'],
      [
        'a broken reference',
        "pragma foreign_keys = off; update sessions set user_id = 'x'",
        'foreign key',
      ],
      ["a table of the operator's own", 'create table notes (text)', '"notes" does not exist'],
    ])('leaves both sides as they were on %s', async (_name, damage, message) => {
      const { onSqlite, settings, file } = await storage();
      await withDatabase(readSettings(onSqlite), addCounter);
      markAsService(new Sqlite(file)).exec(damage).close();

      await expect(moveToPostgres(settings)).rejects.toThrow(message);
      await expect(openExistingDatabase(settings)).rejects.toThrow('There is no data');
      expect(existsSync(movedMark(settings.dataDir))).toBe(false);
    });
  });

  test('pg_dump under load restores to a working service', async () => {
    const [live, restored] = [await storage(), await storage()];
    setClock('2030-01-07T08:00Z');
    const { sample, answers, counter, answeredBefore } = await withInstallation(
      live.environment,
      async (service) => {
        const sample = await addSampleData(service);
        const counter = await addCounter(service.database);
        const url = await service.app.listen({ host: '127.0.0.1', port: 0 });
        const traffic = keepSending((key) => counter.transfer(url, key));
        const answeredBefore = await traffic.answered(10);
        await cluster.run(
          'pg_dump',
          '--format=custom',
          '--file=backup.dump',
          live.environment.DATABASE_URL,
        );
        expect((await traffic.stop()).unanswered).toEqual([]);
        return { sample, counter, answeredBefore, answers: await readSample(service, sample) };
      },
    );

    await cluster.run(
      'pg_restore',
      '--no-owner',
      '--single-transaction',
      `--dbname=${restored.environment.DATABASE_URL}`,
      'backup.dump',
    );
    await withInstallation(restored.environment, async (service) => {
      expect(await readSample(service, sample)).toEqual(answers);
      expect(await counter.storedKeys(service.database)).toEqual(
        expect.arrayContaining(answeredBefore),
      );
      expect(
        (await service.ask(sample.people.customer.token, 'POST /transfers', sample.transfer.body))
          .status,
      ).toBe(201);
      expect(await auditLedger(service.database)).toEqual([]);
    });
  });

  test('a database from a newer version is refused', async () => {
    const { settings } = await storage();
    await withDatabase(settings, ({ read }) =>
      read.updateTable('schema_version').set({ version: 999 }).execute(),
    );
    await expect(openDatabase(settings)).rejects.toThrow('newer version');
  });

  test.each([
    [{ password: 'mistyped-secret' }, 'password authentication failed'],
    [{ pathname: 'mistyped' }, 'does not exist'],
    // The role may connect to this one, but not create tables in it.
    [{ pathname: 'postgres' }, 'permission denied'],
  ])('an address with %o gets one line, without the password', async (change, reason) => {
    const url = Object.assign(new URL(cluster.url), change);
    const error = await openDatabase(readSettings({ DATABASE_URL: url.href })).catch(
      (thrown) => thrown,
    );
    expect(error).toBeInstanceOf(OperatorError);
    expect(error.message).toMatch(
      new RegExp(`^Cannot open the PostgreSQL database .*${reason}.*$`),
    );
    expect(error.message).not.toContain(url.password);
  });

  test('a database that cannot hold every name is refused', async () => {
    await cluster.run(
      'psql',
      cluster.url,
      '-c',
      "create database latin encoding 'LATIN1' template template0",
    );
    const { href } = Object.assign(new URL(cluster.url), { pathname: 'latin' });
    await expect(openDatabase(readSettings({ DATABASE_URL: href }))).rejects.toThrow('UTF8');
  });
});
