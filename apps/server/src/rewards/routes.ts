import {
  idParamsSchema,
  idSchema,
  redemptionInputSchema,
  redemptionWithBalanceSchema,
  redemptionWithHolderSchema,
  rewardInputSchema,
  rewardListSchema,
  rewardSchema,
  typedCodeSchema,
} from '@breakfast/contract/schemas';
import { z } from 'zod';
import type { Routes } from '../http/api';
import { idempotencyHeadersSchema, writeOnce } from '../http/idempotency';
import { answerAndNotify } from '../points/answer-and-notify';
import { countingMisses } from '../points/people';
import { createAsOwner, writeAsOwner } from '../venues/access';
import { addReward, listRewards, replaceReward } from './catalogue';
import { cancelRedemption, confirmRedemption, readRedemption, redeem } from './redemptions';

const codeParamsSchema = z.object({ code: typedCodeSchema });

export const rewardRoutes: Routes = (api, context) => {
  const { database } = context;

  api.get(
    '/venues/:id/rewards',
    {
      schema: {
        summary: "A venue's rewards",
        params: idParamsSchema,
        response: { 200: rewardListSchema },
      },
    },
    async ({ caller, params }) => ({
      rewards: await listRewards(database.read, params.id, caller.id),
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
        response: { 201: rewardSchema },
      },
    },
    async (request, reply) => {
      const reward = await createAsOwner(database, request, (tx) =>
        addReward(tx, request.params.id, request.body),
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
        body: rewardInputSchema,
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
      const write = writeOnce(database, request, (tx) => redeem(tx, caller.id, body));
      return reply.code(201).send(await answerAndNotify(context, caller.id, write));
    },
  );

  api.get(
    '/redemptions/:code',
    {
      schema: {
        summary: "A redemption, for its holder or the venue's owner",
        params: codeParamsSchema,
        response: { 200: redemptionWithHolderSchema },
      },
    },
    ({ caller, params }) =>
      countingMisses(
        context,
        caller.id,
        readRedemption(context, database.read, caller.id, params.code),
      ),
  );

  api.post(
    '/redemptions/:code/confirm',
    {
      schema: {
        summary: 'Spend a code at your venue',
        headers: idempotencyHeadersSchema,
        params: codeParamsSchema,
        response: { 200: redemptionWithHolderSchema },
      },
    },
    (request) => {
      const { caller, params } = request;
      const write = writeOnce(database, request, (tx) =>
        confirmRedemption(context, tx, caller.id, params.code),
      );
      return answerAndNotify(context, caller.id, write);
    },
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
    ({ caller, params }) =>
      answerAndNotify(
        context,
        caller.id,
        database.write((tx) => cancelRedemption(context, tx, caller.id, params.code)),
      ),
  );
};
