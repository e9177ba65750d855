import type { PushEvent } from '@breakfast/contract';
import type { Handle } from '../db/handle';

export const FEED_BATCH = 100;

/** One kind of news for a person. Its positions grow in the order of commit, so none can be skipped. */
export interface Feed {
  /** The position of the newest item, or 0. */
  head(db: Handle, userId: string): Promise<number>;
  /** Up to `FEED_BATCH` items, oldest first, and the position reached. */
  after(
    db: Handle,
    userId: string,
    position: number,
  ): Promise<{ events: PushEvent[]; position: number }>;
  /** The topics besides the person's own id on which this feed's news is signalled. */
  topics?(db: Handle, userId: string): Promise<string[]>;
}
