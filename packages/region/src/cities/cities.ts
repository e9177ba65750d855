import { closeSync, openSync, readSync } from 'node:fs';
import {
  distanceKm,
  foldText,
  type LabelLanguage,
  type LatLon,
  type Place,
} from '@breakfast/contract';
import { radiusKmOf } from '../addresses/settlements';
import { item } from '../arrays';
import { byCost, MAX_RESULTS, type RankedPlace } from '../ranked-place';
import { nameAsSought, surroundingsOf } from './city-label';
import { CityNames, NEARBY_KM, withCost, type Candidate, type NameSearch } from './city-names';
import { pointOf, type CityTable } from './city-table';
import { cityListFile, readCity, type City } from './geonames';
import { loadCityTable } from './table-cache';
import { fitOf, type Fit } from './whereabouts';

/** For the words after the name. */
const COSTS = {
  sure: 0.05,
  unfinished: 0.1,
  /** Without a comma, "piazza ve" and "Viale Piemonte" are more likely streets than those villages. */
  unsure: 0.35,
  otherState: 0.5,
  unknown: 0.7,
};
const MAX_NAME_WORDS = 8;
const KM_PER_DEGREE = 111;
const WELL_KNOWN_PEOPLE = 30_000;

function costOf(fit: Fit, hasComma: boolean, isLarge: boolean): number {
  if (fit === 'country') return hasComma || isLarge ? COSTS.otherState : Infinity;
  if (fit === 'unfinished') return hasComma ? COSTS.unfinished : COSTS.unsure;
  return hasComma || isLarge ? COSTS.sure : COSTS.unsure;
}

function withoutPostcode(words: string[]): string[] {
  return words.filter((word) => !/^\d{4,6}$/.test(word));
}

export interface RankedCity extends RankedPlace {
  /** It is close by, or large. */
  isWellKnown: boolean;
  population: number;
  /** False for a city's district. */
  isSettlement: boolean;
}

export interface CitySearch extends NameSearch {
  /** Of the labels. English by default. */
  language?: LabelLanguage;
}

/** The world's cities, towns and villages. */
export class Cities {
  private readonly names: CityNames;
  private readonly listFile = cityListFile();

  private constructor(private readonly table: CityTable) {
    this.names = new CityNames(table);
  }

  static async load(cacheFolder: string): Promise<Cities> {
    return new Cities(await loadCityTable(cacheFolder));
  }

  /** By any of its names, with or without its province, state or country after it. */
  search(text: string, options: CitySearch = {}): RankedCity[] {
    const words = withoutPostcode(foldText(text).split(' '));
    const candidates = [
      ...this.names.find(words, options),
      ...this.located(words, text.includes(','), options),
      ...this.beforeComma(text, options),
    ];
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
      const place = this.placeOf(
        city,
        nameAsSought(city, otherKey, text),
        namesakes,
        options.language,
      );
      const isNearby = options.near !== undefined && distanceKm(options.near, city) <= NEARBY_KM;
      const { population, isSettlement } = city;
      const isWellKnown = isNearby || population >= WELL_KNOWN_PEOPLE;
      return { place, cost, isWellKnown, population, isSettlement };
    });
  }

  /** Measured to a city's edge, which its population tells, so that a suburb's centre does not win. */
  nearest(point: LatLon, language?: LabelLanguage): Place {
    const { lats, populations, settlements } = this.table;
    let [nearest, least] = [0, Infinity];
    for (let id = 0; id < lats.length; id++) {
      const radiusKm = radiusKmOf(populations[id] as number);
      const atLeastKm = Math.abs((lats[id] as number) - point.lat) * KM_PER_DEGREE - radiusKm;
      if (atLeastKm >= least || !settlements[id]) continue;
      const km = distanceKm(point, pointOf(this.table, id)) - radiusKm;
      if (km < least) [nearest, least] = [id, km];
    }
    const city = this.cityOf(nearest);
    return this.placeOf(city, city.name, [], language);
  }

  /** Those named by the first words, whose whereabouts the other words tell. */
  private located(words: string[], hasComma: boolean, { near, match }: NameSearch): Candidate[] {
    const inPlace: Candidate[] = [];
    const inCountry: Candidate[] = [];
    for (let length = 1; length < Math.min(words.length, MAX_NAME_WORDS); length++) {
      const namesakes = this.names.find(words.slice(0, length), { near, match: match ?? 'whole' });
      for (const { id, cost, otherKey } of namesakes) {
        const fit = fitOf(words.slice(length), this.cityOf(id), this.table.divisions);
        const added = fit ? costOf(fit, hasComma, this.isLarge(id)) : Infinity;
        if (added === Infinity) continue;
        (fit === 'country' ? inCountry : inPlace).push({ id, cost: cost + added, otherKey });
      }
    }
    return inPlace.length > 0 ? inPlace : inCountry;
  }

  /** No list has every name of every land, so "Firenze, Toskana" is taken on its first part. */
  private beforeComma(text: string, { near, match }: NameSearch): Candidate[] {
    const [head = [], tail] = text.split(',').map((part) => foldText(part).split(' '));
    if (match || !tail) return [];
    // "Chelsea, London" is in London.
    const [around] = this.names.find(withoutPostcode(tail), { near, match: 'exact' });
    const cities = this.names
      .find(head, { near, match: 'exact' })
      .filter(({ id, cost }) => this.isLarge(id) && cost < (around?.cost ?? Infinity));
    return withCost(cities, COSTS.unknown);
  }

  private isLarge(id: number): boolean {
    return item(this.table.populations, id) >= WELL_KNOWN_PEOPLE;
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

  private placeOf(city: City, name: string, namesakes: City[], language = 'en'): Place {
    const label = [name, ...surroundingsOf(city, namesakes, this.table.divisions, language)].join(
      ', ',
    );
    return { lat: city.lat, lon: city.lon, label, precision: 'city', country: city.country };
  }
}
