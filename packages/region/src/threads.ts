import { Piscina } from 'piscina';
import { IS_BUNDLED } from './data-files';

type PoolOptions = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

/** The modules that threads run, by the names of their own bundles in the package. */
const THREAD_ENTRIES = {
  'build-thread': './build/build-thread.ts',
  'search-thread': './search-thread.ts',
};

/** Threads that run a module's default export, from the sources or from the package's bundle. */
export function startThreads(name: keyof typeof THREAD_ENTRIES, options: PoolOptions): Piscina {
  return new Piscina({
    filename: new URL(IS_BUNDLED ? `./${name}.js` : './typescript-thread.js', import.meta.url).href,
    workerData: new URL(THREAD_ENTRIES[name], import.meta.url).href,
    execArgv: [],
    recordTiming: false,
    ...options,
  });
}
