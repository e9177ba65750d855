const COSTS = {
  abbreviated: 0.1,
  shortened: 0.25,
  typo: 0.4,
  shortenedWithTypo: 0.65,
  twoTypos: 0.75,
};

const MAX_CONTRACTION = 5;
// One wrong key can be two letters once folded, as ß is.
const MIN_LENGTH_FOR_TWO_TYPOS = 7;
const CONSONANTS = /^[b-df-hj-np-tv-xz]+$/;

/** Whether so many dropped, added, wrong or swapped letters can turn the one word into the other. */
function isWithinTypos(typed: string, word: string, typos: number): boolean {
  if (typed === word) return true;
  if (typos === 0 || Math.abs(typed.length - word.length) > typos) return false;
  let same = 0;
  while (typed[same] === word[same]) same++;
  const fitsAfter = (inTyped: number, inWord: number): boolean =>
    isWithinTypos(typed.slice(same + inTyped), word.slice(same + inWord), typos - 1);
  const isSwap = typed[same] === word[same + 1] && typed[same + 1] === word[same];
  return fitsAfter(1, 1) || fitsAfter(1, 0) || fitsAfter(0, 1) || (isSwap && fitsAfter(2, 2));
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
function beginsAlike(typed: string, word: string): boolean {
  return (
    typed[0] === word[0] || typed[1] === word[1] || typed[0] === word[1] || typed[1] === word[0]
  );
}

/** The map itself abbreviates first names and titles: G., St., Dr. */
export function spellsOut(typed: string, word: string): boolean {
  return shortens(word, typed) && (word.length === 1 || CONSONANTS.test(word));
}

/** What it costs to read the typed word as the name's word. Infinity when it cannot be. */
export function wordCost(typed: string, word: string): number {
  if (typed === word) return 0;
  if (!beginsAlike(typed, word) || /\d/.test(typed + word)) return Infinity;
  // Only consonants: surely an abbreviation, where "via" for "viale" may be another word.
  if (shortens(typed, word)) return CONSONANTS.test(typed) ? COSTS.abbreviated : COSTS.shortened;
  const length = Math.max(typed.length, word.length);
  if (length > 2 && isWithinTypos(typed, word, 1)) return COSTS.typo;
  if (shortensWithTypo(typed, word)) return COSTS.shortenedWithTypo;
  const forgivesTwo = length >= MIN_LENGTH_FOR_TWO_TYPOS && typed.slice(0, 3) === word.slice(0, 3);
  return forgivesTwo && isWithinTypos(typed, word, 2) ? COSTS.twoTypos : Infinity;
}
