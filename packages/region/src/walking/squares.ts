import { item } from '../arrays';
import { ringContains, type Line, type Polygon, type Position } from '../map-object';

// Every pair is tried against every side. A square beyond this is walked around.
const MAX_CHECKS = 2_000_000;

function turn([ax, ay]: Position, [bx, by]: Position, [cx, cy]: Position): number {
  return Math.sign((bx - ax) * (cy - ay) - (by - ay) * (cx - ax));
}

function crosses(ring: Line, from: Position, to: Position): boolean {
  for (let index = 1; index < ring.length; index++) {
    const [a, b] = [item(ring, index - 1), item(ring, index)];
    if (turn(from, to, a) * turn(from, to, b) < 0 && turn(a, b, from) * turn(a, b, to) < 0) {
      return true;
    }
  }
  return false;
}

/** The straight walks between a square's entrances that stay on the square. */
export function crossingsOf(
  square: Polygon,
  isEntrance: (corner: Position) => boolean,
): [Position, Position][] {
  const corners = square.flatMap((ring) => ring.slice(1));
  const entrances = corners.filter(isEntrance);
  if (entrances.length ** 2 * corners.length > MAX_CHECKS) return [];
  const staysInside = (from: Position, to: Position): boolean => {
    const middle: Position = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
    return square.every(
      (ring, index) => ringContains(ring, middle) === (index === 0) && !crosses(ring, from, to),
    );
  };
  return entrances.flatMap((from, index) =>
    entrances
      .slice(index + 1)
      .filter((to) => staysInside(from, to))
      .map((to): [Position, Position] => [from, to]),
  );
}
