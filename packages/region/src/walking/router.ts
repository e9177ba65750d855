import { RADIANS_PER_DEGREE, type LatLon, type Walk } from '@breakfast/contract';
import polyline from '@mapbox/polyline';
import FlatQueue from 'flatqueue';
import { item, leastBy } from '../arrays';
import { METERS_PER_DEGREE, metersBetween, Segments, type NearSegment } from '../segments';
import type { WalkingGraph } from './build-graph';

const METERS_PER_MINUTE = 80;
/** The first is enough in a town, and spares it the wider search. */
const REACHES_METERS = [40, 300];
// Keeps the flat estimate below the true distance, across any region that can be built.
const ESTIMATE_MARGIN = 0.98;
const NO_LINK = -1;

export class Router {
  private readonly edges: Segments;
  private readonly walked: Float64Array;
  private readonly arrivedBy: Int32Array;
  private readonly settled: Uint8Array;

  constructor(private readonly graph: WalkingGraph) {
    this.edges = new Segments(graph.edges);
    this.walked = new Float64Array(graph.firstLinks.length);
    this.arrivedBy = new Int32Array(graph.firstLinks.length);
    this.settled = new Uint8Array(graph.firstLinks.length);
  }

  /** The shortest walk between the nearest points on the network, or null when it has none near. */
  walk(from: LatLon, to: LatLon): Walk | null {
    const ends = this.snap(from, to);
    if (!ends) return null;
    const [start, goal] = ends;
    const between = start.id === goal.id ? [] : this.search(start, goal);
    const points = [start.point, ...between, goal.point];
    const offPath = { start: Math.round(start.meters), end: Math.round(goal.meters) };
    const meters =
      offPath.start +
      offPath.end +
      Math.round(
        points.reduce(
          (sum, point, index) => sum + metersBetween(points[index - 1] ?? point, point),
          0,
        ),
      );
    return {
      polyline: polyline.encode(points.map(({ lat, lon }) => [lat, lon])),
      meters,
      offPath,
      minutes: Math.max(1, Math.ceil(meters / METERS_PER_MINUTE)),
    };
  }

  /** The nearest two edges that can reach each other. */
  private snap(from: LatLon, to: LatLon): [NearSegment, NearSegment] | undefined {
    const nearestByNetwork = (point: LatLon, reach: number): Map<number, NearSegment> => {
      const farthestFirst = this.edges.around(point, reach).reverse();
      return new Map(farthestFirst.map((edge) => [item(this.graph.edgeNetworks, edge.id), edge]));
    };
    for (const reach of REACHES_METERS) {
      const goals = nearestByNetwork(to, reach);
      const pairs: [NearSegment, NearSegment][] = [];
      for (const [network, start] of nearestByNetwork(from, reach)) {
        const goal = goals.get(network);
        if (goal) pairs.push([start, goal]);
      }
      if (pairs.length > 0) return leastBy(pairs, ([start, goal]) => start.meters + goal.meters);
    }
    return undefined;
  }

  /** A*, from both ends of the first edge to either end of the last. Gives the nodes passed. */
  private search(start: NearSegment, goal: NearSegment): LatLon[] {
    const { linkNodes, firstLinks, nextLinks, edgeMeters } = this.graph;
    const walked = this.walked.fill(Infinity);
    const settled = this.settled.fill(0);
    const queue = new FlatQueue<number>();
    const narrowing = Math.cos(goal.point.lat * RADIANS_PER_DEGREE);
    const arrive = (link: number, meters: number, by: number): void => {
      const node = item(linkNodes, link);
      if (meters >= item(walked, node)) return;
      walked[node] = meters;
      this.arrivedBy[node] = by;
      const { lat, lon } = this.edges.end(link);
      const east = (lon - goal.point.lon) * narrowing;
      const north = lat - goal.point.lat;
      const ahead = Math.sqrt(east * east + north * north) * METERS_PER_DEGREE * ESTIMATE_MARGIN;
      queue.push(node, meters + ahead);
    };
    for (const link of [2 * start.id, 2 * start.id + 1]) {
      arrive(link, metersBetween(start.point, this.edges.end(link)), NO_LINK);
    }

    let [lastLink, shortest] = [NO_LINK, Infinity];
    while ((queue.peekValue() ?? Infinity) < shortest) {
      const node = queue.pop() as number;
      if (settled[node]) continue;
      settled[node] = 1;
      const meters = item(walked, node);
      for (let link = item(firstLinks, node); link !== NO_LINK; link = item(nextLinks, link)) {
        arrive(link ^ 1, meters + item(edgeMeters, link >> 1), link);
        if (link >> 1 !== goal.id) continue;
        const total = meters + metersBetween(this.edges.end(link), goal.point);
        if (total < shortest) [lastLink, shortest] = [link, total];
      }
    }

    const passed: LatLon[] = [];
    for (
      let link = lastLink;
      link !== NO_LINK;
      link = item(this.arrivedBy, item(linkNodes, link))
    ) {
      passed.push(this.edges.end(link));
    }
    return passed.reverse();
  }
}
