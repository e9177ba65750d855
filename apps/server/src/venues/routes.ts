import { idParamsSchema, venueSchema } from '@breakfast/contract';
import type { Routes } from '../http/api';
import { readVenue } from './detail';

export const venueRoutes: Routes = (api, { database }) => {
  api.get(
    '/venues/:id',
    { schema: { summary: 'One venue', params: idParamsSchema, response: { 200: venueSchema } } },
    ({ caller, params }) => database.snapshot((db) => readVenue(db, params.id, caller.id)),
  );
};
