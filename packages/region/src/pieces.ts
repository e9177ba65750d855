import type { LatLon } from '@breakfast/contract';
import {
  boxOf,
  cellAt,
  cellsOver,
  overlap,
  parentOf,
  partsOfCell,
  quartersOf,
  type Bounds,
  type Cell,
} from './cells';

/** A piece is a cell of 27 km at 45°, quartered for as long as it holds too much. */
export const PIECE_ZOOMS = { min: 10, max: 16 };

/**
 * A piece is built knowing the streets, doors and cafés this far around it. A rule that looks no
 * further than `LOCAL_METERS` thus gives the same answer however the region is cut.
 */
export const MARGIN_METERS = 500;
export const LOCAL_METERS = 450;

/** Finds pieces by position. */
export class Pieces<Entry> {
  private readonly quartered = new Set<Cell>();

  constructor(private readonly entries: Map<Cell, Entry>) {
    for (let cell of entries.keys()) {
      while (partsOfCell(cell)[0] > PIECE_ZOOMS.min) this.quartered.add((cell = parentOf(cell)));
    }
  }

  at(point: LatLon): Entry | undefined {
    for (let zoom = PIECE_ZOOMS.min; ; zoom++) {
      const cell = cellAt(point, zoom);
      if (!this.quartered.has(cell)) return this.entries.get(cell);
    }
  }

  over(box: Bounds, cells = cellsOver(box, PIECE_ZOOMS.min)): Entry[] {
    return cells.flatMap((cell) => {
      if (!overlap(box, boxOf(cell))) return [];
      if (this.quartered.has(cell)) return this.over(box, quartersOf(cell));
      return this.entries.get(cell) ?? [];
    });
  }
}
