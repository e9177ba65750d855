import { expect } from 'vitest';
import type { Merchant, Person, Service } from '../support/service';

export const key = (value: string) => ({ 'idempotency-key': value });

export const award = (merchant: Merchant, customer: Person, points = 20, headers = {}) =>
  merchant.post('/awards', { customerCode: customer.publicCode, points }, headers);

export const send = (venueId: string, from: Person, to: Person, amount: unknown, headers = {}) =>
  from.post('/transfers', { venueId, toCode: to.publicCode, amount }, headers);

export async function pointsOf(person: Person) {
  const { balances } = (await person.get('/wallet')).body;
  return balances[0]?.points ?? 0;
}

/** A venue with a 10-point reward, a customer who holds 20 points there, and a friend who holds none. */
export async function openCounter(service: Service) {
  const merchant = await service.merchant();
  const customer = await service.person('Test Customer');
  const friend = await service.person('Test Friend');
  const { venueId } = merchant;
  const reward = await merchant.post(`/venues/${venueId}/rewards`, { title: 'Cornetto', cost: 10 });
  const awarded = await award(merchant, customer);
  expect([reward.status, awarded.status]).toEqual([201, 201]);
  return {
    merchant,
    customer,
    friend,
    venueId,
    reward: reward.body,
    awardId: awarded.body.transaction.id,
    redeem: (headers = {}) => customer.post('/redemptions', { rewardId: reward.body.id }, headers),
  };
}

export const statusesOf = async (requests: Promise<{ status: number }>[]) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

/** A device that the merchant has paired. */
export async function pairTill(service: Service, merchant: Merchant, name = 'Counter') {
  const { body: till } = await merchant.post(`/venues/${merchant.venueId}/tills`, { name });
  const { status, body } = await service.client().post('/auth/till', till);
  expect([status, body.venueId]).toEqual([200, merchant.venueId]);
  return { ...merchant, ...service.client(body.token), token: body.token, tillId: till.id };
}

export const makeGift = (from: Person, venueId: string, amount: number, headers = {}) =>
  from.post('/point-links', { kind: 'gift', venueId, amount, note: 'On me' }, headers);

export const makeAwardLink = (merchant: Merchant, amount: number, headers = {}) =>
  merchant.post('/point-links', { kind: 'award', amount }, headers);

export const accept = (who: Person, link: { code: string }, headers = {}) =>
  who.post(`/point-links/${link.code}/accept`, {}, headers);
