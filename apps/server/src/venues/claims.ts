import {
  EARTH_RADIUS_KM,
  isLikeName,
  metersBetween,
  RADIANS_PER_DEGREE,
  SAME_PLACE_METERS,
  type Business,
  type ClaimCandidate,
  type Claim,
  type LatLon,
} from '@breakfast/contract';
import { holdOf, IS_LISTING, readHolds } from '../access/held-listings';
import type { Handle } from '../db/handle';
import type { VenueRow } from '../db/tables/venues';
import { toSummary } from '../discovery/summary';
import { Refusal } from '../http/refusal';

const SAME_PLACE_DEGREES = SAME_PLACE_METERS / 1000 / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
const MAX_NEARBY = 5;

export async function refuseIfTaken(db: Handle, osmId: string | null): Promise<void> {
  if (osmId !== null && (await holdOf(db, osmId)).taken) throw new Refusal('listing_taken');
}

/** Null without a claim, and for one whose listing is not imported. */
export async function readClaim(db: Handle, venue: VenueRow): Promise<Claim | null> {
  const osmId = venue.osm_id;
  if (osmId === null) return null;
  const listing = await db
    .selectFrom('venues')
    .select(['name', 'address', 'lat', 'lon'])
    .where(IS_LISTING)
    .where('osm_id', '=', osmId)
    .executeTakeFirst();
  if (!listing) return null;
  const isOwn = venue.held_osm_id === osmId;
  const hold = isOwn ? { taken: false, venueId: null } : await holdOf(db, osmId, venue.id);
  return { osmId, ...listing, ...hold };
}

export async function toCandidates(
  db: Handle,
  businesses: Business[],
  near?: LatLon,
): Promise<ClaimCandidate[]> {
  if (businesses.length === 0) return [];
  const holdFor = await readHolds(
    db,
    businesses.map(({ osmId }) => osmId),
  );
  return businesses.map((business) => ({
    ...business,
    ...holdFor(business.osmId),
    meters: near ? metersBetween(near, business) : null,
  }));
}

function toBusiness(row: VenueRow): Business {
  const { name, address, lat, lon, categories, dedicated, features, hours, listing } = toSummary(
    row,
    Date.now(),
  );
  const osmId = row.osm_id ?? '';
  return {
    osmId,
    name,
    address,
    lat,
    lon,
    phone: row.phone,
    categories,
    dedicated,
    features,
    hours,
    kind: listing?.kind ?? 'cafe',
    otherNames: listing?.otherNames ?? [],
    holidaysDiffer: listing?.holidaysDiffer ?? false,
  };
}

/** The listings that a venue of this name at this pin may be, nearest first. */
export async function findLikeListings(
  db: Handle,
  name: string,
  at: LatLon,
): Promise<ClaimCandidate[]> {
  const inBand = await db
    .selectFrom('venues')
    .select(['id', 'name', 'lat', 'lon'])
    .where(IS_LISTING)
    .where('lat', '>=', at.lat - SAME_PLACE_DEGREES)
    .where('lat', '<=', at.lat + SAME_PLACE_DEGREES)
    .where('status', '=', 'approved')
    .where('osm_id', 'is not', null)
    .execute();
  const ids = inBand
    .filter((row) => metersBetween(at, row) <= SAME_PLACE_METERS && isLikeName(name, row.name))
    .map(({ id }) => id);
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('venues').selectAll().where('id', 'in', ids).execute();
  rows.sort((a, b) => metersBetween(at, a) - metersBetween(at, b));
  return toCandidates(db, rows.slice(0, MAX_NEARBY).map(toBusiness), at);
}
