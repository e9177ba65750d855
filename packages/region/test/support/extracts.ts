import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { distanceKm, foldText, type LatLon, type Walk } from '@breakfast/contract';

export interface KnownAddress extends LatLon {
  street: string;
  housenumber: string;
  city: string | null;
}

export interface KnownWalk {
  from: LatLon;
  to: LatLon;
  meters: number;
}

export interface Extract {
  name: string;
  file: string;
  addresses: KnownAddress[];
  walks: KnownWalk[];
}

type Pair = [lat: number, lon: number];

/** Each NAME.osm.pbf in the folder OSM_EXTRACTS, with NAME.addresses.json and NAME.routes.json. */
export function listExtracts(): Extract[] {
  const folder = process.env.OSM_EXTRACTS;
  if (!folder) return [];
  const read = <Data>(name: string): Data => JSON.parse(readFileSync(join(folder, name), 'utf8'));
  return readdirSync(folder)
    .filter((file) => file.endsWith('.osm.pbf'))
    .map((file) => {
      const name = file.replace('.osm.pbf', '');
      const { routes } = read<{ routes: { from: Pair; to: Pair; meters: number }[] }>(
        `${name}.routes.json`,
      );
      const point = ([lat, lon]: Pair): LatLon => ({ lat, lon });
      return {
        name,
        file: join(folder, file),
        addresses: read<KnownAddress[]>(`${name}.addresses.json`),
        walks: routes.map(({ from, to, meters }) => ({ from: point(from), to: point(to), meters })),
      };
    });
}

export function isAtDoor(found: LatLon | undefined, address: LatLon): boolean {
  return found !== undefined && distanceKm(found, address) <= 0.05;
}

/** The reference counts only the part along paths. */
export function isAsLong(found: Walk | null | undefined, walk: KnownWalk): boolean {
  if (!found) return false;
  const meters = found.meters - found.offPath.start - found.offPath.end;
  return Math.abs(meters - walk.meters) <= Math.max(60, walk.meters / 10);
}

const ABBREVIATIONS: [RegExp, string][] = [
  [/^Piazza /, 'P.za '],
  [/^Viale /, 'V.le '],
  [/^Corso /, 'C.so '],
  [/^Via /, 'V. '],
  [/^Avenida /, 'Av. '],
  [/^Bulevar /, 'Bv. '],
  [/\bGeneral /, 'Gral. '],
  [/\bDoctor /, 'Dr. '],
  [/\b(San|Santa) /, 'S. '],
  [/^Sankt-/, 'St.-'],
  [/([Ss]tr)aße$/, '$1.'],
  [/([Pp]l)atz$/, '$1.'],
];

function withTypo(name: string, seed: number): string {
  const letters = [...name.matchAll(/(?<=\p{L})\p{L}(?=\p{L})|\p{L}(?=\p{L}{3})/gu)];
  const at = letters[(seed * 7) % letters.length]?.index ?? 0;
  const [head, letter, rest] = [name.slice(0, at), name.charAt(at), name.slice(at + 1)];
  const other = 'etaoinsrlcdu'.replace(letter, '').charAt(seed % 11);
  const edits = [
    rest,
    other + rest,
    letter + other + rest,
    rest.charAt(0) + letter + rest.slice(1),
  ];
  return head + edits[seed % edits.length];
}

export type TypingStyle = 'clean' | 'careless' | 'typo';

/** The ways in which people type one address. The seed picks the typos. */
export function typings(address: KnownAddress, style: TypingStyle, seed: number): string[] {
  const { street, housenumber: number } = address;
  const city = address.city ?? '';
  if (style === 'clean') return [`${street} ${number}`, `${street} ${number}, ${city}`];
  const town = city.split(' - ')[0];
  return street.split(' - ').flatMap((name, language) => {
    if (style === 'typo') {
      const [one, other] = [withTypo(name, seed + language), withTypo(name, 3 * seed + 2)];
      return [`${one} ${number}`, `${other} ${number} ${town}`.toLowerCase()];
    }
    const short = ABBREVIATIONS.reduce((text, [long, brief]) => text.replace(long, brief), name);
    const surname = name.replace(/^(Via|Viale|Piazza|Corso) \p{Lu}\S+ (?=\p{Lu}\S+$)/u, '$1 ');
    const slashed = number.replace(/(\d)([a-z])$/i, '$1/$2').toUpperCase();
    return [
      `${foldText(name)} ${number}`,
      `${name.toUpperCase()}, ${slashed}`,
      `${number} ${name}, ${town}`,
      `${short} ${number.replace(/(\d)([a-z])$/i, '$1 $2')}`,
      `${surname} n. ${number}, 12345 ${town}`,
    ];
  });
}
