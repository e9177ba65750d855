import {
  isOpenNow,
  shownRating,
  type Category,
  type Feature,
  type Interval,
  type VenueInput,
  type VenueSummary,
} from '@breakfast/contract';
import timeZoneAt from '@photostructure/tz-lookup';
import type { Handle } from '../db/handle';
import type { VenueRow } from '../db/tables/venues';
import { thumbnailUrl } from '../photos/urls';
import { newId } from '../random';

export type ProfileColumns = Pick<
  VenueRow,
  | 'name'
  | 'address'
  | 'lat'
  | 'lon'
  | 'time_zone'
  | 'phone'
  | 'description'
  | 'categories'
  | 'dedicated'
  | 'features'
  | 'hours'
  | 'osm_id'
>;

/** The phone number must be in E.164 already. */
export function profileColumns(venue: VenueInput): ProfileColumns {
  return {
    name: venue.name,
    address: venue.address,
    lat: venue.lat,
    lon: venue.lon,
    time_zone: timeZoneAt(venue.lat, venue.lon),
    phone: venue.phone,
    description: venue.description,
    categories: JSON.stringify(venue.categories),
    dedicated: JSON.stringify(venue.dedicated),
    features: JSON.stringify(venue.features),
    hours: JSON.stringify(venue.hours),
    osm_id: venue.osmId,
  };
}

export async function insertVenue(
  tx: Handle,
  venue: VenueInput,
  standing: Pick<VenueRow, 'owner_id' | 'registered' | 'status'>,
): Promise<string> {
  const id = newId();
  await tx
    .insertInto('venues')
    .values({ id, ...standing, ...profileColumns(venue), created_at: Date.now() })
    .execute();
  return id;
}

export function toSummary(row: VenueRow, now: number): VenueSummary {
  const hours = JSON.parse(row.hours) as Interval[];
  return {
    id: row.id,
    name: row.name,
    address: row.address,
    lat: row.lat,
    lon: row.lon,
    categories: JSON.parse(row.categories) as Category[],
    dedicated: JSON.parse(row.dedicated) as Category[],
    features: JSON.parse(row.features) as Feature[],
    hours,
    timeZone: row.time_zone,
    rating: shownRating(row.rating_sum, row.rating_count),
    ratingCount: row.rating_count,
    openNow: isOpenNow(hours, row.time_zone, now),
    registered: row.registered === 1,
    photoUrl: row.cover_photo_id && thumbnailUrl(row.cover_photo_id),
  };
}
