import { isNumber } from './words';

/** One way to take the typed words apart. What lies outside both spans is town, postcode or noise. */
export interface Reading {
  street: readonly [start: number, end: number];
  number: readonly [start: number, end: number];
}

const MAX_NUMBER_WORDS = 3;
const MAX_CARE_OF_WORDS = 5;
const MAX_SUFFIX_LENGTH = 3;
const LONG_SUFFIX = /^(bis|ter|quater|rosso)$/;

/** A word that can only be part of the house number, when it follows one. */
export function isNumberSuffix(word: string): boolean {
  return (word.length === 1 && !isNumber(word)) || LONG_SUFFIX.test(word);
}

const UNIT_NAMES =
  'apartment|apt|appt|apto|flat|suite|ste|unit|floor|room|int|interno|scala|piano|[eé]tage|b[aâ]t|local|piso|planta|puerta|depto|top|stock';
const UNIT = new RegExp(
  `(?<![\\p{L}\\p{N}])(?:(?:${UNIT_NAMES})[.\\s#]*\\d+[a-z]?|\\d+(?:st|nd|rd|th) floor)(?![\\p{L}\\p{N}])`,
  'giu',
);

/** Without "Flat 5" or "int. 2", if a number is left that can be the house's. */
export function withoutUnit(text: string): string {
  const rest = text.replace(UNIT, ' ');
  return /\d/.test(rest) ? rest : text;
}

const CARE_OF =
  /(?<![\p{L}\p{N}])(?:c\/o|c\.o\.|presso|care of|chez|z\. ?hd\.?|attn:?)\s+(?=\p{L})/iu;

/** The text without "c/o Studio Rossi". With no comma to end that name, each word may be its last. */
export function withoutCareOf(text: string): string[] {
  const found = CARE_OF.exec(text);
  if (!found) return [text];
  const before = text.slice(0, found.index);
  const after = text.slice(found.index + found[0].length);
  const [name = '', ...rest] = after.split(',');
  const words = name.split(/\s+/);
  const ends = words.slice(0, MAX_CARE_OF_WORDS).map((_, last) => words.slice(last + 1).join(' '));
  return [...new Set([...ends, ''])].map((end) => [before + end, ...rest].join(','));
}

/** Any number may be the house's or part of the street's name, so each is tried as both. */
export function readingsOf(words: string[]): Reading[] {
  const readings: Reading[] = [{ street: [0, words.length], number: [0, 0] }];
  words.forEach((word, start) => {
    if (!isNumber(word)) return;
    for (let end = start + 1; end <= start + MAX_NUMBER_WORDS; end++) {
      const number = [start, end] as const;
      if (start > 0) readings.push({ street: [0, start], number });
      const next = words[end];
      if (next === undefined) break;
      readings.push({ street: [end, words.length], number });
      if (!isNumber(next) && next.length > MAX_SUFFIX_LENGTH && !LONG_SUFFIX.test(next)) break;
    }
  });
  return readings;
}
