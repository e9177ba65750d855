import type { Compilable } from 'kysely';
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
