import { item, lowerBound } from '../arrays';
import type { Position } from '../map-object';

/** Node positions by id, in plain arrays of numbers: a city has millions. */
export class NodeStore {
  private ids: number[] = [];
  private lons: number[] = [];
  private lats: number[] = [];
  private used: boolean[] = [];
  private isSorted = true;

  get size(): number {
    return this.ids.length;
  }

  /** How many have no tags and were never asked for. */
  get unused(): number {
    return this.used.reduce((count, isUsed) => count + (isUsed ? 0 : 1), 0);
  }

  add(id: number, [lon, lat]: Position, isTagged: boolean): void {
    if (id < (this.ids.at(-1) ?? id)) this.isSorted = false;
    this.ids.push(id);
    this.lons.push(lon);
    this.lats.push(lat);
    this.used.push(isTagged);
  }

  find(id: number): Position | undefined {
    if (!this.isSorted) this.sort();
    const { ids } = this;
    const index = lowerBound(ids.length, (middle) => item(ids, middle) < id);
    if (ids[index] !== id) return undefined;
    this.used[index] = true;
    return [item(this.lons, index), item(this.lats, index)];
  }

  private sort(): void {
    const order = [...this.ids.keys()].sort((a, b) => item(this.ids, a) - item(this.ids, b));
    const ordered = <Value>(values: Value[]): Value[] => order.map((index) => item(values, index));
    this.ids = ordered(this.ids);
    this.lons = ordered(this.lons);
    this.lats = ordered(this.lats);
    this.used = ordered(this.used);
    this.isSorted = true;
  }
}
