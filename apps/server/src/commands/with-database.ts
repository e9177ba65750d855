import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import type { Settings } from '../settings';

export async function withDatabase<Result>(
  settings: Settings,
  use: (database: Database) => Promise<Result>,
  open = openDatabase,
): Promise<Result> {
  const database = await open(settings);
  try {
    return await use(database);
  } finally {
    await database.close();
  }
}
