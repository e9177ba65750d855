import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { TILE_LAYERS, TILE_ZOOMS } from '@breakfast/contract';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { tileIdToZxy, zxyToTileId } from 'pmtiles';
import { expect, test } from 'vitest';
import { worldGeoJson } from '../src';
import { tileOf, type Bounds } from '../src/cells';
import { cutArchive } from '../src/tiles/cut-archive';
import { writeArchive } from '../src/tiles/pmtiles';
import { openArchive } from './support/tile-reader';
import { temporaryFolder, Town } from './support/town';

const town = new Town({ lat: 44.2226, lon: 12.03 });
town.node([0, 0], { place: 'city', name: 'Forlì' });
town.way(
  [
    [0, 0],
    [90, 0],
  ],
  { highway: 'primary', name: 'Corso Grande' },
);
town.way(
  [
    [0, 0],
    [0, 90],
  ],
  { highway: 'footway' },
);
town.way(
  [
    [0, 95],
    [90, 95],
  ],
  { waterway: 'stream' },
);
town.way(
  [
    [0, 5],
    [90, 5],
  ],
  { railway: 'rail' },
);
town.node([45, 5], { railway: 'station', name: 'Forlì' });
town.square([10, 10], 10, { building: 'yes' });
town.square([10, 30], 10, { leisure: 'park' });
const shores = [
  town.way([
    [40, 40],
    [80, 40],
    [80, 80],
  ]),
  town.way([
    [40, 40],
    [40, 80],
    [80, 80],
  ]),
];
town.relation(
  [
    ...shores.map((ref) => ({ type: 'way' as const, ref, role: 'outer' })),
    { type: 'way', ref: town.square([50, 50], 10), role: 'inner' },
  ],
  { type: 'multipolygon', natural: 'water' },
);
const { info, tilesFile } = await town.build();
const archive = openArchive(readFileSync(tilesFile));

async function layersAt(zoom: number) {
  const tile = await archive.getZxy(zoom, ...tileOf(info.lon, info.lat, zoom));
  return new VectorTile(new PbfReader(tile!.data)).layers;
}

test('the header has the zooms and the bounds', async () => {
  expect(await archive.getHeader()).toMatchObject({
    minZoom: TILE_ZOOMS.min,
    maxZoom: TILE_ZOOMS.max,
    minLon: info.bounds[0],
    maxLat: info.bounds[3],
  });
});

test('the closest tile has every layer, with kinds, names and islands', async () => {
  const layers = await layersAt(TILE_ZOOMS.max);
  expect(Object.keys(layers).sort()).toEqual([...TILE_LAYERS].sort());
  const streets = [0, 1].map((index) => ({ ...layers.streets!.feature(index).properties }));
  expect(streets).toContainEqual({ kind: 'major', name: 'Corso Grande' });
  expect(streets).toContainEqual({ kind: 'path' });
  expect(layers.water!.feature(0).loadGeometry()).toHaveLength(2);
});

test('a far tile leaves out the detail', async () => {
  const layers = await layersAt(11);
  expect(layers.buildings).toBeUndefined();
  expect(layers.streets).toHaveLength(1);
});

test('an archive too long for one directory reads back', async () => {
  const first = zxyToTileId(12, 0, 0);
  const ids = Array.from({ length: 4500 }, (_, index) => first + 3 * index);
  const file = join(temporaryFolder(), 'large.pmtiles');
  const tiles = ids.map((id) => ({ id, length: gzipSync(`${id}`).length }));
  await writeArchive(file, info, tiles, ({ id }) => gzipSync(`${id}`));
  const large = openArchive(readFileSync(file));
  for (const id of ids.filter((_, index) => index % 500 === 0 || index % 500 === 499)) {
    const tile = await large.getZxy(...tileIdToZxy(id));
    expect(Buffer.from(tile!.data).toString()).toBe(`${id}`);
  }
  expect(await large.getZxy(...tileIdToZxy(first + 1))).toBeUndefined();
});

test('no country is smeared across the antimeridian', async () => {
  const { features } = JSON.parse(await worldGeoJson());
  const rings: number[][][] = features.flatMap(({ geometry }) => geometry.coordinates.flat());
  const jumps = rings.flatMap((ring) =>
    ring.filter(
      ([lon, lat], index) => lat !== -90 && Math.abs(lon - (ring[index - 1]?.[0] ?? lon)) > 90,
    ),
  );
  expect(rings.length).toBeGreaterThan(1000);
  expect(jumps).toEqual([]);
});

test('the sea beside a coastline is water', async () => {
  const port = new Town();
  port.node([0, 300], { place: 'town', name: 'Porto' });
  port.way(
    [
      [-500, 0],
      [500, 0],
    ],
    { natural: 'coastline' },
  );
  const region = await port.build();
  const { lon, lat } = port.at([0, 0]);
  const tile = await openArchive(readFileSync(region.tilesFile)).getZxy(
    TILE_ZOOMS.max,
    ...tileOf(lon, lat, TILE_ZOOMS.max),
  );
  expect(new VectorTile(new PbfReader(tile!.data)).layers.water).toHaveLength(1);
});

test("an area's archive has that area's tiles, unchanged, and no others", async () => {
  const twins = new Town();
  const spots = [twins.at([0, 0]), twins.at([30_000, 0])];
  twins.street('Via Qui', [0, 0]);
  twins.street('Via Lontana', [30_000, 0]);
  const region = await twins.build();
  const { lat, lon } = spots[0]!;
  const area: Bounds = [lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01];
  const file = join(temporaryFolder(), 'area.pmtiles');
  await cutArchive(region.tilesFile, file, region.info, area);
  const tilesIn = (path: string) =>
    Promise.all(
      spots.map(({ lat, lon }) =>
        openArchive(readFileSync(path)).getZxy(14, ...tileOf(lon, lat, 14)),
      ),
    );
  const [whole, cut] = [await tilesIn(region.tilesFile), await tilesIn(file)];
  expect(whole).not.toContain(undefined);
  expect(Buffer.from(cut[0]!.data)).toEqual(Buffer.from(whole[0]!.data));
  expect(cut[1]).toBeUndefined();
});
