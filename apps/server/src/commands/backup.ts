import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { basename, join, relative, resolve } from 'node:path';
import { isDraft } from '@breakfast/region';
import Sqlite from 'better-sqlite3';
import { existingSqliteFile, sqliteFile } from '../db/open';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';

/** One read transaction, which no writer waits for. SQLite's stepwise backup starts over at each write. */
function copyDatabase(from: string, to: string): void {
  const source = new Sqlite(from, { readonly: true });
  try {
    source.prepare('vacuum into ?').run(to);
  } finally {
    source.close();
  }
  // As the service keeps it, so that opening the copy does not change it.
  new Sqlite(to).exec('pragma journal_mode = wal').close();
}

async function flush(path: string, mode?: number): Promise<void> {
  const handle = await open(path, 'r');
  try {
    if (mode) await handle.chmod(mode);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Copies whichever release's database it finds, and migrates nothing. */
export async function backUp(
  { dataDir, regionDir, pagesDir, databaseUrl }: Settings,
  dir: string,
): Promise<void> {
  if (databaseUrl) {
    throw new OperatorError(
      'DATABASE_URL is set, so the data is in PostgreSQL. Back it up with: pg_dump --format=custom --file=FILE "$DATABASE_URL"',
    );
  }
  const source = existingSqliteFile(dataDir);
  const target = resolve(dir);
  const folders = [regionDir, pagesDir].map((folder) => relative(dataDir, folder));
  // A log left over from another database would be replayed into the copy.
  const taken = [
    sqliteFile(target),
    `${sqliteFile(target)}-wal`,
    ...folders.map((folder) => join(target, folder)),
  ].find(existsSync);
  if (taken)
    throw new OperatorError(`${taken} exists, and a backup overwrites nothing. Name a new folder.`);

  await mkdir(target, { recursive: true, mode: 0o700 });
  // The database takes its name last, so a backup that was cut short never passes for a whole one.
  const unfinished = await mkdtemp(join(target, 'unfinished-'));
  try {
    copyDatabase(source, sqliteFile(unfinished));
    await flush(sqliteFile(unfinished), 0o600);
    for (const folder of folders.filter((name) => existsSync(join(dataDir, name)))) {
      await cp(join(dataDir, folder), join(unfinished, folder), {
        recursive: true,
        dereference: true,
        filter: (path) => !isDraft(basename(path)),
      });
      await rename(join(unfinished, folder), join(target, folder));
    }
    await rename(sqliteFile(unfinished), sqliteFile(target));
    await flush(target);
  } catch (error) {
    throw new OperatorError(
      `Could not back up ${source} to ${target}: ${(error as Error).message}.`,
    );
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
  console.log(`Backed up to ${target}. To restore, stop the service and use it as DATA_DIR.`);
}
