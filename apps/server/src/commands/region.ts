import { buildRegion } from '@breakfast/region';
import { loadCities } from '../places/atlas';
import type { Settings } from '../settings';

export async function buildRegionFrom(settings: Settings, source: string): Promise<void> {
  const seconds = (): string => `${(performance.now() / 1000).toFixed(1)} s`;
  const onProgress = (step: string): void => console.log(`${seconds().padStart(8)}  ${step}`);
  const { name } = await buildRegion({ source, directory: settings.regionDir, onProgress });
  // Spares the running service the work, and its first search the wait.
  onProgress("Preparing the world's cities");
  await loadCities(settings);
  console.log(`Built ${name} in ${seconds()}. Import its cafés with the "listings" command.`);
}
