import pg from 'pg';
import type { Context } from '../context';
import { connectionSettings } from '../db/postgres';
import { newId } from '../random';
import type { Switchboard } from './switchboard';

const CHANNEL = 'breakfast_push';
const GATHER_MS = 25;
const RECONNECT_MS = 500;

// PostgreSQL takes 8,000 bytes a notification.
const TOPICS_PER_NOTICE = 400;

/**
 * Carries signals between nodes. They are gathered and sent after the commit, since a NOTIFY inside
 * a transaction makes all commits queue. Returns the way to stop.
 */
export function relayThroughPostgres(
  { database, log }: Context,
  url: string,
  switchboard: Switchboard,
): () => Promise<void> {
  const node = newId();
  const outgoing = new Set<string>();
  let client: pg.Client;
  let sendTimer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function send(): Promise<void> {
    const topics = [...outgoing];
    outgoing.clear();
    sendTimer = undefined;
    try {
      while (topics.length > 0) {
        const notice = [node, ...topics.splice(0, TOPICS_PER_NOTICE)].join(' ');
        await database.read.raw.query('select pg_notify($1, $2)', [CHANNEL, notice], true);
      }
    } catch (error) {
      log.warn({ err: error }, 'Could not signal the other nodes; their phones will catch up');
    }
  }

  async function listen(): Promise<void> {
    if (stopped) return;
    const current = (client = new pg.Client(connectionSettings(url)));
    current.on('error', () => void current.end());
    current.once('end', () => setTimeout(listen, RECONNECT_MS).unref());
    current.on('notification', ({ payload = '' }) => {
      const [sender, ...topics] = payload.split(' ');
      if (sender !== node) switchboard.wake(topics);
    });
    try {
      await current.connect();
      await current.query(`listen ${CHANNEL}`);
      // Anything may have happened while nobody listened.
      switchboard.wake();
    } catch {
      await current.end();
    }
  }

  switchboard.relay = (topics) => {
    for (const topic of topics) outgoing.add(topic);
    sendTimer ??= setTimeout(send, GATHER_MS);
  };
  void listen();

  return async () => {
    stopped = true;
    switchboard.relay = null;
    clearTimeout(sendTimer);
    await send();
    await client.end();
  };
}
