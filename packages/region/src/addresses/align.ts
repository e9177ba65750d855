import { item } from '../arrays';
import { spellsOut, wordCost } from './word-match';
import { isNumber } from './words';

export interface Name {
  words: string[];
  /** Words such as "via", "de" or "street", which tell no street from another. */
  isGeneric: boolean[];
}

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

const COSTS = {
  generic: 0.04,
  forename: 0.08,
  surname: 0.3,
  joined: 0.03,
  spelledOut: 0.3,
  strayInside: 0.1,
};

/** How many words may be written as one, on either side. */
const MAX_JOINED = 4;

interface Match {
  typedStart: number;
  typedEnd: number;
  nameStart: number;
  nameEnd: number;
  cost: number;
  /** It names the street, and by more than an initial. */
  isAnchor: boolean;
  /** A letter or two at the end, which name the street only while the rest fits it too. */
  isBrief: boolean;
  /** It is a number, or a word too long to be an article, just as the name has it. */
  isFirm: boolean;
}

interface Chain extends Alignment {
  nameEnd: number;
  isAnchored: boolean;
  isFirm: boolean;
  /** It has left out only generic words. */
  isComplete: boolean;
  /** It has left out none of the name's words. */
  isUnbroken: boolean;
}

/** Each word, then it and the next as one, and so on: `runs[start][count - 1]`. */
export function runsOf(words: string[]): string[][] {
  return words.map((_, start) => {
    let run = '';
    return words.slice(start, start + MAX_JOINED).map((word) => (run += word));
  });
}

/** Every way in which some of the typed words can be read as some of the name's. */
export function findMatches(typed: string[][], { words, isGeneric }: Name): Match[] {
  const matches: Match[] = [];
  const nameRuns = runsOf(words);
  const compare = (
    typedStart: number,
    typedCount: number,
    nameStart: number,
    nameCount: number,
  ): void => {
    const text = typed[typedStart]?.[typedCount - 1];
    const runs = item(nameRuns, nameStart);
    const run = runs[nameCount - 1];
    // What ends before the run's last word is a match for the words before it.
    if (!text || !run || text.length <= (runs[nameCount - 2]?.length ?? 0)) return;
    const isJoined = typedCount + nameCount > 2;
    const [typedEnd, nameEnd] = [typedStart + typedCount, nameStart + nameCount];
    let cost = wordCost(text, run) + (isJoined ? COSTS.joined : 0);
    const isBrief = text !== run && text.length <= 2;
    let isAnchor = !isBrief || (typedEnd === typed.length && !isJoined);
    if (cost === Infinity) {
      if (isJoined || !spellsOut(text, run)) return;
      [cost, isAnchor] = [COSTS.spelledOut, false];
    }
    isAnchor &&= !/^\d+$/.test(run) && isGeneric.slice(nameStart, nameEnd).includes(false);
    const isFirm = text === run && (text.length > 3 || isNumber(text));
    matches.push({ typedStart, typedEnd, nameStart, nameEnd, cost, isAnchor, isBrief, isFirm });
  };
  for (let typedStart = 0; typedStart < typed.length; typedStart++) {
    for (let nameStart = 0; nameStart < words.length; nameStart++) {
      compare(typedStart, 1, nameStart, 1);
      for (let count = 2; count <= MAX_JOINED; count++) {
        compare(typedStart, 1, nameStart, count);
        compare(typedStart, count, nameStart, 1);
      }
    }
  }
  return matches;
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
  /** Carries the chain over the typed words and the name's words that lie before the given ones. */
  const bridge = (chain: Chain, typedTo: number, nameTo: number, isEdge: boolean): Chain => {
    let [spare, skipped, hasStray, skipsName] = [0, 0, false, false];
    for (let index = chain.end; index < typedTo; index++) {
      spare += item(spareCosts, index) + (isEdge ? 0 : COSTS.strayInside);
      hasStray ||= item(spareCosts, index) >= STRAY_COST;
    }
    for (let index = chain.nameEnd; index < nameTo; index++) {
      const isSurname = index === surname || isNumber(words[index]);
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
  };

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
      const bridged = bridge(before, match.typedStart, match.nameStart, before === empty);
      if (bridged.cost < (chain?.cost ?? Infinity)) chain = bridged;
    }
    if (!chain) continue;
    chain.cost += match.cost;
    chain.looseness += match.cost;
    chain.isAnchored ||= match.isAnchor && !(match.isBrief && chain.hasStray);
    chain.isFirm ||= match.isFirm;
    [chain.end, chain.nameEnd] = [match.typedEnd, match.nameEnd];
    chains.push(chain);
    const whole = bridge(chain, end, words.length, true);
    // In "N Main St", the one word that is written out is the one that many streets share.
    const isSpelled = (whole.isUnbroken && match.cost === 0) || (whole.isComplete && whole.isFirm);
    const isNamed = whole.isAnchored || (isSpelled && !whole.hasStray);
    if (isNamed && whole.cost < (best?.cost ?? Infinity)) best = whole;
  }
  return best;
}
