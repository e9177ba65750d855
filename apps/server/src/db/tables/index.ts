import type { AccountTables } from './accounts';
import type { CommunityTables } from './community';
import type { DiscoveryTables } from './discovery';
import type { ListingTables } from './listings';
import type { PointTables } from './points';
import type { VenueTables } from './venues';

/** Flags are 0 or 1 and lists are JSON text, which both databases store alike. */
export interface Tables
  extends AccountTables, VenueTables, PointTables, CommunityTables, ListingTables, DiscoveryTables {
  schema_version: { version: number };
}
