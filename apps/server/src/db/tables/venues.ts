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
  };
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
  };
}

export type VenueRow = Selectable<VenueTables['venues']>;
