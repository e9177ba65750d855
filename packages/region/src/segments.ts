import { distanceKm, RADIANS_PER_DEGREE, EARTH_RADIUS_KM, type LatLon } from '@breakfast/contract';
import Flatbush from 'flatbush';
import { item } from './arrays';
import { toLatLon, type Position } from './map-object';

export const METERS_PER_DEGREE = EARTH_RADIUS_KM * 1000 * RADIANS_PER_DEGREE;

const UNITS_PER_DEGREE = 1e7;

export function metersBetween(from: LatLon, to: LatLon): number {
  return distanceKm(from, to) * 1000;
}

/** Straight pieces of line, or points, in a form that can be saved. */
export interface PackedSegments {
  /** Longitude and latitude of one end, then of the other, in `UNITS_PER_DEGREE`. */
  ends: Int32Array;
  tree: ArrayBufferLike | null;
}

export interface NearSegment {
  id: number;
  /** The segment's nearest point, and how far it is. */
  point: LatLon;
  meters: number;
}

export function packSegments(segments: readonly (readonly [Position, Position])[]): PackedSegments {
  const ends = new Int32Array(segments.length * 4);
  if (segments.length === 0) return { ends, tree: null };
  const tree = new Flatbush(segments.length, undefined, Float32Array);
  segments.forEach(([[x1, y1], [x2, y2]], id) => {
    ends.set(
      [x1, y1, x2, y2].map((degrees) => Math.round(degrees * UNITS_PER_DEGREE)),
      id * 4,
    );
    tree.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
  });
  tree.finish();
  return { ends, tree: tree.data };
}

export class Segments {
  private readonly tree: Flatbush | null;

  constructor(private readonly packed: PackedSegments) {
    this.tree = packed.tree && Flatbush.from(packed.tree);
  }

  /** End `2 * id` is a segment's first, and the next is its second. */
  end(index: number): LatLon {
    const { ends } = this.packed;
    return {
      lat: item(ends, 2 * index + 1) / UNITS_PER_DEGREE,
      lon: item(ends, 2 * index) / UNITS_PER_DEGREE,
    };
  }

  /** Those within reach, the nearest first. */
  around(target: LatLon, reachMeters: number): NearSegment[] {
    const { lat, lon } = target;
    const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
    // The tree's boxes are rounded by up to a metre or two.
    const north = (reachMeters + 2) / METERS_PER_DEGREE;
    const east = north / narrowing;
    return (this.tree?.search(lon - east, lat - north, lon + east, lat + north) ?? [])
      .map((id) => {
        const point = toLatLon(this.nearestOn(id, target, narrowing));
        return { id, point, meters: metersBetween(target, point) };
      })
      .filter(({ meters }) => meters <= reachMeters)
      .sort((a, b) => a.meters - b.meters);
  }

  private nearestOn(id: number, { lat, lon }: LatLon, narrowing: number): Position {
    const { lon: x, lat: y } = this.end(2 * id);
    const far = this.end(2 * id + 1);
    const [dx, dy] = [far.lon - x, far.lat - y];
    const weight = narrowing * narrowing;
    const along = ((lon - x) * dx * weight + (lat - y) * dy) / (dx * dx * weight + dy * dy) || 0;
    const share = Math.max(0, Math.min(1, along));
    return [x + share * dx, y + share * dy];
  }
}
