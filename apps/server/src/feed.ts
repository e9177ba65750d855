import type { PushEvent } from '@breakfast/contract';
import { sql, type Expression } from 'kysely';
import type { Handle } from './db/handle';

// Written into the SQL, since SQLite plans a query anew each time that its limit is bound.
export const FEED_BATCH = sql.lit(100);

/** Someone who has read a feed up to `position`. */
export interface Reader {
  userId: string;
  position: number;
}

/** Up to `FEED_BATCH` items, oldest first, and the position of the last, if there is one. */
interface News {
  events: PushEvent[];
  last?: number | null;
}

/** One kind of news for a person. Its positions grow in the order of commit, so none can be skipped. */
export interface Feed {
  /** A subquery for the position of the newest item, or null. It runs for every poll. */
  head(db: Handle, userId: Expression<string>): Expression<unknown>;
  /** The news of each reader, in their order. */
  after(db: Handle, readers: Reader[]): Promise<News[]>;
}
