import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { hashPassword } from '../../src/accounts/passwords';
import { changeProfile } from '../../src/accounts/users';
import { withDatabase } from '../../src/commands/with-database';
import { markAsService } from '../../src/db/migrations/guards/service-mark';
import { sqliteFile } from '../../src/db/open';
import { readSettings } from '../../src/settings';
import { PATIENTLY } from '../support/counter';
import { scratchStorage } from '../support/databases';
import { addAccount } from '../support/fixtures';
import { call, startProgram } from '../support/program';

async function installation(accountCount: number) {
  const { environment, remove } = await scratchStorage('');
  onTestFinished(remove);
  const accounts = await withDatabase(readSettings(environment), async (database) => {
    const added = await Promise.all(
      Array.from({ length: accountCount }, () => addAccount(database)),
    );
    const password_hash = await hashPassword('a long password');
    // Rows that grow split their pages, which is what leaves copies behind.
    await database.write(async (tx) => {
      await tx.updateTable('users').set({ password_hash }).execute();
      for (const { id } of added) await changeProfile(tx, id, { preferredCategories: ['vegan'] });
    });
    return added;
  });
  const { DATA_DIR } = environment;

  function readable(emails: string[], suffix = '') {
    const names = readdirSync(DATA_DIR).filter(
      (name) => /^breakfast\.db/.test(name) && name.endsWith(suffix),
    );
    const bytes = Buffer.concat(names.map((name) => readFileSync(join(DATA_DIR, name))));
    return emails.filter((email) => bytes.includes(email));
  }

  /** Many at once, without a password's hash for each. */
  function deleteRows(emails: string[], secureDelete: 'on' | 'fast') {
    const db = markAsService(new Sqlite(sqliteFile(DATA_DIR))).exec(
      `pragma secure_delete = ${secureDelete}`,
    );
    db.prepare('delete from users where email in (select value from json_each(?))').run(
      JSON.stringify(emails),
    );
    db.close();
  }

  async function start() {
    const server = await startProgram(environment);
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  }

  return { accounts, file: sqliteFile(DATA_DIR), readable, deleteRows, start };
}

test("a deleted account's e-mail soon leaves the log, and after a clean stop is nowhere", async () => {
  const { accounts, file, readable, deleteRows, start } = await installation(1500);
  const server = await start();
  const [leavers, others, stayers] = [
    accounts.slice(0, 5),
    accounts.slice(5, 1000),
    accounts.slice(1000),
  ];
  const emailsOf = (list: typeof accounts) => list.map(({ email }) => email);
  for (const { token } of leavers) {
    await call(`${server.url}/me`, token, 'PUT', { preferredCategories: ['gluten-free'] });
    const answer = await call(`${server.url}/me`, token, 'DELETE', { password: 'a long password' });
    expect(answer.status).toBe(204);
  }
  await expect.poll(() => readable(emailsOf(leavers), '-wal'), PATIENTLY).toEqual([]);
  deleteRows(emailsOf(others), 'on');

  const contents = () => {
    const db = new Sqlite(file, { readonly: true });
    const queries = ['users order by id', 'sessions'].map((rest) => `select * from ${rest}`);
    const found = [
      ...queries,
      'select sql from sqlite_master order by name',
      'pragma integrity_check',
    ];
    const rows = found.map((query) => db.prepare(query).all());
    db.close();
    return rows;
  };
  const before = contents();
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
  expect(readable(emailsOf([...leavers, ...others]))).toEqual([]);
  expect(readable(emailsOf(stayers))).toHaveLength(stayers.length);
  expect(contents()).toEqual(before);
});

test('what release 1.0.0 left of deleted accounts goes at the first start', async () => {
  const { accounts, readable, deleteRows, start } = await installation(300);
  const emails = accounts.map(({ email }) => email);
  deleteRows(emails, 'fast');
  expect(readable(emails)).not.toEqual([]);
  await start();
  expect(readable(emails)).toEqual([]);
});
