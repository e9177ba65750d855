import {
  pinsSchema,
  venueFiltersSchema,
  venuePageSchema,
  venueSearchSchema,
} from '@breakfast/contract/schemas';
import type { FastifyReply } from 'fastify';
import type { Routes } from '../http/api';
import { repeatWhileServing } from '../http/repeat';
import { GUEST } from '../http/sign-in-check';
import { ChangeFeed } from './change-feed';
import { findPage, findPins } from './search';

// Every search catches up by itself. This only spares the first one after an import the whole wait.
const IDLE_CATCH_UP_MS = 1000;

function sendEncoded(reply: FastifyReply, json: Buffer): void {
  void reply.type('application/json; charset=utf-8').send(json);
}

export const discoveryRoutes: Routes = async (api, context) => {
  const feed = new ChangeFeed(context);
  await feed.current();
  repeatWhileServing(api, IDLE_CATCH_UP_MS, async () => void (await feed.current()));

  api.get(
    '/venues',
    {
      config: GUEST,
      schema: {
        summary: 'The venues around a position that meet every filter',
        querystring: venueSearchSchema,
        response: { 200: venuePageSchema },
      },
    },
    async ({ query }, reply) => {
      sendEncoded(reply, findPage(await feed.current(), query, Date.now()));
      return reply;
    },
  );

  api.get(
    '/venues/pins',
    {
      config: GUEST,
      schema: {
        summary: 'The position of every match',
        querystring: venueFiltersSchema,
        response: { 200: pinsSchema },
      },
    },
    async ({ query }) => findPins(await feed.current(), query, Date.now()),
  );
};
