import { distanceKm } from '../distance';
import { isOpenNow } from '../hours';
import { isKnownTimeZone } from '../local-time';
import type { VenueFilters, VenuePage } from '../schemas/discovery';
import type { VenueSummary } from '../schemas/venues';
import { matchCounts } from './counts';
import { nameKey, nameTest } from './names';
import { NearMisses } from './near-misses';
import { comparePlacings, ratingTier, type Placing } from './order';
import { NAME_BIT, traitBits, unmetBits } from './traits';

/** The server's answer for a short list that is at hand, such as the results saved on a phone. */
export function findAmong(
  venues: readonly VenueSummary[],
  filters: VenueFilters,
  now: number,
): VenuePage {
  const wanted = traitBits(filters);
  const fitsName = filters.q === null ? null : nameTest(filters.q);
  const matches: (Placing & { venue: VenueSummary; traits: number })[] = [];
  const misses = new NearMisses();

  for (const saved of venues) {
    const { hours, timeZone } = saved;
    const openNow = isKnownTimeZone(timeZone) ? isOpenNow(hours, timeZone, now) : null;
    const venue = { ...saved, openNow };
    const traits = traitBits(venue);
    const wrongName = fitsName !== null && !fitsName(nameKey(venue.name));
    const unmet = unmetBits(wanted, traits) | (wrongName ? NAME_BIT : 0);
    const km = distanceKm(filters, venue);
    if (km > filters.radius) {
      if (unmet === 0) misses.addFarther(km);
    } else if (unmet !== 0) {
      misses.addUnmet(unmet);
    } else {
      matches.push({
        tier: filters.sort === 'best' ? ratingTier(venue) : 0,
        km,
        id: venue.id,
        venue,
        traits,
      });
    }
  }

  return {
    venues: matches.sort(comparePlacings).map(({ venue }) => venue),
    next: null,
    ...matchCounts(matches.length, (bit) => matches.filter(({ traits }) => traits & bit).length),
    loosen: matches.length === 0 ? misses.loosenings() : [],
  };
}
