import { DAY_MS, LIMITS } from '@breakfast/contract';
import { expect, test } from 'vitest';
import { hashPassword } from '../../src/accounts/passwords';
import { forgetIdleSessions } from '../../src/accounts/sessions';
import { refusal, setClock, startService } from '../support/service';
import {
  accept,
  award,
  key,
  makeAwardLink,
  makeGift,
  openCounter,
  pairTill,
  statusesOf,
} from './counter';

const service = await startService();
const guest = service.client();

test('a pairing code works once, for ten minutes, and is kept nowhere', async () => {
  const merchant = await service.merchant();
  const tills = `/venues/${merchant.venueId}/tills`;
  const [first, late] = [
    (await merchant.post(tills, { name: 'Bar' }, key('bar'))).body,
    (await merchant.post(tills, { name: 'Terrace' })).body,
  ];
  const again = (await merchant.post(tills, { name: 'Bar' }, key('bar'))).body;
  expect(again).toEqual({ ...first, pairingCode: expect.not.stringMatching(first.pairingCode) });
  expect(await guest.post('/auth/till', first)).toMatchObject(refusal(404, 'unknown_code'));

  const devices = Array.from({ length: 5 }, () => guest.post('/auth/till', again));
  expect(await statusesOf(devices)).toEqual([200, 409, 409, 409, 409]);
  expect(await merchant.post(tills, { name: 'Bar' }, key('bar'))).toMatchObject(
    refusal(409, 'code_used'),
  );
  expect((await merchant.get(tills)).body.tills).toHaveLength(2);

  setClock(late.expiresAt);
  expect(await guest.post('/auth/till', late)).toMatchObject(refusal(409, 'code_expired'));
  expect((await merchant.get(tills)).body.tills).toEqual([
    { id: first.id, name: 'Bar', lastUsedAt: expect.any(Number) },
  ]);
  const stored = [
    await service.operator('select * from tills'),
    await service.operator('select * from idempotency_keys'),
  ];
  expect(JSON.stringify([stored, service.logLines])).not.toContain(again.pairingCode);
});

test('a venue has twenty tills at most, however many are added at once', async () => {
  const merchant = await service.merchant();
  const add = () => merchant.post(`/venues/${merchant.venueId}/tills`, { name: 'Till' });
  const statuses = await statusesOf(Array.from({ length: LIMITS.tillsPerVenue + 3 }, add));
  expect(statuses.filter((status) => status === 201)).toHaveLength(20);
});

test('a till serves, and the activity says which till did what', async () => {
  const { merchant, customer, friend, venueId, awardId, redeem } = await openCounter(service);
  const [till, other] = [await pairTill(service, merchant), await pairTill(service, merchant, 'B')];
  expect((await till.get('/till')).body).toMatchObject({ name: 'Counter', venueId, paused: false });
  expect((await till.get(`/customers/${customer.publicCode}`)).body).toEqual({
    displayName: 'Test Customer',
    points: 20,
    awardsLeftToday: 2,
  });

  const { id } = (await award(till, friend, 5)).body.transaction;
  await award(other, friend, 6);
  expect(await till.post(`/awards/${awardId}/undo`)).toMatchObject(refusal(403, 'not_owner'));
  expect(await other.post(`/awards/${id}/undo`)).toMatchObject(refusal(403, 'not_owner'));
  expect((await till.post(`/awards/${id}/undo`)).status).toBe(200);
  expect((await till.get('/till/awards')).body.transactions).toMatchObject([
    { id, customerName: 'Test Friend', status: 'undone', undoableUntil: null },
  ]);

  const { code } = (await redeem()).body.redemption;
  expect((await till.get(`/redemptions/${code}`)).body).not.toHaveProperty('customerCode');
  expect((await till.post(`/redemptions/${code}/confirm`)).body.customerCode).toBe(
    customer.publicCode,
  );

  await merchant.delete(`/venues/${venueId}/tills/${other.tillId}`);
  const { transactions } = (await merchant.get(`/venues/${venueId}/activity`)).body;
  expect(transactions.map((row) => row.tillName)).toEqual([null, 'Counter', 'B', 'Counter', null]);
  setClock(Date.now() + DAY_MS);
  expect((await till.get('/till/awards')).body.transactions).toEqual([]);
});

test('three awards a day hold across the owner and all tills, whose keys are apart', async () => {
  const { merchant, friend } = await openCounter(service);
  const tills = [merchant, await pairTill(service, merchant), await pairTill(service, merchant)];
  const answers = await Promise.all(tills.map((till) => award(till, friend, 1, key('same'))));
  expect(new Set(answers.map(({ body }) => body.transaction.id)).size).toBe(3);
  expect(await statusesOf(tills.map((till) => award(till, friend)))).toEqual([409, 409, 409]);
});

test("a till cannot touch its owner's wallet, or another till's links", async () => {
  const elsewhere = await openCounter(service);
  const merchant = await service.merchant();
  const [till, other] = [await pairTill(service, merchant), await pairTill(service, merchant)];
  await award(elsewhere.merchant, merchant, 50);
  const own = await merchant.post('/redemptions', { rewardId: elsewhere.reward.id });
  const gift = (await makeGift(merchant, elsewhere.venueId, 5)).body;
  const link = (await makeAwardLink(other, 5)).body;

  for (const answer of [
    await till.get(`/redemptions/${own.body.redemption.code}`),
    await makeGift(till, elsewhere.venueId, 5),
    await till.delete(`/point-links/${gift.id}`),
    await till.delete(`/point-links/${link.id}`),
    await accept(till, link),
    await merchant.get('/till/awards'),
  ])
    expect(answer).toMatchObject(refusal(403, 'not_owner'));
  expect((await other.delete(`/point-links/${link.id}`)).status).toBe(204);
});

const PASSWORD = 'warm cornetto';
const passwordHash = await hashPassword(PASSWORD);

test.each([
  [
    'its removal',
    ({ merchant, till }) => merchant.delete(`/venues/${till.venueId}/tills/${till.tillId}`),
    'open',
  ],
  ['its signing out', ({ till }) => till.delete('/auth/session'), 'open'],
  [
    'a change of password',
    ({ merchant }) =>
      merchant.put('/me/password', { oldPassword: PASSWORD, password: 'another one' }),
    'cancelled',
  ],
  [
    'a new owner',
    ({ merchant, heir }) =>
      service.operator(
        `update venues set owner_id = '${heir.id}' where id = '${merchant.venueId}'`,
      ),
    'cancelled',
  ],
  [
    'a deleted account',
    ({ merchant }) => merchant.delete('/me', { password: PASSWORD }),
    'cancelled',
  ],
])('%s unpairs a till and cancels its links', async (_, end, ownersLink) => {
  const [merchant, heir] = [await service.merchant(), await service.person()];
  await service.operator(
    `update users set password_hash = '${passwordHash}' where id = '${merchant.id}'`,
  );
  const till = await pairTill(service, merchant);
  const links = [await makeAwardLink(till, 5), await makeAwardLink(merchant, 5)];
  await end({ merchant, till, heir });

  expect(await till.get('/till')).toMatchObject(refusal(401, 'not_signed_in'));
  const pages = await Promise.all(links.map(({ body }) => guest.get(`/point-links/${body.code}`)));
  expect(pages.map(({ body }) => body.status)).toEqual(['cancelled', ownersLink]);
  expect(await service.operator(`select status from tills where id = '${till.tillId}'`)).toEqual([
    { status: 'removed' },
  ]);
});

test("a till's signing out leaves its owner's push token", async () => {
  const merchant = await service.merchant();
  await merchant.put('/me', { pushToken: 'phone' });
  expect((await (await pairTill(service, merchant)).delete('/auth/session')).status).toBe(204);
  expect(
    await service.operator(`select push_token from users where id = '${merchant.id}'`),
  ).toEqual([{ push_token: 'phone' }]);
});

test('a till stays paired through a winter without use', async () => {
  const till = await pairTill(service, await service.merchant());
  setClock(Date.now() + LIMITS.tokenIdleMs + DAY_MS);
  await service.database.write(forgetIdleSessions);
  expect((await till.get('/till')).status).toBe(200);
});
