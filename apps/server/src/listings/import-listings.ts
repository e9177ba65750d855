import { setTimeout } from 'node:timers/promises';
import { LENGTHS, type Business, type VenueInput } from '@breakfast/contract';
import { fitText, isWithin, type Region } from '@breakfast/region';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Handle } from '../db/handle';
import { lock } from '../db/lock';
import { insertVenue, profileColumns, type ProfileColumns } from '../venues/rows';

// Short writes with a pause between them leave the database to the running service.
const BATCH_SIZE = 100;
const PAUSE_MS = 20;

// Spelled out, since the index of listings is used only for a literal.
const IS_LISTING = sql<boolean>`registered = 0`;

interface ImportCounts {
  added: number;
  updated: number;
  unchanged: number;
  removed: number;
}

/** A listing needs an address, and many cafés on the map have none: the street they are on serves. */
function toVenue(business: Business, region: Region): VenueInput & { osmId: string } {
  const address = business.address || region.addresses.streetAt(business)?.label;
  return {
    ...business,
    address: fitText(address ?? region.info.name, LENGTHS.address.max),
    description: '',
  };
}

/** Never touches the status, so a listing that the operator has suspended stays hidden. */
async function saveBatch(
  tx: Handle,
  venues: ReturnType<typeof toVenue>[],
  region: string,
): Promise<(keyof ImportCounts)[]> {
  const osmIds = venues.map(({ osmId }) => osmId);
  await tx
    .insertInto('listing_origins')
    .values(osmIds.map((osm_id) => ({ osm_id, region })))
    .onConflict((conflict) => conflict.column('osm_id').doUpdateSet({ region }))
    .execute();
  const rows = await tx
    .selectFrom('venues')
    .selectAll()
    .where(IS_LISTING)
    .where('osm_id', 'in', osmIds)
    .execute();

  const outcomes: (keyof ImportCounts)[] = [];
  for (const venue of venues) {
    const row = rows.find(({ osm_id }) => osm_id === venue.osmId);
    const columns = profileColumns(venue);
    const names = Object.keys(columns) as (keyof ProfileColumns)[];
    if (!row) {
      await insertVenue(tx, venue, { owner_id: null, registered: 0, status: 'approved' });
      outcomes.push('added');
    } else if (names.some((name) => row[name] !== columns[name])) {
      await tx.updateTable('venues').set(columns).where('id', '=', row.id).execute();
      outcomes.push('updated');
    } else outcomes.push('unchanged');
  }
  return outcomes;
}

async function removeBatch(tx: Handle, osmIds: string[]): Promise<void> {
  await tx
    .deleteFrom('venues')
    .where(IS_LISTING)
    .where('owner_id', 'is', null)
    .where('osm_id', 'in', osmIds)
    .execute();
  await tx.deleteFrom('listing_origins').where('osm_id', 'in', osmIds).execute();
}

/** Those that an earlier import of this region brought. Other regions' listings are left alone. */
async function findGone(db: Handle, { info, businesses }: Region): Promise<string[]> {
  const earlier = await db
    .selectFrom('listing_origins')
    .innerJoin('venues', 'venues.osm_id', 'listing_origins.osm_id')
    .select(['listing_origins.osm_id', 'lat', 'lon'])
    .where('region', '=', info.name)
    .where(IS_LISTING)
    .execute();
  const current = new Set(businesses.map(({ osmId }) => osmId));
  return earlier
    .filter((listing) => !current.has(listing.osm_id) && isWithin(info.bounds, listing))
    .map(({ osm_id }) => osm_id);
}

async function* batchesOf<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await setTimeout(PAUSE_MS);
    yield items.slice(start, start + BATCH_SIZE);
  }
}

/** Brings the unclaimed listings in line with the region. Those that stay keep their ids. */
export async function importListings(database: Database, region: Region): Promise<ImportCounts> {
  const write = <Result>(work: (tx: Handle) => Promise<Result>): Promise<Result> =>
    database.write(async (tx) => {
      await lock(tx, 'listings');
      return work(tx);
    });
  const counts = { added: 0, updated: 0, unchanged: 0, removed: 0 };
  for await (const businesses of batchesOf(region.businesses)) {
    const venues = businesses.map((business) => toVenue(business, region));
    for (const outcome of await write((tx) => saveBatch(tx, venues, region.info.name)))
      counts[outcome]++;
  }
  for await (const osmIds of batchesOf(await findGone(database.read, region))) {
    await write((tx) => removeBatch(tx, osmIds));
    counts.removed += osmIds.length;
  }
  return counts;
}
