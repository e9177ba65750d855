import { setTimeout } from 'node:timers/promises';
import { PUSH_WAIT_MS } from '@breakfast/contract';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import type { Database } from '../../src/db/database';
import { openPostgres } from '../../src/db/postgres';
import { auditLedger } from '../../src/points/audit';
import { NO_POSTGRES, POSTGRES_BIN, startCluster, type Cluster } from '../support/cluster';
import { addCounter, keepSending, PATIENTLY } from '../support/counter';
import { scratchStorage } from '../support/databases';
import { ROME, VENUE_INPUT } from '../support/fixtures';
import { call, startProgram } from '../support/program';
import { refusal } from '../support/service';

if (!POSTGRES_BIN) console.warn(`Skipped the tests on two nodes: ${NO_POSTGRES}`);

describe.skipIf(!POSTGRES_BIN)('two nodes on PostgreSQL', () => {
  let cluster: Cluster;
  let storage: Awaited<ReturnType<typeof scratchStorage>>;
  let database: Database;
  let a: Awaited<ReturnType<typeof startProgram>>;
  let b: typeof a;

  async function openConsole() {
    const client = new pg.Client(storage.environment.DATABASE_URL).on('error', () => {});
    await client.connect();
    return client;
  }
  const operator = async (statement: string) => (await database.read.raw.query(statement, [])).rows;

  beforeAll(async () => {
    cluster = await startCluster();
    storage = await scratchStorage(cluster.url);
    database = openPostgres(storage.environment.DATABASE_URL);
    // Holding the lock until both wait for it makes them meet at the empty database.
    const gate = await openConsole();
    await gate.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    const start = () => startProgram(storage.environment);
    const starting = Promise.all([start(), start()]);
    while ((await operator('select 1 from pg_locks where not granted')).length < 2) {
      await Promise.race([starting, setTimeout(100)]);
    }
    await gate.end();
    [a, b] = await starting;
  });

  afterAll(async () => {
    await Promise.all([a?.stop('SIGKILL'), b?.stop('SIGKILL'), database?.close()]);
    await storage?.remove().finally(cluster.remove);
  });

  const onBoth = <Answer>(count: number, send: (url: string) => Promise<Answer>) =>
    Promise.all(Array.from({ length: count }, (_, index) => send((index % 2 ? a : b).url)));
  const statuses = (answers: { status: number }[]) => answers.map(({ status }) => status).sort();

  async function namesOn(url: string, token: string) {
    const { body } = await call(`${url}/venues?lat=${ROME.lat}&lon=${ROME.lon}`, token);
    return body.venues?.map(({ name }: { name: string }) => name);
  }

  /** The events that reach a phone which was already waiting, before its wait would have ended anyway. */
  async function heardOn(url: string, token: string, cause: () => Promise<unknown>) {
    const { cursor } = (await call(`${url}/push`, token)).body;
    // A node that has just reconnected wakes everyone, with news or without.
    const poll = async (): Promise<unknown[]> => {
      const { events } = (await call(`${url}/push?cursor=${cursor}`, token)).body;
      return events.length > 0 ? events : poll();
    };
    const news = poll();
    const tooLate = setTimeout(PUSH_WAIT_MS - 2000, null, { ref: false });
    await setTimeout(300);
    await cause();
    return Promise.race([news, tooLate]);
  }

  test('that start together migrate once', async () => {
    expect(await operator('select version from schema_version')).toHaveLength(1);
    expect(statuses(await onBoth(2, (url) => call(`${url}/health`, '')))).toEqual([200, 200]);
  });

  test('an award on one reaches a customer waiting on the other, and so does a broadcast', async () => {
    const { friend, owner, venueId, award } = await addCounter(database);
    expect(await heardOn(b.url, friend.token, () => award(a.url))).toMatchObject([
      { transaction: { amount: 5 } },
    ]);

    await call(`${a.url}/venues/${venueId}/follow`, friend.token, 'PUT');
    const message = { kind: 'news', title: 'Hot cornetti', body: 'Out now' };
    const broadcast = (url: string) =>
      call(`${url}/venues/${venueId}/broadcasts`, owner.token, 'POST', message);
    expect(await heardOn(a.url, friend.token, () => broadcast(b.url))).toMatchObject([{ message }]);
    expect(statuses(await onBoth(4, broadcast))).toEqual([201, 409, 409, 409]);
  });

  test('three awards a day are three in all', async () => {
    const { award } = await addCounter(database);
    expect(statuses(await onBoth(6, award))).toEqual([201, 201, 201, 409, 409, 409]);
  });

  test('one key sent to both moves points once', async () => {
    const { transfer, storedKeys } = await addCounter(database);
    const answers = await onBoth(6, (url) => transfer(url, 'one key'));
    expect(answers).toEqual(answers.map(() => ({ status: 201, body: answers[0]!.body })));
    expect(await storedKeys()).toEqual(['one key']);
  });

  test('signing out on one holds on the other', async () => {
    const { token } = (await addCounter(database)).customer;
    expect((await call(`${b.url}/me`, token)).status).toBe(200);
    await call(`${a.url}/auth/session`, token, 'DELETE');
    expect(await call(`${b.url}/me`, token)).toMatchObject(refusal(401, 'not_signed_in'));
  });

  test('wrong passwords add up across them, for the address that the proxy names', async () => {
    const guess = { email: 'a@example.com', password: 'a wrong guess' };
    const signIn = (url: string, address: string) =>
      call(`${url}/auth/session`, '', 'POST', guess, { 'x-forwarded-for': address });
    const answers = await onBoth(12, (url) => signIn(url, '192.0.2.1'));
    expect(statuses(answers)).toEqual([...Array(10).fill(401), 429, 429]);
    expect((await signIn(a.url, '192.0.2.2')).status).toBe(401);
  });

  test('both run the expiry, and each code is refunded once', async () => {
    const { owner, customer, venueId } = await addCounter(database);
    const espresso = { title: 'Espresso', cost: 10 };
    const { body } = await call(
      `${a.url}/venues/${venueId}/rewards`,
      owner.token,
      'POST',
      espresso,
    );
    await onBoth(4, (url) =>
      call(`${url}/redemptions`, customer.token, 'POST', { rewardId: body.id }),
    );
    await operator('update redemptions set expires_at = created_at');
    await expect
      .poll(() => operator("select 1 from redemptions where status = 'open'"), PATIENTLY)
      .toEqual([]);
    expect(await operator("select 1 from point_history where type = 'refund'")).toHaveLength(4);
  });

  test("Discover follows the other node's edit and the operator's SQL", async () => {
    const { owner, venueId } = await addCounter(database);
    await call(`${a.url}/venues/${venueId}`, owner.token, 'PUT', {
      ...VENUE_INPUT,
      name: 'Renamed',
    });
    expect(await namesOn(b.url, owner.token)).toContain('Renamed');
    await operator(`update venues set status = 'suspended' where id = '${venueId}'`);
    for (const { url } of [a, b]) expect(await namesOn(url, owner.token)).not.toContain('Renamed');
  });

  test('a transaction left open in the console holds up only the rows that it touched', async () => {
    const { owner, venueId, transfer } = await addCounter(database);
    const forgotten = await openConsole();
    onTestFinished(() => forgotten.end());
    await forgotten.query(`begin; update venues set operator_note = 'x' where id = '${venueId}'`);
    const edit = () =>
      call(`${a.url}/venues/${venueId}`, owner.token, 'PUT', { ...VENUE_INPUT, name: 'Edited' });

    expect(await edit()).toMatchObject(refusal(503, 'unavailable'));
    expect((await call(`${a.url}/venues/${venueId}`, owner.token)).status).toBe(200);
    expect((await transfer(a.url)).status).toBe(201);
    await forgotten.query('rollback');
    expect((await edit()).status).toBe(200);
  });

  test('while the database is down they answer 503, then recover and miss no change', async () => {
    const { friend, venueId, transfer, award, storedKeys } = await addCounter(database);
    const { cursor } = (await call(`${b.url}/push`, friend.token)).body;
    const traffic = keepSending((key) => transfer((key < 'g' ? a : b).url, key));
    await traffic.answered(10);
    await cluster.crash();
    await traffic.stop();
    for (const { url } of [a, b]) {
      expect(await call(`${url}/health`, '')).toMatchObject(refusal(503, 'unavailable'));
      expect(await transfer(url)).toMatchObject(refusal(503, 'unavailable'));
    }

    await cluster.start();
    await operator(`update venues set name = 'After the crash' where id = '${venueId}'`);
    for (const { url } of [a, b])
      await expect.poll(() => namesOn(url, friend.token), PATIENTLY).toContain('After the crash');
    const sent = await traffic.resend((key) => transfer(a.url, key));
    expect(await storedKeys()).toEqual(sent);

    const { events } = (await call(`${b.url}/push?cursor=${cursor}`, friend.token)).body;
    expect(events[0]).toMatchObject({ transaction: { balanceAfter: 1 } });
    expect(await heardOn(b.url, friend.token, () => award(a.url))).toHaveLength(1);
  });

  test('a database that stops answering gives 503 rather than a hang', async () => {
    const { transfer, storedKeys } = await addCounter(database);
    const traffic = keepSending((key) => transfer(a.url, key));
    await traffic.answered(5);
    cluster.freeze();
    onTestFinished(cluster.thaw);
    const [health] = await Promise.all([call(`${b.url}/health`, ''), traffic.stop()]);
    expect(health).toMatchObject(refusal(503, 'unavailable'));

    cluster.thaw();
    const sent = await traffic.resend((key) => transfer(a.url, key));
    expect(await storedKeys()).toEqual(sent);
  });

  test('when one is killed in mid-traffic, the other takes the retries and nothing is lost or doubled', async () => {
    const { transfer, storedKeys } = await addCounter(database);
    const traffic = keepSending((key) => transfer(b.url, key));
    await traffic.answered(20);
    await b.stop('SIGKILL');
    expect((await traffic.stop()).unanswered).not.toEqual([]);

    const sent = await traffic.resend((key) => transfer(a.url, key));
    expect(await storedKeys()).toEqual(sent);
    expect(await auditLedger(database)).toEqual([]);
    expect((await a.stop()).code).toBe(0);
  });
});
