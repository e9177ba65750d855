import type { LatLon, RegionInfo, Venue, Walk } from '@breakfast/contract';
import type { Read } from '@/lib/read';

export function venueRead(id: string): Read<Venue> {
  return { path: `/venues/${encodeURIComponent(id)}`, saved: true };
}

/** Refused with `not_found` when the server has no region. */
export const regionRead: Read<RegionInfo> = { path: '/region', saved: true, freshMs: 600_000 };

export function walkRead(from: LatLon, to: LatLon): Read<Walk> {
  const point = ({ lat, lon }: LatLon): string => `${lat.toFixed(5)},${lon.toFixed(5)}`;
  return { path: '/route', query: { from: point(from), to: point(to) }, freshMs: 600_000 };
}
