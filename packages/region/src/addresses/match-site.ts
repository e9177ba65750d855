import type { AddressBook } from './address-book';
import type { Site } from './site-table';
import { align, STRAY_COST, type Alignment } from './align';
import { doorsOf, findDoors } from './door-numbers';
import { findMatches } from './matches';
import { isNumberSuffix, type Reading } from './readings';
import type { Name, SiteWords } from './site-words';
import { wordCost } from './word-match';
import { isNumber } from './words';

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
  looseness: number;
  /** The doors with the typed number. Without any, the match is the street as a whole. */
  doors: number[];
  /** The typed number's words, parted by spaces. */
  number: string;
  /** Words after the street that it does not account for, such as another town. */
  strays: string[];
  /** Which of the site's towns were typed, by their positions. */
  typedTowns: number[];
  hasPostcode: boolean;
}

/** What holds for every reading of one query as one site. */
interface Comparison {
  site: Site;
  words: string[];
  townWords: string[];
  typedTowns: number[];
  hasPostcode: boolean;
  /** What each typed word costs when it is not read as part of the street's name or number. */
  spareCosts: number[];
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
  noNumber: { street: 0.2, place: 0.3, prominent: 0.15 },
};
const LOOSE = 0.3;
const NUMBER_MARK = /^(n|no|nr|num|nro|numero|civ|civico)$/;
const NO_NUMBER = /^(snc|sn|s|n|c)$/;

function spareCostsOf(
  { words, countryWords }: AddressQuery,
  { known, nameWords, townWords }: SiteWords,
): number[] {
  // What follows the town at an address's end is its district, state or postcode.
  const townAt = words.findIndex(
    (word, at) =>
      townWords.includes(word) && !nameWords.includes(word) && words.slice(0, at).some(isNumber),
  );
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
    let least = STRAY_COST;
    for (const other of known) least = Math.min(least, COSTS.extra + wordCost(word, other));
    return least;
  });
}

/** "Via Bolzano 5" names no town, but "Via Bolzano 5, Bolzano" does. */
function typedTownsOf(words: string[], { townKeys, names }: SiteWords): number[] {
  const count = (list: string[], key: string): number => list.filter((word) => word === key).length;
  const isTyped = (key: string): boolean =>
    words.includes(key) && names.every((name) => count(words, key) > count(name.words, key));
  // "Bolzano" also stands for "Bozen" where a neighbour's address says "Bolzano - Bozen".
  const meant = townKeys.filter((keys) => keys.some(isTyped)).flat();
  return townKeys.flatMap((keys, town) => (keys.some((key) => meant.includes(key)) ? town : []));
}

/** A street may run on into the next town, whose doors are not this one's. */
export function doorsInTowns(site: Site, typedTowns: number[], book: AddressBook): number[] {
  return doorsOf(site, book, typedTowns.length > 0 && !site.isTownGuessed ? typedTowns : undefined);
}

function doorsNumbered(all: number[], number: string[], book: AddressBook): [number[], number] {
  const { doors, isExact } = findDoors(all, number.join(' '), book);
  if (doors.length > 0) return [doors, isExact ? 0 : COSTS.otherForm];
  // An unknown number gains nothing by swallowing the postcode or the words around it.
  const swallowed = number.slice(1).filter((word) => !isNumberSuffix(word)).length;
  return [[], COSTS.noDoor + swallowed * COSTS.swallowed];
}

/** Adds the house number and the words around the street to an alignment with its name. */
function complete(
  { site, words, townWords, typedTowns, hasPostcode, spareCosts }: Comparison,
  alignment: Alignment,
  { street, number: span }: Reading,
  name: Name,
  book: AddressBook,
): SiteMatch | undefined {
  const namesTown = typedTowns.length > 0;
  const number = words.slice(...span);
  const [doors, doorCost] =
    number.length === 0 || alignment.isDoubtful
      ? [[], COSTS.noNumber[site.isProminent ? 'prominent' : site.precision]]
      : doorsNumbered(doorsInTowns(site, typedTowns, book), number, book);
  let cost = alignment.cost + doorCost;
  if (number.length > 0 && site.precision === 'place') cost += COSTS.noNumber.place;
  // A loose match is too little to go on when other words are left over beside it.
  const isBorneOut = doors.length > 0 && (namesTown || alignment.cost < 2 * STRAY_COST);
  if (!isBorneOut && alignment.hasStray && alignment.looseness >= LOOSE) return undefined;
  // The "c" of "Hackenstraße 7c" and the "St" of "12 Elm St" do not begin a street's name.
  const isBrief = words.slice(...street).join('').length <= 2;
  if (isBrief && street[0] > 1) return undefined;
  const strays: string[] = [];
  for (let at = 0; at < words.length; at++) {
    if (at >= span[0] && at < span[1]) continue;
    const word = words[at] as string;
    const spareCost = spareCosts[at] as number;
    const isStray = spareCost >= STRAY_COST;
    // A single letter right after the number is part of it. Further on it is a flat's.
    const isFlat = word.length === 1 && at > span[1] && number.length > 0;
    const isCode = isFlat || (at >= span[1] && (isNumber(word) || word.length === 2));
    if (isStray && at >= alignment.end && !isCode && !namesTown) strays.push(word);
    if (at >= street[0] && at < street[1]) continue;
    // In "Via Ignota 5 Roma", what follows the number is no street.
    if (isStray && at < street[0] && doors.length === 0) return undefined;
    // In "Via 4 Novembre", the number does not part "via" from the rest of the name.
    if (name.words.includes(word) && !townWords.includes(word)) cost += COSTS.splitName;
    cost += Math.min(spareCost, isCode ? COSTS.extra : STRAY_COST);
  }
  return {
    site,
    cost,
    looseness: alignment.looseness,
    doors,
    number: number.join(' '),
    strays,
    typedTowns,
    hasPostcode,
  };
}

/** The cheapest way to read the query as this street or landmark that costs at most `limit`. */
export function matchSite(
  query: AddressQuery,
  site: Site,
  siteWords: SiteWords,
  book: AddressBook,
  limit: number,
): SiteMatch | undefined {
  const { words } = query;
  const { names, townWords } = siteWords;
  let comparison: Comparison | undefined;
  let best: SiteMatch | undefined;
  for (const name of names) {
    const matches = findMatches(query.runs, name);
    if (!matches.some(({ isAnchor, cost }) => isAnchor || cost === 0)) continue;
    comparison ??= {
      site,
      words,
      townWords,
      typedTowns: typedTownsOf(words, siteWords),
      hasPostcode: words.some((word) => word.length > 3 && siteWords.postcodeWords.includes(word)),
      spareCosts: spareCostsOf(query, siteWords),
    };
    for (const reading of query.readings) {
      const alignment = align(matches, name, comparison.spareCosts, reading.street);
      if (!alignment || alignment.cost > (best?.cost ?? limit)) continue;
      const match = complete(comparison, alignment, reading, name, book);
      if (match && match.cost <= limit && match.cost < (best?.cost ?? Infinity)) best = match;
    }
  }
  return best;
}
