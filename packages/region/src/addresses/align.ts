import { item } from '../arrays';
import { wordCost } from './word-match';

export interface Name {
  words: string[];
  /** Words such as "via", "de" or "street", which tell no street from another. */
  isGeneric: boolean[];
}

export interface Alignment {
  cost: number;
  /** Something else was typed in the place of one of its words, as Viale for Via. */
  isDoubtful: boolean;
  /** Where the name's last match ends in the typed words. */
  end: number;
}

/** What a typed word costs that is neither in the name nor known of the street. */
export const STRAY_COST = 1;

const COSTS = { generic: 0.04, forename: 0.08, surname: 0.3, joined: 0.03, strayInside: 0.1 };

/** How many typed words may match how many of the name's, written as one. */
const JOINS = [
  [1, 1],
  [1, 2],
  [2, 1],
  [1, 3],
  [3, 1],
  [1, 4],
] as const;

interface Match {
  typedStart: number;
  typedEnd: number;
  nameStart: number;
  nameEnd: number;
  cost: number;
  /** It names the street, and by more than an initial. */
  isAnchor: boolean;
}

interface Chain extends Alignment {
  nameEnd: number;
  isAnchored: boolean;
  /** It has left out none of the name's words. */
  isUnbroken: boolean;
}

/** Every way in which some of the typed words can be read as some of the name's. */
export function findMatches(typed: string[], { words, isGeneric }: Name): Match[] {
  const matches: Match[] = [];
  for (let typedStart = 0; typedStart < typed.length; typedStart++) {
    for (let nameStart = 0; nameStart < words.length; nameStart++) {
      for (const [typedCount, nameCount] of JOINS) {
        const [typedEnd, nameEnd] = [typedStart + typedCount, nameStart + nameCount];
        if (typedEnd > typed.length || nameEnd > words.length) continue;
        const text = joined(typed, typedStart, typedEnd);
        if (nameCount > 1 && text.length < 3) continue;
        const cost = wordCost(text, joined(words, nameStart, nameEnd));
        if (cost === Infinity) continue;
        // What ends before the run's last word is a match for the words before it.
        if (nameCount > 1 && text.length <= joined(words, nameStart, nameEnd - 1).length) continue;
        const isAnchor = cost === 0 || text.length > 2 || typedEnd === typed.length;
        matches.push({
          typedStart,
          typedEnd,
          nameStart,
          nameEnd,
          cost: cost + (typedCount + nameCount > 2 ? COSTS.joined : 0),
          isAnchor: isAnchor && isGeneric.slice(nameStart, nameEnd).includes(false),
        });
      }
    }
  }
  return matches;
}

function joined(words: string[], start: number, end: number): string {
  return end - start === 1 ? item(words, start) : words.slice(start, end).join('');
}

/**
 * The cheapest reading of the typed words from `start` to `end` as the name, in the name's order.
 * `spareCosts` has what each typed word costs when it is left over.
 */
export function align(
  matches: Match[],
  { words, isGeneric }: Name,
  spareCosts: number[],
  [start, end]: readonly [number, number],
): Alignment | undefined {
  const surname = isGeneric.lastIndexOf(false);
  const bridge = (chain: Chain, typedTo: number, nameTo: number, isEdge: boolean): Chain => {
    let { cost } = chain;
    let [hasStray, skipsName] = [false, false];
    for (let index = chain.end; index < typedTo; index++) {
      cost += item(spareCosts, index) + (isEdge ? 0 : COSTS.strayInside);
      hasStray ||= item(spareCosts, index) >= STRAY_COST;
    }
    for (let index = chain.nameEnd; index < nameTo; index++) {
      cost += isGeneric[index] ? COSTS.generic : index === surname ? COSTS.surname : COSTS.forename;
      skipsName ||= !isGeneric[index];
    }
    const replaces = hasStray && nameTo > chain.nameEnd;
    if (replaces && skipsName && isEdge) cost = Infinity;
    const isDoubtful = chain.isDoubtful || (replaces && (skipsName || isEdge));
    return { ...chain, cost, isDoubtful, isUnbroken: chain.isUnbroken && nameTo === chain.nameEnd };
  };

  const empty: Chain = {
    cost: 0,
    isDoubtful: false,
    isAnchored: false,
    isUnbroken: true,
    end: start,
    nameEnd: 0,
  };
  const chains = [empty];
  let best: Alignment | undefined;
  for (const match of matches) {
    if (match.typedStart < start || match.typedEnd > end) continue;
    let cheapest: Chain | undefined;
    for (const chain of chains) {
      if (chain.end > match.typedStart || chain.nameEnd > match.nameStart) continue;
      const bridged = bridge(chain, match.typedStart, match.nameStart, chain === empty);
      if (bridged.cost < (cheapest?.cost ?? Infinity)) cheapest = bridged;
    }
    if (!cheapest) continue;
    const extended = {
      ...cheapest,
      cost: cheapest.cost + match.cost,
      isAnchored: cheapest.isAnchored || match.isAnchor,
      end: match.typedEnd,
      nameEnd: match.nameEnd,
    };
    chains.push(extended);
    const whole = bridge(extended, end, words.length, true);
    const isNamed = whole.isAnchored || (whole.isUnbroken && match.cost === 0);
    if (isNamed && whole.cost < (best?.cost ?? Infinity)) best = whole;
  }
  return best;
}
