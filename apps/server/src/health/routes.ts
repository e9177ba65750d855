import { setTimeout } from 'node:timers/promises';
import * as z from 'zod';
import { DatabaseUnavailable } from '../db/database';
import type { Routes } from '../http/api';
import { unavailable } from '../http/refusal';
import { PUBLIC } from '../http/sign-in-check';
import { isSuperseded } from './superseded';

const PROBE_EVERY_MS = 500;

// A write that takes longer is waiting for a lock, which passes and is the same for every node.
const PROBE_WAIT_MS = 250;

export const healthRoutes: Routes = (api, { database }) => {
  async function probe(): Promise<void> {
    const write = database
      .write(async (tx) => tx.raw.script('update schema_version set version = version where 1 = 0'))
      .catch((error: Error) => {
        throw new DatabaseUnavailable(error);
      });
    await Promise.race([write, setTimeout(PROBE_WAIT_MS)]);
  }
  let last = { at: -Infinity, probe: Promise.resolve() };

  api.get(
    '/health',
    {
      config: PUBLIC,
      schema: {
        summary: 'Whether this node can read and write its database',
        response: { 200: z.object({ ok: z.literal(true) }) },
      },
    },
    async () => {
      if (await isSuperseded(database)) throw unavailable();
      // Anyone may ask, so they share one write.
      if (performance.now() - last.at > PROBE_EVERY_MS)
        last = { at: performance.now(), probe: probe() };
      await last.probe;
      return { ok: true } as const;
    },
  );
};
