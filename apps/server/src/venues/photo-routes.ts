import {
  createdSchema,
  idParamsSchema,
  noContentSchema,
  photoOrderSchema,
  photoParamsSchema,
  photoSchema,
  productParamsSchema,
  productSchema,
  venueSchema,
} from '@breakfast/contract/schemas';
import { createAsOwner, writeAsOwner } from '../access/owner-writes';
import { venueFor } from '../access/venue-access';
import type { Routes } from '../http/api';
import { idempotencyHeadersSchema } from '../http/idempotency';
import { PUBLIC } from '../http/sign-in-check';
import { readPhotoFile } from '../photos/files';
import { addToGallery, findPhoto, removeFromGallery, reorderGallery } from '../photos/gallery';
import { acceptUploads, receivePhoto } from '../photos/upload';
import { photoUrl, thumbnailUrl } from '../photos/urls';
import { readVenue } from './detail';
import { countAsEdit } from './edits';
import { productAt, setProductPhoto } from './products';

const FILE_ROUTES = [
  { size: 'image', path: photoUrl(':id'), summary: 'A photo, as JPEG' },
  { size: 'thumbnail', path: thumbnailUrl(':id'), summary: 'A photo’s thumbnail, as JPEG' },
] as const;

const UPLOAD = 'Multipart, with a JPEG or PNG in the field `photo`.';

export const photoRoutes: Routes = async (api, { database }) => {
  await acceptUploads(api);

  // An image tag sends no token, so the random id is the key. A file never changes under its id.
  for (const { size, path, summary } of FILE_ROUTES) {
    api.get(
      path,
      { config: PUBLIC, schema: { summary, params: idParamsSchema } },
      async ({ params }, reply) => {
        const file = await readPhotoFile(database.read, params.id, size);
        return reply
          .type('image/jpeg')
          .header('cache-control', 'public, max-age=31536000, immutable')
          .send(file);
      },
    );
  }

  api.post(
    '/venues/:id/photos',
    {
      schema: {
        summary: 'Add a photo of the venue',
        headers: idempotencyHeadersSchema,
        description: UPLOAD,
        params: idParamsSchema,
        response: { 201: createdSchema(photoSchema) },
      },
    },
    async (request, reply) => {
      const { id } = await venueFor(database.read, request.params.id, request.caller, 'manage');
      const photo = await receivePhoto(request, (files) =>
        createAsOwner(
          database,
          request,
          async (tx) => {
            await countAsEdit(tx, id);
            return addToGallery(tx, id, files);
          },
          findPhoto,
        ),
      );
      return reply.code(201).send(photo);
    },
  );

  api.put(
    '/venues/:id/photos',
    {
      schema: {
        summary: 'Put the named photos first, in this order; the first is the cover',
        params: idParamsSchema,
        body: photoOrderSchema,
        response: { 200: venueSchema },
      },
    },
    (request) =>
      writeAsOwner(database, request, async (tx) => {
        const { id } = request.params;
        if (await reorderGallery(tx, id, request.body.photoIds)) await countAsEdit(tx, id);
        return readVenue(tx, id, request.caller.id);
      }),
  );

  api.delete(
    '/venues/:id/photos/:photoId',
    {
      schema: {
        summary: 'Delete a photo of the venue',
        params: photoParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { id, photoId } = request.params;
      await writeAsOwner(database, request, async (tx) => {
        await countAsEdit(tx, id);
        await removeFromGallery(tx, id, photoId);
      });
      return reply.code(204).send();
    },
  );

  api.post(
    '/venues/:id/products/:productId/photo',
    {
      schema: {
        summary: 'Set or replace a product’s photo',
        description: UPLOAD,
        params: productParamsSchema,
        response: { 201: productSchema },
      },
    },
    async (request, reply) => {
      await venueFor(database.read, request.params.id, request.caller, 'manage');
      await productAt(database.read, request.params);
      const product = await receivePhoto(request, (files) =>
        writeAsOwner(database, request, (tx) => setProductPhoto(tx, request.params, files)),
      );
      return reply.code(201).send(product);
    },
  );

  api.delete(
    '/venues/:id/products/:productId/photo',
    {
      schema: {
        summary: 'Delete a product’s photo',
        params: productParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await writeAsOwner(database, request, (tx) => setProductPhoto(tx, request.params, null));
      return reply.code(204).send();
    },
  );
};
