import { fork } from 'node:child_process';
import { buildApp } from '../app';
import type { Context } from '../context';
import { openDatabase, sqliteFile } from '../db/open';
import { eraseOldRemnants, eraseRemnantsOfAccounts } from '../disk/erase-remnants';
import { createLog } from '../log';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { withDatabase } from './with-database';

// Longer than the requests are given. Only a database that has gone silent holds the process this long.
const EXIT_WITHIN_MS = 25_000;

// Past Node.js's 511, a burst of connections is dropped, and each tries again only a second later.
const WAITING_CONNECTIONS = 4096;

/** The listeners stay, since Ctrl-C under npm arrives twice and the second must not kill. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

function cannotListen({ host, port }: Settings, error: NodeJS.ErrnoException): Error {
  if (error.code === 'EADDRINUSE') {
    return new OperatorError(`Port ${port} on ${host} is taken. Stop what uses it, or set PORT.`);
  }
  const isNetworkFault = error.syscall === 'listen' || error.syscall === 'getaddrinfo';
  return isNetworkFault
    ? new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`)
    : error;
}

/** Runs this program's `cities` command. Should that fail, the caller finds no index and builds its own. */
function indexCitiesApart({ dataDir }: Settings, signal: AbortSignal): Promise<unknown> {
  const env = { ...process.env, DATA_DIR: dataDir };
  const child = fork(process.argv[1] ?? '', ['cities'], { env, signal, stdio: 'ignore' });
  return new Promise((resolve) => child.once('exit', resolve).once('error', resolve));
}

async function serveUntilStopped(
  parts: Pick<Context, 'settings' | 'database' | 'log'>,
  onListening?: (address: string) => void,
): Promise<void> {
  const { settings } = parts;
  const closed = new AbortController();
  const app = await buildApp({
    ...parts,
    indexCitiesApart: () => indexCitiesApart(settings, closed.signal),
  });
  try {
    await app.ready();
    const stopped = stopSignal();
    const address = await app
      .listen({ host: settings.host, port: settings.port, backlog: WAITING_CONNECTIONS })
      .catch((error: Error) => {
        throw cannotListen(settings, error);
      });
    onListening?.(address);
    if (!Object.values(settings.operator).every(Boolean))
      app.log.info('Set OPERATOR_NAME, OPERATOR_ADDRESS and OPERATOR_EMAIL for the public pages');
    await stopped;
    app.log.info('Stopping after the requests under way');
    setTimeout(() => process.exit(1), EXIT_WITHIN_MS).unref();
  } finally {
    await app.close().finally(() => closed.abort());
  }
}

/** Serves until SIGINT or SIGTERM, then finishes the requests under way. */
export async function serve(
  settings: Settings,
  onListening?: (address: string) => void,
): Promise<void> {
  const log = createLog(settings.logLevel);
  const file = settings.databaseUrl ? null : sqliteFile(settings.dataDir);
  await withDatabase(
    settings,
    (database) => {
      if (file) eraseOldRemnants(file, log);
      return serveUntilStopped({ settings, database, log }, onListening);
    },
    (location) => openDatabase(location, { withDeadlines: true }),
  );
  if (file) eraseRemnantsOfAccounts(file, log);
}
