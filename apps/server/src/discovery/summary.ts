import {
  isOpenNow,
  shownRating,
  type Category,
  type Feature,
  type Interval,
  type SpecialDay,
  type VenueSummary,
} from '@breakfast/contract';
import type { VenueRow } from '../db/tables/venues';
import { asListing } from '../listings/as-listing';
import { thumbnailUrl } from '../photos/urls';

export const SUMMARY_COLUMNS = [
  'id',
  'name',
  'address',
  'lat',
  'lon',
  'categories',
  'dedicated',
  'features',
  'hours',
  'special_days',
  'time_zone',
  'rating_sum',
  'rating_count',
  'registered',
  'cover_photo_id',
  'listing_details',
  'accepted_suggestions',
] as const;

export type SummaryRow = Pick<VenueRow, (typeof SUMMARY_COLUMNS)[number]>;

/** The summary before any clock or search has a say: `openNow` is null and there are no `dishes`. */
export function lastingSummary(row: SummaryRow): VenueSummary {
  const summary: VenueSummary = {
    id: row.id,
    name: row.name,
    address: row.address,
    lat: row.lat,
    lon: row.lon,
    categories: JSON.parse(row.categories) as Category[],
    dedicated: JSON.parse(row.dedicated) as Category[],
    features: JSON.parse(row.features) as Feature[],
    hours: JSON.parse(row.hours) as Interval[],
    specialDays: JSON.parse(row.special_days) as SpecialDay[],
    timeZone: row.time_zone,
    rating: shownRating(row.rating_sum, row.rating_count),
    ratingCount: row.rating_count,
    openNow: null,
    registered: row.registered === 1,
    photoUrl: row.cover_photo_id && thumbnailUrl(row.cover_photo_id),
    listing: null,
    dishes: [],
    dishCount: 0,
  };
  return summary.registered ? summary : asListing(summary, row);
}

export function toSummary(row: SummaryRow, now: number): VenueSummary {
  const summary = lastingSummary(row);
  return { ...summary, openNow: isOpenNow(summary, now) };
}
