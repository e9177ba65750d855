// A street may cross any number of pieces, so its sightings meet by its name, and it is made whole here.
import type { LatLon } from '@breakfast/contract';
import { append, item, mostCommon, remembered } from '../arrays';
import { Spill } from '../build/spill';
import { cellAt } from '../cells';
import { countryAt, languageOf } from '../country';
import type { BookEntry, WholeSite } from './address-book';
import { clusters, mostCentral } from './cluster';
import type { Sighting } from './collect';
import { withVariants } from './variants';
import { partsOf, spellingsOf, wordsOf } from './words';

const SAME_STREET_METERS = 1500;
const SAME_DOOR_METERS = 300;
const MAX_SPELLINGS = 12;

type Precision = WholeSite['precision'];
type NameGroup = [precision: Precision, key: string, sightings: Sighting[]];

function hashOf(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash >>> 8;
}

/** Sends the sightings of each name to one of `heaps` files, the same from every piece. */
export function spillSightings(
  spill: Spill,
  heaps: number,
  precision: Precision,
  sightings: Sighting[],
  keyOf: (name: string) => string,
): void {
  const groups = new Map<string, Sighting[]>();
  for (const sighting of sightings) append(groups, keyOf(sighting.name), sighting);
  for (const [key, group] of groups) {
    spill.addJson(hashOf(key) % heaps, [precision, key, group] satisfies NameGroup);
  }
}

function textOf({ name, number, town }: Sighting): string {
  return `${name} ${number} ${town}`;
}

function byPlace(a: Sighting, b: Sighting): number {
  return a.lat - b.lat || a.lon - b.lon || (textOf(a) < textOf(b) ? -1 : 1);
}

class SiteMaker {
  private readonly numberKeys = new Map<string, string>();
  private readonly languages = new Map<string, string>();
  private readonly spellings = new Map<string, string[]>();

  make(sightings: Sighting[], precision: Precision): WholeSite {
    const own = sightings.filter(({ number }) => !number);
    const central = mostCentral(own.length > 0 ? own : sightings);
    const mapped = sightings.filter(({ town, isTownGuessed }) => town && !isTownGuessed);
    const isTownGuessed = mapped.length === 0;
    const mainTown = mostCommon(mapped.map(({ town }) => town)) ?? central.town ?? '';
    const townOf = (one: Sighting): string =>
      (one.isTownGuessed && !isTownGuessed ? undefined : one.town) ?? mainTown;
    const towns = [...new Set([mainTown, ...sightings.map(townOf)])];

    const names = new Set(partsOf(central.name));
    for (const name of new Set(sightings.map((one) => one.name)))
      partsOf(name).forEach((part) => names.add(part));
    for (const { otherNames } of own) otherNames?.forEach((name) => names.add(name));
    return {
      name: central.name,
      lat: central.lat,
      lon: central.lon,
      precision,
      isProminent: own.some(({ isProminent }) => isProminent),
      spellings: this.spellingsOf([...names], this.languageAt(central)),
      towns,
      isTownGuessed,
      postcodes: [...new Set(sightings.map(({ postcode }) => postcode))].filter(
        (code) => code !== undefined,
      ),
      doors: this.distinctDoors(sightings).map(([key, door]) => [
        door.number ?? '',
        key,
        door.lon,
        door.lat,
        towns.indexOf(townOf(door)),
      ]),
    };
  }

  /** To within a few kilometres of a border. */
  private languageAt(point: LatLon): string {
    const [lat, lon] = [Math.round(point.lat * 25) / 25, Math.round(point.lon * 25) / 25];
    return remembered(this.languages, `${lat} ${lon}`, () =>
      languageOf(countryAt({ lat, lon }) ?? 'US'),
    );
  }

  private spellingsOf(names: string[], language: string): string[] {
    return remembered(this.spellings, `${language} ${names.join('\n')}`, () =>
      withVariants(names.flatMap(spellingsOf), language).slice(0, MAX_SPELLINGS),
    );
  }

  private distinctDoors(sightings: Sighting[]): [key: string, door: Sighting][] {
    const byNumber = new Map<string, Sighting[]>();
    for (const door of sightings) {
      const { number } = door;
      if (number)
        append(
          byNumber,
          remembered(this.numberKeys, number, () => wordsOf(number).join(' ')),
          door,
        );
    }
    return [...byNumber].flatMap(([key, doors]) =>
      clusters(doors, SAME_DOOR_METERS).map((same): [string, Sighting] => [key, mostCentral(same)]),
    );
  }
}

export interface NameCounts {
  names: number;
  /** In how many street names each word occurs. */
  words: Map<string, number>;
}

/** Turns one heap of sightings into streets and landmarks, and sends each to the book of its middle. */
export function makeSites(job: { scratch: string; heap: number; bookZoom: number }): NameCounts {
  const groups = new Map<string, NameGroup[]>();
  for (const group of new Spill(job.scratch, 'sightings').takeJson<NameGroup>(job.heap)) {
    append(groups, `${group[0]} ${group[1]}`, group);
  }
  const books = new Spill(job.scratch, 'books');
  const maker = new SiteMaker();
  const words = new Map<string, number>();
  for (const parts of groups.values()) {
    const [precision] = item(parts, 0);
    const sightings = parts.flatMap((part) => part[2]).sort(byPlace);
    const nameWords = new Set<string>();
    for (const cluster of clusters(
      sightings,
      precision === 'street' ? SAME_STREET_METERS : SAME_DOOR_METERS,
    )) {
      const site = maker.make(cluster, precision);
      books.addJson(cellAt(site, job.bookZoom), { site } satisfies BookEntry);
      if (precision === 'street')
        for (const word of site.spellings.join(' ').split(' ')) nameWords.add(word);
    }
    for (const word of nameWords) words.set(word, (words.get(word) ?? 0) + 1);
  }
  books.flush();
  return { names: groups.size, words };
}
