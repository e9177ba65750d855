import { idParamsSchema, myPlacesSchema, noContentSchema } from '@breakfast/contract/schemas';
import type { Routes } from '../http/api';
import { readMyPlaces, savePlace, unsavePlace } from './saved-places';

export const savedRoutes: Routes = (api, { database }) => {
  const savingSchema = { params: idParamsSchema, response: { 204: noContentSchema } };

  api.put(
    '/venues/:id/saved',
    { schema: { summary: 'Save a venue or a listing', ...savingSchema } },
    async ({ caller, params }, reply) => {
      await database.write((tx) => savePlace(tx, caller.id, params.id));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/venues/:id/saved',
    { schema: { summary: 'Remove a saved place', ...savingSchema } },
    async ({ caller, params }, reply) => {
      await database.write((tx) => unsavePlace(tx, caller.id, params.id));
      return reply.code(204).send();
    },
  );

  api.get(
    '/me/places',
    { schema: { summary: 'Your saved and followed places', response: { 200: myPlacesSchema } } },
    ({ caller }) => database.snapshot((db) => readMyPlaces(db, caller.id)),
  );
};
