import type { MyPlaces, Pins, SuggestionInput, VenueFilters, VenuePage } from '@breakfast/contract';
import type { Read } from '@/lib/read';
import { request, type Query } from './client';

function matchQuery({ lat, lon, radius, q, openAt, ...filters }: VenueFilters): Query {
  return {
    lat,
    lon,
    radius,
    q,
    openAt,
    openNow: filters.openNow || undefined,
    unknownHours: filters.unknownHours || undefined,
    registered: filters.registered || undefined,
    categories: filters.categories.join() || undefined,
    dedicated: filters.dedicated.join() || undefined,
    features: filters.features.join() || undefined,
  };
}

export function matchesRead(filters: VenueFilters, limit?: number): Read<VenuePage> {
  return { path: '/venues', query: { ...matchQuery(filters), sort: filters.sort, limit } };
}

export function pinsRead(filters: VenueFilters): Read<Pins> {
  return { path: '/venues/pins', query: matchQuery(filters) };
}

export const myPlacesRead: Read<MyPlaces> = { path: '/me/places', saved: true, pinned: true };

export function setSaved(venueId: string, isSaved: boolean): Promise<void> {
  return request(isSaved ? 'PUT' : 'DELETE', `/venues/${venueId}/saved`);
}

export function sendSuggestion(listingId: string, body: SuggestionInput): Promise<{ id: string }> {
  return request('POST', `/venues/${encodeURIComponent(listingId)}/suggestions`, { body });
}
