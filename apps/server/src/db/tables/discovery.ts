export interface DiscoveryTables {
  /** Written by triggers alone. */
  venue_changes: { version: number; venue_id: string };
}
