import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { DatabaseUnavailable, reasonOf, type Database, type OpenOptions } from './database';
import { FORMAT, migrate, requireCurrent } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export type Location = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'breakfast.db');
}

/** Left by the move to PostgreSQL, so that nothing is written to the old file by mistake. */
export function movedMark(dataDir: string): string {
  return join(dataDir, 'moved-to-postgres');
}

/** For a person to read, and so without the password. */
export function describeLocation({ dataDir, databaseUrl }: Location): string {
  if (!databaseUrl) return sqliteFile(dataDir);
  const { host, pathname } = new URL(databaseUrl);
  return `the PostgreSQL database ${host}${pathname}`;
}

function refuseIfMoved(dataDir: string): void {
  if (!existsSync(movedMark(dataDir))) return;
  throw new OperatorError(
    `This installation has moved to PostgreSQL. Set DATABASE_URL, or delete ${movedMark(dataDir)} to go back to the data from before the move.`,
  );
}

export function existingSqliteFile(dataDir: string): string {
  const file = sqliteFile(dataDir);
  if (!existsSync(file))
    throw new OperatorError(`There is no database at ${file}. Check DATA_DIR.`);
  refuseIfMoved(dataDir);
  return file;
}

async function open(
  location: Location,
  options: OpenOptions,
  prepare?: (database: Database) => Promise<void>,
): Promise<Database> {
  const { dataDir, databaseUrl } = location;
  let database: Database | undefined;
  try {
    // It holds e-mails and diets, so other users of the machine stay out.
    if (!databaseUrl) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    database = databaseUrl
      ? openPostgres(databaseUrl, options)
      : openSqlite(sqliteFile(dataDir), options);
    // Only now, since opening the file waits for a move that is under way.
    if (!databaseUrl) refuseIfMoved(dataDir);
    await prepare?.(database);
    return database;
  } catch (error) {
    await database?.close();
    // Drivers and the file system give their errors a code; a mistake of ours has none.
    const isOutside =
      error instanceof Error && ('code' in error || error instanceof DatabaseUnavailable);
    if (!isOutside) throw error;
    throw new OperatorError(`Cannot open ${describeLocation(location)}: ${reasonOf(error)}.`);
  }
}

/** Opens the database that the settings name, and creates its tables or brings them up to date. */
export async function openDatabase(location: Location, options?: OpenOptions): Promise<Database> {
  // Apart, since a migration changes the format and may take its time.
  await (await open(location, {}, migrate)).close();
  return open(location, { ...options, format: FORMAT });
}

/** Creates and migrates nothing: a mistyped setting is told, and a running older release is safe. */
export async function openExistingDatabase(location: Location): Promise<Database> {
  if (!location.databaseUrl) existingSqliteFile(location.dataDir);
  return open(location, { format: FORMAT }, ({ read }) =>
    requireCurrent(read, describeLocation(location)),
  );
}
