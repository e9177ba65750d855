import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream } from 'pino';
import type { Settings } from './settings';

// Drivers attach the values of the failed statement to their errors, so only these fields are kept.
function describeError({ name, message, stack }: Error): object {
  return { name, message, stack };
}

export function createLog(
  level: Settings['logLevel'],
  destination?: DestinationStream,
): FastifyBaseLogger {
  return pino({ level, base: undefined, serializers: { err: describeError } }, destination);
}
