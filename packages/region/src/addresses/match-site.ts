import { item, leastBy } from '../arrays';
import { align, findMatches, STRAY_COST, type Alignment, type Name } from './align';
import type { AddressIndex, Site } from './build-index';
import { findDoors } from './door-numbers';
import { isNumberSuffix, type Reading } from './readings';
import { wordCost } from './word-match';
import { isNumber, spellingsOf, wordsOf } from './words';

export interface AddressQuery {
  words: string[];
  runs: string[][];
  readings: Reading[];
  /** The country's names, which may follow any address. */
  countryWords: string[];
}

export interface SiteMatch {
  site: Site;
  cost: number;
  /** The doors with the typed number. Without any, the match is the street as a whole. */
  doors: number[];
  /** The typed number's words, parted by spaces. */
  number: string;
  /** Words after the street that it does not account for, such as another town. */
  strays: string[];
}

const COSTS = {
  known: 0.02,
  /** A postcode, a floor or a province's code. */
  extra: 0.1,
  /** Less than a shortened word, so that a missing number never leads to another street. */
  noDoor: 0.12,
  splitName: 0.3,
  swallowed: 0.3,
  otherForm: 0.03,
  noNumber: { street: 0.2, place: 0.3 },
};
const LOOSE = 0.3;
const GENERIC_SHARE = 0.002;
const NUMBER_MARK = /^(n|no|nr|num|nro|numero|civ|civico)$/;
const NO_NUMBER = /^(snc|sn|s|n|c)$/;

/** Its town's name tells nothing either: it follows every address there. */
function nameOf(spelling: string, townWords: string[], { wordCounts, sites }: AddressIndex): Name {
  const words = spelling.split(' ');
  const common = Math.max(3, sites.length * GENERIC_SHARE);
  const counts = words.map((word) =>
    Math.max(wordCounts.get(word) ?? 1, townWords.includes(word) ? common : 1),
  );
  const rarest = Math.min(...counts.filter((_, index) => !isNumber(words[index])));
  return {
    words,
    isGeneric: counts.map(
      (count, index) => !isNumber(words[index]) && count > rarest && count >= common,
    ),
  };
}

const wordsByTown = new Map<string, string[]>();

export function townWordsOf(town: string): string[] {
  const words = wordsByTown.get(town) ?? spellingsOf(town).join(' ').split(' ');
  wordsByTown.set(town, words);
  return words;
}

/** What each typed word costs when it is not read as part of the street's name or number. */
function spareCostsOf(
  { words, countryWords }: AddressQuery,
  known: string[],
  townAt: number,
): number[] {
  return words.map((word, index) => {
    const isCode = isNumber(word) || word.length < 3;
    if (isCode && townAt !== -1 && index > townAt) return COSTS.extra;
    if (NUMBER_MARK.test(word) && isNumber(words[index + 1])) return COSTS.known;
    const followsNumber = isNumber(words[index - 1]);
    if (followsNumber && isNumberSuffix(word)) return STRAY_COST;
    if (known.includes(word) || countryWords.includes(word)) return COSTS.known;
    if (NO_NUMBER.test(word)) return COSTS.known;
    if (isNumber(word)) return word.length > 3 ? COSTS.extra : STRAY_COST;
    const isUnfinished = index === words.length - 1;
    if (word.length < 3 && !isUnfinished) return STRAY_COST;
    return Math.min(STRAY_COST, ...known.map((other) => COSTS.extra + wordCost(word, other)));
  });
}

function doorsNumbered(site: Site, number: string[], index: AddressIndex): [number[], number] {
  const { doors, isExact } = findDoors(site, number.join(' '), index);
  if (doors.length > 0) return [doors, isExact ? 0 : COSTS.otherForm];
  // An unknown number gains nothing by swallowing the postcode or the words around it.
  const swallowed = number.slice(1).filter((word) => !isNumberSuffix(word)).length;
  return [[], COSTS.noDoor + swallowed * COSTS.swallowed];
}

/** The cheapest way to read the query as this street or landmark, if there is one. */
export function matchSite(
  query: AddressQuery,
  site: Site,
  index: AddressIndex,
): SiteMatch | undefined {
  const { words } = query;
  const townWords = site.towns.flatMap(townWordsOf);
  const names = site.spellings.map((spelling) => nameOf(spelling, townWords, index));
  const local = [...townWords, ...site.postcodes.flatMap(wordsOf)];
  const namesTown = words.some((word) => townWords.includes(word));
  const nameWords = names.flatMap((name) => name.words);
  // What follows the town at an address's end is its district, state or postcode.
  const townAt = words.findIndex(
    (word, at) =>
      townWords.includes(word) && !nameWords.includes(word) && words.slice(0, at).some(isNumber),
  );
  const spareCosts = spareCostsOf(query, [...local, ...nameWords], townAt);
  const isStray = (at: number): boolean => item(spareCosts, at) >= STRAY_COST;

  const complete = (
    alignment: Alignment,
    { street, number: span }: Reading,
    name: Name,
  ): SiteMatch[] => {
    const number = words.slice(...span);
    const [doors, doorCost] =
      number.length === 0 || alignment.isDoubtful
        ? [[], COSTS.noNumber[site.precision]]
        : doorsNumbered(site, number, index);
    let cost = alignment.cost + doorCost;
    if (number.length > 0 && site.precision === 'place') cost += COSTS.noNumber.place;
    // A loose match is too little to go on when other words are left over beside it.
    const isBorneOut = doors.length > 0 && (namesTown || alignment.cost < 2 * STRAY_COST);
    if (!isBorneOut && alignment.hasStray && alignment.looseness >= LOOSE) return [];
    // The "c" of "Hackenstraße 7c" and the "St" of "12 Elm St" do not begin a street's name.
    const isBrief = words.slice(...street).join('').length <= 2;
    if (isBrief && street[0] > 1) return [];
    const strays: string[] = [];
    for (const [at, word] of words.entries()) {
      if (at >= span[0] && at < span[1]) continue;
      // A single letter right after the number is part of it. Further on it is a flat's.
      const isFlat = word.length === 1 && at > span[1] && number.length > 0;
      const isCode = isFlat || (at >= span[1] && (isNumber(word) || word.length === 2));
      if (isStray(at) && at >= alignment.end && !isCode && !namesTown) strays.push(word);
      if (at >= street[0] && at < street[1]) continue;
      // In "Via Ignota 5 Roma", what follows the number is no street.
      if (isStray(at) && at < street[0] && doors.length === 0) return [];
      // In "Via 4 Novembre", the number does not part "via" from the rest of the name.
      if (name.words.includes(word) && !townWords.includes(word)) cost += COSTS.splitName;
      cost += Math.min(item(spareCosts, at), isCode ? COSTS.extra : STRAY_COST);
    }
    return [{ site, cost, doors, number: number.join(' '), strays }];
  };

  const found = names.flatMap((name) => {
    const matches = findMatches(query.runs, name);
    if (!matches.some(({ isAnchor, cost }) => isAnchor || cost === 0)) return [];
    return query.readings.flatMap((reading) => {
      const alignment = align(matches, name, spareCosts, reading.street);
      return alignment ? complete(alignment, reading, name) : [];
    });
  });
  return leastBy(found, ({ cost }) => cost);
}
