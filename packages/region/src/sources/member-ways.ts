// The ways that make up multipolygons wait on disk for their relations.
import {
  addTo,
  bytesOf,
  readAt,
  sharedFile,
  sharedNumbers,
  withFile,
  type SharedFile,
} from '../files';
import { floorIndex } from './node-store';
import type { PlacedWay } from './shapes';

export interface MemberWays {
  file: SharedFile;
  /** Sorted. */
  ids: Float64Array;
  /** Where each way lies in the file, or -1. There it is a count, and then each node's id and position. */
  starts: Float64Array;
}

export function expectMembers(path: string, lists: Float64Array[]): MemberWays {
  const ids = sharedNumbers(lists.reduce((sum, list) => sum + list.length, 0));
  let at = 0;
  for (const list of lists) {
    ids.set(list, at);
    at += list.length;
  }
  return { file: sharedFile(path), ids: ids.sort(), starts: sharedNumbers(ids.length).fill(-1) };
}

/** The way's number among the members, if it is one. */
export function memberIndex({ ids }: MemberWays, id: number): number | undefined {
  const index = floorIndex(ids, id);
  return ids[index] === id ? index : undefined;
}

export function storeMembers({ file, starts }: MemberWays, ways: Map<number, PlacedWay>): void {
  if (ways.size === 0) return;
  const numbers: number[] = [];
  const offsets = new Map<number, number>();
  for (const [index, { refs, positions }] of ways) {
    offsets.set(index, 8 * numbers.length);
    numbers.push(refs.length);
    refs.forEach((id, at) =>
      numbers.push(id, positions[at]?.[0] ?? NaN, positions[at]?.[1] ?? NaN),
    );
  }
  const start = addTo(file, bytesOf(new Float64Array(numbers)));
  for (const [index, offset] of offsets) starts[index] = start + offset;
}

/** Those of the ways that the extracts have. */
export function readMembers(members: MemberWays, ids: number[]): PlacedWay[] {
  const starts = ids
    .map((id) => members.starts[memberIndex(members, id) ?? -1] ?? -1)
    .filter((start) => start >= 0);
  if (starts.length === 0) return [];
  return withFile(members.file.path, 'r', (file) =>
    starts.map((start) => {
      const count = new Float64Array(readAt(file, start, 8).buffer)[0] as number;
      const numbers = new Float64Array(readAt(file, start + 8, 24 * count).buffer);
      const way: PlacedWay = { refs: [], positions: [] };
      for (let at = 0; at < numbers.length; at += 3) {
        const lon = numbers[at + 1] as number;
        way.refs.push(numbers[at] as number);
        way.positions.push(Number.isNaN(lon) ? undefined : [lon, numbers[at + 2] as number]);
      }
      return way;
    }),
  );
}
