import { foldText, type LatLon } from '@breakfast/contract';
import { append, item, mostCommon } from '../arrays';
import { countryAt, languageOf } from '../country';
import {
  anchorOf,
  isStation,
  roundDegrees,
  type MapObject,
  type OsmTags,
  type Position,
} from '../map-object';
import { packSegments, Segments, type PackedSegments } from '../segments';
import { WordPacker, type PackedWords } from '../word-packer';
import { clusters, mostCentral } from './cluster';
import { collectSightings, type Sighting } from './collect';
import { withVariants } from './variants';
import { partsOf, searchTermsOf, spellingsOf, wordsOf } from './words';

/** A street or a landmark. */
export interface Site extends LatLon {
  name: string;
  precision: 'street' | 'place';
  /** A station or a district, which is meant more often than what is named after it. */
  isProminent: boolean;
  /** Each as its words, parted by spaces. */
  spellings: string[];
  /** The main one first. */
  towns: string[];
  postcodes: string[];
  /** Its doors are those from `firstDoor` up to `endDoor`. */
  firstDoor: number;
  endDoor: number;
}

export interface HouseNumber {
  /** As written. */
  label: string;
  /** Its words, parted by spaces. */
  key: string;
}

export interface AddressIndex {
  sites: Site[];
  terms: PackedWords;
  /** In how many street names a word occurs, if in several. */
  wordCounts: Map<string, number>;
  /** Each one once. */
  numbers: HouseNumber[];
  /** Positions in `numbers`. */
  doorNumbers: Uint32Array;
  /** Positions in the site's `towns`. */
  doorTowns: Uint16Array;
  doorPoints: PackedSegments;
  streetLines: PackedSegments;
  lineSites: Uint32Array;
}

export function numberOf(door: number, index: AddressIndex): HouseNumber {
  return index.numbers[index.doorNumbers[door] as number] as HouseNumber;
}

const OTHER_NAME = /^(name:[a-z]{2,3}|(alt|official|short|loc|old)_name)$/;
const SAME_STREET_METERS = 1500;
const SAME_DOOR_METERS = 300;
const TOWN_REACH_METERS = 5000;
const MAX_SPELLINGS = 12;

function namesOf({ name, tags, number }: Sighting): string[] {
  const otherKeys = number ? [] : Object.keys(tags).filter((key) => OTHER_NAME.test(key));
  return [name, ...otherKeys.map((key) => tags[key] ?? '')].flatMap(partsOf);
}

function nameKey(name: string): string {
  return partsOf(name).map(foldText).sort().join('/');
}

/** An address may give only one of its street's names. */
function groupByName(named: Sighting[], doors: Sighting[] = []): Sighting[][] {
  const groups = new Map<string, Sighting[]>();
  const aliases = new Map<string, string>();
  for (const sighting of named) {
    const key = nameKey(sighting.name);
    append(groups, key, sighting);
    if (doors.length > 0) for (const name of namesOf(sighting)) aliases.set(nameKey(name), key);
  }
  const keys = new Map<string, string>();
  for (const name of new Set(doors.map((door) => door.name))) {
    const key = nameKey(name);
    keys.set(name, groups.has(key) ? key : (aliases.get(key) ?? key));
  }
  for (const door of doors) append(groups, keys.get(door.name) ?? '', door);
  return [...groups.values()];
}

function distinctDoors(sightings: Sighting[]): [key: string, door: Sighting][] {
  const byNumber = new Map<string, Sighting[]>();
  for (const door of sightings) {
    if (door.number) append(byNumber, wordsOf(door.number).join(' '), door);
  }
  return [...byNumber].flatMap(([key, doors]) =>
    clusters(doors, SAME_DOOR_METERS).map((same): [string, Sighting] => [key, mostCentral(same)]),
  );
}

function pointSegment({ lat, lon }: LatLon): [Position, Position] {
  const position: Position = [roundDegrees(lon), roundDegrees(lat)];
  return [position, position];
}

/** For what names no town itself: that of the nearest address or settlement. */
function createTownFinder(objects: MapObject[]): (point: LatLon) => string | undefined {
  const townOf = (tags: OsmTags): string | undefined =>
    /^(city|town|village)$/.test(tags.place ?? '') ? tags.name : tags['addr:city'];
  const signs = objects.filter(({ tags }) => townOf(tags));
  const points = new Segments(
    packSegments(signs.map(({ shape }) => pointSegment(anchorOf(shape)))),
  );
  return (point) => {
    for (let reach = 50; reach < 2 * TOWN_REACH_METERS; reach *= 2) {
      const near = points.around(point, reach).slice(0, 5);
      if (near.length > 0) return mostCommon(near.map(({ id }) => townOf(item(signs, id).tags)));
    }
    return undefined;
  };
}

function countWords(sites: Site[]): Map<string, number> {
  const streets = sites.filter(({ precision }) => precision === 'street');
  const counts = new Map<string, number>();
  for (const { spellings } of new Map(streets.map((site) => [site.name, site])).values()) {
    for (const word of new Set(spellings.join(' ').split(' '))) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  }
  return new Map([...counts].filter(([, count]) => count > 1));
}

export function buildAddressIndex(objects: MapObject[], centre: LatLon): AddressIndex {
  const language = languageOf(countryAt(centre) ?? 'US');
  const { ways, doors, landmarks } = collectSightings(objects);
  const townAt = createTownFinder(objects);
  const sites: Site[] = [];
  const terms = new WordPacker();
  const kept: { key: string; door: Sighting; town: number }[] = [];
  const lines: [Position, Position][] = [];
  const lineSites: number[] = [];

  const addSite = (sightings: Sighting[], precision: Site['precision']): void => {
    const valuesIn = (key: string): string[] => sightings.flatMap(({ tags }) => tags[key] ?? []);
    const own = sightings.filter(({ number }) => !number);
    const { point, name } = mostCentral(own.length > 0 ? own : sightings);
    const mainTown = mostCommon(valuesIn('addr:city')) ?? townAt(point) ?? '';
    const towns = [...new Set([mainTown, ...valuesIn('addr:city')])];
    const names = new Set([...partsOf(name), ...sightings.flatMap(namesOf)]);
    const spellings = withVariants([...names].flatMap(spellingsOf), language).slice(
      0,
      MAX_SPELLINGS,
    );

    const id = sites.length;
    const firstDoor = kept.length;
    for (const [key, door] of distinctDoors(sightings)) {
      kept.push({ key, door, town: towns.indexOf(door.tags['addr:city'] ?? mainTown) });
    }
    for (const line of own.flatMap((way) => way.lines ?? [])) {
      for (let index = 1; index < line.length; index++) {
        lines.push([item(line, index - 1), item(line, index)]);
        lineSites.push(id);
      }
    }
    for (const term of new Set(spellings.flatMap((words) => searchTermsOf(words.split(' '))))) {
      terms.add(term, id);
    }
    const postcodes = [...new Set(valuesIn('addr:postcode'))];
    const [lon, lat] = pointSegment(point)[0];
    sites.push({
      name,
      precision,
      isProminent: precision === 'place' && own.some(({ tags }) => isStation(tags) || tags.place),
      lat,
      lon,
      spellings,
      towns,
      postcodes,
      firstDoor,
      endDoor: kept.length,
    });
  };
  for (const group of groupByName(ways, doors)) {
    for (const street of clusters(group, SAME_STREET_METERS)) addSite(street, 'street');
  }
  for (const group of groupByName(landmarks)) {
    for (const landmark of clusters(group, SAME_DOOR_METERS)) addSite(landmark, 'place');
  }

  const numbers = new Map(kept.map(({ door, key }) => [door.number ?? '', key]));
  const numberIds = new Map([...numbers.keys()].map((label, id) => [label, id]));
  return {
    sites,
    terms: terms.pack(),
    wordCounts: countWords(sites),
    numbers: [...numbers].map(([label, key]) => ({ label, key })),
    doorNumbers: new Uint32Array(kept.map(({ door }) => numberIds.get(door.number ?? '') ?? 0)),
    doorTowns: new Uint16Array(kept.map(({ town }) => town)),
    doorPoints: packSegments(kept.map(({ door }) => pointSegment(door.point))),
    streetLines: packSegments(lines),
    lineSites: new Uint32Array(lineSites),
  };
}
