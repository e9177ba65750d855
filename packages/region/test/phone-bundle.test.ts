import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { copyRegionAssets } from '../../../scripts/region-assets';
import { tileOf } from '../src/cells';
import { openArchive } from './support/tile-reader';
import { temporaryFolder, Town, type Spot } from './support/town';

const SPOTS: Spot[] = [
  [0, 0],
  [40_000, 0],
];
const land = new Town();
SPOTS.forEach((spot, index) => {
  land.node(spot, { place: 'town', name: ['Forlì', 'Porto - Hafen'][index] });
  land.street('Via Roma', spot);
});
const regionDir = temporaryFolder();
await land.build(regionDir);

async function townsIn(target: string) {
  const archive = openArchive(readFileSync(join(target, 'region.pmtiles')));
  const tiles = SPOTS.map((spot) =>
    archive.getZxy(14, ...tileOf(land.at(spot).lon, land.at(spot).lat, 14)),
  );
  return (await Promise.all(tiles)).map(Boolean);
}

test.each([
  [undefined, [true, true]],
  ['forli', [true, false]],
  ['Hafen', [false, true]],
  ['12,44.2,12.1,44.3', [true, false]],
])('the area %s bundles its own towns', async (area, towns) => {
  const target = temporaryFolder();
  await copyRegionAssets(regionDir, target, area);
  expect(await townsIn(target)).toEqual(towns);
});

test.each([
  ['Atlantis', /neither a town/],
  ['12.1,44.2,12,44.3', /neither a town/],
  ['2,48,3,49', /no streets/],
])('the area %s is refused, and the earlier bundle stays', async (area, message) => {
  const target = temporaryFolder();
  await copyRegionAssets(regionDir, target);
  await expect(copyRegionAssets(regionDir, target, area)).rejects.toThrow(message);
  expect(await townsIn(target)).toEqual([true, true]);
});
