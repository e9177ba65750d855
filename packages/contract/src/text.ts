import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts as a person does: an emoji is one. Hermes has no Intl.Segmenter, hence the library. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

// Letters that Unicode does not decompose into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/** The form in which names are compared: lower case, no accents, words parted by single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\ufe00-\ufe0f]/g, '')
    .replace(/[ßæœøłđðþıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/(?:[^\p{L}\p{N}\p{M}]|[ʻʼ])+/gu, ' ')
    .trim();
}

// Overrides, embeddings and isolates act on the text after them. The direction marks, which act
// only as a letter does, stay.
const STEERING = /[\u202a-\u202e\u2066-\u206f\ufff9-\ufffb]/g;
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const CONTROL = /(?!\n)\p{Cc}/gu;

/** Without what steers a terminal or the text around it. Line breaks become spaces unless `multiline`. */
export function cleanText(text: string, multiline = false): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(multiline ? /\t/g : /[\t\n]/g, ' ')
    .replace(CONTROL, '')
    .replace(STEERING, '');
}

/** For someone's text inside a sentence: whatever its script, it reorders no word around it. */
export function isolateText(text: string): string {
  // An isolate ends with its line.
  return cleanText(text, true).replace(/.+/g, '\u2068$&\u2069');
}

const INVISIBLE = /[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** An e-mail as it looks: two that cannot be told apart on a screen are one. */
export function plainEmail(typed: string): string {
  return typed.replace(INVISIBLE, '').trim().toLowerCase().normalize();
}
