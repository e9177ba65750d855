import { setImmediate } from 'node:timers/promises';
import type { Diet } from '@breakfast/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { isAnyOf, preparedQuery, type Param } from '../db/prepared-query';
import { lastingSummary, SUMMARY_COLUMNS, type SummaryRow } from './summary';
import { VenueIndex } from './venue-index';

// Other requests get their turn between two reads, so a large import delays none for long.
const CHANGES_PER_READ = 250;

const readLatestVersion = preparedQuery((db) =>
  db.selectFrom('venue_changes').select((eb) => eb.fn.max('version').as('version')),
);

const isClaimed = sql<boolean>`venues.registered = 0 and exists (
  select 1 from venues as claim
  where claim.registered = 1 and claim.osm_id = venues.osm_id and claim.status = 'approved'
)`;

// The venue's columns are null when it is gone, not approved, or a listing that an owner has claimed.
const readChanges = preparedQuery((db, param: Param<{ after: number }>) =>
  db
    .selectFrom('venue_changes')
    .leftJoin('venues', (join) =>
      join
        .onRef('venues.id', '=', 'venue_id')
        .on('venues.status', '=', sql.lit('approved'))
        .on((eb) => eb.not(eb.parens(isClaimed))),
    )
    .select(['version', 'venue_id', ...SUMMARY_COLUMNS])
    .where('version', '>', param('after'))
    .orderBy('version')
    .limit(sql.lit(CHANGES_PER_READ)),
);

const readProducts = preparedQuery((db, param: Param<{ venueIds: string[] }>) =>
  db
    .selectFrom('products')
    .select(['venue_id', 'name', 'categories'])
    .where(isAnyOf(db, 'venue_id', param('venueIds')))
    .orderBy('venue_id')
    .orderBy('position'),
);

type ProductRow = Awaited<ReturnType<typeof readProducts>>[number];

/** Keeps the index in step with the database, whoever wrote to it: this node, another, or the operator. */
export class ChangeFeed {
  private index = new VenueIndex();
  private version = 0;
  private latestPull: Promise<unknown> = Promise.resolve();
  private waitingPull: Promise<VenueIndex> | null = null;

  constructor(private readonly context: Pick<Context, 'database' | 'log'>) {}

  /** The index with every change committed before this call. Callers that arrive together share a read. */
  current(): Promise<VenueIndex> {
    const start = (): Promise<VenueIndex> => {
      this.waitingPull = null;
      return this.pull();
    };
    if (!this.waitingPull) this.latestPull = this.waitingPull = this.latestPull.then(start, start);
    return this.waitingPull;
  }

  private async pull(): Promise<VenueIndex> {
    const { read } = this.context.database;
    const latest = (await readLatestVersion(read, {}))[0]?.version ?? 0;
    // The database went back in time: it was restored from a backup.
    if (latest < this.version) [this.index, this.version] = [new VenueIndex(), 0];

    while (this.version < latest) {
      const changes = await readChanges(read, { after: this.version });
      // A product that changes between the two reads gets a later version, and is read again.
      const products = await this.productsOf(changes.filter(({ registered }) => registered === 1));
      for (const change of changes) {
        this.index.remove(change.venue_id);
        if (change.id !== null) this.add(change as SummaryRow, products.get(change.id) ?? []);
        this.version = change.version;
      }
      if (changes.length < CHANGES_PER_READ) break;
      await setImmediate();
    }
    return this.index;
  }

  private async productsOf(venues: { venue_id: string }[]): Promise<Map<string, ProductRow[]>> {
    const venueIds = venues.map(({ venue_id }) => venue_id);
    const byVenue = new Map(venueIds.map((id) => [id, [] as ProductRow[]]));
    if (venueIds.length === 0) return byVenue;
    for (const row of await readProducts(this.context.database.read, { venueIds })) {
      byVenue.get(row.venue_id)?.push(row);
    }
    return byVenue;
  }

  private add(row: SummaryRow, products: ProductRow[]): void {
    try {
      const dishes = products.map(({ name, categories }) => ({
        name,
        categories: JSON.parse(categories) as Diet[],
      }));
      this.index.add(lastingSummary(row), dishes);
    } catch (error) {
      // One row mistyped in the console must not stop the changes after it.
      const details = { err: error, venueId: row.id };
      this.context.log.error(details, 'A venue cannot be read and is left out');
    }
  }
}
