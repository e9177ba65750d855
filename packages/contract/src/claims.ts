import { distanceKm, type LatLon } from './distance';
import { foldText } from './text';

/** A pin further than this from a listing is hardly the same bar's door. */
export const SAME_PLACE_METERS = 150;

// Words that half of all bars have, and that owners add or leave out at will.
const COMMON_WORDS = new Set(
  `bar cafe caffe caffetteria cafeteria coffee kaffee pasticceria panificio panetteria forno gelateria
  panaderia confiteria bakery backerei baeckerei konditorei boulangerie patisserie padaria pastelaria
  the and und il lo la le el los las l d da di de del della dal al e y`.split(/\s+/),
);

function ownWords(name: string): string[] {
  const words = foldText(name).split(' ').filter(Boolean);
  const own = words.filter((word) => !COMMON_WORDS.has(word));
  return (own.length > 0 ? own : words).map((word) => word.replace(/([aou])e/g, '$1'));
}

/** Whether two names may be one bar's: "Caffè Elena" and "Bar Elena", or "Müller" and "Mueller & Sohn". */
export function isLikeName(one: string, other: string): boolean {
  const [a, b] = [ownWords(one), ownWords(other)];
  if (a.length === 0 || b.length === 0) return one.trim() === other.trim();
  const within = (few: string[], many: string[]): boolean =>
    few.every((word) => many.includes(word));
  return a.join('') === b.join('') || within(a, b) || within(b, a);
}

export function metersBetween(from: LatLon, to: LatLon): number {
  return Math.round(distanceKm(from, to) * 1000);
}

type NamedPlace = LatLon & { name: string };

/** What speaks against the venue being the listed bar. Empty when nothing does. */
export function claimDoubts(venue: NamedPlace, listing: NamedPlace): ('name' | 'pin')[] {
  return [
    ...(isLikeName(venue.name, listing.name) ? [] : ['name' as const]),
    ...(metersBetween(venue, listing) <= SAME_PLACE_METERS ? [] : ['pin' as const]),
  ];
}
