// The frame of the format: https://wiki.openstreetmap.org/wiki/PBF_Format
import { closeSync, fstatSync, openSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { readAt, withFile } from '../files';
import { RegionError } from '../region-error';
import { decodeBlock, type Block, type ElementKind } from './pbf-block';

// Both bounds are the format's own.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 2 ** 20;

/** Where a compressed block lies in its file. */
export type BlockPlace = [start: number, length: number];

export function cutOff(file: string): RegionError {
  return new RegionError(`${file} is cut off or damaged. Download it again.`);
}

function asDamage<Result>(file: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof RegionError ? error : cutOff(file);
  }
}

function withExtract<Result>(file: string, use: (handle: number, size: number) => Result): Result {
  let handle: number;
  try {
    handle = openSync(file, 'r');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new RegionError(
      `${file} ${code === 'ENOENT' ? 'does not exist' : `cannot be read (${code})`}.`,
    );
  }
  try {
    const stats = fstatSync(handle);
    if (!stats.isFile()) throw new RegionError(`${file} is not a file.`);
    return asDamage(file, () => use(handle, stats.size));
  } finally {
    closeSync(handle);
  }
}

export function sizeOfExtract(file: string): number {
  return withExtract(file, (_, size) => size);
}

function frameAt(handle: number, start: number): { type: string; place: BlockPlace } {
  const headerLength = readAt(handle, start, 4).readUInt32BE();
  if (headerLength > MAX_HEADER_BYTES) throw new RangeError('The block header is too long');
  const { type, size } = new PbfReader(readAt(handle, start + 4, headerLength)).readFields(
    (field, read, pbf) => {
      if (field === 1) read.type = pbf.readString();
      else if (field === 3) read.size = pbf.readVarint();
    },
    { type: '', size: 0 },
  );
  if (size > MAX_BLOCK_BYTES) throw new RangeError('The block is too long');
  return { type, place: [start + 4 + headerLength, size] };
}

function unpack(file: string, blob: Buffer): Buffer {
  const pbf = new PbfReader(blob);
  for (let field = pbf.nextField(); field > 0; field = pbf.nextField()) {
    if (field === 1) return Buffer.from(pbf.readBytes());
    if (field === 3) {
      return inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES, chunkSize: 2 ** 17 });
    }
    if (field >= 4 && field <= 7) {
      throw new RegionError(`${file} is not compressed with zlib. Rewrite it with "osmium cat".`);
    }
  }
  throw cutOff(file);
}

/** Reads only the blocks' headers, so a file that was cut within a block is refused at once. */
export function listBlocks(file: string): BlockPlace[] {
  return withExtract(file, (handle, size) => {
    if (!readAt(handle, 4, 28).includes('OSMHeader')) {
      throw new RegionError(`${file} is not an OpenStreetMap extract in the .osm.pbf format.`);
    }
    const places: BlockPlace[] = [];
    for (let start = 0; start < size;) {
      const { type, place } = frameAt(handle, start);
      start = place[0] + place[1];
      if (start > size || !/^OSM(Data|Header)$/.test(type)) throw cutOff(file);
      if (type === 'OSMData') places.push(place);
      else if (unpack(file, readAt(handle, ...place)).includes('HistoricalInformation')) {
        throw new RegionError(
          `${file} holds the map's history. Use an extract of the current map.`,
        );
      }
    }
    return places;
  });
}

/** Elements of other kinds are only counted. */
export function readBlock(file: string, place: BlockPlace, kinds: ElementKind[]): Block {
  return asDamage(file, () => {
    const blob = withFile(file, 'r', (handle) => readAt(handle, ...place));
    return decodeBlock(unpack(file, blob), kinds);
  });
}
