import type { VenueStatus } from '@breakfast/contract';
import { venueInputSchema } from '@breakfast/contract/schemas';
import { startSession } from '../../src/accounts/sessions';
import { insertUser, readUser } from '../../src/accounts/users';
import type { Database } from '../../src/db/database';
import { newId } from '../../src/random';
import { insertVenue } from '../../src/venues/rows';
import { VENUE_INPUT } from './sample-venue';

export { ROME, VENUE_INPUT } from './sample-venue';

/** A signed-in account that skips the slow password hash, and so cannot sign in again. */
export function addAccount(database: Database, displayName = 'Test Person') {
  return database.write(async (tx) => {
    const email = `${newId()}@example.com`;
    const id = await insertUser(tx, { email, displayName, passwordHash: '', recoveryHash: '' });
    return { ...(await readUser(tx, id)), email, token: await startSession(tx, id) };
  });
}

/** With no owner it is an unclaimed listing. */
export function addVenue(
  database: Database,
  ownerId: string | null,
  input = {},
  status: VenueStatus = 'approved',
) {
  const venue = venueInputSchema.parse({ ...VENUE_INPUT, ...input });
  return database.write((tx) =>
    insertVenue(tx, venue, { owner_id: ownerId, registered: ownerId ? 1 : 0, status }),
  );
}
