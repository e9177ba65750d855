import { distanceKm, type LatLon } from '@breakfast/contract';
import Flatbush from 'flatbush';
import { append, item, leastBy } from '../arrays';
import { pointBox, widened } from '../cells';
import { cityKey } from '../cities/geonames';
import { anchorOf, type MapObject } from '../map-object';
import { partsOf } from './words';

/** A city, town or village on the map. */
export interface Settlement extends LatLon {
  name: string;
  people: number;
  isVillage: boolean;
}

/** For those whose population is not mapped. */
const USUAL_PEOPLE = new Map([
  ['city', 100_000],
  ['town', 10_000],
  ['village', 500],
]);
const MAX_PEOPLE = 20_000_000;
/** From a settlement's edge. */
const REACH_KM = 6;

export function settlementOf({ tags, shape }: MapObject): Settlement | undefined {
  const usual = tags.place === undefined ? undefined : USUAL_PEOPLE.get(tags.place);
  if (!usual || !tags.name) return undefined;
  const counted = Number.parseInt(tags.population?.replace(/[\s.,]/g, '') ?? '');
  const people = counted > 0 && counted <= MAX_PEOPLE ? counted : usual;
  return { name: tags.name, ...anchorOf(shape), people, isVillage: tags.place === 'village' };
}

/** In a set order, and each once, though two extracts or a point and an outline may both have it. */
export function distinctSettlements(all: Settlement[]): Settlement[] {
  const byName = new Map<string, Settlement[]>();
  return all
    .toSorted((a, b) => b.people - a.people || a.lat - b.lat || a.lon - b.lon)
    .filter((settlement) => {
      const isRepeat = byName
        .get(settlement.name)
        ?.some((other) => distanceKm(other, settlement) < 3);
      if (!isRepeat) append(byName, settlement.name, settlement);
      return !isRepeat;
    });
}

export function radiusKmOf(people: number): number {
  return Math.sqrt(people) / 250;
}

export class Settlements {
  private readonly tree: Flatbush | undefined;
  private byName: Map<string, Settlement[]> | undefined;

  constructor(private readonly all: Settlement[]) {
    if (all.length === 0) return;
    this.tree = new Flatbush(all.length);
    for (const settlement of all) {
      this.tree.add(
        ...widened(pointBox(settlement), 1000 * (REACH_KM + radiusKmOf(settlement.people))),
      );
    }
    this.tree.finish();
  }

  /** Measured to its edge, which its population tells, so that a city keeps its outskirts. */
  nearest(point: LatLon): Settlement | undefined {
    const reaching = this.tree?.search(...pointBox(point)).map((id) => item(this.all, id)) ?? [];
    return leastBy(reaching, (one) => distanceKm(one, point) - radiusKmOf(one.people));
  }

  named(text: string): Settlement[] {
    if (!this.byName) {
      this.byName = new Map();
      for (const settlement of this.all) {
        const keys = [settlement.name, ...partsOf(settlement.name)].map(cityKey);
        for (const key of new Set(keys)) if (key !== '') append(this.byName, key, settlement);
      }
    }
    return this.byName.get(cityKey(text)) ?? [];
  }
}
