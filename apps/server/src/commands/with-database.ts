import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import type { Settings } from '../settings';

export async function withDatabase<Result>(
  settings: Settings,
  use: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(settings);
  try {
    return await use(database);
  } finally {
    await database.close();
  }
}
