import { setTimeout } from 'node:timers/promises';
import {
  isCovered,
  type Business,
  type ListingDetails,
  type RegionInfo,
} from '@breakfast/contract';
import timeZoneAt from '@photostructure/tz-lookup';
import { sql } from 'kysely';
import { IS_LISTING } from '../access/held-listings';
import type { Database, Work } from '../db/database';
import type { Handle } from '../db/handle';
import { lock } from '../db/locks';
import type { VenueRow } from '../db/tables/venues';
import { newId } from '../random';

// Short writes with a pause between them leave the database to the running service.
const BATCH_SIZE = 100;
const PAUSE_MS = 20;

/** All that an import writes. The status and the accepted suggestions are the operator's, and outlive it. */
const MAPPED_COLUMNS = [
  'name',
  'address',
  'lat',
  'lon',
  'time_zone',
  'phone',
  'categories',
  'dedicated',
  'features',
  'hours',
  'listing_details',
] as const;

type MappedRow = Pick<VenueRow, (typeof MAPPED_COLUMNS)[number]> & { osm_id: string };

interface MappedCafes {
  info: Pick<RegionInfo, 'name'> & Parameters<typeof isCovered>[0];
  businesses: Business[];
}

type ImportCounts = Record<'added' | 'updated' | 'unchanged' | 'removed', number>;

function toRow(business: Business, regionName: string): MappedRow {
  const { kind, otherNames, holidaysDiffer } = business;
  return {
    osm_id: business.osmId,
    name: business.name,
    address: business.address || regionName,
    lat: business.lat,
    lon: business.lon,
    time_zone: timeZoneAt(business.lat, business.lon),
    phone: business.phone,
    categories: JSON.stringify(business.categories),
    dedicated: JSON.stringify(business.dedicated),
    features: JSON.stringify(business.features),
    hours: JSON.stringify(business.hours),
    listing_details: JSON.stringify({ kind, otherNames, holidaysDiffer } satisfies ListingDetails),
  };
}

/** Sorts the rows by what they need, without taking the turn to write. */
async function compare(
  db: Handle,
  rows: MappedRow[],
): Promise<Record<'added' | 'updated' | 'unchanged', MappedRow[]>> {
  const osmIds = rows.map(({ osm_id }) => osm_id);
  const stored = await db
    .selectFrom('venues')
    .select(['osm_id', ...MAPPED_COLUMNS])
    .where(IS_LISTING)
    .where('osm_id', 'in', osmIds)
    .execute();
  const byOsmId = new Map(stored.map((row) => [row.osm_id, row]));
  const sorted: Awaited<ReturnType<typeof compare>> = { added: [], updated: [], unchanged: [] };
  for (const row of rows) {
    const old = byOsmId.get(row.osm_id);
    const isSame = MAPPED_COLUMNS.every((column) => old?.[column] === row[column]);
    sorted[!old ? 'added' : isSame ? 'unchanged' : 'updated'].push(row);
  }
  return sorted;
}

async function saveListings(tx: Handle, rows: MappedRow[]): Promise<void> {
  if (rows.length === 0) return;
  const fresh = {
    registered: 0,
    status: 'approved',
    description: '',
    created_at: Date.now(),
  } as const;
  await tx
    .insertInto('venues')
    .values(rows.map((row) => ({ id: newId(), ...fresh, ...row })))
    .onConflict((conflict) =>
      conflict
        .column('osm_id')
        .where(IS_LISTING)
        .doUpdateSet(
          Object.fromEntries(MAPPED_COLUMNS.map((name) => [name, sql.ref(`excluded.${name}`)])),
        ),
    )
    .execute();
}

async function saveOrigins(tx: Handle, rows: MappedRow[], region: string): Promise<void> {
  if (rows.length === 0) return;
  await tx
    .insertInto('listing_origins')
    .values(rows.map(({ osm_id }) => ({ osm_id, region })))
    .onConflict((conflict) => conflict.column('osm_id').doUpdateSet({ region }))
    .execute();
}

async function removeListings(tx: Handle, osmIds: string[]): Promise<void> {
  await tx
    .deleteFrom('venues')
    .where(IS_LISTING)
    .where('owner_id', 'is', null)
    .where('osm_id', 'in', osmIds)
    .execute();
  await tx.deleteFrom('listing_origins').where('osm_id', 'in', osmIds).execute();
}

interface Origin extends Pick<VenueRow, 'lat' | 'lon'> {
  osm_id: string;
  region: string;
}

function readOrigins(db: Handle): Promise<Origin[]> {
  return db
    .selectFrom('listing_origins')
    .innerJoin('venues', 'venues.osm_id', 'listing_origins.osm_id')
    .select(['listing_origins.osm_id', 'region', 'lat', 'lon'])
    .where(IS_LISTING)
    .execute();
}

/**
 * The listings that an earlier import of this map brought, and that it no longer has. A region that has
 * grown has a new name, and is known by still having most of the old one's. Other regions are left alone.
 */
function findGone(origins: Origin[], { info, businesses }: MappedCafes): string[] {
  const current = new Set(businesses.map(({ osmId }) => osmId));
  const covered = origins.filter((origin) => isCovered(info, origin));
  const keptOverLost = new Map<string, number>();
  for (const { region, osm_id } of covered) {
    keptOverLost.set(region, (keptOverLost.get(region) ?? 0) + (current.has(osm_id) ? 1 : -1));
  }
  return covered
    .filter(({ region }) => region === info.name || (keptOverLost.get(region) ?? 0) > 0)
    .map(({ osm_id }) => osm_id)
    .filter((osmId) => !current.has(osmId));
}

function* batchesOf<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

/** Brings the unclaimed listings in line with the region. Those that stay keep their ids. */
export async function importListings(
  database: Database,
  region: MappedCafes,
): Promise<ImportCounts> {
  async function writeAndPause(work: Work<void>): Promise<void> {
    await database.write(async (tx) => {
      await lock(tx, ['listings']);
      await work(tx);
    });
    await setTimeout(PAUSE_MS);
  }

  const { name } = region.info;
  const counts = { added: 0, updated: 0, unchanged: 0, removed: 0 };
  const origins = await readOrigins(database.read);
  // First, since an import that is cut short later has already renamed the origins that this goes by.
  for (const osmIds of batchesOf(findGone(origins, region))) {
    await writeAndPause((tx) => removeListings(tx, osmIds));
    counts.removed += osmIds.length;
  }

  const ours = new Set(origins.flatMap((origin) => (origin.region === name ? origin.osm_id : [])));
  for (const businesses of batchesOf(region.businesses)) {
    const rows = businesses.map((business) => toRow(business, name));
    const { added, updated, unchanged } = await compare(database.read, rows);
    counts.added += added.length;
    counts.updated += updated.length;
    counts.unchanged += unchanged.length;
    const takenOver = rows.filter(({ osm_id }) => !ours.has(osm_id));
    if (unchanged.length === rows.length && takenOver.length === 0) continue;
    await writeAndPause(async (tx) => {
      await saveOrigins(tx, takenOver, name);
      await saveListings(tx, [...added, ...updated]);
    });
  }
  return counts;
}
