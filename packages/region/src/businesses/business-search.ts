import { distanceKm, type Business, type LatLon } from '@breakfast/contract';
import { wordCost } from '../addresses/word-match';
import { searchTermsOf, wordsOf } from '../addresses/words';
import { byCost } from '../ranked-place';

const MAX_BUSINESSES = 10;
const MAX_WORDS = 10;
// The name comes first, and a street or town after it.
const LOOKED_UP_WORDS = 3;
const CANDIDATES_PER_WORD = 500;
const NEARBY_KM = 20;
const COSTS = { inAddress: 0.5, missing: 1, perExtraWord: 0.01 };
// Owners say "Bar Roma" of what the map calls "Roma", or "Café Roma".
const KIND_OF_SHOP =
  /^(bar|cafe|caffe|caffetteria|cafeteria|coffee|pasticceria|panificio|panaderia|confiteria|bakery|backerei|konditorei|boulangerie|patisserie|padaria|pastelaria)$/;

function cheapest(typed: string, terms: string[]): number {
  return Math.min(...terms.map((term) => wordCost(typed, term)));
}

function cheapestOf(found: { business: Business; cost: number }[], count: number): Business[] {
  const bar = Float64Array.from(found, ({ cost }) => cost).sort()[count - 1] ?? Infinity;
  return found
    .filter(({ cost }) => cost <= bar && cost < Infinity)
    .sort(byCost)
    .slice(0, count)
    .map(({ business }) => business);
}

function termsOf({ name, otherNames }: Business): string[] {
  return [name, ...otherNames]
    .map(wordsOf)
    .flatMap((words) => [...searchTermsOf(words), words.join('')]);
}

/** Infinity when the words cannot mean this café. */
function costOf(business: Business, typed: string[], isOptional: boolean[], km: number): number {
  const terms = termsOf(business);
  const inName = typed.map((word) => cheapest(word, terms));
  let cost = cheapest(typed.join(''), terms);
  if (inName.some((wordFit, index) => wordFit < Infinity && !isOptional[index])) {
    const addressWords = wordsOf(business.address);
    const wordByWord = typed.reduce((sum, word, index) => {
      const otherwise = isOptional[index]
        ? COSTS.missing
        : COSTS.inAddress + cheapest(word, addressWords);
      return sum + Math.min(inName[index] ?? Infinity, otherwise);
    }, 0);
    cost = Math.min(cost, wordByWord);
  }
  return cost + COSTS.perExtraWord * (terms.length / 2 + km / (km + 1));
}

/** Finds cafés by name, as far as it is typed. A street or town after the name narrows them. */
export function createBusinessSearch(
  businesses: Business[],
): (text: string, near: LatLon) => Business[] {
  const byTerm = new Map<string, Business[]>();
  for (const business of businesses) {
    for (const term of new Set(termsOf(business))) {
      const named = byTerm.get(term);
      if (named) named.push(business);
      else byTerm.set(term, [business]);
    }
  }
  const terms = [...byTerm.keys()];

  /** A country has thousands called "Bar Centrale", of which the nearest are worth a closer look. */
  function candidatesFor(word: string, near: LatLon): Business[] {
    const found: { business: Business; cost: number }[] = [];
    for (const term of terms) {
      const cost = wordCost(word, term);
      if (cost === Infinity) continue;
      for (const business of byTerm.get(term) ?? []) {
        const km = distanceKm(near, business);
        found.push({ business, cost: cost + km / (km + NEARBY_KM) });
      }
    }
    return cheapestOf(found, CANDIDATES_PER_WORD);
  }

  return (text, near) => {
    const typed = wordsOf(text).slice(0, MAX_WORDS);
    if (typed.length === 0) return [];
    const isOptional = typed.map((word) => KIND_OF_SHOP.test(word));
    if (isOptional.every(Boolean)) isOptional.fill(false);
    const telling = typed.filter((_, index) => !isOptional[index]).slice(0, LOOKED_UP_WORDS);
    const candidates = [...new Set([typed.join(''), ...telling])].flatMap((word) =>
      candidatesFor(word, near),
    );
    const found = [...new Set(candidates)].map((business) => ({
      business,
      cost: costOf(business, typed, isOptional, distanceKm(near, business)),
    }));
    return cheapestOf(found, MAX_BUSINESSES);
  };
}
