import { item } from './arrays';

/** Numbers from 0 up, each in a group of its own until groups are joined. */
export class Groups {
  private readonly parents: Uint32Array;

  constructor(size: number) {
    this.parents = new Uint32Array(size).map((_, member) => member);
  }

  /** The member that stands for the group. */
  of(member: number): number {
    const { parents } = this;
    let root = member;
    while (parents[root] !== root) root = parents[root] = item(parents, item(parents, root));
    return root;
  }

  join(one: number, other: number): void {
    this.parents[this.of(one)] = this.of(other);
  }
}
