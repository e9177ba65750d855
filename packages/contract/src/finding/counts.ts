import type { VenuePage } from '../schemas/discovery';
import { TAGS } from '../tags';
import { OPEN_BIT } from './traits';

export type MatchCounts = Pick<VenuePage, 'total' | 'facets' | 'openNowTotal'>;

/** A search's matches, and how many of them each further filter would leave. */
export function matchCounts(total: number, countWith: (traitBit: number) => number): MatchCounts {
  const facets = {} as MatchCounts['facets'];
  TAGS.forEach((tag, index) => (facets[tag] = countWith(1 << index)));
  return { total, facets, openNowTotal: countWith(OPEN_BIT) };
}
