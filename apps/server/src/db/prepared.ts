import { sql, type Compilable } from 'kysely';
import type { DialectName, Handle } from './handle';

class Placeholder {
  constructor(readonly name: string) {}
}

const placeholders = new Proxy({}, { get: (_, name: string) => new Placeholder(name) });

export type PreparedQuery<Values, Row> = (handle: Handle, values: Values) => Promise<Row[]>;

/**
 * A query that is built once and then only run, since building costs more than SQLite's running it.
 * `build` sees placeholders: it may pass `values.name` to Kysely, but not inspect or spread `values`.
 */
export function prepared<Values extends object, Row>(
  build: (handle: Handle, values: Values) => Compilable<Row>,
): PreparedQuery<Values, Row> {
  const compiled: Partial<Record<DialectName, ReturnType<Compilable['compile']>>> = {};
  return async (handle, values) => {
    const query = (compiled[handle.dialect] ??= build(handle, placeholders as Values).compile());
    const bound = query.parameters.map((value) =>
      value instanceof Placeholder ? values[value.name as keyof Values] : value,
    );
    return (await handle.raw.query<Row>(query.sql, bound, true)).rows;
  };
}

const lastInsertedId = prepared((db) => db.selectNoFrom(sql<number>`last_insert_rowid()`.as('id')));

/** Gives the serial id of the inserted row. On SQLite, `returning` would double the insert's cost. */
export function preparedInsert<Values extends object>(
  build: (handle: Handle, values: Values) => Compilable & { returning(column: 'id'): Compilable },
): (handle: Handle, values: Values) => Promise<number> {
  const insert = prepared((db, values: Values) =>
    db.dialect === 'sqlite' ? build(db, values) : build(db, values).returning('id'),
  );
  return async (handle, values) => {
    const [returned] = await insert(handle, values);
    const row = returned ?? (await lastInsertedId(handle, {}))[0];
    return (row as { id: number }).id;
  };
}
