import { RADIANS_PER_DEGREE, type LatLon } from '@breakfast/contract';
import FlatQueue from 'flatqueue';
import { append, item } from '../arrays';
import { METERS_PER_DEGREE } from '../cells';
import { NodeTable, type Access, type Network } from './network';

/** A metre off the paths counts as this many on them, so that no walk cuts corners. */
const OFF_PATH_COST = 3;
const NO_NODE = -1;

export type Ends = [starts: Access[], goals: Access[]];

export interface Route {
  start: Access;
  goal: Access;
  between: LatLon[];
}

/** A*, from any of the starts to any of the goals, which lie around `to`. */
export function search(
  network: Network,
  [starts, goals]: Ends,
  to: LatLon,
  longest: number,
): Route | undefined {
  // Flat distances choose the route. Its length is then measured on the globe.
  const narrowing = Math.cos(to.lat * RADIANS_PER_DEGREE);
  const flat = (one: LatLon, other: LatLon): number => {
    const east = (one.lon - other.lon) * narrowing;
    const north = one.lat - other.lat;
    return Math.sqrt(east * east + north * north) * METERS_PER_DEGREE;
  };
  const costs = new NodeTable(network, Infinity);
  /** The node before, or for a route's first the complement of its start's position in `starts`. */
  const before = new NodeTable(network, 0);
  const queue = new FlatQueue<number>();
  const arrive = (node: number, from: LatLon, costSoFar: number, by: number): void => {
    const known = costs.get(node);
    if (known <= costSoFar || network.isGate(node)) return;
    const point = network.pointOf(node);
    const cost = costSoFar + flat(from, point);
    if (known <= cost) return;
    costs.set(node, cost);
    before.set(node, by);
    queue.push(node, cost + flat(point, to));
  };

  let least = longest;
  let best: { goal: Access; last: number } | undefined;
  const finish = (from: LatLon, costSoFar: number, goal: Access, last: number): void => {
    const cost = costSoFar + flat(from, goal.point) + OFF_PATH_COST * goal.meters;
    if (cost < least) [least, best] = [cost, { goal, last }];
  };
  const goalsAt = new Map<number, Access[]>();
  for (const goal of goals) for (const node of goal.nodes) append(goalsAt, node, goal);
  starts.forEach(({ nodes, point, meters }, at) => {
    for (const node of nodes) arrive(node, point, OFF_PATH_COST * meters, ~at);
    for (const goal of goals) {
      if (goal.nodes.every((node) => nodes.includes(node)))
        finish(point, OFF_PATH_COST * meters, goal, ~at);
    }
  });

  while ((queue.peekValue() ?? Infinity) < least) {
    const node = queue.pop() as number;
    const [point, cost] = [network.pointOf(node), costs.get(node)];
    const reached = goalsAt.get(node);
    if (reached) for (const goal of reached) finish(point, cost, goal, node);
    for (const next of network.neighboursOf(node)) arrive(next, point, cost, node);
  }
  if (!best) return undefined;
  const between: LatLon[] = [];
  let node = best.last;
  for (; node > NO_NODE; node = before.get(node)) between.push(network.pointOf(node));
  return { start: item(starts, ~node), goal: best.goal, between: between.reverse() };
}
