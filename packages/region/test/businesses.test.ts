import { countCharacters, Timetable, clockText } from '@breakfast/contract';
import { businessSchema, hoursSchema } from '@breakfast/contract/schemas';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findBusinesses } from '../src/businesses/find-businesses';
import { loadHoursReader } from '../src/businesses/weekly-hours';
import type { OsmTags } from '../src/map-object';
import { Town } from './support/town';

const readTag = await loadHoursReader();
const readHours = (tag: string) => readTag(tag).hours;

async function businessOf(tags: OsmTags) {
  const shape = { type: 'Point' as const, coordinates: [12.04, 44.22] as [number, number] };
  return (
    await findBusinesses([{ osmId: 'node/1', tags: { name: 'Esempio', ...tags }, shape }])
  )[0];
}

const cafeOf = async (tags: OsmTags) => (await businessOf({ amenity: 'cafe', ...tags }))!;

test.each([
  [{ amenity: 'cafe', opening_hours: '14:00-20:00' }, true],
  [{ shop: 'bakery' }, true],
  [{ shop: 'pastry' }, true],
  [{ amenity: 'bar' }, true],
  [{ amenity: 'bar', opening_hours: 'Mo-Fr 17:00-02:00; Sa 10:59-02:00' }, true],
  [{ amenity: 'bar', opening_hours: 'Mo-Fr 07:00-20:00; PH off' }, true],
  [{ amenity: 'bar', opening_hours: 'ask inside' }, true],
  [{ amenity: 'bar', opening_hours: '11:00-02:00' }, false],
  [{ amenity: 'bar', opening_hours: 'Mo-Sa 18:00-03:00; PH off' }, false],
  [{ amenity: 'bar', opening_hours: 'Tu-Sa 19:00+' }, false],
  [{ amenity: 'restaurant' }, false],
  [{ amenity: 'cafe', abandoned: 'yes' }, false],
  [{ amenity: 'cafe', disused: 'yes' }, false],
  [{ amenity: 'cafe', opening_hours: 'closed' }, false],
  [{ amenity: 'cafe', opening_hours: 'off "for good"' }, false],
  [{ amenity: 'cafe', opening_hours: 'Mo off' }, true],
  [{ amenity: 'cafe', name: undefined, 'name:it': 'Esempio' }, true],
  [{ amenity: 'cafe', name: undefined, 'name:signed': 'no' }, false],
  [{ amenity: 'cafe', name: undefined }, false],
  [{ amenity: 'cafe', name: ' ' }, false],
])('%o is listed: %s', async (tags, isListed) => {
  expect((await businessOf(tags)) !== undefined).toBe(isListed);
});

test('only the tags that it has, and no diet from another', async () => {
  expect(await cafeOf({})).toMatchObject({
    address: '',
    phone: null,
    categories: [],
    features: [],
    hours: [],
  });
  expect(
    await cafeOf({
      'diet:vegan': 'only',
      'diet:gluten_free': 'yes',
      'diet:vegetarian': 'yes',
      organic: 'no',
      outdoor_seating: 'terrace',
      internet_access: 'wlan',
      takeaway: 'no',
      dog: 'leashed',
      wheelchair: 'yes',
    }),
  ).toMatchObject({
    categories: ['vegan', 'gluten-free'],
    dedicated: ['vegan'],
    features: ['outdoor-seating', 'wifi', 'pet-friendly', 'step-free'],
  });
});

test.each([
  [{ amenity: 'bar' }, 'cafe'],
  [{ amenity: 'cafe', shop: 'bakery' }, 'bakery'],
  [{ shop: 'bakery;pastry' }, 'pastry'],
])('%o is of the kind %s', async (tags, kind) => {
  expect((await businessOf(tags))?.kind).toBe(kind);
});

test('other names are those that add something', async () => {
  const names = {
    name: 'Bar Sole - Sonne',
    'name:it': 'Bar Sole',
    'name:en': 'Sun',
    alt_name: 'Da Pina;sun',
  };
  expect((await cafeOf({ ...names, old_name: 'Luna' })).otherNames).toEqual(['Da Pina', 'sun']);
});

test('the first valid phone number is read as dialled in the country', async () => {
  expect((await cafeOf({ phone: '12; 0543 123456' })).phone).toBe('+390543123456');
  expect((await cafeOf({ 'contact:phone': 'none' })).phone).toBeNull();
});

test('a long name and address are cut to the limits', async () => {
  const cafe = await cafeOf({ name: '🥐'.repeat(99), 'addr:street': 'Via\n'.repeat(60) });
  expect([cafe.name, cafe.address].map(countCharacters)).toEqual([80, 200]);
  expect(businessSchema.parse(cafe)).toEqual(cafe);
});

test('nothing in a name steers the text around it', async () => {
  const cafe = await cafeOf({ name: 'Bar\u202e Uno', alt_name: 'Due\u2066' });
  expect([cafe.name, ...cafe.otherNames]).toEqual(['Bar Uno', 'Due']);
});

describe('hours', () => {
  const written = (tag: string) =>
    readHours(tag).map(({ day, open, close }) => `${day} ${open}-${close}`);

  test.each([
    ['Mo 06:30-12:30,15:30-19:30', ['1 06:30-12:30', '1 15:30-19:30']],
    ['Sa 18:00-02:00', ['6 18:00-02:00']],
    ['Mo-We 07:00-24:00; Tu off', ['1 07:00-24:00', '3 07:00-24:00']],
    [
      'Fr 06:00-24:00; Sa 00:00-24:00; Su 00:00-13:00',
      ['0 00:00-13:00', '5 06:00-24:00', '6 00:00-24:00'],
    ],
    ['24/7', [0, 1, 2, 3, 4, 5, 6].map((day) => `${day} 00:00-24:00`)],
  ])('%s', (tag, intervals) => expect(written(tag)).toEqual(intervals));

  test.each([
    'PH off',
    'Aug 07:00-19:00',
    'Mo-Su 07:00-19:00; Nov-Mar off',
    'Mo-Fr 07:00-19:00; Jun 15-Sep 15 07:00-13:00',
    'Apr-Oct 07:00-19:00',
    'Su[1] 08:00-12:00',
    'sunrise-sunset',
    'Mo-Fr 07:00+',
    'Mo-Fr',
    '07:00-12:00 "call first"',
    'when the baker is up',
    'Mo 01:00-02:00,03:00-04:00,05:00-06:00,07:00-08:00,09:00-10:00,11:00-12:00,13:00-14:00',
  ])('%s is unknown', (tag) => expect(readHours(tag)).toEqual([]));

  test.each([
    ['Mo-Sa 07:00-13:00; Su,PH off', 'Mo-Sa 07:00-13:00', true],
    ['Mo-Sa 07:00-13:00; PH, Su 08:00-11:00', 'Mo-Sa 07:00-13:00; Su 08:00-11:00', true],
    ['Mo-Su,PH 06:30-20:00', '06:30-20:00', false],
    ['Mo-Fr,PH 06:30-20:00', 'Mo-Fr 06:30-20:00', true],
    ['Mo-Su 07:00-19:00; Dec 25 off', '07:00-19:00', true],
    ['Mo-Su 07:00-19:00; Dec 24 07:00-12:00; Dec 25,Jan 01 off; easter off', '07:00-19:00', true],
    ['Mo-Su 07:00-19:00; 2019 Aug 01-2019 Aug 20 off; Aug closed', '07:00-19:00', true],
    [
      'PH off; Mo-Fr 07:00-12:00,15:00-19:00, Sa 08:00-12:00, SH off',
      'Mo-Fr 07:00-12:00,15:00-19:00; Sa 08:00-12:00',
      true,
    ],
    ['24/7; PH off', '24/7', true],
    ['Mo-Fr 07:00-19:00', 'Mo-Fr 07:00-19:00', false],
  ])('%s is the week %s, and differs on holidays: %s', (tag, week, holidaysDiffer) => {
    expect(readHours(week)).not.toEqual([]);
    expect(readTag(tag)).toEqual({ hours: readHours(week), holidaysDiffer });
  });

  test('any plain week reads back as the same opening times', () => {
    const DAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
    const halfHoursOpen = (hours) => {
      const timetable = new Timetable({ hours, specialDays: [], timeZone: 'UTC' });
      return Array.from({ length: 7 * 48 }, (_, half) => timetable.isOpenAt((48 + half) * 30));
    };
    const times = fc.uniqueArray(fc.integer({ min: 0, max: 48 }), { minLength: 2, maxLength: 2 });
    fc.assert(
      fc.property(fc.array(times, { minLength: 7, maxLength: 7 }), (week) => {
        const hours = week.map((halves, day) => ({
          day,
          open: clockText(30 * Math.min(...halves)),
          close: clockText(30 * Math.max(...halves)),
        }));
        const read = readHours(
          hours.map(({ day, open, close }) => `${DAYS[day]} ${open}-${close}`).join('; '),
        );
        expect(halfHoursOpen(hoursSchema.parse(read))).toEqual(halfHoursOpen(hours));
      }),
    );
  });
});

describe('in a built region', async () => {
  const town = new Town();
  const building = town.square([0, 0], 20, { shop: 'pastry', name: 'Pasticceria Città' });
  town.node([100, 0], { amenity: 'cafe', name: 'Tigli', 'addr:street': 'Via Alta' });
  town.node([900, 0], { amenity: 'cafe', name: 'Tigli', 'addr:street': 'Via Bassa' });
  town.square([300, 300], 80, { shop: 'bakery', name: 'Forno Due', wheelchair: 'yes' });
  const counter = town.node([302, 302], { shop: 'bakery', name: 'FORNO DUE' });
  const branch = town.node([600, 300], { shop: 'bakery', name: 'Forno Due' });
  const region = await town.build();

  test('a point and its building are one, and a branch 300 m away is another', () => {
    expect(region.businesses.filter(({ kind }) => kind === 'bakery')).toMatchObject([
      { osmId: `node/${counter}`, features: ['step-free'] },
      { osmId: `node/${branch}`, features: [] },
    ]);
  });

  test('a building stands at its centre', () => {
    const found = region.businesses.find(({ osmId }) => osmId === `way/${building}`)!;
    expect(found.lat).toBeCloseTo(town.at([10, 10]).lat, 6);
    expect(found.lon).toBeCloseTo(town.at([10, 10]).lon, 6);
  });

  test.each(['CITTA', 'pastic', 'pasticeria citta', 'Bar Città'])(
    '%s finds it by name',
    (typed) => {
      expect(region.searchBusinesses(typed).map(({ name }) => name)).toEqual(['Pasticceria Città']);
    },
  );

  test('namesakes are told apart by nearness or by street', () => {
    expect(region.searchBusinesses('tigli', town.at([800, 0]))[0]!.address).toBe('Via Bassa');
    expect(region.searchBusinesses('tigli via alta')).toMatchObject([{ address: 'Via Alta' }]);
    expect(region.searchBusinesses('?!')).toEqual([]);
  });
});
