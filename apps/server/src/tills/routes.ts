import {
  idParamsSchema,
  idSchema,
  newTillSchema,
  noContentSchema,
  ownTillSchema,
  pairingInputSchema,
  pairingSchema,
  tillAwardsSchema,
  tillInputSchema,
  tillListSchema,
} from '@breakfast/contract/schemas';
import { createAsOwner, writeAsOwner } from '../access/owner-writes';
import { venueFor } from '../access/venue-access';
import type { Routes } from '../http/api';
import { idempotencyHeadersSchema } from '../http/idempotency';
import { PUBLIC, TILLS } from '../http/sign-in-check';
import {
  addTill,
  listTills,
  pairTill,
  readOwnTill,
  readTillAwards,
  removeTill,
  renewPairingCode,
} from './tills';

export const tillRoutes: Routes = (api, { database }) => {
  api.post(
    '/venues/:id/tills',
    {
      schema: {
        summary: 'Name a till, and get the code that pairs it',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: tillInputSchema,
        response: { 201: newTillSchema },
      },
    },
    async (request, reply) => {
      const till = await createAsOwner(
        database,
        request,
        (tx) => addTill(tx, request.params.id, request.body.name),
        (_, id) => writeAsOwner(database, request, (tx) => renewPairingCode(tx, id)),
      );
      return reply.code(201).send(newTillSchema.parse(till));
    },
  );

  api.get(
    '/venues/:id/tills',
    {
      schema: {
        summary: "Your venue's tills",
        params: idParamsSchema,
        response: { 200: tillListSchema },
      },
    },
    async ({ caller, params }) => {
      const venue = await venueFor(database.read, params.id, caller, 'manage');
      return { tills: await listTills(database.read, venue.id) };
    },
  );

  api.delete(
    '/venues/:id/tills/:tillId',
    {
      schema: {
        summary: 'Remove a till, and cancel its open links',
        params: idParamsSchema.extend({ tillId: idSchema }),
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { id, tillId } = request.params;
      await writeAsOwner(database, request, (tx) => removeTill(tx, id, tillId));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/till',
    {
      config: PUBLIC,
      schema: {
        summary: 'Pair this device as a till',
        body: pairingInputSchema,
        response: { 200: pairingSchema },
      },
    },
    ({ body }) => database.write((tx) => pairTill(tx, body.pairingCode)),
  );

  api.get(
    '/till',
    {
      config: TILLS,
      schema: { summary: 'This till and its venue', response: { 200: ownTillSchema } },
    },
    ({ caller }) => readOwnTill(database.read, caller),
  );

  api.get(
    '/till/awards',
    {
      config: TILLS,
      schema: { summary: "This till's awards of today", response: { 200: tillAwardsSchema } },
    },
    ({ caller }) => database.snapshot((db) => readTillAwards(db, caller)),
  );
};
