import { CATEGORIES, TAGS, type Category, type Feature, type Tag } from '../tags';

/** What a venue offers, or what a search asks for. */
export interface Traits {
  categories: readonly Category[];
  dedicated: readonly Category[];
  features: readonly Feature[];
  openNow: boolean | null;
}

// One integer holds a bit per tag, a bit per dedicated category, and two more.
export const DEDICATED_BITS = (2 ** CATEGORIES.length - 1) << TAGS.length;
export const OPEN_BIT = 1 << (TAGS.length + CATEGORIES.length);
/** Never a trait of a venue: it marks a name that does not fit, beside the unmet traits. */
export const NAME_BIT = OPEN_BIT << 1;

const TAG_BITS = new Map(TAGS.map((tag, index) => [tag, 1 << index]));

export function tagBits(tags: readonly Tag[]): number {
  return tags.reduce((bits, tag) => bits | (TAG_BITS.get(tag) ?? 0), 0);
}

export function traitBits({ categories, dedicated, features, openNow }: Traits): number {
  const dedicatedBits = (tagBits(dedicated) << TAGS.length) & DEDICATED_BITS;
  return tagBits(categories) | tagBits(features) | dedicatedBits | (openNow ? OPEN_BIT : 0);
}

/** A venue matches when this is 0: it has everything that was asked for, and nothing is inferred. */
export function unmetBits(wanted: number, offered: number): number {
  return wanted & ~offered;
}
