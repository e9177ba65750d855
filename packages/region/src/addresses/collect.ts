import type { LatLon } from '@breakfast/contract';
import { item } from '../arrays';
import { boxAround, metersAcross } from '../cells';
import {
  anchorOf,
  isStation,
  linesOf,
  roundDegrees,
  toLatLon,
  valuesOf,
  type Line,
  type MapObject,
  type OsmTags,
} from '../map-object';
import { LOCAL_METERS } from '../pieces';
import { metersBetween } from '../segments';
import { stationNames } from './stations';
import { partsOf } from './words';

/** One sign of a named street or place: a piece of its line, a house number on it, or itself. */
export interface Sighting extends LatLon {
  name: string;
  /** In other languages, or former ones. */
  otherNames?: string[];
  number?: string;
  town?: string;
  /** The map names no town for it, so `town` is that of its neighbours. */
  isTownGuessed?: boolean;
  postcode?: string;
  isProminent?: boolean;
  /** Points along its line. */
  trace?: LatLon[];
}

export interface StreetSighting {
  sighting: Sighting;
  lines: Line[];
}

const OTHER_NAME = /^(name:[a-z]{2,3}|(alt|official|short|loc|old)_name)$/;
const TRACE_STEP_METERS = 300;
const NOT_A_STREET = /^(motorway(_link)?|platform|proposed|construction|elevator|raceway)$/;
const LANDMARK_KEYS = ['place', 'amenity', 'tourism', 'leisure', 'historic', 'shop', 'building'];
const MAX_INTERPOLATED = 500;

export function isStreet({ name, highway }: OsmTags): boolean {
  return name !== undefined && highway !== undefined && !NOT_A_STREET.test(highway);
}

/** Towns are left to the lists of towns. */
export function isLandmark(tags: OsmTags): boolean {
  if (!tags.name || tags.place === 'city' || tags.place === 'town') return false;
  if (tags.tourism === 'information') return false;
  if (isStation(tags) || tags.aeroway === 'aerodrome') return true;
  return LANDMARK_KEYS.some((key) => tags[key] !== undefined);
}

function sightingOf({ tags, shape }: MapObject, name: string): Sighting {
  const { lat, lon } = anchorOf(shape);
  return { name, lat, lon, town: tags['addr:city'], postcode: tags['addr:postcode'] };
}

function namedSighting(object: MapObject): Sighting {
  const { tags } = object;
  const sighting = sightingOf(object, tags.name ?? '');
  const others = Object.keys(tags).flatMap((key) =>
    OTHER_NAME.test(key) ? partsOf(tags[key] ?? '') : [],
  );
  if (others.length > 0) sighting.otherNames = others;
  return sighting;
}

function landmarkSighting(object: MapObject): Sighting {
  const { tags } = object;
  const sighting = namedSighting(object);
  if (!isStation(tags)) return tags.place ? { ...sighting, isProminent: true } : sighting;
  const [name = '', ...otherNames] = stationNames(tags, sighting);
  return { ...sighting, name, otherNames, isProminent: true };
}

function traceOf(lines: Line[]): LatLon[] {
  const trace: LatLon[] = [];
  for (const line of lines) {
    line.forEach((position, at) => {
      const point = toLatLon(position);
      const isEnd = at === 0 || at === line.length - 1;
      if (isEnd || metersBetween(trace.at(-1) as LatLon, point) > TRACE_STEP_METERS)
        trace.push(point);
    });
  }
  return trace;
}

function doorsOf(object: MapObject): Sighting[] {
  const { tags } = object;
  const name = tags['addr:street'] ?? tags['addr:place'];
  if (!name) return [];
  return valuesOf(tags['addr:housenumber']?.replaceAll(',', ';')).map((number) => {
    const door = sightingOf(object, name);
    door.number = number;
    return door;
  });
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
  const doorAt = new Map(doors.map((door) => [`${door.lon},${door.lat}`, door]));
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
        const row = line.slice(from.index, to.index + 1);
        if (metersAcross(boxAround([row])) > LOCAL_METERS) return;
        for (let offset = step; offset < span && span <= MAX_INTERPOLATED; offset += step) {
          const { lat, lon } = pointAlong(row, offset / span);
          const number = String(from.number + Math.sign(to.number - from.number) * offset);
          added.push({ ...from.door, lat: roundDegrees(lat), lon: roundDegrees(lon), number });
        }
      });
    }
  }
  return added;
}

export interface Sightings {
  streets: StreetSighting[];
  doors: Sighting[];
  landmarks: Sighting[];
}

export function collectSightings(objects: MapObject[]): Sightings {
  const streets: StreetSighting[] = [];
  const landmarks: Sighting[] = [];
  for (const object of objects) {
    const { tags, shape } = object;
    if (!tags.name) continue;
    if (shape.type !== 'Point' && isStreet(tags)) {
      const lines = linesOf(shape);
      streets.push({ sighting: { ...namedSighting(object), trace: traceOf(lines) }, lines });
    } else if (tags.place === 'square')
      streets.push({ sighting: namedSighting(object), lines: [] });
    else if (isLandmark(tags)) landmarks.push(landmarkSighting(object));
  }
  const doors = objects.flatMap(doorsOf);
  return { streets, doors: doors.concat(interpolatedDoors(objects, doors)), landmarks };
}
