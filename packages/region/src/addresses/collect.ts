import type { LatLon } from '@breakfast/contract';
import { item } from '../arrays';
import {
  anchorOf,
  isStation,
  linesOf,
  toLatLon,
  valuesOf,
  type Line,
  type MapObject,
  type OsmTags,
} from '../map-object';
import { metersBetween } from '../segments';
import { stationNames } from './stations';

/** One sign of a named street or place: a piece of its line, a house number on it, or itself. */
export interface Sighting {
  name: string;
  point: LatLon;
  tags: OsmTags;
  lines?: Line[];
  number?: string;
}

const NOT_A_STREET = /^(motorway(_link)?|platform|proposed|construction|elevator|raceway)$/;
const LANDMARK_KEYS = ['place', 'amenity', 'tourism', 'leisure', 'historic', 'shop', 'building'];
const MAX_INTERPOLATED = 500;

/** Towns are left to the list of the world's cities. */
function isLandmark(tags: OsmTags): boolean {
  if (tags.place === 'city' || tags.place === 'town' || tags.tourism === 'information')
    return false;
  return LANDMARK_KEYS.some((key) => tags[key] !== undefined);
}

function doorsOf({ tags, shape }: MapObject): Sighting[] {
  const name = tags['addr:street'] ?? tags['addr:place'];
  const numbers = name ? valuesOf(tags['addr:housenumber']?.replaceAll(',', ';')) : [];
  if (!name || numbers.length === 0) return [];
  const point = anchorOf(shape);
  return numbers.map((number) => ({ name, point, tags, number }));
}

function pointAlong(line: Line, share: number): LatLon {
  const points = line.map(toLatLon);
  const lengths = points.slice(1).map((point, index) => metersBetween(item(points, index), point));
  let left = share * lengths.reduce((sum, length) => sum + length, 0);
  let index = 0;
  while (index < lengths.length - 1 && left > item(lengths, index)) left -= item(lengths, index++);
  const [from, to] = [item(points, index), item(points, index + 1)];
  const part = left / item(lengths, index) || 0;
  return { lat: from.lat + part * (to.lat - from.lat), lon: from.lon + part * (to.lon - from.lon) };
}

/** Some countries map a row of houses as a line between two numbers. */
function interpolatedDoors(objects: MapObject[], doors: Sighting[]): Sighting[] {
  const rows = objects.filter(({ tags }) =>
    /^(odd|even|all)$/.test(tags['addr:interpolation'] ?? ''),
  );
  if (rows.length === 0) return [];
  const doorAt = new Map(doors.map((door) => [`${door.point.lon},${door.point.lat}`, door]));
  const added: Sighting[] = [];
  for (const { tags, shape } of rows) {
    const step = tags['addr:interpolation'] === 'all' ? 1 : 2;
    for (const line of linesOf(shape)) {
      const known = line.flatMap((position, index) => {
        const door = doorAt.get(position.join());
        return door ? [{ door, index, number: Number(door.number) }] : [];
      });
      known.slice(1).forEach((to, before) => {
        const from = item(known, before);
        const span = Math.abs(to.number - from.number);
        for (let offset = step; offset < span && span <= MAX_INTERPOLATED; offset += step) {
          const point = pointAlong(line.slice(from.index, to.index + 1), offset / span);
          const number = String(from.number + Math.sign(to.number - from.number) * offset);
          added.push({ ...from.door, point, number });
        }
      });
    }
  }
  return added;
}

function stationSighting(tags: OsmTags, point: LatLon): Sighting {
  const [name = '', ...others] = stationNames(tags, point);
  return { name, point, tags: { railway: 'station', name, alt_name: others.join(';') } };
}

export function collectSightings(
  objects: MapObject[],
): Record<'ways' | 'doors' | 'landmarks', Sighting[]> {
  const ways: Sighting[] = [];
  const landmarks: Sighting[] = [];
  for (const { tags, shape } of objects) {
    const { name, highway } = tags;
    if (!name) continue;
    if (highway && shape.type !== 'Point' && !NOT_A_STREET.test(highway)) {
      ways.push({ name, point: anchorOf(shape), tags, lines: linesOf(shape) });
    } else if (tags.place === 'square') ways.push({ name, point: anchorOf(shape), tags });
    else if (isStation(tags)) landmarks.push(stationSighting(tags, anchorOf(shape)));
    else if (isLandmark(tags)) landmarks.push({ name, point: anchorOf(shape), tags });
  }
  const doors = objects.flatMap(doorsOf);
  return { ways, doors: doors.concat(interpolatedDoors(objects, doors)), landmarks };
}
