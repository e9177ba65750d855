import { countBits, COUNTED_TRAITS, TRAIT_COUNT, type Criteria } from '@breakfast/contract';
import { BLOCK_SIZE, type Band } from './band';
import { lowestBit } from './bits';
import { requiredPairs } from './letter-pairs';
import { chordOfArc, DOUBT_KM, pointInSpace } from './sphere';
import type { Stretch } from './venue-index';

/** `matches` has a bit for each of the block's venues. None of them is nearer than `leastKm`. */
type BlockVisitor = (band: Band, block: number, matches: number, leastKm: number) => void;

/**
 * Narrows a band's venues, a block at a time, to those that the criteria may accept, and lets the criteria
 * judge them. It knows no filter: only that a match has certain traits, letters and whereabouts.
 */
export class Probe {
  /** How many of the venues scanned so far were admitted and have unknown hours at the time asked for. */
  unknownHours = 0;
  /** For each trait, the venues of the block being visited that its facet leaves out. */
  readonly uncounted = new Int32Array(COUNTED_TRAITS);
  private readonly x: number;
  private readonly y: number;
  private readonly z: number;
  private readonly radiusChord: number;
  private readonly pairs: number[] | null;

  constructor(private readonly criteria: Criteria) {
    [this.x, this.y, this.z] = pointInSpace(criteria.filters);
    this.radiusChord = chordOfArc(criteria.filters.radius);
    this.pairs = criteria.words && requiredPairs(criteria.words);
  }

  /** Calls `visit` for each block that holds a match. */
  scan({ band, start, end }: Stretch, visit: BlockVisitor): void {
    const { criteria, pairs } = this;
    for (let block = Math.floor(start / BLOCK_SIZE); block * BLOCK_SIZE < end; block++) {
      const first = block * BLOCK_SIZE;
      let venues =
        (-1 << Math.max(0, start - first)) & (-1 >>> Math.max(0, first + BLOCK_SIZE - end));
      for (let bits = criteria.traits; bits !== 0; bits &= bits - 1) {
        venues &= band.traitSets[block * TRAIT_COUNT + lowestBit(bits)] ?? 0;
      }
      if (pairs !== null) venues &= band.withPairs(block, pairs) | (band.menuSets[block] ?? 0);
      if (venues === 0) continue;

      const toCentre = this.chordKm(band.centres, block);
      const spread = band.spreads[block] ?? 0;
      if (toCentre - spread > this.radiusChord) continue;
      if (toCentre + spread >= this.radiusChord) venues = this.withinRadius(band, first, venues);
      if (pairs !== null) venues = this.fittingText(band, first, venues);
      if (criteria.asksTime) venues = this.openInTime(band, block, venues);
      if (venues !== 0) visit(band, block, venues, Math.max(0, toCentre - spread));
    }
  }

  /** Straight through the Earth: it orders venues as the distance does, at a fraction of the cost. */
  chordKm(points: Float64Array, at: number): number {
    const x = (points[at * 3] ?? 0) - this.x;
    const y = (points[at * 3 + 1] ?? 0) - this.y;
    const z = (points[at * 3 + 2] ?? 0) - this.z;
    return Math.sqrt(x * x + y * y + z * z);
  }

  private withinRadius(band: Band, first: number, venues: number): number {
    let within = 0;
    for (let bits = venues; bits !== 0; bits &= bits - 1) {
      const at = first + lowestBit(bits);
      const beyond = this.chordKm(band.points, at) - this.radiusChord;
      if (beyond > DOUBT_KM) continue;
      if (beyond < -DOUBT_KM || this.criteria.reaches(band.venueAt(at))) within |= bits & -bits;
    }
    return within;
  }

  private fittingText(band: Band, first: number, venues: number): number {
    const uncounted = this.uncounted.fill(0);
    let fitting = 0;
    for (let bits = venues; bits !== 0; bits &= bits - 1) {
      const beyond = this.criteria.dietsBeyondText(band.venueAt(first + lowestBit(bits)));
      if (beyond === null) continue;
      fitting |= bits & -bits;
      for (let diets = beyond; diets !== 0; diets &= diets - 1) {
        uncounted[lowestBit(diets)] = (uncounted[lowestBit(diets)] ?? 0) | (bits & -bits);
      }
    }
    return fitting;
  }

  private openInTime(band: Band, block: number, venues: number): number {
    const { criteria } = this;
    let [open, unknown] = [0, 0];
    if (criteria.filters.openNow) {
      const sets = band.clockSets(criteria.now);
      open = venues & (sets[block * 2] ?? 0);
      unknown = venues & (sets[block * 2 + 1] ?? 0);
    } else {
      for (let bits = venues; bits !== 0; bits &= bits - 1) {
        const isOpen = criteria.isOpen(
          band.venueAt(block * BLOCK_SIZE + lowestBit(bits)).timetable,
        );
        if (isOpen === null) unknown |= bits & -bits;
        else if (isOpen) open |= bits & -bits;
      }
    }
    this.unknownHours += countBits(unknown);
    return criteria.filters.unknownHours ? open | unknown : open;
  }
}
