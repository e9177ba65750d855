export interface LatLon {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_KM = 6371.0088;

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance. */
export function distanceKm(from: LatLon, to: LatLon): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = northward * northward + narrowing * eastward * eastward;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
