import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { APP_PROJECT_DIR, WEB_APP_DIR } from '../settings';

const NOT_SOURCES = new Set([
  'dist',
  'node_modules',
  'test',
  'ios',
  'android',
  '.expo',
  'expo-env.d.ts',
]);
const COMPRESSIBLE = /\.(js|css|html|json|wasm)$/;

// Written last, so that a build that was cut short counts as none.
const FINISHED_MARK = join(WEB_APP_DIR, 'built');

function lastChange(path: string): number {
  const stats = statSync(path);
  if (!stats.isDirectory()) return stats.mtimeMs;
  const sources = readdirSync(path).filter(
    (name) => !NOT_SOURCES.has(name) && !name.endsWith('.tsbuildinfo'),
  );
  return Math.max(0, ...sources.map((name) => lastChange(join(path, name))));
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

/** Builds the browser app when its sources are newer. An installed package has the build and no sources. */
export async function buildWebAppIfStale(): Promise<void> {
  if (!existsSync(join(APP_PROJECT_DIR, 'app'))) return;
  const changedAt = Math.max(
    lastChange(APP_PROJECT_DIR),
    lastChange(join(APP_PROJECT_DIR, '../../packages/contract')),
  );
  if (existsSync(FINISHED_MARK) && lastChange(FINISHED_MARK) >= changedAt) return;

  console.error('Building the browser app.');
  execFileSync(process.execPath, ['--import', 'tsx', 'browser/build.ts'], {
    cwd: APP_PROJECT_DIR,
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const files = readdirSync(WEB_APP_DIR, { recursive: true, encoding: 'utf8' });
  await Promise.all(
    files
      .filter((file) => COMPRESSIBLE.test(file))
      .map((file) => precompress(join(WEB_APP_DIR, file))),
  );
  await writeFile(FINISHED_MARK, '');
}
