import type { VenueInput } from '@breakfast/contract';
import timeZoneAt from '@photostructure/tz-lookup';
import type { Handle } from '../db/handle';
import type { VenueRow } from '../db/tables/venues';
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

/** The fields that a client of release 1.0.0 does not know. One that is left out stays as stored. */
export function optionalColumns(venue: VenueInput): Partial<VenueRow> {
  const list = (items?: unknown[] | null): string | undefined =>
    items === undefined ? undefined : JSON.stringify(items ?? []);
  const text = (typed?: string | null): string | null | undefined => (typed === '' ? null : typed);
  const columns: Partial<VenueRow> = {
    special_days: list(venue.specialDays),
    award_presets: list(venue.awardPresets),
    earning: text(venue.earning),
    contact_name: text(venue.contactName),
    business_number: text(venue.businessNumber),
  };
  return Object.fromEntries(Object.entries(columns).filter(([, value]) => value !== undefined));
}

export async function insertVenue(
  tx: Handle,
  venue: VenueInput,
  standing: Pick<VenueRow, 'owner_id' | 'registered' | 'status'>,
): Promise<string> {
  const id = newId();
  await tx
    .insertInto('venues')
    .values({
      id,
      ...standing,
      ...optionalColumns(venue),
      ...profileColumns(venue),
      created_at: Date.now(),
    })
    .execute();
  return id;
}
