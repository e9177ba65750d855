import type { LatLon } from '@breakfast/contract';
import { pointBox, widened, type Bounds } from '../cells';
import { pointAt, segmentsAround } from '../segments';
import { NO_LINK, NODE, type PathPiece } from './path-piece';

/** Loads pieces on demand. */
export interface PathSource {
  at(point: LatLon): PathPiece | undefined;
  over(box: Bounds): PathPiece[];
}

/** Where a walk may join the network: the nearest point of an edge. */
export interface Access {
  point: LatLon;
  meters: number;
  nodes: [number, number];
}

/** A network of at least this many nodes is taken to be the one that joins the whole region. */
const MAIN_NETWORK_NODES = 1500;
const MAIN_NETWORK = -1;
/** A node's number is its piece's place among those opened, followed by its own in these bits. */
const NODE_BITS = 20;
const NODE_MASK = 2 ** NODE_BITS - 1;

/** The pieces that one walk has touched, as a single graph. */
export class Network {
  private readonly opened: PathPiece[] = [];
  private readonly groups = new Map<number, number>();

  constructor(private readonly source: PathSource) {}

  /** The nearest first. */
  accessesAround(point: LatLon, reachMeters: number): Access[] {
    return this.source
      .over(widened(pointBox(point), reachMeters))
      .flatMap((piece) =>
        segmentsAround(piece, point, reachMeters).map(({ id, ...nearest }): Access => {
          const end = (link: number): number => this.numberOf(piece, piece.ends[link] as number);
          return { ...nearest, nodes: [end(2 * id), end(2 * id + 1)] };
        }),
      )
      .sort((a, b) => a.meters - b.meters);
  }

  pointOf(node: number): LatLon {
    return pointAt(this.pieceOf(node).points, node & NODE_MASK);
  }

  isGate(node: number): boolean {
    return this.pieceOf(node).kinds[node & NODE_MASK] === NODE.gate;
  }

  /** Those that one edge joins it to. */
  neighboursOf(node: number): number[] {
    const piece = this.pieceOf(node);
    const { firstLinks, nextLinks, ends, kinds } = piece;
    const neighbours: number[] = [];
    for (
      let link = firstLinks[node & NODE_MASK] as number;
      link !== NO_LINK;
      link = nextLinks[link] as number
    ) {
      const far = ends[link ^ 1] as number;
      neighbours.push(
        kinds[far] === NODE.outside ? this.numberOf(piece, far) : (node & ~NODE_MASK) | far,
      );
    }
    return neighbours;
  }

  /** The same for edges that can reach each other, and none for one between two gates. */
  groupOf({ nodes }: Access): number | undefined {
    const first = nodes.find((node) => !this.isGate(node));
    if (first === undefined) return undefined;
    const reached = new Set([first]);
    let group = first;
    for (const node of reached) {
      const known = reached.size >= MAIN_NETWORK_NODES ? MAIN_NETWORK : this.groups.get(node);
      if (known !== undefined) {
        group = known;
        break;
      }
      for (const next of this.neighboursOf(node)) if (!this.isGate(next)) reached.add(next);
    }
    for (const node of reached) this.groups.set(node, group);
    return group;
  }

  pieceOf(node: number): PathPiece {
    return this.opened[node >>> NODE_BITS] as PathPiece;
  }

  /** A node goes by its number in the piece that it lies in, which alone has all of its edges. */
  private numberOf(seenFrom: PathPiece, own: number): number {
    let [piece, node] = [seenFrom, own];
    if (piece.kinds[own] === NODE.outside) {
      const home = this.source.at(pointAt(piece.points, own));
      const there = home?.nodeAt(
        piece.points[2 * own] as number,
        piece.points[2 * own + 1] as number,
      );
      if (home && there !== undefined) [piece, node] = [home, there];
    }
    if (!this.opened.includes(piece)) this.opened.push(piece);
    return (this.opened.indexOf(piece) << NODE_BITS) | node;
  }
}

/** A number for each node. A long walk reaches millions, which a Map could not hold. */
export class NodeTable {
  private readonly byPiece: (Float64Array | undefined)[] = [];

  constructor(
    private readonly network: Network,
    private readonly initial: number,
  ) {}

  get(node: number): number {
    return this.byPiece[node >>> NODE_BITS]?.[node & NODE_MASK] ?? this.initial;
  }

  set(node: number, value: number): void {
    const values = (this.byPiece[node >>> NODE_BITS] ??= new Float64Array(
      this.network.pieceOf(node).kinds.length,
    ).fill(this.initial));
    values[node & NODE_MASK] = value;
  }
}
