import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellAt } from '../src/cells';
import { ringContains, type Position } from '../src/map-object';
import { SEA_ZOOM, seaOf } from '../src/tiles/sea';
import { Town, type Spot } from './support/town';

/** A map of 4 by 4 km around its town. Each coast is written as "east,north east,north". */
async function seaAround(coasts: (string | Spot[])[]) {
  const town = new Town();
  const position = (spot: Spot): Position => [town.at(spot).lon, town.at(spot).lat];
  const ways = coasts.map((coast) =>
    (typeof coast === 'string'
      ? coast.split(' ').map((spot) => spot.split(',').map(Number) as Spot)
      : coast
    ).map(position),
  );
  const centre = town.at([0, 0]);
  const polygons = seaOf(ways, {
    cell: cellAt(centre, SEA_ZOOM),
    bounds: [...position([-2000, -2000]), ...position([2000, 2000])],
    dry: [centre],
  });
  return (spot: Spot) => {
    const { lat, lon } = town.at(spot);
    return polygons.flat().filter((ring) => ringContains(ring, [lon, lat])).length % 2 === 1;
  };
}

test('the sea is on the right of a coast, whichever way it runs and however its ways are ordered', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: 359 }),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      async (degrees, order) => {
        const [cos, sin] = [
          Math.cos((degrees * Math.PI) / 180),
          Math.sin((degrees * Math.PI) / 180),
        ];
        const turned = ([x, y]: Spot): Spot => [x * cos - y * sin, x * sin + y * cos];
        const coast = [-2400, -500, 500, 2400].map((east) => turned([east, -300]));
        const isSea = await seaAround(order.map((way) => coast.slice(way, way + 2)));
        for (const east of [-1200, 0, 1200]) {
          expect(isSea(turned([east, -1200]))).toBe(true);
          expect(isSea(turned([east, 1200]))).toBe(false);
        }
      },
    ),
    { numRuns: 40 },
  ));

test('a strait has two shores, and an island in it stays dry', async () => {
  const isSea = await seaAround([
    '-2000,-500 2000,-500',
    '2000,-1500 -2000,-1500',
    '0,-1100 200,-1100 200,-900',
    '200,-900 0,-900 0,-1100',
  ]);
  expect([-100, -700, -1000, -1300, -1800].map((north) => isSea([100, north]))).toEqual([
    false,
    true,
    false,
    true,
    false,
  ]);
});

test('a peninsula has a sea on each side', async () => {
  const isSea = await seaAround(['-2000,-500 2000,-500', '2000,500 -2000,500']);
  expect([-900, 0, 900].map((north) => isSea([0, north]))).toEqual([true, false, true]);
});

test('an island town has the sea all around', async () => {
  const isSea = await seaAround(['-500,-500 500,-500 500,500 -500,500 -500,-500']);
  expect([isSea([0, 0]), isSea([900, 0]), isSea([-1900, 1900])]).toEqual([false, true, true]);
});

test.each([
  ['a coast that is drawn backwards', ['2000,-500 -2000,-500']],
  ['two coasts that contradict each other', ['-2000,-500 2000,-500', '-2000,-1500 2000,-1500']],
  ['an islet without the mainland', ['900,900 1000,900 1000,1000 900,900']],
])('%s floods nothing', async (_, coasts) => {
  const isSea = await seaAround(coasts);
  expect([-1800, -1000, 0, 1500].filter((north) => isSea([0, north]))).toEqual([]);
});

test('a coast that runs far beyond the cell and back parts it all the same', async () => {
  const isSea = await seaAround([
    '-90000,50000 -60000,-500 0,-500',
    '0,-500 60000,-500 60000,-3000 -1000,-3000 -1000,-4000 90000,-4000',
  ]);
  expect([500, -1500, -3500, -5000].map((north) => isSea([1000, north]))).toEqual([
    false,
    true,
    false,
    true,
  ]);
});
