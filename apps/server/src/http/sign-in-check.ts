import { callerFinder, type Caller } from '../accounts/sessions';
import type { Context } from '../context';
import type { Api } from './api';
import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Without it, a route needs a token, and a write needs a display name too. */
    access?: 'public' | 'guest' | 'nameless';
    /** Without it, a till's token is refused. */
    tills?: true;
  }
  interface FastifyRequest {
    /** Set on every route that needs a token, and on a guest route that was given one. */
    caller: Caller;
    /** Whose account a guest route may speak of: null for a guest, and for a till. */
    viewerId: string | null;
  }
}

export const PUBLIC = { access: 'public' } as const;
export const GUEST = { access: 'guest' } as const;
export const NAMELESS = { access: 'nameless' } as const;
export const TILLS = { tills: true } as const;

/** Runs before the body is read, so a stranger's upload costs nothing. */
export function requireSignIn(api: Api, context: Context): void {
  const findCaller = callerFinder(context);
  api.decorateRequest('caller').decorateRequest('viewerId', null);
  api.addHook('onRequest', async (request, reply) => {
    const { access, tills } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    reply.header('cache-control', 'no-store');

    const { authorization } = request.headers;
    if (access === 'guest' && !authorization) return;
    const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
    const caller = token && (await findCaller(token));
    if (!caller) throw new Refusal('not_signed_in');
    if (caller.tillId && !tills && access !== 'guest') throw new Refusal('not_owner');
    const writes = request.method !== 'GET' && request.method !== 'HEAD';
    if (writes && access !== 'nameless' && caller.displayName === null) {
      throw new Refusal('name_required');
    }
    request.caller = caller;
    if (!caller.tillId) request.viewerId = caller.id;
  });
}
