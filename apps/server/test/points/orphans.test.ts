import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { sqliteFile } from '../../src/db/open';
import { auditLedger } from '../../src/points/audit';
import { startService } from '../support/service';
import { makeGift, openCounter } from './counter';

const service = await startService();
const { merchant, customer, venueId } = await openCounter(service);
const other = await openCounter(service);
await makeGift(customer, venueId, 5);

/** As the console of 1.0.0 could, before any trigger kept the tables in step. */
async function runUnguarded(statement: string) {
  if (service.settings.databaseUrl) {
    return service.database.write(async ({ raw }) =>
      raw.script(`set local session_replication_role = replica; ${statement}`),
    );
  }
  const db = new Sqlite(sqliteFile(service.settings.dataDir));
  const triggers = db
    .prepare("select name from sqlite_master where type = 'trigger'")
    .pluck()
    .all();
  for (const name of triggers) db.exec(`drop trigger "${name}"`);
  db.exec(`pragma foreign_keys = off; ${statement}`).close();
}

const brokenRules = async () => (await auditLedger(service.database)).map(({ rule }) => rule);

test.each([
  ["update point_links set status = 'used'", /link that was used/],
  [`delete from users where id = '${customer.id}'`, /account that is gone/],
  [`delete from users where id = '${merchant.id}'`, /venue has no owner/],
])('the audit notices broken state %#', async (statement, rule) => {
  expect(await brokenRules()).not.toContainEqual(expect.stringMatching(rule));
  await runUnguarded(statement);
  expect(await brokenRules()).toContainEqual(expect.stringMatching(rule));
});

test('the audit notices balances at a venue that is gone, and any other orphan on SQLite', async () => {
  await runUnguarded(`delete from venues where id = '${other.venueId}'`);
  const found = await auditLedger(service.database);
  expect(found.flatMap(({ rows }) => rows)).toContainEqual(
    expect.objectContaining({ user_id: other.customer.id, points: 20 }),
  );
  if (!service.settings.databaseUrl)
    expect(found.at(-1)?.rows).toContainEqual({ table: 'rewards', parent: 'venues', orphans: 1 });
});
