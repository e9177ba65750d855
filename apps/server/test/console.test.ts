// Runs the statements of docs/console.md themselves, from outside the server's process.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { afterAll, expect, test, vi } from 'vitest';
import { createBackstage, ROME, type Person } from '../../../e2e/support/backstage';
import { scratchStorage } from './support/databases';
import { startProgram } from './support/program';

const page = readFileSync(new URL('../../../docs/console.md', import.meta.url), 'utf8');
const statements = new Map(
  [...page.matchAll(/^## (.+)\n\n```sql\n([^`]+)```/gm)].map(([, heading, sql]) => [heading, sql]),
);
const unused = new Set(statements.keys());

const storage = await scratchStorage();
const server = await startProgram(storage.environment);
afterAll(async () => {
  await server.stop();
  await storage.remove();
});

async function type(sql: string) {
  const { DATA_DIR, DATABASE_URL } = storage.environment;
  if (DATABASE_URL) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    return (await client.query(sql).finally(() => client.end())).rows;
  }
  const database = new Sqlite(join(DATA_DIR, 'breakfast.db'), { timeout: 5000 });
  try {
    const statement = database.prepare(sql);
    return statement.reader ? statement.all() : [statement.run()];
  } finally {
    database.close();
  }
}

function operator(heading: string, venueId = '', email = '') {
  unused.delete(heading);
  const sql = statements.get(heading)!;
  return type(sql.replace('VENUE_ID', venueId).replace('new.owner@example.com', email));
}

const { person, merchant } = createBackstage(server.url, type);

function expectInDiscover(customer: Person, venueId: string, isThere: boolean) {
  return vi.waitFor(async () => {
    const { pins } = await customer.get(`/venues/pins?lat=${ROME.lat}&lon=${ROME.lon}`);
    expect(pins.some(([id]: string[]) => id === venueId)).toBe(isThere);
  }, 15_000);
}

test('a venue is reviewed, sent back, approved, suspended and reinstated', async () => {
  const [owner, customer] = [await merchant({ name: 'Bar Aurora' }, 'pending'), await person()];
  const { venueId: id } = owner;
  const path = `/venues/${id}`;
  expect(await operator('Review')).toMatchObject([{ id, owner_email: owner.email, edited: 0 }]);
  expect(await operator('Find a venue')).toMatchObject([{ id, status: 'pending' }]);
  await expectInDiscover(customer, id, false);

  await operator('Send back with a note', id);
  const sentBack = await owner.get(path);
  expect(sentBack).toMatchObject({ status: 'pending', operatorNote: 'The pin is in the river' });
  await owner.put(path, { ...sentBack, description: 'On dry land' });
  expect(await operator('Review')).toMatchObject([{ id, edited: 1 }]);

  await operator('Approve', id);
  await expectInDiscover(customer, id, true);
  expect(await owner.get(path)).toMatchObject({ status: 'approved', operatorNote: null });
  expect(await operator('Review')).toEqual([]);

  await owner.post('/awards', { customerCode: customer.publicCode, points: 20 });
  await operator('Suspend', id);
  await expectInDiscover(customer, id, false);
  await expect(customer.get(path)).rejects.toThrow('not_found');
  expect((await customer.get('/wallet')).balances).toMatchObject([{ points: 20, paused: true }]);
  expect((await owner.get(path)).operatorNote).toBe('Closed for building work');

  await operator('Reinstate', id);
  await expectInDiscover(customer, id, true);
  expect((await customer.get('/wallet')).balances).toMatchObject([{ points: 20, paused: false }]);
  await expect(type(`UPDATE venues SET status = 'aproved' WHERE id = '${id}'`)).rejects.toThrow(
    /check/i,
  );
});

test('a venue is handed on with its balances, and a wrong or a reviewer’s e-mail changes nothing', async () => {
  const [owner, heir, customer] = [await merchant(), await person(), await person()];
  const handTo = (email: string) => operator('Hand a venue to a new owner', owner.venueId, email);
  const award = { customerCode: customer.publicCode, points: 20 };
  await owner.post('/awards', award);

  await handTo('nobody@example.com');
  await customer.post(`/venues/${owner.venueId}/reviews`, { stars: 5, text: 'Best bar in town' });
  await handTo(customer.email);
  await expect(handTo((await merchant()).email)).rejects.toThrow(/unique/i);
  expect((await owner.get('/me')).venueId).toBe(owner.venueId);

  await handTo(heir.email.toUpperCase());
  expect((await heir.post('/awards', award)).balance).toBe(40);
  await expect(owner.post('/awards', award)).rejects.toThrow('not_owner');
});

test('a partner offer is entered and withdrawn', async () => {
  const owner = await merchant();
  const codes = async () =>
    (await owner.get('/partner-offers')).offers.map(({ code }: { code: string }) => code);
  await operator('Enter a partner offer');
  const [{ expires_at }] = await type('SELECT expires_at FROM partner_offers');
  expect(Number(expires_at)).toBe(Date.parse('2030-01-01'));
  await type(`UPDATE partner_offers SET expires_at = ${Date.now() + 3_600_000}`);
  expect(await codes()).toEqual(['FLOUR10']);
  await operator('Withdraw a partner offer');
  expect(await codes()).toEqual([]);
});

test('the page has no statement that went untried', () => {
  expect(page.match(/```sql/g)).toHaveLength(statements.size);
  expect([...unused]).toEqual([]);
});
