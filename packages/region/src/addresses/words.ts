import { foldText } from '@breakfast/contract';

// P.za, V.le, C.so: one word, whose middle the dot stands for.
const CONTRACTION = /(?<![\p{L}\p{N}])(\p{L})\.(?=\p{L}{2,3}(?!\p{L}))/gu;
const ROMAN_NUMERAL = /\b(?=[IVX])(X{0,3})(IX|IV|V?I{0,3})\b(?!\.)/g;
const ROMAN_UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];
const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const DIGIT_ZERO = '0'.charCodeAt(0);
/** How many words may be written as one, typed or on the map. */
const MAX_JOINED = 4;

/** Folded, with digits apart from letters: `12A`, `12/a` and `12 a` are the same two words. */
export function wordsOf(text: string): string[] {
  return foldText(text.replace(CONTRACTION, '$1')).match(/\d+|[^\d ]+/g) ?? [];
}

export function isNumber(word: string | undefined): boolean {
  const first = word?.charCodeAt(0) ?? 0;
  return first >= DIGIT_ZERO && first <= DIGIT_ZERO + 9;
}

/** Empty from 40 on, which is past every date and pope. */
export function romanNumeral(number: number): string {
  return number < 40 ? 'X'.repeat(Math.floor(number / 10)) + ROMAN_UNITS[number % 10] : '';
}

/** The names in a bilingual one, such as "Rue Haute - Hoogstraat". */
export function partsOf(name: string): string[] {
  return name.split(/ [-–] |\s*[/;]\s*/).filter((part) => part !== '');
}

/** The ways in which people write one name, each as its words. */
export function spellingsOf(name: string): string[] {
  const inDigits = name.replace(ROMAN_NUMERAL, (whole, tens: string, units: string) =>
    whole === '' ? '' : String(10 * tens.length + ROMAN_UNITS.indexOf(units)),
  );
  const spelledOut = name.toLowerCase().replace(/[äöüøå]/g, (letter) => SPELLED_OUT[letter] ?? '');
  const spellings = [name, inDigits, spelledOut].map((spelling) => wordsOf(spelling).join(' '));
  return [...new Set(spellings)].filter((spelling) => spelling !== '');
}

/** Each word and each two neighbours as one, since compounds are written both ways. */
export function searchTermsOf(words: readonly string[]): string[] {
  return [...words, ...words.slice(1).map((word, index) => words[index] + word)];
}

/** Each word, then it and the next as one, and so on: `runs[start][count - 1]`. */
export function runsOf(words: string[]): string[][] {
  return words.map((_, start) => {
    let run = '';
    return words.slice(start, start + MAX_JOINED).map((word) => (run += word));
  });
}
