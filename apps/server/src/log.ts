import type { FastifyBaseLogger } from 'fastify';
import { destination as openStream, pino, type DestinationStream } from 'pino';
import type { Settings } from './settings';

// Drivers attach the values of the failed statement to their errors, so only these fields are kept.
function describeError({ name, message, stack }: Error): object {
  return { name, message, stack };
}

/** Lines that cannot be written, as on a full disk, are dropped. Unheard, the error would end the process. */
function standardOutput(): DestinationStream {
  function open(): DestinationStream {
    // Not waiting for each line keeps a slow pipe from slowing requests. Pino flushes on exit.
    const opened = openStream({ sync: false }).on('error', () => {
      if (stream !== opened) return;
      opened.destroy();
      stream = open();
    });
    return opened;
  }
  let stream = open();
  return { write: (line) => stream.write(line) };
}

export function createLog(
  level: Settings['logLevel'],
  destination = standardOutput(),
): FastifyBaseLogger {
  return pino({ level, base: undefined, serializers: { err: describeError } }, destination);
}
