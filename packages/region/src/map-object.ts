import type { LatLon } from '@breakfast/contract';
import { item, leastBy } from './arrays';

export type Position = [lon: number, lat: number];
export type Line = Position[];
/** The outer ring, then its holes. */
export type Polygon = Line[];

export type OsmTags = Readonly<Record<string, string | undefined>>;

export type Shape =
  | { type: 'Point'; coordinates: Position }
  | { type: 'MultiLineString'; coordinates: Line[] }
  | { type: 'MultiPolygon'; coordinates: Polygon[] };

/** A tagged node, way or multipolygon. Every source is read into these. */
export interface MapObject {
  /** As in its address on openstreetmap.org: `node/1`, `way/2`. */
  osmId: string;
  tags: OsmTags;
  shape: Shape;
}

/** The parts of a line, or the rings of an area. */
export function linesOf(shape: Shape): Line[] {
  if (shape.type === 'Point') return [];
  return shape.type === 'MultiLineString' ? shape.coordinates : shape.coordinates.flat();
}

export function toLatLon([lon, lat]: Position): LatLon {
  return { lat, lon };
}

/** To OpenStreetMap's own precision, about a centimetre. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

/** One point that stands for the shape: the centre of an area, the middle of a line. */
export function anchorOf(shape: Shape): LatLon {
  if (shape.type === 'Point') return toLatLon(shape.coordinates);
  const outlines =
    shape.type === 'MultiPolygon'
      ? shape.coordinates.map((polygon) => item(polygon, 0))
      : shape.coordinates;
  const longest = leastBy(outlines, (line) => -line.length) as Line;
  if (shape.type === 'MultiLineString') return toLatLon(item(longest, longest.length >> 1));
  const corners = longest.slice(1);
  const mean = (axis: 0 | 1): number =>
    roundDegrees(corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length);
  return { lat: mean(1), lon: mean(0) };
}

export function ringContains(ring: Line, [lon, lat]: Position): boolean {
  let inside = false;
  for (let index = 1; index < ring.length; index++) {
    const [fromLon, fromLat] = item(ring, index - 1);
    const [toLon, toLat] = item(ring, index);
    if (fromLat > lat === toLat > lat) continue;
    if (lon < fromLon + ((lat - fromLat) / (toLat - fromLat)) * (toLon - fromLon)) inside = !inside;
  }
  return inside;
}

/** The values of a tag that may hold several, parted by semicolons. */
export function valuesOf(tag: string | undefined): string[] {
  if (!tag) return [];
  return tag
    .split(';')
    .map((value) => value.trim())
    .filter((value) => value !== '');
}

export function isStation({ railway, name }: OsmTags): boolean {
  return (railway === 'station' || railway === 'halt') && name !== undefined;
}
