import { sql, type Compilable, type CompiledQuery, type RawBuilder, type SqlBool } from 'kysely';
import type { DialectName, Handle } from './handle';

/** Gives the SQL parameter that will carry the named value. */
export type Param<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

class Slot<Values> {
  constructor(readonly name: keyof Values) {}
}

/** For hot paths only: built once and kept prepared, since building costs more than SQLite's running it. */
export function preparedQuery<Values, Row>(
  build: (db: Handle, param: Param<Values>) => Compilable<Row>,
): (db: Handle, values: Values) => Promise<Row[]> {
  const compiled: Partial<Record<DialectName, CompiledQuery>> = {};
  return async (db, values) => {
    const query = (compiled[db.dialect] ??= build(
      db,
      (name) => sql`${new Slot<Values>(name)}`,
    ).compile());
    const bound = query.parameters.map((parameter) => {
      const value = parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter;
      return Array.isArray(value) && db.dialect === 'sqlite' ? JSON.stringify(value) : value;
    });
    return (await db.raw.query<Row>(query.sql, bound, true)).rows;
  };
}

/** `column in (…)` in a prepared query, whose text cannot grow with the list. */
export function isAnyOf(
  db: Handle,
  column: string,
  list: RawBuilder<readonly (string | number)[]>,
): RawBuilder<SqlBool> {
  return db.dialect === 'sqlite'
    ? sql`${sql.ref(column)} in (select value from json_each(${list}))`
    : sql`${sql.ref(column)} = any(${list})`;
}
