import { sql, type RawBuilder } from 'kysely';
import type { DialectName, Handle } from './handle';

/**
 * The value for a serial column that clients get to see, in an id or a cursor. It rises, and keeps up
 * with the clock in microseconds, so a database restored from a backup hands out no value twice.
 */
export function nextSerialSql(dialect: DialectName, table: string, column = 'id'): string {
  return dialect === 'postgres'
    ? `next_serial('${table}_${column}_seq')`
    : `max(cast(unixepoch('subsec') * 1000000 as integer), (select coalesce(max(${column}), 0) + 1 from ${table}))`;
}

export function nextSerial(db: Handle, table: string, column?: string): RawBuilder<number> {
  return sql.raw(nextSerialSql(db.dialect, table, column));
}
