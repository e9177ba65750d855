import { OPEN_BIT } from '@breakfast/contract';
import { lowestBit } from './bits';
import type { IndexedVenue } from './indexed-venue';
import { DOUBT_KM, pointInSpace } from './sphere';

/** A block is 32 neighbouring venues, so that one integer names any set of them. */
export const BLOCK_SIZE = 32;
export const TRAIT_COUNT = lowestBit(OPEN_BIT) + 1;

/** The venues of one strip of latitude from west to east, with what a search reads in typed arrays. */
export class Band {
  /** Each venue's x, y and z. */
  readonly points: Float64Array;
  readonly traits: Int32Array;
  readonly tiers: Int32Array;
  readonly letterPairs: Int32Array;
  /** For each block and trait, the venues that have it. */
  readonly traitSets: Int32Array;
  /** The x, y and z of each block's centre, and the radius of a ball that holds its venues. */
  readonly centres: Float64Array;
  readonly spreads: Float64Array;
  private readonly lons: Float64Array;
  private minute = NaN;

  constructor(private readonly venues: IndexedVenue[]) {
    venues.sort((a, b) => a.lon - b.lon);
    const blocks = Math.ceil(venues.length / BLOCK_SIZE);
    this.points = new Float64Array(venues.length * 3);
    this.traits = new Int32Array(venues.length);
    this.tiers = new Int32Array(venues.length);
    this.letterPairs = new Int32Array(venues.length);
    this.lons = new Float64Array(venues.length);
    this.traitSets = new Int32Array(blocks * TRAIT_COUNT);
    this.centres = new Float64Array(blocks * 3);
    this.spreads = new Float64Array(blocks);
    venues.forEach((venue, at) => {
      this.tiers[at] = venue.tier;
      this.letterPairs[at] = venue.letterPairs;
      this.lons[at] = venue.lon;
    });
    for (let block = 0; block < blocks; block++) this.placeBlock(block);
  }

  remaining(): IndexedVenue[] {
    return this.venues.filter((venue) => !venue.replaced);
  }

  venueAt(at: number): IndexedVenue {
    return this.venues[at] as IndexedVenue;
  }

  /** Brings the traits to this minute, which decides who is open. */
  setClock(minute: number): void {
    if (this.minute === minute) return;
    this.traitSets.fill(0);
    this.venues.forEach(({ traits, schedule }, at) => {
      let bits = (this.traits[at] = schedule.isOpen(minute) ? traits | OPEN_BIT : traits);
      for (; bits !== 0; bits &= bits - 1) {
        const slot = Math.floor(at / BLOCK_SIZE) * TRAIT_COUNT + lowestBit(bits);
        this.traitSets[slot] = (this.traitSets[slot] ?? 0) | (1 << (at % BLOCK_SIZE));
      }
    });
    this.minute = minute;
  }

  countWestOf(lon: number): number {
    let low = 0;
    for (let high = this.lons.length; low < high;) {
      const middle = (low + high) >>> 1;
      if ((this.lons[middle] ?? 0) < lon) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private placeBlock(block: number): void {
    const first = block * BLOCK_SIZE;
    const points = this.venues.slice(first, first + BLOCK_SIZE).map(pointInSpace);
    const [x = 0, y = 0, z = 0] = [0, 1, 2].map(
      (axis) => points.reduce((sum, point) => sum + (point[axis] ?? 0), 0) / points.length,
    );
    const distances = points.map((point) => Math.hypot(point[0] - x, point[1] - y, point[2] - z));
    points.forEach((point, index) => this.points.set(point, (first + index) * 3));
    this.centres.set([x, y, z], block * 3);
    this.spreads[block] = Math.max(...distances) + DOUBT_KM;
  }
}
