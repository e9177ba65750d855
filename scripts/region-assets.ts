import { copyFile, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glyphFolder, openRegion, RegionError, worldGeoJson } from '@breakfast/region';

/** Fills `target` with the map's files and a module that lists them. Gives the region's name. */
export async function copyRegionAssets(regionDir: string, target: string): Promise<string> {
  const region = openRegion(regionDir);
  if (!region) {
    throw new RegionError(
      `No region is built in ${regionDir}. Build one with "npm run region", or pass --demo.`,
    );
  }
  await rm(target, { recursive: true, force: true });
  await mkdir(target, { recursive: true });
  await copyFile(region.tilesFile, join(target, 'region.pmtiles'));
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
    `  bounds: ${JSON.stringify(region.info.bounds)},`,
    `  tiles: require('./region.pmtiles'),`,
    `  world: require('./world.geojson'),`,
    '  glyphs: {',
    ...ranges.map((range) => `    '${range}': require('./${assetOf(range)}'),`),
    '  },',
    '};',
  ];
  await writeFile(join(target, 'index.js'), `${lines.join('\n')}\n`);
  return region.info.name;
}
