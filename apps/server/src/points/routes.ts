import {
  activitySchema,
  awardInputSchema,
  awardResultSchema,
  customerSchema,
  idParamsSchema,
  idSchema,
  movementSchema,
  pageQuerySchema,
  transferInputSchema,
  typedCodeSchema,
  walletQuerySchema,
  walletSchema,
} from '@breakfast/contract/schemas';
import { z } from 'zod';
import type { Routes } from '../http/api';
import { idempotencyHeadersSchema, writeOnce, writingOnceTogether } from '../http/idempotency';
import { repeatWhileServing } from '../http/repeat';
import { ownedVenue } from '../venues/access';
import { readActivity } from './activity';
import { answerAndNotify } from './answer-and-notify';
import { award, describeCustomer, undoAward } from './awards';
import { refundOverdueCodes } from './expiry';
import { countingMisses } from './people';
import { makeTransfers, type Transfer } from './transfers';
import { readWallet } from './wallet';

const EXPIRY_PAUSE_MS = 500;

export const pointRoutes: Routes = (api, context) => {
  const { database } = context;
  const transfer = writingOnceTogether(database, (tx, transfers: readonly Transfer[]) =>
    makeTransfers(context, tx, transfers),
  );

  api.get(
    '/customers/:publicCode',
    {
      schema: {
        summary: 'Whose code this is',
        params: z.object({ publicCode: typedCodeSchema }),
        response: { 200: customerSchema },
      },
    },
    ({ caller, params }) =>
      countingMisses(
        context,
        caller.id,
        database.snapshot((db) => describeCustomer(context, db, caller.id, params.publicCode)),
      ),
  );

  api.post(
    '/awards',
    {
      schema: {
        summary: 'Give a customer points at your venue',
        headers: idempotencyHeadersSchema,
        body: awardInputSchema,
        response: { 201: awardResultSchema },
      },
    },
    async (request, reply) => {
      const { caller, body } = request;
      const write = writeOnce(database, request, (tx) => award(context, tx, caller.id, body));
      return reply.code(201).send(await answerAndNotify(context, caller.id, write));
    },
  );

  api.post(
    '/awards/:transactionId/undo',
    {
      schema: {
        summary: 'Take an award back',
        params: z.object({ transactionId: idSchema }),
        response: { 200: movementSchema },
      },
    },
    ({ caller, params }) =>
      answerAndNotify(
        context,
        caller.id,
        database.write((tx) => undoAward(tx, caller.id, params.transactionId)),
      ),
  );

  api.post(
    '/transfers',
    {
      schema: {
        summary: 'Send points to a friend',
        headers: idempotencyHeadersSchema,
        body: transferInputSchema,
        response: { 201: movementSchema },
      },
    },
    async (request, reply) => {
      const { caller, body } = request;
      const write = transfer(request, { senderId: caller.id, input: body });
      return reply.code(201).send(await answerAndNotify(context, caller.id, write));
    },
  );

  api.get(
    '/wallet',
    {
      schema: {
        summary: 'Your balances, open codes and history',
        querystring: walletQuerySchema,
        response: { 200: walletSchema },
      },
    },
    ({ caller, query }) => database.snapshot((db) => readWallet(db, caller.id, query)),
  );

  api.get(
    '/venues/:id/activity',
    {
      schema: {
        summary: "Your venue's awards, redemptions and totals",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: activitySchema },
      },
    },
    ({ caller, params, query }) =>
      database.snapshot(async (db) =>
        readActivity(db, await ownedVenue(db, params.id, caller.id), query),
      ),
  );

  repeatWhileServing(api, EXPIRY_PAUSE_MS, () => refundOverdueCodes(context));
};
