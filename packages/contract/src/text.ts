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
