import type { Name } from './site-words';
import { beginsAlike, spellsOut, wordCost } from './word-match';
import { isNumber } from './words';

/** Some of the typed words, read as some of a name's. */
export interface Match {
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

const COSTS = { joined: 0.03, spelledOut: 0.3 };

function matchOf(
  typed: string[][],
  typedStart: number,
  typedCount: number,
  name: Name,
  nameStart: number,
  nameCount: number,
): Match | undefined {
  const text = typed[typedStart]?.[typedCount - 1] ?? '';
  const runs = name.runs[nameStart] ?? [];
  const run = runs[nameCount - 1] ?? '';
  // What ends before the run's last word is a match for the words before it.
  if (nameCount > 1 && text.length <= (runs[nameCount - 2]?.length ?? 0)) return undefined;
  const isJoined = typedCount + nameCount > 2;
  const typedEnd = typedStart + typedCount;
  const nameEnd = nameStart + nameCount;
  let cost = wordCost(text, run) + (isJoined ? COSTS.joined : 0);
  const isBrief = text !== run && text.length <= 2;
  let isAnchor = !isBrief || (typedEnd === typed.length && !isJoined);
  if (cost === Infinity) {
    // The D of "Calle D" is the street's whole name, and no initial.
    const isLetterName = run.length === 1 && nameEnd === name.words.length;
    if (isJoined || isLetterName || !spellsOut(text, run)) return undefined;
    cost = COSTS.spelledOut;
    isAnchor = false;
  }
  isAnchor &&= !/^\d+$/.test(run) && name.isGeneric.slice(nameStart, nameEnd).includes(false);
  const isFirm = text === run && (text.length > 3 || isNumber(text));
  return { typedStart, typedEnd, nameStart, nameEnd, cost, isAnchor, isBrief, isFirm };
}

/** Every way in which the typed words, given as their runs, can be read as some of the name's. */
export function findMatches(typed: string[][], name: Name): Match[] {
  const matches: Match[] = [];
  for (let typedStart = 0; typedStart < typed.length; typedStart++) {
    const typedRuns = typed[typedStart] as string[];
    for (let nameStart = 0; nameStart < name.runs.length; nameStart++) {
      const nameRuns = name.runs[nameStart] as string[];
      // Most pairs end here. The longest runs begin as all the shorter ones do.
      if (!beginsAlike(typedRuns.at(-1) as string, nameRuns.at(-1) as string)) continue;
      for (let count = 1; count <= Math.max(typedRuns.length, nameRuns.length); count++) {
        const asOne =
          count <= nameRuns.length && matchOf(typed, typedStart, 1, name, nameStart, count);
        if (asOne) matches.push(asOne);
        if (count === 1 || count > typedRuns.length) continue;
        const apart = matchOf(typed, typedStart, count, name, nameStart, 1);
        if (apart) matches.push(apart);
      }
    }
  }
  return matches;
}
