import type {
  BusinessList,
  Geocode,
  LatLon,
  Photo,
  Place,
  Product,
  ProductInput,
  Venue,
  VenueInput,
  VenuePage,
} from '@breakfast/contract';
import { currentLanguage } from '@/lib/i18n';
import type { Read } from '@/lib/read';
import { request, type RequestOptions } from './client';

const PLACES_FRESH_MS = 600_000;

function pointText({ lat, lon }: LatLon): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

export function businessesRead(q: string, near: LatLon | null): Read<BusinessList> {
  const query = { q, near: near && pointText(near) };
  return { path: '/geocode/businesses', query, freshMs: PLACES_FRESH_MS };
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

export function namesakesRead(q: string, { lat, lon }: LatLon): Read<VenuePage> {
  return { path: '/venues', query: { q, lat, lon, radius: 1 } };
}

export function registerVenue(body: VenueInput): Promise<Venue> {
  return request('POST', '/venues', { body });
}

export function saveVenue(venueId: string, body: VenueInput): Promise<Venue> {
  return request('PUT', `/venues/${venueId}`, { body });
}

export function addVenuePhoto(venueId: string, upload: RequestOptions): Promise<Photo> {
  return request('POST', `/venues/${venueId}/photos`, upload);
}

export function orderPhotos(venueId: string, photoIds: string[]): Promise<Venue> {
  return request('PUT', `/venues/${venueId}/photos`, { body: { photoIds } });
}

export function deleteVenuePhoto(venueId: string, photoId: string): Promise<void> {
  return request('DELETE', `/venues/${venueId}/photos/${photoId}`);
}

export function saveProduct(
  venueId: string,
  productId: string | null,
  body: ProductInput,
  idempotencyKey: string,
): Promise<Product> {
  return productId
    ? request('PUT', `/venues/${venueId}/products/${productId}`, { body })
    : request('POST', `/venues/${venueId}/products`, { body, idempotencyKey });
}

export function deleteProduct(venueId: string, productId: string): Promise<void> {
  return request('DELETE', `/venues/${venueId}/products/${productId}`);
}

export function setProductPhoto(
  venueId: string,
  productId: string,
  upload: RequestOptions,
): Promise<Product> {
  return request('POST', `/venues/${venueId}/products/${productId}/photo`, upload);
}

export function deleteProductPhoto(venueId: string, productId: string): Promise<void> {
  return request('DELETE', `/venues/${venueId}/products/${productId}/photo`);
}
