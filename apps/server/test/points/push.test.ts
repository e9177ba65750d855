import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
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
