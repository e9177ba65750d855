// Whoever changes products holds their venue's lock.
import { LIMITS, type Product, type ProductInput } from '@breakfast/contract';
import type { Handle } from '../db/handle';
import type { Tables } from '../db/tables';
import { Refusal } from '../http/refusal';
import { deletePhoto, insertPhoto, type PhotoFiles } from '../photos/files';
import { photoUrl, thumbnailUrl } from '../photos/urls';
import { newId } from '../random';

type ProductRow = Tables['products'];

/** A product as its path names it. `id` is the venue's. */
interface ProductPath {
  id: string;
  productId: string;
}

function toProduct({ id, name, description, photo_id: photoId }: ProductRow): Product {
  return {
    id,
    name,
    description,
    photoUrl: photoId && photoUrl(photoId),
    thumbUrl: photoId && thumbnailUrl(photoId),
  };
}

export async function readProducts(db: Handle, venueId: string): Promise<Product[]> {
  const rows = await db
    .selectFrom('products')
    .selectAll()
    .where('venue_id', '=', venueId)
    .orderBy('position')
    .execute();
  return rows.map(toProduct);
}

export function findProduct(db: Handle, { id, productId }: ProductPath): Promise<ProductRow> {
  return db
    .selectFrom('products')
    .selectAll()
    .where('id', '=', productId)
    .where('venue_id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export async function addProduct(
  tx: Handle,
  venueId: string,
  input: ProductInput,
): Promise<Product> {
  const { count, last } = await tx
    .selectFrom('products')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.max<number | null>('position').as('last'),
    ])
    .where('venue_id', '=', venueId)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.productsPerVenue) {
    throw new Refusal('limit_reached', {
      message: `A venue can have ${LIMITS.productsPerVenue} products. Delete one first.`,
    });
  }
  const row = {
    ...input,
    id: newId(),
    venue_id: venueId,
    position: (last ?? 0) + 1,
    photo_id: null,
  };
  await tx.insertInto('products').values(row).execute();
  return toProduct(row);
}

async function change(tx: Handle, row: ProductRow, columns: Partial<ProductRow>): Promise<Product> {
  await tx.updateTable('products').set(columns).where('id', '=', row.id).execute();
  return toProduct({ ...row, ...columns });
}

export async function editProduct(
  tx: Handle,
  path: ProductPath,
  input: ProductInput,
): Promise<Product> {
  return change(tx, await findProduct(tx, path), input);
}

/** Replaces the product's photo, or with null removes it. */
export async function setProductPhoto(
  tx: Handle,
  path: ProductPath,
  files: PhotoFiles | null,
): Promise<Product> {
  const row = await findProduct(tx, path);
  if (row.photo_id) await deletePhoto(tx, row.photo_id);
  return change(tx, row, { photo_id: files && (await insertPhoto(tx, path.id, null, files)) });
}

export async function removeProduct(tx: Handle, path: ProductPath): Promise<void> {
  const row = await findProduct(tx, path);
  if (row.photo_id) await deletePhoto(tx, row.photo_id);
  await tx.deleteFrom('products').where('id', '=', row.id).execute();
}
