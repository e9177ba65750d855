import { foldText } from '@breakfast/contract';
import { countryCodes, countryNames } from '../country';
import { divisionCodesOf, type Divisions } from './divisions';
import type { City } from './geonames';

/** How well words fit: each as a whole, the last as a beginning, or as some other part of the country. */
export type Fit = 'whole' | 'unfinished' | 'country';

function initialsOf(name: string): string {
  return name.replace(/[^A-Z]/g, '');
}

function wordsIn(names: string[]): string[] {
  return foldText(names.join(' ')).split(' ');
}

/** How words typed beside the name, such as "Lecce", "TX", "Bayern" or "Italia", describe the city. */
export function fitOf(words: string[], city: City, divisions: Divisions): Fit | undefined {
  const around = [
    ...divisionCodesOf(city).flatMap((code) => [
      divisions.names.get(code) ?? '',
      ...(divisions.localNames.get(code) ?? []),
    ]),
    ...countryNames(city.country),
  ];
  const known = wordsIn([
    ...around,
    ...around.map(initialsOf),
    ...countryCodes(city.country),
    city.stateCode,
    city.provinceCode,
  ]);
  // As in "Bolzano Bozen", or a label's "Firenze (Florence)".
  const own = wordsIn(city.names);
  const unknown = words.filter((word) => !known.includes(word) && !own.includes(word));
  const [first] = unknown;
  if (first === undefined) return 'whole';
  const isLast = unknown.length === 1 && first === words.at(-1);
  if (isLast && known.some((word) => word.startsWith(first))) return 'unfinished';
  const elsewhere = wordsIn(divisions.localNames.get(city.country) ?? []);
  return unknown.every((word) => word.length > 2 && elsewhere.includes(word))
    ? 'country'
    : undefined;
}
