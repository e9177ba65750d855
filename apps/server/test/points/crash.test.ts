import { expect, test } from 'vitest';
import { auditLedger } from '../../src/points/audit';
import { movePoints } from '../../src/points/move-points';
import { call, startProgram } from '../support/program';
import { startService } from '../support/service';
import { key, openCounter, pointsOf } from './counter';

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
