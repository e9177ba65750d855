import { NO_FILTERS } from '@breakfast/contract';
import pg from 'pg';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { DatabaseUnavailable } from '../src/db/database';
import { Handle } from '../src/db/handle';
import { ChangeFeed } from '../src/discovery/change-feed';
import { findPins } from '../src/discovery/search';
import { createLog } from '../src/log';
import { addVenue, ROME } from './support/fixtures';
import { startService } from './support/service';

const { database, settings, operator } = await startService();
const log = createLog('silent');
const EVERYTHING = { ...ROME, ...NO_FILTERS, radius: 5, sort: 'distance' } as const;

async function shown(feed: ChangeFeed) {
  const { pins } = findPins(await feed.current(), EVERYTHING, Date.now());
  return new Set(pins.map(([id]) => id));
}

const approve = (id: string) => `update venues set status = 'approved' where id = '${id}'`;

function addMany(count: number) {
  return operator(`
    with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < ${count})
    insert into venues (id, registered, status, name, address, lat, lon, time_zone, description,
      categories, dedicated, features, hours, created_at)
    select 'v' || n, 0, 'approved', 'Bar', '', ${ROME.lat}, ${ROME.lon}, 'UTC', '', '[]', '[]', '[]', '[]', 0
    from numbers`);
}

beforeEach(async () => {
  await operator('delete from venues');
});

test('a running node and a new one both take in an import of several reads', async () => {
  const running = new ChangeFeed({ database, log });
  await running.current();
  await addMany(2500);
  const [first, second] = await Promise.all([shown(running), shown(running)]);
  expect([first.size, second.size]).toEqual([2500, 2500]);
  expect(await shown(new ChangeFeed({ database, log }))).toEqual(first);
});

test('changes made while the database was out of reach arrive afterwards', async () => {
  let isAway = false;
  const read = new Handle(database.read.dialect, {
    script: () => {},
    query(text, values) {
      if (isAway) throw new DatabaseUnavailable(new Error('away'));
      return database.read.raw.query(text, values);
    },
  });
  const feed = new ChangeFeed({ database: { ...database, read }, log });
  await feed.current();
  isAway = true;
  const id = await addVenue(database, null);
  await expect(feed.current()).rejects.toThrow(DatabaseUnavailable);
  isAway = false;
  expect(await shown(feed)).toEqual(new Set([id]));
});

test('a database put back to an earlier state is loaded anew', async () => {
  const feed = new ChangeFeed({ database, log });
  const kept = await addVenue(database, null);
  const lost = await addVenue(database, null);
  expect(await shown(feed)).toEqual(new Set([kept, lost]));
  await operator(`delete from venues where id = '${lost}'`);
  await operator(`delete from venue_changes where venue_id = '${lost}'`);
  expect(await shown(feed)).toEqual(new Set([kept]));
});

if (settings.databaseUrl) {
  test('a change that began first and commits last is seen', async () => {
    const feed = new ChangeFeed({ database, log });
    const slow = await addVenue(database, null, {}, 'pending');
    const quick = await addVenue(database, null, {}, 'pending');
    const session = new pg.Client(settings.databaseUrl!);
    await session.connect();
    onTestFinished(() => session.end());

    await session.query(`begin; ${approve(slow)}`);
    await operator(approve(quick));
    expect(await shown(feed)).toEqual(new Set([quick]));
    await session.query('commit');
    expect(await shown(feed)).toEqual(new Set([quick, slow]));
  });
}

test('no change is missed among many writers and readers at once', async () => {
  await addMany(200);
  await operator("update venues set status = 'pending'");
  const feed = new ChangeFeed({ database, log });
  await Promise.all(
    Array.from({ length: 200 }, async (_, index) => {
      await operator(approve(`v${index + 1}`));
      expect(await shown(feed)).toContain(`v${index + 1}`);
    }),
  );
});
