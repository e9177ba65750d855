import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { writeCursor } from '../../src/http/paging';
import { refusal, startService, type Person } from '../support/service';
import { award, openCounter, send } from './counter';

const service = await startService();

const cursorOf = async (person: Person) => (await person.get('/push')).body.cursor;

test('a waiting phone hears of its own award, and not of anyone else’s', async () => {
  const { merchant, customer, friend } = await openCounter(service);
  const waiting = friend.get(`/push?cursor=${await cursorOf(friend)}`);
  await award(merchant, customer, 1);
  const { transaction } = (await award(merchant, friend, 7)).body;
  expect((await waiting).body.events).toEqual([{ type: 'transaction', transaction }]);
});

test('a phone that was away catches up once, in order, confirmations included', async () => {
  const { merchant, customer, friend, venueId, redeem } = await openCounter(service);
  const cursor = await cursorOf(customer);
  await send(venueId, customer, friend, 2);
  const { code } = (await redeem()).body.redemption;
  await merchant.post(`/redemptions/${code}/confirm`);

  const caughtUp = (await customer.get(`/push?cursor=${cursor}`)).body;
  expect(caughtUp.events).toMatchObject([
    { transaction: { type: 'transfer_out' } },
    { transaction: { type: 'redeem' } },
    { redemption: { code, status: 'used' } },
  ]);
  expect(caughtUp.cursor).toBe(await cursorOf(customer));
});

test('phones that catch up together each get their own rows', async () => {
  const { merchant, customer, friend, venueId } = await openCounter(service);
  const cursors = [await cursorOf(customer), await cursorOf(friend)];
  await send(venueId, customer, friend, 2);
  await award(merchant, friend, 7);
  const answers = await Promise.all(
    [customer, friend].map((who, index) => who.get(`/push?cursor=${cursors[index]}`)),
  );
  expect(answers.map(({ body }) => body.events)).toMatchObject([
    [{ transaction: { amount: -2, counterpartName: 'Test Friend' } }],
    [
      { transaction: { amount: 2, counterpartName: 'Test Customer' } },
      { transaction: { amount: 7 } },
    ],
  ]);
});

test('a cursor from beyond a restored backup goes on from the present', async () => {
  const { friend, venueId } = await openCounter(service);
  let cursor: string | undefined;
  void friend
    .get(`/push?cursor=${writeCursor([1e9, 1e9, 1e9])}`)
    .then(({ body }) => (cursor = body.cursor));
  // Following ends a wait without any news.
  while (!cursor) await friend.put(`/venues/${venueId}/follow`).then(() => setTimeout(20));
  expect(cursor).toBe(await cursorOf(friend));
});

test('a token that is signed out while it waits hears nothing more', async () => {
  const { merchant, friend } = await openCounter(service);
  const waiting = friend.get(`/push?cursor=${await cursorOf(friend)}`);
  await setTimeout(200);
  await friend.delete('/auth/session');
  await award(merchant, friend);
  expect(await waiting).toMatchObject(refusal(401, 'not_signed_in'));
});

test('a cursor that is not ours is invalid', async () => {
  expect(await (await service.person()).get('/push?cursor=nonsense')).toMatchObject(
    refusal(400, 'invalid'),
  );
});
