// Whoever changes products holds their venue's lock.
import { LIMITS, type Diet, type Menu, type Product, type ProductInput } from '@breakfast/contract';
import type { Handle } from '../db/handle';
import type { ProductRow } from '../db/tables/venues';
import { Refusal } from '../http/refusal';
import { deletePhoto, insertPhoto, type PhotoFiles } from '../photos/files';
import { photoUrl, thumbnailUrl } from '../photos/urls';
import { newId } from '../random';
import { countAsEdit } from './edits';

/** A product as its path names it. `id` is the venue's. */
interface ProductPath {
  id: string;
  productId: string;
}

function toProduct({ id, name, description, categories, photo_id: photoId }: ProductRow): Product {
  return {
    id,
    name,
    description,
    categories: JSON.parse(categories) as Diet[],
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

export async function readMenu(db: Handle, venueId: string): Promise<Menu> {
  return { id: venueId, products: await readProducts(db, venueId) };
}

export async function findProduct(db: Handle, id: string): Promise<Product | undefined> {
  const row = await db.selectFrom('products').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toProduct(row);
}

export function productAt(db: Handle, { id, productId }: ProductPath): Promise<ProductRow> {
  return db
    .selectFrom('products')
    .selectAll()
    .where('id', '=', productId)
    .where('venue_id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export async function addProducts(
  tx: Handle,
  venueId: string,
  inputs: ProductInput[],
): Promise<Product[]> {
  const { count, last } = await tx
    .selectFrom('products')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.max<number | null>('position').as('last'),
    ])
    .where('venue_id', '=', venueId)
    .executeTakeFirstOrThrow();
  const room = LIMITS.productsPerVenue - count;
  if (inputs.length > room) {
    const advice = room > 0 ? `There is room for ${room} more.` : 'Delete one first.';
    throw new Refusal('limit_reached', {
      message: `A venue can have ${LIMITS.productsPerVenue} products. ${advice}`,
    });
  }
  const rows = inputs.map(({ name, description, categories }, index) => ({
    id: newId(),
    venue_id: venueId,
    position: (last ?? 0) + 1 + index,
    name,
    description,
    categories: JSON.stringify(categories ?? []),
    photo_id: null,
  }));
  await countAsEdit(tx, venueId);
  await tx.insertInto('products').values(rows).execute();
  return rows.map(toProduct);
}

export async function addProduct(
  tx: Handle,
  venueId: string,
  input: ProductInput,
): Promise<Product> {
  return (await addProducts(tx, venueId, [input]))[0] as Product;
}

async function change(tx: Handle, row: ProductRow, columns: Partial<ProductRow>): Promise<Product> {
  if (Object.entries(columns).some(([name, value]) => row[name as keyof ProductRow] !== value)) {
    await countAsEdit(tx, row.venue_id);
    await tx.updateTable('products').set(columns).where('id', '=', row.id).execute();
  }
  return toProduct({ ...row, ...columns });
}

export async function editProduct(
  tx: Handle,
  path: ProductPath,
  { name, description, categories }: ProductInput,
): Promise<Product> {
  const diets = categories && { categories: JSON.stringify(categories) };
  return change(tx, await productAt(tx, path), { name, description, ...diets });
}

/** Replaces the product's photo, or with null removes it. */
export async function setProductPhoto(
  tx: Handle,
  path: ProductPath,
  files: PhotoFiles | null,
): Promise<Product> {
  const row = await productAt(tx, path);
  const photoId = files && (await insertPhoto(tx, path.id, null, files));
  const product = await change(tx, row, { photo_id: photoId });
  if (row.photo_id) await deletePhoto(tx, row.photo_id);
  return product;
}

export async function removeProduct(tx: Handle, path: ProductPath): Promise<void> {
  const row = await productAt(tx, path);
  await countAsEdit(tx, path.id);
  // A trigger deletes its photo.
  await tx.deleteFrom('products').where('id', '=', row.id).execute();
}
