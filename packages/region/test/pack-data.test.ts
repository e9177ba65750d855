import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { expect, test } from 'vitest';
import { readCity } from '../src/cities/geonames';
import { DATA_FILES, dataFile } from '../src/data-files';
import { packData } from '../src/pack-data';
import { temporaryFolder } from './support/town';

test('the packed data has every file, and the same cities in far less room', () => {
  const folder = temporaryFolder();
  packData(folder);
  expect(readdirSync(join(folder, 'data')).sort()).toEqual(
    [...Object.keys(DATA_FILES), 'CREDITS.txt'].sort(),
  );
  const files = [dataFile('cities.txt'), join(folder, 'data/cities.txt')] as const;
  const [whole = [], packed = []] = files.map((file) =>
    readFileSync(file, 'utf8').trimEnd().split('\n'),
  );
  expect(packed).toHaveLength(whole.length);
  expect(
    whole.filter((line, at) => !isDeepStrictEqual(readCity(line), readCity(packed[at]!))),
  ).toEqual([]);
  expect(statSync(files[1]).size).toBeLessThan(0.65 * statSync(files[0]).size);
});
