import { LABEL_LANGUAGES } from '@breakfast/contract/schemas';
import type { LatLon } from '@breakfast/contract';
import { countryAt, languageOf } from '../country';
import type { OsmTags } from '../map-object';
import { partsOf } from './words';

const FORMS: Record<string, string> = {
  de: 'Bahnhof %',
  en: '% station',
  es: 'Estación de %',
  fr: 'Gare de %',
  it: 'Stazione di %',
  nl: 'Station %',
  pt: 'Estação de %',
};
const SAYS_STATION = /sta[tz]ion|esta[cç]|bahnhof|\bhbf\b|\bgare\b/i;

/** The map calls a station just "Bolzano", and people "Stazione di Bolzano". The local form is first. */
export function stationNames(tags: OsmTags, point: LatLon): string[] {
  const parts = partsOf(tags.name ?? '');
  const local = languageOf(countryAt(point) ?? 'US');
  const named = Object.keys(FORMS).filter((language) => tags[`name:${language}`]);
  const names = [local, ...named, ...LABEL_LANGUAGES].map((language) => {
    const name = tags[`name:${language}`] ?? parts[0] ?? '';
    return SAYS_STATION.test(name) ? name : (FORMS[language]?.replace('%', () => name) ?? name);
  });
  return [...new Set(names)];
}
