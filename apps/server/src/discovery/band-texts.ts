import type { MenuItem } from '@breakfast/contract';
import type { BlockSets } from './block-sets';
import type { IndexedVenue } from './indexed-venue';
import { indexRuns } from './letter-runs';

/** The names of a band's venues and of their dishes, by the runs of letters in them. */
export class BandTexts {
  readonly nameKeys: string[];
  readonly names: BlockSets;
  readonly dishNames: BlockSets;
  /** In the order of their venues. */
  readonly dishes: MenuItem[];
  /** The place in the band of each dish's venue. */
  readonly servedAt: Int32Array;
  /** Where each venue's dishes begin, and after them where the last one's end. */
  readonly firstDishes: Int32Array;

  constructor(venues: IndexedVenue[]) {
    this.nameKeys = venues.map(({ nameKey }) => nameKey);
    this.names = indexRuns(this.nameKeys);
    this.dishes = venues.flatMap(({ menu }) => menu);
    this.dishNames = indexRuns(this.dishes.map(({ key }) => key));
    this.servedAt = new Int32Array(this.dishes.length);
    this.firstDishes = new Int32Array(venues.length + 1);
    let count = 0;
    venues.forEach(({ menu }, at) => {
      this.servedAt.fill(at, count, count + menu.length);
      this.firstDishes[at + 1] = count += menu.length;
    });
  }
}
