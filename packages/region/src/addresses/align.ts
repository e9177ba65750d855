import type { Match } from './matches';
import type { Name } from './site-words';
import { isNumber } from './words';

export interface Alignment {
  cost: number;
  /** The part of the cost that comes from the name's words being changed or left out. */
  looseness: number;
  hasStray: boolean;
  /** Something else was typed in the place of one of its words, as Viale for Via. */
  isDoubtful: boolean;
  /** Where the name's last match ends in the typed words. */
  end: number;
}

/** What a typed word costs that is neither in the name nor known of the street. */
export const STRAY_COST = 1;

const COSTS = { generic: 0.04, forename: 0.08, surname: 0.3, strayInside: 0.1 };

interface Chain extends Alignment {
  nameEnd: number;
  isAnchored: boolean;
  isFirm: boolean;
  /** It has left out only generic words. */
  isComplete: boolean;
  /** It has left out none of the name's words. */
  isUnbroken: boolean;
}

/** Carries the chain over the typed words and the name's words that lie before the given ones. */
function bridge(
  chain: Chain,
  { words, isGeneric }: Name,
  spareCosts: number[],
  typedTo: number,
  nameTo: number,
  isEdge: boolean,
): Chain {
  let spare = 0;
  let hasStray = false;
  for (let index = chain.end; index < typedTo; index++) {
    const cost = spareCosts[index] as number;
    spare += cost + (isEdge ? 0 : COSTS.strayInside);
    hasStray ||= cost >= STRAY_COST;
  }
  let skipped = 0;
  let skipsName = false;
  for (let index = chain.nameEnd; index < nameTo; index++) {
    const isSurname = index === isGeneric.lastIndexOf(false) || isNumber(words[index]);
    skipped += isGeneric[index] ? COSTS.generic : isSurname ? COSTS.surname : COSTS.forename;
    skipsName ||= !isGeneric[index];
  }
  const replaces = hasStray && skipped > 0;
  return {
    cost: replaces && skipsName && isEdge ? Infinity : chain.cost + spare + skipped,
    looseness: chain.looseness + skipped,
    hasStray: chain.hasStray || hasStray,
    isDoubtful: chain.isDoubtful || (replaces && (skipsName || isEdge)),
    isAnchored: chain.isAnchored,
    isFirm: chain.isFirm,
    isComplete: chain.isComplete && !skipsName,
    isUnbroken: chain.isUnbroken && skipped === 0,
    end: chain.end,
    nameEnd: chain.nameEnd,
  };
}

/**
 * The cheapest reading of the typed words from `start` to `end` as the name, in the name's order.
 * `spareCosts` has what each typed word costs when it is left over.
 */
export function align(
  matches: Match[],
  name: Name,
  spareCosts: number[],
  [start, end]: readonly [number, number],
): Alignment | undefined {
  const empty: Chain = {
    cost: 0,
    looseness: 0,
    hasStray: false,
    isDoubtful: false,
    isAnchored: false,
    isFirm: false,
    isComplete: true,
    isUnbroken: true,
    end: start,
    nameEnd: 0,
  };
  const chains = [empty];
  let best: Alignment | undefined;
  for (const match of matches) {
    if (match.typedStart < start || match.typedEnd > end) continue;
    let chain: Chain | undefined;
    for (const before of chains) {
      if (before.end > match.typedStart || before.nameEnd > match.nameStart) continue;
      const bridged = bridge(
        before,
        name,
        spareCosts,
        match.typedStart,
        match.nameStart,
        before === empty,
      );
      if (bridged.cost < (chain?.cost ?? Infinity)) chain = bridged;
    }
    if (!chain) continue;
    chain.cost += match.cost;
    chain.looseness += match.cost;
    chain.isAnchored ||= match.isAnchor && !(match.isBrief && chain.hasStray);
    chain.isFirm ||= match.isFirm;
    chain.end = match.typedEnd;
    chain.nameEnd = match.nameEnd;
    chains.push(chain);
    const whole = bridge(chain, name, spareCosts, end, name.words.length, true);
    // In "N Main St", the one word that is written out is the one that many streets share.
    const isSpelled = (whole.isUnbroken && match.cost === 0) || (whole.isComplete && whole.isFirm);
    const isNamed = whole.isAnchored || (isSpelled && !whole.hasStray);
    if (isNamed && whole.cost < (best?.cost ?? Infinity)) best = whole;
  }
  return best;
}
