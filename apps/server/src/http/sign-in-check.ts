import { callerFinder, type Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Api } from './api';
import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Without it, a route needs a token, and a write needs a display name too. */
    access?: 'public' | 'nameless';
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

export const PUBLIC = { access: 'public' } as const;
export const NAMELESS = { access: 'nameless' } as const;

/** Runs before the body is read, so a stranger's upload costs nothing. */
export function requireSignIn(api: Api, context: Context): void {
  const findCaller = callerFinder(context);
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    reply.header('cache-control', 'no-store');

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await findCaller(token));
    if (!caller) throw new Refusal('not_signed_in');
    const writes = request.method !== 'GET' && request.method !== 'HEAD';
    if (writes && access !== 'nameless' && caller.displayName === null) {
      throw new Refusal('name_required');
    }
    request.caller = caller;
  });
}
