import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { VenueRow } from '../db/tables/venues';
import { toSummary } from '../venues/rows';
import { VenueIndex } from './venue-index';

const CHANGES_PER_READ = 1000;

const readLatestVersion = prepared((db) =>
  db.selectFrom('venue_changes').select((eb) => eb.fn.max('version').as('version')),
);

const isClaimed = sql<boolean>`venues.registered = 0 and exists (
  select 1 from venues as claim
  where claim.registered = 1 and claim.osm_id = venues.osm_id and claim.status = 'approved'
)`;

// The venue's columns are null when it is gone, not approved, or a listing that an owner has claimed.
const readChanges = prepared((db, values: { after: number }) =>
  db
    .selectFrom('venue_changes')
    .leftJoin('venues', (join) =>
      join
        .onRef('venues.id', '=', 'venue_id')
        .on('venues.status', '=', sql.lit('approved'))
        .on((eb) => eb.not(eb.parens(isClaimed))),
    )
    .select(['version', 'venue_id'])
    .selectAll('venues')
    .where('version', '>', values.after)
    .orderBy('version')
    .limit(sql.lit(CHANGES_PER_READ)),
);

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
      for (const change of changes) {
        this.apply(change.venue_id, change.id === null ? null : (change as VenueRow));
        this.version = change.version;
      }
      if (changes.length < CHANGES_PER_READ) break;
      // Other requests get their turn during a large import.
      await setImmediate();
    }
    this.index.settle();
    return this.index;
  }

  private apply(id: string, row: VenueRow | null): void {
    this.index.remove(id);
    try {
      if (row) this.index.add(toSummary(row, Date.now()));
    } catch (error) {
      // One row mistyped in the console must not stop the changes after it.
      this.context.log.error({ err: error, venueId: id }, 'A venue cannot be read and is left out');
    }
  }
}
