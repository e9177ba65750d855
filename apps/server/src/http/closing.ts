import type { Socket } from 'node:net';
import type { Api } from './api';
import { unavailable } from './refusal';

const SWEEP_MS = 50;
const FINISH_WITHIN_MS = 15_000;

/** On close, the requests under way finish, new ones are refused, and no quiet connection holds it up. */
export function closeGracefully(api: Api): void {
  const { server } = api;
  const sockets = new Set<Socket>();
  let closing = false;

  server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  api.addHook('onRequest', (_request, _reply, done) => {
    done(closing ? unavailable() : undefined);
  });

  api.addHook('preClose', async () => {
    closing = true;
    if (!server.listening) return;
    // Node.js closes only the connections that are idle now, and counts one that never spoke as busy.
    const sweep = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), FINISH_WITHIN_MS);
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
