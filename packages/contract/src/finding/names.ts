import { foldText } from '../text';

/** Punctuation may stand for a space or for nothing: "L'Aquila" is "l aquila" and "laquila". */
export function nameSpellings(text: string): string[] {
  const parted = foldText(text);
  const joined = foldText(text.replace(/[\p{P}`´ʻʼ]/gu, ''));
  return parted === joined ? [parted] : [parted, joined];
}

/** The form of a venue's name that `nameTest` reads. */
export function nameKey(name: string): string {
  return nameSpellings(name).join('\n');
}

/** Whether what was typed is part of a name, whatever its case, accents and punctuation. */
export function nameTest(typed: string): (key: string) => boolean {
  const spellings = nameSpellings(typed);
  return (key) => spellings.some((spelling) => key.includes(spelling));
}
