import {
  candidateListSchema,
  idParamsSchema,
  nearbyListingsQuerySchema,
  venueInputSchema,
  venueSchema,
  venueUpdateSchema,
} from '@breakfast/contract/schemas';
import { writeAsOwner } from '../access/owner-writes';
import type { Api, Routes } from '../http/api';
import { GUEST } from '../http/sign-in-check';
import { findLikeListings } from './claims';
import { readVenue } from './detail';
import { sendAgain } from './edits';
import { photoRoutes } from './photo-routes';
import { productRoutes } from './product-routes';
import { editVenue, registerVenue } from './profile';

export const venueRoutes: Routes = (api, context) => {
  const { database } = context;

  api.get(
    '/venues/:id',
    {
      config: GUEST,
      schema: {
        summary: 'One venue; for a listing that was registered since, the venue in its place',
        params: idParamsSchema,
        response: { 200: venueSchema },
      },
    },
    ({ viewerId, params }) => database.snapshot((db) => readVenue(db, params.id, viewerId)),
  );

  api.post(
    '/venues',
    {
      schema: {
        summary: 'Register a venue, which waits for the operator’s approval',
        body: venueInputSchema,
        response: { 201: venueSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await database.write((tx) => registerVenue(tx, caller.id, body))),
  );

  api.put(
    '/venues/:id',
    {
      schema: {
        summary: 'Replace a venue’s profile; its osmId changes only while it is pending',
        params: idParamsSchema,
        body: venueUpdateSchema,
        response: { 200: venueSchema },
      },
    },
    (request) =>
      writeAsOwner(database, request, (tx) =>
        editVenue(tx, request.params.id, request.caller.id, request.body),
      ),
  );

  api.post(
    '/venues/:id/submit',
    {
      schema: {
        summary: 'Ask the operator to look again at a venue that was sent back or suspended',
        params: idParamsSchema,
        response: { 200: venueSchema },
      },
    },
    (request) =>
      writeAsOwner(database, request, async (tx) => {
        await sendAgain(tx, request.params.id);
        return readVenue(tx, request.params.id, request.caller.id);
      }),
  );

  api.get(
    '/listings/nearby',
    {
      schema: {
        summary: 'The listings of a like name beside a pin, nearest first',
        querystring: nearbyListingsQuerySchema,
        response: { 200: candidateListSchema },
      },
    },
    async ({ query }) => ({
      businesses: await findLikeListings(database.read, query.name, query.at),
    }),
  );

  for (const routes of [productRoutes, photoRoutes]) {
    api.register(async (scope: Api) => routes(scope, context));
  }
};
