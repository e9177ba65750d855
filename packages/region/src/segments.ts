import { distanceKm, RADIANS_PER_DEGREE, type LatLon } from '@breakfast/contract';
import { pointBox, widened } from './cells';

/** Stored positions are whole numbers of these, about a centimetre each. */
export const UNITS_PER_DEGREE = 1e7;

export function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

/** `points` holds a longitude and a latitude for each. */
export function pointAt(points: Int32Array, id: number): LatLon {
  return {
    lat: (points[2 * id + 1] as number) / UNITS_PER_DEGREE,
    lon: (points[2 * id] as number) / UNITS_PER_DEGREE,
  };
}

export function metersBetween(from: LatLon, to: LatLon): number {
  return distanceKm(from, to) * 1000;
}

/** Straight pieces of line. `ends` holds two positions in `points` for each. */
export interface Segments {
  points: Int32Array;
  ends: Uint32Array;
}

export interface NearSegment {
  id: number;
  /** The segment's nearest point, and how far it is. */
  point: LatLon;
  meters: number;
}

function nearestBetween(from: LatLon, to: LatLon, target: LatLon): LatLon {
  const [dx, dy] = [to.lon - from.lon, to.lat - from.lat];
  const weight = Math.cos(target.lat * RADIANS_PER_DEGREE) ** 2;
  const ahead = (target.lon - from.lon) * dx * weight + (target.lat - from.lat) * dy;
  const share = Math.max(0, Math.min(1, ahead / (dx * dx * weight + dy * dy) || 0));
  return { lat: from.lat + share * dy, lon: from.lon + share * dx };
}

/** Those within reach, the nearest first. A piece has so few that reading all beats loading a tree. */
export function segmentsAround(
  { points, ends }: Segments,
  target: LatLon,
  reachMeters: number,
): NearSegment[] {
  const [west = 0, south = 0, east = 0, north = 0] = widened(pointBox(target), reachMeters).map(
    toUnits,
  );
  const found: NearSegment[] = [];
  for (let at = 0; at < ends.length; at += 2) {
    const from = ends[at] as number;
    const to = ends[at + 1] as number;
    const x1 = points[2 * from] as number;
    const x2 = points[2 * to] as number;
    if ((x1 < west && x2 < west) || (x1 > east && x2 > east)) continue;
    const y1 = points[2 * from + 1] as number;
    const y2 = points[2 * to + 1] as number;
    if ((y1 < south && y2 < south) || (y1 > north && y2 > north)) continue;
    const point = nearestBetween(pointAt(points, from), pointAt(points, to), target);
    const meters = metersBetween(target, point);
    if (meters <= reachMeters) found.push({ id: at / 2, point, meters });
  }
  return found.sort((a, b) => a.meters - b.meters);
}
