import type { LatLon } from '@breakfast/contract';
import { item } from './arrays';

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
  if (shape.type === 'MultiLineString') return shape.coordinates;
  return shape.coordinates.length === 1 ? item(shape.coordinates, 0) : shape.coordinates.flat();
}

export function toLatLon(position: Position): LatLon {
  return { lat: position[1], lon: position[0] };
}

/** To OpenStreetMap's own precision, about a centimetre. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

/** One point that stands for the shape: the centre of an area, the middle of a line. */
export function anchorOf(shape: Shape): LatLon {
  if (shape.type === 'Point') return toLatLon(shape.coordinates);
  let longest: Line = [];
  for (const part of shape.coordinates) {
    const outline = (shape.type === 'MultiPolygon' ? part[0] : part) as Line;
    if (outline.length > longest.length) longest = outline;
  }
  if (shape.type === 'MultiLineString') return toLatLon(item(longest, longest.length >> 1));
  let lon = 0;
  let lat = 0;
  for (let at = 1; at < longest.length; at++) {
    lon += (longest[at] as Position)[0];
    lat += (longest[at] as Position)[1];
  }
  const corners = longest.length - 1;
  return { lat: roundDegrees(lat / corners), lon: roundDegrees(lon / corners) };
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
