import { foldText } from '../text';

/** The spellings of one typed word. It fits a name whose key holds any of them. */
export type TypedWord = readonly string[];

const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };
const CONJUNCTIONS = new Set(['and', 'e', 'ed', 'et', 'und', 'y']);
const JOINERS = /[\p{P}`´ʻʼ]/gu;
const MARKS = /[\p{P}\p{S}]/gu;
// Below these lie the signs that people leave out of a name, such as ° and ™.
const FIRST_PICTURE = '\u2300';

function unique(texts: string[]): string[] {
  return [...new Set(texts)].filter((text) => text !== '');
}

/** "L'Aquila" is "l aquila" and "laquila". "Müller" is "muller" and "mueller". */
function spellingsOf(text: string): string[] {
  const lower = text.normalize('NFC').toLowerCase();
  const forms = unique([lower, lower.replace(/[äöü]/g, (letter) => UMLAUTS[letter] ?? letter)]);
  return unique(
    unique([...forms, ...forms.map((form) => form.replace(JOINERS, ''))]).map(foldText),
  );
}

function marksOf(text: string): string[] {
  return unique(text.match(MARKS) ?? []);
}

/** The form of one or several names of a thing that `hasWords` reads. */
export function nameKey(...names: string[]): string {
  return unique([...names.flatMap(spellingsOf), marksOf(names.join('')).join('')]).join('\n');
}

function withOtherCafe(spelling: string): string[] {
  return [spelling, spelling.replace(/caff?e/, (cafe) => (cafe === 'cafe' ? 'caffe' : 'cafe'))];
}

/** An "and" between two words stands for any way of joining them. Signs count only where no letter does. */
export function typedWords(typed: string): TypedWord[] {
  const words = typed
    .split(/\s+/)
    .map(spellingsOf)
    .filter((spellings) => spellings.length > 0)
    .filter(([word = ''], at, all) => at === 0 || at === all.length - 1 || !CONJUNCTIONS.has(word))
    .map((spellings) => unique(spellings.flatMap(withOtherCafe)));
  const marks = marksOf(typed).filter((mark) => words.length === 0 || mark >= FIRST_PICTURE);
  const distinct = new Map(words.map((word) => [word.join(), word]));
  return [...distinct.values(), ...marks.map((mark) => [mark])];
}

function hasWord(key: string, word: TypedWord): boolean {
  for (const spelling of word) if (key.includes(spelling)) return true;
  return false;
}

/** Whether each typed word is part of the name, in any order. Text without a word fits no name. */
export function hasWords(key: string, words: readonly TypedWord[]): boolean {
  for (const word of words) if (!hasWord(key, word)) return false;
  return words.length > 0;
}
