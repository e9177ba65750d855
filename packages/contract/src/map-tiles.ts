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
 * may have a `name`. `water` holds areas and `waterways` lines.
 */
export const TILE_LAYERS = [
  'water',
  'waterways',
  'parks',
  'buildings',
  'streets',
  'places',
] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];
