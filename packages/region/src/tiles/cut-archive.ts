import { closeSync, openSync } from 'node:fs';
import { TILE_ZOOMS, type RegionInfo } from '@breakfast/contract';
import { PMTiles, zxyToTileId } from 'pmtiles';
import { cellsOver, partsOfCell, type Bounds } from '../cells';
import { readAt } from '../files';
import { writeArchive } from './pmtiles';

/** Copies the tiles that show `area` into an archive of their own. */
export async function cutArchive(
  source: string,
  target: string,
  region: RegionInfo,
  area: Bounds,
): Promise<void> {
  const file = openSync(source, 'r');
  try {
    let lastRead = { start: 0, length: 0 };
    const archive = new PMTiles({
      getKey: () => source,
      getBytes: async (start, length) => {
        lastRead = { start, length };
        return { data: new Uint8Array(readAt(file, start, length)).buffer };
      },
    });
    const tiles = [];
    for (let zoom: number = TILE_ZOOMS.min; zoom <= TILE_ZOOMS.max; zoom++) {
      for (const tile of cellsOver(area, zoom).map(partsOfCell)) {
        // The reader does not tell where a tile lies, but the tile is the last thing that it reads.
        if (await archive.getZxy(...tile)) tiles.push({ id: zxyToTileId(...tile), ...lastRead });
      }
    }
    const middle = { lon: (area[0] + area[2]) / 2, lat: (area[1] + area[3]) / 2 };
    await writeArchive(target, { ...region, ...middle, bounds: area }, tiles, ({ start, length }) =>
      readAt(file, start, length),
    );
  } finally {
    closeSync(file);
  }
}
