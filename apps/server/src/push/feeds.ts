import type { PushEvent } from '@breakfast/contract';
import type { Caller } from '../accounts/sessions';
import { inboxFeed } from '../broadcasts/inbox';
import type { Handle } from '../db/handle';
import { isAnyOf, preparedQuery, type Param } from '../db/prepared-query';
import type { Feed, Reader } from '../feed';
import { historyFeed } from '../points/history';
import { usedCodeFeed } from '../rewards/used-feed';

/** A cursor holds one position for each, in this order. Add a feed at the end. */
const FEEDS: Feed[] = [historyFeed, usedCodeFeed, inboxFeed];

export interface Poll {
  caller: Caller;
  positions: number[];
}

export interface Update {
  events: PushEvent[];
  positions: number[];
}

/** A column for each feed. A token that was signed out gives no row. */
const headsOfSessions = preparedQuery((db, param: Param<{ hashes: string[] }>) =>
  db
    .selectFrom('sessions')
    .select((session) =>
      FEEDS.map((feed, index) =>
        session.parens(feed.head(db, session.ref('sessions.user_id'))).as(`head${index}`),
      ),
    )
    .select('token_hash')
    .where(isAnyOf(db, 'token_hash', param('hashes'))),
);

/**
 * What is new for each poll, or null when its token was signed out. One query tells who is behind
 * on which feed, and a feed is read only for them.
 */
export async function readUpdates(db: Handle, polls: readonly Poll[]): Promise<(Update | null)[]> {
  const rows = await headsOfSessions(db, { hashes: polls.map(({ caller }) => caller.tokenHash) });
  const sessions = new Map(rows.map((row) => [row.token_hash, row]));
  const behind = FEEDS.map((): (Reader & { update: Update })[] => []);

  const updates = polls.map(({ caller, positions }) => {
    const heads = sessions.get(caller.tokenHash);
    if (!heads) return null;
    const update: Update = { events: [], positions: [] };
    for (const [index, readers] of behind.entries()) {
      const head = Number(heads[`head${index}`] ?? 0);
      // A feed that the cursor does not know starts from the present. So does one that the cursor
      // is ahead of, as after a backup is restored.
      const position = positions[index] ?? head;
      update.positions.push(head);
      if (position < head) readers.push({ userId: caller.id, position, update });
    }
    return update;
  });

  for (const [index, feed] of FEEDS.entries()) {
    const readers = behind[index];
    if (!readers?.length) continue;
    for (const [place, { events, last }] of (await feed.after(db, readers)).entries()) {
      const { update } = readers[place] as { update: Update };
      update.events.push(...events);
      // With no items, what lay before the head was for other people.
      if (last) update.positions[index] = last;
    }
  }
  return updates;
}
