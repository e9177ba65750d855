import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../src/commands/backup';
import { withDatabase } from '../../src/commands/with-database';
import { openDatabase, sqliteFile } from '../../src/db/open';
import { auditLedger } from '../../src/points/audit';
import { readSettings } from '../../src/settings';
import {
  addCounter,
  keepSending,
  limitProcess,
  NO_PRLIMIT,
  openSocket,
  PATIENTLY,
} from '../support/counter';
import { scratchStorage } from '../support/databases';
import { ROME } from '../support/fixtures';
import { call, runProgram, startProgram } from '../support/program';
import { refusal } from '../support/service';

const { environment, remove } = await scratchStorage('');
const settings = readSettings(environment);
const file = sqliteFile(settings.dataDir);
const database = await openDatabase(settings);
const server = await startProgram({ ...environment, RATE_LIMITS: 'off' });
const { url } = server;
afterAll(() => Promise.all([server.stop('SIGKILL'), database.close()]).then(remove));

async function expectReadsToWork(token: string) {
  for (const path of ['/health', '/wallet', `/venues?lat=${ROME.lat}&lon=${ROME.lon}`]) {
    expect((await call(url + path, token)).status).toBe(200);
  }
}

test('a backup under load restores, with the region, and is never overwritten', async () => {
  const { transfer, storedKeys } = await addCounter(database);
  mkdirSync(join(settings.regionDir, 'build'), { recursive: true });
  writeFileSync(join(settings.regionDir, 'build/tiles'), 'tiles');
  mkdirSync(settings.pagesDir);
  writeFileSync(join(settings.pagesDir, 'terms.en.md'), 'terms');
  const copy = join(settings.dataDir, 'backups', 'on Monday');
  const traffic = keepSending((key) => setTimeout(10).then(() => transfer(url, key)));
  const answeredBefore = await traffic.answered(20);

  expect(await runProgram(['backup', relative('.', copy)], environment)).toMatchObject({ code: 0 });
  expect((await traffic.stop()).unanswered).toEqual([]);

  expect(readdirSync(copy).sort()).toEqual(['breakfast.db', 'pages', 'region']);
  expect(statSync(sqliteFile(copy)).mode & 0o077).toBe(0);
  expect(readFileSync(join(copy, 'region/build/tiles'), 'utf8')).toBe('tiles');
  await expect(backUp(settings, copy)).rejects.toThrow('overwrites nothing');
  await expect(backUp(settings, settings.dataDir)).rejects.toThrow('overwrites nothing');
  await withDatabase(readSettings({ DATA_DIR: copy }), async (restored) => {
    expect(await storedKeys(restored)).toEqual(expect.arrayContaining(answeredBefore));
    expect(await auditLedger(restored)).toEqual([]);
  });
});

test('a transaction left open in the console gives writes a 503, and reads go on', async () => {
  const { customer, transfer, storedKeys } = await addCounter(database);
  // A token in use is noted now and then, which is a write that the read must not wait for.
  await database.write(async (tx) =>
    tx.raw.script('update sessions set last_used_at = last_used_at - 7200000'),
  );
  const forgotten = new Sqlite(file).exec("begin; update venues set operator_note = 'x'");
  onTestFinished(() => void forgotten.close());

  const blocked = transfer(url, 'key');
  await expectReadsToWork(customer.token);
  expect(await blocked).toMatchObject(refusal(503, 'unavailable'));
  forgotten.exec('rollback');
  expect((await transfer(url, 'key')).status).toBe(201);
  expect(await storedKeys()).toEqual(['key']);
});

test.skipIf(NO_PRLIMIT)(
  'a full disk gives writes a 503, reads go on, and nothing is damaged',
  async () => {
    const { customer, transfer, storedKeys } = await addCounter(database);
    new Sqlite(file).exec('pragma wal_checkpoint(truncate)').close();
    limitProcess(server.pid, 'fsize', 500_000);
    onTestFinished(() => limitProcess(server.pid, 'fsize', 'unlimited'));
    const traffic = keepSending((key) => transfer(url, key));
    const { answered, unanswered } = await traffic.ended;
    // The room that was too small for the last batch may still hold one transfer.
    limitProcess(server.pid, 'fsize', 1);

    expect(await transfer(url, unanswered[0])).toMatchObject(refusal(503, 'unavailable'));
    await expectReadsToWork(customer.token);
    expect(await storedKeys()).toEqual(answered.sort());

    limitProcess(server.pid, 'fsize', 'unlimited');
    const sent = await traffic.resend((key) => transfer(url, key));
    expect(await storedKeys()).toEqual(sent);
    expect(await auditLedger(database)).toEqual([]);
    expect((await database.read.raw.query('pragma integrity_check', [])).rows).toEqual([
      { integrity_check: 'ok' },
    ]);
  },
);

test('SIGTERM finishes the requests under way, refuses later ones, and waits for no quiet connection', async () => {
  const { customer, friend } = await addCounter(database);
  const { cursor } = (await call(`${url}/push`, friend.token)).body;
  const head = (line: string, token: string) =>
    `${line} HTTP/1.1\r\nhost: test\r\nauthorization: Bearer ${token}\r\n`;
  const open = () => openSocket(url);
  const [silent, idle, waiting, underWay, late] = await Promise.all([
    open(),
    open(),
    open(),
    open(),
    open(),
  ]);
  const body = JSON.stringify({ displayName: 'Saved in time' });
  waiting.socket.write(`${head(`GET /push?cursor=${cursor}`, friend.token)}\r\n`);
  underWay.socket.write(
    `${head('PUT /me', customer.token)}content-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n`,
  );
  late.socket.write(head('GET /me', friend.token));
  idle.socket.write(`${head('GET /me', friend.token)}\r\n`);
  await expect.poll(idle.received, PATIENTLY).toContain('200 OK');
  await call(`${url}/me`, friend.token);

  const exited = server.stop('SIGTERM');
  // All three close while two requests are still open, and so before the deadline that would cut those.
  expect(await waiting.closed).toMatch(/200 OK.*"events":\[\]/s);
  await Promise.all([silent.closed, idle.closed]);
  process.kill(server.pid, 'SIGTERM');
  late.socket.write('\r\n');
  expect(await late.closed).toMatch(/503 .*retry-after.*"error":"unavailable"/is);
  underWay.socket.write(body);
  expect(await underWay.closed).toMatch(/200 OK.*Saved in time/s);
  expect(await exited).toMatchObject({ code: 0, stderr: '' });
});
