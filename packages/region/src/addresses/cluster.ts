import { RADIANS_PER_DEGREE } from '@breakfast/contract';
import { append, leastBy } from '../arrays';
import { METERS_PER_DEGREE } from '../cells';
import { Groups } from '../groups';
import { metersBetween } from '../segments';
import type { Sighting } from './collect';

/** Parts sightings of one name where they are about `gapMeters` or more apart: each town has its own. */
export function clusters(sightings: Sighting[], gapMeters: number): Sighting[][] {
  if (sightings.length < 2) return [sightings];
  const tall = gapMeters / METERS_PER_DEGREE;
  const groups = new Groups(sightings.length);
  // Four grids, shifted by half a cell, so that close points always share a cell in one of them.
  const occupants = new Map<number, number>();
  sightings.forEach((sighting, index) => {
    for (const { lat, lon } of [sighting, ...(sighting.trace ?? [])]) {
      for (let shift = 0; shift < 2; shift++) {
        const row = Math.floor(lat / tall + shift / 2);
        const across = (lon / tall) * Math.cos(row * tall * RADIANS_PER_DEGREE);
        for (let grid = 2 * shift; grid < 2 * shift + 2; grid++) {
          const cell = (Math.floor(across + (grid & 1) / 2) * 2 ** 17 + row) * 4 + grid;
          const occupant = occupants.get(cell);
          if (occupant === undefined) occupants.set(cell, index);
          else groups.join(index, occupant);
        }
      }
    }
  });
  const members = new Map<number, Sighting[]>();
  sightings.forEach((sighting, index) => append(members, groups.of(index), sighting));
  return [...members.values()];
}

/** The one nearest to the middle of them all. */
export function mostCentral(sightings: Sighting[]): Sighting {
  if (sightings.length === 1) return sightings[0] as Sighting;
  const middle = { lat: 0, lon: 0 };
  for (const { lat, lon } of sightings) {
    middle.lat += lat / sightings.length;
    middle.lon += lon / sightings.length;
  }
  return leastBy(sightings, (sighting) => metersBetween(sighting, middle)) as Sighting;
}
