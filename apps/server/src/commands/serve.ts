import { once } from 'node:events';
import { buildApp } from '../app';
import { createLog } from '../log';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { withDatabase } from './with-database';

function cannotListen({ host, port }: Settings, error: NodeJS.ErrnoException): Error {
  if (error.code === 'EADDRINUSE') {
    return new OperatorError(`Port ${port} on ${host} is taken. Stop what uses it, or set PORT.`);
  }
  const isNetworkFault = error.syscall === 'listen' || error.syscall === 'getaddrinfo';
  return isNetworkFault
    ? new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`)
    : error;
}

/** Serves until SIGINT or SIGTERM, then finishes the requests under way. */
export function serve(settings: Settings, onListening?: (address: string) => void): Promise<void> {
  return withDatabase(settings, async (database) => {
    const app = await buildApp({ settings, database, log: createLog(settings.logLevel) });
    try {
      await app.ready();
      const address = await app
        .listen({ host: settings.host, port: settings.port })
        .catch((error: Error) => {
          throw cannotListen(settings, error);
        });
      const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
      onListening?.(address);
      await stopped;
    } finally {
      await app.close();
    }
  });
}
