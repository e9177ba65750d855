import type { Venue, VenueInput, VenueUpdate } from '@breakfast/contract';
import { readPhone } from '@breakfast/contract/phone';
import { countryAt } from '@breakfast/region';
import { readUser } from '../accounts/users';
import type { Handle } from '../db/handle';
import { lock } from '../db/lock';
import { invalid, Refusal } from '../http/refusal';
import { reorderGallery } from '../photos/gallery';
import { readVenue } from './detail';
import { insertVenue, profileColumns } from './rows';

function withDialablePhone(venue: VenueInput): VenueInput {
  if (venue.phone === null) return venue;
  const phone = readPhone(venue.phone, countryAt(venue));
  if (!phone.ok) throw invalid(phone.problems);
  return { ...venue, phone: phone.value };
}

export async function registerVenue(
  tx: Handle,
  ownerId: string,
  input: VenueInput,
): Promise<Venue> {
  const venue = withDialablePhone(input);
  await lock(tx, ownerId);
  if ((await readUser(tx, ownerId)).venueId !== null) throw new Refusal('already_has_venue');
  const id = await insertVenue(tx, venue, { owner_id: ownerId, registered: 1, status: 'pending' });
  return readVenue(tx, id, ownerId);
}

export async function editVenue(
  tx: Handle,
  id: string,
  ownerId: string,
  { photoIds, ...input }: VenueUpdate,
): Promise<Venue> {
  const columns = profileColumns(withDialablePhone(input));
  // The operator's console takes none of our locks, so the statement itself looks at the status.
  await tx
    .updateTable('venues')
    .set((eb) => {
      const isPending = eb('status', '=', 'pending');
      const { name, address, lat, lon } = columns;
      const isSamePlace = eb.and({ name, address, lat, lon });
      return {
        ...columns,
        osm_id: eb.case().when(isPending).then(columns.osm_id).else(eb.ref('osm_id')).end(),
        needs_review: eb
          .case()
          .when(eb.or([isPending, eb.not(isSamePlace)]))
          .then(eb.lit(1 as const))
          .else(eb.ref('needs_review'))
          .end(),
      };
    })
    .where('id', '=', id)
    .execute();
  if (photoIds) await reorderGallery(tx, id, photoIds);
  return readVenue(tx, id, ownerId);
}
