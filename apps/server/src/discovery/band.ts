import { OPEN_BIT } from '@breakfast/contract';
import type { IndexedVenue } from './indexed-venue';
import { pointInSpace } from './sphere';

/** The venues of one strip of latitude from west to east, with what a search reads in typed arrays. */
export class Band {
  readonly points: Float64Array;
  readonly traits: Int32Array;
  readonly tiers: Int32Array;
  readonly letterPairs: Int32Array;
  private readonly lons: Float64Array;
  private minute = NaN;

  constructor(private readonly venues: IndexedVenue[]) {
    venues.sort((a, b) => a.lon - b.lon);
    this.points = new Float64Array(venues.length * 3);
    this.traits = new Int32Array(venues.length);
    this.tiers = new Int32Array(venues.length);
    this.letterPairs = new Int32Array(venues.length);
    this.lons = new Float64Array(venues.length);
    venues.forEach((venue, at) => {
      this.points.set(pointInSpace(venue), at * 3);
      this.tiers[at] = venue.tier;
      this.letterPairs[at] = venue.letterPairs;
      this.lons[at] = venue.lon;
    });
  }

  remaining(): IndexedVenue[] {
    return this.venues.filter((venue) => !venue.replaced);
  }

  venueAt(at: number): IndexedVenue {
    return this.venues[at] as IndexedVenue;
  }

  /** Brings `traits` to this minute, which decides who is open. */
  setClock(minute: number): void {
    if (this.minute === minute) return;
    this.venues.forEach(({ traits, schedule }, at) => {
      this.traits[at] = schedule.isOpen(minute) ? traits | OPEN_BIT : traits;
    });
    this.minute = minute;
  }

  countWestOf(lon: number): number {
    let [low, high] = [0, this.lons.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.lons[middle] ?? 0) < lon) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
