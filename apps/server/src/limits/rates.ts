import { MINUTE_MS } from '@breakfast/contract';
import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { actorOf } from '../accounts/sessions';
import type { Api } from '../http/api';
import { slowDown } from '../http/refusal';
import { subscriberAt } from './subscriber';

/** Counted by each node in its memory: they bound abuse, and need not be exact. */
export const RATES = {
  // A busy till makes one every few seconds.
  writes: { max: 600, timeWindow: MINUTE_MS },
  // These three are by address, which a full bar on one Wi-Fi shares.
  guestReads: { max: 600, timeWindow: MINUTE_MS },
  signIns: { max: 600, timeWindow: MINUTE_MS },
  signUps: { max: 300, timeWindow: 10 * MINUTE_MS },
} as const;

type Rate = keyof typeof RATES;

const REMEMBERED_SENDERS = 50_000;

function rateOf({ method, routeOptions, viewerId, is404 }: FastifyRequest): Rate | null {
  const { url, config } = routeOptions;
  if (is404) return null;
  if (method === 'GET' || method === 'HEAD')
    return config.access === 'guest' && !viewerId ? 'guestReads' : null;
  if (config.access === 'public') return url === '/auth/accounts' ? 'signUps' : 'signIns';
  // Signing out must always work.
  return url === '/auth/session' ? null : 'writes';
}

function senderOf(request: FastifyRequest): string {
  return request.caller ? actorOf(request.caller) : subscriberAt(request.ip);
}

/** After the sign-in check, and before the body is read. */
export async function limitRates(api: Api): Promise<void> {
  await api.register(rateLimit, { global: false, keyGenerator: senderOf });
  const counters = new Map(
    Object.entries(RATES).map(([rate, limit]) => {
      const options = { ...limit, cache: REMEMBERED_SENDERS };
      return [rate, api.createRateLimit(options)];
    }),
  );
  api.addHook('onRequest', async (request) => {
    const rate = rateOf(request);
    const count = rate && (await counters.get(rate)?.(request));
    if (count && !count.isAllowed && count.isExceeded) throw slowDown(count.ttl);
  });
}
