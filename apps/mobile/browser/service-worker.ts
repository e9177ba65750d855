import { join } from 'node:path';
import type { Metafile } from 'esbuild';
import { generateSW } from 'workbox-build';
import { CUSTOMER_AREAS } from '../lib/screens';
import { withImports } from './chunks';
import { LOADER } from './classic-scripts';
import { BASE, DIST } from './folders';

/** Keeps the customer's screens from the first visit, and other files once they are used. No API answer. */
export async function writeServiceWorker(metafile: Metafile): Promise<void> {
  const sources = ['index.ts', ...CUSTOMER_AREAS.map((area) => `app/${area}/index.ts`)];
  const entries = Object.entries(metafile.outputs)
    .filter(([, { entryPoint = '' }]) => sources.includes(entryPoint))
    .map(([file]) => file);
  const kept = [LOADER, ...withImports(metafile, entries)].map((file) =>
    file.replace(/^dist\//, ''),
  );

  await generateSW({
    swDest: join(DIST, 'service-worker.js'),
    globDirectory: DIST,
    globPatterns: ['index.html', 'favicon.png', 'manifest.json', 'assets/index-*.css', ...kept],
    modifyURLPrefix: { '': `${BASE}/` },
    // A file's name holds a hash of its content, so a page never gets a file of another release.
    dontCacheBustURLsMatching: /assets\//,
    navigateFallback: `${BASE}/index.html`,
    runtimeCaching: [
      {
        urlPattern: new RegExp(`${BASE}/assets/`),
        handler: 'CacheFirst',
        options: { cacheName: 'on-demand', expiration: { maxEntries: 100 } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
}
