// Copies a region's map into the phone app: npm run bundle-region -- [--area AREA] [--demo]
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildRegion, MONTEVIDEO, RegionError } from '@breakfast/region';
import { Command } from 'commander';
import { APP_PROJECT_DIR, readSettings } from '../apps/server/src/settings';
import { copyRegionAssets } from './region-assets';

const TARGET = join(APP_PROJECT_DIR, 'assets', 'region');

async function copyDemoCity(area?: string): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'breakfast-region-'));
  try {
    await buildRegion({ source: MONTEVIDEO, directory });
    return await copyRegionAssets(directory, TARGET, area);
  } finally {
    await rm(directory, { recursive: true });
  }
}

const command = new Command('bundle-region')
  .description('Copies the map of $DATA_DIR/region into the phone app.')
  .option('--area <area>', 'only 10 km around a town, or west,south,east,north in degrees')
  .option('--demo', "the demo's city instead")
  .parse();

try {
  const { demo, area } = command.opts<{ demo?: boolean; area?: string }>();
  const name = demo
    ? await copyDemoCity(area)
    : await copyRegionAssets(readSettings(process.env).regionDir, TARGET, area);
  console.log(`The next phone build carries the map of ${name}.`);
} catch (error) {
  if (!(error instanceof RegionError)) throw error;
  command.error(error.message);
}
