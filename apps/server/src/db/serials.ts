import { sql, type RawBuilder } from 'kysely';
import type { Handle } from './handle';

/**
 * The value for a serial column that clients get to see, in an id or a cursor. It rises, and keeps up
 * with the clock in microseconds, so a database restored from a backup hands out no value twice.
 */
export function nextSerial(db: Handle, table: string, column = 'id'): RawBuilder<number> {
  return db.dialect === 'postgres'
    ? sql`next_serial(${sql.lit(table)}, ${sql.lit(column)})`
    : sql`max(cast(unixepoch('subsec') * 1000000 as integer),
        (select coalesce(max(${sql.ref(column)}), 0) + 1 from ${sql.table(table)}))`;
}
