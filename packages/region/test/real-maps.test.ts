import { distanceKm } from '@breakfast/contract';
import { hoursSchema } from '@breakfast/contract/schemas';
import { describe, expect, test } from 'vitest';
import { Cities, geocode, MONTEVIDEO } from '../src';
import { readMontevideo } from '../src/sources/montevideo';
import { isAsLong, isAtDoor, listExtracts, typings } from './support/extracts';
import { regionOf, temporaryFolder } from './support/town';

let loadingCities: Promise<Cities> | undefined;
const cities = () => (loadingCities ??= Cities.load(temporaryFolder()));

const shareOf = (outcomes: boolean[]) => outcomes.filter(Boolean).length / outcomes.length;

describe('Montevideo', async () => {
  const region = await regionOf(MONTEVIDEO);

  test('has its name and its cafés, each once', () => {
    expect(region.info.name).toBe('Montevideo');
    const ids = region.businesses.map(({ osmId }) => osmId);
    expect(ids.length).toBeGreaterThan(280);
    expect(new Set(ids).size).toBe(ids.length);
  });

  test("keeps nothing about the map's editors", async () => {
    const keys = new Set((await readMontevideo()).flatMap(({ tags }) => Object.keys(tags)));
    expect(keys).toContain('name');
    expect([...keys].filter((key) => key.startsWith('@'))).toEqual([]);
  });

  test('can be walked across the seams of its tiles', () => {
    const far = region.businesses.filter((cafe) => distanceKm(region.info, cafe) > 2);
    const direct = far.map((cafe) => {
      const meters = region.walk(region.info, cafe)?.meters ?? Infinity;
      return meters < 1500 * distanceKm(region.info, cafe);
    });
    expect(far.length).toBeGreaterThan(100);
    expect(shareOf(direct)).toBeGreaterThan(0.95);
  });

  test.each([
    ['Av. 18 de Julio 1360', 'Avenida 18 de Julio 1360'],
    ['18 de julio 1360, montevideo, uruguay', 'Avenida 18 de Julio 1360'],
    ['Bv. Gral. Artigas 1493', 'Bulevar General Artigas 1493'],
    ['calle durazno 1288', 'Durazno 1288'],
    ['acuna de figeroa 1946', 'Francisco Acuña de Figueroa 1946'],
  ])('finds %s', async (typed, address) => {
    const best = await geocode({ addresses: region.addresses, cities }, typed);
    expect(best).toMatchObject({ label: `${address}, Montevideo`, country: 'UY' });
  });
});

const extracts = listExtracts();
if (extracts.length === 0) test.skip('accuracy on real extracts, since OSM_EXTRACTS is not set');

describe.each(extracts)('$name', async ({ file, addresses, walks }) => {
  const region = await regionOf(file);

  test('its centre is among its addresses, and its hours are valid', () => {
    expect(Math.min(...addresses.map((address) => distanceKm(address, region.info)))).toBeLessThan(
      1,
    );
    for (const { hours } of region.businesses) hoursSchema.parse(hours);
  });

  test.each([
    ['clean', 0.98],
    ['careless', 0.98],
    ['typo', 0.9],
  ] as const)('%s addresses are within 50 m', async (style, share) => {
    const hits: boolean[] = [];
    for (const [seed, address] of addresses.entries()) {
      for (const typed of typings(address, style, seed)) {
        const best = await geocode({ addresses: region.addresses, cities }, typed);
        hits.push(isAtDoor(best, address));
      }
    }
    expect(shareOf(hits)).toBeGreaterThanOrEqual(share);
  });

  test('walks are as long as the reference', () => {
    const hits = walks.map((walk) => isAsLong(region.walk(walk.from, walk.to), walk));
    expect(shareOf(hits)).toBeGreaterThanOrEqual(0.95);
  });
});
