import {
  comparePlacings,
  distanceKm,
  LIMITS,
  type Placing,
  type VenueFilters,
} from '@breakfast/contract';
import FlatQueue from 'flatqueue';
import { BLOCK_SIZE, type Band } from './band';
import { lowestBit } from './bits';
import type { IndexedVenue } from './indexed-venue';
import type { Probe } from './probe';
import { chordOfArc, DOUBT_KM } from './sphere';

export interface Placed extends Placing {
  venue: IndexedVenue;
}

interface Offer {
  band: Band;
  block: number;
  matches: number;
  leastKm: number;
}

// More than any distance, so that one number orders by tier and then by distance.
const TIER_KM = LIMITS.radiusKm.max + 1;

/**
 * Keeps the first `size` matches that come after a cursor, without sorting them all. A rough score
 * rules out nearly every venue, and the shared order decides among those left.
 */
export class Shortlist {
  private readonly offers = new FlatQueue<Offer>();
  private readonly worstFirst = new FlatQueue<number>();
  private readonly scores: number[] = [];
  private readonly venues: IndexedVenue[] = [];
  private readonly tierWeight: number;
  private readonly cursorScore: number;
  private bar = Infinity;

  constructor(
    private readonly filters: VenueFilters,
    private readonly probe: Probe,
    private readonly size: number,
    private readonly after: Placing | null,
  ) {
    this.tierWeight = filters.sort === 'best' ? TIER_KM : 0;
    this.cursorScore = after ? after.tier * this.tierWeight + chordOfArc(after.km) : -Infinity;
  }

  offer(band: Band, block: number, matches: number, leastKm: number): void {
    const bestScore = (band.bestTiers[block] ?? 0) * this.tierWeight + leastKm;
    this.offers.push({ band, block, matches, leastKm }, bestScore);
  }

  inOrder(): Placed[] {
    // The most promising blocks go first, so that the bar soon rules out the others whole.
    while ((this.offers.peekValue() ?? NaN) <= this.bar) this.consider(this.offers.pop() as Offer);
    return this.venues
      .filter((_, index) => (this.scores[index] ?? 0) <= this.bar)
      .map((venue) => this.place(venue))
      .sort(comparePlacings)
      .slice(0, this.size);
  }

  private consider({ band, block, matches, leastKm }: Offer): void {
    for (let bits = matches; bits !== 0; bits &= bits - 1) {
      const at = block * BLOCK_SIZE + lowestBit(bits);
      const tierScore = (band.tiers[at] ?? 0) * this.tierWeight;
      if (tierScore + leastKm > this.bar) continue;
      const score = tierScore + this.probe.chordKm(band.points, at);
      if (score <= this.bar && score >= this.cursorScore - DOUBT_KM)
        this.keep(band.venueAt(at), score);
    }
  }

  private keep(venue: IndexedVenue, score: number): void {
    const isCloseToCursor = score <= this.cursorScore + DOUBT_KM;
    if (isCloseToCursor && this.after && comparePlacings(this.place(venue), this.after) <= 0)
      return;
    this.scores.push(score);
    this.venues.push(venue);
    this.worstFirst.push(0, -score);
    if (this.worstFirst.length > this.size) this.worstFirst.pop();
    if (this.worstFirst.length === this.size)
      this.bar = DOUBT_KM - (this.worstFirst.peekValue() ?? 0);
  }

  private place(venue: IndexedVenue): Placed {
    const tier = this.filters.sort === 'best' ? venue.tier : 0;
    return { tier, km: distanceKm(this.filters, venue), id: venue.id, venue };
  }
}
