export const TYPO_COST = 0.4;

const COSTS = {
  abbreviated: 0.1,
  shortened: 0.25,
  typo: TYPO_COST,
  shortenedWithTypo: 0.65,
  twoTypos: 0.75,
};

const MAX_CONTRACTION = 5;
// One wrong key can be two letters once folded, as ß is.
const MIN_LENGTH_FOR_TWO_TYPOS = 7;
const DIGIT = /\d/;
const CONSONANTS = /^[b-df-hj-np-tv-xz]+$/;

/**
 * Whether so many dropped, added, wrong or swapped letters can turn the one word into the other.
 * They are read from `typedAt` and `wordAt` on.
 */
function isWithinTypos(
  typed: string,
  word: string,
  typos: number,
  typedAt = 0,
  wordAt = 0,
): boolean {
  if (Math.abs(typed.length - typedAt - (word.length - wordAt)) > typos) return false;
  let one = typedAt;
  let other = wordAt;
  for (; one < typed.length && other < word.length; one++, other++) {
    if (typed.charCodeAt(one) !== word.charCodeAt(other)) break;
  }
  if (one === typed.length || other === word.length) return true;
  if (typos === 0) return false;
  const isSwap =
    typed.charAt(one) === word.charAt(other + 1) && typed.charAt(one + 1) === word.charAt(other);
  return (
    isWithinTypos(typed, word, typos - 1, one + 1, other + 1) ||
    isWithinTypos(typed, word, typos - 1, one + 1, other) ||
    isWithinTypos(typed, word, typos - 1, one, other + 1) ||
    (isSwap && isWithinTypos(typed, word, typos - 1, one + 2, other + 2))
  );
}

/**
 * Abbreviations need no list, in any language: they are a word's beginning (Str., Av.), or its
 * first letter and a few more, ending on its last or on a consonant (V.le, Avda., Blvd.).
 */
function shortens(short: string, word: string): boolean {
  if (short.length >= word.length || short[0] !== word[0]) return false;
  if (word.startsWith(short)) return true;
  if (short.length > MAX_CONTRACTION) return false;
  if (short.at(-1) !== word.at(-1) && /[aeiou]/.test(short.slice(1))) return false;
  let matched = 0;
  for (const letter of word) if (letter === short[matched]) matched++;
  return matched === short.length;
}

function shortensWithTypo(typed: string, word: string): boolean {
  const { length } = typed;
  if (length < 6 || word.length <= length) return false;
  return [length - 1, length, length + 1].some((end) =>
    isWithinTypos(typed, word.slice(0, end), 1),
  );
}

/** Rules out most pairs cheaply: one typo leaves one of the first two letters in or near its place. */
export function beginsAlike(typed: string, word: string): boolean {
  const first = word.charCodeAt(0);
  const second = word.length > 1 ? word.charCodeAt(1) : first;
  const typedFirst = typed.charCodeAt(0);
  const typedSecond = typed.length > 1 ? typed.charCodeAt(1) : typedFirst;
  return (
    typedFirst === first || typedSecond === second || typedFirst === second || typedSecond === first
  );
}

/** The map itself abbreviates first names and titles: G., St., Dr. */
export function spellsOut(typed: string, word: string): boolean {
  return shortens(word, typed) && (word.length === 1 || CONSONANTS.test(word));
}

/** What it costs to read the typed word as the name's word. Infinity when it cannot be. */
export function wordCost(typed: string, word: string): number {
  if (typed === word) return 0;
  if (!beginsAlike(typed, word) || DIGIT.test(typed) || DIGIT.test(word)) return Infinity;
  // Only consonants: surely an abbreviation, where "via" for "viale" may be another word.
  if (shortens(typed, word)) return CONSONANTS.test(typed) ? COSTS.abbreviated : COSTS.shortened;
  const length = Math.max(typed.length, word.length);
  if (length > 2 && isWithinTypos(typed, word, 1)) return COSTS.typo;
  if (shortensWithTypo(typed, word)) return COSTS.shortenedWithTypo;
  const forgivesTwo = length >= MIN_LENGTH_FOR_TWO_TYPOS && typed.slice(0, 3) === word.slice(0, 3);
  return forgivesTwo && isWithinTypos(typed, word, 2) ? COSTS.twoTypos : Infinity;
}
