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
import * as z from 'zod';
import { venueFor } from '../access/venue-access';
import type { Routes } from '../http/api';
import { idempotencyHeadersSchema } from '../http/idempotency';
import { repeatWhileServing } from '../http/repeat';
import { TILLS } from '../http/sign-in-check';
import { readActivity } from './activity';
import { countingMisses, writeWallets } from './answers';
import { award, describeCustomer, recallAward } from './awards';
import { findTransaction, toMovement } from './history';
import { refundOverdueCodes } from './hold-wallets';
import { transfer } from './transfers';
import { undoAward } from './undo';
import { readWallet } from './wallet';

const EXPIRY_PAUSE_MS = 500;

export const pointRoutes: Routes = (api, context) => {
  const { database } = context;

  api.get(
    '/customers/:publicCode',
    {
      config: TILLS,
      schema: {
        summary: 'Whose code this is',
        params: z.object({ publicCode: typedCodeSchema }),
        response: { 200: customerSchema },
      },
    },
    ({ caller, params }) =>
      countingMisses(
        context,
        caller,
        database.snapshot((db) => describeCustomer(context, db, caller, params.publicCode)),
      ),
  );

  api.post(
    '/awards',
    {
      config: TILLS,
      schema: {
        summary: 'Give a customer points at your venue',
        headers: idempotencyHeadersSchema,
        body: awardInputSchema,
        response: { 201: awardResultSchema },
      },
    },
    async (request, reply) => {
      const { caller, body } = request;
      const answer = await writeWallets(context, request, {
        wallets: [body.customerCode],
        write: (tx) => award(context, tx, { ...body, giver: caller }),
        recall: (id) => recallAward(database.read, caller.id, body.customerCode, id),
      });
      return reply.code(201).send(answer);
    },
  );

  api.post(
    '/awards/:transactionId/undo',
    {
      config: TILLS,
      schema: {
        summary: 'Take an award back',
        params: z.object({ transactionId: idSchema }),
        response: { 200: movementSchema },
      },
    },
    (request) =>
      writeWallets(context, request, {
        write: (tx) => undoAward(tx, request.caller, request.params.transactionId),
      }),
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
      const answer = await writeWallets(context, request, {
        wallets: [caller.id, body.toCode],
        write: (tx) => transfer(context, tx, { ...body, senderId: caller.id }),
        recall: async (id) => toMovement(await findTransaction(database.read, id)),
      });
      return reply.code(201).send(answer);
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
        readActivity(db, await venueFor(db, params.id, caller, 'manage'), query),
      ),
  );

  repeatWhileServing(api, EXPIRY_PAUSE_MS, () => refundOverdueCodes(context));
};
