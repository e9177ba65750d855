import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Business, RegionInfo } from '@breakfast/contract';
import { readManifest, REGION_FILES, type RegionPart } from './storage';

export interface Region {
  readonly info: RegionInfo;
  /** The absolute path of the PMTiles archive. */
  readonly tilesFile: string;
  readonly businesses: Business[];
}

/** Null when none is built there. Throws a `RegionError` when it has to be built again. */
export function openRegion(directory: string): Region | null {
  const manifest = readManifest(directory);
  if (!manifest) return null;
  const fileOf = (part: RegionPart): string =>
    resolve(directory, manifest.folder, REGION_FILES[part]);
  return {
    info: manifest.info,
    tilesFile: fileOf('tiles'),
    businesses: JSON.parse(readFileSync(fileOf('businesses'), 'utf8')) as Business[],
  };
}
