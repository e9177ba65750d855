import { LIMITS } from '@breakfast/contract';
import { describe, expect, test } from 'vitest';
import { refundOverdueCodes } from '../../src/points/hold-wallets';
import { Switchboard } from '../../src/push/switchboard';
import { refusal, setClock, startService } from '../support/service';
import { key, openCounter, pointsOf, send, statusesOf } from './counter';

const service = await startService();
const runExpiryJob = () =>
  refundOverdueCodes({ ...service, push: new Switchboard(), log: service.app.log });

async function withOpenCode() {
  const counter = await openCounter(service);
  const { redemption } = (await counter.redeem()).body;
  return { ...counter, redemption, path: `/redemptions/${redemption.code}` };
}

describe('rewards', () => {
  test('a changed price is never charged unseen, and an inactive reward is for its owner to see', async () => {
    const { merchant, customer, venueId, reward, redeem } = await openCounter(service);
    const list = `/venues/${venueId}/rewards`;
    await merchant.put(`${list}/${reward.id}`, { ...reward, cost: 12 });
    expect(await customer.post('/redemptions', { rewardId: reward.id, cost: 10 })).toMatchObject(
      refusal(409, 'cost_changed'),
    );
    await merchant.put(`${list}/${reward.id}`, { ...reward, active: false, version: 2 });
    expect(await redeem()).toMatchObject(refusal(409, 'reward_inactive'));
    expect((await customer.get(list)).body.rewards).toEqual([]);
    expect((await merchant.get(list)).body.rewards).toEqual([
      { ...reward, active: false, version: 3 },
    ]);
    expect(await pointsOf(customer)).toBe(20);
  });

  test('the same key adds one', async () => {
    const owner = await service.merchant();
    const list = `/venues/${owner.venueId}/rewards`;
    const add = () => owner.post(list, { title: 'Espresso', cost: 10 }, key('tap'));
    const [one, other] = await Promise.all([add(), add()]);
    expect(other).toMatchObject({ status: 201, body: one.body });
    expect((await owner.get(list)).body.rewards).toEqual([one.body]);
  });

  test('only the owner writes them, also while pending, and up to the limit', async () => {
    const { merchant, venueId, reward } = await openCounter(service);
    const rival = await service.merchant({}, 'pending');
    const own = `/venues/${rival.venueId}/rewards`;
    expect(await rival.post(`/venues/${venueId}/rewards`, reward)).toMatchObject(
      refusal(403, 'not_owner'),
    );
    expect(await rival.put(`${own}/${reward.id}`, reward)).toMatchObject(refusal(404, 'not_found'));
    expect(await merchant.get(own)).toMatchObject(refusal(404, 'not_found'));
    const burst = Array.from({ length: LIMITS.rewardsPerVenue + 2 }, () => rival.post(own, reward));
    expect((await statusesOf(burst)).slice(-3)).toEqual([201, 409, 409]);
  });
});

describe('a redemption', () => {
  test('is paid at once, shown by scanning, and spent only by confirming', async () => {
    const { merchant, customer, redemption, path } = await withOpenCode();
    expect(redemption.code).toMatch(/^[0-9A-HJKMNP-TV-Z]{10}$/);
    expect((await customer.get('/wallet')).body).toMatchObject({
      balances: [{ points: 10 }],
      openRedemptions: [redemption],
    });
    expect((await merchant.get(path.toLowerCase())).body).toEqual({
      redemption,
      customerName: 'Test Customer',
    });

    const confirmed = await merchant.post(`${path}/confirm`, undefined, key('scan'));
    expect(confirmed).toMatchObject({ status: 200, body: { redemption: { status: 'used' } } });
    expect((await merchant.post(`${path}/confirm`, {}, key('scan'))).body).toEqual(confirmed.body);
    expect(await merchant.post(`${path}/confirm`)).toMatchObject(refusal(409, 'code_used'));
    expect({ ...(await customer.get(path)).body, customerCode: customer.publicCode }).toEqual(
      confirmed.body,
    );
  });

  test('tells another owner and a stranger nothing', async () => {
    const { merchant, customer, friend, path } = await withOpenCode();
    const rival = await service.merchant();
    const attempts = [
      rival.get(path),
      friend.get(path),
      rival.post(`${path}/confirm`),
      customer.post(`${path}/confirm`),
      merchant.post(`${path}/cancel`),
    ];
    for (const { body } of await Promise.all(attempts)) {
      expect(body).toEqual({ error: 'not_owner', message: 'Only the owner can do this.' });
    }
  });

  test('is refunded at the price that was paid', async () => {
    const { merchant, customer, venueId, reward, path } = await withOpenCode();
    await merchant.put(`/venues/${venueId}/rewards/${reward.id}`, {
      title: 'Cake',
      cost: 99,
      active: false,
    });
    expect((await customer.post(`${path}/cancel`)).body).toMatchObject({
      balance: 20,
      redemption: { status: 'expired', title: 'Cornetto' },
    });
  });

  test('ends exactly once when confirming and cancelling race', async () => {
    const { merchant, customer, path } = await withOpenCode();
    const race = [1, 2].flatMap(() => [
      merchant.post(`${path}/confirm`),
      customer.post(`${path}/cancel`),
    ]);
    expect(await statusesOf(race)).toEqual([200, 409, 409, 409]);
  });
});

describe('expiry', () => {
  test('a code holds until the last millisecond before 30:00', async () => {
    const { merchant, redemption, path } = await withOpenCode();
    setClock(redemption.createdAt + LIMITS.redemptionMs - 1);
    expect((await merchant.post(`${path}/confirm`)).status).toBe(200);
  });

  test('every read says the same before and after the job has run', async () => {
    const { merchant, customer, venueId, redeem, path } = await withOpenCode();
    setClock((await redeem()).body.redemption.expiresAt);
    const readAll = async () => ({
      wallet: (await customer.get('/wallet')).body,
      venue: (await customer.get(`/venues/${venueId}`)).body,
      code: (await customer.get(path)).body,
      till: (await merchant.get(`/customers/${customer.publicCode}`)).body,
      activity: (await merchant.get(`/venues/${venueId}/activity`)).body,
    });
    expect(await merchant.post(`${path}/confirm`)).toMatchObject(refusal(409, 'code_expired'));
    const late = await readAll();
    expect(late).toMatchObject({
      wallet: { balances: [{ points: 20 }], openRedemptions: [] },
      venue: { myPoints: 20 },
      code: { redemption: { status: 'expired' } },
      till: { points: 20 },
      activity: { totals: { redeemed: 0, outstanding: 20, customers: 1 } },
    });

    await Promise.all([runExpiryJob(), runExpiryJob()]);
    expect(
      await service.operator(`select points from balances where user_id = '${customer.id}'`),
    ).toEqual([{ points: 20 }]);
    expect(await readAll()).toEqual(late);
  });

  test('refunded points can be spent before the job has run', async () => {
    const { customer, friend, venueId, redemption } = await withOpenCode();
    setClock(redemption.expiresAt);
    expect((await send(venueId, customer, friend, 20)).body.balance).toBe(0);
  });

  test('a suspended venue confirms nothing, and its codes still refund', async () => {
    const { merchant, customer, venueId, redeem, redemption, path } = await withOpenCode();
    await service.operator(`update venues set status = 'suspended' where id = '${venueId}'`);
    expect(await merchant.post(`${path}/confirm`)).toMatchObject(refusal(409, 'venue_not_active'));
    expect(await redeem()).toMatchObject(refusal(409, 'venue_not_active'));
    setClock(redemption.expiresAt);
    expect(await pointsOf(customer)).toBe(20);
  });
});
