import { MINUTE_MS, TRAIT_COUNT } from '@breakfast/contract';
import { lowestBit } from './bits';
import type { IndexedVenue } from './indexed-venue';
import { letterPairs, PAIR_KINDS } from './letter-pairs';
import { DOUBT_KM, pointInSpace } from './sphere';

/** A block is 32 neighbouring venues, so that one integer names any set of them. */
export const BLOCK_SIZE = 32;

/** For each block, one set of its venues for each kind that `kindsOf` can give. */
function setsOf(
  venues: IndexedVenue[],
  kinds: number,
  kindsOf: (venue: IndexedVenue) => Iterable<number>,
): Int32Array {
  const sets = new Int32Array(Math.ceil(venues.length / BLOCK_SIZE) * kinds);
  venues.forEach((venue, at) => {
    for (const kind of kindsOf(venue)) {
      const slot = Math.floor(at / BLOCK_SIZE) * kinds + kind;
      sets[slot] = (sets[slot] ?? 0) | (1 << (at % BLOCK_SIZE));
    }
  });
  return sets;
}

function traitsOf({ traits }: IndexedVenue): number[] {
  const positions: number[] = [];
  for (let bits = traits; bits !== 0; bits &= bits - 1) positions.push(lowestBit(bits));
  return positions;
}

const [OPEN, UNKNOWN] = [[0], [1]];

/** The venues of one strip of latitude from west to east, with what a search reads in typed arrays. */
export class Band {
  readonly venues: IndexedVenue[];
  /** Each venue's x, y and z. */
  readonly points: Float64Array;
  readonly traits: Int32Array;
  readonly ratingTiers: Int32Array;
  /** The lowest rating tier in each block. */
  readonly bestTiers: Int32Array;
  /** For each block and trait, the venues that have it. */
  readonly traitSets: Int32Array;
  /** For each block, the venues that have dishes. */
  readonly menuSets: Int32Array;
  /** The x, y and z of each block's centre, and the radius of a ball that holds its venues. */
  readonly centres: Float64Array;
  readonly spreads: Float64Array;
  private readonly lons: Float64Array;
  private pairSets: Int32Array | undefined;
  private clock: { minute: number; sets: Int32Array } | undefined;

  constructor(members: Iterable<IndexedVenue>) {
    const venues = (this.venues = [...members].sort((a, b) => a.lon - b.lon));
    const blocks = Math.ceil(venues.length / BLOCK_SIZE);
    this.points = new Float64Array(venues.length * 3);
    this.traits = new Int32Array(venues.map(({ traits }) => traits));
    this.ratingTiers = new Int32Array(venues.map(({ ratingTier }) => ratingTier));
    this.lons = new Float64Array(venues.map(({ lon }) => lon));
    this.traitSets = setsOf(venues, TRAIT_COUNT, traitsOf);
    this.menuSets = setsOf(venues, 1, ({ menu }) => (menu.length > 0 ? [0] : []));
    this.bestTiers = new Int32Array(blocks);
    this.centres = new Float64Array(blocks * 3);
    this.spreads = new Float64Array(blocks);
    for (let block = 0; block < blocks; block++) this.placeBlock(block);
  }

  venueAt(at: number): IndexedVenue {
    return this.venues[at] as IndexedVenue;
  }

  /** For each block, the venues that are open in this minute, and then those whose hours are unknown. */
  clockSets(now: number): Int32Array {
    const minute = Math.floor(now / MINUTE_MS);
    if (this.clock?.minute !== minute) {
      const sets = setsOf(this.venues, 2, ({ timetable }) => {
        const isOpen = timetable.isOpenNow(now);
        return isOpen === null ? UNKNOWN : isOpen ? OPEN : [];
      });
      this.clock = { minute, sets };
    }
    return this.clock.sets;
  }

  /** The block's venues whose names may hold all the letter pairs. Indexed at the first search by name. */
  withPairs(block: number, pairs: number[]): number {
    this.pairSets ??= setsOf(this.venues, PAIR_KINDS, ({ nameKey }) => letterPairs(nameKey));
    let venues = -1;
    for (const pair of pairs) venues &= this.pairSets[block * PAIR_KINDS + pair] ?? 0;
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

  private placeBlock(block: number): void {
    const first = block * BLOCK_SIZE;
    const points = this.venues.slice(first, first + BLOCK_SIZE).map(pointInSpace);
    const [x = 0, y = 0, z = 0] = [0, 1, 2].map(
      (axis) => points.reduce((sum, point) => sum + (point[axis] ?? 0), 0) / points.length,
    );
    const distances = points.map((point) => Math.hypot(point[0] - x, point[1] - y, point[2] - z));
    points.forEach((point, index) => this.points.set(point, (first + index) * 3));
    this.centres.set([x, y, z], block * 3);
    this.bestTiers[block] = Math.min(...this.ratingTiers.subarray(first, first + BLOCK_SIZE));
    this.spreads[block] = Math.max(...distances) + DOUBT_KM;
  }
}
