import type { Insertable } from 'kysely';
import type { Handle } from './handle';
import type { Tables } from './tables';

interface InsertOptions {
  /** An `on conflict` clause. No two of the rows may meet the same one. */
  onConflict?: string;
  /** Whether the table has a serial id, to be given back for each row. */
  serial?: boolean;
}

/** Inserts any number of rows, in their order and in one round trip. */
export function preparedInsert<Table extends keyof Tables>(
  table: Table,
  columns: readonly (keyof Insertable<Tables[Table]> & string)[],
  { onConflict = '', serial = false }: InsertOptions = {},
): (tx: Handle, rows: readonly Insertable<Tables[Table]>[]) => Promise<number[]> {
  const into = `insert into ${table} (${columns.join()})`;
  const oneRow = `${into} values (${columns.map(() => '?').join()}) ${onConflict}`;
  const allRows = `${into} select ${columns.join()} from json_populate_recordset(null::${table}, $1)
    ${onConflict} ${serial ? 'returning id' : ''}`;

  return async ({ dialect, raw }, rows) => {
    if (rows.length === 0) return [];
    if (dialect === 'postgres') {
      const inserted = await raw.query<{ id: number }>(allRows, [JSON.stringify(rows)], true);
      return inserted.rows.map(({ id }) => id);
    }
    const results = rows.map((row) =>
      raw.query(
        oneRow,
        columns.map((column) => row[column]),
        true,
      ),
    );
    return serial ? (await Promise.all(results)).map(({ insertId }) => Number(insertId)) : [];
  };
}
