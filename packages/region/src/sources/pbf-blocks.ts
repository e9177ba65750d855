import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import type { OsmTags } from '../map-object';
import { RegionError } from '../region-error';

const MEGABYTE = 1024 * 1024;
export const MAX_EXTRACT_MEGABYTES = 50;

// Both bounds are the format's own.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * MEGABYTE;

export interface OsmMember {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmMember[] }
);

export function cutOff(file: string): RegionError {
  return new RegionError(`${file} is cut off or damaged. Download it again.`);
}

async function readWhole(file: string): Promise<Buffer> {
  const handle = await open(file).catch((error: NodeJS.ErrnoException) => {
    const fault = error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
    throw new RegionError(`${file} ${fault}.`);
  });
  try {
    const stats = await handle.stat();
    if (!stats.isFile()) throw new RegionError(`${file} is not a file.`);
    if (stats.size > MAX_EXTRACT_MEGABYTES * MEGABYTE) {
      throw new RegionError(
        `${file} has ${Math.ceil(stats.size / MEGABYTE)} MB, and the most is ${MAX_EXTRACT_MEGABYTES} MB. Cut out one city, for example with "osmium extract".`,
      );
    }
    return await handle.readFile();
  } finally {
    await handle.close();
  }
}

interface Frame {
  type: string;
  blob: Buffer;
  end: number;
}

function frameAt(bytes: Buffer, start: number): Frame {
  const headerLength = bytes.readUInt32BE(start);
  if (headerLength > MAX_HEADER_BYTES) throw new RangeError('The block header is too long');
  const blobStart = start + 4 + headerLength;
  const header = new PbfReader(bytes.subarray(start + 4, blobStart)).readFields(
    (field, read, pbf) => {
      if (field === 1) read.type = pbf.readString();
      else if (field === 3) read.size = pbf.readVarint();
    },
    { type: '', size: 0 },
  );
  const end = blobStart + header.size;
  return { type: header.type, blob: bytes.subarray(blobStart, end), end };
}

function unpack(file: string, blob: Buffer): Buffer {
  const pbf = new PbfReader(blob);
  for (let field = pbf.nextField(); field > 0; field = pbf.nextField()) {
    if (field === 1) return Buffer.from(pbf.readBytes());
    if (field === 3) return inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
    if (field >= 4 && field <= 7) {
      throw new RegionError(`${file} is not compressed with zlib. Rewrite it with "osmium cat".`);
    }
  }
  throw cutOff(file);
}

function refuseHistory(file: string, header: Buffer): void {
  if (header.includes('HistoricalInformation')) {
    throw new RegionError(`${file} holds the map's history. Use an extract of the current map.`);
  }
}

/** The elements of each block. The parser's own stream throws where no caller can catch it. */
export async function* readBlocks(file: string): AsyncGenerator<OsmElement[]> {
  const bytes = await readWhole(file);
  if (!bytes.subarray(4, 32).includes('OSMHeader')) {
    throw new RegionError(`${file} is not an OpenStreetMap extract in the .osm.pbf format.`);
  }
  try {
    for (let start = 0; start < bytes.length;) {
      const { type, blob, end } = frameAt(bytes, start);
      if (end > bytes.length) throw cutOff(file);
      const block = unpack(file, blob);
      if (type === 'OSMHeader') refuseHistory(file, block);
      else if (type === 'OSMData') yield parse(block, {}) as OsmElement[];
      else throw cutOff(file);
      start = end;
    }
  } catch (error) {
    throw error instanceof RegionError ? error : cutOff(file);
  }
}
