import { describe, expect, test } from 'vitest';
import { auditLedger } from '../../src/points/audit';
import { refusal, startService } from '../support/service';
import { award, key, openCounter, pointsOf, send, statusesOf } from './counter';

const service = await startService();

describe('a transfer', () => {
  test('shows in both histories, with the name and the note', async () => {
    const { customer, friend, venueId } = await openCounter(service);
    const note = `'); drop table users; -- <b>☕</b>`;
    const sent = await customer.post('/transfers', {
      venueId,
      toCode: friend.publicCode,
      amount: 15,
      note,
    });
    expect(sent).toMatchObject({ status: 201, body: { balance: 5 } });
    expect((await customer.get('/wallet')).body.transactions[0]).toEqual(sent.body.transaction);
    expect(sent.body.transaction).toMatchObject({
      type: 'transfer_out',
      amount: -15,
      counterpartName: 'Test Friend',
    });
    expect((await friend.get('/wallet')).body.transactions).toMatchObject([
      { type: 'transfer_in', amount: 15, balanceAfter: 15, counterpartName: 'Test Customer', note },
    ]);
  });

  test.each([21, 2 ** 53, 1e18, 1e300])('of %d is "Not enough points"', async (amount) => {
    const { customer, friend, venueId } = await openCounter(service);
    const { body } = await send(venueId, customer, friend, amount);
    expect(body).toEqual({ error: 'not_enough_points', message: 'Not enough points' });
    expect((await friend.get('/wallet')).body.balances).toEqual([]);
  });

  test.each([0, -1, -1e18, 1.5, '5', null])('of %j is invalid', async (amount) => {
    const { customer, friend, venueId } = await openCounter(service);
    expect((await send(venueId, customer, friend, amount)).body.fields).toHaveProperty('amount');
  });

  test('needs another person and an active venue, whose balance stays while paused', async () => {
    const { customer, friend, venueId } = await openCounter(service);
    const nobody = { ...friend, publicCode: 'ZZZZZZZZ' };
    expect(await send(venueId, customer, customer, 1)).toMatchObject(refusal(409, 'self_transfer'));
    expect(await send(venueId, customer, nobody, 1)).toMatchObject(refusal(404, 'unknown_code'));
    expect(await send('nowhere', customer, friend, 1)).toMatchObject(refusal(404, 'not_found'));
    await service.operator(`update venues set status = 'suspended' where id = '${venueId}'`);
    expect(await send(venueId, customer, friend, 1)).toMatchObject(
      refusal(409, 'venue_not_active'),
    );
    expect((await customer.get('/wallet')).body.balances).toMatchObject([
      { points: 20, paused: true },
    ]);
  });
});

describe('an idempotency key', () => {
  test('moves the points once, however many come at once, and gives each the first answer', async () => {
    const { customer, friend, venueId } = await openCounter(service);
    const taps = Array.from({ length: 6 }, () => send(venueId, customer, friend, 3, key('tap')));
    const answers = (await Promise.all(taps)).map(({ status, body }) => ({ status, body }));
    expect(answers).toEqual(Array(6).fill({ status: 201, body: answers[0]!.body }));
    expect(await pointsOf(friend)).toBe(3);
  });

  test('belongs to one account and one request, and a refusal does not use it up', async () => {
    const { merchant, customer, friend, venueId, redeem } = await openCounter(service);
    expect((await send(venueId, customer, friend, 30, key('k'))).status).toBe(409);
    await award(merchant, customer, 20, key('k'));
    expect((await send(venueId, customer, friend, 30, key('k'))).status).toBe(201);
    expect(await send(venueId, customer, friend, 1, key('k'))).toMatchObject(
      refusal(409, 'key_reused'),
    );
    expect(await redeem(key('k'))).toMatchObject(refusal(409, 'key_reused'));
  });
});

describe('racing', () => {
  test('with 20 points, of a transfer of 15 and a redemption of 10 exactly one succeeds', async () => {
    for (let round = 0; round < 5; round++) {
      const { customer, friend, venueId, redeem } = await openCounter(service);
      expect(await statusesOf([send(venueId, customer, friend, 15), redeem()])).toEqual([201, 409]);
    }
  });

  test('transfers that cross each other all go through', async () => {
    const { merchant, customer, friend, venueId } = await openCounter(service);
    await award(merchant, friend);
    const crossing = Array.from({ length: 20 }, () => [
      send(venueId, customer, friend, 1),
      send(venueId, friend, customer, 1),
    ]);
    expect(await statusesOf(crossing.flat())).toEqual(Array(40).fill(201));
    expect(await auditLedger(service.database)).toEqual([]);
  });
});

test('the history pages without gaps or repeats while it grows, and narrows to one venue', async () => {
  const { customer, friend, venueId } = await openCounter(service);
  await award(await service.merchant(), customer, 7);
  for (let count = 0; count < 4; count++) await send(venueId, customer, friend, 1);

  const first = (await customer.get(`/wallet?venueId=${venueId}&limit=3`)).body;
  await send(venueId, customer, friend, 1);
  const second = (await customer.get(`/wallet?venueId=${venueId}&limit=2&cursor=${first.next}`))
    .body;
  const balances = [...first.transactions, ...second.transactions].map((row) => row.balanceAfter);
  expect([balances, second.next, first.balances.length]).toEqual([[16, 17, 18, 19, 20], null, 1]);
  for (const query of ['cursor=nonsense', 'limit=0', 'limit=201']) {
    expect(await customer.get(`/wallet?${query}`)).toMatchObject(refusal(400, 'invalid'));
  }
});
