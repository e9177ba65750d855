import { partnerOfferListSchema } from '@breakfast/contract/schemas';
import { venueOwnedBy } from '../access/venue-access';
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';
import { listOffers } from './offers';

export const offerRoutes: Routes = (api, { database }) => {
  api.get(
    '/partner-offers',
    {
      schema: {
        summary: 'The offers of partners and suppliers, the first to expire on top',
        response: { 200: partnerOfferListSchema },
      },
    },
    async ({ caller }) => {
      const venue = await venueOwnedBy(database.read, caller.id);
      if (venue?.status !== 'approved') {
        throw new Refusal('not_owner', {
          message: 'Partner offers are for the owners of approved venues.',
        });
      }
      return { offers: await listOffers(database.read, venue.time_zone) };
    },
  );
};
