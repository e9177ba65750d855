import type { Context } from '../context';
import type { Database } from '../db/database';
import { FORMAT } from '../db/migrate';
import type { Api } from '../http/api';
import { unavailable } from '../http/refusal';
import { repeatWhileServing } from '../http/repeat';

const LOOK_EVERY_MS = 500;

export async function isSuperseded({ read }: Database): Promise<boolean> {
  const stored = await read.selectFrom('schema_version').select('version').executeTakeFirst();
  return stored?.version !== FORMAT;
}

/** Each write checks the format for itself. This stops the reads too. */
export function stopWhenSuperseded(api: Api, { database, log }: Context): void {
  let superseded = false;
  repeatWhileServing(api, LOOK_EVERY_MS, async () => {
    const before = superseded;
    // A database that is away fails each request by itself.
    superseded = await isSuperseded(database).catch(() => before);
    if (superseded && !before)
      log.error('Another release has migrated the database. Upgrade this node.');
  });
  api.addHook('onRequest', (_request, _reply, done) =>
    done(superseded ? unavailable() : undefined),
  );
}
