import type { Place } from '@breakfast/contract';

/** A search result. Streets and cities share one scale of cost, on which 0 is a perfect match. */
export interface RankedPlace {
  place: Place;
  cost: number;
}

/** The best and five alternatives. */
export const MAX_RESULTS = 6;

export function byCost(a: { cost: number }, b: { cost: number }): number {
  return a.cost - b.cost;
}
