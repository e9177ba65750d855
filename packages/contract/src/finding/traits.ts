import { CATEGORIES, TAGS, type Category, type Feature, type Tag } from '../tags';

/** What a venue offers at all times, or what a search asks for. */
export interface Traits {
  categories: readonly Category[];
  dedicated: readonly Category[];
  features: readonly Feature[];
  registered: boolean;
}

// One integer holds a bit per tag, one for being registered, and one per dedicated category.
export const REGISTERED_TRAIT = TAGS.length;
const FIRST_DEDICATED = REGISTERED_TRAIT + 1;
export const TRAIT_COUNT = FIRST_DEDICATED + CATEGORIES.length;

const TAG_BITS = new Map(TAGS.map((tag, index) => [tag, 1 << index]));

export function tagBits(tags: readonly Tag[]): number {
  return tags.reduce((bits, tag) => bits | (TAG_BITS.get(tag) ?? 0), 0);
}

export function traitBits({ categories, dedicated, features, registered }: Traits): number {
  const dedicatedBits = tagBits(dedicated) << FIRST_DEDICATED;
  return (
    tagBits(categories) | tagBits(features) | (+registered << REGISTERED_TRAIT) | dedicatedBits
  );
}

/** Nothing is inferred: every trait that is wanted must be offered. */
export function hasAll(offered: number, wanted: number): boolean {
  return (wanted & ~offered) === 0;
}

export function countBits(bits: number): number {
  const pairs = (bits - ((bits >>> 1) & 0x55555555)) | 0;
  const nibbles = ((pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333)) | 0;
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
