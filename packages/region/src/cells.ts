// Squares of the web map's grid. The region is built and stored in them.
import {
  EARTH_RADIUS_KM,
  RADIANS_PER_DEGREE,
  type LatLon,
  type RegionInfo,
} from '@breakfast/contract';
import type { Line } from './map-object';

export type Bounds = RegionInfo['bounds'];
/** A zoom, a column and a row in one number. */
export type Cell = number;

export const METERS_PER_DEGREE = EARTH_RADIUS_KM * 1000 * RADIANS_PER_DEGREE;

const MERCATOR_LIMIT = 85.05;
const SIDE = 2 ** 20;

export function tileOf(lon: number, lat: number, zoom: number): [column: number, row: number] {
  const radians = Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat)) * RADIANS_PER_DEGREE;
  const down = (1 - Math.asinh(Math.tan(radians)) / Math.PI) / 2;
  const count = 1 << zoom;
  const column = Math.floor(((lon + 180) / 360) * count);
  return [Math.max(0, Math.min(count - 1, column)), Math.floor(down * count)];
}

/** Cells of one zoom sort row by row. */
export function cellOf(zoom: number, column: number, row: number): Cell {
  return (zoom * SIDE + row) * SIDE + column;
}

export function partsOfCell(cell: Cell): [zoom: number, column: number, row: number] {
  return [Math.floor(cell / SIDE / SIDE), cell % SIDE, Math.floor(cell / SIDE) % SIDE];
}

export function cellAt({ lat, lon }: LatLon, zoom: number): Cell {
  const [column, row] = tileOf(lon, lat, zoom);
  return cellOf(zoom, column, row);
}

export function parentOf(cell: Cell): Cell {
  const [zoom, column, row] = partsOfCell(cell);
  return cellOf(zoom - 1, column >> 1, row >> 1);
}

export function quartersOf(cell: Cell): Cell[] {
  const [zoom, column, row] = partsOfCell(cell);
  return [0, 1, 2, 3].map((part) =>
    cellOf(zoom + 1, 2 * column + (part & 1), 2 * row + (part >> 1)),
  );
}

export function cellsOver([west, south, east, north]: Bounds, zoom: number): Cell[] {
  const [left, top] = tileOf(west, north, zoom);
  const [right, bottom] = tileOf(east, south, zoom);
  const cells: Cell[] = [];
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) cells.push(cellOf(zoom, column, row));
  }
  return cells;
}

export function boxOf(cell: Cell): Bounds {
  const [zoom, column, row] = partsOfCell(cell);
  const lon = (x: number): number => (x / 2 ** zoom) * 360 - 180;
  const lat = (y: number): number =>
    Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** zoom))) / RADIANS_PER_DEGREE;
  return [lon(column), lat(row + 1), lon(column + 1), lat(row)];
}

/** A point on the edge between two cells is in the one that `cellAt` gives. */
export function holds(box: Bounds, lon: number, lat: number): boolean {
  return lon >= box[0] && lon < box[2] && lat > box[1] && lat <= box[3];
}

export function isWithin([west, south, east, north]: Bounds, { lat, lon }: LatLon): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function overlap(one: Bounds, other: Bounds): boolean {
  return one[0] <= other[2] && other[0] <= one[2] && one[1] <= other[3] && other[1] <= one[3];
}

export function union(one: Bounds, other: Bounds): Bounds {
  const { min, max } = Math;
  return [
    min(one[0], other[0]),
    min(one[1], other[1]),
    max(one[2], other[2]),
    max(one[3], other[3]),
  ];
}

export function pointBox({ lat, lon }: LatLon): Bounds {
  return [lon, lat, lon, lat];
}

export function boxAround(lines: Line[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (const position of line) {
      west = Math.min(west, position[0]);
      east = Math.max(east, position[0]);
      south = Math.min(south, position[1]);
      north = Math.max(north, position[1]);
    }
  }
  return [west, south, east, north];
}

export function widened([west, south, east, north]: Bounds, meters: number): Bounds {
  const tall = meters / METERS_PER_DEGREE;
  const poleward = Math.min(MERCATOR_LIMIT, Math.max(-south, north));
  const wide = tall / Math.cos(poleward * RADIANS_PER_DEGREE);
  return [west - wide, south - tall, east + wide, north + tall];
}

/** The longer side. */
export function metersAcross([west, south, east, north]: Bounds): number {
  const wide = (east - west) * Math.cos(south * RADIANS_PER_DEGREE);
  return Math.max(wide, north - south) * METERS_PER_DEGREE;
}
