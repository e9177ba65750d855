import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db/database';
import type { PushChannel } from './push/push-channel';
import type { Settings } from './settings';

/** The parts that every area works with. */
export interface Context {
  settings: Settings;
  database: Database;
  push: PushChannel;
  log: FastifyBaseLogger;
  /** Builds the index of cities in another process. Without it, this one does. */
  indexCitiesApart?: () => Promise<unknown>;
}
