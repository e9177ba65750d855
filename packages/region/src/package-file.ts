import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** A data file of an installed package, found the same way from the sources and from a bundle. */
export function packageFile(name: string, path: string): string {
  return join(dirname(createRequire(import.meta.url).resolve(`${name}/package.json`)), path);
}
