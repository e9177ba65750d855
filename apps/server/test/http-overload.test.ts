import { expect, test } from 'vitest';
import { photoForm } from './support/sample-data';
import { refusal, startService } from './support/service';

const service = await startService();
const [owner, customer] = [await service.merchant(), await service.person()];
const search = () => customer.get('/venues?lat=45&lon=9');

/** Holds the thread, as a long queue of requests would. */
function stall(ms: number) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);
}

/** Sends them all, and stalls once the first is answered. */
async function burst<Answer>(requests: Promise<Answer>[]) {
  await Promise.race(requests);
  stall(300);
  return Promise.all(requests);
}

const times = <Answer>(length: number, send: () => Promise<Answer>) => Array.from({ length }, send);

test("the till's work overtakes the reads that are waiting", async () => {
  let finished = 0;
  const reads = times(1000, () => customer.get('/me').finally(() => finished++));
  await Promise.race(reads);
  const customerCode = customer.publicCode;
  expect((await owner.post('/awards', { customerCode, points: 1 })).status).toBe(201);
  expect(finished).toBeLessThan(reads.length - 100);
  await Promise.all(reads);
});

test('past capacity, searches and photos are shed, the rest is served, and the log shows the wait', async () => {
  const award = owner.post('/awards', { customerCode: customer.publicCode, points: 5 });
  const ahead = times(100, search);
  const [late, wallet, photo] = [search(), customer.get('/wallet'), customer.get('/photos/any')];
  await burst([...ahead, ...times(100, search)]);
  const upload = await owner.post(`/venues/${owner.venueId}/photos`, photoForm(Buffer.of(0)));

  for (const shed of [await late, await photo, upload])
    expect(shed).toMatchObject({ ...refusal(503, 'unavailable'), headers: { 'retry-after': '2' } });
  expect([(await award).status, (await wallet).status]).toEqual([201, 200]);
  const logged = service.logLines
    .map((line) => JSON.parse(line))
    .findLast(({ route }) => route === '/wallet');
  expect(logged.waitMs).toBeGreaterThanOrEqual(300);
  expect(logged.ms).toBeGreaterThanOrEqual(logged.waitMs);
});

test('a pause with few waiting sheds nothing', async () => {
  const answers = await burst(times(15, search));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));
});

test('the log counts the time since the proxy saw the request', async () => {
  await customer.get('/me', undefined, { 'x-request-start': `t=${Date.now() / 1000 - 4}` });
  expect(JSON.parse(service.logLines.at(-1)!).waitMs).toBeGreaterThanOrEqual(3999);
});
