import type { VenueStatus } from '@breakfast/contract';
import { refusalSchema } from '@breakfast/contract/schemas';
import type { InjectOptions } from 'fastify';
import { afterAll, afterEach, expect, vi } from 'vitest';
import type * as z from 'zod';
import { buildApp } from '../../src/app';
import { openDatabase } from '../../src/db/open';
import { createLog } from '../../src/log';
import { readSettings } from '../../src/settings';
import { scratchStorage } from './databases';
import { addAccount, addVenue } from './fixtures';

type Headers = Record<string, string>;

export function setClock(time: string | number) {
  vi.setSystemTime(new Date(time));
}

export function refusal(status: number, error: string) {
  return { status, body: { error } };
}

/**
 * The real app on an empty database, for a whole test file: call it at the top level.
 * Every answer is held to its route's schema, with no field more.
 */
export async function startService(environment: Record<string, string> = {}) {
  const storage = await scratchStorage();
  const settings = readSettings({ ...storage.environment, ...environment });
  const database = await openDatabase(settings);
  const logLines: string[] = [];
  const log = createLog('info', { write: (line) => logLines.push(line) });
  const app = await buildApp({ settings, database, log });

  const answerSchemas = new WeakMap<object, Record<number, z.ZodType> | undefined>();
  app.addHook('onRequest', async (request) => {
    answerSchemas.set(request.raw, request.routeOptions.schema?.response as never);
  });
  await app.ready();

  afterEach(() => void vi.useRealTimers());
  afterAll(async () => {
    await app.close();
    await database.close();
    await storage.remove();
  });

  async function send(options: InjectOptions) {
    const response = await app.inject(options);
    const status = response.statusCode;
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    const body = isJson ? response.json() : undefined;
    expect(
      status,
      logLines.findLast((line) => line.includes('"err"')),
    ).not.toBe(500);
    const schema = status >= 400 ? refusalSchema : answerSchemas.get(response.raw.req)?.[status];
    if (schema && isJson) expect(schema.parse(body)).toEqual(body);
    return { status, body, headers: response.headers, bytes: response.rawPayload };
  }

  function client(token?: string) {
    const signedIn = token ? { authorization: `Bearer ${token}` } : {};
    const method =
      (name: InjectOptions['method']) =>
      (url: string, payload?: InjectOptions['payload'], headers?: Headers) =>
        send({ method: name, url, payload, headers: { ...signedIn, ...headers } });
    return {
      get: method('GET'),
      post: method('POST'),
      put: method('PUT'),
      delete: method('DELETE'),
    };
  }

  async function person(displayName?: string) {
    const account = await addAccount(database, displayName);
    return { ...account, ...client(account.token) };
  }

  async function merchant(venueInput = {}, status?: VenueStatus) {
    const owner = await person('Test Owner');
    return { ...owner, venueId: await addVenue(database, owner.id, venueInput, status) };
  }

  /** SQL as the operator types it. */
  async function operator(statement: string) {
    const { rows } = await database.write(async (tx) =>
      tx.raw.query<Record<string, unknown>>(statement, []),
    );
    return rows;
  }

  return { app, settings, database, logLines, send, client, person, merchant, operator };
}

export type Service = Awaited<ReturnType<typeof startService>>;
export type Person = Awaited<ReturnType<Service['person']>>;
export type Merchant = Awaited<ReturnType<Service['merchant']>>;
