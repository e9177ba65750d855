import { MAP_FONT, TILE_ZOOMS, type TileLayer } from '@breakfast/contract';
import type {
  FilterSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import { COLORS } from '@/lib/theme';
import { widened } from './geometry';
import type { Bounds } from './map-props';

/** Full addresses, on the server or on the phone. */
export interface MapFiles {
  world: string;
  glyphs: string;
  region: { tiles: string; bounds: Bounds } | null;
}

const LAND = COLORS.oat[95];
const WATER = COLORS.water;
const GROUND_MARGIN_KM = 30;

type Width = NonNullable<LineLayerSpecification['paint']>['line-width'];

/** A line's width in pixels at zooms 10, 14 and 19. */
function width(far: number, middle: number, near: number): Width {
  return ['interpolate', ['exponential', 1.5], ['zoom'], 10, far, 14, middle, 19, near];
}

function from(layer: TileLayer): { source: string; 'source-layer': string } {
  return { source: 'region', 'source-layer': layer };
}

function ofKind(kind: string): FilterSpecification {
  return ['==', ['get', 'kind'], kind];
}

function street(id: string, kind: string, color: string, lineWidth: Width): LayerSpecification {
  return {
    id,
    type: 'line',
    ...from('streets'),
    filter: ofKind(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': lineWidth },
  };
}

function names(
  layer: Omit<SymbolLayerSpecification, 'type' | 'paint'>,
  color: string,
  halo: string,
): LayerSpecification {
  return {
    ...layer,
    type: 'symbol',
    layout: { 'text-field': ['get', 'name'], 'text-font': [MAP_FONT], ...layer.layout },
    paint: { 'text-color': color, 'text-halo-color': halo, 'text-halo-width': 1.5 },
  };
}

const WORLD_LAYERS: LayerSpecification[] = [
  { id: 'sea', type: 'background', paint: { 'background-color': WATER } },
  { id: 'land', type: 'fill', source: 'world', paint: { 'fill-color': LAND } },
  { id: 'borders', type: 'line', source: 'world', paint: { 'line-color': COLORS.oat[80] } },
];

const REGION_LAYERS: LayerSpecification[] = [
  // The world's coast is kilometres off, and would put a seaside town's streets in the water.
  {
    id: 'ground',
    type: 'fill',
    source: 'ground',
    paint: {
      'fill-color': LAND,
      'fill-opacity': ['interpolate', ['linear'], ['zoom'], 9, 0, 10.5, 1],
    },
  },
  {
    id: 'parks',
    type: 'fill',
    ...from('parks'),
    paint: { 'fill-color': COLORS.pistachio[90], 'fill-opacity': 0.45 },
  },
  { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': WATER } },
  {
    id: 'waterways',
    type: 'line',
    ...from('waterways'),
    paint: { 'line-color': WATER, 'line-width': width(1, 3, 14) },
  },
  {
    id: 'buildings',
    type: 'fill',
    ...from('buildings'),
    paint: {
      'fill-color': COLORS.oat[90],
      'fill-outline-color': COLORS.oat[80],
      'fill-opacity': ['interpolate', ['linear'], ['zoom'], 14, 0.35, 17, 0.9],
    },
  },
  street('paths', 'path', COLORS.white, width(0, 0.8, 9)),
  street('minor-edges', 'minor', COLORS.oat[90], width(0.6, 4.5, 39)),
  street('major-edges', 'major', COLORS.honey[90], width(2.5, 8, 52)),
  street('minor-streets', 'minor', COLORS.white, width(0.3, 3, 36)),
  street('major-streets', 'major', COLORS.white, width(1, 5.5, 48)),
  names(
    {
      id: 'street-names',
      ...from('streets'),
      minzoom: 14,
      layout: {
        'symbol-placement': 'line',
        'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10, 18, 13],
      },
    },
    COLORS.oat[40],
    COLORS.white,
  ),
  names(
    {
      id: 'district-names',
      ...from('places'),
      filter: ofKind('district'),
      maxzoom: 15.5,
      layout: {
        'text-size': 10.5,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-max-width': 8,
        'text-padding': 12,
      },
    },
    COLORS.oat[40],
    LAND,
  ),
  names(
    {
      id: 'city-names',
      ...from('places'),
      filter: ofKind('city'),
      maxzoom: 13,
      layout: { 'text-size': 15 },
    },
    COLORS.oat[20],
    LAND,
  ),
];

function groundOf(bounds: Bounds): GeoJSON.Polygon {
  const [west, south, east, north] = widened(bounds, GROUND_MARGIN_KM);
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

/** The one style of phones and browsers. */
export function streetStyle({ world, glyphs, region }: MapFiles): StyleSpecification {
  return {
    version: 8,
    glyphs,
    sources: {
      world: { type: 'geojson', data: world, maxzoom: TILE_ZOOMS.min },
      ...(region && {
        ground: { type: 'geojson', data: groundOf(region.bounds), maxzoom: TILE_ZOOMS.min },
        region: { type: 'vector', url: `pmtiles://${region.tiles}` },
      }),
    },
    layers: region ? [...WORLD_LAYERS, ...REGION_LAYERS] : WORLD_LAYERS,
  };
}
