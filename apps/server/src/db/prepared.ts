import type { Compilable, CompiledQuery } from 'kysely';
import type { DialectName, Handle } from './handle';

class Placeholder {
  constructor(readonly name: string) {}
}

const placeholders = new Proxy({}, { get: (_, name: string) => new Placeholder(name) });

export interface PreparedQuery<Values, Row> {
  (handle: Handle, values: Values): Promise<Row[]>;
  /** The rows of a select for each set of values, which are texts and whole numbers, in one round trip. */
  each(handle: Handle, valueSets: readonly Values[]): Promise<Row[][]>;
}

/**
 * A query that is built once and then only run, since building costs more than SQLite's running it.
 * `build` sees placeholders: it may pass `values.name` to Kysely, but not inspect or spread `values`.
 */
export function prepared<Values extends object, Row>(
  build: (handle: Handle, values: Values) => Compilable<Row>,
): PreparedQuery<Values, Row> {
  const compiled: Partial<Record<DialectName, CompiledQuery>> = {};
  const compiledFor = (handle: Handle): CompiledQuery =>
    (compiled[handle.dialect] ??= build(handle, placeholders as Values).compile());
  const bind = ({ parameters }: CompiledQuery, values: Values): unknown[] =>
    parameters.map((value) =>
      value instanceof Placeholder ? values[value.name as keyof Values] : value,
    );

  async function run(handle: Handle, values: Values): Promise<Row[]> {
    const query = compiledFor(handle);
    return (await handle.raw.query<Row>(query.sql, bind(query, values), true)).rows;
  }
  run.each = async (handle: Handle, valueSets: readonly Values[]): Promise<Row[][]> => {
    const query = compiledFor(handle);
    const bound = valueSets.map((values) => bind(query, values));
    return handle.raw.selectEach<Row>(query.sql, bound);
  };
  return run;
}
