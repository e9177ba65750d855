import type { Generated } from 'kysely';

export interface ListingTables {
  /** The name of the region that last imported each listing. */
  listing_origins: { osm_id: string; region: string };
  suggestions: {
    id: string;
    venue_id: string;
    /** Null for an accepted one whose author has left. The others go with their author. */
    user_id: string | null;
    status: Generated<'pending' | 'accepted' | 'rejected'>;
    categories: string;
    features: string;
    without: string;
    hours: string;
    closed_down: 0 | 1;
    note: string | null;
    created_at: number;
  };
}
