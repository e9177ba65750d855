import {
  confirmationSchema,
  idParamsSchema,
  idSchema,
  redemptionInputSchema,
  redemptionWithBalanceSchema,
  redemptionWithHolderSchema,
  rewardInputSchema,
  rewardListSchema,
  rewardSchema,
  rewardUpdateSchema,
  typedCodeSchema,
} from '@breakfast/contract/schemas';
import * as z from 'zod';
import { createAsOwner, writeAsOwner } from '../access/owner-writes';
import type { Routes } from '../http/api';
import { idempotencyHeadersSchema } from '../http/idempotency';
import { GUEST, TILLS } from '../http/sign-in-check';
import { countingMisses, writeWallets } from '../points/answers';
import { addReward, findReward, listRewards, replaceReward } from './catalogue';
import { cancelRedemption, confirmRedemption, readRedemption, recallConfirmation } from './codes';
import { recallRedemption, redeem } from './redeem';

const codeParamsSchema = z.object({ code: typedCodeSchema });

export const rewardRoutes: Routes = (api, context) => {
  const { database } = context;

  api.get(
    '/venues/:id/rewards',
    {
      config: GUEST,
      schema: {
        summary: "A venue's rewards",
        params: idParamsSchema,
        response: { 200: rewardListSchema },
      },
    },
    async ({ viewerId, params }) => ({
      rewards: await listRewards(database.read, params.id, viewerId),
    }),
  );

  api.post(
    '/venues/:id/rewards',
    {
      schema: {
        summary: 'Add a reward',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: rewardInputSchema,
        response: { 201: rewardSchema.or(rewardSchema.pick({ id: true })) },
      },
    },
    async (request, reply) => {
      const reward = await createAsOwner(
        database,
        request,
        (tx) => addReward(tx, request.params.id, request.body),
        findReward,
      );
      return reply.code(201).send(reward);
    },
  );

  api.put(
    '/venues/:id/rewards/:rewardId',
    {
      schema: {
        summary: 'Edit or deactivate a reward',
        params: idParamsSchema.extend({ rewardId: idSchema }),
        body: rewardUpdateSchema,
        response: { 200: rewardSchema },
      },
    },
    (request) =>
      writeAsOwner(database, request, (tx) => replaceReward(tx, request.params, request.body)),
  );

  api.post(
    '/redemptions',
    {
      schema: {
        summary: 'Pay for a reward and get its code',
        headers: idempotencyHeadersSchema,
        body: redemptionInputSchema,
        response: { 201: redemptionWithBalanceSchema },
      },
    },
    async (request, reply) => {
      const { caller, body } = request;
      const answer = await writeWallets(context, request, {
        wallets: [caller.id],
        write: (tx) => redeem(tx, caller.id, body),
        recall: (id) => recallRedemption(database.read, id),
      });
      return reply.code(201).send(answer);
    },
  );

  api.get(
    '/redemptions/:code',
    {
      config: TILLS,
      schema: {
        summary: "A redemption, for its holder or the venue's owner",
        params: codeParamsSchema,
        response: { 200: redemptionWithHolderSchema },
      },
    },
    ({ caller, params }) =>
      countingMisses(context, caller, readRedemption(context, database.read, caller, params.code)),
  );

  api.post(
    '/redemptions/:code/confirm',
    {
      config: TILLS,
      schema: {
        summary: 'Spend a code at your venue',
        headers: idempotencyHeadersSchema,
        params: codeParamsSchema,
        response: { 200: confirmationSchema },
      },
    },
    (request) =>
      writeWallets(context, request, {
        write: (tx) => confirmRedemption(context, tx, request.caller, request.params.code),
        recall: () => recallConfirmation(database.read, request.params.code),
      }),
  );

  api.post(
    '/redemptions/:code/cancel',
    {
      schema: {
        summary: 'Give your code up and get the points back',
        params: codeParamsSchema,
        response: { 200: redemptionWithBalanceSchema },
      },
    },
    (request) =>
      writeWallets(context, request, {
        wallets: [request.caller.id],
        write: (tx) => cancelRedemption(context, tx, request.caller, request.params.code),
      }),
  );
};
