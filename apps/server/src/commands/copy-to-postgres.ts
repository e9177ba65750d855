import type Sqlite from 'better-sqlite3';
import { reasonOf } from '../db/database';
import type { Handle } from '../db/handle';
import { applyMigrations } from '../db/migrate';

// PostgreSQL takes 65,535 values a statement, and a row may hold a photo.
const BATCH = { values: 20_000, bytes: 8 * 1024 * 1024 };

const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;

async function select<Row>(tx: Handle, text: string, ...values: unknown[]): Promise<Row[]> {
  return (await tx.raw.query<Row>(text, values)).rows;
}

async function countRows(tx: Handle, table: string): Promise<number> {
  const [row] = await select<{ count: number }>(tx, `select count(*) from ${quoted(table)}`);
  return row?.count ?? 0;
}

async function requireEmpty(tx: Handle, tables: string[]): Promise<void> {
  const present = await select<{ name: string }>(
    tx,
    'select tablename as name from pg_tables where schemaname = current_schema() and tablename = any($1)',
    tables,
  );
  for (const { name } of present) {
    await tx.raw.script(`lock table ${quoted(name)}`);
    if ((await countRows(tx, name)) > 0) {
      throw new Error(`it is not empty, with rows in ${name}`);
    }
  }
}

function* inBatches(rows: Iterable<unknown[]>): Generator<unknown[][]> {
  let batch: unknown[][] = [];
  let bytes = 0;
  for (const row of rows) {
    batch.push(row);
    for (const value of row) if (Buffer.isBuffer(value)) bytes += value.length;
    if (batch.length * row.length < BATCH.values && bytes < BATCH.bytes) continue;
    yield batch;
    [batch, bytes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

/** With its triggers off, since what they once wrote is among the rows. */
async function copyTable(source: Sqlite.Database, tx: Handle, table: string): Promise<void> {
  const all = source.prepare<[], unknown[]>(`select * from ${quoted(table)}`).raw();
  const columns = all.columns().map(({ name }) => quoted(name));
  await tx.raw.script(`alter table ${quoted(table)} disable trigger user`);
  for (const batch of inBatches(all.iterate())) {
    let place = 0;
    const tuples = batch.map((row) => `(${row.map(() => `$${++place}`).join()})`);
    await tx.raw.query(
      `insert into ${quoted(table)} (${columns.join()}) values ${tuples.join()}`,
      batch.flat(),
    );
  }
  await tx.raw.script(`alter table ${quoted(table)} enable trigger user; analyze ${quoted(table)}`);
}

async function continueSequences(tx: Handle, table: string): Promise<void> {
  const serials = await select<{ name: string }>(
    tx,
    "select attname as name from pg_attribute where attrelid = $1::regclass and attidentity <> ''",
    quoted(table),
  );
  for (const { name } of serials) {
    await tx.raw.query(
      `select setval(pg_get_serial_sequence($1, $2), max(${quoted(name)})) from ${quoted(table)}`,
      [quoted(table), name],
    );
  }
}

/** Lets tables be filled in any order. Putting the keys back checks every row against them. */
async function withoutForeignKeys(
  tx: Handle,
  tables: string[],
  fill: () => Promise<void>,
): Promise<void> {
  const keys = await select<{ drop: string; add: string }>(
    tx,
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
       format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
     from pg_constraint where contype = 'f' and conrelid = any($1::regclass[])`,
    tables.map(quoted),
  );
  for (const key of keys) await tx.raw.script(key.drop);
  await fill();
  for (const key of keys) await tx.raw.script(key.add);
}

/** Creates the tables and copies whichever the source has. Returns how many rows each got. */
export async function copyToPostgres(
  source: Sqlite.Database,
  tx: Handle,
): Promise<Map<string, number>> {
  const tables = source
    .prepare<[], string>(
      "select name from sqlite_master where type = 'table' and name not glob 'sqlite_*' and name <> 'schema_version'",
    )
    .pluck()
    .all();
  await requireEmpty(tx, tables);
  await applyMigrations(tx);

  const counts = new Map<string, number>();
  await withoutForeignKeys(tx, tables, async () => {
    for (const table of tables) {
      await copyTable(source, tx, table).catch((error: Error) => {
        throw new Error(`in the table ${table}, ${reasonOf(error)}`);
      });
      await continueSequences(tx, table);
      const count = await countRows(tx, table);
      if (
        count !==
        source
          .prepare(`select count(*) from ${quoted(table)}`)
          .pluck()
          .get()
      ) {
        throw new Error(`the table ${table} did not arrive whole`);
      }
      counts.set(table, count);
    }
  });
  return counts;
}
