import { LIMITS } from '../limits';
import type { Sort } from '../schemas/discovery';
import type { VenueSummary } from '../schemas/summary';

/** A venue's place in a list. Sorting by distance puts every venue in tier 0. */
export interface Placing {
  tier: number;
  km: number;
  id: string;
}

const NEW_TIER = LIMITS.stars.max * 10;

/** For "Best": enough reviews first, then the rating shown from high to low, with "New" last. */
export function ratingTier({
  rating,
  ratingCount,
}: Pick<VenueSummary, 'rating' | 'ratingCount'>): number {
  const tier = NEW_TIER - Math.round((rating ?? 0) * 10);
  return ratingCount >= LIMITS.reviewsToRank ? tier : NEW_TIER + 1 + tier;
}

export function comparePlacings(a: Placing, b: Placing): number {
  return a.tier - b.tier || a.km - b.km || (a.id < b.id ? -1 : Number(a.id > b.id));
}

/** Puts a venue in a tier by its traits and its `ratingTier`. Distance decides within a tier. */
export interface Order {
  tierOf(traits: number, ratingTier: number): number;
  /** No venue whose `ratingTier` is this or worse has a lower tier. */
  leastTier(ratingTier: number): number;
}

export const ORDERS: Record<Sort, Order> = {
  distance: { tierOf: () => 0, leastTier: () => 0 },
  best: { tierOf: (_, tier) => tier, leastTier: (tier) => tier },
};
