import type { Pins, VenueFilters, VenuePage } from '@breakfast/contract';
import type { Read } from '@/lib/read';
import type { Query } from './client';

function matchQuery({ lat, lon, radius, q, openNow, ...tags }: VenueFilters): Query {
  return {
    lat,
    lon,
    radius,
    q,
    openNow: openNow || undefined,
    categories: tags.categories.join() || undefined,
    dedicated: tags.dedicated.join() || undefined,
    features: tags.features.join() || undefined,
  };
}

export function matchesRead(filters: VenueFilters): Read<VenuePage> {
  return { path: '/venues', query: { ...matchQuery(filters), sort: filters.sort } };
}

export function pinsRead(filters: VenueFilters): Read<Pins> {
  return { path: '/venues/pins', query: matchQuery(filters) };
}
