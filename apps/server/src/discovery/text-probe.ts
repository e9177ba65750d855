import {
  COUNTED_TRAITS,
  DIETS,
  tagBits,
  type Criteria,
  type MenuItem,
  type TypedWord,
} from '@breakfast/contract';
import type { Band } from './band';
import { between, bitPositions, BLOCK_SIZE, lowestBit } from './block-sets';
import { requiredRuns } from './letter-runs';

const DIET_TRAITS = bitPositions(tagBits(DIETS));
const NO_DISHES: MenuItem[] = [];

/** Narrows a block to the names and dishes that have the typed letters, for the criteria to judge. */
export class TextProbe {
  /** For each trait, the venues of the latest block that its facet leaves out. */
  readonly uncounted = new Int32Array(COUNTED_TRAITS);
  private readonly nameRuns: number[];
  private readonly dishRuns: number[];
  /** By their venue's place in the latest block. */
  private readonly likelyDishes = new Array<MenuItem[]>(BLOCK_SIZE).fill(NO_DISHES);

  constructor(
    private readonly criteria: Criteria,
    words: readonly TypedWord[],
  ) {
    this.nameRuns = requiredRuns(words);
    const isInEveryWish = (word: TypedWord): boolean =>
      criteria.dishWishes.every((wish) => wish.words.some((other) => other.join() === word.join()));
    this.dishRuns = words.every(isInEveryWish)
      ? this.nameRuns
      : requiredRuns(words.filter(isInEveryWish));
  }

  fitting(band: Band, block: number, venues: number): number {
    const withDishes = this.findLikelyDishes(band, block, venues);
    const withName = band.texts.names.havingAll(block, this.nameRuns, venues);
    const likely = withName | withDishes;
    if (likely === 0) return 0;

    const { uncounted } = this;
    for (const diet of DIET_TRAITS) uncounted[diet] = 0;
    let fitting = 0;
    for (let rest = likely; rest !== 0; rest &= rest - 1) {
      const bit = rest & -rest;
      const at = block * BLOCK_SIZE + lowestBit(bit);
      const beyond = this.criteria.dietsBeyondText({
        nameKey: withName & bit ? (band.texts.nameKeys[at] ?? '') : '',
        menu: (withDishes & bit && this.likelyDishes[lowestBit(bit)]) || NO_DISHES,
        traits: band.traits[at] ?? 0,
      });
      if (beyond === null) continue;
      fitting |= bit;
      for (let diets = beyond; diets !== 0; diets &= diets - 1) {
        uncounted[lowestBit(diets)] = (uncounted[lowestBit(diets)] ?? 0) | bit;
      }
    }
    return fitting;
  }

  /** Gives the venues that have any. */
  private findLikelyDishes({ texts }: Band, block: number, venues: number): number {
    const first = block * BLOCK_SIZE;
    const start = texts.firstDishes[first + lowestBit(venues)] ?? 0;
    const end = texts.firstDishes[first + BLOCK_SIZE - Math.clz32(venues)] ?? 0;
    let found = 0;
    for (
      let dishBlock = Math.floor(start / BLOCK_SIZE);
      dishBlock * BLOCK_SIZE < end;
      dishBlock++
    ) {
      let rest = texts.dishNames.havingAll(
        dishBlock,
        this.dishRuns,
        between(dishBlock, start, end),
      );
      for (; rest !== 0; rest &= rest - 1) {
        const at = dishBlock * BLOCK_SIZE + lowestBit(rest);
        const place = (texts.servedAt[at] ?? 0) - first;
        if ((venues & (1 << place)) === 0) continue;
        const dish = texts.dishes[at] as MenuItem;
        if (found & (1 << place)) this.likelyDishes[place]?.push(dish);
        else this.likelyDishes[place] = [dish];
        found |= 1 << place;
      }
    }
    return found;
  }
}
