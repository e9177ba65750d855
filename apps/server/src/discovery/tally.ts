import { countBits, COUNTED_TRAITS, traitCounts, type MatchCounts } from '@breakfast/contract';
import { OPEN, type Band } from './band';

/** Counts the matches and their traits, a block at a time. */
export class Tally {
  private total = 0;
  private openNow = 0;
  private readonly byTrait: number[] = new Array<number>(COUNTED_TRAITS).fill(0);

  constructor(private readonly now: number) {}

  add(band: Band, block: number, matches: number, uncounted?: Int32Array): void {
    const { byTrait } = this;
    this.total += countBits(matches);
    this.openNow += countBits(matches & band.clockSets(this.now).having(block, OPEN));
    for (let trait = 0; trait < byTrait.length; trait++) {
      const having = matches & band.traitSets.having(block, trait);
      byTrait[trait] = (byTrait[trait] ?? 0) + countBits(having & ~(uncounted?.[trait] ?? 0));
    }
  }

  counts(unknownHoursTotal: number): MatchCounts {
    const { facets, registeredTotal } = traitCounts((trait) => this.byTrait[trait] ?? 0);
    const { total, openNow } = this;
    return { total, facets, registeredTotal, openNowTotal: openNow, unknownHoursTotal };
  }
}
