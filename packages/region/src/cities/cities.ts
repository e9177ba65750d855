import { closeSync, openSync, readSync } from 'node:fs';
import { distanceKm, foldText, type LatLon, type Place } from '@breakfast/contract';
import { item } from '../arrays';
import { byCost, MAX_RESULTS, type RankedPlace } from '../ranked-place';
import { WordIndex } from '../word-index';
import { cityLabel, liesIn, nameAsSought } from './city-label';
import { loadCityTable, type CityTable } from './city-table';
import { cityListFile, readCity, type City } from './geonames';

const COSTS = {
  /** Less by `perDigit` for each digit of the population. */
  hamlet: 0.28,
  perDigit: 0.04,
  otherName: 0.03,
  looseOtherName: 0.06,
  farAway: 0.06,
  unfinished: 0.3,
  typo: 0.32,
  /** Without a comma, "piazza ve" is more likely a street than Piazza in Veneto. */
  qualified: { afterComma: 0.05, bare: 0.35, unknown: 0.7 },
  spelledOut: 0.02,
  /** On top of a typo in several words, or "via cla" would be Viacha before Via Claudia. */
  runTogether: 0.3,
};
const NEARBY_KM = 50;
const MIN_TYPO_LENGTH = 4;
const MAX_NAME_WORDS = 8;
const MAX_NAMESAKES = 200;
const KM_PER_DEGREE = 111;
const WELL_KNOWN_PEOPLE = 30_000;
const SHORT_WORDS = new Map([
  ['s', ['san', 'santa', 'santo', 'sant', 'sao']],
  ['st', ['saint', 'sankt']],
  ['ste', ['sainte']],
  ['sta', ['santa']],
  ['ft', ['fort']],
  ['mt', ['mount']],
]);

interface Candidate {
  id: number;
  cost: number;
  /** The name that was typed, when it is one of the city's other names. */
  otherKey?: string;
}

function withCost(candidates: Candidate[], added: number): Candidate[] {
  return candidates.map((candidate) => ({ ...candidate, cost: candidate.cost + added }));
}

function withoutPostcode(words: string[]): string[] {
  return words.filter((word) => !/^\d{4,6}$/.test(word));
}

export interface RankedCity extends RankedPlace {
  /** It is close by, or large. */
  isWellKnown: boolean;
}

export interface CitySearch {
  near?: LatLon;
  /** `whole` leaves out names that only begin like the text, and `exact` those with a typo too. */
  match?: 'whole' | 'exact';
}

/** The world's cities, towns and villages. */
export class Cities {
  private readonly names: WordIndex;
  private readonly listFile = cityListFile();

  private constructor(private readonly table: CityTable) {
    this.names = new WordIndex(table.names);
  }

  static async load(cacheFolder: string, buildApart?: () => Promise<unknown>): Promise<Cities> {
    return new Cities(await loadCityTable(cacheFolder, buildApart));
  }

  /** By any of its names, with or without its province or country after it. */
  search(text: string, options: CitySearch = {}): RankedCity[] {
    const words = withoutPostcode(foldText(text).split(' '));
    const candidates = [
      ...this.named(words, options),
      ...this.spelledOut(words, options),
      ...this.beforeComma(text, options),
    ];
    const qualified = COSTS.qualified[text.includes(',') ? 'afterComma' : 'bare'];
    for (let length = 1; length < Math.min(words.length, MAX_NAME_WORDS); length++) {
      const namesakes = this.named(words.slice(0, length), { match: 'whole', ...options });
      for (const { id, cost, otherKey } of namesakes.slice(0, MAX_NAMESAKES)) {
        if (!liesIn(this.cityOf(id), words.slice(length), this.table.divisions)) continue;
        candidates.push({ id, cost: cost + qualified, otherKey });
      }
    }

    const best = new Map<number, Candidate & { city: City }>();
    for (const candidate of candidates.sort(byCost)) {
      if (best.size === MAX_RESULTS) break;
      if (!best.has(candidate.id)) {
        best.set(candidate.id, { ...candidate, city: this.cityOf(candidate.id) });
      }
    }
    const cities = [...best.values()].map(({ city }) => city);
    return [...best.values()].map(({ city, cost, otherKey }) => {
      const namesakes = cities.filter((other) => other !== city && other.name === city.name);
      const place = this.placeOf(city, nameAsSought(city, otherKey, text), namesakes);
      const isNearby = options.near !== undefined && distanceKm(options.near, city) <= NEARBY_KM;
      return { place, cost, isWellKnown: isNearby || city.population >= WELL_KNOWN_PEOPLE };
    });
  }

  /** Measured to a city's edge, which its population tells, so that a suburb's centre does not win. */
  nearest(point: LatLon): Place {
    const { lats, populations, settlements } = this.table;
    let [nearest, least] = [0, Infinity];
    for (let id = 0; id < lats.length; id++) {
      const radiusKm = Math.sqrt(item(populations, id)) / 250;
      const atLeastKm = Math.abs(item(lats, id) - point.lat) * KM_PER_DEGREE - radiusKm;
      if (atLeastKm >= least || !settlements[id]) continue;
      const km = distanceKm(point, this.pointOf(id)) - radiusKm;
      if (km < least) [nearest, least] = [id, km];
    }
    const city = this.cityOf(nearest);
    return this.placeOf(city, city.name);
  }

  private spelledOut([first = '', ...rest]: string[], options: CitySearch): Candidate[] {
    if (rest.length === 0) return [];
    return (SHORT_WORDS.get(first) ?? []).flatMap((word) =>
      withCost(this.named([word, ...rest], options), COSTS.spelledOut),
    );
  }

  /** The list has provinces in English only, so "Firenze, Toscana" is taken on its first part. */
  private beforeComma(text: string, { near, match }: CitySearch): Candidate[] {
    const [head = [], tail] = text.split(',').map((part) => foldText(part).split(' '));
    if (match || !tail) return [];
    // "Chelsea, London" is in London.
    const [around] = this.named(withoutPostcode(tail), { near, match: 'exact' });
    const cities = this.named(head, { near, match: 'exact' }).filter(
      ({ id, cost }) =>
        item(this.table.populations, id) >= WELL_KNOWN_PEOPLE && cost < (around?.cost ?? Infinity),
    );
    return withCost(cities, COSTS.qualified.unknown);
  }

  private named(words: string[], { near, match }: CitySearch): Candidate[] {
    const key = words.join('');
    if (key === '') return [];
    const candidates: Candidate[] = [];
    let worstKept = Infinity;
    const add = (nameIds: Uint32Array, matchCost: number): void => {
      for (const nameId of nameIds) {
        const id = nameId >> 1;
        const isOtherName = (nameId & 1) === 1;
        let cost = matchCost + COSTS.hamlet;
        if (isOtherName) cost += matchCost === 0 ? COSTS.otherName : COSTS.looseOtherName;
        cost -= COSTS.perDigit * Math.log10(item(this.table.populations, id) + 1);
        if (cost > worstKept) continue;
        if (near && distanceKm(near, this.pointOf(id)) > NEARBY_KM) cost += COSTS.farAway;
        const otherKey = isOtherName && matchCost === 0 ? key : undefined;
        // One letter begins tens of thousands of names.
        if (candidates.push({ id, cost, otherKey }) < 2 * MAX_NAMESAKES) continue;
        candidates.sort(byCost).length = MAX_NAMESAKES;
        worstKept = item(candidates, MAX_NAMESAKES - 1).cost;
      }
    };
    add(this.names.exact(key), 0);
    if (!match) add(this.names.startingWith(key), COSTS.unfinished);
    const forgivesTypo = match !== 'exact' && key.length >= MIN_TYPO_LENGTH;
    for (const corrected of forgivesTypo ? this.names.corrections(key) : []) {
      add(corrected.exact, COSTS.typo + (words.length > 1 ? COSTS.runTogether : 0));
    }
    return candidates.sort(byCost);
  }

  private pointOf(id: number): LatLon {
    return { lat: item(this.table.lats, id), lon: item(this.table.lons, id) };
  }

  private cityOf(id: number): City {
    const start = item(this.table.lineStarts, id);
    const line = Buffer.alloc(item(this.table.lineStarts, id + 1) - start);
    const file = openSync(this.listFile, 'r');
    try {
      readSync(file, line, { position: start });
    } finally {
      closeSync(file);
    }
    return readCity(line.toString());
  }

  private placeOf(city: City, name: string, namesakes?: City[]): Place {
    const label = cityLabel(name, city, this.table.divisions, namesakes);
    return { lat: city.lat, lon: city.lon, label, precision: 'city', country: city.country };
  }
}
