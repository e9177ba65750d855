import type { Redemption } from '@breakfast/contract';
import { useEffect } from 'react';
import { refreshReads } from '@/lib/read';
import { useServerNow } from '@/stores/server-clock';

const ASK_AGAIN_MS = 10_000;

/** The time that an open code has left. At zero it asks the server, which alone refunds it. */
export function useTimeLeft({ createdAt, expiresAt }: Redemption): number {
  const left = expiresAt - Math.max(createdAt, useServerNow(1000));
  const isOver = left <= 0;
  useEffect(() => {
    if (!isOver) return;
    const ask = (): void => void refreshReads('/wallet', '/redemptions');
    ask();
    const timer = setInterval(ask, ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isOver]);
  return Math.max(0, left);
}
