import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { MAP_FILES, MAP_FONT } from '@breakfast/contract';
import { describe, expect, test } from 'vitest';
import { Town } from '../../../packages/region/test/support/town';
import { refusal, startService } from './support/service';

const service = await startService();
const { regionDir } = service.settings;
const person = await service.person();
const stranger = service.client();

const town = new Town();
town.node([0, 50], { place: 'city', name: 'Forlì' });
town.street('Via Firenze', [0, 0], ['1', '3']);
town.node([200, 12], { amenity: 'cafe', name: 'Caffè Esempio' });

const pair = ({ lat, lon }: { lat: number; lon: number }) => `${lat},${lon}`;
const walkPath = `/route?from=${pair(town.at([0, 5]))}&to=${pair(town.at([250, 5]))}`;

describe('with no region', () => {
  test('there is no region, archive, café or route', async () => {
    expect(await person.get('/region')).toMatchObject(refusal(404, 'not_found'));
    expect(await stranger.get(MAP_FILES.region)).toMatchObject(refusal(404, 'not_found'));
    expect((await person.get('/geocode/businesses?q=bar')).body).toEqual({ businesses: [] });
    expect(await person.get(walkPath)).toMatchObject(refusal(404, 'no_route'));
  });

  test('cities are found by name and by position', async () => {
    const { body } = await person.get('/geocode?q=forli');
    expect(body).toMatchObject({ label: 'Forlì, Emilia-Romagna, Italy', precision: 'city' });
    expect(body.alternatives).toHaveLength(5);
    const reverse = await person.get('/geocode/reverse?at=44.22,12.04');
    expect(reverse.body).toMatchObject({ label: body.label, country: 'IT' });
    expect(await person.get('/geocode?q=zzqqxxjj')).toMatchObject(refusal(404, 'not_found'));
  });

  test('a label names its country in the language that is asked for', async () => {
    const label = 'Forlì, Emilia-Romagna, Italia';
    for (const path of ['?q=forli', '?q=forli&only=cities', '/reverse?at=44.22,12.04']) {
      expect((await person.get(`/geocode${path}&lang=it`)).body.label).toBe(label);
    }
  });

  test('the world outline is public, plain or gzipped', async () => {
    const plain = await stranger.get(MAP_FILES.world);
    expect(plain.body.features.length).toBeGreaterThan(200);
    const headers = { 'accept-encoding': 'gzip' };
    const gzipped = await service.app.inject({ url: MAP_FILES.world, headers });
    expect(gunzipSync(gzipped.rawPayload).equals(plain.bytes)).toBe(true);
  });

  test('glyphs are public, and nothing beside them is', async () => {
    const glyphs = (range: string) =>
      stranger.get(MAP_FILES.glyphs.replace('{fontstack}', MAP_FONT).replace('{range}', range));
    expect((await glyphs('0-255')).bytes.includes('Noto Sans')).toBe(true);
    expect((await glyphs('1-2')).status).toBe(404);
    expect((await glyphs('..%2F0-255')).status).toBe(404);
  });
});

test.each([
  ['/geocode?q=%20', 'q'],
  [`/geocode?q=${'a'.repeat(201)}`, 'q'],
  ['/geocode?q=Roma&near=north', 'near'],
  ['/geocode?q=Roma&only=streets', 'only'],
  ['/geocode?q=Roma&lang=xx', 'lang'],
  ['/geocode/reverse?at=91,0', 'at'],
  ['/route?from=44,12', 'to'],
])('%s is invalid', async (path, field) => {
  const answer = await person.get(path);
  expect(answer).toMatchObject(refusal(400, 'invalid'));
  expect(Object.keys(answer.body.fields)).toEqual([field]);
});

test('a guest finds places, but not the cafés to claim', async () => {
  expect((await stranger.get('/geocode?q=Roma')).status).toBe(200);
  expect(await stranger.get('/region')).toMatchObject(refusal(404, 'not_found'));
  expect(await stranger.get(walkPath)).toMatchObject(refusal(404, 'no_route'));
  expect(await stranger.get('/geocode/businesses?q=bar')).toMatchObject(
    refusal(401, 'not_signed_in'),
  );
});

test("a map's link that is longer than a search gives its pin", async () => {
  const link = `https://www.google.com/maps/place/${'Bar+'.repeat(60)}/@46.5,11.3,17z/data=!3d46.4983!4d11.3548`;
  const { body } = await person.get(`/geocode?q=${encodeURIComponent(link)}`);
  expect(body).toMatchObject({ lat: 46.4983, lon: 11.3548, country: 'IT', alternatives: [] });
});

describe('with a region that is built while the service runs', () => {
  test('it is served at once, its archive in ranges', async () => {
    const region = await town.build(regionDir);
    expect((await person.get('/region')).body).toEqual(region.info);
    const part = await stranger.get(MAP_FILES.region, undefined, { range: 'bytes=0-126' });
    expect(part.status).toBe(206);
    expect(part.headers.etag).toBeDefined();
    expect(part.bytes).toEqual(readFileSync(region.tilesFile).subarray(0, 127));
  });

  test('addresses, cafés and walks are found', async () => {
    const door = { label: 'Via Firenze 3, Forlì', precision: 'address', country: 'IT' };
    expect((await person.get('/geocode?q=via firenze 3')).body).toMatchObject(door);
    const reverse = await person.get(`/geocode/reverse?at=${pair(town.at([105, 5]))}`);
    expect(reverse.body).toMatchObject(door);
    const { businesses } = (await person.get('/geocode/businesses?q=caffe esem')).body;
    expect(businesses).toMatchObject([{ name: 'Caffè Esempio' }]);
    expect((await person.get(walkPath)).body).toMatchObject({
      meters: 260,
      minutes: 4,
      offPath: { start: 5, end: 5 },
    });
    expect(await person.get('/route?from=44.2226,12.0408&to=45,9')).toMatchObject(
      refusal(404, 'no_route'),
    );
  });

  test('only=cities leaves streets out', async () => {
    const precisions = async (path: string) => {
      const { body } = await person.get(path);
      return new Set([body, ...body.alternatives].map(({ precision }) => precision));
    };
    expect(await precisions('/geocode?q=firenz')).toContain('street');
    expect(await precisions('/geocode?q=firenz&only=cities')).toEqual(new Set(['city']));
  });

  test('a rebuild replaces it', async () => {
    const rebuilt = new Town();
    rebuilt.street('Via Nuova', [0, 0], ['1']);
    await rebuilt.build(regionDir);
    expect((await person.get('/geocode?q=via nuova 1')).body.precision).toBe('address');
  });

  test('one with damaged files is logged once, and cities still work', async () => {
    const { folder } = await town.build(regionDir);
    writeFileSync(join(folder, 'directory.bin'), 'damaged');
    rmSync(join(folder, 'shelf.bin'));
    expect((await person.get('/geocode?q=Cesena')).status).toBe(200);
    expect(await person.get(walkPath)).toMatchObject(refusal(404, 'no_route'));
    expect(
      service.logLines.splice(0).filter((line) => line.includes('Build it again')),
    ).toHaveLength(1);
  });

  test('one from another release is logged once, and cities still work', async () => {
    writeFileSync(join(regionDir, 'region.json'), '{"format":0}');
    expect(await person.get('/region')).toMatchObject(refusal(404, 'not_found'));
    expect((await person.get('/geocode?q=Cesena')).status).toBe(200);
    expect(service.logLines.filter((line) => line.includes('Build it again'))).toHaveLength(1);
    rmSync(regionDir, { recursive: true });
  });
});
