import {
  idParamsSchema,
  suggestionInputSchema,
  suggestionSchema,
} from '@breakfast/contract/schemas';
import type { Routes } from '../http/api';
import { suggest } from './suggestions';

export const listingRoutes: Routes = (api, { database }) => {
  api.post(
    '/venues/:id/suggestions',
    {
      schema: {
        summary: 'Tell the operator what you found at a listing',
        params: idParamsSchema,
        body: suggestionInputSchema,
        response: { 201: suggestionSchema },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await database.write((tx) => suggest(tx, caller.id, params.id, body))),
  );
};
