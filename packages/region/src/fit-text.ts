import { cleanText, countCharacters } from '@breakfast/contract';

/** On one line, and cut short with an ellipsis where it is too long. */
export function fitText(text: string, maxCharacters: number): string {
  const clean = cleanText(text).replace(/\s+/g, ' ').trim();
  if (countCharacters(clean) <= maxCharacters) return clean;
  return `${[...clean].slice(0, maxCharacters - 1).join('')}…`;
}
