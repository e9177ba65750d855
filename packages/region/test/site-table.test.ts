import { deserialize, serialize } from 'node:v8';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packSites, SiteTable } from '../src/addresses/site-table';

const text = fc.string({ unit: 'grapheme' });
const degrees = fc.integer({ min: -9e8, max: 9e8 }).map((units) => units / 1e7);
const anySite = fc.record({
  name: text,
  lat: degrees,
  lon: degrees,
  precision: fc.constantFrom('street' as const, 'place' as const),
  isProminent: fc.boolean(),
  spellings: fc.array(text),
  towns: fc.array(text),
  isTownGuessed: fc.boolean(),
  postcodes: fc.array(text),
  firstDoor: fc.nat(),
  endDoor: fc.nat(),
});

test('each site comes back from the shelf as it went in, also after the table has let it go', () => {
  const sites = fc.sample(anySite, 1200);
  const table = new SiteTable(deserialize(serialize(packSites(sites))));
  const first = table.at(0);
  expect(sites.map((_, id) => table.at(id))).toEqual(sites);
  expect(table.at(0)).not.toBe(first);
  expect(table.at(0)).toEqual(first);
});
