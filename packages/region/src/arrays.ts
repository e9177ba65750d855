/** Reads an index that the caller knows to be in range. */
export function item<Item>(items: ArrayLike<Item>, index: number): Item {
  return items[index] as Item;
}

/** The first index at which `isBefore` fails, in a range that is sorted by it. */
export function lowerBound(length: number, isBefore: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function append<Key, Item>(groups: Map<Key, Item[]>, key: Key, added: Item): void {
  const group = groups.get(key);
  if (group) group.push(added);
  else groups.set(key, [added]);
}

export function remembered<Key, Value>(
  known: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  make: () => Value,
): Value {
  let value = known.get(key);
  if (value === undefined) known.set(key, (value = make()));
  return value;
}

export function leastBy<Item>(
  items: Iterable<Item>,
  measure: (candidate: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let least = Infinity;
  for (const candidate of items) {
    const measured = measure(candidate);
    if (measured < least) [best, least] = [candidate, measured];
  }
  return best;
}

export function mostCommon<Item>(items: Iterable<Item>): Item | undefined {
  const counts = new Map<Item, number>();
  for (const counted of items) counts.set(counted, (counts.get(counted) ?? 0) + 1);
  return leastBy(counts, ([, count]) => -count)?.[0];
}
