import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/**
 * A data file of an installed package, found the same way from the sources and from a bundle.
 * The path starts at the folder of `entry`, which is any file that the package exports.
 */
export function packageFile(entry: string, path: string): string {
  return join(dirname(createRequire(import.meta.url).resolve(entry)), path);
}
