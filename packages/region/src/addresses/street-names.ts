import { foldText } from '@breakfast/contract';
import { append, leastBy, remembered } from '../arrays';
import { boxAround, isWithin, pointBox, widened, type Bounds } from '../cells';
import type { Sighting, StreetSighting } from './collect';
import { partsOf } from './words';

/** A door this far from a street of its name may still be on it. */
const DOOR_TO_STREET_METERS = 400;

interface Street {
  name: string;
  key: string;
  reach: Bounds;
}

/** Gives the key that all ways of writing one name share. */
export function createNameKeys(): (name: string) => string {
  const keys = new Map<string, string>();
  return (name) => remembered(keys, name, () => partsOf(name).map(foldText).sort().join('/'));
}

/** An address may give only one of its street's names. It then gets the whole one. */
export function renameAfterStreets(
  doors: Sighting[],
  streets: StreetSighting[],
  keyOf: (name: string) => string,
): void {
  const byAlias = new Map<string, Street[]>();
  for (const { sighting, lines } of streets) {
    const { name, otherNames = [] } = sighting;
    const box = lines.length > 0 ? boxAround(lines) : pointBox(sighting);
    const street = { name, key: keyOf(name), reach: widened(box, DOOR_TO_STREET_METERS) };
    for (const alias of new Set([name, ...partsOf(name), ...otherNames].map(keyOf))) {
      append(byAlias, alias, street);
    }
  }
  for (const door of doors) {
    const key = keyOf(door.name);
    const named = byAlias.get(key) ?? [];
    if (named.every(({ name }) => name === door.name)) continue;
    const nearby = named.filter(({ reach }) => isWithin(reach, door));
    door.name = leastBy(nearby, (street) => Number(street.key !== key))?.name ?? door.name;
  }
}
