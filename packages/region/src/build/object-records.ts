// A map object on its way to its pieces: its reach and shape as whole numbers, and then its id and tags.
import type { Bounds } from '../cells';
import type { Line, MapObject, OsmTags, Position, Shape } from '../map-object';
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
  const text = JSON.stringify([osmId, tags]);
  const numbers = [...reach.map(toUnits), source, SHAPES.indexOf(shape.type)];
  const polygons = polygonsOf(shape);
  numbers.push(polygons.length);
  for (const lines of polygons) {
    numbers.push(lines.length);
    for (const line of lines) {
      numbers.push(line.length);
      for (const position of line) numbers.push(toUnits(position[0]), toUnits(position[1]));
    }
  }
  const record = Buffer.allocUnsafe(4 * numbers.length + Buffer.byteLength(text));
  for (let at = 0; at < numbers.length; at++) record.writeInt32LE(numbers[at] as number, 4 * at);
  record.write(text, 4 * numbers.length);
  return record;
}

function degreesAt(record: Buffer, at: number): number {
  return record.readInt32LE(at) / UNITS_PER_DEGREE;
}

/** Every piece that overlaps it gets the object. */
export function readReach(record: Buffer): Bounds {
  return [degreesAt(record, 0), degreesAt(record, 4), degreesAt(record, 8), degreesAt(record, 12)];
}

export function readObject(record: Buffer): MapObject & { source: number } {
  const source = record.readInt32LE(REACH_BYTES);
  const type = SHAPES[record.readInt32LE(REACH_BYTES + 4)];
  let at = REACH_BYTES + 8;
  const polygons = new Array<Line[]>(record.readInt32LE(at));
  for (let polygon = 0; polygon < polygons.length; polygon++) {
    const lines = (polygons[polygon] = new Array<Line>(record.readInt32LE((at += 4))));
    for (let part = 0; part < lines.length; part++) {
      const line = (lines[part] = new Array<Position>(record.readInt32LE((at += 4))));
      for (let point = 0; point < line.length; point++) {
        line[point] = [degreesAt(record, (at += 4)), degreesAt(record, (at += 4))];
      }
    }
  }
  const [osmId, tags] = JSON.parse(record.toString('utf8', at + 4)) as [string, OsmTags];
  const lines = polygons[0];
  const coordinates =
    type === 'Point' ? lines?.[0]?.[0] : type === 'MultiPolygon' ? polygons : lines;
  return { osmId, source, tags, shape: { type, coordinates } as Shape };
}
