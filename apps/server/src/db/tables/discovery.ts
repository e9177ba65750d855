export interface DiscoveryTables {
  /** Written by triggers alone. */
  venue_changes: { version: number; venue_id: string };
  /** A trigger moves a listing's saves to the venue that is approved for it. */
  saved_places: { user_id: string; venue_id: string; created_at: number };
}
