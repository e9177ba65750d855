// Writes version 3 of the format: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { open } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { TILE_LAYERS, TILE_ZOOMS, type RegionInfo } from '@breakfast/contract';
import { PbfWriter } from 'pbf';
import { Compression, TileType } from 'pmtiles';
import { item } from '../arrays';

export interface ArchiveEntry {
  id: number;
  length: number;
}

type Coverage = Pick<RegionInfo, 'name' | 'lat' | 'lon' | 'bounds'>;

const HEADER_BYTES = 127;
// Header and root directory must fit in 16 kB.
const ENTRIES_PER_DIRECTORY = 2000;
const POINTS_TO_DIRECTORY = 0;
const POINTS_TO_TILE = 1;
const TILES_PER_WRITE = 64;

function lengthOf(entries: ArchiveEntry[]): number {
  return entries.reduce((sum, { length }) => sum + length, 0);
}

/** Lists items that lie one after another, from `start` on. */
function directoryOf(entries: ArchiveEntry[], runLength: number, start: number): Buffer {
  const pbf = new PbfWriter();
  pbf.writeVarint(entries.length);
  entries.forEach(({ id }, index) => pbf.writeVarint(id - (entries[index - 1]?.id ?? 0)));
  entries.forEach(() => pbf.writeVarint(runLength));
  entries.forEach(({ length }) => pbf.writeVarint(length));
  entries.forEach((_, index) => pbf.writeVarint(index === 0 ? start + 1 : 0));
  return gzipSync(pbf.finish());
}

function directoriesOf(tiles: ArchiveEntry[]): [root: Buffer, leaves: Buffer] {
  if (tiles.length <= ENTRIES_PER_DIRECTORY) {
    return [directoryOf(tiles, POINTS_TO_TILE, 0), Buffer.alloc(0)];
  }
  const leaves: Buffer[] = [];
  const entries: ArchiveEntry[] = [];
  for (let first = 0, start = 0; first < tiles.length; first += ENTRIES_PER_DIRECTORY) {
    const listed = tiles.slice(first, first + ENTRIES_PER_DIRECTORY);
    const leaf = directoryOf(listed, POINTS_TO_TILE, start);
    leaves.push(leaf);
    entries.push({ id: item(listed, 0).id, length: leaf.length });
    start += lengthOf(listed);
  }
  return [directoryOf(entries, POINTS_TO_DIRECTORY, 0), Buffer.concat(leaves)];
}

/** All that comes before the tiles. */
function headOf(tiles: ArchiveEntry[], region: Coverage): Buffer {
  const [root, leaves] = directoriesOf(tiles);
  const metadata = {
    name: region.name,
    attribution: '© OpenStreetMap contributors',
    vector_layers: TILE_LAYERS.map((id) => ({ id, fields: {} })),
  };
  const sections = [root, gzipSync(JSON.stringify(metadata)), leaves];

  const header = Buffer.alloc(HEADER_BYTES);
  let cursor = header.write('PMTiles\x03');
  const long = (value: number): number => (cursor = header.writeBigUInt64LE(BigInt(value), cursor));
  const byte = (value: number): number => (cursor = header.writeUInt8(value, cursor));
  const degrees = (value: number): number =>
    (cursor = header.writeInt32LE(Math.round(value * 1e7), cursor));

  let start = HEADER_BYTES;
  for (const length of [...sections.map((section) => section.length), lengthOf(tiles)]) {
    [start, length].forEach(long);
    start += length;
  }
  // Addressed tiles, entries and distinct contents: no tile is shared.
  [tiles.length, tiles.length, tiles.length].forEach(long);
  const isClustered = 1;
  [isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt].forEach(byte);
  [TILE_ZOOMS.min, TILE_ZOOMS.max].forEach(byte);
  region.bounds.forEach(degrees);
  byte(TILE_ZOOMS.max);
  [region.lon, region.lat].forEach(degrees);
  return Buffer.concat([header, ...sections]);
}

/** `read` gives a tile's gzipped bytes. Only a few are in memory at a time. */
export async function writeArchive<Tile extends ArchiveEntry>(
  path: string,
  region: Coverage,
  unordered: Tile[],
  read: (tile: Tile) => Uint8Array,
): Promise<void> {
  const tiles = unordered.toSorted((a, b) => a.id - b.id);
  const file = await open(path, 'w');
  try {
    await file.writeFile(headOf(tiles, region));
    for (let first = 0; first < tiles.length; first += TILES_PER_WRITE) {
      await file.writeFile(Buffer.concat(tiles.slice(first, first + TILES_PER_WRITE).map(read)));
    }
  } finally {
    await file.close();
  }
}
