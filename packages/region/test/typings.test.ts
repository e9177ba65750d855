import { describe, expect, test } from 'vitest';
import { Cities, geocode } from '../src';
import { temporaryFolder, Town } from './support/town';

const cities = await Cities.load(temporaryFolder());

/** Each street has the numbers 5, 12 and 120, unless others follow its name. */
async function finderIn(city: string, lat: number, lon: number, streets: string[]) {
  const town = new Town({ lat, lon });
  streets.forEach((street, index) => {
    const [name, numbers = '5,12,120'] = street.split(': ');
    town.street(name!, [0, 100 * index], numbers.split(','), { 'addr:city': city });
  });
  const sources = { addresses: (await town.build()).addresses, cities: async () => cities };
  return async (typed: string) => (await geocode(sources, typed))?.label.split(', ')[0];
}

describe('in English', async () => {
  const find = await finderIn('Springfield', 39.8, -89.65, [
    ...['North Main Street', 'South Main Street', 'Main Avenue', 'High Street'],
    ...['East 5th Street', 'West 5th Street', '5th Avenue', 'First Street', 'West 42nd Street'],
    ...['Lincoln Avenue Northeast', 'Lincoln Avenue Southeast', 'Baker Street: 10-14,221B'],
  ]);

  test.each([
    ['12 N Main St', '12 North Main Street'],
    ['12 S. Main St.', '12 South Main Street'],
    ['5 w 5th st', '5 West 5th Street'],
    ['12 Fifth Avenue', '12 5th Avenue'],
    ['12 1st St', '12 First Street'],
    ['120 W 42 St', '120 West 42nd Street'],
    ['12 Lincoln Ave SE', '12 Lincoln Avenue Southeast'],
    ['12 Lincoln Ave N.E.', '12 Lincoln Avenue Northeast'],
    ['Flat 5, 12 High Street', '12 High Street'],
    ['12 High St Apt 5', '12 High Street'],
    ['12 High St EC1V9BP', '12 High Street'],
    ['12-14 High Street', '12 High Street'],
    ['12 Baker Street', '10-14 Baker Street'],
    ['11 Baker Street', 'Baker Street'],
    ['12 Main St', expect.stringMatching(/Main Street$/)],
    ['12 Elm St', undefined],
  ])('%s', async (typed, label) => expect(await find(typed)).toEqual(label));
});

describe('in French', async () => {
  const find = await finderIn('Lyon', 45.76, 4.83, [
    ...['Rue de la République: 12,12 bis,14B', 'Place de la République', 'Quai de la République'],
    ...['Rue du 8 Mai 1945', 'Rue du Quatre-Septembre', 'Rue du Bœuf'],
  ]);

  test.each([
    ['12 pl republique', '12 Place de la République'],
    ['12 b rue de la republique', '12 bis Rue de la République'],
    ['14 bis rue de la republique', '14B Rue de la République'],
    ['12 rue du huit mai', '12 Rue du 8 Mai 1945'],
    ['12 rue du 4 septembre', '12 Rue du Quatre-Septembre'],
    ['5 rue du boeuf, Lyon 5e', '5 Rue du Bœuf'],
    ['12 rue du Bœuf, Genève', 'Genève'],
    ['12 rue du chat perdu', undefined],
    ['12 rue Victor Hugo', undefined],
  ])('%s', async (typed, label) => expect(await find(typed)).toBe(label));
});

describe('in Spanish', async () => {
  const streets = ['Calle de Alcalá: 3,12', 'Calle Mayor', 'Calle del Dos de Mayo'];
  const find = await finderIn('Madrid', 40.41, -3.7, streets);

  test.each([
    ['C/ Alcalá nº 12, 3º izq, 28014 Madrid', 'Calle de Alcalá 12'],
    ['Alcalá 12 3 B', 'Calle de Alcalá 12'],
    ['Calle Mayor 12 bajo', 'Calle Mayor 12'],
    ['calle 2 de mayo 5', 'Calle del Dos de Mayo 5'],
  ])('%s', async (typed, label) => expect(await find(typed)).toBe(label));
});

describe('in Italian', async () => {
  const find = await finderIn('Forlì', 44.22, 12.04, [
    'Via XX Settembre',
    'Via Quattro Novembre',
    'Via 2 Giugno',
    'Via Roma',
    'Via del Piano',
  ]);

  test.each([
    ['via venti settembre 5', 'Via XX Settembre 5'],
    ['via IV novembre 5', 'Via Quattro Novembre 5'],
    ['via 4 novembre 5', 'Via Quattro Novembre 5'],
    ['via due giugno 5', 'Via 2 Giugno 5'],
    ['via 3 giugno 5', expect.not.stringMatching(/Giugno 5/)],
    ['via roma 12 int. 5', 'Via Roma 12'],
    ['Hackenstraße 5r', undefined],
    ['Via Ignota 12 interno 3', undefined],
    ['via roma, civ. 12', 'Via Roma 12'],
    ['via roma 12 I-47121 Forlì', 'Via Roma 12'],
    ['via roma 012', 'Via Roma 12'],
    ['via del piano 5, 47121', 'Via del Piano 5'],
  ])('%s', async (typed, label) => expect(await find(typed)).toEqual(label));
});

test.each([
  ['Firenze, Toscana', /Tuscany/],
  ['Milano, Lombardia', /Lombardy/],
  ['München, Bayern', /Bavaria/],
  ['Paris 75001', /^Paris, .*France/],
  ['Austin, TX 78701', /^Austin, Texas/],
  ['S. Benedetto del Tronto', /^San Benedetto del Tronto/],
  ['Ft Worth', /^Fort Worth/],
  ['Chelsea, London', /England/],
])('the city %s', async (typed, label) => {
  const best = await geocode({ addresses: undefined, cities: async () => cities }, typed);
  expect(best?.label).toMatch(label);
});
