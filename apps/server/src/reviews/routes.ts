import {
  blockListSchema,
  idParamsSchema,
  noContentSchema,
  ownReviewPageSchema,
  pageQuerySchema,
  replyInputSchema,
  reviewInputSchema,
  reviewPageSchema,
  reviewSchema,
} from '@breakfast/contract/schemas';
import type { Routes } from '../http/api';
import { GUEST } from '../http/sign-in-check';
import { blockAuthor, liftBlock, listBlocks } from './blocks';
import { listOwnReviews, listVenueReviews } from './queries';
import { deleteReview, editReview, replyToReview, writeReview } from './service';

export const reviewRoutes: Routes = (api, { database }) => {
  api.get(
    '/venues/:id/reviews',
    {
      config: GUEST,
      schema: {
        summary: 'The reviews of a venue, newest first, but for those of people you blocked',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: reviewPageSchema },
      },
    },
    ({ viewerId, params, query }) =>
      database.snapshot((db) => listVenueReviews(db, params.id, viewerId, query)),
  );

  api.post(
    '/venues/:id/reviews',
    {
      schema: {
        summary: 'Review a venue',
        params: idParamsSchema,
        body: reviewInputSchema,
        response: { 201: reviewSchema },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply
        .code(201)
        .send(await database.write((tx) => writeReview(tx, params.id, caller.id, body))),
  );

  api.get(
    '/me/reviews',
    {
      schema: {
        summary: 'Your reviews, newest first',
        querystring: pageQuerySchema,
        response: { 200: ownReviewPageSchema },
      },
    },
    ({ caller, query }) => listOwnReviews(database.read, caller.id, query),
  );

  api.put(
    '/reviews/:id',
    {
      schema: {
        summary: 'Edit your review',
        params: idParamsSchema,
        body: reviewInputSchema,
        response: { 200: reviewSchema },
      },
    },
    ({ caller, params, body }) =>
      database.write((tx) => editReview(tx, params.id, caller.id, body)),
  );

  api.delete(
    '/reviews/:id',
    {
      schema: {
        summary: 'Delete your review',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ caller, params }, reply) => {
      await database.write((tx) => deleteReview(tx, params.id, caller.id));
      return reply.code(204).send();
    },
  );

  api.put(
    '/reviews/:id/reply',
    {
      schema: {
        summary: 'Reply to a review of your venue, in place of an earlier reply',
        params: idParamsSchema,
        body: replyInputSchema,
        response: { 200: reviewSchema },
      },
    },
    ({ caller, params, body }) =>
      database.write((tx) => replyToReview(tx, params.id, caller.id, body.reply)),
  );

  const blockActions = [
    ['PUT', 'Hide every review by this one’s author from yourself', blockAuthor],
    ['DELETE', 'Show that author’s reviews again', liftBlock],
  ] as const;
  for (const [method, summary, act] of blockActions) {
    api.route({
      method,
      url: '/reviews/:id/block',
      schema: { summary, params: idParamsSchema, response: { 204: noContentSchema } },
      handler: async ({ caller, params }, reply) => {
        await database.write((tx) => act(tx, params.id, caller.id));
        return reply.code(204).send();
      },
    });
  }

  api.get(
    '/me/blocks',
    { schema: { summary: 'The people whom you blocked', response: { 200: blockListSchema } } },
    async ({ caller }) => ({ blocks: await listBlocks(database.read, caller.id) }),
  );
};
