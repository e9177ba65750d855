import type { LatLon } from '@breakfast/contract';
import { iso1A2Code } from '@rapideditor/country-coder';

const namesByCountry = new Map<string, string[]>();

/** ISO 3166-1 alpha-2, or null on the high seas. A territory has its own, as its phones do. */
export function countryAt({ lat, lon }: LatLon): string | null {
  return iso1A2Code([lon, lat], { level: 'territory' });
}

/** The one that most people there speak. */
export function languageOf(country: string): string {
  return new Intl.Locale('und', { region: country }).maximize().language;
}

/** In English first, then in the country's own language and in the app's other one. */
export function countryNames(code: string): string[] {
  const known = namesByCountry.get(code);
  if (known) return known;
  const names = ['en', languageOf(code), 'it'].map(
    (locale) => new Intl.DisplayNames(locale, { type: 'region' }).of(code) ?? code,
  );
  namesByCountry.set(code, names);
  return names;
}
