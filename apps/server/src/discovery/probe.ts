import { countBits, type Criteria } from '@breakfast/contract';
import { OPEN, UNKNOWN, type Band } from './band';
import { between, bitPositions, BLOCK_SIZE, lowestBit, type BlockSets } from './block-sets';
import { chordOfArc, DOUBT_KM, pointInSpace } from './sphere';
import { TextProbe } from './text-probe';
import type { Stretch } from './venue-index';

/** `matches` has a bit for each of the block's venues. None of them is nearer than `leastKm`. */
type BlockVisitor = (band: Band, block: number, matches: number, leastKm: number) => void;

/**
 * Narrows a band's venues, a block at a time, to those that the criteria may accept, and lets the criteria
 * judge them. It knows no filter: only that a match has certain traits, letters, whereabouts and hours.
 */
export class Probe {
  /** How many of the venues scanned so far were admitted and have unknown hours at the time asked for. */
  unknownHours = 0;
  readonly text: TextProbe | null;
  private readonly x: number;
  private readonly y: number;
  private readonly z: number;
  private readonly radiusChord: number;
  private readonly traits: number[];

  constructor(private readonly criteria: Criteria) {
    [this.x, this.y, this.z] = pointInSpace(criteria.filters);
    this.radiusChord = chordOfArc(criteria.filters.radius);
    this.traits = bitPositions(criteria.traits);
    this.text = criteria.words && new TextProbe(criteria, criteria.words);
  }

  /** Calls `visit` for each block that holds a match. */
  scan({ band, start, end }: Stretch, visit: BlockVisitor): void {
    const times = this.criteria.asksTime ? band.timeSets(this.criteria) : null;
    for (let block = Math.floor(start / BLOCK_SIZE); block * BLOCK_SIZE < end; block++) {
      let venues = band.traitSets.havingAll(block, this.traits, between(block, start, end));
      if (venues !== 0 && this.text !== null) venues = this.text.fitting(band, block, venues);
      if (venues === 0) continue;

      const toCentre = this.chordKm(band.centres, block);
      const spread = band.spreads[block] ?? 0;
      if (toCentre - spread > this.radiusChord) continue;
      if (toCentre + spread >= this.radiusChord) venues = this.withinRadius(band, block, venues);
      if (times !== null) venues = this.openInTime(times, block, venues);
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

  private withinRadius(band: Band, block: number, venues: number): number {
    let within = 0;
    for (let bits = venues; bits !== 0; bits &= bits - 1) {
      const at = block * BLOCK_SIZE + lowestBit(bits);
      const beyond = this.chordKm(band.points, at) - this.radiusChord;
      if (beyond > DOUBT_KM) continue;
      if (beyond < -DOUBT_KM || this.criteria.reaches(band.venueAt(at))) within |= bits & -bits;
    }
    return within;
  }

  private openInTime(times: BlockSets, block: number, venues: number): number {
    const open = venues & times.having(block, OPEN);
    const unknown = venues & times.having(block, UNKNOWN);
    this.unknownHours += countBits(unknown);
    return this.criteria.filters.unknownHours ? open | unknown : open;
  }
}
