// Copies a region's map into the phone app: npm run bundle-region -- [--demo]
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildRegion, MONTEVIDEO, RegionError } from '@breakfast/region';
import { Command } from 'commander';
import { APP_PROJECT_DIR, readSettings } from '../apps/server/src/settings';
import { copyRegionAssets } from './region-assets';

const TARGET = join(APP_PROJECT_DIR, 'assets', 'region');

async function copyDemoCity(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'breakfast-region-'));
  try {
    await buildRegion({ source: MONTEVIDEO, directory });
    return await copyRegionAssets(directory, TARGET);
  } finally {
    await rm(directory, { recursive: true });
  }
}

const command = new Command('bundle-region')
  .description('Copies the map of $DATA_DIR/region into the phone app.')
  .option('--demo', "the demo's city instead")
  .parse();

try {
  const name = command.opts().demo
    ? await copyDemoCity()
    : await copyRegionAssets(readSettings(process.env).regionDir, TARGET);
  console.log(`The next phone build carries the map of ${name}.`);
} catch (error) {
  if (!(error instanceof RegionError)) throw error;
  command.error(error.message);
}
