import type { LatLon } from '@breakfast/contract';
import { iso1A2Code } from '@rapideditor/country-coder';

/** ISO 3166-1 alpha-2, or null on the high seas. A territory has its own, as its phones do. */
export function countryAt({ lat, lon }: LatLon): string | null {
  return iso1A2Code([lon, lat], { level: 'territory' });
}
