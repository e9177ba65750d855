// Stores a database as this version writes it, with what the API answered from it, in a folder named
// after the version. Run `npm run freeze-release` for each release that adds a migration.
import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { format, resolveConfig } from 'prettier';
import { moveToPostgres } from '../../src/commands/move-to-postgres';
import { markAsService } from '../../src/db/migrations/guards/service-mark';
import { sqliteFile } from '../../src/db/open';
import { readSettings } from '../../src/settings';
import { startCluster } from '../support/cluster';
import { scratchStorage } from '../support/databases';
import { withInstallation } from '../support/installation';
import { addSampleData, readSample } from '../support/sample-data';

function dumpSqlite(file: string) {
  const db = markAsService(new Sqlite(file));
  // A running service clears this table at once. The row is of a deletion that a crash cut short.
  db.exec("insert into unfinished_deletions (user_id) values ('cut-short')");
  const column = (query: string) => db.prepare<[], string>(query).pluck().all();
  const inserts = column("select name from sqlite_master where type = 'table'").flatMap((table) => {
    const values = column(`select 'quote("' || name || '")' from pragma_table_info('${table}')`);
    const rows = column(`select ${values.join(" || ', ' || ")} from ${table}`);
    assert(rows.length > 0, `The sample data has no row in ${table}.`);
    return rows.map((row) => `INSERT INTO ${table} VALUES (${row})`);
  });
  const statements = [
    'PRAGMA foreign_keys = off',
    'BEGIN',
    ...column("select sql from sqlite_master where type = 'table'"),
    ...inserts,
    ...column("select sql from sqlite_master where type <> 'table' and sql is not null"),
    'COMMIT',
  ];
  db.close();
  return statements.map((statement) => `${statement};\n`).join('');
}

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const folder = new URL(`${version}/`, import.meta.url);
const cluster = await startCluster();
const { environment, remove } = await scratchStorage(cluster.url);
try {
  const recorded = await withInstallation({ ...environment, DATABASE_URL: '' }, async (service) => {
    const sample = await addSampleData(service);
    return { at: Date.now(), sample, answers: await readSample(service, sample) };
  });
  const sqlite = dumpSqlite(sqliteFile(environment.DATA_DIR));
  await moveToPostgres(readSettings(environment));
  const postgres = await cluster.run(
    'pg_dump',
    '--inserts',
    '--no-owner',
    environment.DATABASE_URL,
  );

  mkdirSync(folder, { recursive: true });
  const style = { ...(await resolveConfig(import.meta.url)), parser: 'json' };
  writeFileSync(new URL('answers.json', folder), await format(JSON.stringify(recorded), style));
  writeFileSync(new URL('sqlite.sql', folder), sqlite);
  // Without the comments, and the lines that only psql understands.
  writeFileSync(
    new URL('postgres.sql', folder),
    postgres.replace(/^(--.*|\\(un)?restrict .*|)\n/gm, ''),
  );
} finally {
  await remove().finally(cluster.remove);
}
