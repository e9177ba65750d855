import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Region } from '../src';
import { osmBlocks } from './support/osm-file';
import { drawnIn } from './support/tile-reader';
import { regionOf, Town, type Spot } from './support/town';

const NAMES = ['Via Roma', 'Via dei Bottai - Bindergasse', 'Corso Italia', 'Via IV Novembre'];
const TOWNS = [undefined, 'Forlì', 'Borgo Alto'];
const TINY = { pieceBytes: 1, bookZoom: 16 };
const BLOCKS = 8;

/** Corners about 300 m apart, but never evenly, so that no two walks are equally long. */
function cornerAt([column, row]: number[]): Spot {
  return [
    300 * column! + ((row! * 37 + column! ** 2 * 11) % 83),
    300 * row! + ((column! * 53 + row! ** 2 * 7) % 71),
  ];
}

const corner = fc.tuple(fc.nat(BLOCKS), fc.nat(BLOCKS));
const spot = fc.tuple(fc.nat(300 * BLOCKS), fc.nat(300 * BLOCKS));
const street = fc.record({
  start: corner,
  turns: fc.array(fc.constantFrom([0, 1], [1, 0], [0, -1], [-1, 0]), {
    minLength: 2,
    maxLength: 12,
  }),
  name: fc.constantFrom(...NAMES),
  town: fc.constantFrom(...TOWNS),
});
const plan = fc.record({
  streets: fc.array(street, { minLength: 8, maxLength: 16 }),
  gates: fc.array(corner, { maxLength: 3 }),
  squares: fc.array(corner, { maxLength: 3 }),
  cafes: fc.array(spot, { maxLength: 6 }),
  parks: fc.array(spot, { maxLength: 3 }),
});
type Plan = typeof plan extends fc.Arbitrary<infer Value> ? Value : never;

function draw({ streets, gates, squares, cafes, parks }: Plan) {
  const town = new Town();
  const addresses: string[] = [];
  town.node([0, 0], { place: 'town', name: 'Forlì' });
  town.node([2400, 2400], { place: 'village', name: 'Borgo Alto' });
  town.way(
    [
      [-900, -900],
      [1200, -700],
      [3300, -900],
    ],
    { highway: 'motorway' },
  );
  for (const gate of gates) town.node(cornerAt(gate), { barrier: 'gate', access: 'private' });
  streets.forEach(({ start, turns, name, town: city }, index) => {
    let at: number[] = start;
    const spots = [
      cornerAt(at),
      ...turns.map((turn) => cornerAt((at = [at[0]! + turn[0], at[1]! + turn[1]]))),
    ];
    town.way(spots, { highway: 'residential', name });
    spots.forEach(([east, north], door) => {
      const number = String(20 * index + door + 1);
      const known = city ? { 'addr:city': city } : {};
      const written = door % 2 === 0 ? name : name.split(' - ').at(-1)!;
      town.node([east + 9 + index, north + 14 + door], {
        'addr:street': written,
        'addr:housenumber': number,
        ...known,
      });
      if (door % 4 === 0) addresses.push(`${written} ${number}${city ? `, ${city}` : ''}`);
    });
  });
  for (const [column, row] of squares) {
    const ring = [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
      [0, 0],
    ].map(([east, north]) => cornerAt([column + east!, row + north!]));
    town.way(ring, { highway: 'pedestrian', area: 'yes' });
  }
  cafes.forEach(([east, north], index) => {
    const tags = { amenity: 'cafe', name: `Bar ${'ABCDEF'[index]}` };
    town.node([east + 0.5, north + 0.5], tags);
    town.square([east - 10.5, north - 4.5], 15, { ...tags, building: 'yes' });
  });
  for (const [east, north] of parks)
    town.square([east + 0.25, north + 0.25], 900, { leisure: 'park' });
  return { town, addresses };
}

async function answersOf(region: Region, town: Town, addresses: string[], spots: Spot[]) {
  const points = spots.map((one) => town.at(one));
  return {
    info: { ...region.info, builtAt: 0 },
    drawn: [await drawnIn(region, 14), await drawnIn(region, 12)],
    cafes: region.businesses.toSorted((a, b) => a.osmId.localeCompare(b.osmId)),
    found: [...addresses, ...NAMES].map(
      (text) => region.addresses.search(text, points[0])[0]?.place,
    ),
    beside: points.map((point) => region.addresses.at(point)),
    walks: points.map((point, at) => region.walk(points.at(at - 1)!, point)),
  };
}

const spots = fc.array(spot, { minLength: 25, maxLength: 25 });

test('tiny pieces give the same map, cafés, addresses and walks as one piece', async () => {
  const seen = { walks: 0, doors: 0 };
  await fc.assert(
    fc.asyncProperty(plan, spots, async (planned, asked) => {
      const { town, addresses } = draw(planned);
      const file = town.save();
      const whole = await answersOf(await regionOf(file), town, addresses, asked);
      expect(await answersOf(await regionOf(file, TINY), town, addresses, asked)).toEqual(whole);
      seen.walks += whole.walks.filter((walk) => walk && walk.meters > 1000).length;
      seen.doors += whole.found.filter((place) => place?.precision === 'address').length;
    }),
    { numRuns: 10, endOnFailure: true },
  );
  expect(seen.walks).toBeGreaterThan(0);
  expect(seen.doors).toBeGreaterThan(100);
});

test('two extracts that overlap, with their ways cut at their edges, give the same as one', () =>
  fc.assert(
    fc.asyncProperty(plan, spots, async (planned, asked) => {
      const { town, addresses } = draw(planned);
      const extractOf = (isInside: (lon: number) => boolean) => {
        const nodes = town.elements.filter((one) => one.type === 'node' && isInside(one.lon));
        const ids = new Set(nodes.map(({ id }) => id));
        const ways = town.elements.filter(
          (one) => one.type === 'way' && one.refs.some((id) => ids.has(id)),
        );
        return town.save(Buffer.concat(osmBlocks([...nodes, ...ways])));
      };
      const halves = [
        extractOf((lon) => lon < town.at([1500, 0]).lon),
        extractOf((lon) => lon > town.at([900, 0]).lon),
      ];
      expect(await answersOf(await regionOf(halves), town, addresses, asked)).toEqual(
        await answersOf(await regionOf(town.save()), town, addresses, asked),
      );
    }),
    { numRuns: 5, endOnFailure: true },
  ));

test('several threads give the same as one', async () => {
  const [[planned, asked]] = fc.sample(fc.tuple(plan, spots), 1) as [[Plan, Spot[]]];
  const { town, addresses } = draw(planned);
  const file = town.save();
  expect(
    await answersOf(await regionOf(file, { ...TINY, threads: 2 }), town, addresses, asked),
  ).toEqual(await answersOf(await regionOf(file), town, addresses, asked));
});
