import {
  distanceKm,
  foldText,
  type LabelLanguage,
  type LatLon,
  type Place,
} from '@breakfast/contract';
import type { Addresses } from './addresses/addresses';
import { withoutUnit } from './addresses/readings';
import { isNumber } from './addresses/words';
import type { Cities, RankedCity } from './cities/cities';
import { byCost, MAX_RESULTS, type RankedPlace } from './ranked-place';

/** A street this close to a city's centre may be in that city. */
const CITY_REACH_KM = 20;
/** Two words or more are unaccounted for, so the town alone is the safer answer. */
const DOUBTFUL_COST = 2;
const MAX_TAIL_WORDS = 6;

export interface PlaceSources {
  addresses: Addresses | undefined;
  /** Called only when the addresses do not settle the question. */
  cities: () => Promise<Cities>;
}

export interface PlaceSearch {
  /** Chooses between namesakes. */
  near?: LatLon;
  /** Of a city's label. English by default. */
  language?: LabelLanguage;
}

interface TownTail {
  name: string;
  /** From the street before it, by a comma or a number. */
  isSetApart: boolean;
}

/** What may be the town at the end of an address, the longest first. */
function townTails(text: string): TownTail[] {
  if (!/[\d,]/.test(text)) return [];
  const tails: TownTail[] = [];
  const words = text
    .split(',')
    .flatMap((part) => [',', ...foldText(part).split(' ')])
    .slice(1);
  const isName = (word: string): boolean => word !== ',' && !/\d/.test(word);
  words.forEach((word, index) => {
    const tail = words.slice(index).filter(isName);
    if (index === 0 || !isName(word) || tail.length > MAX_TAIL_WORDS) return;
    const before = words.slice(0, index);
    // "12 Via Roma" is not in Rome, but "10 Downing Street London" is in London.
    const followsStreet = before.some(isNumber) && before.filter(isName).length >= 2;
    const followsBreak = !isName(before.at(-1) ?? '');
    if (!followsStreet && !followsBreak) return;
    tails.push({ name: tail.join(' '), isSetApart: followsBreak && before.some(isName) });
  });
  return tails;
}

/** The last word of "12 rue Victor Hugo" is a town too, so one that is not set apart must be well known. */
function findTowns(
  cities: Cities,
  { name, isSetApart }: TownTail,
  search: PlaceSearch,
): RankedPlace[] {
  if (isSetApart) return cities.search(name, { ...search, match: 'whole' });
  return cities
    .search(name, { ...search, match: 'exact' })
    .filter(({ isWellKnown }) => isWellKnown);
}

async function rankPlaces(
  { addresses, cities: loadCities }: PlaceSources,
  text: string,
  search: PlaceSearch,
): Promise<RankedPlace[]> {
  const local = addresses?.search(text, search.near) ?? [];
  const [best] = local;
  if (best?.place.precision === 'address' && best.strays.length === 0) return local;

  const cities = await loadCities();
  const ranked = [...local, ...cities.search(text, search)].sort(byCost);
  if ((ranked[0]?.cost ?? Infinity) > DOUBTFUL_COST && best?.place.precision !== 'address') {
    const searches = townTails(withoutUnit(text)).map((tail) => findTowns(cities, tail, search));
    return [...(searches.find((towns) => towns.length > 0) ?? []), ...ranked];
  }
  if (!best || ranked[0] !== best || best.strays.length === 0) return ranked;

  // Every town has a Via Roma. The one in the region is not the answer for another town's.
  // One word such as "bajo" or "rear" is some village's name abroad too, and does not mean it.
  const isMeant = ({ place, isWellKnown }: RankedCity): boolean =>
    best.strays.length > 1 || place.country === best.place.country || isWellKnown;
  const towns = cities
    .search(best.strays.join(' '), { ...search, near: best.place, match: 'exact' })
    .filter(isMeant);
  const isThere = ({ place }: RankedPlace): boolean =>
    distanceKm(place, best.place) < CITY_REACH_KM;
  return towns.some(isThere) ? ranked : [...towns.slice(0, 3), ...ranked];
}

/** Addresses, streets, landmarks and cities that fit the text, the best first. */
export async function geocode(
  sources: PlaceSources,
  text: string,
  search: PlaceSearch = {},
): Promise<Place[]> {
  const ranked = await rankPlaces(sources, text, search);
  return ranked.slice(0, MAX_RESULTS).map(({ place }) => place);
}

export async function reverseGeocode(
  { addresses, cities }: PlaceSources,
  at: LatLon,
  language?: LabelLanguage,
): Promise<Place> {
  return addresses?.at(at) ?? (await cities()).nearest(at, language);
}
