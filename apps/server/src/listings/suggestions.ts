import { DAY_MS, LIMITS, localDay, type SuggestionInput } from '@breakfast/contract';
import { followListing } from '../access/held-listings';
import { venueFor } from '../access/venue-access';
import { lockAccount } from '../accounts/users';
import type { Handle } from '../db/handle';
import { Refusal } from '../http/refusal';
import { newId } from '../random';

async function countToday(
  db: Handle,
  userId: string,
  timeZone: string,
  now: number,
): Promise<number> {
  const recent = await db
    .selectFrom('suggestions')
    .select('created_at')
    .where('user_id', '=', userId)
    .where('created_at', '>', now - 2 * DAY_MS)
    .execute();
  const today = localDay(timeZone, now);
  return recent.filter(({ created_at }) => localDay(timeZone, created_at) === today).length;
}

/** Stores it for the operator. The listing changes only once they accept it. */
export async function suggest(
  tx: Handle,
  userId: string,
  venueId: string,
  suggestion: SuggestionInput,
): Promise<{ id: string }> {
  await lockAccount(tx, userId);
  const listing = await venueFor(tx, await followListing(tx, venueId), userId, 'see');
  if (listing.registered === 1) throw new Refusal('not_a_listing');
  const now = Date.now();
  if ((await countToday(tx, userId, listing.time_zone, now)) >= LIMITS.suggestionsPerDay) {
    throw new Refusal('daily_suggestion_limit');
  }
  const id = newId();
  await tx
    .insertInto('suggestions')
    .values({
      id,
      venue_id: venueId,
      user_id: userId,
      categories: JSON.stringify(suggestion.categories),
      features: JSON.stringify(suggestion.features),
      without: JSON.stringify(suggestion.without),
      hours: JSON.stringify(suggestion.hours),
      closed_down: suggestion.closedDown ? 1 : 0,
      note: suggestion.note,
      created_at: now,
    })
    .execute();
  return { id };
}
