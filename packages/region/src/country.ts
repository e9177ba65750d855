import type { LatLon } from '@breakfast/contract';
import { LABEL_LANGUAGES } from '@breakfast/contract/schemas';
import { iso1A2Code, iso1A3Code } from '@rapideditor/country-coder';
import { remembered } from './arrays';

// Intl is too slow to ask for every namesake of a city.
const languages = new Map<string, string>();
const names = new Map<string, string>();

/** ISO 3166-1 alpha-2, or null on the high seas. A territory has its own, as its phones do. */
export function countryAt({ lat, lon }: LatLon): string | null {
  return iso1A2Code([lon, lat], { level: 'territory' });
}

/** IT and ITA. */
export function countryCodes(country: string): string[] {
  return [country, iso1A3Code(country) ?? country];
}

/** The one that most people there speak. */
export function languageOf(country: string): string {
  return remembered(
    languages,
    country,
    () => new Intl.Locale('und', { region: country }).maximize().language,
  );
}

export function countryName(country: string, language: string): string {
  return remembered(
    names,
    `${language} ${country}`,
    () => new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(country) ?? country,
  );
}

/** In the app's languages and in the country's own. */
export function countryNames(country: string): string[] {
  return [...LABEL_LANGUAGES, languageOf(country)].map((language) =>
    countryName(country, language),
  );
}
