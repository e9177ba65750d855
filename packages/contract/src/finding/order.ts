import { LIMITS } from '../limits';
import type { VenueSummary } from '../schemas/venues';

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
