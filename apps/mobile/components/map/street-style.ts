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

/** One file of street tiles, and where it has any. */
interface Archive {
  name: string;
  tiles: string;
  bounds: Bounds;
  areas?: Bounds[];
}

/** Full addresses, on the server or on the phone. */
export interface MapFiles {
  world: string;
  glyphs: string;
  archives: Archive[];
}

const LAND = COLORS.oat[95];
const WATER = COLORS.water;
const PARK = '#DCEBB8';
const BUILDING = '#E4D6C8';
const STATION = '#1F5A85';
const GROUND_MARGIN_KM = 30;

type Width = NonNullable<LineLayerSpecification['paint']>['line-width'];

/** A line's width in pixels at zooms 10, 14 and 19. */
function width(far: number, middle: number, near: number): Width {
  return ['interpolate', ['exponential', 1.5], ['zoom'], 10, far, 14, middle, 19, near];
}

/** The source is filled in for each archive. */
function from(layer: TileLayer): { source: string; 'source-layer': string } {
  return { source: '', 'source-layer': layer };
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

// The world's coast is kilometres off, and would put a seaside town's streets in the water.
const GROUND_LAYER: LayerSpecification = {
  id: 'ground',
  type: 'fill',
  source: 'ground',
  paint: {
    'fill-color': LAND,
    'fill-opacity': ['interpolate', ['linear'], ['zoom'], 9, 0, 10.5, 1],
  },
};

/** All opaque, so that where two archives hold the same place it looks no different. */
const STREET_LAYERS: LayerSpecification[] = [
  { id: 'parks', type: 'fill', ...from('parks'), paint: { 'fill-color': PARK } },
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
      'fill-color': ['interpolate', ['linear'], ['zoom'], 13, COLORS.oat[90], 16, BUILDING],
      'fill-outline-color': [
        'interpolate',
        ['linear'],
        ['zoom'],
        14,
        COLORS.oat[90],
        17,
        COLORS.oat[70],
      ],
    },
  },
  { ...street('path-edges', 'path', COLORS.oat[80], width(0, 2, 12)), minzoom: 14 },
  street('paths', 'path', COLORS.white, width(0, 0.8, 9)),
  street('minor-edges', 'minor', COLORS.oat[70], width(0.5, 4.5, 39)),
  street('major-edges', 'major', COLORS.honey[70], width(2.2, 7.5, 51)),
  street('minor-streets', 'minor', COLORS.white, width(0.3, 3.3, 36)),
  street('major-streets', 'major', COLORS.honey[90], width(1.2, 5.8, 48)),
  {
    id: 'railways',
    type: 'line',
    ...from('railways'),
    paint: {
      'line-color': ['match', ['get', 'kind'], 'rail', COLORS.oat[50], COLORS.oat[70]],
      'line-width': width(0.8, 1.4, 5),
    },
  },
  {
    id: 'sleepers',
    type: 'line',
    ...from('railways'),
    filter: ofKind('rail'),
    minzoom: 14,
    paint: { 'line-color': COLORS.white, 'line-width': width(0, 0.6, 3), 'line-dasharray': [5, 5] },
  },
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
    COLORS.oat[30],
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
  {
    id: 'stations',
    type: 'circle',
    ...from('stations'),
    paint: {
      'circle-radius': ['interpolate', ['linear'], ['zoom'], 11, 3.5, 16, 7],
      'circle-color': STATION,
      'circle-stroke-color': COLORS.white,
      'circle-stroke-width': 2,
    },
  },
  names(
    {
      id: 'station-names',
      ...from('stations'),
      minzoom: 12,
      layout: {
        'text-size': 12,
        'text-anchor': 'top',
        'text-offset': [0, 0.8],
        'text-max-width': 9,
      },
    },
    STATION,
    COLORS.white,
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

function groundOf(archives: Archive[]): GeoJSON.FeatureCollection {
  const features = archives
    .flatMap(({ bounds, areas = [bounds] }) => areas)
    .map((area): GeoJSON.Feature => {
      const [west, south, east, north] = widened(area, GROUND_MARGIN_KM);
      const ring = [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ];
      return {
        type: 'Feature',
        geometry: { type: 'Polygon', coordinates: [ring] },
        properties: {},
      };
    });
  return { type: 'FeatureCollection', features };
}

function holds([west, south, east, north]: Bounds, inner: Bounds): boolean {
  return west <= inner[0] && south <= inner[1] && east >= inner[2] && north >= inner[3];
}

/** A phone draws its bundled area with no network, and reads whatever lies beyond it from the server. */
export function combinedFiles(bundled?: MapFiles | null, served?: MapFiles): MapFiles | undefined {
  if (!bundled) return served;
  const beyond = (served?.archives ?? []).filter(
    (archive) => !bundled.archives.some(({ bounds }) => holds(bounds, archive.bounds)),
  );
  return { ...bundled, archives: [...beyond, ...bundled.archives] };
}

/** The one style of phones and browsers. */
export function streetStyle({ world, glyphs, archives }: MapFiles): StyleSpecification {
  const sources: StyleSpecification['sources'] = {
    world: { type: 'geojson', data: world, maxzoom: TILE_ZOOMS.min },
  };
  if (archives.length === 0) return { version: 8, glyphs, sources, layers: WORLD_LAYERS };

  sources.ground = { type: 'geojson', data: groundOf(archives), maxzoom: TILE_ZOOMS.min };
  for (const { name, tiles } of archives)
    sources[name] = { type: 'vector', url: `pmtiles://${tiles}` };
  const streets = STREET_LAYERS.flatMap((layer) =>
    archives.map(({ name }) => ({ ...layer, id: `${name}-${layer.id}`, source: name })),
  );
  return { version: 8, glyphs, sources, layers: [...WORLD_LAYERS, GROUND_LAYER, ...streets] };
}
