import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'breakfast.db');
}

/** Opens the database that the settings name, and brings its tables up to date. */
export async function openDatabase({
  dataDir,
  databaseUrl,
}: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<Database> {
  // It holds e-mails and diets, so other users of the machine stay out.
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = databaseUrl ? openPostgres(databaseUrl) : openSqlite(sqliteFile(dataDir));
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
