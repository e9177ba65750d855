import { TILE_ZOOMS, type TileLayer } from '@breakfast/contract';
import { isStation, type OsmTags, type Shape } from '../map-object';

export interface Placement {
  layer: TileLayer;
  minZoom: number;
  properties: { kind?: string; name?: string };
}

const STREET_KINDS: [pattern: RegExp, kind: string, minZoom: number][] = [
  [/^(motorway|trunk|primary)$/, 'major', TILE_ZOOMS.min],
  [/^(secondary|(motorway|trunk|primary|secondary)_link)$/, 'major', 10],
  [/^tertiary(_link)?$/, 'minor', 11],
  [/^(residential|unclassified|living_street|pedestrian|road|busway)$/, 'minor', 12],
  [/^(service|track|path|footway|steps|cycleway|bridleway)$/, 'path', TILE_ZOOMS.max],
];

const PLACE_KINDS: [pattern: RegExp, kind: string, minZoom: number][] = [
  [/^(city|town)$/, 'city', TILE_ZOOMS.min],
  [/^(borough|suburb|village)$/, 'district', 11],
  [/^(quarter|neighbourhood|hamlet)$/, 'district', 13],
];

const RAILWAY_KINDS: typeof STREET_KINDS = [
  [/^(rail|narrow_gauge)$/, 'rail', 10],
  [/^(light_rail|subway|tram|funicular|monorail)$/, 'tram', 13],
];

const WATER = /^(water|bay|riverbank|reservoir|basin)$/;
const GREEN =
  /^(park|garden|playground|golf_course|forest|wood|grass|village_green|recreation_ground|cemetery)$/;

function named(
  layer: TileLayer,
  kinds: typeof STREET_KINDS,
  value: string | undefined,
  name: string | undefined,
): Placement | undefined {
  const match = value === undefined ? undefined : kinds.find(([pattern]) => pattern.test(value));
  if (!match) return undefined;
  const [, kind, minZoom] = match;
  return { layer, minZoom, properties: name ? { kind, name } : { kind } };
}

function plain(layer: TileLayer, minZoom: number): Placement {
  return { layer, minZoom, properties: {} };
}

/** Where on the map an object is drawn, if at all. */
export function placementOf(tags: OsmTags, type: Shape['type']): Placement | undefined {
  if (type === 'Point') {
    if (isStation(tags)) {
      const isMetro = /^(subway|light_rail|funicular|monorail)$/.test(tags.station ?? '');
      const properties = { kind: isMetro ? 'metro' : 'rail', name: tags.name };
      return { layer: 'stations', minZoom: isMetro ? 13 : 11, properties };
    }
    return tags.name ? named('places', PLACE_KINDS, tags.place, tags.name) : undefined;
  }
  if (type === 'MultiLineString') {
    if (tags.highway) return named('streets', STREET_KINDS, tags.highway, tags.name);
    if (tags.tunnel && tags.tunnel !== 'no') return undefined;
    if (tags.railway) {
      // Sidings and yards would blot out a station from afar.
      const railway = named('railways', RAILWAY_KINDS, tags.railway, undefined);
      return railway && tags.service ? { ...railway, minZoom: TILE_ZOOMS.max } : railway;
    }
    if (tags.waterway === 'river' || tags.natural === 'coastline') {
      return plain('waterways', TILE_ZOOMS.min);
    }
    return /^(stream|canal)$/.test(tags.waterway ?? '') ? plain('waterways', 13) : undefined;
  }
  if (tags.building && tags.building !== 'no') return plain('buildings', TILE_ZOOMS.max);
  const uses = [tags.natural, tags.waterway, tags.landuse, tags.leisure];
  if (uses.some((use) => use && WATER.test(use))) return plain('water', TILE_ZOOMS.min);
  return uses.some((use) => use && GREEN.test(use)) ? plain('parks', 10) : undefined;
}
