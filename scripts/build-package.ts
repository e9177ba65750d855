// Builds what the package holds: the program as a bundle, and the browser app.
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { buildWebAppIfStale } from '../apps/server/src/web-app/build';
import { packData } from '../packages/region/src/pack-data';

const root = fileURLToPath(new URL('..', import.meta.url));
const outdir = join(root, 'apps/server/dist');
const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')) as {
  dependencies: Record<string, string>;
};

rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints: [
    'apps/server/src/main.ts',
    'apps/server/src/disk/disk-worker.js',
    'packages/region/src/build/build-thread.ts',
    'packages/region/src/search-thread.ts',
  ],
  entryNames: '[name]',
  outdir,
  bundle: true,
  // Keeps each subcommand's code apart. Every piece stays in `outdir`, whose depth settings.ts relies on.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  external: Object.keys(dependencies),
});
packData(outdir);
await buildWebAppIfStale();
