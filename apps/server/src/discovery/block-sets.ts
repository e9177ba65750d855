/** A block is 32 neighbouring items, so that one integer names any set of them. */
export const BLOCK_SIZE = 32;

/** The position of the lowest bit that is set. */
export function lowestBit(bits: number): number {
  return 31 - Math.clz32(bits & -bits);
}

export function bitPositions(bits: number): number[] {
  const positions: number[] = [];
  for (let rest = bits; rest !== 0; rest &= rest - 1) positions.push(lowestBit(rest));
  return positions;
}

/** The block's items from `start` up to but not including `end`. */
export function between(block: number, start: number, end: number): number {
  const first = block * BLOCK_SIZE;
  return (-1 << Math.max(0, start - first)) & (-1 >>> Math.max(0, first + BLOCK_SIZE - end));
}

/** An inverted index: for each block and each kind of thing that an item may have, the items that have it. */
export class BlockSets {
  private constructor(
    private readonly sets: Int32Array,
    private readonly blocks: number,
  ) {}

  static of<Item>(
    items: readonly Item[],
    kinds: number,
    kindsOf: (item: Item) => number[],
  ): BlockSets {
    const blocks = Math.ceil(items.length / BLOCK_SIZE);
    const sets = new Int32Array(kinds * blocks);
    items.forEach((item, at) => {
      for (const kind of kindsOf(item)) {
        const slot = kind * blocks + Math.floor(at / BLOCK_SIZE);
        sets[slot] = (sets[slot] ?? 0) | (1 << (at % BLOCK_SIZE));
      }
    });
    return new BlockSets(sets, blocks);
  }

  having(block: number, kind: number): number {
    return this.sets[kind * this.blocks + block] ?? 0;
  }

  /** Those of `items` that have every kind. */
  havingAll(block: number, kinds: number[], items: number): number {
    let left = items;
    for (let at = 0; at < kinds.length; at++) left &= this.having(block, kinds[at] ?? 0);
    return left;
  }
}
