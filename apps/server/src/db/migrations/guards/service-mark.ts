// How a trigger tells the service's own connections from a console. It guards against slips, not
// against someone who means to get past it and could as well drop the triggers.
import type Sqlite from 'better-sqlite3';

export const SERVICE_NAME = 'breakfast-bar-finder';

/** A trigger may call only what every client has, so the service gives a built-in function another answer. */
export function markAsService(db: Sqlite.Database): Sqlite.Database {
  return db.function('sqlite_source_id', { deterministic: true }, () => SERVICE_NAME);
}

/** In PostgreSQL, what a trigger or a foreign key does on the console's behalf is not the console's. */
export const IS_CONSOLE = {
  sqlite: `sqlite_source_id() <> '${SERVICE_NAME}'`,
  postgres: `current_setting('application_name') <> '${SERVICE_NAME}' and pg_trigger_depth() = 0`,
};
