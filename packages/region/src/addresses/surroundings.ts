import type { LatLon, Place } from '@breakfast/contract';
import Flatbush from 'flatbush';
import { addressLabel, type AddressParts } from '../address-label';
import { item, mostCommon, remembered } from '../arrays';
import { METERS_PER_DEGREE } from '../cells';
import { countryAt } from '../country';
import { anchorOf, roundDegrees, type MapObject } from '../map-object';
import { pointAt, segmentsAround, toUnits, type Segments } from '../segments';
import type { Sightings } from './collect';
import type { Settlements } from './settlements';

const DOOR_REACH_METERS = 40;
const STREET_REACH_METERS = 250;
/** With the street's reach, within a piece's margin. */
const SIGN_REACH_METERS = 240;
const SIGNS_ASKED = 5;

/** What lies where in a piece and its margin. The numbers of names are positions in `texts`. */
export interface PackedSurroundings {
  texts: string[];
  /** Each door is a segment of no length. */
  doors: Segments;
  /** A street, a number and a town for each door. */
  doorTexts: Uint32Array;
  streets: Segments;
  streetNames: Uint32Array;
  /** The points whose address names their town. */
  signs: Int32Array;
  signTowns: Uint32Array;
}

export function packSurroundings(
  objects: MapObject[],
  { doors, streets }: Sightings,
): PackedSurroundings {
  const texts = new Map<string, number>();
  const idOf = (text = ''): number => remembered(texts, text, () => texts.size);
  const pointsOf = (points: LatLon[]): Int32Array => {
    const units = new Int32Array(2 * points.length);
    points.forEach(({ lat, lon }, at) => {
      units[2 * at] = toUnits(lon);
      units[2 * at + 1] = toUnits(lat);
    });
    return units;
  };
  const points: number[] = [];
  const ends: number[] = [];
  const streetNames: number[] = [];
  for (const { sighting, lines } of streets) {
    const name = idOf(sighting.name);
    for (const line of lines) {
      line.forEach((position, at) => {
        const point = points.push(toUnits(position[0]), toUnits(position[1])) / 2 - 1;
        if (at === 0) return;
        ends.push(point - 1, point);
        streetNames.push(name);
      });
    }
  }
  const doorTexts: number[] = [];
  for (const { name, number, town } of doors) doorTexts.push(idOf(name), idOf(number), idOf(town));
  const signs = objects.filter(({ tags }) => tags['addr:city']);
  const signTowns = new Uint32Array(signs.map(({ tags }) => idOf(tags['addr:city'])));
  return {
    doors: {
      points: pointsOf(doors),
      ends: new Uint32Array(2 * doors.length).map((_, at) => at >> 1),
    },
    doorTexts: new Uint32Array(doorTexts),
    streets: { points: new Int32Array(points), ends: new Uint32Array(ends) },
    streetNames: new Uint32Array(streetNames),
    signs: pointsOf(signs.map(({ shape }) => anchorOf(shape))),
    signTowns,
    texts: [...texts.keys()],
  };
}

export function placeOf(parts: AddressParts, point: LatLon, precision: Place['precision']): Place {
  const country = countryAt(point);
  const [lat, lon] = [roundDegrees(point.lat), roundDegrees(point.lon)];
  return { lat, lon, label: addressLabel(parts, country), precision, country };
}

/** Tells what is at a point within one piece. */
export class Surroundings {
  private signTree: Flatbush | undefined;

  constructor(
    private readonly packed: PackedSurroundings,
    private readonly settlements: Settlements,
  ) {}

  /** The nearest house number, or else the nearest street. */
  at(point: LatLon): Place | null {
    const { doors, doorTexts, texts } = this.packed;
    const [door] = segmentsAround(doors, point, DOOR_REACH_METERS);
    if (!door) return this.streetAt(point);
    const [street = '', number, town] = [0, 1, 2].map(
      (part) => texts[item(doorTexts, 3 * door.id + part)],
    );
    return placeOf(
      { street, number, town: town || this.townAt(door.point) },
      door.point,
      'address',
    );
  }

  streetAt(point: LatLon): Place | null {
    const { streets, streetNames, texts } = this.packed;
    const [line] = segmentsAround(streets, point, STREET_REACH_METERS);
    if (!line) return null;
    const street = item(texts, item(streetNames, line.id));
    return placeOf({ street, town: this.townAt(line.point) }, line.point, 'street');
  }

  /** That of the nearest addresses, or else the nearest settlement. */
  townAt(point: LatLon): string | undefined {
    const { signTowns, texts } = this.packed;
    const reach = SIGN_REACH_METERS / METERS_PER_DEGREE;
    const signs = this.signs()?.neighbors(point.lon, point.lat, SIGNS_ASKED, reach) ?? [];
    const town = mostCommon(signs.map((sign) => signTowns[sign] as number));
    return town === undefined ? this.settlements.nearest(point)?.name : texts[town];
  }

  private signs(): Flatbush | undefined {
    const { signs, signTowns } = this.packed;
    if (this.signTree || signTowns.length === 0) return this.signTree;
    const tree = new Flatbush(signTowns.length);
    for (let sign = 0; sign < signTowns.length; sign++) {
      const { lat, lon } = pointAt(signs, sign);
      tree.add(lon, lat);
    }
    tree.finish();
    return (this.signTree = tree);
  }
}
