import type { Broadcast } from '@breakfast/contract';
import type { Selectable } from 'kysely';
import type { Handle } from '../db/handle';
import type { Tables } from '../db/tables';

export type BroadcastRow = Selectable<Tables['broadcasts']>;

export function toSentMessage(row: BroadcastRow): Omit<Broadcast, 'recipients'> {
  const { id, kind, title, body, sent_at } = row;
  return { id: String(id), kind, title, body, sentAt: sent_at };
}

/** What a venue sent to its followers, newest first. */
export function latestBroadcasts(
  db: Handle,
  venueId: string,
  limit: number,
  before = Number.MAX_SAFE_INTEGER,
): Promise<BroadcastRow[]> {
  return db
    .selectFrom('broadcasts')
    .selectAll()
    .where('venue_id', '=', venueId)
    .where('notice', 'is', null)
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}
