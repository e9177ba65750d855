import {
  broadcastInputSchema,
  broadcastSchema,
  idParamsSchema,
  inboxSchema,
  noContentSchema,
  outboxSchema,
  pageQuerySchema,
} from '@breakfast/contract/schemas';
import type { Routes } from '../http/api';
import { idempotencyHeadersSchema, writeOnce } from '../http/idempotency';
import { follow, unfollow } from './follows';
import { readInbox } from './inbox';
import { findBroadcast, readOutbox, sendBroadcast } from './outbox';

export const broadcastRoutes: Routes = (api, { database, push }) => {
  const followSchema = { params: idParamsSchema, response: { 204: noContentSchema } };

  api.put(
    '/venues/:id/follow',
    { schema: { summary: "Get a venue's messages from now on", ...followSchema } },
    async ({ caller, params }, reply) => {
      await database.write((tx) => follow(tx, params.id, caller.id));
      // A push request that is already waiting does not listen to this venue yet.
      push.notifyUsers(caller.id);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/venues/:id/follow',
    { schema: { summary: "Stop a venue's messages", ...followSchema } },
    async ({ caller, params }, reply) => {
      await database.write((tx) => unfollow(tx, params.id, caller.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/venues/:id/broadcasts',
    {
      schema: {
        summary: "Send a message to your venue's followers",
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: broadcastInputSchema,
        response: { 201: broadcastSchema },
      },
    },
    async (request, reply) => {
      const { caller, params, body } = request;
      const { answer, notify } = await writeOnce(
        database,
        request,
        async (tx) => {
          const sent = await sendBroadcast(tx, params.id, caller.id, body);
          return { id: sent.id, answer: sent, notify: [params.id] };
        },
        (id) => findBroadcast(database.read, Number(id)),
      );
      // Repeats have no daily limit, and must not wake thousands of phones each.
      if (notify) push.notifyFollowers(params.id);
      return reply.code(201).send(answer);
    },
  );

  api.get(
    '/venues/:id/broadcasts',
    {
      schema: {
        summary: 'What your venue sent, its followers, and the messages left today',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: outboxSchema },
      },
    },
    ({ caller, params, query }) =>
      database.snapshot((db) => readOutbox(db, params.id, caller.id, query)),
  );

  api.get(
    '/inbox',
    {
      schema: {
        summary: 'The messages that you received, newest first',
        querystring: pageQuerySchema,
        response: { 200: inboxSchema },
      },
    },
    ({ caller, query }) => readInbox(database.read, caller.id, query),
  );
};
