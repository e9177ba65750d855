// A piece draws its own objects whole, on every tile that they touch. A later step joins each tile's parts.
import { TILE_LAYERS, TILE_ZOOMS } from '@breakfast/contract';
import type { Feature } from 'geojson';
import GeoJSONVT, { type RawFeature } from 'geojson-vt';
import { PbfWriter } from 'pbf';
import { zxyToTileId } from 'pmtiles';
import { append } from '../arrays';
import type { Spill } from '../build/spill';
import type { MapObject } from '../map-object';
import { placementOf, type Placement } from './layers';

/** This many neighbours are joined in one go. */
const TILES_PER_BATCH = 16;
// As https://github.com/mapbox/vector-tile-spec/tree/master/2.1 numbers them.
const GEOMETRY = { point: 1, line: 2, polygon: 3 };
const COMMANDS = { move: 1, line: 2, close: 7 };

function commandOf(id: number, count: number): number {
  return (count << 3) | id;
}

function writeGeometry(feature: RawFeature, pbf: PbfWriter): void {
  if ('x' in feature) {
    pbf.writeVarint(commandOf(COMMANDS.move, 1));
    pbf.writeSVarint(feature.x);
    pbf.writeSVarint(feature.y);
    return;
  }
  const isPolygon = feature.type === GEOMETRY.polygon;
  let x = 0;
  let y = 0;
  for (const line of feature.geometry as ArrayLike<number>[]) {
    const count = line.length / 2 - Number(isPolygon);
    if (count < 2) continue;
    for (let at = 0; at < count; at++) {
      if (at === 0) pbf.writeVarint(commandOf(COMMANDS.move, 1));
      else if (at === 1) pbf.writeVarint(commandOf(COMMANDS.line, count - 1));
      pbf.writeSVarint((line[2 * at] as number) - x);
      pbf.writeSVarint((line[2 * at + 1] as number) - y);
      x = line[2 * at] as number;
      y = line[2 * at + 1] as number;
    }
    if (isPolygon) pbf.writeVarint(commandOf(COMMANDS.close, 1));
  }
}

/** A part is its tile's id, and then for each feature a layer, kind, name, type and geometry. */
function partOf(id: number, features: readonly RawFeature[]): Uint8Array {
  const pbf = new PbfWriter();
  pbf.writeVarint(id);
  for (const feature of features) {
    const { layer, properties } = feature.tags as unknown as Placement;
    pbf.writeVarint(TILE_LAYERS.indexOf(layer));
    pbf.writeString(properties.kind ?? '');
    pbf.writeString(properties.name ?? '');
    pbf.writeVarint('x' in feature ? GEOMETRY.point : feature.type);
    pbf.writeRawMessage(writeGeometry, feature);
  }
  return pbf.finish();
}

export function cutTiles(objects: MapObject[], tiles: Spill): void {
  const byMinZoom = new Map<number, Feature[]>();
  for (const { tags, shape } of objects) {
    const placement = placementOf(tags, shape.type);
    if (!placement) continue;
    append(byMinZoom, placement.minZoom, {
      type: 'Feature',
      properties: placement,
      geometry: shape,
    });
  }
  for (const [minZoom, features] of [...byMinZoom].sort((a, b) => a[0] - b[0])) {
    const slicer = new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom: TILE_ZOOMS.max },
    );
    const descend = (zoom: number, x: number, y: number): void => {
      // The slicer has a tile, if only an empty one, wherever its parent held anything.
      const tile = slicer.getTileRaw(zoom, x, y);
      if (!tile) return;
      if (zoom >= minZoom && tile.features.length > 0) {
        const id = zxyToTileId(zoom, x, y);
        tiles.add(Math.floor(id / TILES_PER_BATCH), partOf(id, tile.features));
      }
      if (zoom === TILE_ZOOMS.max) return;
      for (const child of [0, 1, 2, 3])
        descend(zoom + 1, 2 * x + (child & 1), 2 * y + (child >> 1));
    };
    descend(0, 0, 0);
  }
}
