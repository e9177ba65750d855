import { readdirSync, readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sqliteFile } from '../src/db/open';
import { auditLedger } from '../src/points/audit';
import { scratchStorage } from './support/databases';
import { withInstallation } from './support/installation';
import { readSample, SAMPLE_PASSWORD, type Sample } from './support/sample-data';
import { setClock } from './support/service';

const RELEASES = new URL('releases/', import.meta.url);
const versions = readdirSync(RELEASES).filter((name) => /^\d/.test(name));

async function restore(stored: (name: string) => string) {
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  if (environment.DATABASE_URL) {
    const client = new pg.Client(environment.DATABASE_URL);
    await client.connect();
    await client.query(stored('postgres.sql')).finally(() => client.end());
  } else {
    new Sqlite(sqliteFile(environment.DATA_DIR)).exec(stored('sqlite.sql')).close();
  }
  return environment;
}

test.each(versions)(
  'a database stored by release %s reads the same and takes writes',
  async (version) => {
    const stored = (name: string) => readFileSync(new URL(`${version}/${name}`, RELEASES), 'utf8');
    const recorded: { at: number; sample: Sample; answers: object } = JSON.parse(
      stored('answers.json'),
    );
    const { people, transfer } = recorded.sample;
    const environment = await restore(stored);
    setClock(recorded.at);
    onTestFinished(() => void vi.useRealTimers());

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
