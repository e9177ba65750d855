import { CATEGORIES, type Place } from '@breakfast/contract';
import fc from 'fast-check';
import '@/lib/i18n';
import { newProducts, readMenu } from '@/lib/products/typed-menu';
import { isSameVenue, mergeEdit } from '@/lib/venue-form/venue-parts';
import {
  BLANK_VENUE,
  claimTo,
  openClaimDoubts,
  pinDoubt,
  withPlace,
  type VenueValues,
} from '@/lib/venue-form/venue-values';

const DOOR = { lat: 46.4983, lon: 11.3548 };
const VENUE: VenueValues = {
  ...BLANK_VENUE,
  ...DOOR,
  name: 'Bar Elena',
  address: 'Via Milano 92',
  pinnedAddress: 'Via Milano 92',
};

describe('merging two devices’ edits', () => {
  const profile = fc.record({
    name: fc.constantFrom('Bar Elena', 'Caffè Elena'),
    description: fc.constantFrom('', 'Strudel', 'Krapfen'),
    categories: fc.subarray([...CATEGORIES]),
  });

  test('takes from this device what it changed, and all else from the other', () => {
    fc.assert(
      fc.property(profile, profile, profile, (...profiles) => {
        const [base, values, stored] = profiles.map((each) => ({ ...VENUE, ...each })) as [
          VenueValues,
          VenueValues,
          VenueValues,
        ];
        const merge = mergeEdit({ base, values, sent: null }, stored);
        const readers = [
          (each: VenueValues) => each.name,
          (each: VenueValues) => each.description,
          ...CATEGORIES.map((tag) => (each: VenueValues) => each.categories.includes(tag)),
        ];
        for (const read of readers)
          expect(read(merge.values)).toBe(read(read(values) === read(base) ? stored : values));
        const unseen = readers.filter(
          (read) => read(stored) !== read(base) && read(stored) !== read(values),
        );
        expect(merge.changedElsewhere).toHaveLength(unseen.length);
      }),
      { seed: 7 },
    );
  });

  test('knows its own unanswered save, with the phone number as the server writes it', () => {
    const sent = { ...VENUE, phone: '0471 123456', name: 'Elena' };
    const merge = mergeEdit(
      { base: VENUE, values: { ...sent, name: VENUE.name }, sent },
      { ...sent, phone: '+390471123456' },
    );
    expect(merge).toMatchObject({ changedElsewhere: [], values: { name: VENUE.name } });
  });

  test('another phone number is a change', () => {
    expect(
      isSameVenue({ ...VENUE, phone: '+390471123456' }, { ...VENUE, phone: '+390471123457' }),
    ).toBe(false);
  });

  test('drops “gluten kept apart” when the other device withdrew gluten-free', () => {
    const base: VenueValues = { ...VENUE, categories: ['gluten-free'] };
    const values: VenueValues = { ...base, features: ['gluten-kept-apart'] };
    expect(
      mergeEdit({ base, values, sent: null }, { ...VENUE, categories: ['vegan'] }).values,
    ).toMatchObject({ categories: ['vegan'], features: [] });
  });
});

test.each([
  ['via milano, 92', null],
  ['Via Milano 94', 'newAddress'],
  ['46.4983, 11.3548', 'pasted'],
])('the pin of Via Milano 92 under the address "%s" is in doubt as %s', (address, doubt) => {
  expect(pinDoubt({ ...VENUE, address })).toBe(doubt);
});

test.each([
  ['via milano 92', 'address', 'Via Milano 92, Bolzano'],
  [
    'Via Milano 92 c/o Studio Esempio, 39100 Bolzano',
    'address',
    'Via Milano 92 c/o Studio Esempio, Bolzano',
  ],
  ['c/o Studio Esempio Via Milano 92', 'address', 'c/o Studio Esempio Via Milano 92'],
  ['geo:46.4983,11.3548', 'address', 'Via Milano 92, Bolzano'],
  ['geo:46.4983,11.3548', 'place', ''],
] as const)('"%s", found as %s, becomes "%s"', (typed, precision, address) => {
  const place: Place = { ...DOOR, label: 'Via Milano 92, Bolzano', precision, country: 'IT' };
  expect(withPlace(typed, place)).toEqual({
    ...DOOR,
    address,
    pinnedAddress: address,
    roughPin: null,
  });
});

test('a claim is questioned once for each move of the name or the pin', () => {
  const claimed = { ...VENUE, ...claimTo({ ...VENUE, ...DOOR, osmId: 'node/7' }) };
  expect(openClaimDoubts({ ...claimed, name: 'Caffè Elena' })).toEqual([]);
  const renamed = { ...claimed, name: 'Bar Roma' };
  expect(openClaimDoubts(renamed)).toEqual(['name']);
  const confirmed = { ...renamed, claimedAs: { ...DOOR, name: 'Bar Roma' } };
  expect(openClaimDoubts(confirmed)).toEqual([]);
  expect(openClaimDoubts({ ...confirmed, name: 'Bar Sport', lat: 46.51 })).toEqual(['name', 'pin']);
});

test.each([
  ['• Cappuccino ....... € 1,80', 'Cappuccino', '€ 1,80'],
  ['3. Torta di riso - con limone 3,50', 'Torta di riso', 'con limone · 3,50'],
  ['Krapfen\tcrema\t2€', 'Krapfen', 'crema · 2€'],
  ['7 cereali', '7 cereali', ''],
  ['Pane di farina 00', 'Pane di farina 00', ''],
  ['Coca-Cola 0,33 l', 'Coca-Cola 0,33 l', ''],
])('the menu line "%s" is %s', (line, name, description) => {
  expect(readMenu(line)).toEqual([{ name, description }]);
});

test('a menu loses its headings, rules, lone prices and repeats', () => {
  const menu = readMenu('DOLCI:\r\n-----\n\nStrudel\n€ 2,00\nCaffè\nstrudel 3,00');
  expect(newProducts(menu, [{ name: 'caffe' }])).toEqual([{ name: 'Strudel', description: '' }]);
});
