import { matchCounts, OPEN_BIT, TAGS, type MatchCounts } from '@breakfast/contract';
import { TRAIT_COUNT, type Band } from './band';
import { countBits, lowestBit } from './bits';

const COUNTED_TRAITS = [...TAGS.keys(), lowestBit(OPEN_BIT)];

/** Counts the matches and their traits, a block at a time. */
export class Tally {
  private total = 0;
  private readonly byTrait: number[] = new Array<number>(TRAIT_COUNT).fill(0);

  add({ traitSets }: Band, block: number, matches: number): void {
    const { byTrait } = this;
    this.total += countBits(matches);
    for (const trait of COUNTED_TRAITS) {
      const having = matches & (traitSets[block * TRAIT_COUNT + trait] ?? 0);
      byTrait[trait] = (byTrait[trait] ?? 0) + countBits(having);
    }
  }

  counts(): MatchCounts {
    return matchCounts(this.total, (bit) => this.byTrait[lowestBit(bit)] ?? 0);
  }
}
