import { distanceKm, EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type LatLon } from '@breakfast/contract';
import { decode } from '@mapbox/polyline';
import type { Bounds, MapFocus, VisibleArea } from './map-props';

export const ZOOMS = { min: 1, max: 19 } as const;

/** Points that lie together would otherwise be fitted at the highest zoom. */
const LEAST_MARGIN_KM = 0.05;
const MERCATOR_LIMIT = 85;

export type LngLat = [lon: number, lat: number];

export type CameraTarget = { center: LngLat; zoom: number } | { bounds: Bounds };

export interface MapView {
  center: LatLon;
  zoom: number;
  bounds: Bounds;
}

export function toLngLat({ lat, lon }: LatLon): LngLat {
  return [lon, lat];
}

/** The map repeats sideways, so its longitudes run on past 180°. */
export function toLatLon([lon = 0, lat = 0]: readonly number[]): LatLon {
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}

/** The points of a walk, from the polyline of `GET /route`. */
export function routePoints(polyline: string): LatLon[] {
  return decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}

export function widened([west, south, east, north]: Bounds, km: number): Bounds {
  const drawable = (lat: number): number =>
    Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat));
  const tall = km / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const wide = tall / Math.cos(drawable((south + north) / 2) * RADIANS_PER_DEGREE);
  return [west - wide, drawable(south - tall), east + wide, drawable(north + tall)];
}

function boundsOf(points: readonly LatLon[]): Bounds {
  return points.reduce<Bounds>(
    ([west, south, east, north], { lat, lon }) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [180, 90, -180, -90],
  );
}

export function targetOf(focus: MapFocus): CameraTarget {
  if ('zoom' in focus) return { center: toLngLat(focus.center), zoom: focus.zoom };
  if ('radiusKm' in focus) return { bounds: widened(boundsOf([focus.center]), focus.radiusKm) };
  return { bounds: widened(boundsOf(focus.points), LEAST_MARGIN_KM) };
}

export function centerOf(target: CameraTarget): LatLon {
  if ('center' in target) return toLatLon(target.center);
  const [west, south, east, north] = target.bounds;
  return toLatLon([(west + east) / 2, (south + north) / 2]);
}

export function visibleArea({ center, bounds: [, , east, north] }: MapView): VisibleArea {
  const toSide = distanceKm(center, { ...center, lon: east });
  const toTop = distanceKm(center, { ...center, lat: north });
  return { center, radiusKm: Math.max(toSide, toTop) };
}
