import { countryName, languageOf } from '../country';
import { divisionCodesOf, type Divisions } from './divisions';
import { cityKey, type City } from './geonames';

/** The name that the person meant, with the list's own after it: "Firenze (Florence)". */
export function nameAsSought(city: City, otherKey: string | undefined, typed: string): string {
  if (otherKey === undefined) return city.name;
  const spellings = city.names.filter((name) => cityKey(name) === otherKey);
  const spelled = typed.normalize('NFC').toLowerCase();
  const asTyped = spellings.findLast((name) => spelled.includes(name.toLowerCase()));
  return `${asTyped ?? spellings[0]} (${city.name})`;
}

/** Its state and country, and its province too if one of the `namesakes` is in that state. */
export function surroundingsOf(
  city: City,
  namesakes: City[],
  { names, localNames }: Divisions,
  language: string,
): string[] {
  // GeoNames' are in English, and ISO's in the country's language.
  const isLocal = language !== 'en' && language === languageOf(city.country);
  const [province, state] = divisionCodesOf(city).map(
    (code) => (isLocal ? localNames.get(code)?.[0] : undefined) ?? names.get(code),
  );
  const sharesState = namesakes.some(
    (other) => other.country === city.country && other.stateCode === city.stateCode,
  );
  return [sharesState ? province : undefined, state, countryName(city.country, language)].filter(
    (part): part is string => part !== undefined && part !== city.name,
  );
}
