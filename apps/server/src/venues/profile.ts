import {
  DAY_MS,
  LIMITS,
  localDate,
  type Feature,
  type Venue,
  type VenueInput,
  type VenueUpdate,
} from '@breakfast/contract';
import { readPhone } from '@breakfast/contract/phone';
import { countryAt } from '@breakfast/region';
import timeZoneAt from '@photostructure/tz-lookup';
import { venueOwnedBy } from '../access/venue-access';
import { lockAccount } from '../accounts/users';
import type { Handle } from '../db/handle';
import type { VenueRow } from '../db/tables/venues';
import { invalid, Refusal } from '../http/refusal';
import { reorderGallery } from '../photos/gallery';
import { refuseIfTaken } from './claims';
import { readVenue } from './detail';
import { awaitsApproval, countAsEdit, nextReview, readForEdit } from './edits';
import { insertVenue, optionalColumns, profileColumns } from './rows';

function withDialablePhone(venue: VenueInput): VenueInput {
  if (venue.phone === null) return venue;
  const phone = readPhone(venue.phone, countryAt(venue));
  if (!phone.ok) throw invalid(phone.problems);
  return { ...venue, phone: phone.value };
}

/** Past special days do not count toward the limit, and go once the night after them is over too. */
function withComingDays(venue: VenueInput): VenueInput {
  const { specialDays, lat, lon } = venue;
  if (!specialDays) return venue;
  const since = (time: number): typeof specialDays => {
    const date = localDate(timeZoneAt(lat, lon), time);
    return specialDays.filter(({ to }) => to >= date);
  };
  if (since(Date.now()).length > LIMITS.specialDays) {
    throw invalid({ specialDays: { key: 'too_many', values: { limit: LIMITS.specialDays } } });
  }
  const kept = since(Date.now() - DAY_MS);
  return { ...venue, specialDays: kept.sort((a, b) => (a.from < b.from ? -1 : 1)) };
}

export async function registerVenue(
  tx: Handle,
  ownerId: string,
  input: VenueInput,
): Promise<Venue> {
  const venue = withComingDays(withDialablePhone(input));
  await lockAccount(tx, ownerId);
  if (await venueOwnedBy(tx, ownerId)) throw new Refusal('already_has_venue');
  await refuseIfTaken(tx, venue.osmId);
  const id = await insertVenue(tx, venue, { owner_id: ownerId, registered: 1, status: 'pending' });
  return readVenue(tx, id, ownerId);
}

/** What the operator judges even of a live venue: who and where it is, and what a coeliac relies on. */
function judgedPart(venue: VenueRow): string {
  const { name, address, lat, lon, osm_id } = venue;
  const dedicated = (JSON.parse(venue.dedicated) as string[]).sort();
  const keepsApart = (JSON.parse(venue.features) as Feature[]).includes('gluten-kept-apart');
  return JSON.stringify([name, address, lat, lon, osm_id, dedicated, keepsApart]);
}

async function saveProfile(tx: Handle, stored: VenueRow, input: VenueInput): Promise<void> {
  const osmId = stored.status === 'pending' ? input.osmId : stored.osm_id;
  if (osmId !== stored.osm_id && osmId !== stored.held_osm_id) await refuseIfTaken(tx, osmId);
  const columns = { ...profileColumns({ ...input, osmId }), ...optionalColumns(input) };
  const isUnchanged = Object.entries(columns).every(
    ([name, value]) => stored[name as keyof VenueRow] === value,
  );
  if (isUnchanged) return;
  const isJudged =
    awaitsApproval(stored) || judgedPart(stored) !== judgedPart({ ...stored, ...columns });
  await tx
    .updateTable('venues')
    .set({
      ...columns,
      ...(isJudged && nextReview(stored)),
      profile_version: stored.profile_version + 1,
    })
    .where('id', '=', stored.id)
    .execute();
}

export async function editVenue(
  tx: Handle,
  id: string,
  ownerId: string,
  { photoIds, version, ...input }: VenueUpdate,
): Promise<Venue> {
  const venue = withComingDays(withDialablePhone(input));
  const stored = await readForEdit(tx, id);
  if ((version ?? stored.profile_version) !== stored.profile_version) {
    throw new Refusal('changed_elsewhere');
  }
  await saveProfile(tx, stored, venue);
  if (photoIds && (await reorderGallery(tx, id, photoIds))) await countAsEdit(tx, id);
  return readVenue(tx, id, ownerId);
}
