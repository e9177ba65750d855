import { OperatorError } from '../operator-error';
import type { Database } from './database';
import type { Handle } from './handle';
import { lock } from './locks';
import { accounts } from './migrations/001-accounts';
import { venues } from './migrations/002-venues';
import { points } from './migrations/003-points';
import { community } from './migrations/004-community';
import { listings } from './migrations/005-listings';
import { venueChanges } from './migrations/006-venue-changes';
import { holders } from './migrations/007-holders';
import { followerCounts } from './migrations/008-follower-counts';
import { repeatsAndSerials } from './migrations/009-repeats-and-serials';
import { accountSafety } from './migrations/010-account-safety';
import { venueVersions } from './migrations/011-venue-versions';
import { finding } from './migrations/012-finding';
import { tillsAndLinks } from './migrations/013-tills-and-links';
import { registrationReview } from './migrations/014-registration-review';
import { consoleConsequences } from './migrations/015-console-consequences';
import { dropGuards, installGuards } from './migrations/guards/install';
import { SPELLINGS, type Migration } from './migrations/spellings';

/** A released migration is never edited: add the next one. */
const MIGRATIONS: readonly (Migration & { afterwards?(tx: Handle): Promise<void> })[] = [
  accounts,
  venues,
  points,
  community,
  listings,
  venueChanges,
  holders,
  followerCounts,
  repeatsAndSerials,
  accountSafety,
  venueVersions,
  finding,
  tillsAndLinks,
  registrationReview,
  consoleConsequences,
];

/** The format that this release reads and writes. */
export const FORMAT = MIGRATIONS.length;

async function storedVersion(db: Handle): Promise<number> {
  const { rows } = await db.raw.query(SPELLINGS[db.dialect].findVersionTable, []);
  if (rows.length === 0) return 0;
  const { version } = await db.selectFrom('schema_version').selectAll().executeTakeFirstOrThrow();
  if (version > MIGRATIONS.length) {
    throw new OperatorError(
      `The database was written by a newer version of this program (format ${version}; this one knows ${MIGRATIONS.length}). Upgrade the program.`,
    );
  }
  return version;
}

export async function requireCurrent(db: Handle, place: string): Promise<void> {
  const version = await storedVersion(db);
  if (version === MIGRATIONS.length) return;
  throw new OperatorError(
    version === 0
      ? `There is no data in ${place}. Check DATA_DIR and DATABASE_URL.`
      : `The tables in ${place} are from an earlier release. Run "serve" once to bring them up to date.`,
  );
}

async function requireUnicode(tx: Handle): Promise<void> {
  const { rows } = await tx.raw.query<{ server_encoding: string }>('show server_encoding', []);
  const encoding = rows[0]?.server_encoding;
  // SQL_ASCII keeps whatever bytes it is given.
  if (encoding === 'UTF8' || encoding === 'SQL_ASCII') return;
  throw new OperatorError(
    `A database in ${encoding} cannot hold every name. Create it with "createdb --encoding=UTF8 --template=template0".`,
  );
}

export async function applyMigrations(tx: Handle): Promise<void> {
  if (tx.dialect === 'postgres') {
    await requireUnicode(tx);
    // Nodes that start together wait here for the first one, however long it takes.
    await tx.raw.script('set local lock_timeout = 0');
    await lock(tx, ['migrations']);
  }
  const version = await storedVersion(tx);
  if (version === 0) {
    await tx.raw.script(`
      create table schema_version (version integer not null);
      insert into schema_version values (0);
    `);
  } else if (tx.dialect === 'postgres') {
    // Every write shares this lock, so none of an older node can straddle the migration.
    await tx.raw.script('lock table schema_version in exclusive mode');
  }
  await dropGuards(tx);
  for (const migration of MIGRATIONS.slice(version)) {
    await tx.raw.script(migration(SPELLINGS[tx.dialect]));
    await migration.afterwards?.(tx);
  }
  await installGuards(tx);
  await tx.updateTable('schema_version').set({ version: MIGRATIONS.length }).execute();
}

export async function migrate(database: Database): Promise<void> {
  if ((await storedVersion(database.read)) < MIGRATIONS.length)
    await database.write(applyMigrations);
}
