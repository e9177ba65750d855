import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { shortenedLine } from './cities/geonames';
import { dataFile, type DataName } from './data-files';

const COPIED: DataName[] = ['states.json', 'provinces.json', 'countries.json', 'glyphs'];
const CREDITS = `cities.txt, states.json, provinces.json: from GeoNames (https://www.geonames.org), CC BY 4.0. Unused columns and names are left out.
countries.json: from Natural Earth, in the public domain, through world-atlas (ISC, Copyright Michael Bostock).
glyphs: Noto Sans, Copyright The Noto Project Authors, SIL Open Font License 1.1 (https://openfontlicense.org).
montevideo: © OpenStreetMap contributors, ODbL 1.0 (https://www.openstreetmap.org/copyright), through @mapbox/mvt-fixtures.
`;

/** Puts what the program reads of the data packages beside its bundle. */
export function packData(bundleFolder: string): void {
  const folder = join(bundleFolder, 'data');
  mkdirSync(join(folder, 'montevideo'), { recursive: true });
  for (const name of COPIED) cpSync(dataFile(name), join(folder, name), { recursive: true });
  for (const tile of readdirSync(dataFile('montevideo'))) {
    const bytes = readFileSync(join(dataFile('montevideo'), tile));
    writeFileSync(join(folder, 'montevideo', `${tile}.gz`), gzipSync(bytes));
  }
  const lines = readFileSync(dataFile('cities.txt'), 'utf8')
    .split('\n')
    .filter((line) => line !== '');
  writeFileSync(
    join(folder, 'cities.txt'),
    lines.map((line) => `${shortenedLine(line)}\n`).join(''),
  );
  writeFileSync(join(folder, 'CREDITS.txt'), CREDITS);
}
