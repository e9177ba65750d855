import { distanceKm, foldText, type LatLon } from '@breakfast/contract';
import { anchorOf, ringContains, type MapObject } from '../map-object';

/** A point this near to a namesake is its door or its counter, and no other branch. */
const SAME_SHOP_KM = 0.03;

interface Sighting {
  object: MapObject;
  point: LatLon;
}

function encloses({ object: { shape } }: Sighting, { point }: Sighting): boolean {
  return (
    shape.type === 'MultiPolygon' &&
    shape.coordinates.some(([outline = []]) => ringContains(outline, [point.lon, point.lat]))
  );
}

function isSameShop(a: Sighting, b: Sighting): boolean {
  return distanceKm(a.point, b.point) <= SAME_SHOP_KM || encloses(a, b) || encloses(b, a);
}

/**
 * Makes one of a shop that is mapped twice under one name, as a point and as its building for instance.
 * The point keeps its id and position, and gains the tags that only the other has.
 */
export function mergeTwins(
  objects: MapObject[],
  nameOf: (object: MapObject) => string,
): MapObject[] {
  const isPoint = ({ shape }: MapObject): number => Number(shape.type === 'Point');
  const byName = new Map<string, Sighting[]>();
  const kept: Sighting[] = [];
  for (const object of [...objects].sort((a, b) => isPoint(b) - isPoint(a))) {
    const name = foldText(nameOf(object)) || nameOf(object);
    const namesakes = byName.get(name) ?? [];
    byName.set(name, namesakes);
    const sighting = { object, point: anchorOf(object.shape) };
    const twin = namesakes.find((other) => isSameShop(other, sighting));
    if (twin) twin.object = { ...twin.object, tags: { ...object.tags, ...twin.object.tags } };
    else for (const list of [namesakes, kept]) list.push(sighting);
  }
  return kept.map(({ object }) => object);
}
