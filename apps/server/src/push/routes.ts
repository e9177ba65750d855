import { PUSH_WAIT_MS, type PushBatch } from '@breakfast/contract';
import {
  noContentSchema,
  pushBatchSchema,
  pushQuerySchema,
  seenInputSchema,
  unseenSchema,
} from '@breakfast/contract/schemas';
import * as z from 'zod';
import type { Caller } from '../accounts/sessions';
import { followedVenues } from '../broadcasts/follows';
import { inBatches } from '../db/batches';
import type { Routes } from '../http/api';
import { readCursor, writeCursor } from '../http/paging';
import { Refusal } from '../http/refusal';
import { NAMELESS } from '../http/sign-in-check';
import { readUpdates, type Poll, type Update } from './feeds';
import { relayThroughPostgres } from './relay';
import type { Switchboard } from './switchboard';
import { markSeen, readUnseen } from './unseen';

/** More polls than this, woken by one signal, are a crowd. */
const CROWD = 20;

// Asking again at once, a crowd would double the work before its last phone had the news.
// The longest pause still lets the next event arrive within a second.
const PAUSE_MS = { forEach: 0.25, longest: 900 };

const positionsSchema = z.array(z.int().min(0));

function toBatch(update: Update | null, crowd = 0): PushBatch {
  if (!update) throw new Refusal('not_signed_in');
  const spreadMs = Math.min(crowd * PAUSE_MS.forEach, PAUSE_MS.longest);
  return {
    events: update.events,
    cursor: writeCursor(update.positions),
    pauseMs: Math.floor(Math.random() * spreadMs),
  };
}

export function pushRoutes(switchboard: Switchboard): Routes {
  return (api, context) => {
    const { database, settings } = context;
    let closing = false;
    const readFollowed = inBatches((callers: readonly Caller[]) =>
      followedVenues(database.read, callers),
    );
    const read = inBatches((polls: readonly Poll[]) => readUpdates(database.read, polls));
    // A queue of its own, so that an award does not wait behind a broadcast's thousands.
    const readInCrowd = inBatches((polls: readonly Poll[]) => readUpdates(database.read, polls));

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
        if (query.cursor === undefined) return toBatch(await read({ caller, positions: [] }));
        const positions = readCursor(query.cursor, positionsSchema);

        // Listening starts before reading, so that nothing can fall between the two.
        let wake: (wokenTogether: number) => void = () => {};
        const woken = new Promise<number>((resolve) => (wake = resolve));
        const timer = setTimeout(wake, PUSH_WAIT_MS, 0);
        const stops = [switchboard.listen([caller.id], wake)];
        reply.raw.once('close', () => wake(0));
        try {
          stops.push(switchboard.listen(await readFollowed(caller), wake));
          const update = await read({ caller, positions });
          if (!update || update.events.length > 0 || closing) return toBatch(update);
          const together = await woken;
          // With no signal there is nothing to read. Had one been lost, the next poll finds its news.
          if (together === 0 || closing) return toBatch(update);
          const poll = { caller, positions: update.positions };
          if (together <= CROWD) return toBatch(await read(poll));
          return toBatch(await readInCrowd(poll), together);
        } finally {
          clearTimeout(timer);
          for (const stop of stops) stop();
        }
      },
    );

    api.get(
      '/me/unseen',
      {
        schema: {
          summary: 'Points and messages that you have not seen',
          response: { 200: unseenSchema },
        },
      },
      ({ caller }) => database.snapshot((db) => readUnseen(db, caller.id)),
    );

    api.put(
      '/me/seen',
      {
        config: NAMELESS,
        schema: {
          summary: 'Say how far you have seen them',
          body: seenInputSchema,
          response: { 204: noContentSchema },
        },
      },
      async ({ caller, body }, reply) => {
        await database.write((tx) => markSeen(tx, caller.id, body));
        return reply.code(204).send();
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
