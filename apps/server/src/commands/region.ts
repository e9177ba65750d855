import { buildRegion } from '@breakfast/region';
import { OperatorError } from '../operator-error';
import { loadCities } from '../places/city-index';
import type { Settings } from '../settings';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export async function buildRegionFrom(settings: Settings, source: string[]): Promise<void> {
  const seconds = (): string => `${(performance.now() / 1000).toFixed(1)} s`;
  const onProgress = (line: string): void => console.log(`${seconds().padStart(8)}  ${line}`);
  const stopped = new AbortController();
  const stop = (): void =>
    stopped.abort(new OperatorError('Stopped. The region is as it was before.'));
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  const { name, towns } = await buildRegion({
    source,
    directory: settings.regionDir,
    onProgress,
    signal: stopped.signal,
  }).finally(() => STOP_SIGNALS.forEach((signal) => process.off(signal, stop)));
  // Spares the running service the work, and its first search the wait.
  onProgress("Preparing the world's cities");
  await loadCities(settings);
  const others = towns.length > 1 ? ' and the other towns' : '';
  console.log(
    `Built ${name}${others} in ${seconds()}. Import its cafés with the "listings" command.`,
  );
}
