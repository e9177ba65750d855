import type { VenuePage } from '../schemas/discovery';
import { TAGS } from '../tags';
import { OPEN_BIT } from './traits';

export type MatchCounts = Pick<VenuePage, 'total' | 'facets' | 'openNowTotal'>;

const TAG_BYTES = Math.ceil(TAGS.length / 8);

/** Counts the matches of a search, and how many of them each further filter would leave. */
export class Tally {
  private total = 0;
  private open = 0;
  // Counting each byte's values is much quicker than testing every tag of every match.
  private readonly byteCounts: number[] = new Array<number>(TAG_BYTES * 256).fill(0);

  add(traits: number): void {
    this.total++;
    this.open += +((traits & OPEN_BIT) !== 0);
    for (let byte = 0; byte < TAG_BYTES; byte++) {
      const slot = (byte << 8) | ((traits >> (byte << 3)) & 255);
      this.byteCounts[slot] = (this.byteCounts[slot] ?? 0) + 1;
    }
  }

  counts(): MatchCounts {
    const facets = {} as MatchCounts['facets'];
    TAGS.forEach((tag, index) => (facets[tag] = this.countWith(index)));
    return { total: this.total, facets, openNowTotal: this.open };
  }

  private countWith(tagIndex: number): number {
    const first = (tagIndex >> 3) << 8;
    const bit = 1 << (tagIndex & 7);
    let count = 0;
    for (let value = bit; value < 256; value = (value + 1) | bit) {
      count += this.byteCounts[first + value] ?? 0;
    }
    return count;
  }
}
