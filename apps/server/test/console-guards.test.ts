import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { consoleRules } from '../src/db/migrations/guards/rules';
import { auditLedger } from '../src/points/audit';
import { readSettings } from '../src/settings';
import { openConsole } from './support/console';
import { scratchStorage } from './support/databases';
import { openInstallation } from './support/installation';
import { addSampleData, sampleViews } from './support/sample-data';

const isPostgres = Boolean(process.env.TEST_DATABASE_URL);

async function openSample(...clientSettings: string[]) {
  const storage = await scratchStorage();
  const service = await openInstallation({ ...storage.environment, RATE_LIMITS: 'off' });
  const sample = await addSampleData(service);
  const operator = await openConsole(readSettings(storage.environment));
  for (const setting of clientSettings) await operator.type(setting);
  const close = () => operator.close().then(service.close).then(storage.remove);
  const tables = (await service.database.read.introspection.getTables()).filter(
    ({ isView }) => !isView,
  );
  return { service, sample, type: operator.type, tables, close };
}

/** Each finds rows that must not exist, beyond what `ledger:check` looks for. */
const FAULTS = [
  `select id from venues where coalesce(cover_photo_id, '') <> coalesce((select id from photos
    where venue_id = venues.id and position is not null order by position limit 1), '')`,
  'select id from products where photo_id is not null and photo_id not in (select id from photos)',
  `select id from photos where position is null
    and not exists (select 1 from products where photo_id = photos.id)`,
  'select id from reviews where (reply is null) <> (replied_by is null)',
  `select id from venues where coalesce((select followers from follower_counts where venue_id = venues.id), 0)
    <> (select count(*) from follows where venue_id = venues.id and until_broadcast is null)`,
  'select id from venues where id not in (select venue_id from venue_changes)',
  `select id from venues where registered = 1 and status = 'approved' and (approved_name is null
    or coalesce(osm_id, '') <> coalesce(held_osm_id, '') or id not in (select venue_id from venue_approvals))`,
  'select held_osm_id from venues where held_osm_id is not null group by held_osm_id having count(*) > 1',
  'select id from venues where registered = 0 and owner_id is not null',
];

describe('a slip', async () => {
  const { sample, type, tables, service, close } = await openSample();
  afterAll(close);
  const { ids, people } = sample;
  const venue = `id = '${ids.venueId}'`;

  test.each([
    [`update venues set hours = '[{day:1}]' where ${venue}`, 'venues.hours must be a JSON list'],
    [`update venues set hours = '[{"day":7,"open":"07:00","close":"12:00"}]'`, 'venues.hours must'],
    [`update venues set hours = '[{"day":1,"open":"7","close":"12:00"}]'`, 'venues.hours must'],
    [
      `update venues set categories = 'vegan' where ${venue}`,
      'venues.categories must be a JSON list',
    ],
    [`update venues set features = '["pool"]' where ${venue}`, 'chosen from table-service'],
    [`update venues set dedicated = '["vegan"]' where ${venue}`, 'must be in its categories too'],
    [`update venues set time_zone = 'Europe/Roma' where ${venue}`, 'a zone like Europe/Rome'],
    [`update venues set status = 'aproved' where ${venue}`, 'pending or approved or suspended'],
    [`update venues set name = 'Bar\u001b[2J' where ${venue}`, 'on one line'],
    [`update venues set rating_sum = 5 where ${venue}`, 'must follow the reviews'],
    [`update venues set owner_id = null where ${venue}`, 'A live venue needs an owner'],
    [`update venues set status = 'approved' where id = '${ids.closedVenueId}'`, 'needs an owner'],
    [`delete from venues where ${venue}`, 'Suspend it instead'],
    [`delete from users where email = '${people.owner.email}'`, 'This account owns a venue'],
    [`delete from users where email = '${people.customer.email}'`, 'Bar it instead'],
    ['update balances set points = 1000', 'Points move only in the app'],
    ['delete from balances', 'Points move only in the app'],
    ["update redemptions set status = 'open'", 'Points move only in the app'],
    ['delete from rewards', 'Set active = 0 instead'],
    ["update partner_offers set expires_at = null, last_day = '2030-02-30'", 'a date like'],
    ["update partner_offers set last_day = '2030-02-28'", 'either last_day or expires_at'],
  ])('is refused with a sentence: %s', async (statement, words) => {
    await expect(type(statement)).rejects.toThrow(words);
  });

  test('is not a correction, which is stored, counts as approved and makes an open form stale', async () => {
    const path = `/venues/${ids.venueId}`;
    const before = (await service.ask(people.owner.token, `GET ${path}`)).body;
    const hours = [{ day: 0, open: '00:00', close: '24:00' }];
    await type(`update venues set name = 'Caffè Corretto', time_zone = 'Europe/Malta',
      hours = '${JSON.stringify(hours)}', features = '["wifi"]' where ${venue}`);
    expect((await service.ask('', `GET ${path}`)).body).toMatchObject({
      name: 'Caffè Corretto',
      hours,
    });
    expect(await type(`select changes from registered_venues where ${venue}`)).toEqual([
      { changes: null },
    ]);
    expect((await service.ask(people.owner.token, `PUT ${path}`, before)).status).toBe(409);
  });

  test('has a rule for every table', () => {
    expect(Object.keys(consoleRules('sqlite')).sort()).toEqual(
      tables.map(({ name }) => name).sort(),
    );
  });
});

const CLIENTS = isPostgres
  ? [[], ['set search_path = pg_catalog', "set default_transaction_isolation = 'serializable'"]]
  : [
      ['pragma ignore_check_constraints = on', 'pragma trusted_schema = off'],
      ['pragma foreign_keys = on', 'pragma recursive_triggers = on'],
    ];

describe.each(CLIENTS.map((settings) => [settings]))('with %j', (settings) => {
  const schema = isPostgres ? 'public.' : '';
  // Without it SQLite would silently delete the row that is in the way.
  const orReplace = isPostgres ? '' : 'or replace';
  const VALUES = ['null', "'x'", "'[1]'", "'[]'", '0', '1', '-1', '2.5'];
  // A value of the wrong type is refused before any trigger runs, in the database's own words.
  const SENTENCE = /\.$|invalid input syntax|is of type|datatype mismatch|cannot truncate/;

  test(
    'whatever is typed is refused with a sentence, or leaves all consistent',
    { timeout: 120_000 },
    async () => {
      const { service, sample, type, tables, close } = await openSample(...settings);
      onTestFinished(close);
      const { read } = service.database;
      const views = sampleViews(sample);

      async function attempt(statement: string) {
        const error = await type(statement).then(
          () => null,
          (refusal: Error) => refusal,
        );
        if (error) return expect(error.message, statement).toMatch(SENTENCE);
        expect(await auditLedger(service.database), statement).toEqual([]);
        const faults = await read.raw.query(FAULTS.join(' union all '), []);
        expect(faults.rows, statement).toEqual([]);
      }
      async function expectReadable(after: string) {
        for (const { token, path } of views) {
          expect(
            (await service.ask(token, `GET ${path}`)).status,
            `${path} after ${after}`,
          ).toBeLessThan(500);
        }
      }

      // These two come last, since they sign everybody out.
      const endsAll = ['users.barred', 'sessions.last_used_at'];
      const updates = tables
        .filter(({ name }) => name !== 'schema_version')
        .flatMap(({ name, columns }) => columns.map((column) => [name, column.name] as const))
        .sort(
          (a, b) => Number(endsAll.includes(a.join('.'))) - Number(endsAll.includes(b.join('.'))),
        );
      for (const { name } of tables) {
        await attempt(
          `insert ${orReplace} into ${schema}${name} select * from ${schema}${name}`.replace(
            /$/,
            isPostgres ? ' on conflict do nothing' : '',
          ),
        );
        if (isPostgres) await attempt(`truncate ${schema}${name}`);
      }
      for (const [table, column] of updates) {
        const another = `(select max("${column}") from ${schema}${table})`;
        const isBytes = column === 'image' || column === 'thumbnail';
        for (const value of isBytes ? VALUES : [another, ...VALUES]) {
          await attempt(`update ${orReplace} ${schema}${table} set "${column}" = ${value}`);
        }
        if (['venues', 'products', 'suggestions'].includes(table))
          await expectReadable(`${table}.${column}`);
      }
      await expectReadable('the updates');
    },
  );

  test('and so is whatever is deleted', { timeout: 120_000 }, async () => {
    const { service, sample, type, tables, close } = await openSample(...settings);
    onTestFinished(close);
    const deleted: string[] = [];
    // Deleting venues first frees their owners.
    const names = [
      'venues',
      'users',
      ...tables.map(({ name }) => name).filter((name) => name !== 'sessions'),
    ];
    for (const table of [...names, 'sessions']) {
      const hasId = tables
        .find(({ name }) => name === table)
        ?.columns.some(({ name }) => name === 'id');
      const rows = hasId ? await type(`select id from ${schema}${table}`) : [null];
      for (const row of rows) {
        const statement = `delete from ${schema}${table}${row ? ` where id = '${row.id}'` : ''}`;
        await type(statement).then(
          () => deleted.push(table),
          (error: Error) => expect(error.message, statement).toMatch(/\.$/),
        );
        expect(await auditLedger(service.database), statement).toEqual([]);
        expect(
          (await service.database.read.raw.query(FAULTS.join(' union all '), [])).rows,
          statement,
        ).toEqual([]);
      }
      for (const { token, path } of sampleViews(sample)) {
        expect(
          (await service.ask(token, `GET ${path}`)).status,
          `${path} after ${table}`,
        ).toBeLessThan(500);
      }
    }
    expect(deleted).toEqual(
      expect.arrayContaining(['venues', 'users', 'reviews', 'photos', 'broadcasts']),
    );
  });
});
