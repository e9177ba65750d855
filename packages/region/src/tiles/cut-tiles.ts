import { gzipSync } from 'node:zlib';
import { RADIANS_PER_DEGREE, TILE_ZOOMS } from '@breakfast/contract';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { zxyToTileId } from 'pmtiles';
import { append, item } from '../arrays';
import type { Bounds } from '../extent';
import type { MapObject } from '../map-object';
import { placementOf } from './layers';
import type { ArchiveTile } from './pmtiles';

type TileLayers = Parameters<typeof fromGeojsonVt>[0];

const MERCATOR_LIMIT = 85.05;

export function tileOf(lon: number, lat: number, zoom: number): [column: number, row: number] {
  const radians = Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat)) * RADIANS_PER_DEGREE;
  const down = (1 - Math.asinh(Math.tan(radians)) / Math.PI) / 2;
  return [Math.floor(((lon + 180) / 360) * 2 ** zoom), Math.floor(down * 2 ** zoom)];
}

function touches([west, south, east, north]: Bounds, zoom: number, x: number, y: number): boolean {
  const [left, top] = tileOf(west, north, zoom);
  const [right, bottom] = tileOf(east, south, zoom);
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Gzipped vector tiles of everything that is drawn within the bounds. */
export function cutTiles(objects: MapObject[], bounds: Bounds): ArchiveTile[] {
  const groups = new Map<string, Feature[]>();
  for (const object of objects) {
    const placement = placementOf(object);
    if (!placement) continue;
    const { layer, minZoom, properties } = placement;
    append(groups, `${layer} ${minZoom}`, { type: 'Feature', properties, geometry: object.shape });
  }
  const sources = [...groups].map(([key, features]) => ({
    layer: item(key.split(' '), 0),
    minZoom: Number(key.split(' ')[1]),
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: TILE_ZOOMS.max }),
  }));

  const tiles: ArchiveTile[] = [];
  const descend = (zoom: number, x: number, y: number): void => {
    if (zoom > TILE_ZOOMS.max || !touches(bounds, zoom, x, y)) return;
    // The slicer has a tile, if only an empty one, wherever its parent held anything.
    if (sources.every(({ index }) => index.getTileRaw(zoom, x, y) === null)) return;
    const layers: TileLayers = {};
    for (const { layer, minZoom, index } of sources) {
      const features = zoom >= minZoom ? (index.getTile(zoom, x, y)?.features ?? []) : [];
      if (features.length === 0) continue;
      layers[layer] = { features: [...(layers[layer]?.features ?? []), ...features] };
    }
    if (Object.keys(layers).length > 0) {
      const encoded = fromGeojsonVt(layers, { version: 2, extent: 4096 });
      tiles.push({ id: zxyToTileId(zoom, x, y), data: gzipSync(encoded) });
    }
    for (const child of [0, 1, 2, 3]) descend(zoom + 1, 2 * x + (child & 1), 2 * y + (child >> 1));
  };
  descend(0, 0, 0);
  return tiles;
}
