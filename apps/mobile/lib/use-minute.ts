import { MINUTE_MS } from '@breakfast/contract';
import { useSyncExternalStore } from 'react';

function startOfMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function everyMinute(onTurn: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait(): void {
    timer = setTimeout(
      () => {
        onTurn();
        wait();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  wait();
  return () => clearTimeout(timer);
}

/** The time, to the minute. It turns for everyone at once, so a list and its rows agree on what is open. */
export function useMinute(): number {
  return useSyncExternalStore(everyMinute, startOfMinute);
}
