import { distanceKm, type Business, type LatLon } from '@breakfast/contract';
import { wordCost } from '../addresses/word-match';
import { searchTermsOf, wordsOf } from '../addresses/words';
import { byCost } from '../ranked-place';

const MAX_BUSINESSES = 10;
const MAX_WORDS = 10;
const COSTS = { inAddress: 0.5, missing: 1, perExtraWord: 0.01 };
// Owners say "Bar Roma" of what the map calls "Roma", or "Café Roma".
const KIND_OF_SHOP =
  /^(bar|cafe|caffe|caffetteria|cafeteria|coffee|pasticceria|panificio|panaderia|confiteria|bakery|backerei|konditorei|boulangerie|patisserie|padaria|pastelaria)$/;

function cheapest(typed: string, terms: string[]): number {
  return Math.min(...terms.map((term) => wordCost(typed, term)));
}

/** Finds cafés by name, as far as it is typed. A street or town after the name narrows them. */
export function createBusinessSearch(
  businesses: Business[],
): (text: string, near: LatLon) => Business[] {
  const entries = businesses.map((business) => {
    const words = wordsOf(business.name);
    const terms = [...searchTermsOf(words), words.join('')];
    return { business, terms, addressWords: wordsOf(business.address) };
  });

  return (text, near) => {
    const typed = wordsOf(text).slice(0, MAX_WORDS);
    const isOptional = typed.map((word) => KIND_OF_SHOP.test(word));
    if (isOptional.every(Boolean)) isOptional.fill(false);
    const found = entries.flatMap(({ business, terms, addressWords }) => {
      const inName = typed.map((word) => cheapest(word, terms));
      let cost = cheapest(typed.join(''), terms);
      if (inName.some((wordFit, index) => wordFit < Infinity && !isOptional[index])) {
        const wordByWord = typed.reduce((sum, word, index) => {
          const otherwise = isOptional[index]
            ? COSTS.missing
            : COSTS.inAddress + cheapest(word, addressWords);
          return sum + Math.min(inName[index] ?? Infinity, otherwise);
        }, 0);
        cost = Math.min(cost, wordByWord);
      }
      if (typed.length === 0 || cost === Infinity) return [];
      const km = distanceKm(near, business);
      return [{ business, cost: cost + COSTS.perExtraWord * (terms.length / 2 + km / (km + 1)) }];
    });
    return found
      .sort(byCost)
      .slice(0, MAX_BUSINESSES)
      .map(({ business }) => business);
  };
}
