import type { PushBatch, PushEvent } from '@breakfast/contract';
import { z } from 'zod';
import { inboxFeed } from '../broadcasts/inbox';
import type { Handle } from '../db/handle';
import { readCursor, writeCursor } from '../http/paging';
import { historyFeed } from '../points/history-feed';
import { usedCodeFeed } from '../rewards/used-feed';
import type { Feed } from './feed';

/** A cursor holds one position for each, in this order. Add a feed at the end. */
const FEEDS: Feed[] = [historyFeed, usedCodeFeed, inboxFeed];

const positionsSchema = z.array(z.int().min(0));

/** A feed that the cursor does not know starts from the present. */
export async function readNews(db: Handle, userId: string, cursor?: string): Promise<PushBatch> {
  const known = cursor === undefined ? [] : readCursor(cursor, positionsSchema);
  const events: PushEvent[] = [];
  const positions: number[] = [];
  for (const [index, feed] of FEEDS.entries()) {
    const news = await feed.after(db, userId, known[index] ?? (await feed.head(db, userId)));
    events.push(...news.events);
    positions.push(news.position);
  }
  return { events, cursor: writeCursor(positions) };
}

export async function extraTopics(db: Handle, userId: string): Promise<string[]> {
  const topics = await Promise.all(FEEDS.map((feed) => feed.topics?.(db, userId) ?? []));
  return topics.flat();
}
