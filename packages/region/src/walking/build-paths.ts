import { boxAround, metersAcross, overlap, type Bounds } from '../cells';
import { linesOf, type MapObject, type Position } from '../map-object';
import { LOCAL_METERS } from '../pieces';
import { PointSet } from '../point-set';
import { toUnits, type Segments } from '../segments';
import { blocksWalkers, isWalkable } from './foot-access';
import { crossingsOf } from './squares';

/** Every edge that touches a piece. A node within the piece thus has all of its edges there. */
export interface PackedPaths extends Segments {
  /** The nodes at which a walk cannot go on. */
  gates: number[];
}

function crossings(walkable: MapObject[]): Position[][] {
  const squares = walkable
    .flatMap(({ shape }) => (shape.type === 'MultiPolygon' ? shape.coordinates : []))
    .filter((square) => metersAcross(boxAround(square)) <= LOCAL_METERS);
  if (squares.length === 0) return [];
  const all = squares.flat(2);
  const corners = new PointSet(all.length);
  for (const [lon, lat] of all) corners.add(toUnits(lon), toUnits(lat));
  const cornerAt = (position: Position): number | undefined =>
    corners.find(toUnits(position[0]), toUnits(position[1]));
  const degrees = new Uint32Array(corners.size);
  for (const { shape } of walkable) {
    for (const line of linesOf(shape)) {
      line.forEach((position, at) => {
        const corner = cornerAt(position);
        const edges = at === 0 || at === line.length - 1 ? 1 : 2;
        if (corner !== undefined) degrees[corner] = (degrees[corner] as number) + edges;
      });
    }
  }
  const isEntrance = (corner: Position): boolean => (degrees[cornerAt(corner) ?? -1] ?? 0) > 2;
  return squares.flatMap((square) => crossingsOf(square, isEntrance));
}

/** Ways meet where they share a position, which also joins them across pieces and extracts. */
export function buildPaths(objects: MapObject[], box: Bounds): PackedPaths {
  const walkable = objects.filter(({ tags, shape }) => shape.type !== 'Point' && isWalkable(tags));
  const lines = [...walkable.flatMap(({ shape }) => linesOf(shape)), ...crossings(walkable)];
  const nodes = new PointSet(lines.reduce((sum, line) => sum + line.length, 0));
  const nodeAt = (position: Position): number =>
    nodes.add(toUnits(position[0]), toUnits(position[1]));
  const { min, max } = Math;
  const ends: number[] = [];
  for (const line of lines) {
    for (let at = 1; at < line.length; at++) {
      const from = line[at - 1] as Position;
      const to = line[at] as Position;
      const around: Bounds = [
        min(from[0], to[0]),
        min(from[1], to[1]),
        max(from[0], to[0]),
        max(from[1], to[1]),
      ];
      if (overlap(box, around)) ends.push(nodeAt(from), nodeAt(to));
    }
  }
  const gates = objects.flatMap(({ tags, shape }) => {
    if (shape.type !== 'Point' || !blocksWalkers(tags)) return [];
    return nodes.find(toUnits(shape.coordinates[0]), toUnits(shape.coordinates[1])) ?? [];
  });
  return { points: nodes.points, ends: new Uint32Array(ends), gates };
}
