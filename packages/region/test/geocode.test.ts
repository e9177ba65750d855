import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { distanceKm } from '@breakfast/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Cities, geocode, reverseGeocode } from '../src';
import { temporaryFolder, Town } from './support/town';

const cacheFolder = temporaryFolder();
const cities = await Cities.load(cacheFolder);

async function placesFor(...question: Parameters<typeof geocode>) {
  const best = await geocode(...question);
  return best ? [best, ...best.alternatives] : [];
}

async function geocoderOf(town?: Town) {
  const sources = { addresses: (await town?.build())?.addresses, cities: async () => cities };
  const labels = async (text: string) => (await placesFor(sources, text)).map(({ label }) => label);
  return { sources, labels, best: async (text: string) => (await placesFor(sources, text))[0] };
}

describe('cities', async () => {
  const { sources, labels, best } = await geocoderOf();

  test.each([
    ...['forli', "FORLI'", 'Forlì', 'Forli\u0300', 'Frolì'].map((typed) => [
      typed,
      'Forlì, Emilia-Romagna, Italy',
    ]),
    ['L’Aquila', "L'Aquila, Abruzzo, Italy"],
    ['laquila', "L'Aquila, Abruzzo, Italy"],
    ['Florence', 'Florence, Tuscany, Italy'],
    ['firenze', 'Firenze (Florence), Tuscany, Italy'],
    ['Firenze (Florence), Tuscany, Italy', 'Firenze (Florence), Tuscany, Italy'],
    ['München', 'München (Munich), Bavaria, Germany'],
    ['Москва', 'Москва (Moscow), Russia'],
    ['Bologan', 'Bologna, Emilia-Romagna, Italy'],
    ['forlimp', 'Forlimpopoli, Emilia-Romagna, Italy'],
    ['Castro, Lecce', 'Castro, Apulia, Italy'],
    ['Castro Lecce', 'Castro, Apulia, Italy'],
    ['castro puglia', 'Castro, Apulia, Italy'],
    ['München Bayern', 'München (Munich), Bavaria, Germany'],
    ['Frankfurt Brandenburg', 'Frankfurt (Frankfurt (Oder)), Brandenburg, Germany'],
    ['Braunschweig Niedersachsen', 'Braunschweig, Lower Saxony, Germany'],
    ['Scandicci Firenze', 'Scandicci, Tuscany, Italy'],
    ['Bozen Südtirol', 'Bozen (Bolzano), Trentino-Alto Adige, Italy'],
    ['Springfield IL', 'Springfield, Illinois, United States'],
    ['Sydney NSW', 'Sydney, New South Wales, Australia'],
    ['Cairns QLD', 'Cairns, Queensland, Australia'],
    ['Firenze, Toskana', 'Firenze (Florence), Tuscany, Italy'],
    ['nyc', 'New York City, New York, United States'],
    ['350 5th Ave, NYC', 'New York City, New York, United States'],
    ['paris tx', 'Paris, Texas, United States'],
    ['Via Roma 12, 20121 Milano', 'Milano (Milan), Lombardy, Italy'],
    ['10 Downing Street London', 'London, England, United Kingdom'],
  ])('%s is %s', async (typed, label) => {
    expect(await best(typed)).toMatchObject({ label, precision: 'city' });
  });

  test.each([
    ['firenze', 'Firenze (Florence), Toscana, Italia'],
    ['Bari', 'Bari, Puglia, Italia'],
    ['Bolzano', 'Bolzano, Trentino-Alto Adige, Italia'],
    ['Monaco di Baviera', 'Monaco di Baviera (Munich), Bavaria, Germania'],
  ])('in Italian, %s is %s, which finds itself', async (typed, label) => {
    for (const text of [typed, label]) {
      expect((await placesFor(sources, text, { language: 'it' }))[0]!.label).toBe(label);
    }
  });

  test('namesakes are several choices with different labels, the nearby one first', async () => {
    const castros = await labels('Castro');
    expect(new Set(castros.filter((label) => label.startsWith('Castro, '))).size).toBeGreaterThan(
      3,
    );
    const [nearby] = await placesFor(sources, 'Castro', { near: { lat: 40.1, lon: 18.4 } });
    expect(nearby!.label).toBe('Castro, Apulia, Italy');
  });

  test.each(['qqzzxxjj', '?!', '12 Via Roma'])('%s is nothing', async (typed) => {
    expect(await labels(typed)).toEqual([]);
  });

  test('a position is in the city, not in the suburb whose centre is closer', async () => {
    expect((await reverseGeocode(sources, { lat: 41.85, lon: 12.47 })).label).toMatch(/^Rome/);
    expect(await reverseGeocode(sources, { lat: -90, lon: 180 })).toMatchObject({
      precision: 'city',
    });
  });

  test('the cached index gives the same answers, and a damaged one is rebuilt', async () => {
    expect((await Cities.load(cacheFolder)).search('Cesena')).toEqual(cities.search('Cesena'));
    writeFileSync(join(cacheFolder, readdirSync(cacheFolder)[0]!), 'damaged');
    expect((await Cities.load(cacheFolder)).search('Cesena')).toEqual(cities.search('Cesena'));
  });
});

describe('addresses', async () => {
  const town = new Town();
  town.node([0, 0], { place: 'city', name: 'Forlì' });
  town.node([0, 9000], { place: 'village', name: 'Borgo Alto' });
  town.street('Piazza Giuseppe Verdi', [0, 0], ['1', '3']);
  town.street('Via dei Tigli', [0, 200], ['8', '10']);
  town.street('Viale dei Tigli', [0, 400], ['2', '10']);
  town.street('Via Roma', [0, 600], ['12', '12/A', '120', '5-7']);
  town.street('Via Roma', [0, 9000], ['12']);
  town.street('Via IV Novembre', [0, 800], ['4', '9']);
  town.street('Via dei Bottai - Bindergasse', [0, 1000], ['6']);
  town.street('Albrecht-Dürer-Straße', [0, 1200], ['5']);
  town.street('Via Milano', [0, 1400], ['1;3']);
  town.node([300, 1010], { 'addr:street': 'Bindergasse', 'addr:housenumber': '30' });
  town.node([300, 100], { tourism: 'museum', name: 'Museo del Pane' });
  const { sources, labels, best } = await geocoderOf(town);

  test.each([
    [
      'Piazza Giuseppe Verdi 3',
      [
        'P.za Giuseppe Verdi 3',
        'P.zza Giuseppe Verdi 3',
        'piazza verdi 3',
        'p.za g. verdi, 3',
        '3 piazza verdi',
        'Pizza Verdi 3',
      ],
    ],
    [
      'Via Roma 12/A',
      [
        'Via Roma 12/A',
        'via roma 12A',
        'Via Roma 12 a',
        'Via Roma, 12/a',
        'via roma n. 12/a, 47121 Forlì FC, Italia',
      ],
    ],
    ['Via Roma 12', ['via roma 12', 'viaroma12', 'Via Rmoa 12', 'Forlì, via Roma 12']],
    ['Via Roma 5-7', ['Via Roma 5-7', 'Via Roma 7']],
    ['Viale dei Tigli 10', ['V.le dei Tigli 10', 'viale tigli 10']],
    ['Via dei Tigli 10', ['via tigli 10']],
    ['Via IV Novembre 9', ['Via 4 Novembre 9', 'via iv novembre 9']],
    [
      'Via dei Bottai - Bindergasse 6',
      ['Bindergasse 6', 'via bottai 6', 'Binder Gasse 6', 'Bindergasse - Via dei Bottai 6'],
    ],
    ['Via dei Bottai - Bindergasse 30', ['Via dei Bottai 30']],
    ['Albrecht-Dürer-Straße 5', ['Dürerstr. 5', 'albrecht duerer strasse 5', 'A. Durer Str 5']],
    ['Via Milano 3', ['Via Milano 3']],
  ])('%s', async (address, typings) => {
    for (const typed of typings) {
      expect(await best(typed), typed).toMatchObject({
        label: `${address}, Forlì`,
        precision: 'address',
      });
    }
  });

  test.each([
    ['V.le dei Tigli 8', 'Viale dei Tigli'],
    ['Via dei Tigli 2', 'Via dei Tigli'],
    ['Via Roma 999', 'Via Roma'],
    ['Via Roma 12/B', 'Via Roma'],
    ['Via Roma snc', 'Via Roma'],
    ['Viale Roma 12', 'Via Roma'],
    ['via rom', 'Via Roma'],
    ['piazza v', 'Piazza Giuseppe Verdi'],
    ['Via 4 Novembre', 'Via IV Novembre'],
  ])('%s is the street %s and no door', async (typed, street) => {
    expect(await best(typed)).toMatchObject({ label: `${street}, Forlì`, precision: 'street' });
  });

  test('a slip that spells another street still offers the door', async () => {
    const alike = new Town();
    alike.street('Via Rosa', [0, 0], ['1']);
    alike.street('Via Roma', [0, 200], ['1', '7']);
    const { labels } = await geocoderOf(alike);
    expect(await labels('via rosa 7')).toEqual(['Via Rosa', 'Via Roma 7']);
    expect((await labels('via rosa 1'))[0]).toBe('Via Rosa 1');
  });

  test('a town or a position chooses between streets of one name', async () => {
    expect((await best('Via Roma 12, Borgo Alto'))!.label).toBe('Via Roma 12, Borgo Alto');
    const [nearest] = await placesFor(sources, 'Via Roma 12', { near: town.at([0, 8000]) });
    expect(nearest!.label).toBe('Via Roma 12, Borgo Alto');
  });

  test('an address in another city gives that city, and so does its bare name', async () => {
    for (const typed of ['Via Roma 12, Milano', 'Milano']) {
      expect(await best(typed)).toMatchObject({
        label: expect.stringMatching(/^Milano/),
        precision: 'city',
      });
    }
  });

  test('a town with its country or province comes before a street named after it', async () => {
    const named = new Town();
    named.node([0, 0], { place: 'city', name: 'Forlì' });
    named.street('Lungofiume Forlì', [0, 0]);
    named.street('Viale Piemonte', [0, 200]);
    const { best } = await geocoderOf(named);
    for (const typed of ['forli italia', 'Forlì FC', '47121 Forlì FC']) {
      expect(await best(typed), typed).toMatchObject({ precision: 'city' });
    }
    // Viale is a village in Piedmont.
    expect(await best('Viale Piemonte')).toMatchObject({ precision: 'street' });
  });

  test('an unknown street is nothing, or its town', async () => {
    expect(await labels('Via Inesistente 12')).toEqual([]);
    expect(await labels('Via Giuseppe Garibaldi 3')).toEqual([]);
    expect(await best('Via Inesistente 12, Forlì')).toMatchObject({ precision: 'city' });
  });

  test.each([
    'Via Roma 12 c/o Studio Esempio, 47121 Forlì',
    'c/o Studio Esempio, Via Roma 12, Forlì',
    'presso Rossi Via Roma 12',
    'Via Roma 12 c/o Studio Esempio Forlì',
  ])('%s is the door', async (typed) => {
    expect((await best(typed))!.label).toBe('Via Roma 12, Forlì');
  });

  test('the next town is never answered with a door in this one', async () => {
    expect(await labels('Via Roma 12, Forlimpopoli')).toEqual([
      'Forlimpopoli, Emilia-Romagna, Italy',
    ]);
  });

  test('pasted coordinates are that point, named after the address there', async () => {
    const { lat, lon } = town.at([95, 15]);
    expect(await placesFor(sources, `${lat.toFixed(6)}, ${lon.toFixed(6)}`)).toMatchObject([
      { lat: +lat.toFixed(6), lon: +lon.toFixed(6), label: 'Piazza Giuseppe Verdi 3, Forlì' },
    ]);
  });

  test('what is near comes before its namesakes far away, which stay on offer', async () => {
    const local = new Town();
    local.node([0, 0], { place: 'city', name: 'Forlì' });
    local.node([50, 0], { amenity: 'bar', name: 'Bar Tivoli' });
    local.node([90, 0], { tourism: 'hotel', name: 'Hotel Milano' });
    local.node([0, 500], { place: 'suburb', name: 'Ciudad Vieja' });
    local.node([0, 900], { railway: 'station', name: 'Forlì' });
    local.node([0, 990], { amenity: 'fuel', name: 'Stazione di servizio Forlì' });
    local.node([900, 900], { railway: 'station', name: 'Casanova' });
    local.node([900, 990], { amenity: 'fuel', name: 'Stazione di servizio' });
    local.street('Via Merano', [0, 200]);
    const { labels } = await geocoderOf(local);
    expect((await labels('Tivoli')).slice(0, 2)).toEqual([
      'Bar Tivoli, Forlì',
      'Tivoli, Lazio, Italy',
    ]);
    expect((await labels('Ciudad Vieja'))[0]).toBe('Ciudad Vieja, Forlì');
    for (const typed of ['stazione', 'Stazione di Forlì', 'stazione forli', 'forli station']) {
      expect((await labels(typed))[0], typed).toBe('Stazione di Forlì, Forlì');
    }
    for (const city of ['Milano', 'Merano', 'Forlì']) {
      expect((await labels(city))[0]).toMatch(new RegExp(`^${city}.*Italy$`));
    }
  });

  test("a landmark is not found by its town's name alone, and an airport is one", async () => {
    const local = new Town();
    local.node([0, 0], { place: 'city', name: 'Forlì' });
    local.node([0, 300], { amenity: 'university', name: 'Campus of Cesena/Forlì' });
    local.node([0, 900], { aeroway: 'aerodrome', name: 'Aeroporto Ridolfi' });
    local.street('Via Merano', [0, 200]);
    const { labels } = await geocoderOf(local);
    expect(await labels('Zoo di Forlì')).not.toContainEqual(expect.stringMatching(/Campus/));
    expect((await labels('Aeroporto di Forlì'))[0]).toBe('Aeroporto Ridolfi, Forlì');
  });

  test('a landmark is a place', async () => {
    expect(await best('museo del pane')).toMatchObject({ precision: 'place', country: 'IT' });
  });

  test('a position is an address, or else a street, or else a city', async () => {
    const at = (east: number, north: number) => reverseGeocode(sources, town.at([east, north]));
    expect(await at(95, 15)).toMatchObject({
      label: 'Piazza Giuseppe Verdi 3, Forlì',
      country: 'IT',
    });
    expect(await at(350, 230)).toMatchObject({
      label: 'Via dei Tigli, Forlì',
      precision: 'street',
    });
    expect(await at(-1500, 0)).toMatchObject({ precision: 'city' });
  });

  test('any text gives at most six places and no error', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({ unit: 'grapheme', maxLength: 40 }),
        fc.constantFrom('', 'via roma 1'),
        async (text, lead) => {
          expect((await labels(lead + text)).length).toBeLessThanOrEqual(6);
        },
      ),
    ));
});

describe('other countries', () => {
  test('English and French streets, whose number comes first', async () => {
    const town = new Town({ lat: 45.5, lon: -73.57 });
    town.street('West 5th Avenue', [0, 0], ['5', '21']);
    town.street('Saint Mary Street', [0, 200], ['21']);
    town.street("Boulevard de l'Église", [0, 400], ['7', '7 bis']);
    const { best } = await geocoderOf(town);
    expect((await best('21 W 5th Ave, H2X 1Y4'))!.label).toBe('21 West 5th Avenue');
    expect((await best('21 st mary st'))!.label).toBe('21 Saint Mary Street');
    expect((await best('7bis bd de l eglise'))!.label).toBe("7 bis Boulevard de l'Église");
  });

  test('Cyrillic, with a typo and the words in another order', async () => {
    const town = new Town({ lat: 42.7, lon: 23.32 });
    town.street('Витошка улица', [0, 0], ['14']);
    const { best } = await geocoderOf(town);
    for (const typed of ['витошка 14', 'Витпшка улица 14', 'ул. Витошка 14']) {
      expect((await best(typed))!.label).toBe('Витошка улица 14');
    }
  });

  test('houses tied to their street by a relation, or numbered along a line', async () => {
    const town = new Town();
    const house = town.node([0, 300], { 'addr:housenumber': '4' });
    town.relation([{ type: 'node', ref: house, role: 'house' }], {
      type: 'associatedStreet',
      name: 'Rue Basse',
    });
    town.street('Calle Larga', [0, 0], ['1', '9']);
    town.way(
      [
        [0, 10],
        [100, 10],
      ],
      { 'addr:interpolation': 'odd' },
    );
    const { best } = await geocoderOf(town);
    expect(await best('4 rue basse')).toMatchObject({ precision: 'address' });
    expect(distanceKm((await best('Calle Larga 3'))!, town.at([25, 10]))).toBeLessThan(0.001);
  });
});
