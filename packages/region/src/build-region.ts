import { basename } from 'node:path';
import { serialize } from 'node:v8';
import type { RegionInfo } from '@breakfast/contract';
import { buildAddressIndex } from './addresses/build-index';
import { findBusinesses } from './businesses/find-businesses';
import { describeExtent } from './extent';
import { RegionError } from './region-error';
import { readExtract } from './sources/extract';
import { readMontevideo } from './sources/montevideo';
import { saveRegion } from './storage';
import { cutTiles } from './tiles/cut-tiles';
import { packArchive } from './tiles/pmtiles';
import { seaOf } from './tiles/sea';
import { buildWalkingGraph } from './walking/build-graph';

/** The city that comes with the npm packages. */
export const MONTEVIDEO = { bundled: 'Montevideo' } as const;

export interface BuildOptions {
  /** The path of an .osm.pbf file, or `MONTEVIDEO`. */
  source: string | typeof MONTEVIDEO;
  directory: string;
  /** Gets a line for a person as each step begins. */
  onProgress?: (step: string) => void;
}

/** Replaces the region in the directory, or throws and leaves it as it was. */
export async function buildRegion({
  source,
  directory,
  onProgress,
}: BuildOptions): Promise<RegionInfo> {
  const isFile = typeof source === 'string';
  const sourceName = isFile ? basename(source) : source.bundled;

  onProgress?.(`Reading ${sourceName}`);
  const objects = await (isFile ? readExtract(source) : readMontevideo());
  const extent = describeExtent(objects, sourceName.replace(/(\.osm)?\.pbf$/, ''));
  const info = { ...extent, builtAt: Date.now() };

  onProgress?.(`Finding cafés among ${objects.length.toLocaleString('en')} map objects`);
  const businesses = JSON.stringify(await findBusinesses(objects));

  onProgress?.('Cutting map tiles');
  const tiles = packArchive(cutTiles([...seaOf(objects, info), ...objects], info.bounds), info);

  onProgress?.('Indexing streets and house numbers');
  const addresses = serialize(buildAddressIndex(objects, info));

  onProgress?.('Joining the walking network');
  const walking = serialize(buildWalkingGraph(objects));

  onProgress?.(`Saving ${info.name}`);
  await saveRegion(directory, info, { tiles, businesses, addresses, walking }).catch(
    (error: NodeJS.ErrnoException) => {
      throw new RegionError(`Cannot write to ${directory} (${error.code}).`, { cause: error });
    },
  );
  return info;
}
