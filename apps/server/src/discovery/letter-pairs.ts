export const PAIR_KINDS = 96;

/** A number below `PAIR_KINDS` for each pair of neighbouring letters. A name has those of any part of it. */
export function letterPairs(spelling: string): number[] {
  const letters = spelling.replaceAll(' ', '');
  const pairs: number[] = [];
  for (let at = 1; at < letters.length; at++) {
    pairs.push((letters.charCodeAt(at - 1) * 31 + letters.charCodeAt(at)) % PAIR_KINDS);
  }
  return pairs;
}
