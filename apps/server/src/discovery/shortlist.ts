import {
  comparePlacings,
  distanceKm,
  LIMITS,
  type LatLon,
  type Order,
  type Placed,
  type Placing,
  type Window,
} from '@breakfast/contract';
import FlatQueue from 'flatqueue';
import type { Band } from './band';
import { BLOCK_SIZE, lowestBit } from './block-sets';
import type { IndexedVenue } from './indexed-venue';
import type { Probe } from './probe';
import { chordOfArc, DOUBT_KM } from './sphere';

interface Offer {
  band: Band;
  block: number;
  matches: number;
  leastKm: number;
}

interface Kept {
  band: Band;
  at: number;
  score: number;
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
  private readonly kept: Kept[] = [];
  private readonly order: Order;
  private readonly size: number;
  private readonly after: Placing | null;
  private readonly cursorScore: number;
  private bar = Infinity;

  constructor(
    private readonly centre: LatLon,
    private readonly probe: Probe,
    { order, size, after }: Window,
  ) {
    this.order = order;
    this.size = size;
    this.after = after;
    this.cursorScore = after ? after.tier * TIER_KM + chordOfArc(after.km) : -Infinity;
  }

  offer(band: Band, block: number, matches: number, leastKm: number): void {
    if (this.size === 0) return;
    const bestScore = this.order.leastTier(band.bestTiers[block] ?? 0) * TIER_KM + leastKm;
    this.offers.push({ band, block, matches, leastKm }, bestScore);
  }

  inOrder(): Placed<IndexedVenue>[] {
    // The most promising blocks go first, so that the bar soon rules out the others whole.
    while ((this.offers.peekValue() ?? NaN) <= this.bar) this.consider(this.offers.pop() as Offer);
    return this.kept
      .filter(({ score }) => score <= this.bar)
      .map((kept) => this.place(kept))
      .sort(comparePlacings)
      .slice(0, this.size);
  }

  private consider({ band, block, matches, leastKm }: Offer): void {
    for (let bits = matches; bits !== 0; bits &= bits - 1) {
      const at = block * BLOCK_SIZE + lowestBit(bits);
      const tierScore = this.tierAt(band, at) * TIER_KM;
      if (tierScore + leastKm > this.bar) continue;
      const score = tierScore + this.probe.chordKm(band.points, at);
      if (score <= this.bar && score >= this.cursorScore - DOUBT_KM) this.keep({ band, at, score });
    }
  }

  private keep(kept: Kept): void {
    const isCloseToCursor = kept.score <= this.cursorScore + DOUBT_KM;
    if (isCloseToCursor && this.after && comparePlacings(this.place(kept), this.after) <= 0) return;
    this.kept.push(kept);
    this.worstFirst.push(0, -kept.score);
    if (this.worstFirst.length > this.size) this.worstFirst.pop();
    if (this.worstFirst.length === this.size)
      this.bar = DOUBT_KM - (this.worstFirst.peekValue() ?? 0);
  }

  private tierAt(band: Band, at: number): number {
    return this.order.tierOf(band.traits[at] ?? 0, band.ratingTiers[at] ?? 0);
  }

  private place({ band, at }: Kept): Placed<IndexedVenue> {
    const venue = band.venueAt(at);
    return { tier: this.tierAt(band, at), km: distanceKm(this.centre, venue), id: venue.id, venue };
  }
}
