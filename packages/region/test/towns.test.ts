import { isCovered, nearestTown } from '@breakfast/contract';
import { describe, expect, test } from 'vitest';
import { Cities, geocode } from '../src';
import { regionOf, temporaryFolder, Town, type Spot } from './support/town';

const cities = await Cities.load(temporaryFolder());

const SYLLABLES = ['bra', 'cre', 'dro', 'fli', 'glu', 'pla'];
const TOWNS = SYLLABLES.flatMap((first, row) =>
  SYLLABLES.map((second, column) => ({
    name: `Monte${first}${second}no`,
    postcode: `4${row}${column}10`,
    spot: [-30_000 * column, 30_000 * row] as Spot,
  })),
);
const [first, last] = [TOWNS[0]!, TOWNS.at(-1)!];

describe('36 towns that each have a Via Roma', async () => {
  const land = new Town();
  for (const { name, postcode, spot } of TOWNS) {
    const [east, north] = spot;
    land.node([east, north + 50], {
      place: 'town',
      name,
      population: name === first.name ? '90000' : '9000',
    });
    land.street('Via Roma', spot, name === first.name ? ['12', '99'] : ['12'], {
      'addr:city': name,
      'addr:postcode': postcode,
    });
    land.street('Via del Forno', [east, north + 900]);
    land.node([east + 50, north + 910], { amenity: 'cafe', name: 'Bar Centrale' });
  }
  land.street('Vicolo Unico', [last.spot[0], last.spot[1] + 300], ['3']);
  const region = await land.build();
  const find = (text: string, near?: Spot) =>
    geocode({ addresses: region.addresses, cities: async () => cities }, text, {
      near: near && land.at(near),
    });

  test('a typed town or postcode decides, wherever the person is', async () => {
    for (const { name, postcode } of TOWNS) {
      for (const typed of [
        `Via Roma 12, ${name}`,
        `${name}, via roma 12`,
        `via roma 12 ${postcode}`,
      ]) {
        expect(await find(typed, first.spot), typed).toMatchObject({
          label: `Via Roma 12, ${name}`,
          ambiguous: false,
        });
      }
    }
  });

  test('and then the position', async () => {
    for (const { name, spot } of TOWNS) {
      expect(await find('via roma 12', spot)).toMatchObject({
        label: `Via Roma 12, ${name}`,
        ambiguous: false,
      });
    }
  });

  test('with neither, the choice is offered', async () => {
    for (const near of [undefined, [900_000, 0] as Spot]) {
      const found = (await find('via roma 12', near))!;
      expect(found.ambiguous).toBe(true);
      expect(new Set([found, ...found.alternatives].map(({ label }) => label)).size).toBe(6);
    }
  });

  test("a number or a street that the town lacks is never another town's", async () => {
    const street = { label: `Via Roma, ${last.name}`, precision: 'street' };
    expect(await find(`Via Roma 99, ${last.name}`, first.spot)).toMatchObject(street);
    expect(await find(`Via Roma 99, ${last.postcode}`, first.spot)).toMatchObject(street);
    expect(await find('Via Roma 99', last.spot)).toMatchObject(street);
    expect(await find(`Vicolo Unico 3, ${first.name}`)).toMatchObject({
      label: `${first.name}, Italy`,
      alternatives: [],
    });
  });

  test('a street that only one town has is found from anywhere, with a typo too', async () => {
    for (const typed of ['Vicolo Unico 3', 'vicolo unioc 3']) {
      expect(await find(typed, first.spot)).toMatchObject({
        label: `Vicolo Unico 3, ${last.name}`,
        ambiguous: false,
      });
    }
  });

  test("a town that the world's list lacks is found by its name", async () => {
    expect(await find(last.name)).toMatchObject({
      label: `${last.name}, Italy`,
      precision: 'city',
    });
  });

  test('a café with no address gets its street and its own town, and is found by either', () => {
    expect(region.businesses.map(({ address }) => address).sort()).toEqual(
      TOWNS.map(({ name }) => `Via del Forno, ${name}`).sort(),
    );
    const there = { address: `Via del Forno, ${last.name}` };
    expect(region.searchBusinesses('bar centrale', land.at(last.spot))[0]).toMatchObject(there);
    expect(region.searchBusinesses(`bar centrale ${last.name}`)[0]).toMatchObject(there);
  });

  test('the towns are covered, and the land between them is not', () => {
    const { info } = region;
    expect(info.name).toBe(first.name);
    for (const {
      name,
      spot: [east, north],
    } of TOWNS) {
      expect(isCovered(info, land.at([east + 100, north + 100]))).toBe(true);
      expect(isCovered(info, land.at([east + 9000, north]))).toBe(false);
      expect(nearestTown(info, land.at([east + 9000, north])).name).toBe(name);
    }
  });
});

test("a street that runs on into the next town keeps each town's doors", async () => {
  const land = new Town();
  land.street('Via Dante', [0, 0], ['5', '7'], { 'addr:city': 'Montebrano' });
  land.street('Via Dante', [400, 0], ['7'], { 'addr:city': 'Montecreno' });
  const { addresses } = await land.build();
  const labels = (text: string) => addresses.search(text).map(({ place }) => place.label);
  expect(labels('Via Dante 7, Montecreno')).toEqual(['Via Dante 7, Montecreno']);
  expect(labels('Via Dante 5, Montecreno')).toEqual(['Via Dante, Montecreno']);
});

test('extracts far apart make one region, even if their ids are the same', async () => {
  const towns = [new Town(), new Town({ lat: 48.14, lon: 11.58 })];
  towns.forEach((town, index) => town.street(['Via Roma', 'Hauptstraße'][index]!, [0, 0], ['1']));
  const region = await regionOf(towns.map((town) => town.save()));
  for (const town of towns)
    expect(region.walk(town.at([0, 0]), town.at([400, 0]))?.meters).toBe(400);
  expect(region.addresses.search('hauptstr 1')[0]!.place).toMatchObject({
    precision: 'address',
    country: 'DE',
  });
  expect(isCovered(region.info, { lat: 46, lon: 11.8 })).toBe(false);
});
