import { RADIANS_PER_DEGREE, type LatLon } from '@breakfast/contract';
import { append, leastBy } from '../arrays';
import { Groups } from '../groups';
import { toLatLon } from '../map-object';
import { METERS_PER_DEGREE, metersBetween } from '../segments';
import type { Sighting } from './collect';

/** Parts sightings of one name where they are about `gapMeters` or more apart: each town has its own. */
export function clusters(sightings: Sighting[], gapMeters: number): Sighting[][] {
  const [first, second] = sightings;
  if (!first || !second) return [sightings];
  const tall = gapMeters / METERS_PER_DEGREE;
  const wide = tall / Math.cos(first.point.lat * RADIANS_PER_DEGREE);
  const groups = new Groups(sightings.length);
  // Four grids, shifted by half a cell, so that close points always share a cell in one of them.
  const occupants = new Map<number, number>();
  sightings.forEach(({ point, lines = [] }, index) => {
    for (const { lat, lon } of [point, ...lines.flat().map(toLatLon)]) {
      for (let grid = 0; grid < 4; grid++) {
        const column = Math.floor(lon / wide + (grid & 1) / 2);
        const row = Math.floor(lat / tall + (grid >> 1) / 2);
        const cell = (column * 2 ** 22 + row) * 4 + grid;
        groups.join(index, occupants.get(cell) ?? index);
        occupants.set(cell, index);
      }
    }
  });
  const members = new Map<number, Sighting[]>();
  sightings.forEach((sighting, index) => append(members, groups.of(index), sighting));
  return [...members.values()];
}

/** The one nearest to the middle of them all. */
export function mostCentral(sightings: Sighting[]): Sighting {
  const mean = (axis: keyof LatLon): number =>
    sightings.reduce((sum, { point }) => sum + point[axis], 0) / sightings.length;
  const middle = { lat: mean('lat'), lon: mean('lon') };
  return leastBy(sightings, ({ point }) => metersBetween(point, middle)) as Sighting;
}
