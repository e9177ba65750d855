import { LIMITS } from '@breakfast/contract';
import { afterAll, expect, test } from 'vitest';
import { markExpiredLinks } from '../../src/links/link-rows';
import { auditLedger } from '../../src/points/audit';
import { refusal, setClock, startService } from '../support/service';
import {
  accept,
  award,
  key,
  makeAwardLink,
  makeGift,
  openCounter,
  pairTill,
  pointsOf,
  send,
  statusesOf,
} from './counter';

const service = await startService();
const pageOf = async (link: { code: string }) =>
  (await service.client().get(`/point-links/${link.code}`)).body;

afterAll(async () => expect(await auditLedger(service.database)).toEqual([]));

test('a gift is read by anyone, moves when accepted, and its giver is told', async () => {
  const { customer, friend, venueId, reward } = await openCounter(service);
  const link = (await makeGift(customer, venueId, 12)).body;
  const venue = { venueId, venueName: 'Bar Esempio' };
  const content = { ...venue, kind: 'gift', amount: 12, note: 'On me', expiresAt: link.expiresAt };
  expect(await pageOf(link)).toEqual({
    ...content,
    status: 'open',
    fromName: 'Test Customer',
    paused: false,
    bestReward: { id: reward.id, title: 'Cornetto', cost: 10 },
    nextReward: null,
  });
  expect((await customer.get('/me/point-links')).body.links).toMatchObject([content]);
  expect(await pointsOf(customer)).toBe(20);

  const pushed = customer.get(`/push?cursor=${(await customer.get('/push')).body.cursor}`);
  expect((await accept(friend, link)).body).toMatchObject({
    balance: 12,
    transaction: { type: 'transfer_in', counterpartName: 'Test Customer', note: 'On me' },
  });
  expect((await pushed).body.events).toMatchObject([
    { transaction: { type: 'transfer_out', linkId: link.id, balanceAfter: 8 } },
  ]);
  expect(await pageOf(link)).toEqual({ ...venue, status: 'used' });
  expect((await customer.get('/me/point-links')).body.links).toEqual([]);
  expect(await customer.delete(`/point-links/${link.id}`)).toMatchObject(refusal(409, 'code_used'));

  const stored = [
    await service.operator('select * from point_links'),
    await service.operator('select * from idempotency_keys'),
  ];
  expect(JSON.stringify([stored, service.logLines])).not.toContain(link.code);
});

test.each(['gift', 'award'])(
  'of many who accept one %s at once, exactly one gets it',
  async (kind) => {
    const { merchant, customer, venueId } = await openCounter(service);
    const till = await pairTill(service, merchant);
    const made = await (kind === 'gift'
      ? makeGift(customer, venueId, 20)
      : makeAwardLink(till, 20));
    const crowd = await Promise.all(Array.from({ length: 8 }, () => service.person()));
    const answers = await Promise.all(crowd.map((one) => accept(one, made.body, key('take'))));
    expect(answers.map(({ body }) => body.error ?? body.balance).sort()).toEqual([
      20,
      ...Array(7).fill('code_used'),
    ]);
    expect((await Promise.all(crowd.map(pointsOf))).filter(Boolean)).toEqual([20]);
  },
);

test('an acceptance that is sent several times counts once, and each gets its answer', async () => {
  const { customer, friend, venueId } = await openCounter(service);
  const link = (await makeGift(customer, venueId, 7)).body;
  const answers = await Promise.all([1, 2, 3, 4].map(() => accept(friend, link, key('take'))));
  for (const answer of answers)
    expect(answer).toMatchObject({ status: 200, body: answers[0].body });
  expect(await pointsOf(friend)).toBe(7);
});

test('an acceptance and a cancellation that race never both succeed', async () => {
  const { customer, friend, venueId } = await openCounter(service);
  let taken = 0;
  for (let round = 0; round < 10; round++) {
    const link = (await makeGift(customer, venueId, 1)).body;
    const racers = [accept(friend, link), customer.delete(`/point-links/${link.id}`)];
    const statuses = await statusesOf(racers);
    expect([
      [200, 409],
      [204, 409],
    ]).toContainEqual(statuses);
    if (statuses[0] === 200) taken++;
  }
  expect(await pointsOf(friend)).toBe(taken);
});

test('making a link again with its key gives it a fresh code and ends the old one', async () => {
  const { customer, friend, venueId } = await openCounter(service);
  const make = () => makeGift(customer, venueId, 20, key('gift'));
  const [lost, link] = [(await make()).body, (await make()).body];
  expect(link).toEqual({ ...lost, code: expect.not.stringMatching(lost.code) });
  expect(await accept(friend, lost)).toMatchObject(refusal(404, 'unknown_code'));
  expect((await accept(friend, link)).status).toBe(200);
  expect(await make()).toMatchObject(refusal(409, 'code_used'));
});

test('open gifts add up to no more than the balance, however many are made at once', async () => {
  const { customer, venueId } = await openCounter(service);
  const gifts = [1, 2, 3, 4].map(() => makeGift(customer, venueId, 8));
  expect(await statusesOf(gifts)).toEqual([201, 201, 409, 409]);
});

test("a transfer's or an award's own refusal leaves the link open", async () => {
  const { merchant, customer, friend, venueId } = await openCounter(service);
  const gift = (await makeGift(customer, venueId, 20)).body;
  const link = (await makeAwardLink(merchant, 5)).body;
  expect(await accept(customer, gift)).toMatchObject(refusal(409, 'self_transfer'));
  expect(await accept(merchant, link)).toMatchObject(refusal(403, 'own_venue'));
  await send(venueId, customer, friend, 1);
  expect(await accept(friend, gift)).toMatchObject(refusal(409, 'not_enough_points'));
  await Promise.all([award(merchant, customer), award(merchant, customer)]);
  expect(await accept(customer, link)).toMatchObject(refusal(409, 'daily_award_limit'));

  await service.operator(`update venues set status = 'suspended' where id = '${venueId}'`);
  expect(await pageOf(gift)).toMatchObject({ status: 'open', paused: true });
  expect(await accept(friend, gift)).toMatchObject(refusal(409, 'venue_not_active'));
  await service.operator(`update venues set status = 'approved' where id = '${venueId}'`);
  expect(await statusesOf([accept(friend, gift), accept(friend, link)])).toEqual([200, 200]);
});

test('an undo leaves an award link used', async () => {
  const { merchant, friend } = await openCounter(service);
  const till = await pairTill(service, merchant);
  const link = (await makeAwardLink(till, 5)).body;
  const { id } = (await accept(friend, link)).body.transaction;
  expect((await till.post(`/awards/${id}/undo`)).body.balance).toBe(0);
  expect(await accept(friend, link)).toMatchObject(refusal(409, 'code_used'));
});

test('a link ends when it is cancelled or after seven days, and its note with it', async () => {
  const { customer, friend, venueId } = await openCounter(service);
  const cancelled = (await makeGift(customer, venueId, 10)).body;
  const expired = (await makeGift(customer, venueId, 10)).body;
  const cancel = (who = customer) => who.delete(`/point-links/${cancelled.id}`);
  expect(await cancel(friend)).toMatchObject(refusal(403, 'not_owner'));
  expect([(await cancel()).status, (await cancel()).status]).toEqual([204, 204]);

  setClock(expired.expiresAt - 1);
  expect((await pageOf(expired)).status).toBe('open');
  setClock(expired.expiresAt);
  for (const [status, link] of Object.entries({ cancelled, expired })) {
    expect(await pageOf(link)).toEqual({ status, venueId, venueName: 'Bar Esempio' });
    expect(await accept(friend, link)).toMatchObject(refusal(409, 'code_expired'));
  }
  expect((await makeGift(customer, venueId, 20)).status).toBe(201);
  await service.database.write(markExpiredLinks);
  expect(
    await service.operator(
      `select note from point_links where id in ('${cancelled.id}', '${expired.id}')`,
    ),
  ).toEqual([{ note: null }, { note: null }]);
});

test("the owner sees and cancels a till's links, of which a venue has 200 at most", async () => {
  const merchant = await service.merchant();
  const till = await pairTill(service, merchant);
  const first = (await makeAwardLink(till, 5)).body;
  expect((await merchant.get('/me/point-links')).body.links).toMatchObject([
    { id: first.id, kind: 'award', tillName: 'Counter' },
  ]);
  const more = Array.from({ length: LIMITS.openLinks + 1 }, (_, at) =>
    makeAwardLink(at % 2 ? till : merchant, 1),
  );
  expect((await statusesOf(more)).slice(-3)).toEqual([201, 409, 409]);
  expect((await merchant.delete(`/point-links/${first.id}`)).status).toBe(204);
  expect((await makeAwardLink(till, 5)).status).toBe(201);
});
