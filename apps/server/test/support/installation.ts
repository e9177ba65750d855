import type { InjectOptions } from 'fastify';
import { buildApp } from '../../src/app';
import { openDatabase } from '../../src/db/open';
import { createLog } from '../../src/log';
import { digest } from '../../src/random';
import { readSettings } from '../../src/settings';

/** The real app on whatever the settings point at, for code that opens and closes several. */
export async function openInstallation(environment: Record<string, string>) {
  const settings = readSettings(environment);
  const database = await openDatabase(settings);
  const app = await buildApp({ settings, database, log: createLog('error', process.stderr) });

  /** A file comes back as its digest. */
  async function ask(
    token: string,
    request: string,
    payload?: InjectOptions['payload'],
    headers = {},
  ) {
    const [method, url] = request.split(' ') as ['GET', string];
    const response = await app.inject({
      method,
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    const body = isJson ? response.json() : digest(response.rawPayload.toString('hex'));
    return { status: response.statusCode, body };
  }

  async function close() {
    await app.close();
    await database.close();
  }

  return { app, database, ask, close };
}

export type Installation = Awaited<ReturnType<typeof openInstallation>>;

export async function withInstallation<Result>(
  environment: Record<string, string>,
  use: (installation: Installation) => Promise<Result>,
) {
  const installation = await openInstallation(environment);
  return use(installation).finally(installation.close);
}
