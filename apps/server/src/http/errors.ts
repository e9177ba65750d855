import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../db/database';
import { invalid, Refusal } from './refusal';

function asRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable)
    return new Refusal('unavailable', { retryAfterSeconds: 2 });
  const { statusCode = 500, code } = error as FastifyError;
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 415) return new Refusal('unsupported_type');
  if (code === 'FST_ERR_CTP_INVALID_JSON_BODY') return invalid({ body: { key: 'malformed' } });
  if (statusCode === 403 || statusCode === 404 || statusCode === 414)
    return new Refusal('not_found');
  if (statusCode < 500)
    return new Refusal('invalid', { message: 'The request could not be read.' });
  return new Refusal('internal');
}

/** The one place where a failure becomes an answer. */
export function answerError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error, route: request.routeOptions.url });
  const { retryAfterSeconds } = refusal.details;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  void reply.code(refusal.status).send(refusal.body);
}
