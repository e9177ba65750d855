import { join } from 'node:path';
import { Cities } from '@breakfast/region';
import type { Settings } from '../settings';

export function cacheFolder({ dataDir }: Settings): string {
  return join(dataDir, 'cache');
}

/** Builds the index of the world's cities if it is missing. */
export function loadCities(settings: Settings): Promise<Cities> {
  return Cities.load(cacheFolder(settings));
}
