import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type LatLon } from '@breakfast/contract';

/** Far above what rounding can do to a chord. Closer calls than this go to `distanceKm`. */
export const DOUBT_KM = 1e-7;

/** Kilometres from the Earth's centre. The chord between two such points needs no trigonometry. */
export function pointInSpace({ lat, lon }: LatLon): [x: number, y: number, z: number] {
  const fromAxis = EARTH_RADIUS_KM * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    fromAxis * Math.cos(lon * RADIANS_PER_DEGREE),
    fromAxis * Math.sin(lon * RADIANS_PER_DEGREE),
    EARTH_RADIUS_KM * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

export function chordOfArc(km: number): number {
  return 2 * EARTH_RADIUS_KM * Math.sin(km / (2 * EARTH_RADIUS_KM));
}

export interface Surroundings {
  south: number;
  north: number;
  /** Two stretches where the circle crosses the antimeridian. */
  longitudes: [west: number, east: number][];
}

/** The latitudes and longitudes that hold a circle. */
export function surroundings({ lat, lon }: LatLon, radiusKm: number): Surroundings {
  const angle = (radiusKm + 0.001) / EARTH_RADIUS_KM;
  const south = lat - angle / RADIANS_PER_DEGREE;
  const north = lat + angle / RADIANS_PER_DEGREE;
  if (south <= -90 || north >= 90) return { south, north, longitudes: [[-180, 180]] };

  const sine = Math.min(1, Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE));
  const spread = Math.asin(sine) / RADIANS_PER_DEGREE;
  const [west, east] = [lon - spread, lon + spread];
  const longitudes: Surroundings['longitudes'] = [[west, east]];
  if (west <= -180) longitudes.push([west + 360, 180]);
  if (east >= 180) longitudes.push([-180, east - 360]);
  return { south, north, longitudes };
}
