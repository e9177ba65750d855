import {
  distanceKm,
  NAME_BIT,
  nameSpellings,
  nameTest,
  traitBits,
  unmetBits,
  type VenueFilters,
} from '@breakfast/contract';
import { BLOCK_SIZE, TRAIT_COUNT, type Band } from './band';
import { lowestBit } from './bits';
import { letterPairs } from './letter-pairs';
import { chordOfArc, DOUBT_KM, pointInSpace } from './sphere';
import type { Stretch } from './venue-index';

/** `matches` has a bit for each of the block's venues. None of them is nearer than `leastKm`. */
type BlockVisitor = (band: Band, block: number, matches: number, leastKm: number) => void;

/** One search's filters, in the form that tests a band's venues quickest. */
export class Probe {
  private readonly x: number;
  private readonly y: number;
  private readonly z: number;
  private readonly radiusChord: number;
  private readonly wanted: number;
  private readonly fitsName: ((key: string) => boolean) | null;
  private readonly wantedPairs: number[];

  constructor(private readonly filters: VenueFilters) {
    [this.x, this.y, this.z] = pointInSpace(filters);
    this.radiusChord = chordOfArc(filters.radius);
    this.wanted = traitBits(filters);
    const { q } = filters;
    this.fitsName = q === null ? null : nameTest(q);
    const [pairs = [], ...others] = q === null ? [] : nameSpellings(q).map(letterPairs);
    this.wantedPairs = pairs.filter((pair) => others.every((other) => other.includes(pair)));
  }

  /** Calls `visit` for each block that holds a match. */
  scan({ band, start, end }: Stretch, visit: BlockVisitor): void {
    for (let block = Math.floor(start / BLOCK_SIZE); block * BLOCK_SIZE < end; block++) {
      const first = block * BLOCK_SIZE;
      let matches =
        (-1 << Math.max(0, start - first)) & (-1 >>> Math.max(0, first + BLOCK_SIZE - end));
      for (let bits = this.wanted; bits !== 0; bits &= bits - 1) {
        matches &= band.traitSets[block * TRAIT_COUNT + lowestBit(bits)] ?? 0;
      }
      if (this.fitsName !== null) matches &= band.withPairs(block, this.wantedPairs);
      if (matches === 0) continue;
      const toCentre = this.chordKm(band.centres, block);
      const spread = band.spreads[block] ?? 0;
      if (toCentre - spread > this.radiusChord) continue;
      const isAllInside = toCentre + spread < this.radiusChord;
      if (!isAllInside || this.fitsName !== null) matches = this.oneByOne(band, first, matches);
      if (matches !== 0) visit(band, block, matches, Math.max(0, toCentre - spread));
    }
  }

  meetsFilters(band: Band, at: number): boolean {
    return unmetBits(this.wanted, band.traits[at] ?? 0) === 0 && this.hasName(band, at);
  }

  unmet(band: Band, at: number): number {
    return unmetBits(this.wanted, band.traits[at] ?? 0) | (this.hasName(band, at) ? 0 : NAME_BIT);
  }

  /** Straight through the Earth: it orders venues as the distance does, at a fraction of the cost. */
  chordKm(points: Float64Array, at: number): number {
    const x = (points[at * 3] ?? 0) - this.x;
    const y = (points[at * 3 + 1] ?? 0) - this.y;
    const z = (points[at * 3 + 2] ?? 0) - this.z;
    return Math.sqrt(x * x + y * y + z * z);
  }

  isWithinRadius(band: Band, at: number, chordKm: number): boolean {
    if (Math.abs(chordKm - this.radiusChord) > DOUBT_KM) return chordKm < this.radiusChord;
    return distanceKm(this.filters, band.venueAt(at)) <= this.filters.radius;
  }

  private oneByOne(band: Band, first: number, candidates: number): number {
    let matches = 0;
    for (let bits = candidates; bits !== 0; bits &= bits - 1) {
      const at = first + lowestBit(bits);
      if (!this.isWithinRadius(band, at, this.chordKm(band.points, at))) continue;
      if (this.fitsName?.(band.venueAt(at).nameKey) ?? true) matches |= bits & -bits;
    }
    return matches;
  }

  private hasName(band: Band, at: number): boolean {
    if (this.fitsName === null) return true;
    const mayFit =
      band.withPairs(Math.floor(at / BLOCK_SIZE), this.wantedPairs) & (1 << (at % BLOCK_SIZE));
    return mayFit !== 0 && this.fitsName(band.venueAt(at).nameKey);
  }
}
