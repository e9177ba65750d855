import { expect, onTestFinished, test } from 'vitest';
import { Town } from '../../../packages/region/test/support/town';
import { importListings } from '../src/listings/import-listings';
import { scratchStorage } from './support/databases';
import { runProgram } from './support/program';
import { startService } from './support/service';

const service = await startService();
const person = await service.person();

/** Each café's position in the list is its OpenStreetMap id, and a null is one that has closed. */
function townWith(name: string, cafes: (string | null)[], firstId = 1) {
  const town = new Town();
  for (let id = 1; id < firstId; id++) town.node([0, 0], { amenity: 'bench' });
  cafes.forEach((cafe, index) =>
    town.node([index, 20], { amenity: cafe ? 'cafe' : 'bench', name: cafe ?? 'Bench' }),
  );
  town.node([0, 50], { place: 'town', name });
  town.street('Via dei Tigli', [0, 0]);
  return town;
}

async function importTown(town: Town) {
  return importListings(service.database, await town.build());
}

const listed = () => service.operator('select id, name, status from venues order by name');

test('a café becomes an approved listing without an owner, on the street where it stands', async () => {
  const counts = await importTown(townWith('Forlì', ['A', 'B', 'C']));
  expect(counts).toEqual({ added: 3, updated: 0, unchanged: 0, removed: 0 });
  const [first] = await listed();
  expect((await person.get(`/venues/${first!.id}`)).body).toMatchObject({
    name: 'A',
    address: 'Via dei Tigli, Forlì',
    osmId: 'node/1',
    status: 'approved',
    registered: false,
    categories: [],
    timeZone: 'Europe/Rome',
  });
});

test("a second import keeps ids and the operator's decisions, and removes what has gone", async () => {
  await service.operator(`update venues set status = 'suspended' where name = 'A'`);
  const [a, b] = await listed();
  const { venueId } = await service.merchant({ name: 'Claimed', osmId: 'node/3' });

  const counts = await importTown(townWith('Forlì', ['A renamed', 'B', null, 'D']));
  expect(counts).toEqual({ added: 1, updated: 1, unchanged: 1, removed: 1 });
  expect(await listed()).toMatchObject([
    { id: a!.id, name: 'A renamed', status: 'suspended' },
    { id: b!.id, name: 'B' },
    { id: venueId, name: 'Claimed' },
    { name: 'D' },
  ]);
});

test("another region leaves the first one's listings alone, even where they overlap", async () => {
  const names = Array.from({ length: 250 }, (_, index) => `Other ${index}`);
  const counts = await importTown(townWith('Cesena', names, 10));
  expect(counts).toEqual({ added: 250, updated: 0, unchanged: 0, removed: 0 });
  expect(await listed()).toHaveLength(254);
});

test('a region that has grown, and so has a new name, still removes what has gone', async () => {
  const names = Array.from({ length: 250 }, (_, index) => (index === 7 ? null : `Other ${index}`));
  const counts = await importTown(townWith('Romagna', names, 10));
  expect(counts).toMatchObject({ added: 0, removed: 1 });
  expect(await listed()).toHaveLength(253);
});

test('a listing is found by its other names, and tells its kind and its holidays', async () => {
  const town = townWith('Imola', [], 500);
  const names = { name: 'Bäckerei Sonne', 'name:it': 'Panificio Sole' };
  town.node([0, 20], { shop: 'bakery', opening_hours: 'Mo-Sa 07:00-13:00; Su,PH off', ...names });
  await importTown(town);
  const { lat, lon } = town.at([0, 0]);
  const { venues } = (await person.get(`/venues?lat=${lat}&lon=${lon}&q=sole+panificio`)).body;
  expect(venues).toMatchObject([
    {
      name: names.name,
      listing: { kind: 'bakery', otherNames: ['Panificio Sole'], holidaysDiffer: true },
    },
  ]);
  expect(venues[0].hours).toHaveLength(6);
});

test('the commands show their progress, and their faults as one line', async () => {
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  expect(await runProgram(['listings'], environment)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^.* holds no region\. .*\n$/),
  });
  expect(await runProgram(['region', 'missing.osm.pbf'], environment)).toMatchObject({
    code: 1,
    stderr: 'missing.osm.pbf does not exist.\n',
  });
  const built = await runProgram(['region', townWith('Forlì', ['A']).save()], environment);
  expect(built.stdout).toMatch(/Packing map tiles: \d+%[^]*Built Forlì/);
  expect((await runProgram(['listings'], environment)).stdout).toContain('1 added');
}, 180_000);
