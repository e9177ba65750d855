// Writes version 3 of the format: https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { gzipSync } from 'node:zlib';
import { TILE_LAYERS, TILE_ZOOMS, type RegionInfo } from '@breakfast/contract';
import { PbfWriter } from 'pbf';
import { Compression, TileType } from 'pmtiles';
import { item } from '../arrays';

export interface ArchiveTile {
  id: number;
  data: Buffer;
}

const HEADER_BYTES = 127;
// Header and root directory must fit in 16 kB.
const ENTRIES_PER_DIRECTORY = 2000;
const POINTS_TO_DIRECTORY = 0;
const POINTS_TO_TILE = 1;

/** Lists items that lie one after another, from `start` on. */
function directoryOf(items: ArchiveTile[], runLength: number, start: number): Buffer {
  const pbf = new PbfWriter();
  pbf.writeVarint(items.length);
  items.forEach(({ id }, index) => pbf.writeVarint(id - (items[index - 1]?.id ?? 0)));
  items.forEach(() => pbf.writeVarint(runLength));
  items.forEach(({ data }) => pbf.writeVarint(data.length));
  items.forEach((_, index) => pbf.writeVarint(index === 0 ? start + 1 : 0));
  return gzipSync(pbf.finish());
}

function directoriesOf(tiles: ArchiveTile[]): [root: Buffer, leaves: Buffer] {
  const leaves: ArchiveTile[] = [];
  for (let first = 0, start = 0; first < tiles.length; first += ENTRIES_PER_DIRECTORY) {
    const listed = tiles.slice(first, first + ENTRIES_PER_DIRECTORY);
    leaves.push({ id: item(listed, 0).id, data: directoryOf(listed, POINTS_TO_TILE, start) });
    start += listed.reduce((sum, { data }) => sum + data.length, 0);
  }
  if (leaves.length === 1) return [item(leaves, 0).data, Buffer.alloc(0)];
  return [directoryOf(leaves, POINTS_TO_DIRECTORY, 0), contentsOf(leaves)];
}

function contentsOf(items: ArchiveTile[]): Buffer {
  return Buffer.concat(items.map(({ data }) => data));
}

export function packArchive(unordered: ArchiveTile[], region: RegionInfo): Buffer {
  const tiles = unordered.toSorted((a, b) => a.id - b.id);
  const [root, leaves] = directoriesOf(tiles);
  const metadata = {
    name: region.name,
    attribution: '© OpenStreetMap contributors',
    vector_layers: TILE_LAYERS.map((id) => ({ id, fields: {} })),
  };
  const sections = [root, gzipSync(JSON.stringify(metadata)), leaves, contentsOf(tiles)];

  const header = Buffer.alloc(HEADER_BYTES);
  let cursor = header.write('PMTiles\x03');
  const long = (value: number): number => (cursor = header.writeBigUInt64LE(BigInt(value), cursor));
  const byte = (value: number): number => (cursor = header.writeUInt8(value, cursor));
  const degrees = (value: number): number =>
    (cursor = header.writeInt32LE(Math.round(value * 1e7), cursor));

  let start = HEADER_BYTES;
  for (const { length } of sections) {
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
