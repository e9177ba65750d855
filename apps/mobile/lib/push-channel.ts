import type { PushEvent } from '@breakfast/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { changeProfile } from './api/accounts';
import { isRefusal } from './api/api-error';
import { awaitEvents } from './api/push';
import { randomKey } from './random-key';
import { refreshReads } from './read';
import { useStableCallback } from './use-stable-callback';

type Listener = (event: PushEvent) => void;

/** How news reaches the phone. A vendor's service would be another implementation. */
interface PushChannel {
  /** Starts receiving for the signed-in account, and saves its `pushToken`. */
  register: () => void;
  /** Returns the way to stop listening. */
  onMessage: (listener: Listener) => () => void;
  unregister: () => void;
}

const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 15_000;

/** Random, so that the phones do not all come back at once after the server's restart. */
function pauseAfter(failures: number): number {
  return Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}

/** Polls while the app is online and in front, until the returned function is called. */
function startPolling(deliver: Listener): () => void {
  let cursor: string | null = null;
  let hasSavedToken = false;
  let connection: AbortController | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function saveToken(): Promise<void> {
    hasSavedToken = true;
    await changeProfile({ pushToken: `long-poll:${randomKey()}` }).catch(() => {
      hasSavedToken = false;
    });
  }

  async function poll(signal: AbortSignal, failures: number): Promise<void> {
    try {
      const batch = await awaitEvents(cursor, signal);
      if (signal.aborted) return;
      // What happened before the first cursor never comes as an event.
      if (cursor === null) void refreshReads('/wallet', '/inbox', '/redemptions');
      if (!hasSavedToken) void saveToken();
      cursor = batch.cursor;
      batch.events.forEach(deliver);
      if (batch.pauseMs > 0) retry = setTimeout(() => void poll(signal, 0), batch.pauseMs);
      else void poll(signal, 0);
    } catch (error) {
      if (signal.aborted) return;
      if (isRefusal(error, 'invalid')) cursor = null;
      retry = setTimeout(() => void poll(signal, failures + 1), pauseAfter(failures));
    }
  }

  function disconnect(): void {
    connection?.abort();
    clearTimeout(retry);
  }

  function reconnect(): void {
    disconnect();
    if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
    connection = new AbortController();
    void poll(connection.signal, 0);
  }

  const stops = [onlineManager.subscribe(reconnect), focusManager.subscribe(reconnect), disconnect];
  reconnect();
  return () => stops.forEach((stop) => stop());
}

function createLongPollChannel(): PushChannel {
  const listeners = new Set<Listener>();
  let stop: (() => void) | undefined;
  return {
    register: () => {
      stop ??= startPolling((event) => listeners.forEach((listener) => listener(event)));
    },
    onMessage: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    unregister: () => {
      stop?.();
      stop = undefined;
    },
  };
}

export const pushChannel = createLongPollChannel();

/** Calls the listener with each event, for as long as the component is mounted. */
export function usePushEvents(listener: Listener): void {
  const onEvent = useStableCallback(listener);
  useEffect(() => pushChannel.onMessage(onEvent), [onEvent]);
}
