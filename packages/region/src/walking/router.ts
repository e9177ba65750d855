import type { LatLon, Walk } from '@breakfast/contract';
import polyline from '@mapbox/polyline';
import { append, item, leastBy } from '../arrays';
import { metersBetween } from '../segments';
import { Network, type Access, type PathSource } from './network';
import { search, type Ends } from './search';

const METERS_PER_MINUTE = 80;
/** Between the ends, in a straight line. */
const MAX_WALK_METERS = 25_000;
/** No walk is longer than this, which ends the search between two shores that nothing joins. */
const LONGEST = { meters: 10_000, perStraightMeter: 1.5 };
/** The first is enough in a town, and spares it the wider search. */
const REACHES_METERS = [50, 300];
/** A door opens on any path that is this little further than the nearest: its street, or the pavement. */
const DOORSTEP_METERS = 10;
const SAME_POINT_METERS = 0.01;

/** The nearest edges at each end that can reach each other. */
function endsOf(network: Network, from: LatLon, to: LatLon): Ends | undefined {
  const byGroup = (point: LatLon, reach: number): Map<number, Access[]> => {
    const groups = new Map<number, Access[]>();
    const passed = new Set<number>();
    for (const access of network.accessesAround(point, reach)) {
      // An edge that is nearest where it meets a nearer one is only that path going on.
      const goesOn = access.nodes.some(
        (node) =>
          passed.has(node) &&
          metersBetween(network.pointOf(node), access.point) < SAME_POINT_METERS,
      );
      for (const node of access.nodes) passed.add(node);
      if (goesOn && !access.nodes.some((node) => network.isGate(node))) continue;
      const group = network.groupOf(access);
      if (group === undefined) continue;
      const nearest = groups.get(group)?.[0] ?? access;
      if (access.meters <= nearest.meters + DOORSTEP_METERS) append(groups, group, access);
    }
    return groups;
  };
  for (const reach of REACHES_METERS) {
    const goals = byGroup(to, reach);
    const pairs = [...byGroup(from, reach)].flatMap(([group, starts]): Ends[] => {
      const reachable = goals.get(group);
      return reachable ? [[starts, reachable]] : [];
    });
    const best = leastBy(pairs, (ends) => item(ends[0], 0).meters + item(ends[1], 0).meters);
    if (best) return best;
  }
  return undefined;
}

/** The shortest walk, or null when the ends are too far apart or no paths near them are joined. */
export function findWalk(source: PathSource, from: LatLon, to: LatLon): Walk | null {
  const straight = metersBetween(from, to);
  if (straight > MAX_WALK_METERS) return null;
  const network = new Network(source);
  const ends = endsOf(network, from, to);
  const longest = LONGEST.meters + LONGEST.perStraightMeter * straight;
  const route = ends && search(network, ends, to, longest);
  if (!route) return null;

  const { start, between, goal } = route;
  // A walk that joins a path at a corner has that point twice.
  const points = [
    start.point,
    ...between.filter((point) =>
      [start, goal].every((end) => metersBetween(end.point, point) >= SAME_POINT_METERS),
    ),
    goal.point,
  ];
  const along = points.reduce(
    (sum, point, at) => sum + metersBetween(points[at - 1] ?? point, point),
    0,
  );
  const offPath = { start: Math.round(start.meters), end: Math.round(goal.meters) };
  const meters = offPath.start + Math.round(along) + offPath.end;
  return {
    polyline: polyline.encode(points.map(({ lat, lon }) => [lat, lon])),
    meters,
    minutes: Math.max(1, Math.ceil(meters / METERS_PER_MINUTE)),
    offPath,
  };
}
