import { copyFile, mkdir, mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { foldText, type RegionInfo } from '@breakfast/contract';
import {
  cutArchive,
  glyphFolder,
  openRegion,
  overlap,
  pointBox,
  RegionError,
  widened,
  worldGeoJson,
  type Bounds,
} from '@breakfast/region';

/** More would make the app too large for the stores. */
const MAX_TILE_MEGABYTES = 100;
const TOWN_REACH_METERS = 10_000;

/** `area` is a town's name, or west, south, east and north. */
function boundsOf(area: string, { towns, areas, bounds }: RegionInfo): Bounds {
  const isNamed = (name: string): boolean => foldText(name) === foldText(area);
  const town = towns.find(({ name }) => [name, ...name.split(/ - |\//)].some(isNamed));
  const box = town
    ? widened(pointBox(town), TOWN_REACH_METERS)
    : area.split(',').map(Number.parseFloat);
  const [west = NaN, south = NaN, east = NaN, north = NaN] = box;
  if (box.length !== 4 || !(west < east && south < north)) {
    throw new RegionError(
      `"${area}" is neither a town of the region nor west,south,east,north in degrees.`,
    );
  }
  if (!areas.some((covered) => overlap(covered, [west, south, east, north]))) {
    throw new RegionError(`The region has no streets in ${area}.`);
  }
  const { max, min } = Math;
  return [max(west, bounds[0]), max(south, bounds[1]), min(east, bounds[2]), min(north, bounds[3])];
}

/** Fills `target` with the map's files and a module that lists them. Gives the name of what it holds. */
export async function copyRegionAssets(
  regionDir: string,
  target: string,
  area?: string,
): Promise<string> {
  const region = openRegion(regionDir);
  if (!region) {
    throw new RegionError(
      `No region is built in ${regionDir}. Build one with "npm run region", or pass --demo.`,
    );
  }
  const { info, tilesFile } = region;
  const bounds = area === undefined ? info.bounds : boundsOf(area, info);
  // Made apart, so that a refusal leaves the earlier bundle as it was.
  const draft = await mkdtemp(join(tmpdir(), 'breakfast-tiles-'));
  try {
    const tiles = area === undefined ? tilesFile : join(draft, 'region.pmtiles');
    if (area !== undefined) await cutArchive(tilesFile, tiles, info, bounds);
    const megabytes = Math.ceil((await stat(tiles)).size / 2 ** 20);
    if (megabytes > MAX_TILE_MEGABYTES) {
      throw new RegionError(
        `That map has ${megabytes} MB, and an app takes up to ${MAX_TILE_MEGABYTES} MB. Choose a part of it with --area.`,
      );
    }
    await rm(target, { recursive: true, force: true });
    await mkdir(target, { recursive: true });
    await copyFile(tiles, join(target, 'region.pmtiles'));
  } finally {
    await rm(draft, { recursive: true });
  }
  await writeFile(join(target, 'world.geojson'), await worldGeoJson());

  // Every range goes in: one that is missing would keep a whole tile's labels from being drawn.
  const ranges = (await readdir(glyphFolder())).filter((name) => name.endsWith('.pbf'));
  // An Android resource's name loses its hyphens.
  const assetOf = (range: string): string => `glyphs_${range.replace('-', '_')}`;
  for (const range of ranges) {
    await copyFile(join(glyphFolder(), range), join(target, assetOf(range)));
  }

  // Metro bundles only what a module requires by name. Written last, so a copy cut short counts as none.
  const lines = [
    'module.exports = {',
    `  bounds: ${JSON.stringify(bounds)},`,
    `  tiles: require('./region.pmtiles'),`,
    `  world: require('./world.geojson'),`,
    '  glyphs: {',
    ...ranges.map((range) => `    '${range}': require('./${assetOf(range)}'),`),
    '  },',
    '};',
  ];
  await writeFile(join(target, 'index.js'), `${lines.join('\n')}\n`);
  return area ?? info.name;
}
