import type { Redemption } from '@breakfast/contract';

/** How and when a code that is no longer open ended. The API calls a cancelled one `expired` too. */
export function endingOf({ status, endedAt, expiresAt }: Redemption): {
  ending: 'used' | 'cancelled' | 'expired';
  at: number;
} {
  const at = endedAt ?? expiresAt;
  if (status === 'used') return { ending: 'used', at };
  return at < expiresAt ? { ending: 'cancelled', at } : { ending: 'expired', at: expiresAt };
}
