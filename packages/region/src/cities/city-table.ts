import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setImmediate } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';
import { WordPacker, type PackedWords } from '../word-packer';
import { cityKey, cityListFile, readCity, readDivisions } from './geonames';

/** Raise it whenever the table's layout changes. */
const FORMAT = 2;
const LONGEST_STRETCH_MS = 5;

/** Only what ranking needs. The rest of a city is read from the list, at `lineStarts`. */
export interface CityTable {
  /** A name's id is twice its city's, plus one unless it is the main name. */
  names: PackedWords;
  lineStarts: Uint32Array;
  lats: Float32Array;
  lons: Float32Array;
  populations: Uint32Array;
  settlements: Uint8Array;
  divisions: Map<string, string>;
}

function createPause(): () => Promise<void> {
  let resumedAt = performance.now();
  return async () => {
    if (performance.now() - resumedAt < LONGEST_STRETCH_MS) return;
    await setImmediate();
    resumedAt = performance.now();
  };
}

async function buildTable(): Promise<CityTable> {
  const packer = new WordPacker();
  const lineStarts = [0];
  const [lats, lons, populations, settlements]: [number[], number[], number[], number[]] = [
    [],
    [],
    [],
    [],
  ];
  let bytesRead = 0;
  for await (const line of createInterface(createReadStream(cityListFile()))) {
    const city = readCity(line);
    [...new Set(city.names.map(cityKey))].forEach((key, index) => {
      if (key !== '') packer.add(key, 2 * lats.length + Math.min(index, 1));
    });
    lats.push(city.lat);
    lons.push(city.lon);
    populations.push(city.population);
    settlements.push(Number(city.isSettlement));
    bytesRead += Buffer.byteLength(line) + 1;
    lineStarts.push(bytesRead);
  }
  return {
    names: await packer.pack(createPause()),
    lineStarts: new Uint32Array(lineStarts),
    lats: new Float32Array(lats),
    lons: new Float32Array(lons),
    populations: new Uint32Array(populations),
    settlements: new Uint8Array(settlements),
    divisions: readDivisions(),
  };
}

/**
 * The table takes seconds to build, so it is kept in the folder. Losing it costs only that time.
 * `buildApart` has another process put it there, since a heap that has grown for it stays large.
 */
export async function loadCityTable(
  cacheFolder: string,
  buildApart?: () => Promise<unknown>,
): Promise<CityTable> {
  const { size } = await stat(cityListFile());
  const file = join(cacheFolder, `cities-${FORMAT}-${size}.bin`);
  try {
    return deserialize(await readFile(file)) as CityTable;
  } catch {
    if (buildApart) return buildApart().then(() => loadCityTable(cacheFolder));
    const table = await buildTable();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(cacheFolder, { recursive: true })
      .then(() => writeFile(draft, serialize(table), { flush: true }))
      .then(() => rename(draft, file))
      .catch((error: Error) =>
        process.emitWarning(`The city index was not kept: ${error.message}`),
      );
    return table;
  }
}
