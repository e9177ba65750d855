import {
  idParamsSchema,
  noContentSchema,
  productInputSchema,
  productParamsSchema,
  productSchema,
  venueInputSchema,
  venueSchema,
  venueUpdateSchema,
} from '@breakfast/contract/schemas';
import type { Api, Routes } from '../http/api';
import { idempotencyHeadersSchema } from '../http/idempotency';
import { photoRoutes } from '../photos/routes';
import { createAsOwner, writeAsOwner } from './access';
import { readVenue } from './detail';
import { addProduct, editProduct, removeProduct } from './products';
import { editVenue, registerVenue } from './profile';

export const venueRoutes: Routes = (api, context) => {
  const { database } = context;

  api.get(
    '/venues/:id',
    { schema: { summary: 'One venue', params: idParamsSchema, response: { 200: venueSchema } } },
    ({ caller, params }) => database.snapshot((db) => readVenue(db, params.id, caller.id)),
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
    '/venues/:id/products',
    {
      schema: {
        summary: 'Add a product',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: productInputSchema,
        response: { 201: productSchema },
      },
    },
    async (request, reply) => {
      const product = await createAsOwner(database, request, (tx) =>
        addProduct(tx, request.params.id, request.body),
      );
      return reply.code(201).send(product);
    },
  );

  api.put(
    '/venues/:id/products/:productId',
    {
      schema: {
        summary: 'Replace a product’s name and description',
        params: productParamsSchema,
        body: productInputSchema,
        response: { 200: productSchema },
      },
    },
    (request) =>
      writeAsOwner(database, request, (tx) => editProduct(tx, request.params, request.body)),
  );

  api.delete(
    '/venues/:id/products/:productId',
    {
      schema: {
        summary: 'Delete a product and its photo',
        params: productParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeAsOwner(database, request, (tx) => removeProduct(tx, request.params));
      return reply.code(204).send();
    },
  );

  api.register(async (scope: Api) => photoRoutes(scope, context));
};
