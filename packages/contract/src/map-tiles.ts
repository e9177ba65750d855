import { distanceKm, type LatLon } from './distance';
import type { RegionInfo } from './schemas/places';

/** What the region builder writes and the map style reads. Paths are from the server's root. */
export const MAP_FILES = {
  region: '/map/region.pmtiles',
  /** Country outlines as GeoJSON, for the view far out and outside the region. */
  world: '/map/world.json',
  glyphs: '/map/glyphs/{fontstack}/{range}.pbf',
} as const;

export const MAP_FONT = 'NotoSans';

export const TILE_ZOOMS = { min: 8, max: 14 } as const;

/**
 * `streets` have a `kind` (`major`, `minor` or `path`), `places` a `kind` (`city` or `district`), and both
 * may have a `name`. `water` holds areas and `waterways` lines. `railways` are lines with a `kind` (`rail` or
 * `tram`), and `stations` points with a `name` and a `kind` (`rail` or `metro`).
 */
export const TILE_LAYERS = [
  'water',
  'waterways',
  'parks',
  'buildings',
  'railways',
  'streets',
  'stations',
  'places',
] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

/** A phone's bundled map has only bounds. */
type Coverage = Pick<RegionInfo, 'bounds'> & Partial<Pick<RegionInfo, 'areas'>>;
type RegionTown = RegionInfo['towns'][number];

/** How far a point is from where the region has streets, and 0 there. */
export function kmToCovered({ bounds, areas = [bounds] }: Coverage, point: LatLon): number {
  return areas.reduce((least, [west, south, east, north]) => {
    const lat = Math.min(north, Math.max(south, point.lat));
    const lon = Math.min(east, Math.max(west, point.lon));
    return Math.min(least, distanceKm(point, { lat, lon }));
  }, Infinity);
}

export function isCovered({ bounds, areas = [bounds] }: Coverage, { lat, lon }: LatLon): boolean {
  return areas.some(
    ([west, south, east, north]) => lon >= west && lon <= east && lat >= south && lat <= north,
  );
}

/** The covered town to offer someone who is elsewhere. Without a position, the largest. */
export function nearestTown(
  { name, lat, lon, towns = [] }: RegionTown & Partial<Pick<RegionInfo, 'towns'>>,
  point?: LatLon | null,
): RegionTown {
  const largest = { name, lat, lon };
  if (!point) return largest;
  return towns.reduce(
    (best, town) => (distanceKm(town, point) < distanceKm(best, point) ? town : best),
    largest,
  );
}
