import type {
  ClaimCandidateList,
  Diet,
  Geocode,
  LatLon,
  Photo,
  Place,
  Product,
  ProductInput,
  Venue,
  VenueInput,
  VenuePage,
  VenueUpdate,
  User,
  Menu,
} from '@breakfast/contract';
import { currentLanguage } from '@/lib/i18n';
import { changeAnswer, putAnswer, type Read } from '@/lib/read';
import { profileRead } from './accounts';
import { isRefusal } from './api-error';
import { request, type RequestOptions } from './client';
import { venueRead } from './venues';

const PLACES_FRESH_MS = 600_000;

function pointText({ lat, lon }: LatLon): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

/** What is gone already, by an unanswered try or from another device, counts as deleted. */
async function remove(path: string): Promise<void> {
  await request('DELETE', path).catch((error: unknown) => {
    if (!isRefusal(error, 'not_found')) throw error;
  });
}

export function businessesRead(q: string, near: LatLon | null): Read<ClaimCandidateList> {
  const query = { q, near: near && pointText(near) };
  return { path: '/geocode/businesses', query };
}

export function nearbyListingsRead(name: string, at: LatLon | null): Read<ClaimCandidateList> {
  return { path: '/listings/nearby', query: { name, at: at && pointText(at) } };
}

export function addressRead(q: string, near: LatLon | null): Read<Geocode> {
  return {
    path: '/geocode',
    query: { q, near: near && pointText(near), lang: currentLanguage() },
    freshMs: PLACES_FRESH_MS,
  };
}

export function placeAtRead(point: LatLon | null): Read<Place> {
  const query = { at: point && pointText(point), lang: currentLanguage() };
  return { path: '/geocode/reverse', query, freshMs: PLACES_FRESH_MS };
}

export function namesakesRead(q: string, at: LatLon | null): Read<VenuePage> {
  return { path: '/venues', query: { q, lat: at?.lat, lon: at?.lon, radius: 1, registered: true } };
}

export function registerVenue(body: VenueInput): Promise<Venue> {
  return request('POST', '/venues', { body });
}

/** Asks the server, whatever the phone has seen before, and shows the answer on every screen. */
export async function fetchVenue(venueId: string): Promise<Venue> {
  const read = venueRead(venueId);
  const venue = await request<Venue>('GET', read.path);
  putAnswer(read, venue);
  return venue;
}

export async function fetchOwnVenue(): Promise<Venue> {
  const { venueId } = await request<User>('GET', profileRead.path);
  return fetchVenue(venueId ?? '');
}

export function saveVenue(venueId: string, body: VenueUpdate): Promise<Venue> {
  return request('PUT', `/venues/${venueId}`, { body });
}

/** Changes a few fields of the profile as it is now, so that it undoes nothing and can be repeated. */
export async function changeVenue(
  venueId: string,
  change: (stored: Venue) => Partial<VenueInput>,
): Promise<Venue> {
  const stored = await fetchVenue(venueId);
  const { name, address, lat, lon, phone, description, hours, osmId, version } = stored;
  const { categories, dedicated, features } = stored;
  const saved = await saveVenue(venueId, {
    ...{ name, address, lat, lon, phone, description, hours, osmId, version },
    ...{ categories, dedicated, features },
    ...change(stored),
  });
  putAnswer(venueRead(venueId), saved);
  return saved;
}

export function sendVenueAgain(venueId: string): Promise<Venue> {
  return request('POST', `/venues/${venueId}/submit`);
}

/** A repeated upload of a photo that has been deleted since answers only its id. */
export function addVenuePhoto(
  venueId: string,
  upload: RequestOptions,
): Promise<Photo | Pick<Photo, 'id'>> {
  return request('POST', `/venues/${venueId}/photos`, upload);
}

export function orderPhotos(venueId: string, photoIds: string[]): Promise<Venue> {
  return request('PUT', `/venues/${venueId}/photos`, { body: { photoIds } });
}

export async function deleteVenuePhoto(venueId: string, photoId: string): Promise<void> {
  await remove(`/venues/${venueId}/photos/${photoId}`);
  changeAnswer(venueRead(venueId), (venue) => ({
    ...venue,
    photos: venue.photos.filter(({ id }) => id !== photoId),
  }));
}

export function saveProduct(
  venueId: string,
  productId: string | null,
  body: ProductInput,
  idempotencyKey: string,
): Promise<Pick<Product, 'id'>> {
  return productId
    ? request('PUT', `/venues/${venueId}/products/${productId}`, { body })
    : request('POST', `/venues/${venueId}/products`, { body, idempotencyKey });
}

/** Starts from the product as it is now, so that it brings back nothing that another device took away. */
export async function changeProductDiets(
  venueId: string,
  productId: string,
  change: (diets: Diet[]) => Diet[],
): Promise<void> {
  const { products } = await request<Venue>('GET', venueRead(venueId).path);
  const stored = products.find(({ id }) => id === productId);
  if (!stored) return;
  const body = {
    name: stored.name,
    description: stored.description,
    categories: change(stored.categories),
  };
  const saved = await request<Product>('PUT', `/venues/${venueId}/products/${productId}`, { body });
  changeAnswer(venueRead(venueId), (venue) => ({
    ...venue,
    products: venue.products.map((product) => (product.id === productId ? saved : product)),
  }));
}

export function addProducts(
  venueId: string,
  products: ProductInput[],
  idempotencyKey: string,
): Promise<Menu> {
  return request('POST', `/venues/${venueId}/menu`, { body: { products }, idempotencyKey });
}

export async function deleteProduct(venueId: string, productId: string): Promise<void> {
  await remove(`/venues/${venueId}/products/${productId}`);
  changeAnswer(venueRead(venueId), (venue) => ({
    ...venue,
    products: venue.products.filter(({ id }) => id !== productId),
  }));
}

export function setProductPhoto(
  venueId: string,
  productId: string,
  upload: RequestOptions,
): Promise<Product> {
  return request('POST', `/venues/${venueId}/products/${productId}/photo`, upload);
}

export function deleteProductPhoto(venueId: string, productId: string): Promise<void> {
  return remove(`/venues/${venueId}/products/${productId}/photo`);
}
