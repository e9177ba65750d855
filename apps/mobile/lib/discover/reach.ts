import { distanceKm, type LatLon, type RegionInfo } from '@breakfast/contract';

/** How far a point is from the region's edge, and 0 inside it. */
export function kmToRegion(
  { bounds: [west, south, east, north] }: RegionInfo,
  point: LatLon,
): number {
  return distanceKm(point, {
    lat: Math.min(north, Math.max(south, point.lat)),
    lon: Math.min(east, Math.max(west, point.lon)),
  });
}
