import { MINUTE_MS } from '@breakfast/contract';
import { expect, test } from 'vitest';
import { RATES } from '../src/limits/rates';
import { refusal, setClock, startService } from './support/service';

const service = await startService();
const anyone = service.client();
const from = (address: string) => ({ 'x-forwarded-for': address });

async function statusesOf(count: number, send: (index: number) => Promise<{ status: number }>) {
  const statuses = new Set<number>();
  for (let index = 0; index < count; index++) statuses.add((await send(index)).status);
  return [...statuses];
}

test("an account's writes are limited for a minute, and not its reads, its sign-out or anyone else", async () => {
  setClock(Date.now());
  const [eager, bystander] = [await service.person(), await service.person()];
  const write = (index = 0) => eager.put('/me', {}, from(`192.0.2.${index % 250}`));
  expect(await statusesOf(RATES.writes.max, write)).toEqual([200]);

  expect(await write()).toMatchObject({
    ...refusal(429, 'slow_down'),
    headers: { 'retry-after': '60' },
  });
  expect((await eager.get('/me')).status).toBe(200);
  expect((await bystander.put('/me', {})).status).toBe(200);
  setClock(Date.now() + MINUTE_MS);
  expect(await statusesOf(RATES.writes.max + 1, write)).toEqual([200, 429]);
  expect((await eager.delete('/auth/session')).status).toBe(204);
});

test('guests are limited by subscriber, and someone signed in at that address is not', async () => {
  setClock(Date.now());
  const path = '/venues?lat=45&lon=9';
  const read = (index = 0) => anyone.get(path, undefined, from(`2001:db8:0:1::${index}`));
  expect(await statusesOf(RATES.guestReads.max, read)).toEqual([200]);

  expect(await read()).toMatchObject(refusal(429, 'slow_down'));
  expect((await anyone.get(path, undefined, from('2001:db8:0:2::1'))).status).toBe(200);
  const person = await service.person();
  expect((await person.get(path, undefined, from('2001:db8:0:1::1'))).status).toBe(200);
});

test('an address that has used up its sign-ups can still sign in', async () => {
  setClock(Date.now());
  const credentials = { email: 'first@example.com', password: 'a long password' };
  const signUp = (body: object, address = '192.0.2.9') =>
    anyone.post('/auth/accounts', body, from(address));
  expect((await signUp(credentials)).status).toBe(201);
  expect(await statusesOf(RATES.signUps.max - 1, () => signUp({}))).toEqual([400]);

  const next = { ...credentials, email: 'next@example.com' };
  expect(await signUp(next)).toMatchObject(refusal(429, 'slow_down'));
  expect((await signUp(next, '192.0.2.10')).status).toBe(201);
  expect((await anyone.post('/auth/session', credentials, from('192.0.2.9'))).status).toBe(200);
});
