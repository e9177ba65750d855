export interface ListingTables {
  /** The name of the region that last imported each listing. */
  listing_origins: { osm_id: string; region: string };
}
