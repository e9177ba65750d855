import { MINUTE_MS, TRAIT_COUNT, type Criteria, type Timetable } from '@breakfast/contract';
import { BandTexts } from './band-texts';
import { bitPositions, BLOCK_SIZE, BlockSets } from './block-sets';
import type { IndexedVenue } from './indexed-venue';
import { DOUBT_KM, pointInSpace } from './sphere';

/** The kinds of `clockSets`. */
export const OPEN = 0;
export const UNKNOWN = 1;

// The kept times then take memory in proportion to the venues, whatever is asked.
const VENUES_PER_KEPT_TIME = 4;

/** The venues of one strip of latitude from west to east, with what a search reads in typed arrays. */
export class Band {
  private readonly venues: IndexedVenue[];
  /** Each venue's x, y and z. */
  readonly points: Float64Array;
  readonly traits: Int32Array;
  readonly ratingTiers: Int32Array;
  /** The lowest rating tier in each block. */
  readonly bestTiers: Int32Array;
  readonly traitSets: BlockSets;
  /** The x, y and z of each block's centre, and the radius of a ball that holds its venues. */
  readonly centres: Float64Array;
  readonly spreads: Float64Array;
  private readonly lons: Float64Array;
  private indexedTexts: BandTexts | undefined;
  private readonly chosenTimes = new Map<string, BlockSets>();
  private clock: { minute: number; sets: BlockSets } | undefined;

  constructor(members: Iterable<IndexedVenue>) {
    const venues = (this.venues = [...members].sort((a, b) => a.lon - b.lon));
    const blocks = Math.ceil(venues.length / BLOCK_SIZE);
    this.points = new Float64Array(venues.length * 3);
    this.traits = new Int32Array(venues.map(({ traits }) => traits));
    this.ratingTiers = new Int32Array(venues.map(({ ratingTier }) => ratingTier));
    this.lons = new Float64Array(venues.map(({ lon }) => lon));
    this.traitSets = BlockSets.of(venues, TRAIT_COUNT, ({ traits }) => bitPositions(traits));
    this.bestTiers = new Int32Array(blocks);
    this.centres = new Float64Array(blocks * 3);
    this.spreads = new Float64Array(blocks);
    for (let block = 0; block < blocks; block++) this.placeBlock(block);
  }

  venueAt(at: number): IndexedVenue {
    return this.venues[at] as IndexedVenue;
  }

  /** The venues that are open in this minute, and those whose hours are unknown. */
  clockSets(now: number): BlockSets {
    const minute = Math.floor(now / MINUTE_MS);
    if (this.clock?.minute !== minute) {
      this.clock = { minute, sets: this.judgeHours((timetable) => timetable.isOpenNow(now)) };
    }
    return this.clock.sets;
  }

  /** The same for the time that a search asks about. Many ask about the same few, so the latest are kept. */
  timeSets(criteria: Criteria): BlockSets {
    const { openAt } = criteria.filters;
    if (openAt === null) return this.clockSets(criteria.now);
    const known = this.chosenTimes.get(openAt);
    if (known) return known;
    if (this.chosenTimes.size * VENUES_PER_KEPT_TIME >= this.venues.length) {
      const [oldest = ''] = this.chosenTimes.keys();
      this.chosenTimes.delete(oldest);
    }
    const sets = this.judgeHours((timetable) => criteria.isOpen(timetable));
    this.chosenTimes.set(openAt, sets);
    return sets;
  }

  /** Indexed at the first search for a text. */
  get texts(): BandTexts {
    return (this.indexedTexts ??= new BandTexts(this.venues));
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

  private judgeHours(isOpen: (timetable: Timetable) => boolean | null): BlockSets {
    return BlockSets.of(this.venues, 2, ({ timetable }) => {
      const state = isOpen(timetable);
      return state === null ? [UNKNOWN] : state ? [OPEN] : [];
    });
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
