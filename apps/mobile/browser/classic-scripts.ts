// Chromium reuses a classic script's compiled code from the last start, but compiles a module anew.
import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { transform } from 'esbuild';
import { rollup } from 'rollup';
import { PROJECT } from './folders';

const require = createRequire(import.meta.url);
const { version } = require('systemjs/package.json') as { version: string };

export const LOADER = `dist/assets/systemjs-${version}.js`;

export function writeLoader(): Promise<void> {
  return copyFile(require.resolve('systemjs/dist/s.min.js'), join(PROJECT, LOADER));
}

export async function toClassicScript(moduleCode: string, target: string[]): Promise<string> {
  const bundle = await rollup({
    input: 'module',
    external: (_, importer) => importer !== undefined,
    makeAbsoluteExternalsRelative: false,
    treeshake: false,
    logLevel: 'silent',
    plugins: [{ name: 'given', resolveId: (id) => id, load: () => moduleCode }],
  });
  const { output } = await bundle.generate({ format: 'system' });
  return (await transform(output[0].code, { minify: true, target })).code;
}
