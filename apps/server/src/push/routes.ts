import { setImmediate } from 'node:timers/promises';
import {
  PUSH_WAIT_MS,
  pushBatchSchema,
  pushQuerySchema,
  type PushBatch,
} from '@breakfast/contract';
import pLimit from 'p-limit';
import { isSignedIn } from '../accounts/sessions';
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';
import { extraTopics, readNews } from './feeds';
import { relayThroughPostgres } from './relay';
import type { Switchboard } from './switchboard';

// A broadcast wakes thousands. Unpaced, their reads would queue ahead of the till's for a connection.
const CROWD_READS_AT_ONCE = 20;

export function pushRoutes(switchboard: Switchboard): Routes {
  return (api, context) => {
    const { database, settings } = context;
    let closing = false;
    const crowd = pLimit(CROWD_READS_AT_ONCE);
    // SQLite answers without a pause, so each turn first lets other requests in.
    const inTurn = (read: () => Promise<PushBatch>): Promise<PushBatch> =>
      crowd(() => setImmediate().then(read));

    api.get(
      '/push',
      {
        schema: {
          summary: 'Wait for what is new since the cursor',
          querystring: pushQuerySchema,
          response: { 200: pushBatchSchema },
        },
      },
      async ({ caller, query }, reply) => {
        if (query.cursor === undefined) return readNews(database.read, caller.id);

        // Listening starts before reading, so that nothing can fall between the two.
        let wake: (takesTurn: boolean) => void = () => {};
        const woken = new Promise<boolean>((resolve) => (wake = resolve));
        const timer = setTimeout(wake, PUSH_WAIT_MS, true);
        const stops = [switchboard.listen([caller.id], wake)];
        reply.raw.once('close', () => wake(true));
        try {
          stops.push(switchboard.listen(await extraTopics(database.read, caller.id), wake));
          const news = await readNews(database.read, caller.id, query.cursor);
          if (news.events.length > 0 || closing) return news;
          const readAgain = async (): Promise<PushBatch> => {
            if (closing) return news;
            if (!(await isSignedIn(database.read, caller))) throw new Refusal('not_signed_in');
            return readNews(database.read, caller.id, news.cursor);
          };
          return await ((await woken) ? inTurn(readAgain) : readAgain());
        } finally {
          clearTimeout(timer);
          for (const stop of stops) stop();
        }
      },
    );

    api.addHook('preClose', async () => {
      closing = true;
      switchboard.wake();
    });
    if (settings.databaseUrl) {
      api.addHook('onClose', relayThroughPostgres(context, settings.databaseUrl, switchboard));
    }
  };
}
