import { beforeEach, expect, test } from 'vitest';
import { addVenue, ROME } from './support/fixtures';
import { setClock, startService, type Merchant } from './support/service';

const { database, merchant, operator, client } = await startService();

const search = async (query = {}) =>
  (await client().get(`/venues?${new URLSearchParams({ ...ROME, ...query } as never)}`)).body;
const north = (km: number) => ({ lat: ROME.lat + km / 111.195 });
const SUNDAYS = [{ day: 0, open: '07:00', close: '12:00' }];

async function serve(owner: Merchant, name: string, ...categories: string[]) {
  const { body } = await owner.post(`/venues/${owner.venueId}/products`, { name, categories });
  return `/venues/${owner.venueId}/products/${body.id}`;
}

beforeEach(async () => {
  await operator('delete from products');
  await operator('delete from venues');
});

test('a guest finds a gluten-free dish for Sunday at 8, and sees how many more may be open', async () => {
  setClock('2027-01-06T09:00Z');
  const bar = { categories: ['gluten-free'], hours: SUNDAYS };
  const owner = await merchant({ ...bar, name: 'Aurora' });
  await serve(owner, 'Cornetto');
  for (const name of ['Torta di riso', 'Amaretto', 'Meringa', 'Polenta'])
    await serve(owner, name, 'gluten-free');
  const holiday = [{ from: '2027-01-09', to: '2027-01-10', intervals: [] }];
  await merchant({ ...bar, name: 'On holiday', specialDays: holiday, ...north(1) });
  await addVenue(database, null, { ...bar, name: 'Who knows', hours: [], ...north(2) });

  const wishes = { categories: 'gluten-free', openAt: '2027-01-10T08:00' };
  expect(await search(wishes)).toMatchObject({
    total: 1,
    unknownHoursTotal: 1,
    venues: [{ name: 'Aurora', dishes: ['Torta di riso', 'Amaretto', 'Meringa'], dishCount: 4 }],
  });
  expect(await search({ ...wishes, unknownHours: true })).toMatchObject({
    registeredTotal: 1,
    venues: [{ name: 'Aurora' }, { name: 'Who knows' }],
  });
  expect((await search({ ...wishes, openAt: '2027-01-17T08:00' })).total).toBe(2);
  expect((await search({ registered: true })).venues).toMatchObject([
    { dishes: [] },
    { specialDays: holiday },
  ]);
});

test('a product shows in the next search when it is added, changed or removed', async () => {
  const owner = await merchant({ categories: ['vegan'] });
  const dishes = async (q: string) => (await search({ q })).venues.flatMap((venue) => venue.dishes);
  expect(await dishes('croissant')).toEqual([]);
  const product = await serve(owner, 'Croissant');
  expect([await dishes('croissant'), await dishes('vegan croissant')]).toEqual([['Croissant'], []]);
  await owner.put(product, { name: 'Croissant', categories: ['vegan'] });
  expect(await dishes('vegan croissant')).toEqual(['Croissant']);
  await owner.delete(product);
  expect(await dishes('croissant')).toEqual([]);
});

test('a product’s diet never makes its venue match, and words never span two products', async () => {
  const owner = await merchant({ categories: ['traditional'] });
  await serve(owner, 'Torta di riso', 'gluten-free');
  await serve(owner, 'Cornetto');
  expect(await search({ categories: 'gluten-free' })).toMatchObject({
    total: 0,
    closest: [{ lacks: ['gluten-free'], dishes: ['Torta di riso'] }],
  });
  expect((await search({ q: 'gluten-free' })).total).toBe(0);
  expect((await search({ q: 'cornetto riso' })).total).toBe(0);
});

test('the closest matches say what they lack, and are not counted or pinned', async () => {
  setClock('2027-01-06T09:00Z');
  const add = (name: string, km: number, input: object) =>
    addVenue(database, null, { name, hours: [], ...north(km), ...input });
  await add('Nothing', 0.1, { categories: ['traditional'] });
  await add('Only Wi-Fi', 0.2, { categories: ['traditional'], features: ['wifi'] });
  await add('No Wi-Fi', 1, { categories: ['vegan'], hours: SUNDAYS });
  await add('Hours unknown', 2, { categories: ['vegan'], features: ['wifi'] });
  await add('Beyond the radius', 6, { categories: ['vegan'], features: ['wifi'] });
  const wishes = { categories: 'vegan', features: 'wifi', openNow: true };
  expect(await search(wishes)).toMatchObject({
    total: 0,
    venues: [],
    closest: [
      { name: 'Hours unknown', lacks: [], misses: ['unknownHours'] },
      { name: 'No Wi-Fi', lacks: ['wifi'], misses: ['closed'] },
      { name: 'Only Wi-Fi', lacks: ['vegan'], misses: ['unknownHours'] },
    ],
  });
  const pins = await client().get(
    `/venues/pins?${new URLSearchParams({ ...ROME, ...wishes } as never)}`,
  );
  expect(pins.body.pins).toEqual([]);
  expect((await search({ categories: 'vegan' })).closest).toEqual([]);
});
