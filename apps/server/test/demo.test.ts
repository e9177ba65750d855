import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openState, TAGS } from '@breakfast/contract';
import { afterAll, expect, test } from 'vitest';
import { buildApp } from '../src/app';
import { withDatabase } from '../src/commands/with-database';
import { DEMO_PASSWORD, DEMO_SIGN_INS } from '../src/demo/cast';
import { offerDemoGift } from '../src/demo/gift';
import { prepareDemo } from '../src/demo/prepare';
import { describeLink } from '../src/links/link-rows';
import { createLog } from '../src/log';
import { auditLedger } from '../src/points/audit';
import { readSettings } from '../src/settings';
import { scratchStorage } from './support/databases';

const storage = await scratchStorage('');
afterAll(storage.remove);
const settings = readSettings(storage.environment);
const region = await prepareDemo(settings);

test('the demo customer signs in and finds every tag nearby', () =>
  withDatabase(settings, async (database) => {
    const app = await buildApp({ settings, database, log: createLog('silent') });
    const payload = { email: DEMO_SIGN_INS.customer.email, password: DEMO_PASSWORD };
    const { token } = (await app.inject({ method: 'POST', url: '/auth/session', payload })).json();
    const url = `/venues?lat=${region.info.lat}&lon=${region.info.lon}`;
    const { facets } = (
      await app.inject({ url, headers: { authorization: `Bearer ${token}` } })
    ).json();
    await app.close();
    expect(TAGS.filter((tag) => facets[tag] < 5)).toEqual([]);
    expect(await auditLedger(database)).toEqual([]);
  }));

test('it opens on fictional venues, with dishes and a closure', () =>
  withDatabase(settings, async (database) => {
    const app = await buildApp({ settings, database, log: createLog('silent') });
    const search = async (query: string) =>
      (await app.inject(`/venues?lat=${region.info.lat}&lon=${region.info.lon}&${query}`)).json()
        .venues;
    const [first, coeliac, vegan] = await Promise.all(
      ['limit=6', 'categories=gluten-free', 'q=vegan+croissant'].map(search),
    );
    await app.close();
    expect(first).toMatchObject(Array(6).fill({ registered: true }));
    expect(first.map((venue) => openState(venue, Date.now()).kind)).toContain('closure');
    expect(coeliac[0].dishes).toContain('Torta di riso');
    expect(vegan[0].dishes).toContain('Oat croissant');
  }));

test('nothing made up is attached to a real café', () =>
  withDatabase(settings, async ({ read }) => {
    const listings = read.selectFrom('venues').select('id').where('registered', '=', 0);
    expect((await listings.execute()).length).toBeGreaterThan(200);
    for (const table of [
      'reviews',
      'rewards',
      'photos',
      'products',
      'broadcasts',
      'balances',
    ] as const) {
      expect(
        await read.selectFrom(table).select('venue_id').where('venue_id', 'in', listings).execute(),
      ).toEqual([]);
    }
  }));

test('a second start builds nothing, and a bad extract leaves the demo whole', async () => {
  const notAnExtract = join(settings.dataDir, 'notes.osm.pbf');
  writeFileSync(notAnExtract, 'not a map');
  await expect(prepareDemo(settings, notAnExtract)).rejects.toThrow(/notes\.osm\.pbf/);
  expect((await prepareDemo(settings)).info).toEqual(region.info);
  expect(existsSync(join(settings.dataDir, 'breakfast.db'))).toBe(true);
  expect(readdirSync(settings.dataDir).filter((name) => name.startsWith('earlier'))).toEqual([]);
});

test('a demo of another city whose map is unusable asks for its extract, and keeps its data', async () => {
  writeFileSync(join(settings.dataDir, 'city.txt'), 'bolzano.osm.pbf 2321855');
  rmSync(settings.regionDir, { recursive: true });
  await expect(prepareDemo(settings)).rejects.toThrow(
    /--region and the path of bolzano\.osm\.pbf,/,
  );
  expect(existsSync(join(settings.dataDir, 'breakfast.db'))).toBe(true);
});

test('the demo has a paired till, and one open gift whose code each start can print', () =>
  withDatabase(settings, async (database) => {
    const code = await database.write((tx) => offerDemoGift(tx, DEMO_SIGN_INS.customer.email));
    expect(await describeLink(database.read, code!)).toMatchObject({ status: 'open', amount: 10 });
    const statuses = (table: 'tills' | 'point_links') =>
      database.read.selectFrom(table).select('status').execute();
    expect(await statuses('tills')).toEqual([{ status: 'paired' }]);
    expect(await statuses('point_links')).toEqual([{ status: 'open' }]);
  }));
