import { foldText } from '@breakfast/contract';
import { countryNames } from '../country';
import { cityKey, type City } from './geonames';

type Divisions = ReadonlyMap<string, string>;

function divisionsOf(city: City, divisions: Divisions): [province?: string, state?: string] {
  const state = `${city.country}.${city.stateCode}`;
  return [divisions.get(`${state}.${city.provinceCode}`), divisions.get(state)];
}

/** Whether words typed after the name, such as "Lecce", "TX" or "Italia", describe the city. */
export function liesIn(city: City, words: string[], divisions: Divisions): boolean {
  const initials = (name: string): string => name.replace(/[^A-Z]/g, '');
  const countries = countryNames(city.country);
  const descriptions = [
    ...divisionsOf(city, divisions),
    ...countries,
    ...countries.map(initials),
    ...city.names,
    city.country === 'US' ? 'USA' : city.country,
    city.stateCode,
    city.provinceCode,
  ];
  const known = foldText(descriptions.join(' ')).split(' ');
  return words.every((word, index) =>
    known.some((other) => (index === words.length - 1 ? other.startsWith(word) : other === word)),
  );
}

/** The name that the person meant, with the list's own after it: "Firenze (Florence)". */
export function nameAsSought(city: City, otherKey: string | undefined, typed: string): string {
  if (otherKey === undefined) return city.name;
  const spellings = city.names.filter((name) => cityKey(name) === otherKey);
  const spelled = typed.normalize('NFC').toLowerCase();
  const asTyped = spellings.findLast((name) => spelled.includes(name.toLowerCase()));
  return `${asTyped ?? spellings[0]} (${city.name})`;
}

export function cityLabel(
  name: string,
  city: City,
  divisions: Divisions,
  namesakes: City[] = [],
): string {
  const [province, state] = divisionsOf(city, divisions);
  const sharesState = namesakes.some(
    (other) => other.country === city.country && other.stateCode === city.stateCode,
  );
  const around = [sharesState ? province : undefined, state, countryNames(city.country)[0]];
  return [name, ...around.filter((part) => part && part !== city.name)].join(', ');
}
