import { LIMITS } from '../limits';
import type { Loosening } from '../schemas/discovery';
import { CATEGORIES, FEATURES } from '../tags';
import { DEDICATED_BITS, NAME_BIT, OPEN_BIT, tagBits } from './traits';

type Droppable = Extract<Loosening, { drop: string }>['drop'];

// Among changes that find equally many, a diet is the last to be given up.
const DROPS: readonly (readonly [Droppable, number])[] = [
  ['q', NAME_BIT],
  ['openNow', OPEN_BIT],
  ...FEATURES.map((tag) => [tag, tagBits([tag])] as const),
  ['dedicated', DEDICATED_BITS],
  ...CATEGORIES.map((tag) => [tag, tagBits([tag])] as const),
];

/** Gathers the single changes that would let a search with no match find something. */
export class NearMisses {
  /** The smallest whole radius that has a match so far. Venues beyond it change nothing. */
  reachKm: number = LIMITS.radiusKm.max;
  private withinReach = 0;
  private readonly countsByUnmet = new Map<number, number>();

  /** A venue within the radius that fails some of the filters. */
  addUnmet(unmet: number): void {
    this.countsByUnmet.set(unmet, (this.countsByUnmet.get(unmet) ?? 0) + 1);
  }

  /** A venue beyond the radius that meets every filter. */
  addFarther(km: number): void {
    if (km > this.reachKm) return;
    if (Math.ceil(km) < this.reachKm) this.withinReach = 0;
    this.reachKm = Math.ceil(km);
    this.withinReach++;
  }

  /** Most results first. */
  loosenings(): Loosening[] {
    const drops = DROPS.map(([drop, bits]) => {
      let total = 0;
      for (const [unmet, count] of this.countsByUnmet) if ((unmet & ~bits) === 0) total += count;
      return { drop, total };
    });
    return [{ radius: this.reachKm, total: this.withinReach }, ...drops]
      .filter(({ total }) => total > 0)
      .sort((a, b) => b.total - a.total);
  }
}
