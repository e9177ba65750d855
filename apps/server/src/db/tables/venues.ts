import type { VenueStatus } from '@breakfast/contract';
import type { Generated, Selectable } from 'kysely';

export interface VenueTables {
  venues: {
    id: string;
    /** Null for a listing, and for a registered venue whose owner has left. */
    owner_id: string | null;
    registered: 0 | 1;
    status: VenueStatus;
    needs_review: Generated<0 | 1>;
    operator_note: string | null;
    name: string;
    address: string;
    lat: number;
    lon: number;
    time_zone: string;
    phone: string | null;
    description: string;
    categories: string;
    dedicated: string;
    features: string;
    hours: string;
    osm_id: string | null;
    /** The first photo, kept here so that a summary needs this row alone. */
    cover_photo_id: string | null;
    rating_sum: Generated<number>;
    rating_count: Generated<number>;
    created_at: number;
    /** Rises with each change to the profile, so that a stale save is refused. */
    profile_version: Generated<number>;
    /** Rises with each change to what the operator judges. */
    review_version: Generated<number>;
    /** Triggers set these three on approval. Null for a venue that never went live. */
    approved_version: number | null;
    approved_name: string | null;
    held_osm_id: string | null;
    special_days: Generated<string>;
    earning: string | null;
    award_presets: Generated<string>;
    /** These three are for the owner and the operator alone. Triggers renew them with the owner. */
    contact_name: string | null;
    business_number: string | null;
    check_code: string | null;
    /** These two are JSON, and a listing's alone. Triggers gather the second from `suggestions`. */
    listing_details: string | null;
    accepted_suggestions: string | null;
  };
  /** The rest of the profile as it was last approved, for the operator to compare with. */
  venue_approvals: { venue_id: string };
  photos: {
    id: string;
    venue_id: string;
    /** The place in the gallery; null for a product's photo. */
    position: number | null;
    thumbnail: Buffer;
    image: Buffer;
  };
  products: {
    id: string;
    venue_id: string;
    position: number;
    name: string;
    description: string;
    photo_id: string | null;
    categories: Generated<string>;
  };
}

export type ProductRow = Selectable<VenueTables['products']>;
export type VenueRow = Selectable<VenueTables['venues']>;
