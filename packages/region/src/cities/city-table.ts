import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import type { LatLon } from '@breakfast/contract';
import { WordPacker, type PackedWords } from '../word-packer';
import { readDivisions, type Divisions } from './divisions';
import { cityKey, cityListFile, readCity } from './geonames';

/** Raise it whenever the table's layout or contents change. */
export const TABLE_FORMAT = 3;

/** Only those of large cities are known by anyone, and the rest would be read into short words. */
const MIN_PEOPLE_FOR_CODE = 150_000;

export const NAME_KINDS = { main: 0, other: 1, code: 2 };
export const KIND_BITS = 2;

/** Only what ranking needs. The rest of a city is read from the list, at `lineStarts`. */
export interface CityTable {
  /** A name's id is its city's, followed by its kind in the last `KIND_BITS`. */
  names: PackedWords;
  lineStarts: Uint32Array;
  lats: Float32Array;
  lons: Float32Array;
  populations: Uint32Array;
  settlements: Uint8Array;
  divisions: Divisions;
}

export function pointOf({ lats, lons }: CityTable, id: number): LatLon {
  return { lat: lats[id] as number, lon: lons[id] as number };
}

export async function buildCityTable(): Promise<CityTable> {
  const packer = new WordPacker();
  const lineStarts = [0];
  const lats: number[] = [];
  const lons: number[] = [];
  const populations: number[] = [];
  const settlements: number[] = [];
  let bytesRead = 0;
  const lines = createInterface(createReadStream(cityListFile())).on('line', (line) => {
    const city = readCity(line);
    const id = lats.length << KIND_BITS;
    let kind = NAME_KINDS.main;
    for (const key of new Set(city.names.map(cityKey))) {
      if (key !== '') packer.add(key, id + kind);
      kind = NAME_KINDS.other;
    }
    if (city.population >= MIN_PEOPLE_FOR_CODE) {
      for (const code of city.codes) packer.add(cityKey(code), id + NAME_KINDS.code);
    }
    lats.push(city.lat);
    lons.push(city.lon);
    populations.push(city.population);
    settlements.push(Number(city.isSettlement));
    bytesRead += Buffer.byteLength(line) + 1;
    lineStarts.push(bytesRead);
  });
  await once(lines, 'close');
  return {
    names: packer.pack(),
    lineStarts: new Uint32Array(lineStarts),
    lats: new Float32Array(lats),
    lons: new Float32Array(lons),
    populations: new Uint32Array(populations),
    settlements: new Uint8Array(settlements),
    divisions: await readDivisions(),
  };
}
