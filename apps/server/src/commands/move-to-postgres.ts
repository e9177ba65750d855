import { rmSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { reasonOf, type Database } from '../db/database';
import { describeLocation, movedMark, openExistingDatabase, sqliteFile } from '../db/open';
import { openPostgres } from '../db/postgres';
import { OperatorError } from '../operator-error';
import { auditLedger } from '../points/audit';
import type { Settings } from '../settings';
import { copyToPostgres } from './copy-to-postgres';

/** Nobody else can have the file open until it is closed, so no write can fall beside the copy. */
function openAlone(file: string): Sqlite.Database {
  const source = new Sqlite(file, { timeout: 0 });
  try {
    return source.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch {
    source.close();
    throw new OperatorError(`${file} is in use. Stop the service and close the console first.`);
  }
}

/** In one transaction, so that a failure leaves the target as it was. */
function copyAndCheck(
  source: Sqlite.Database,
  target: Database,
  mark: string,
): Promise<Map<string, number>> {
  return target.write(async (tx) => {
    const counts = await copyToPostgres(source, tx);
    const faults = await auditLedger({ ...target, snapshot: (work) => work(tx) });
    if (faults.length > 0)
      throw new Error('the ledger does not add up, and "ledger:check" shows where');
    // Before the commit, so that there is no moment when both databases count as the live one.
    writeFileSync(mark, `Moved on ${new Date().toISOString()}\n`, { flush: true });
    return counts;
  });
}

export async function moveToPostgres(settings: Settings): Promise<void> {
  const { dataDir, databaseUrl } = settings;
  if (!databaseUrl)
    throw new OperatorError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  // Refuses a source that is missing, has moved already, or is of another release.
  await (await openExistingDatabase({ dataDir, databaseUrl: null })).close();

  const source = openAlone(sqliteFile(dataDir));
  const target = openPostgres(databaseUrl);
  try {
    const counts = await copyAndCheck(source, target, movedMark(dataDir));
    for (const [table, count] of counts) console.log(`${String(count).padStart(10)}  ${table}`);
  } catch (error) {
    rmSync(movedMark(dataDir), { force: true });
    throw new OperatorError(
      `Nothing was moved to ${describeLocation(settings)}: ${reasonOf(error as Error).replace(/\.$/, '')}.`,
    );
  } finally {
    source.close();
    await target.close();
  }
  console.log(
    `Moved to ${describeLocation(settings)}, where the ledger adds up. Serve with this DATABASE_URL.`,
  );
}
