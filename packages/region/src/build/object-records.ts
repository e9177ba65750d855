// A map object on its way to its pieces: its reach, id and tags, and then its shape as whole numbers.
import type { Bounds } from '../cells';
import type { Line, MapObject, OsmTags, Shape } from '../map-object';
import { toUnits, UNITS_PER_DEGREE } from '../segments';

const SHAPES = ['Point', 'MultiLineString', 'MultiPolygon'] as const;
const REACH_BYTES = 16;

function polygonsOf({ type, coordinates }: Shape): Line[][] {
  if (type === 'Point') return [[[coordinates]]];
  return type === 'MultiLineString' ? [coordinates] : coordinates;
}

/** `source` counts the extracts. Of an object that several have, the first one's is used. */
export function writeObject(
  { osmId, tags, shape }: MapObject,
  reach: Bounds,
  source: number,
): Buffer {
  const text = JSON.stringify([osmId, source, tags]);
  const polygons = polygonsOf(shape);
  let numbers = 3;
  for (const lines of polygons) {
    numbers += 1 + lines.length;
    for (const line of lines) numbers += 2 * line.length;
  }
  const textBytes = Buffer.byteLength(text);
  const record = Buffer.allocUnsafe(REACH_BYTES + 4 * numbers + textBytes);
  let at = 0;
  for (const degrees of reach) at = record.writeInt32LE(toUnits(degrees), at);
  at = record.writeInt32LE(textBytes, at);
  at += record.write(text, at);
  at = record.writeInt32LE(SHAPES.indexOf(shape.type), at);
  at = record.writeInt32LE(polygons.length, at);
  for (const lines of polygons) {
    at = record.writeInt32LE(lines.length, at);
    for (const line of lines) {
      at = record.writeInt32LE(line.length, at);
      for (const position of line) {
        at = record.writeInt32LE(
          toUnits(position[1]),
          record.writeInt32LE(toUnits(position[0]), at),
        );
      }
    }
  }
  return record;
}

/** Every piece that overlaps it gets the object. */
export function readReach(record: Buffer): Bounds {
  const degrees = (at: number): number => record.readInt32LE(at) / UNITS_PER_DEGREE;
  return [degrees(0), degrees(4), degrees(8), degrees(12)];
}

export function readObject(record: Buffer): MapObject & { source: number } {
  const textStart = REACH_BYTES + 4;
  let at = textStart + record.readInt32LE(REACH_BYTES);
  const [osmId, source, tags] = JSON.parse(record.toString('utf8', textStart, at)) as [
    string,
    number,
    OsmTags,
  ];
  const next = (): number => record.readInt32LE((at += 4) - 4);
  const type = SHAPES[next()];
  const polygons: Line[][] = [];
  for (let polygon = next(); polygon > 0; polygon--) {
    const lines: Line[] = [];
    for (let part = next(); part > 0; part--) {
      const line: Line = [];
      for (let left = next(); left > 0; left--) {
        line.push([next() / UNITS_PER_DEGREE, next() / UNITS_PER_DEGREE]);
      }
      lines.push(line);
    }
    polygons.push(lines);
  }
  const lines = polygons[0];
  const coordinates =
    type === 'Point' ? lines?.[0]?.[0] : type === 'MultiPolygon' ? polygons : lines;
  return { osmId, source, tags, shape: { type, coordinates } as Shape };
}
