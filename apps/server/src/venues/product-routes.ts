import {
  createdSchema,
  idParamsSchema,
  menuInputSchema,
  menuSchema,
  noContentSchema,
  productInputSchema,
  productParamsSchema,
  productSchema,
} from '@breakfast/contract/schemas';
import { createAsOwner, writeAsOwner } from '../access/owner-writes';
import type { Routes } from '../http/api';
import { idempotencyHeadersSchema } from '../http/idempotency';
import {
  addProduct,
  addProducts,
  editProduct,
  findProduct,
  readMenu,
  removeProduct,
} from './products';

export const productRoutes: Routes = (api, { database }) => {
  api.post(
    '/venues/:id/products',
    {
      schema: {
        summary: 'Add a product',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: productInputSchema,
        response: { 201: createdSchema(productSchema) },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const product = await createAsOwner(
        database,
        request,
        (tx) => addProduct(tx, params.id, body),
        findProduct,
      );
      return reply.code(201).send(product);
    },
  );

  api.post(
    '/venues/:id/menu',
    {
      schema: {
        summary: 'Add many products, all or none; the answer has every product of the venue',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: menuInputSchema,
        response: { 201: createdSchema(menuSchema) },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const menu = await createAsOwner(
        database,
        request,
        async (tx) => {
          await addProducts(tx, params.id, body.products);
          return readMenu(tx, params.id);
        },
        readMenu,
      );
      return reply.code(201).send(menu);
    },
  );

  api.put(
    '/venues/:id/products/:productId',
    {
      schema: {
        summary: 'Replace a product’s name and description, and its diets if they are given',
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
};
