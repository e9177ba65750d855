import underPressure from '@fastify/under-pressure';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { unavailable } from '../http/refusal';
import { WaitingLine } from './waiting-line';

declare module 'fastify' {
  interface FastifyRequest {
    /** Before this process read it: by the proxy's clock, or else the event loop's recent delay. */
    waitedUnseenMs: number;
    waitedInLineMs: number;
    leaveLine: (() => void) | null;
  }
}

/** Searches and photos, which can be asked for again and cost nobody a coffee. */
const DISPENSABLE = /^\/(venues(\/pins)?$|geocode|route$|photos\/)/;
const UPLOAD = /\/photos?$/;

const PATIENCE_MS = { dispensable: 250, other: 2000 };

// Fewer than this have met a pause, such as a garbage collection, and not an overload.
const CROWD = 16;

// Uploads are refused for this long after a search was.
const OVERLOAD_LASTS_MS = 1000;

/** Writes, the till's look-ups, polls that only wait, and the balancer's question. */
function goesFirst({ method, routeOptions: { url, config } }: FastifyRequest): boolean {
  return method !== 'GET' || config.tills === true || url === '/push' || url === '/health';
}

/** As nginx writes it: `t=` and seconds since 1970. It only goes into the log, so anyone may send it. */
function sinceProxySaw({ headers }: FastifyRequest): number {
  const header = headers['x-request-start'];
  const ms = header ? Date.now() - Number(String(header).replace('t=', '')) * 1000 : 0;
  return ms > 0 && ms < 600_000 ? ms : 0;
}

/** Reads take turns, the till's work goes first, and past capacity searches and photos get a 503. */
export async function spareTheTill(api: Api): Promise<void> {
  // With no threshold of its own it only measures.
  await api.register(underPressure, { sampleInterval: 100 });
  const line = new WaitingLine({ perTurn: 4, atOnce: 32, placeMs: 100, skipMs: 10 });
  // Node.js accepts one connection a turn, and the next in the system's queue may be a till's.
  api.server.on('connection', () => line.skipTurn());
  const refusal = unavailable();
  let overloadedUntil = 0;

  api.decorateRequest('waitedUnseenMs', 0).decorateRequest('waitedInLineMs', 0);
  api.decorateRequest('leaveLine', null);
  api.addHook('onRequest', (request, _reply, done) => {
    const { eventLoopDelay } = api.memoryUsage();
    // It is infinite when the loop stood still for a whole sample.
    const loopDelayMs = Number.isFinite(eventLoopDelay) ? eventLoopDelay : 100;
    request.waitedUnseenMs = Math.max(loopDelayMs, sinceProxySaw(request));
    const joinedAt = performance.now();
    const { url = '' } = request.routeOptions;
    if (goesFirst(request)) {
      const isShed = joinedAt < overloadedUntil && request.method === 'POST' && UPLOAD.test(url);
      return done(isShed ? refusal : undefined);
    }
    line.join({
      givesUp(length) {
        request.waitedInLineMs = performance.now() - joinedAt;
        const patience = PATIENCE_MS[DISPENSABLE.test(url) ? 'dispensable' : 'other'];
        if (length < CROWD || loopDelayMs + request.waitedInLineMs < patience) return false;
        overloadedUntil = performance.now() + OVERLOAD_LASTS_MS;
        done(refusal);
        return true;
      },
      begin(leave) {
        request.leaveLine = leave;
        done();
      },
    });
  });
  // Not once the answer has arrived: a slow phone would hold its place.
  api.addHook('onSend', (request, _reply, _payload, done) => {
    request.leaveLine?.();
    done();
  });
}
