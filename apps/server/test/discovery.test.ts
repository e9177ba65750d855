import { TAGS, typedWords } from '@breakfast/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { requiredRuns } from '../src/discovery/letter-runs';
import { addVenue, ROME } from './support/fixtures';
import { refusal, setClock, startService } from './support/service';

const { database, person, merchant, operator, client, logLines } = await startService();
const visitor = await person();

const search = (query = {}, path = '/venues') =>
  visitor.get(`${path}?${new URLSearchParams({ ...ROME, ...query } as never)}`);
const names = async (query = {}) => (await search(query)).body.venues.map((venue) => venue.name);
const listing = (name: string, input = {}) => addVenue(database, null, { name, ...input });
const north = (km: number) => ({ lat: ROME.lat + km / 111.195 });

/** With the notices that the operator's decisions sent to their owners. */
async function deleteVenues(condition = 'true') {
  for (const table of ['notice_recipients', 'broadcasts']) await operator(`delete from ${table}`);
  await operator(`delete from venues where ${condition}`);
}

beforeEach(() => deleteVenues());

describe('the radius', () => {
  test('is a circle, not its box', async () => {
    await listing('In', { lat: 45.4642, lon: 9.2528 });
    await listing('Out', { lat: 45.4642, lon: 9.2554 });
    await listing('Corner', { lat: 45.5002, lon: 9.2413 });
    expect(await names({ lat: 45.4642, lon: 9.19 })).toEqual(['In']);
  });

  test('reaches across the antimeridian and the pole', async () => {
    await listing('West', { lat: -16.8, lon: 179.99 });
    await listing('On it', { lat: -16.8, lon: 180 });
    await listing('East', { lat: -16.8, lon: -179.99 });
    await listing('Beyond the pole', { lat: 89.99, lon: -170 });
    expect(await names({ lat: -16.8, lon: -179.98 })).toEqual(['East', 'On it', 'West']);
    expect(await names({ lat: -16.8, lon: 179.98 })).toEqual(['West', 'On it', 'East']);
    expect(await names({ lat: 89.99, lon: 10 })).toEqual(['Beyond the pole']);
  });
});

test('Best puts three reviews first, then the rating shown, then the distance', async () => {
  const venues = [
    ['New', 0, 0, 0.1],
    ['Two perfect reviews', 10, 2, 0.2],
    ['Poor', 3, 3, 0.3],
    ['4.35 and near', 87, 20, 1],
    ['4.44 and far', 40, 9, 2],
  ] as const;
  for (const [name, sum, count, km] of venues) {
    const id = await listing(name, north(km));
    await operator(
      `update venues set rating_sum = ${sum}, rating_count = ${count} where id = '${id}'`,
    );
  }
  expect(await names({ sort: 'best' })).toEqual([
    '4.35 and near',
    '4.44 and far',
    'Poor',
    'Two perfect reviews',
    'New',
  ]);
});

test('a row is the summary of the venue, byte for byte in any script', async () => {
  const hours = [{ day: 1, open: '07:00', close: '12:00' }];
  const { venueId } = await merchant({ name: 'Caffè "東京" 👩‍🍳 \\', hours, features: ['wifi'] });
  const [row] = (await search()).body.venues;
  expect(row.name).toBe('Caffè "東京" 👩‍🍳 \\');
  expect((await visitor.get(`/venues/${venueId}`)).body).toMatchObject(row);
});

test.each([
  'caffe',
  'CAFFÈ',
  'caffe\u0300',
  ' dell’angolo ',
  'dell angolo',
  'dellangolo',
  'ffè  d',
])('the name is found as %j', async (q) => {
  await listing("Caffè dell'Angolo");
  await listing('Forno Nuovo');
  expect(await names({ q })).toEqual(["Caffè dell'Angolo"]);
});

test('a text that unfolds to hundreds of letters costs the index no more looks than a word', async () => {
  const q = '\ufdfa'.repeat(20);
  await listing('Plain');
  expect(requiredRuns(typedWords(q)).length).toBeLessThanOrEqual(5);
  expect((await search({ q })).body).toMatchObject({ total: 0, loosen: [{ drop: 'q', total: 1 }] });
});

test('Open now follows the clock of the venue and leaves out unknown hours', async () => {
  await listing('Mornings', { hours: [{ day: 1, open: '07:00', close: '12:00' }] });
  await listing('Unknown', north(1));
  const openAt = async (time: string) => (setClock(time), names({ openNow: true }));
  expect(await openAt('2027-01-11T05:59:59Z')).toEqual([]);
  expect(await openAt('2027-01-11T06:00:00Z')).toEqual(['Mornings']);
  expect((await search()).body).toMatchObject({
    openNowTotal: 1,
    venues: [{ openNow: true }, { openNow: null }],
  });
  expect(await openAt('2027-01-11T11:00:00Z')).toEqual([]);
});

test('an empty answer lists the single changes that would find something', async () => {
  await listing('No Wi-Fi', { categories: ['vegan'] });
  await listing('No Wi-Fi either', { categories: ['vegan'] });
  await listing('Far', { categories: ['vegan'], features: ['wifi'], ...north(7.2) });
  await listing('Farther', { categories: ['vegan'], features: ['wifi'], ...north(8.1) });
  await listing('Neither');
  const { body } = await search({ categories: 'vegan', features: 'wifi' });
  expect(body).toMatchObject({ venues: [], total: 0, next: null });
  expect(Object.keys(body.facets)).toEqual(TAGS);
  expect(body.loosen).toEqual([
    { drop: 'wifi', total: 2 },
    { radius: 8, total: 1 },
  ]);
});

test('a page goes on where the last one ended, though venues came and went', async () => {
  const first = await listing('1', north(1));
  for (const km of [2, 3, 4]) await listing(String(km), north(km));
  const { next } = (await search({ limit: 2 })).body;
  await operator(`delete from venues where id = '${first}'`);
  await listing('0.5', north(0.5));
  await listing('0.6', north(0.6));
  expect(await names({ limit: 2, cursor: next })).toEqual(['3', '4']);
  expect(await search({ cursor: next, sort: 'best' })).toMatchObject(refusal(400, 'invalid'));
});

describe('changes show in the next request', () => {
  test('approval, a move, suspension and deletion', async () => {
    const { venueId } = await merchant({ name: 'Mine' }, 'pending');
    const set = (change: string) => operator(`update venues set ${change} where id = '${venueId}'`);
    expect(await names()).toEqual([]);
    await set("status = 'approved'");
    expect(await names()).toEqual(['Mine']);
    await set('lat = 45');
    expect([await names(), await names({ lat: 45 })]).toEqual([[], ['Mine']]);
    await set("status = 'suspended'");
    expect(await names({ lat: 45 })).toEqual([]);
    await set("status = 'approved'");
    expect((await search({ lat: 45 }, '/venues/pins')).body.pins).toEqual([
      [venueId, 45, ROME.lon],
    ]);
    await deleteVenues();
    expect(await names({ lat: 45 })).toEqual([]);
  });

  test('a listing is hidden only while an approved venue has its osmId', async () => {
    await listing('Listing', { osmId: 'node/1' });
    const { venueId } = await merchant({ name: 'Claim', osmId: 'node/1', ...north(1) }, 'pending');
    const after = async (change: string) => {
      await operator(`update venues set ${change} where id = '${venueId}'`);
      return names();
    };
    expect(await names()).toEqual(['Listing']);
    expect(await after("status = 'approved'")).toEqual(['Claim']);
    expect(await after("status = 'suspended'")).toEqual(['Listing']);
    expect(await after("status = 'approved'")).toEqual(['Claim']);
    expect(await after("osm_id = 'node/2'")).toEqual(['Listing', 'Claim']);
    await listing('Imported later', { osmId: 'node/2', ...north(2) });
    expect(await names()).toEqual(['Listing', 'Claim']);
    await deleteVenues(`id = '${venueId}'`);
    expect(await names()).toEqual(['Listing', 'Imported later']);
  });

  test.each(["hours = 'always'", "categories = '7'", "time_zone = 'Mars/Olympus'"])(
    'a row with %s is left out and logged, and the others go on',
    async (mistake) => {
      const id = await listing('Broken', { hours: [{ day: 1, open: '07:00', close: '12:00' }] });
      await operator(`update venues set ${mistake} where id = '${id}'`);
      await listing('Sound');
      expect(await names()).toEqual(['Sound']);
      expect(logLines.join()).toContain(id);
    },
  );
});

describe.each(['/venues', '/venues/pins'])('%s', (path) => {
  test.each([
    ['categories', 'vegan,paleo'],
    ['dedicated', 'wifi'],
    ['features', 'vegan'],
    ['radius', '26'],
    ['radius', '0.5'],
    ['lat', ''],
    ['lat', '91'],
    ['lon', 'east'],
    ['sort', 'cheapest'],
    ['openNow', 'yes'],
    ['openAt', 'tomorrow'],
    ['openAt', '2001-01-07T08:00'],
    ['openAt', '2901-01-07T08:00'],
    ['registered', '1'],
    ['unknownHours', 'maybe'],
    ['q', 'x'.repeat(201)],
  ])('names the field when %s is %j', async (field, value) => {
    const answer = await search({ [field]: value }, path);
    expect(answer).toMatchObject(refusal(400, 'invalid'));
    expect(Object.keys(answer.body.fields)).toEqual([field]);
  });

  test('takes either now or a chosen time', async () => {
    setClock('2027-01-06T09:00Z');
    const answer = await search({ openNow: true, openAt: '2027-01-10T08:00' }, path);
    expect(answer).toMatchObject(refusal(400, 'invalid'));
    expect(Object.keys(answer.body.fields)).toEqual(['openAt']);
  });

  test('answers a guest as it answers anyone, and refuses a bad token', async () => {
    await listing('For all');
    const url = `${path}?lat=${ROME.lat}&lon=${ROME.lon}`;
    expect(await client().get(url)).toMatchObject({
      status: 200,
      body: (await visitor.get(url)).body,
    });
    expect(await client('nonsense').get(url)).toMatchObject(refusal(401, 'not_signed_in'));
  });
});

test.each(['', 'nonsense', btoa('["distance",0,-1,"a"]'), btoa('{}')])(
  'the cursor %j is invalid',
  async (cursor) => {
    expect((await search({ cursor })).body).toMatchObject({
      error: 'invalid',
      fields: { cursor: expect.any(String) },
    });
  },
);
