import {
  distanceKm,
  foldText,
  type Geocode,
  type LabelLanguage,
  type LatLon,
  type Place,
} from '@breakfast/contract';
import { pastedPoint } from '@breakfast/contract/schemas';
import type { Addresses, RankedAddress } from './addresses/addresses';
import { withoutUnit } from './addresses/readings';
import { TYPO_COST } from './addresses/word-match';
import { isNumber } from './addresses/words';
import type { Cities, CitySearch, RankedCity } from './cities/cities';
import { NEARBY_KM } from './cities/city-names';
import { countryAt, countryName } from './country';
import { byCost, MAX_RESULTS, type RankedPlace } from './ranked-place';

/** A street this close to a city's centre may be in that city. */
const CITY_REACH_KM = 20;
/** Two words or more are unaccounted for, so the town alone is the safer answer. */
const DOUBTFUL_COST = 2;
/** And one whose town the map does not name, if it is this close. */
const VILLAGE_REACH_KM = 5;
/** About what the world's list gives a town. */
const MAPPED_TOWN_COST = 0.13;
const MAX_TAIL_WORDS = 6;
const NEARBY_PLACE_KM = 25;
const NEXT_VILLAGE_KM = 10;
const TOWN_PEOPLE = 5000;
/** Only a nearby place of just that name comes before so large a city. */
const LARGE_CITY_PEOPLE = 150_000;
/** Before a smaller one: "Tivoli" may be Bar Tivoli, but "Merano" is not Via Merano. */
const RIVAL_LOOSENESS = { place: 0.1, street: 0, address: 0, city: 0 };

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

type TownSearch = (text: string, options: CitySearch) => RankedCity[];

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

/** The world's list, and the region's own towns where the list lacks them. */
function townSearchOf(cities: Cities, addresses: Addresses | undefined): TownSearch {
  return (text, options) => {
    const listed = cities.search(text, options);
    const mapped = (addresses?.settlementsNamed(text) ?? [])
      // A village's bare name finds it as a landmark.
      .filter(({ isVillage }) => !isVillage || options.match)
      .filter((town) => !listed.some(({ place }) => distanceKm(place, town) < VILLAGE_REACH_KM))
      .map(({ name, lat, lon, people }): RankedCity => {
        const country = countryAt({ lat, lon });
        const label = country ? `${name}, ${countryName(country, options.language ?? 'en')}` : name;
        const place: Place = { lat, lon, label, precision: 'city', country };
        return {
          place,
          cost: MAPPED_TOWN_COST,
          isWellKnown: true,
          population: people,
          isSettlement: true,
        };
      });
    return [...listed, ...mapped].sort(byCost);
  };
}

/** The last word of "12 rue Victor Hugo" is a town too, so one that is not set apart must be well known. */
function findTowns(
  towns: TownSearch,
  { name, isSetApart }: TownTail,
  search: PlaceSearch,
): RankedPlace[] {
  if (isSetApart) return towns(name, { ...search, match: 'whole' });
  return towns(name, { ...search, match: 'exact' }).filter(({ isWellKnown }) => isWellKnown);
}

/** A bar called Tivoli is meant more often than the town of that name 500 km away. */
function nearbyFirst(local: RankedAddress[], cities: RankedCity[], near?: LatLon): RankedPlace[] {
  if (!near) return [...local, ...cities].sort(byCost);
  const nearby = local.filter(
    ({ place, strays }) => strays.length === 0 && distanceKm(near, place) <= NEARBY_PLACE_KM,
  );
  const moved = cities.map((city, rank) => {
    const isTown = city.population >= TOWN_PEOPLE;
    if (distanceKm(near, city.place) <= (isTown ? NEARBY_KM : NEXT_VILLAGE_KM)) return city;
    const rival = nearby.find(({ place, looseness }) => {
      if (city.population >= LARGE_CITY_PEOPLE) return looseness === 0;
      return looseness <= (isTown ? RIVAL_LOOSENESS[place.precision] : TYPO_COST);
    });
    if (!rival) return city;
    // The best known follows the rival at once, so that it can still be chosen.
    const behind = isTown && rank === 0 ? Number.EPSILON : city.cost;
    return { ...city, cost: Math.max(city.cost, rival.cost + behind) };
  });
  return [...local, ...moved].sort(byCost);
}

/** The towns that the words left over after an address name. */
function townsMeant(best: RankedAddress, towns: TownSearch, search: PlaceSearch): RankedCity[] {
  // One word such as "bajo" or "rear" is some village's name abroad too, and does not mean it.
  const isMeant = ({ place, isWellKnown }: RankedCity): boolean =>
    best.strays.length > 1 || place.country === best.place.country || isWellKnown;
  return towns(best.strays.join(' '), {
    ...search,
    near: search.near ?? best.place,
    match: 'exact',
  })
    .filter(isMeant)
    .slice(0, 3);
}

/** Whether an address may be in a town that the map does not give it. */
function liesIn(
  { place, isTownGuessed }: RankedAddress,
  town: RankedCity,
  cities: Cities,
): boolean {
  const km = distanceKm(town.place, place);
  if (km >= CITY_REACH_KM) return false;
  if (!town.isSettlement || (isTownGuessed && km < VILLAGE_REACH_KM)) return true;
  return distanceKm(town.place, cities.nearest(place)) === 0;
}

async function rankPlaces(
  { addresses, cities: loadCities }: PlaceSources,
  text: string,
  search: PlaceSearch,
): Promise<(RankedPlace | RankedAddress)[]> {
  const local = addresses?.search(text, search.near) ?? [];
  const [best] = local;
  if (best?.place.precision === 'address' && best.strays.length === 0) return local;

  const cities = await loadCities();
  const towns = townSearchOf(cities, addresses);
  const ranked = nearbyFirst(local, towns(text, search), search.near ?? addresses?.usualPosition);
  if ((ranked[0]?.cost ?? Infinity) > DOUBTFUL_COST && best?.place.precision !== 'address') {
    const searches = townTails(withoutUnit(text)).map((tail) => findTowns(towns, tail, search));
    return [...(searches.find((found) => found.length > 0) ?? []), ...ranked];
  }
  if (!best || ranked[0] !== best || best.strays.length === 0) return ranked;

  // Every town has a Via Roma. The one that was found is not the answer for another town's.
  const meant = townsMeant(best, towns, search);
  if (meant.length === 0) return ranked;
  const there = meant.flatMap((town) => {
    const around = addresses?.search(text, town.place) ?? [];
    return around.filter((address) => address.strays.length > 0 && liesIn(address, town, cities));
  });
  return [...there.sort(byCost), ...meant];
}

/** Named after the address there, if there is one. */
function placeAt({ addresses }: PlaceSources, point: LatLon): Place {
  const beside = addresses?.at(point);
  return {
    ...point,
    label: beside?.label ?? `${point.lat}, ${point.lon}`,
    precision: beside?.precision === 'address' ? 'address' : 'place',
    country: countryAt(point),
  };
}

/** The address, street, landmark or city that best fits the text. */
export async function geocode(
  sources: PlaceSources,
  text: string,
  search: PlaceSearch = {},
): Promise<Geocode | undefined> {
  const point = pastedPoint(text);
  if (point) return { ...placeAt(sources, point), alternatives: [], ambiguous: false };
  const [best, ...others] = await rankPlaces(sources, text, search);
  if (!best) return undefined;
  // Two choices that read alike are no choice.
  const alternatives = others
    .map(({ place }) => place)
    .filter(
      (place, _, all) => place === [best.place, ...all].find(({ label }) => label === place.label),
    )
    .slice(0, MAX_RESULTS - 1);
  const ambiguous = 'isAmbiguous' in best && best.isAmbiguous && alternatives.length > 0;
  return { ...best.place, alternatives, ambiguous };
}

export async function reverseGeocode(
  { addresses, cities }: PlaceSources,
  at: LatLon,
  language?: LabelLanguage,
): Promise<Place> {
  return addresses?.at(at) ?? (await cities()).nearest(at, language);
}
