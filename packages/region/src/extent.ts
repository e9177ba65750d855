import type { LatLon, RegionInfo } from '@breakfast/contract';
import { item, leastBy, mostCommon } from './arrays';
import { anchorOf, linesOf, roundDegrees, type MapObject } from './map-object';

export type Bounds = RegionInfo['bounds'];

const STRAY_SHARE = 0.01;
const MIN_MARGIN_DEGREES = 0.02;

export function isWithin([west, south, east, north]: Bounds, { lat, lon }: LatLon): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** The lowest, middle and highest value, without those far from all the rest. */
function spread(values: Float64Array): [low: number, middle: number, high: number] {
  values.sort();
  const strays = Math.min(Math.ceil(values.length * STRAY_SHARE), (values.length - 1) >> 2);
  const low = item(values, strays);
  const high = item(values, values.length - 1 - strays);
  const margin = Math.max((high - low) / 4, MIN_MARGIN_DEGREES);
  const kept = values.filter((value) => value >= low - margin && value <= high + margin);
  return [item(kept, 0), item(kept, kept.length >> 1), item(kept, kept.length - 1)];
}

function largestPlace(objects: MapObject[], kind: string, bounds: Bounds): MapObject | undefined {
  const places = objects.filter(
    ({ tags, shape }) => tags.place === kind && tags.name && isWithin(bounds, anchorOf(shape)),
  );
  return leastBy(places, ({ tags }) => -(Number.parseInt(tags.population ?? '') || 0));
}

/** A border, coast or river that touches the town may come whole, with hundreds of ways and nodes. */
function isLocal({ tags, shape }: MapObject): boolean {
  if (shape.type === 'MultiLineString') return tags.highway !== undefined;
  return shape.type === 'MultiPolygon' || (tags.name ?? tags['addr:housenumber']) !== undefined;
}

/** Extracts carry stray objects from far away, so all of this goes by where most of the data is. */
export function describeExtent(
  objects: MapObject[],
  fallbackName: string,
): Omit<RegionInfo, 'builtAt'> {
  const local = objects.filter(isLocal);
  const samples = (local.length > 0 ? local : objects).flatMap(({ shape }) =>
    shape.type === 'Point'
      ? [shape.coordinates]
      : linesOf(shape).flatMap((line) => [item(line, 0), item(line, line.length - 1)]),
  );
  const along = (axis: 0 | 1): number[] =>
    spread(new Float64Array(samples.map((sample) => sample[axis]))).map(roundDegrees);
  const [west = 0, lon = 0, east = 0] = along(0);
  const [south = 0, lat = 0, north = 0] = along(1);
  const bounds: Bounds = [west, south, east, north];

  const town = largestPlace(objects, 'city', bounds) ?? largestPlace(objects, 'town', bounds);
  const name =
    town?.tags.name ??
    mostCommon(objects.flatMap(({ tags }) => tags['addr:city'] ?? [])) ??
    largestPlace(objects, 'village', bounds)?.tags.name ??
    fallbackName;
  const centre = town ? anchorOf(town.shape) : { lat, lon };
  const largest = { name, lat: roundDegrees(centre.lat), lon: roundDegrees(centre.lon) };
  return { ...largest, bounds, areas: [bounds], towns: [largest] };
}
