import { PUSH_WAIT_MS, pushBatchSchema, pushQuerySchema } from '@breakfast/contract';
import { isSignedIn } from '../accounts/sessions';
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';
import { extraTopics, readNews } from './feeds';
import { relayThroughPostgres } from './relay';
import type { Switchboard } from './switchboard';

export function pushRoutes(switchboard: Switchboard): Routes {
  return (api, context) => {
    const { database, settings } = context;
    let closing = false;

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
        let wake = (): void => {};
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const timer = setTimeout(wake, PUSH_WAIT_MS);
        const stops = [switchboard.listen([caller.id], wake)];
        reply.raw.once('close', wake);
        try {
          stops.push(switchboard.listen(await extraTopics(database.read, caller.id), wake));
          const news = await readNews(database.read, caller.id, query.cursor);
          if (news.events.length > 0 || closing) return news;
          await woken;
          if (!(await isSignedIn(database.read, caller))) throw new Refusal('not_signed_in');
          return await readNews(database.read, caller.id, news.cursor);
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
