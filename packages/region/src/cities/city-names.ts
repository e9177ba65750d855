import { distanceKm, type LatLon } from '@breakfast/contract';
import { item } from '../arrays';
import { byCost } from '../ranked-place';
import { WordIndex } from '../word-index';
import { KIND_BITS, NAME_KINDS, pointOf, type CityTable } from './city-table';

const COSTS = {
  /** Less by `perDigit` for each digit of the population. */
  hamlet: 0.28,
  perDigit: 0.04,
  otherName: 0.03,
  looseOtherName: 0.06,
  farAway: 0.06,
  unfinished: 0.3,
  /** As much, since "ver" is no more Veracruz than Verona. */
  code: 0.3,
  typo: 0.32,
  spelledOut: 0.02,
  /** On top of a typo in several words, or "via cla" would be Viacha before Via Claudia. */
  runTogether: 0.3,
};
export const NEARBY_KM = 50;
const MIN_TYPO_LENGTH = 4;
const MAX_NAMESAKES = 200;
const SHORT_WORDS = new Map([
  ['s', ['san', 'santa', 'santo', 'sant', 'sao']],
  ['st', ['saint', 'sankt']],
  ['ste', ['sainte']],
  ['sta', ['santa']],
  ['ft', ['fort']],
  ['mt', ['mount']],
]);

export interface Candidate {
  id: number;
  cost: number;
  /** The name that was typed, when it is one of the city's other names. */
  otherKey?: string;
}

export function withCost(candidates: Candidate[], added: number): Candidate[] {
  return candidates.map((candidate) => ({ ...candidate, cost: candidate.cost + added }));
}

export interface NameSearch {
  near?: LatLon;
  /** `whole` leaves out names that only begin like the text, and `exact` typos and codes too. */
  match?: 'whole' | 'exact';
}

/** Finds the cities that bear a name. */
export class CityNames {
  private readonly index: WordIndex;

  constructor(private readonly table: CityTable) {
    this.index = new WordIndex(table.names);
  }

  /** The best first. A city comes once for each of its names that fits. */
  find(words: string[], options: NameSearch): Candidate[] {
    const [first = '', ...rest] = words;
    const longForms = (rest.length > 0 && SHORT_WORDS.get(first)) || [];
    const spelledOut = longForms.flatMap((word) => this.spelled([word, ...rest], options));
    return [...this.spelled(words, options), ...withCost(spelledOut, COSTS.spelledOut)]
      .sort(byCost)
      .slice(0, MAX_NAMESAKES);
  }

  private spelled(words: string[], { near, match }: NameSearch): Candidate[] {
    const key = words.join('');
    if (key === '') return [];
    const { table, index } = this;
    const candidates: Candidate[] = [];
    let worstKept = Infinity;
    const add = (nameIds: Uint32Array, matchCost: number): void => {
      for (const nameId of nameIds) {
        const id = nameId >> KIND_BITS;
        const kind = nameId - (id << KIND_BITS);
        let cost = matchCost + COSTS.hamlet;
        if (kind === NAME_KINDS.code) {
          if (matchCost > 0 || match === 'exact') continue;
          cost += COSTS.code;
        } else if (kind === NAME_KINDS.other) {
          cost += matchCost === 0 ? COSTS.otherName : COSTS.looseOtherName;
        }
        cost -= COSTS.perDigit * Math.log10((table.populations[id] as number) + 1);
        if (cost > worstKept) continue;
        if (near && distanceKm(near, pointOf(table, id)) > NEARBY_KM) cost += COSTS.farAway;
        const otherKey = kind === NAME_KINDS.other && matchCost === 0 ? key : undefined;
        // One letter begins tens of thousands of names.
        if (candidates.push({ id, cost, otherKey }) < 2 * MAX_NAMESAKES) continue;
        candidates.sort(byCost).length = MAX_NAMESAKES;
        worstKept = item(candidates, MAX_NAMESAKES - 1).cost;
      }
    };
    add(index.exact(key), 0);
    if (!match) add(index.startingWith(key), COSTS.unfinished);
    const forgivesTypo = match !== 'exact' && key.length >= MIN_TYPO_LENGTH;
    for (const { exact } of forgivesTypo ? index.corrections(key) : []) {
      add(exact, COSTS.typo + (words.length > 1 ? COSTS.runTogether : 0));
    }
    return candidates;
  }
}
