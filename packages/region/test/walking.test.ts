import polyline from '@mapbox/polyline';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { OsmTags } from '../src/map-object';
import { Town, type Spot } from './support/town';

const ROAD = { highway: 'residential' };

async function walkIn(town: Town, from: Spot, to: Spot) {
  return (await town.build()).walk(town.at(from), town.at(to));
}

/** 600 m by road between two ends that are 40 m apart. */
function hairpin() {
  const town = new Town();
  town.way(
    [
      [0, 0],
      [280, 0],
      [280, 40],
      [0, 40],
    ],
    ROAD,
  );
  return town;
}

test('a square that is the only link is crossed', async () => {
  const town = new Town();
  town.way(
    [
      [-300, 0],
      [0, 0],
    ],
    ROAD,
  );
  town.square([0, 0], 60, { highway: 'pedestrian', area: 'yes' });
  town.way(
    [
      [60, 60],
      [360, 60],
    ],
    ROAD,
  );
  expect(await walkIn(town, [0, 0], [60, 60])).toMatchObject({ meters: 85, minutes: 2 });
});

test('a fountain in the square is walked around', async () => {
  const town = new Town();
  town.way(
    [
      [-300, 0],
      [0, 0],
    ],
    ROAD,
  );
  town.way(
    [
      [60, 60],
      [360, 60],
    ],
    ROAD,
  );
  const members = [
    { type: 'way' as const, ref: town.square([0, 0], 60), role: 'outer' },
    { type: 'way' as const, ref: town.square([25, 20], 15), role: 'inner' },
  ];
  town.relation(members, { type: 'multipolygon', highway: 'pedestrian' });
  expect(await walkIn(town, [0, 0], [60, 60])).toMatchObject({ meters: 120 });
});

test.each<[OsmTags, number]>([
  [{ highway: 'steps' }, 40],
  [{ highway: 'residential', oneway: 'yes' }, 40],
  [{ highway: 'service', access: 'private', foot: 'yes' }, 40],
  [{ highway: 'service', access: 'private' }, 600],
  [{ highway: 'cycleway', foot: 'no' }, 600],
  [{ highway: 'primary', foot: 'use_sidepath' }, 600],
  [{ highway: 'motorway' }, 600],
  [{ highway: 'trunk', motorroad: 'yes' }, 600],
  [{ highway: 'construction', foot: 'yes' }, 600],
])('with a shortcut tagged %o the walk is %i m', async (tags, meters) => {
  const town = hairpin();
  town.way(
    [
      [0, 40],
      [0, 0],
    ],
    tags,
  );
  const minutes = meters === 40 ? 1 : 8;
  expect(await walkIn(town, [0, 0], [0, 40])).toMatchObject({ meters, minutes });
});

test('a private gate closes a path, and a missing node breaks it', async () => {
  const [gated, broken] = [hairpin(), hairpin()];
  gated.node([0, 20], { barrier: 'gate', access: 'private' });
  gated.way(
    [
      [0, 0],
      [0, 20],
      [0, 40],
    ],
    { highway: 'footway' },
  );
  broken.way([[0, 0], null, [0, 40]], { highway: 'footway' });
  for (const town of [gated, broken]) {
    expect(await walkIn(town, [0, 0], [0, 40])).toMatchObject({ meters: 600 });
  }
});

test.each([50, 900])(
  'nobody is stranded on %i m of path that is joined to nothing',
  async (length) => {
    const town = hairpin();
    town.way(
      [
        [100, -60],
        [100, -60 - length],
      ],
      { highway: 'footway' },
    );
    town.way(
      [
        [0, 0],
        [-900, 0],
      ],
      ROAD,
    );
    expect(await walkIn(town, [100, -62], [-800, 0])).toMatchObject({
      meters: 962,
      offPath: { start: 62, end: 0 },
    });
  },
);

test('far from any path there is no route', async () => {
  expect(await walkIn(hairpin(), [0, 0], [0, 400])).toBeNull();
  const pathless = new Town();
  pathless.node([0, 0], { amenity: 'cafe', name: 'Solo' });
  expect(await walkIn(pathless, [0, 0], [0, 0])).toBeNull();
});

test('the line runs between the nearest points of the street', async () => {
  const town = hairpin();
  const walk = await walkIn(town, [50, -9], [150, -9]);
  const rounded = (spot: Spot) =>
    Object.values(town.at(spot)).map((value) => Number(value.toFixed(5)));
  expect(polyline.decode(walk!.polyline)).toEqual([rounded([50, 0]), rounded([150, 0])]);
});

test('on a grid, every walk is as long as the blocks between its ends', async () => {
  const town = new Town();
  const steps = [0, 100, 200, 300, 400, 500];
  for (const fixed of steps) {
    town.way(
      steps.map((along) => [along, fixed]),
      ROAD,
    );
    town.way(
      steps.map((along) => [fixed, along]),
      ROAD,
    );
  }
  const region = await town.build();
  const anywhere = fc.integer({ min: 0, max: 500 });
  const street = fc.constantFrom(...steps);
  fc.assert(
    fc.property(anywhere, street, street, anywhere, (x1, y1, x2, y2) => {
      const walk = region.walk(town.at([x1, y1]), town.at([x2, y2]));
      expect(walk!.meters).toBe(Math.abs(x1 - x2) + Math.abs(y1 - y2));
    }),
  );
});

test('a door nearer to a pavement that joins far away still walks along its street', async () => {
  const town = new Town();
  town.way(
    [
      [-600, 0],
      [0, 0],
      [300, 0],
    ],
    ROAD,
  );
  town.way(
    [
      [-20, 8],
      [300, 8],
      [300, 0],
    ],
    { highway: 'footway', footway: 'sidewalk' },
  );
  const region = await town.build();
  const [door, far] = [town.at([0, 5]), town.at([-100, 0])];
  expect(region.walk(door, far)).toMatchObject({ meters: 105, offPath: { start: 5, end: 0 } });
  expect(region.walk(far, door)).toMatchObject({ meters: 105, offPath: { start: 0, end: 5 } });
});

test('the stretch from the last path to a venue counts', async () => {
  expect(await walkIn(hairpin(), [100, 0], [110, -200])).toMatchObject({
    meters: 210,
    minutes: 3,
    offPath: { start: 0, end: 200 },
  });
});

test('a walk goes up to 25 km', async () => {
  const town = new Town();
  town.way(
    Array.from({ length: 2700 }, (_, step): Spot => [0, 10 * step]),
    ROAD,
  );
  town.way(
    [
      [-50, 100],
      [-50, 200],
    ],
    { highway: 'footway' },
  );
  const region = await town.build();
  // The footway is nearer, but joined to nothing.
  expect(region.walk(town.at([0, 25_000]), town.at([-45, 150]))).toMatchObject({ meters: 24_895 });
  expect(region.walk(town.at([0, 0]), town.at([0, 25_100]))).toBeNull();
});
