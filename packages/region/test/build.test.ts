import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { buildRegion, openRegion, RegionError } from '../src';
import { MAX_EXTRACTS_BYTES } from '../src/build/build-region';
import { Progress } from '../src/build/progress';
import { sharedFile } from '../src/files';
import { Shelf, shelve } from '../src/shelf';
import { replaceRegion } from '../src/storage';
import { osmBlocks } from './support/osm-file';
import { regionOf, temporaryFolder, Town } from './support/town';

function gridTown() {
  const town = new Town();
  for (let row = 0; row < 30; row++) town.street(`Via ${row}`, [0, 50 * row]);
  return town;
}

describe('a bad file leaves the previous region whole', async () => {
  const town = gridTown();
  const directory = temporaryFolder();
  const { info, tilesFile } = await town.build(directory);
  const tiles = readFileSync(tilesFile);
  const blocks = osmBlocks(town.elements, 10);
  const whole = Buffer.concat(blocks);

  async function expectRefusal(source: string, message: RegExp) {
    const error = await buildRegion({ source, directory }).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(RegionError);
    expect(error.message).toMatch(message);
    expect(error.message).not.toContain('\n');
    expect(openRegion(directory)!.info).toEqual(info);
    expect(readFileSync(tilesFile)).toEqual(tiles);
    expect(readdirSync(directory)).toHaveLength(2);
  }

  test('missing', () => expectRefusal(join(directory, 'nowhere.osm.pbf'), /does not exist/));
  test('a folder', () => expectRefusal(directory, /is not a file/));
  test('empty', () => expectRefusal(town.save(Buffer.alloc(0)), /not an OpenStreetMap extract/));
  test('XML', () =>
    expectRefusal(town.save(Buffer.from('<osm version="0.6"/>')), /\.osm\.pbf format/));

  test('too large', async () => {
    const file = town.save();
    truncateSync(file, MAX_EXTRACTS_BYTES + 1);
    await expectRefusal(file, /the most is 3072 MB/);
  });

  test('cut off between any two blocks', async () => {
    for (let count = 1; count < blocks.length; count++) {
      await expectRefusal(town.save(Buffer.concat(blocks.slice(0, count))), /cut off/);
    }
  });

  test('cut off at any byte', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 32, max: whole.length - 1 }), (length) =>
        expectRefusal(town.save(whole.subarray(0, length)), /cut off/),
      ),
      { numRuns: 30 },
    ));

  test('damaged inside a block', () =>
    expectRefusal(
      town.save(Buffer.from(whole).fill(7, whole.length - 30, whole.length - 20)),
      /damaged/,
    ));
});

test('a rebuild replaces the region and leaves no old files', async () => {
  const directory = temporaryFolder();
  const first = await gridTown().build(directory);
  expect(openRegion(directory, first)).toBe(first);
  await gridTown().build(directory);
  expect(openRegion(directory, first)).not.toBe(first);
  expect(readdirSync(directory)).toHaveLength(2);
});

test('no region is null, and one from another release asks to be built again', async () => {
  const directory = temporaryFolder();
  expect(openRegion(directory)).toBeNull();
  await gridTown().build(directory);
  const manifest = join(directory, 'region.json');
  writeFileSync(manifest, readFileSync(manifest, 'utf8').replace(/"format":\d+/, '"format":0'));
  expect(() => openRegion(directory)).toThrow(/Build it again/);
});

test('a stray metropolis far away changes neither name, centre nor bounds', async () => {
  const town = gridTown();
  town.node([200, 700], { place: 'town', name: 'Borgo', population: '9000' });
  town.node([250_000, 90_000], { place: 'city', name: 'Metropoli', population: '2000000' });
  const { info } = await town.build();
  expect(info.name).toBe('Borgo');
  expect(info.lat).toBeCloseTo(town.at([200, 700]).lat, 6);
  expect(info.bounds[2]).toBeCloseTo(town.at([400, 0]).lon, 6);
});

test('nor does a border that came whole with the town', async () => {
  const town = gridTown();
  for (let km = 0; km < 40; km++) {
    town.node([1000 * km, 0], { source: 'survey' });
    town.way(
      [
        [1000 * km, 0],
        [1000 * (km + 1), 0],
      ],
      { boundary: 'administrative' },
    );
  }
  expect((await town.build()).info.bounds[2]).toBeCloseTo(town.at([400, 0]).lon, 6);
});

test('without a town on the map, the addresses name the region, or else the file', async () => {
  const town = gridTown();
  expect((await town.build()).info.name).toBe('town');
  town.street('Via Alta', [0, -50], ['1'], { 'addr:city': 'Forlì' });
  expect((await town.build()).info.name).toBe('Forlì');
});

test('nodes in any order give the same map', async () => {
  const town = gridTown();
  town.elements.reverse();
  const region = await town.build();
  expect(region.walk(town.at([0, 0]), town.at([400, 0]))).toMatchObject({ meters: 400 });
});

test('a folder that cannot be written is named', async () => {
  const source = gridTown().save();
  const building = buildRegion({ source, directory: join(source, 'region') });
  await expect(building).rejects.toThrow(/^Cannot write to .*region \(ENOTDIR\)\.$/);
});

test("an extract with its nodes' positions on the ways is read right", async () => {
  const town = gridTown();
  const nodes = new Map(
    town.elements.flatMap((one) => (one.type === 'node' ? [[one.id, one]] : [])),
  );
  const ways = town.elements.flatMap((one) =>
    one.type === 'way' ? { ...one, points: one.refs.map((id) => nodes.get(id)!) } : [],
  );
  const region = await regionOf(town.save(Buffer.concat(osmBlocks(ways))));
  expect(region.walk(town.at([0, 0]), town.at([400, 0]))).toMatchObject({ meters: 400 });
});

test.each([1, 2])(
  'a build on %i threads that is stopped leaves the old region and no litter',
  async (threads) => {
    const directory = temporaryFolder();
    const { info } = await gridTown().build(directory);
    const before = readdirSync(directory);
    const stopping = new AbortController();
    const building = buildRegion({
      source: gridTown().save(),
      directory,
      cutting: { threads },
      signal: stopping.signal,
      onProgress: (line) => line.startsWith('Drawing') && stopping.abort(new Error('stopped')),
    });
    await expect(building).rejects.toThrow('stopped');
    expect(readdirSync(directory)).toEqual(before);
    expect(openRegion(directory)!.info).toEqual(info);
  },
);

test('what a killed build left is cleared by the next, and a running one is left alone', async () => {
  const directory = temporaryFolder();
  const [killed, running] = [spawnSync(process.execPath, ['-v']).pid, process.ppid].map(
    (pid) => `draft-${pid}-${randomUUID()}`,
  );
  for (const name of [killed!, running!]) mkdirSync(join(directory, name));
  await gridTown().build(directory);
  expect(readdirSync(directory).filter((name) => name.startsWith('draft'))).toEqual([running]);
});

test('too little disk is refused before anything is built', async () => {
  const directory = temporaryFolder();
  const build = vi.fn();
  await expect(replaceRegion(directory, 2 ** 60, build)).rejects.toThrow(/needs \d+ MB of disk/);
  expect(build).not.toHaveBeenCalled();
  expect(readdirSync(directory)).toEqual([]);
});

test('progress tells the time left, without a line for every job', () => {
  const lines: string[] = [];
  let now = 0;
  const progress = new Progress(
    (line) => lines.push(line),
    () => now,
  );
  for (; now <= 20_000; now += 1000) progress.tell('readNodes', now / 20_000);
  expect(lines).toHaveLength(3);
  expect(lines[0]).toBe('Reading points: 0%');
  expect(lines[2]).toMatch(/^Reading points: \d+%, about \d min left$/);
});

test('the shelf keeps only the latest parts', () => {
  const file = sharedFile(join(temporaryFolder(), 'shelf'));
  const slots = ['one', 'two', 'six'].map((part) => shelve(file, part));
  const shelf = new Shelf(file.path, 2 * slots[0]![1], (cause) => cause as Error);
  const loaded: string[] = [];
  for (const at of [0, 1, 0, 2, 0, 1]) shelf.load(slots[at]!, 1, (part) => loaded.push(part));
  expect(loaded).toEqual(['one', 'two', 'six', 'two']);
});
