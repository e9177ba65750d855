import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { RegionInfo } from '@breakfast/contract';
import { regionSchema } from '@breakfast/contract/schemas';
import { z } from 'zod';
import { RegionError } from './region-error';

/** Raise it whenever a file's layout changes. */
const FORMAT = 4;
const MANIFEST = 'region.json';
const BUILD_FOLDER = /^build-[0-9a-f-]{36}$/;

export const REGION_FILES = {
  tiles: 'region.pmtiles',
  businesses: 'businesses.json',
  addresses: 'addresses.bin',
  walking: 'walking.bin',
} as const;
export type RegionPart = keyof typeof REGION_FILES;

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  folder: z.string().regex(BUILD_FOLDER),
  info: regionSchema,
});
type Manifest = z.output<typeof manifestSchema>;

/** Each build has a folder of its own, and one rename of the manifest makes it the current one. */
export async function saveRegion(
  directory: string,
  info: RegionInfo,
  parts: Record<RegionPart, Uint8Array | string>,
): Promise<void> {
  const folder = `build-${randomUUID()}`;
  const manifest: Manifest = { format: FORMAT, folder, info };
  const write = (name: string, data: Uint8Array | string): Promise<void> =>
    writeFile(join(directory, folder, name), data, { flush: true });
  const remove = (name: string): Promise<void> =>
    rm(join(directory, name), { recursive: true, force: true });

  await mkdir(join(directory, folder), { recursive: true });
  try {
    for (const [part, data] of Object.entries(parts)) {
      await write(REGION_FILES[part as RegionPart], data);
    }
    await write(MANIFEST, JSON.stringify(manifest));
    await rename(join(directory, folder, MANIFEST), join(directory, MANIFEST));
  } catch (error) {
    await remove(folder);
    throw error;
  }
  for (const name of await readdir(directory)) {
    if (name !== folder && BUILD_FOLDER.test(name)) await remove(name);
  }
}

/** Tells one manifest from the next without reading it, which every request would pay for. */
export function manifestStamp(directory: string): string | undefined {
  try {
    const stats = statSync(join(directory, MANIFEST), { throwIfNoEntry: false });
    return stats && `${stats.ino} ${stats.ctimeMs} ${stats.size}`;
  } catch (error) {
    throw unusable(directory, error);
  }
}

export function readManifest(directory: string): Manifest {
  try {
    return manifestSchema.parse(JSON.parse(readFileSync(join(directory, MANIFEST), 'utf8')));
  } catch (error) {
    throw unusable(directory, error);
  }
}

export function unusable(directory: string, cause: unknown): RegionError {
  return new RegionError(
    `The region in ${directory} is damaged or from another release. Build it again with the "region" command.`,
    { cause },
  );
}
