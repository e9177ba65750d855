import { linkClock } from '@/lib/api/client';
import { useNow } from '@/lib/use-now';
import { createSavedStore } from './saved-store';

// The Date header counts whole seconds, and takes a while to arrive.
const TOLERANCE_MS = 2000;

const useClock = createSavedStore({
  name: 'clock',
  version: 1,
  initial: { serverAheadMs: 0 },
  perDevice: true,
});

linkClock((serverTime) => {
  const serverAheadMs = serverTime - Date.now();
  const drift = Math.abs(serverAheadMs - useClock.getState().serverAheadMs);
  if (useClock.isRestored() && drift > TOLERANCE_MS) useClock.setState({ serverAheadMs });
});

/** The server's time, which decides when a code expires, whatever the phone's clock says. */
export function useServerNow(intervalMs?: number): number {
  return useNow(intervalMs) + useClock((clock) => clock.serverAheadMs);
}
