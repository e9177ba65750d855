// Some countries tie a house to its street with a relation, in place of a tag.
import { item } from '../arrays';
import { sharedNumbers } from '../files';
import type { MapObject } from '../map-object';
import { floorIndex } from './node-store';
import type { Relation } from './pbf-block';

const KINDS = ['node', 'way', 'relation'];

export interface StreetOfHouses {
  name: string;
  keys: Float64Array;
}

/** In memory that all threads share. */
export interface HouseStreets {
  /** Sorted. */
  keys: Float64Array;
  /** Where each house's street begins in `names`, which has one a line. */
  nameStarts: Float64Array;
  names: Uint8Array;
}

function keyOf(kind: string, id: number): number {
  return id * KINDS.length + KINDS.indexOf(kind);
}

export function streetOfHouses({ tags, members }: Relation): StreetOfHouses | undefined {
  if (tags?.type !== 'associatedStreet' || !tags.name) return undefined;
  return { name: tags.name, keys: Float64Array.from(members, ({ type, ref }) => keyOf(type, ref)) };
}

export function indexHouseStreets(streets: StreetOfHouses[]): HouseStreets {
  const lines = streets.map(({ name }) => `${name.replaceAll('\n', ' ')}\n`);
  const text = Buffer.from(lines.join(''));
  const names = new Uint8Array(new SharedArrayBuffer(text.length));
  names.set(text);
  const keys = sharedNumbers(streets.reduce((sum, street) => sum + street.keys.length, 0));
  let filled = 0;
  for (const street of streets) for (const key of street.keys) keys[filled++] = key;
  keys.sort();
  const nameStarts = sharedNumbers(keys.length);
  let start = 0;
  streets.forEach((street, at) => {
    for (const key of street.keys) nameStarts[floorIndex(keys, key)] = start;
    start += Buffer.byteLength(item(lines, at));
  });
  return { keys, nameStarts, names };
}

export function nameStreetsOfHouses(
  objects: MapObject[],
  { keys, nameStarts, names }: HouseStreets,
): void {
  if (keys.length === 0) return;
  for (const object of objects) {
    if (!object.tags['addr:housenumber']) continue;
    const [kind = '', id] = object.osmId.split('/');
    const key = keyOf(kind, Number(id));
    const index = floorIndex(keys, key);
    if (keys[index] !== key) continue;
    const start = item(nameStarts, index);
    const street = Buffer.from(names.subarray(start, names.indexOf('\n'.charCodeAt(0), start)));
    object.tags = { 'addr:street': street.toString(), ...object.tags };
  }
}
