const EMPTY = -1;

/** Numbers distinct positions. A position has 63 bits, so a Map would need a string for each. */
export class PointSet {
  private readonly slots: Int32Array;
  private readonly all: Int32Array;
  size = 0;

  constructor(capacity: number) {
    this.slots = new Int32Array(2 ** Math.ceil(Math.log2(2 * capacity + 1))).fill(EMPTY);
    this.all = new Int32Array(2 * capacity);
  }

  get points(): Int32Array {
    return this.all.slice(0, 2 * this.size);
  }

  /** Its number, which is new if the position is. */
  add(x: number, y: number): number {
    const slot = this.slotOf(x, y);
    if (this.slots[slot] === EMPTY) {
      this.all[2 * this.size] = x;
      this.all[2 * this.size + 1] = y;
      this.slots[slot] = this.size++;
    }
    return this.slots[slot] as number;
  }

  find(x: number, y: number): number | undefined {
    const id = this.slots[this.slotOf(x, y)];
    return id === EMPTY ? undefined : id;
  }

  private slotOf(x: number, y: number): number {
    const { slots, all } = this;
    const mask = slots.length - 1;
    const hash = Math.imul(Math.imul(x, 0x9e3779b1) ^ y, 0x85ebca6b);
    for (let slot = (hash ^ (hash >>> 15)) & mask; ; slot = (slot + 1) & mask) {
      const id = slots[slot] as number;
      if (id === EMPTY || (all[2 * id] === x && all[2 * id + 1] === y)) return slot;
    }
  }
}
