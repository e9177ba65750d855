import { randomUUID } from 'node:crypto';
import { fsyncSync, readFileSync, statSync } from 'node:fs';
import { mkdir, readdir, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { RegionInfo } from '@breakfast/contract';
import { regionSchema } from '@breakfast/contract/schemas';
import * as z from 'zod';
import type { Settlement } from './addresses/settlements';
import type { PackedSurroundings } from './addresses/surroundings';
import type { Cell } from './cells';
import { withFile } from './files';
import { RegionError } from './region-error';
import type { Slot } from './shelf';
import type { PackedPaths } from './walking/build-paths';

/** Raise it whenever a file's layout changes. */
const FORMAT = 6;
const MANIFEST = 'region.json';
const BUILD_FOLDER = /^build-[0-9a-f-]{36}$/;
/** A build under way, with the id of its process. */
const DRAFT_FOLDER = /^draft-(\d+)-[0-9a-f-]{36}$/;
const MEGABYTE = 2 ** 20;

export const REGION_FILES = {
  tiles: 'region.pmtiles',
  shelf: 'shelf.bin',
  pieces: 'pieces.bin',
  directory: 'directory.bin',
} as const;
export type RegionPart = keyof typeof REGION_FILES;

export interface ShelvedPiece {
  cell: Cell;
  paths: Slot<PackedPaths>;
  surroundings: Slot<PackedSurroundings>;
}

export interface PieceIndex {
  pieces: ShelvedPiece[];
  settlements: Settlement[];
}

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  folder: z.string().regex(BUILD_FOLDER),
  info: regionSchema,
});
type Manifest = z.output<typeof manifestSchema>;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

async function removeFrom(directory: string, isLitter: (name: string) => boolean): Promise<void> {
  for (const name of (await readdir(directory)).filter(isLitter)) {
    await rm(join(directory, name), { recursive: true, force: true });
  }
}

async function requireDisk(directory: string, bytes: number): Promise<void> {
  const { bavail, bsize } = await statfs(directory);
  if (bavail * bsize >= bytes) return;
  throw new RegionError(
    `The build needs ${Math.ceil(bytes / MEGABYTE)} MB of disk, and ${directory} has ${Math.floor((bavail * bsize) / MEGABYTE)} MB free.`,
  );
}

/** Whether a name in the region's directory is a build under way, which a copy leaves out. */
export function isDraft(name: string): boolean {
  return DRAFT_FOLDER.test(name);
}

/** Each build has a folder of its own, and one rename of the manifest makes it the current one. */
export async function replaceRegion(
  directory: string,
  diskBytes: number,
  build: (folder: string, scratch: string) => Promise<RegionInfo>,
): Promise<RegionInfo> {
  const id = randomUUID();
  const folder = `build-${id}`;
  const draft = join(directory, `draft-${process.pid}-${id}`);
  const scratch = join(draft, 'scratch');
  let unfinished = draft;
  try {
    await mkdir(directory, { recursive: true });
    // A build that was killed outright could not clear its own. In a container it had this one's id.
    await removeFrom(directory, (name) => {
      const pid = Number(DRAFT_FOLDER.exec(name)?.[1]);
      return pid > 0 && (pid === process.pid || !isRunning(pid));
    });
    await requireDisk(directory, diskBytes);
    await mkdir(scratch, { recursive: true });
    const info = await build(draft, scratch);
    await rm(scratch, { recursive: true });
    await writeFile(
      join(draft, MANIFEST),
      JSON.stringify({ format: FORMAT, folder, info } satisfies Manifest),
    );
    for (const name of await readdir(draft)) withFile(join(draft, name), 'r+', fsyncSync);
    await rename(draft, (unfinished = join(directory, folder)));
    await rename(join(directory, folder, MANIFEST), join(directory, MANIFEST));
    unfinished = draft;
    await removeFrom(directory, (name) => name !== folder && BUILD_FOLDER.test(name));
    return info;
  } catch (error) {
    for (const path of [draft, unfinished])
      await rm(path, { recursive: true, force: true }).catch(() => {});
    const { syscall, code } = error as NodeJS.ErrnoException;
    if (!syscall) throw error;
    throw new RegionError(`Cannot write to ${directory} (${code}).`, { cause: error });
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
