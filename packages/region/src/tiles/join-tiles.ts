// Writes https://github.com/mapbox/vector-tile-spec/tree/master/2.1, whose field numbers these are.
import { gzipSync } from 'node:zlib';
import { TILE_LAYERS } from '@breakfast/contract';
import { PbfReader, PbfWriter } from 'pbf';
import { tileIdToZxy } from 'pmtiles';
import { append, item, remembered } from '../arrays';
import { Spill } from '../build/spill';
import { boxOf, cellOf, overlap, widened, type Bounds } from '../cells';
import { addTo, type SharedFile } from '../files';

/** Rivers and forests that came whole with an extract are drawn only this far beyond its streets. */
const FRINGE_METERS = 2000;
const KEYS = ['kind', 'name'];
const EXTENT = 4096;

export interface StoredTile {
  id: number;
  start: number;
  length: number;
}

interface TileFeature {
  values: string[];
  type: number;
  geometry: Uint8Array;
}

function writeLayer([name, features]: [string, TileFeature[]], pbf: PbfWriter): void {
  const values = new Map<string, number>();
  const writeFeature = (feature: TileFeature): void => {
    const tags: number[] = [];
    feature.values.forEach((value, key) => {
      if (value !== '')
        tags.push(
          key,
          remembered(values, value, () => values.size),
        );
    });
    pbf.writePackedVarint(2, tags);
    pbf.writeVarintField(3, feature.type);
    pbf.writeBytesField(4, feature.geometry);
  };
  pbf.writeVarintField(15, 2);
  pbf.writeStringField(1, name);
  pbf.writeVarintField(5, EXTENT);
  for (const feature of features) pbf.writeMessage(2, writeFeature, feature);
  for (const key of KEYS) pbf.writeStringField(3, key);
  for (const value of values.keys())
    pbf.writeMessage(4, () => pbf.writeStringField(1, value), null);
}

function tileFrom(parts: Buffer[]): Buffer {
  const layers = new Map<string, TileFeature[]>();
  // Sorted, so that a tile does not depend on which thread was first.
  for (const part of parts.sort(Buffer.compare)) {
    const pbf = new PbfReader(part);
    for (pbf.readVarint(); pbf.pos < part.length;) {
      const layer = item(TILE_LAYERS, pbf.readVarint());
      const values = KEYS.map(() => pbf.readString());
      const feature = { values, type: pbf.readVarint(), geometry: pbf.readBytes() };
      if (feature.geometry.length > 0) append(layers, layer, feature);
    }
  }
  const pbf = new PbfWriter();
  for (const layer of layers) pbf.writeMessage(3, writeLayer, layer);
  return gzipSync(pbf.finish());
}

interface TileJob {
  scratch: string;
  batches: number[];
  areas: Bounds[];
  tileFile: SharedFile;
}

export function joinTiles({ scratch, batches, areas, tileFile }: TileJob): StoredTile[] {
  const spill = new Spill(scratch, 'tiles');
  return batches.flatMap((batch) => {
    const parts = new Map<number, Buffer[]>();
    spill.take(batch, (part) => append(parts, new PbfReader(part).readVarint(), part));
    return [...parts].flatMap(([id, ofTile]) => {
      const around = widened(boxOf(cellOf(...tileIdToZxy(id))), FRINGE_METERS);
      if (!areas.some((area) => overlap(area, around))) return [];
      const tile = tileFrom(ofTile);
      return { id, start: addTo(tileFile, tile), length: tile.length };
    });
  });
}
