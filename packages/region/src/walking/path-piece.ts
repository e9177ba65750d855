import { holds, type Bounds } from '../cells';
import { PointSet } from '../point-set';
import { UNITS_PER_DEGREE } from '../segments';
import type { PackedPaths } from './build-paths';

export const NO_LINK = -1;
/** A node is open, a closed gate, or the far end of an edge that leaves the piece. */
export const NODE = { open: 0, gate: 1, outside: 2 };

/** One piece of the walking network, ready to search. */
export class PathPiece {
  readonly points: Int32Array;
  /** A link is one direction of an edge: link `l` leaves `ends[l]` for `ends[l ^ 1]`. */
  readonly ends: Uint32Array;
  /** A node's links form a chain, which ends with `NO_LINK`. */
  readonly firstLinks: Int32Array;
  readonly nextLinks: Int32Array;
  readonly kinds: Uint8Array;
  private positions: PointSet | undefined;

  constructor({ points, ends, gates }: PackedPaths, box: Bounds) {
    this.points = points;
    this.ends = ends;
    this.firstLinks = new Int32Array(points.length / 2).fill(NO_LINK);
    this.nextLinks = new Int32Array(ends.length);
    for (let link = 0; link < ends.length; link++) {
      const node = ends[link] as number;
      this.nextLinks[link] = this.firstLinks[node] as number;
      this.firstLinks[node] = link;
    }
    this.kinds = new Uint8Array(points.length / 2);
    for (const gate of gates) this.kinds[gate] = NODE.gate;
    for (let node = 0; node < this.kinds.length; node++) {
      const lon = (points[2 * node] as number) / UNITS_PER_DEGREE;
      const lat = (points[2 * node + 1] as number) / UNITS_PER_DEGREE;
      if (!holds(box, lon, lat)) this.kinds[node] = NODE.outside;
    }
  }

  nodeAt(x: number, y: number): number | undefined {
    if (!this.positions) {
      const { points } = this;
      this.positions = new PointSet(points.length / 2);
      for (let at = 0; at < points.length; at += 2) {
        this.positions.add(points[at] as number, points[at + 1] as number);
      }
    }
    return this.positions.find(x, y);
  }
}
