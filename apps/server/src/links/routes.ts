import { MINUTE_MS } from '@breakfast/contract';
import {
  idParamsSchema,
  movementSchema,
  newPointLinkSchema,
  noContentSchema,
  pointLinkInputSchema,
  pointLinkListSchema,
  pointLinkSchema,
  typedCodeSchema,
} from '@breakfast/contract/schemas';
import * as z from 'zod';
import type { Routes } from '../http/api';
import { idempotencyHeadersSchema, writeOnce } from '../http/idempotency';
import { repeatWhileServing } from '../http/repeat';
import { GUEST, TILLS } from '../http/sign-in-check';
import { describeLink, listOwnLinks, markExpiredLinks } from './link-rows';
import { acceptLink, cancelLink, makeLink, readAcceptance, renewLinkCode } from './links';

const codeParamsSchema = z.object({ code: typedCodeSchema });

export const linkRoutes: Routes = (api, context) => {
  const { database, push } = context;

  api.post(
    '/point-links',
    {
      config: TILLS,
      schema: {
        summary: 'Make a link that carries a gift or an award',
        headers: idempotencyHeadersSchema,
        body: pointLinkInputSchema,
        response: { 201: newPointLinkSchema },
      },
    },
    async (request, reply) => {
      const { answer } = await writeOnce(
        database,
        request,
        (tx) => makeLink(tx, request.caller, request.body),
        (id) => database.write((tx) => renewLinkCode(tx, id)),
      );
      return reply.code(201).send(answer);
    },
  );

  api.get(
    '/point-links/:code',
    {
      config: GUEST,
      schema: {
        summary: 'What a link carries. Reading never uses it',
        params: codeParamsSchema,
        response: { 200: pointLinkSchema },
      },
    },
    ({ params }) => database.snapshot((db) => describeLink(db, params.code)),
  );

  api.post(
    '/point-links/:code/accept',
    {
      schema: {
        summary: "Take a link's points",
        headers: idempotencyHeadersSchema,
        params: codeParamsSchema,
        response: { 200: movementSchema },
      },
    },
    async (request) => {
      const { answer, notify = [] } = await writeOnce(
        database,
        request,
        (tx) => acceptLink(context, tx, request.caller.id, request.params.code),
        (id) => readAcceptance(database.read, id),
      );
      push.notifyUsers(...notify);
      return answer;
    },
  );

  api.get(
    '/me/point-links',
    {
      schema: {
        summary: "Your open gifts, and your venue's open award links",
        response: { 200: pointLinkListSchema },
      },
    },
    async ({ caller }) => ({ links: await listOwnLinks(database.read, caller.id) }),
  );

  api.delete(
    '/point-links/:id',
    {
      config: TILLS,
      schema: {
        summary: 'Cancel a link',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ caller, params }, reply) => {
      await database.write((tx) => cancelLink(tx, caller, params.id));
      return reply.code(204).send();
    },
  );

  repeatWhileServing(api, 10 * MINUTE_MS, () => database.write(markExpiredLinks));
};
