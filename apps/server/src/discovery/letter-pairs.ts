import type { TypedWord } from '@breakfast/contract';

export const PAIR_KINDS = 96;

/** A number below `PAIR_KINDS` for each pair of neighbouring letters. A name has those of any part of it. */
export function letterPairs(spelling: string): Set<number> {
  const pairs = new Set<number>();
  for (let at = 1; at < spelling.length; at++) {
    pairs.add((spelling.charCodeAt(at - 1) * 31 + spelling.charCodeAt(at)) % PAIR_KINDS);
  }
  return pairs;
}

/** The pairs that a name must have to hold all the words, in whichever of their spellings. */
export function requiredPairs(words: readonly TypedWord[]): number[] {
  const required = words.flatMap((word) => {
    const [first = [], ...others] = word.map(letterPairs);
    return [...first].filter((pair) => others.every((other) => other.has(pair)));
  });
  return [...new Set(required)];
}
