import { OPEN_BIT } from '@breakfast/contract';
import { lowestBit } from './bits';
import type { IndexedVenue } from './indexed-venue';
import { letterPairs, PAIR_KINDS } from './letter-pairs';
import { DOUBT_KM, pointInSpace } from './sphere';

/** A block is 32 neighbouring venues, so that one integer names any set of them. */
export const BLOCK_SIZE = 32;
export const TRAIT_COUNT = lowestBit(OPEN_BIT) + 1;

/** `sets` holds, for each block, one set of its venues for each of `kinds`. */
function addToSet(sets: Int32Array, kinds: number, kind: number, at: number): void {
  const slot = Math.floor(at / BLOCK_SIZE) * kinds + kind;
  sets[slot] = (sets[slot] ?? 0) | (1 << (at % BLOCK_SIZE));
}

/** The venues of one strip of latitude from west to east, with what a search reads in typed arrays. */
export class Band {
  /** Each venue's x, y and z. */
  readonly points: Float64Array;
  readonly traits: Int32Array;
  readonly tiers: Int32Array;
  /** The lowest tier in each block. */
  readonly bestTiers: Int32Array;
  /** For each block and trait, the venues that have it. */
  readonly traitSets: Int32Array;
  /** The x, y and z of each block's centre, and the radius of a ball that holds its venues. */
  readonly centres: Float64Array;
  readonly spreads: Float64Array;
  private readonly lons: Float64Array;
  private pairSets: Int32Array | undefined;
  private minute = NaN;

  constructor(private readonly venues: IndexedVenue[]) {
    venues.sort((a, b) => a.lon - b.lon);
    const blocks = Math.ceil(venues.length / BLOCK_SIZE);
    this.points = new Float64Array(venues.length * 3);
    this.traits = new Int32Array(venues.length);
    this.tiers = new Int32Array(venues.length);
    this.bestTiers = new Int32Array(blocks);
    this.lons = new Float64Array(venues.length);
    this.traitSets = new Int32Array(blocks * TRAIT_COUNT);
    this.centres = new Float64Array(blocks * 3);
    this.spreads = new Float64Array(blocks);
    venues.forEach((venue, at) => {
      this.tiers[at] = venue.tier;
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
        addToSet(this.traitSets, TRAIT_COUNT, lowestBit(bits), at);
      }
    });
    this.minute = minute;
  }

  /** The block's venues whose names may hold all the letter pairs. Indexed at the first search by name. */
  withPairs(block: number, pairs: number[]): number {
    const sets = (this.pairSets ??= this.indexNames());
    let venues = -1;
    for (const pair of pairs) venues &= sets[block * PAIR_KINDS + pair] ?? 0;
    return venues;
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

  private indexNames(): Int32Array {
    const sets = new Int32Array(this.spreads.length * PAIR_KINDS);
    this.venues.forEach(({ nameKey }, at) => {
      for (const pair of letterPairs(nameKey)) addToSet(sets, PAIR_KINDS, pair, at);
    });
    return sets;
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
    this.bestTiers[block] = Math.min(...this.tiers.subarray(first, first + BLOCK_SIZE));
    this.spreads[block] = Math.max(...distances) + DOUBT_KM;
  }
}
