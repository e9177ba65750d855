import { foldText } from '@breakfast/contract';
import { dataFile } from '../data-files';

export interface City {
  name: string;
  /** The main name first. */
  names: string[];
  /** Three capitals each, such as NYC. Most are its airports'. */
  codes: string[];
  lat: number;
  lon: number;
  /** False for a city's districts and for places that are no more. */
  isSettlement: boolean;
  country: string;
  stateCode: string;
  provinceCode: string;
  population: number;
}

const READ_COLUMNS = [1, 3, 4, 5, 7, 8, 10, 11, 14];
const CODE = /^[A-Z]{3}$/;
// The list's own transliterations start in lower case.
const NOT_A_NAME = /^([A-Z]{3}$|[a-z]|$)/;

/** GeoNames' places of 500 people or more, one a line: https://download.geonames.org/export/dump/ */
export function cityListFile(): string {
  return dataFile('cities.txt');
}

export function readCity(line: string): City {
  const columns = line.split('\t', 15);
  const name = columns[1] ?? '';
  const others = columns[3]?.split(',') ?? [];
  return {
    name,
    names: [name, ...others.filter((other) => !NOT_A_NAME.test(other))],
    codes: others.filter((other) => other.length === 3 && CODE.test(other)),
    lat: Number(columns[4]),
    lon: Number(columns[5]),
    isSettlement: !/^PPL[XHQW]$/.test(columns[7] ?? ''),
    country: columns[8] ?? '',
    stateCode: columns[10] ?? '',
    provinceCode: columns[11] ?? '',
    population: Number(columns[14]),
  };
}

/** The line with only what `readCity` reads. */
export function shortenedLine(line: string): string {
  const { names, codes } = readCity(line);
  const columns = line.split('\t', 15).map((value, at) => (READ_COLUMNS.includes(at) ? value : ''));
  return columns.with(3, [...names.slice(1), ...codes].join(',')).join('\t');
}

/** Without spaces, so that San Remo finds Sanremo. */
export function cityKey(name: string): string {
  // Half of the names need no folding, and there are 700,000 to index.
  if (/^[ -~]*$/.test(name)) return name.toLowerCase().replace(/[^a-z\d]/g, '');
  return foldText(name).replaceAll(' ', '');
}
