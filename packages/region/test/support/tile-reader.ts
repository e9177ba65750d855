import { readFileSync } from 'node:fs';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';
import type { Region } from '../../src';
import { cellsOver, partsOfCell } from '../../src/cells';

export function openArchive(bytes: Buffer) {
  return new PMTiles({
    getKey: () => 'archive',
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
}

/** Every feature of every tile at that zoom, as sorted lines of text. */
export async function drawnIn({ tilesFile, info }: Region, zoom: number) {
  const archive = openArchive(readFileSync(tilesFile));
  const drawn: string[] = [];
  for (const cell of cellsOver(info.bounds, zoom)) {
    const tile = await archive.getZxy(...partsOfCell(cell));
    const layers = tile ? new VectorTile(new PbfReader(tile.data)).layers : {};
    for (const [name, layer] of Object.entries(layers)) {
      for (let index = 0; index < layer.length; index++) {
        const feature = layer.feature(index);
        drawn.push(JSON.stringify([cell, name, feature.properties, feature.loadGeometry()]));
      }
    }
  }
  return drawn.sort();
}
