import { LIMITS } from '@breakfast/contract';
import { check } from '@breakfast/contract/schemas';
import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Context } from '../context';
import { stopWhenSuperseded } from '../health/superseded';
import { spareTheTill } from '../limits/overload';
import { limitRates } from '../limits/rates';
import type { Api } from './api';
import { readJsonBodies } from './bodies';
import { closeGracefully } from './closing';
import { answerBrokenRequest, answerError } from './errors';
import { setHeaders } from './headers';
import { serveOpenApi } from './openapi';
import { invalid, Refusal } from './refusal';
import { requireSignIn } from './sign-in-check';

const REQUEST_TIMEOUT_MS = 120_000;

/** Fastify with the conventions that hold for every route, and no route of the product yet. */
export async function createApi(context: Context): Promise<Api> {
  const api = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.trustProxy,
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Loading a country's venues takes longer than the default allows.
    pluginTimeout: 0,
    frameworkErrors: answerError,
    clientErrorHandler: answerBrokenRequest,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (input) => {
      const checked = check((compiled ??= z.compile(schema)), input);
      return checked.ok ? { value: checked.value } : { error: invalid(checked.problems) };
    };
  });
  // The types and the tests hold answers to their schemas, so the server need not parse them again.
  api.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  // The route's pattern, never the address: that holds codes, positions and diets.
  api.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions, waitedUnseenMs, waitedInLineMs } = request;
    const ms = Math.round(waitedUnseenMs + reply.elapsedTime);
    const waitMs = Math.round(waitedUnseenMs + waitedInLineMs);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms, waitMs });
    done();
  });

  readJsonBodies(api);
  await setHeaders(api);
  closeGracefully(api);
  stopWhenSuperseded(api, context);
  await spareTheTill(api);
  requireSignIn(api, context);
  if (context.settings.rateLimits) await limitRates(api);
  await serveOpenApi(api);
  return api;
}
