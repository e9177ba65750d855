import { item, leastBy } from '../arrays';
import { Groups } from '../groups';
import { linesOf, toLatLon, type MapObject, type Position } from '../map-object';
import { metersBetween, packSegments, type PackedSegments } from '../segments';
import { blocksWalkers, isWalkable } from './foot-access';
import { crossingsOf } from './squares';

/** Paths that are joined to less than this are left out, unless there is nothing larger. */
const MIN_NETWORK_METERS = 500;

/** A link is one direction of an edge: link `2e` leaves the edge's first node, `2e + 1` its second. */
export interface WalkingGraph {
  edges: PackedSegments;
  edgeMeters: Float32Array;
  /** Edges with the same number can reach each other. */
  edgeNetworks: Uint32Array;
  /** The node that each link leaves. */
  linkNodes: Uint32Array;
  /** A node's links form a chain, which ends with -1. */
  firstLinks: Int32Array;
  nextLinks: Int32Array;
}

function keyOf([lon, lat]: Position): string {
  return `${Math.round(lon * 1e7)} ${Math.round(lat * 1e7)}`;
}

/** Ways meet where they share a position, which also joins those that a tile's edge has cut. */
function collectEdges(objects: MapObject[]): { positions: Position[]; linkNodes: number[] } {
  const gates = new Set<string>();
  for (const { tags, shape } of objects) {
    if (shape.type === 'Point' && blocksWalkers(tags)) gates.add(keyOf(shape.coordinates));
  }
  const positions: Position[] = [];
  const degrees: number[] = [];
  const nodes = new Map<string, number>();
  const nodeAt = (position: Position): number => {
    const key = keyOf(position);
    const node = nodes.get(key) ?? positions.push(position) - 1;
    // Each path that comes to a closed gate ends at a node of its own.
    if (!gates.has(key)) nodes.set(key, node);
    degrees[node] = (degrees[node] ?? 0) + 1;
    return node;
  };
  const linkNodes: number[] = [];
  const connect = (from: Position, to: Position): number =>
    linkNodes.push(nodeAt(from), nodeAt(to));

  const walkable = objects.filter(({ tags }) => isWalkable(tags));
  for (const line of walkable.flatMap(({ shape }) => linesOf(shape))) {
    for (let index = 1; index < line.length; index++) {
      connect(item(line, index - 1), item(line, index));
    }
  }
  const isEntrance = (corner: Position): boolean =>
    (degrees[nodes.get(keyOf(corner)) ?? -1] ?? 0) > 2;
  walkable
    .flatMap(({ shape }) => (shape.type === 'MultiPolygon' ? shape.coordinates : []))
    .flatMap((square) => crossingsOf(square, isEntrance))
    .forEach(([from, to]) => connect(from, to));
  return { positions, linkNodes };
}

export function buildWalkingGraph(objects: MapObject[]): WalkingGraph {
  const { positions, linkNodes: allLinks } = collectEdges(objects);
  const groups = new Groups(positions.length);
  const allEdges = Array.from({ length: allLinks.length / 2 }, (_, edge) => {
    const [from, to] = [item(allLinks, 2 * edge), item(allLinks, 2 * edge + 1)];
    groups.join(from, to);
    const meters = metersBetween(toLatLon(item(positions, from)), toLatLon(item(positions, to)));
    return { from, to, meters };
  });

  const sizes = new Map<number, number>();
  for (const { from, meters } of allEdges) {
    sizes.set(groups.of(from), (sizes.get(groups.of(from)) ?? 0) + meters);
  }
  const enough = Math.min(MIN_NETWORK_METERS, leastBy(sizes.values(), (size) => -size) ?? 0);
  const edges = allEdges.filter(({ from }) => (sizes.get(groups.of(from)) ?? 0) >= enough);

  const linkNodes = new Uint32Array(edges.flatMap(({ from, to }) => [from, to]));
  const firstLinks = new Int32Array(positions.length).fill(-1);
  const nextLinks = new Int32Array(linkNodes.length);
  linkNodes.forEach((node, link) => {
    nextLinks[link] = item(firstLinks, node);
    firstLinks[node] = link;
  });
  return {
    edges: packSegments(edges.map(({ from, to }) => [item(positions, from), item(positions, to)])),
    edgeMeters: new Float32Array(edges.map(({ meters }) => meters)),
    edgeNetworks: new Uint32Array(edges.map(({ from }) => groups.of(from))),
    linkNodes,
    firstLinks,
    nextLinks,
  };
}
