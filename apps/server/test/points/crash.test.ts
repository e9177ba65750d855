import { expect, test } from 'vitest';
import { auditLedger } from '../../src/points/audit';
import { movePoints } from '../../src/points/move-points';
import { call, startProgram } from '../support/program';
import { startService } from '../support/service';
import { key, makeAwardLink, makeGift, openCounter, pairTill, pointsOf } from './counter';

const service = await startService();

test('a server killed in mid-traffic loses no answered write, and retries move the rest once', async () => {
  const { customer, friend, venueId } = await openCounter(service);
  await service.database.write((tx) =>
    movePoints(tx, { user_id: customer.id, venue_id: venueId, type: 'award', amount: 10_000 }),
  );
  const environment = {
    DATA_DIR: service.settings.dataDir,
    DATABASE_URL: service.settings.databaseUrl ?? '',
  };
  const transfer = (url: string, number: number) =>
    call(
      `${url}/transfers`,
      customer.token,
      'POST',
      { venueId, toCode: friend.publicCode, amount: 1 },
      key(`transfer-${number}`),
    );

  const answers = new Map<number, unknown>();
  let sent = 0;
  for (let life = 1; life <= 2; life++) {
    const server = await startProgram(environment);
    const sendUntilKilled = async () => {
      for (;;) {
        const number = sent++;
        answers.set(number, (await transfer(server.url, number)).body);
        if (answers.size >= life * 100) void server.stop('SIGKILL');
      }
    };
    await Promise.allSettled(Array.from({ length: 16 }, sendUntilKilled));
    await server.stop('SIGKILL');
    expect(await pointsOf(friend)).toBeGreaterThanOrEqual(answers.size);
  }
  expect(sent).toBeGreaterThan(answers.size);

  const server = await startProgram(environment);
  try {
    for (let number = 0; number < sent; number++) {
      const { status, body } = await transfer(server.url, number);
      expect([status, body]).toEqual([201, answers.get(number) ?? body]);
    }
  } finally {
    await server.stop();
  }
  expect(await pointsOf(friend)).toBe(sent);
  expect(await auditLedger(service.database)).toEqual([]);
}, 180_000);

test('links that are being accepted when the server is killed each move their points once', async () => {
  const { merchant, customer, venueId } = await openCounter(service);
  await service.database.write((tx) =>
    movePoints(tx, { user_id: customer.id, venue_id: venueId, type: 'award', amount: 40 }),
  );
  const till = await pairTill(service, merchant);
  const takers = await Promise.all(
    Array.from({ length: 120 }, async (_, at) => {
      const made = await (at % 2 ? makeGift(customer, venueId, 1) : makeAwardLink(till, 1));
      return { ...(await service.person()), code: made.body.code, answer: undefined };
    }),
  );
  const environment = {
    DATA_DIR: service.settings.dataDir,
    DATABASE_URL: service.settings.databaseUrl ?? '',
  };
  const accept = (url: string, { code, token }: (typeof takers)[number]) =>
    call(`${url}/point-links/${code}/accept`, token, 'POST', {}, key('take'));

  const doomed = await startProgram(environment);
  const waiting = [...takers];
  const acceptUntilKilled = async () => {
    for (let taker; (taker = waiting.pop());) {
      taker.answer = (await accept(doomed.url, taker)).body;
      if (waiting.length < 60) void doomed.stop('SIGKILL');
    }
  };
  await Promise.allSettled(Array.from({ length: 16 }, acceptUntilKilled));
  await doomed.stop('SIGKILL');
  for (const taker of takers) if (taker.answer) expect(await pointsOf(taker)).toBe(1);
  expect(takers.some(({ answer }) => !answer)).toBe(true);

  const server = await startProgram(environment);
  try {
    for (const taker of takers) {
      const { status, body } = await accept(server.url, taker);
      expect([status, body, await pointsOf(taker)]).toEqual([200, taker.answer ?? body, 1]);
    }
    expect((await call(`${server.url}/till/awards`, till.token)).body.transactions).toHaveLength(
      60,
    );
  } finally {
    await server.stop();
  }
  expect(await pointsOf(customer)).toBe(0);
  expect(await auditLedger(service.database)).toEqual([]);
}, 180_000);
