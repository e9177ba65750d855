import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import type { Context } from '../context';
import { DatabaseUnavailable, READ_FORMAT, requireFormat } from '../db/database';
import { FORMAT } from '../db/migrate';
import type { Api, Routes } from './api';
import { unavailable } from './refusal';
import { repeatWhileServing } from './repeat';
import { PUBLIC } from './sign-in-check';

const LOOK_EVERY_MS = 500;

// A write that takes longer is waiting for a lock, which passes and is the same for every node.
const PROBE_WAIT_MS = 250;

/** Each write checks the format for itself. This stops the reads too. */
export function stopWhenSuperseded(api: Api, { database, log }: Context): void {
  let superseded = false;
  repeatWhileServing(api, LOOK_EVERY_MS, async () => {
    // A database that is away fails each request by itself.
    const found = await database.read
      .selectFrom('schema_version')
      .selectAll()
      .execute()
      .catch(() => null);
    if (!found || superseded === (found[0]?.version !== FORMAT)) return;
    superseded = !superseded;
    if (superseded) log.error('Another release has migrated the database. Upgrade this node.');
  });
  api.addHook('onRequest', (_request, _reply, done) =>
    done(superseded ? unavailable() : undefined),
  );
}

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
      requireFormat(
        (await database.read.raw.query<{ version: number }>(READ_FORMAT, [], true)).rows,
        FORMAT,
      );
      // Anyone may ask, so they share one write.
      if (performance.now() - last.at > LOOK_EVERY_MS)
        last = { at: performance.now(), probe: probe() };
      await last.probe;
      return { ok: true } as const;
    },
  );
};
