import type { FastifyBaseLogger } from 'fastify';
import { destination as openStream, pino, type DestinationStream } from 'pino';
import type { Settings } from './settings';

// Drivers attach the values of the failed statement to their errors, so only these fields are kept.
function describeError({ name, message, stack }: Error): object {
  return { name, message, stack };
}

export function createLog(
  level: Settings['logLevel'],
  // Not waiting for each line keeps a slow pipe from slowing requests. Pino flushes on exit.
  destination: DestinationStream = openStream({ sync: false }),
): FastifyBaseLogger {
  return pino({ level, base: undefined, serializers: { err: describeError } }, destination);
}
