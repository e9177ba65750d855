import type { VenuePage } from '../schemas/discovery';
import { TAGS } from '../tags';
import type { Candidate, Criteria } from './criteria';
import type { Order, Placing } from './order';
import { REGISTERED_TRAIT } from './traits';

export type MatchCounts = Pick<
  VenuePage,
  'total' | 'facets' | 'registeredTotal' | 'openNowTotal' | 'unknownHoursTotal'
>;

/** The traits below this are the ones that an answer counts. */
export const COUNTED_TRAITS = REGISTERED_TRAIT + 1;

export function traitCounts(
  countWith: (trait: number) => number,
): Pick<MatchCounts, 'facets' | 'registeredTotal'> {
  const facets = {} as MatchCounts['facets'];
  TAGS.forEach((tag, trait) => (facets[tag] = countWith(trait)));
  return { facets, registeredTotal: countWith(REGISTERED_TRAIT) };
}

export interface Placed<Venue> extends Placing {
  venue: Venue;
}

/** Which of the matches are wanted: the first `size` that come after a place in an order. */
export interface Window {
  order: Order;
  size: number;
  after: Placing | null;
}

export interface Selection<Venue> {
  counts: MatchCounts;
  placed: Placed<Venue>[];
}

/** Gathers the venues that the criteria accept: from a list on the phone, or the server's index. */
export type Select<Venue extends Candidate> = (
  criteria: Criteria,
  window: Window,
) => Selection<Venue>;
