import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import type { Geometry } from 'geojson';
import { PbfReader } from 'pbf';
import { dataFile } from '../data-files';
import type { MapObject, OsmTags, Shape } from '../map-object';

function shapeOf(geometry: Geometry): Shape {
  if (geometry.type === 'LineString') {
    return { type: 'MultiLineString', coordinates: [geometry.coordinates] } as Shape;
  }
  if (geometry.type === 'Polygon') {
    return { type: 'MultiPolygon', coordinates: [geometry.coordinates] } as Shape;
  }
  return geometry as Shape;
}

/** Keys that start with @ describe the edit, its author included, and not the place. */
function tagsOf(properties: Record<string, unknown>): OsmTags {
  const tags: Record<string, string> = {};
  for (const key in properties) if (!key.startsWith('@')) tags[key] = String(properties[key]);
  return tags;
}

function addPiece({ shape }: MapObject, piece: Shape): void {
  if (shape.type === 'MultiLineString' && piece.type === shape.type) {
    shape.coordinates.push(...piece.coordinates);
  } else if (shape.type === 'MultiPolygon' && piece.type === shape.type) {
    shape.coordinates.push(...piece.coordinates);
  }
}

/** The demo's city: eight tiles of raw OpenStreetMap data, with what their edges cut put together. */
export async function readMontevideo(): Promise<MapObject[]> {
  const folder = dataFile('montevideo');
  const objects = new Map<string, MapObject>();
  for (const name of (await readdir(folder)).sort()) {
    const [zoom = 0, column = 0, row = 0] = name.split(/[-.]/).map(Number);
    const bytes = await readFile(join(folder, name));
    const tile = new VectorTile(new PbfReader(name.endsWith('.gz') ? gunzipSync(bytes) : bytes));
    for (const layer of Object.values(tile.layers)) {
      for (let index = 0; index < layer.length; index++) {
        const feature = layer.feature(index);
        const osmId = `${feature.properties['@type']}/${feature.properties['@id']}`;
        const shape = shapeOf(feature.toGeoJSON(column, row, zoom).geometry);
        const known = objects.get(osmId);
        if (known) addPiece(known, shape);
        else objects.set(osmId, { osmId, tags: tagsOf(feature.properties), shape });
      }
    }
  }
  return [...objects.values()];
}
