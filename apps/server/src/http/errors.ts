import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../db/database';
import { invalid, Refusal, unavailable } from './refusal';

const unreadable = (): Refusal =>
  new Refusal('invalid', { message: 'The request could not be read.' });

function asRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return unavailable();
  const { statusCode = 500, code } = error as FastifyError;
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 415) return new Refusal('unsupported_type');
  if (code === 'FST_ERR_CTP_INVALID_JSON_BODY') return invalid({ body: { key: 'malformed' } });
  if (statusCode === 403 || statusCode === 404 || statusCode === 414)
    return new Refusal('not_found');
  if (statusCode < 500) return unreadable();
  return new Refusal('internal');
}

/** The one place where a failure becomes an answer. */
export function answerError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  // Our own 503s have no cause to tell, and under overload their stacks would add to it.
  if (refusal.status >= 500 && refusal !== error)
    request.log.error({ err: error, route: request.routeOptions.url });
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  void reply.code(refusal.status).send(refusal.body);
}

/** For what Node.js turns down before there is a request: headers that are too long, or not HTTP. */
export function answerBrokenRequest({ code }: { code: string }, socket: Socket): void {
  // A connection that has sent nothing in time has no request to answer.
  if (socket.writable && code !== 'ERR_HTTP_REQUEST_TIMEOUT') {
    const { status, body } =
      code === 'HPE_HEADER_OVERFLOW' ? new Refusal('too_large') : unreadable();
    const json = JSON.stringify(body);
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'connection: close',
      'content-type: application/json',
      `content-length: ${Buffer.byteLength(json)}`,
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${json}`);
  }
  socket.destroy();
}
