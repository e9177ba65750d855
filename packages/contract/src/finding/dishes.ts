import { DIETS, type Diet } from '../tags';
import { hasWords, nameKey, typedWords, type TypedWord } from './names';
import { hasAll, tagBits } from './traits';

/** What finding needs to know of a product. */
export interface Dish {
  name: string;
  categories: readonly Diet[];
}

/** A dish in the form that a search reads. */
export interface MenuItem {
  readonly name: string;
  readonly key: string;
  readonly diets: number;
}

export function toMenuItem({ name, categories }: Dish): MenuItem {
  return { name, key: nameKey(name), diets: tagBits(categories) };
}

const DIET_WORDS: Record<Diet, RegExp> = {
  vegan: /(?:^|\s)vegan(?:[aeios]|[aeo]s|e[mnr])?(?=\s|$)/gi,
  'gluten-free': /(?:^|\s)(?:gluten[\s-]*fre[ei]\w*|senza\s+glutine|sin\s+gluten)(?=\s|$)/gi,
  'lactose-free': /(?:^|\s)(?:la[ck]tose[\s-]*fre[ei]\w*|senza\s+lattosio|sin\s+lactosa)(?=\s|$)/gi,
};

/** One way to understand what was asked for: words in a dish's name, and diets that it has. */
export interface DishWish {
  readonly words: readonly TypedWord[];
  readonly diets: number;
}

/** "Vegan croissant" is a dish of that name, or a croissant that is tagged vegan. */
export function dishWishes(typed: string, words: TypedWord[], diets: Diet[]): DishWish[] {
  const literal = { words, diets: tagBits(diets) };
  const named = DIETS.filter((diet) => typed.search(DIET_WORDS[diet]) >= 0);
  if (named.length === 0) return [literal];
  const rest = typedWords(named.reduce((text, diet) => text.replace(DIET_WORDS[diet], ''), typed));
  // A diet typed alone names no dish, or a product's tag would do what only the venue's may.
  return rest.length === 0
    ? [literal]
    : [literal, { words: rest, diets: tagBits([...diets, ...named]) }];
}

export function fitsWish(item: MenuItem, wishes: readonly DishWish[]): boolean {
  for (const { words, diets } of wishes) {
    if (hasAll(item.diets, diets) && hasWords(item.key, words)) return true;
  }
  return false;
}
