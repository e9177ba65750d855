import { readdirSync, readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sqliteFile } from '../src/db/open';
import { auditLedger } from '../src/points/audit';
import { readSettings } from '../src/settings';
import { openConsole } from './support/console';
import { scratchStorage } from './support/databases';
import { withInstallation } from './support/installation';
import { readSample, SAMPLE_PASSWORD, type Sample } from './support/sample-data';
import { setClock } from './support/service';

const RELEASES = new URL('releases/', import.meta.url);
const versions = readdirSync(RELEASES).filter((name) => /^\d/.test(name));

async function restore(version: string) {
  const stored = (name: string) => readFileSync(new URL(`${version}/${name}`, RELEASES), 'utf8');
  const recorded: { at: number; sample: Sample; answers: object } = JSON.parse(
    stored('answers.json'),
  );
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  if (environment.DATABASE_URL) {
    const client = new pg.Client(environment.DATABASE_URL);
    await client.connect();
    await client.query(stored('postgres.sql')).finally(() => client.end());
  } else {
    new Sqlite(sqliteFile(environment.DATA_DIR)).exec(stored('sqlite.sql')).close();
  }
  setClock(recorded.at);
  onTestFinished(() => void vi.useRealTimers());
  return { environment, recorded };
}

test.each(versions)(
  'a database stored by release %s reads the same and takes writes',
  async (version) => {
    const { environment, recorded } = await restore(version);
    const { people, transfer } = recorded.sample;

    await withInstallation(environment, async (service) => {
      // Later releases may add fields.
      expect(await readSample(service, recorded.sample)).toMatchObject(recorded.answers);

      const credentials = { email: people.customer.email, password: SAMPLE_PASSWORD };
      const { token } = (await service.ask('', 'POST /auth/session', credentials)).body;
      const send = (key: string) =>
        service.ask(token, 'POST /transfers', transfer.body, { 'idempotency-key': key });
      expect(await send('sample')).toMatchObject({ status: 201, body: transfer.answer });
      expect(await send('new')).toMatchObject({ status: 201, body: { balance: 57 } });
      expect(await auditLedger(service.database)).toEqual([]);
    });
  },
);

test('what the console of 1.0.0 let in opens with nothing lost, and is mended', async () => {
  const { environment, recorded } = await restore('1.0.0');
  const { people, ids } = recorded.sample;
  const [first, second] = [ids.venueId, ids.pendingVenueId];
  const invisible = `\u200b${people.friend.email}`;
  const operator = await openConsole(readSettings(environment));
  onTestFinished(operator.close);
  const counts = () =>
    operator.type(
      [
        'users',
        'venues',
        'products',
        'reviews',
        'follows',
        'balances',
        'point_history',
        'partner_offers',
      ]
        .map((table) => `select count(*) as rows from ${table}`)
        .join(' union all '),
    );
  for (const statement of [
    `update venues set osm_id = 'node/1', status = 'approved' where id in ('${first}', '${second}')`,
    `update users set email = '${invisible}' where email = '${people.friend.email}'`,
    `update venues set rating_sum = 9, rating_count = 2 where id = '${first}'`,
    `update venues set hours = 'Mo 7-12', time_zone = 'Europe/Roma' where id = '${second}'`,
    `update venues set status = 'approved' where id = '${ids.closedVenueId}'`,
    'delete from photos',
  ]) {
    await operator.type(statement);
  }
  const before = await counts();

  await withInstallation(environment, async ({ ask, database }) => {
    expect(await counts()).toEqual(before);
    expect(await auditLedger(database)).toEqual([]);
    for (const email of [invisible, people.friend.email]) {
      expect(
        (await ask('', 'POST /auth/session', { email, password: SAMPLE_PASSWORD })).status,
      ).toBe(200);
    }
    expect((await ask('', `GET /venues/${first}`)).body).toMatchObject({
      rating: 4,
      ratingCount: 1,
      photoUrl: null,
      products: [{ photoUrl: null }],
    });
    expect((await ask(people.applicant.token, `GET /venues/${second}`)).body).toMatchObject({
      hours: [],
      timeZone: 'Europe/Rome',
      operatorNote: expect.stringContaining('Mo 7-12'),
      checkCode: expect.stringMatching(/^\d{6}$/),
    });
    expect((await ask('', `GET /venues/${ids.closedVenueId}`)).status).toBe(404);

    // Both hold the one listing, and each can still have an edit approved.
    for (const [{ token }, id] of [
      [people.owner, first],
      [people.applicant, second],
    ] as const) {
      const venue = (await ask(token, `GET /venues/${id}`)).body;
      expect(venue).toMatchObject({ status: 'approved', osmId: 'node/1', claim: { taken: false } });
      await ask(token, `PUT /venues/${id}`, { ...venue, name: 'Renamed' });
      expect(await operator.type('select id, version from venues_to_review')).toEqual([
        { id, version: 2 },
      ]);
      await operator.type(
        `update venues set status = 'approved', approved_version = 2 where id = '${id}'`,
      );
    }
  });
});

if (!process.env.TEST_DATABASE_URL)
  test('an account that the SQLite console of 1.0.0 deleted takes its reviews along', async () => {
    const { environment, recorded } = await restore('1.0.0');
    const { people, ids } = recorded.sample;
    const operator = await openConsole(readSettings(environment));
    await operator.type(`delete from users where email = '${people.customer.email}'`);
    await operator.close();
    await withInstallation(environment, async ({ ask, database }) => {
      expect((await ask('', `GET /venues/${ids.venueId}`)).body.ratingCount).toBe(0);
      // Its points are history, which no upgrade rewrites.
      expect(await auditLedger(database)).toMatchObject([
        { rule: expect.stringContaining('Points are held') },
      ]);
    });
  });
