import { append, item } from '../arrays';

/** Joins ways, given as node ids, end to end. Those that close no ring are left out. */
export function joinRings(ways: readonly number[][]): number[][] {
  const unused = new Set(ways.filter((way) => way.length > 1));
  const byEnd = new Map<number, number[][]>();
  for (const way of unused) {
    append(byEnd, item(way, 0), way);
    append(byEnd, item(way, way.length - 1), way);
  }

  const rings: number[][] = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (ring[0] !== ring.at(-1)) {
      const end = item(ring, ring.length - 1);
      const next = byEnd.get(end)?.find((way) => unused.has(way));
      if (!next) break;
      unused.delete(next);
      for (const id of (next[0] === end ? next : next.toReversed()).slice(1)) ring.push(id);
    }
    if (ring.length > 3 && ring[0] === ring.at(-1)) rings.push(ring);
  }
  return rings;
}
