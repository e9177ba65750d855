import { closeSync, mkdirSync, openSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';
import { serialize } from 'node:v8';
import type { RegionInfo } from '@breakfast/contract';
import { BOOK_ZOOM } from '../addresses/address-book';
import { packDirectory } from '../addresses/directory';
import { distinctSettlements } from '../addresses/settlements';
import { partsOfCell, quartersOf, type Cell } from '../cells';
import { describeExtent } from '../extent';
import { readAt, sharedFile } from '../files';
import { PIECE_ZOOMS } from '../pieces';
import { RegionError } from '../region-error';
import { indexHouseStreets } from '../sources/house-streets';
import { listBlocks, sizeOfExtract } from '../sources/pbf-file';
import { readExtracts, type Extract, type SortedSources } from '../sources/read-extracts';
import { replaceRegion, REGION_FILES, type PieceIndex } from '../storage';
import { writeArchive } from '../tiles/pmtiles';
import { seaCellOf } from '../tiles/sea';
import { Crew } from './crew';
import { Progress } from './progress';
import { Spill, SPILLS } from './spill';

/** The city that comes with the program. */
export const MONTEVIDEO = { bundled: 'Montevideo' } as const;

const MEGABYTE = 2 ** 20;
export const MAX_EXTRACTS_BYTES = 3 * 2 ** 30;
/** What a build has on disk at its fullest, for each byte of its extracts. */
const DISK_PER_BYTE = 10;
/** Each may take 300 MB, and the whole build stays under 2 GB. */
const MAX_THREADS = 5;
/** Less is built sooner than threads would have started. */
const BYTES_PER_THREAD = 3 * MEGABYTE;
const BYTES_PER_HEAP = 2 * MEGABYTE;
const MAX_PIECE_BYTES = 6 * MEGABYTE;
const JOB_BYTES = 2 * MEGABYTE;

export interface BuildOptions {
  /** The paths of .osm.pbf files, or `MONTEVIDEO`. */
  source: string | string[] | typeof MONTEVIDEO;
  directory: string;
  /** Gets a line for a person as each step begins, and now and then with the time left. */
  onProgress?: (line: string) => void;
  signal?: AbortSignal;
  /** How the work is cut up, which changes no answer. */
  cutting?: { threads?: number; pieceBytes?: number; bookZoom?: number };
}

interface Workshop {
  folder: string;
  scratch: string;
  crew: Crew;
  heaps: number;
  pieceBytes: number;
  bookZoom: number;
}

async function readDemoCity({ scratch, crew }: Workshop): Promise<SortedSources> {
  const [sorted] = await crew.run('readDemoCity', [{ scratch }], () => 1);
  return { settlements: sorted?.settlements ?? [], houseStreets: indexHouseStreets([]) };
}

/** Quarters each piece that holds too much, until none does. */
async function cutPieces({ scratch, crew, pieceBytes }: Workshop): Promise<Cell[]> {
  const objects = new Spill(scratch, 'objects');
  const isTooFull = (cell: Cell): boolean =>
    objects.bytesOf(cell) > pieceBytes && partsOfCell(cell)[0] < PIECE_ZOOMS.max;
  for (let full = objects.keys().filter(isTooFull); full.length > 0;) {
    await crew.run(
      'quarterPiece',
      full.map((cell) => ({ scratch, cell })),
      ({ cell }) => objects.bytesOf(cell),
    );
    full = full.flatMap(quartersOf).filter(isTooFull);
  }
  return objects.keys();
}

/** A spill's keys in groups that are each worth a job. */
function groupsOf(spill: Spill): number[][] {
  const groups: number[][] = [];
  let bytes = Infinity;
  for (const key of spill.keys()) {
    if (bytes >= JOB_BYTES) {
      groups.push([]);
      bytes = 0;
    }
    groups.at(-1)?.push(key);
    bytes += spill.bytesOf(key);
  }
  return groups;
}

async function writeTiles({ folder, scratch, crew }: Workshop, info: RegionInfo): Promise<void> {
  const tileFile = sharedFile(join(scratch, 'joined-tiles'));
  const { areas } = info;
  const jobs = groupsOf(new Spill(scratch, 'tiles')).map((batches) => ({
    scratch,
    batches,
    areas,
    tileFile,
  }));
  const tiles = (await crew.run('joinTiles', jobs, () => 1)).flat();
  const joined = openSync(tileFile.path, 'a+');
  await writeArchive(join(folder, REGION_FILES.tiles), info, tiles, ({ start, length }) =>
    readAt(joined, start, length),
  ).finally(() => closeSync(joined));
}

async function build(workshop: Workshop, extracts: Extract[]): Promise<RegionInfo> {
  const { folder, scratch, crew, heaps, bookZoom } = workshop;
  for (const spill of SPILLS) mkdirSync(join(scratch, spill));
  const read = await (extracts.length > 0
    ? readExtracts(extracts, scratch, crew)
    : readDemoCity(workshop));
  const settlements = distinctSettlements(read.settlements);
  const settlementFile = join(scratch, 'settlements.json');
  writeFileSync(settlementFile, JSON.stringify(settlements));

  const shelf = sharedFile(join(folder, REGION_FILES.shelf));
  const objects = new Spill(scratch, 'objects');
  const common = {
    scratch,
    shelf,
    settlementFile,
    heaps,
    bookZoom,
    houseStreets: read.houseStreets,
  };
  const pieceJobs = (await cutPieces(workshop)).map((cell) => ({ ...common, cell }));
  const built = await crew.run('buildPiece', pieceJobs, ({ cell }) => objects.bytesOf(cell));
  const [first = MONTEVIDEO.bundled] = extracts.map(({ file }) => file);
  const fallbackName = basename(first).replace(/(\.osm)?\.pbf$/, '');
  const extent = describeExtent(
    built.map((one) => one.extent),
    settlements,
    fallbackName,
  );
  if (!extent) throw new RegionError(`${first} holds no map data, or is cut off.`);
  const info = { ...extent, builtAt: Date.now() };
  const index: PieceIndex = { pieces: built.map(({ piece }) => piece), settlements };
  writeFileSync(join(folder, REGION_FILES.pieces), serialize(index));

  const heapJobs = new Spill(scratch, 'sightings')
    .keys()
    .map((heap) => ({ scratch, heap, bookZoom }));
  const nameCounts = await crew.run('makeSites', heapJobs, () => 1);
  const bookJobs = groupsOf(new Spill(scratch, 'books')).map((cells) => ({
    scratch,
    cells,
    shelf,
  }));
  const books = (await crew.run('bindBooks', bookJobs, () => 1)).flat();
  writeFileSync(join(folder, REGION_FILES.directory), serialize(packDirectory(books, nameCounts)));

  const seaJobs = new Spill(scratch, 'coasts').keys().flatMap((cell) => {
    const place = seaCellOf(cell, info.areas, [info, ...settlements]);
    return place ? { scratch, ...place } : [];
  });
  await crew.run('drawSea', seaJobs, () => 1);
  await writeTiles(workshop, info);
  return info;
}

/** Replaces the region in the directory, or throws and leaves it as it was. */
export async function buildRegion(options: BuildOptions): Promise<RegionInfo> {
  const { source, directory, onProgress, signal, cutting } = options;
  const files = source === MONTEVIDEO ? [] : [...new Set([source as string | string[]].flat())];
  const bytes = files.reduce((sum, file) => sum + sizeOfExtract(file), 0);
  if (bytes > MAX_EXTRACTS_BYTES) {
    throw new RegionError(
      `The extracts have ${Math.ceil(bytes / MEGABYTE)} MB, and the most is ${MAX_EXTRACTS_BYTES / MEGABYTE} MB. Cut out a part, for example with "osmium extract".`,
    );
  }
  const extracts = files.map((file) => ({ file, blocks: listBlocks(file) }));
  const threads =
    cutting?.threads ??
    Math.max(
      1,
      Math.min(MAX_THREADS, availableParallelism(), Math.floor(bytes / BYTES_PER_THREAD)),
    );

  return replaceRegion(directory, DISK_PER_BYTE * bytes, async (folder, scratch) => {
    const crew = new Crew(threads, new Progress(onProgress), signal);
    const heaps = Math.max(threads, Math.ceil(bytes / BYTES_PER_HEAP));
    const { pieceBytes = MAX_PIECE_BYTES, bookZoom = BOOK_ZOOM } = cutting ?? {};
    try {
      const info = await build({ folder, scratch, crew, heaps, pieceBytes, bookZoom }, extracts);
      signal?.throwIfAborted();
      return info;
    } finally {
      await crew.dismiss();
    }
  });
}
